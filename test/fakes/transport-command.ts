import { AppError } from "~/errors/app-error";
import type { ErrorCode } from "~/errors/codes";
import type { CommandOutput, ShellExit, SshCommand } from "~/ssh/transport";

const MAX_READ = 256 * 1024;

/** The app calls `SshCommand`'s methods, and the test plays the server with `print` and `exit`. */
export class FakeCommand implements SshCommand {
  input = "";
  /** It is true once the app has closed or cancelled the command before its exit. */
  stopped = false;
  onInput = (_text: string) => {};
  onInputEnd = () => {};

  private readonly unread = { stdout: Buffer.alloc(0), stderr: Buffer.alloc(0) };
  private outcome?: ShellExit | AppError;
  private wake = () => {};

  constructor(readonly command: string) {}

  get running(): boolean {
    return !this.outcome;
  }

  print(output: string | Uint8Array, to: "stdout" | "stderr" = "stdout"): void {
    if (!this.outcome) this.unread[to] = Buffer.concat([this.unread[to], Buffer.from(output)]);
    this.wake();
  }

  exit(exitCode: number | null): void {
    this.outcome ??= { exitCode };
    this.wake();
  }

  cut(code: ErrorCode): void {
    this.stopped ||= !this.outcome && (code === "closed" || code === "cancelled");
    this.outcome ??= new AppError(code);
    this.wake();
  }

  async read(): Promise<CommandOutput | ShellExit> {
    for (;;) {
      const stdout = this.take("stdout", MAX_READ);
      const stderr = this.take("stderr", MAX_READ - stdout.length);
      if (!this.stopped && stdout.length + stderr.length > 0) return { stdout, stderr };
      if (this.outcome instanceof AppError) throw this.outcome;
      if (this.outcome) return this.outcome;
      await new Promise<void>((resolve) => (this.wake = resolve));
    }
  }

  async write(input: string | Uint8Array): Promise<void> {
    if (this.outcome) throw this.outcome instanceof AppError ? this.outcome : new AppError("closed");
    const text = Buffer.from(input).toString();
    this.input += text;
    this.onInput(text);
  }

  async endInput(): Promise<void> {
    this.onInputEnd();
  }

  async close(): Promise<void> {
    this.cut("closed");
  }

  private take(from: "stdout" | "stderr", count: number): Uint8Array {
    const taken = new Uint8Array(this.unread[from].subarray(0, count));
    this.unread[from] = this.unread[from].subarray(count);
    return taken;
  }
}
