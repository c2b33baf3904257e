import { AppError } from "~/errors/app-error";
import type { ErrorCode } from "~/errors/codes";
import type { ShellExit, ShellOptions, SshShell, TerminalSize } from "~/ssh/transport";

const MAX_READ = 256 * 1024;

/** Both ends of a shell: the app calls `SshShell`'s methods, and the test plays the server with `print` and `exit`. */
export class FakeShell implements SshShell {
  /** The size at opening, then each change. */
  readonly sizes: TerminalSize[];
  closed = false;

  private readonly written: Buffer[] = [];
  private output = Buffer.alloc(0);
  private outcome?: ShellExit | AppError;
  private wake = () => {};

  constructor(
    readonly options: ShellOptions,
    readonly hasTerminal = true,
  ) {
    this.sizes = [{ cols: options.cols, rows: options.rows }];
  }

  /** All that the app has typed. */
  get input(): string {
    return Buffer.concat(this.written).toString();
  }

  /** How many printed bytes the app has yet to read. */
  get unread(): number {
    return this.output.length;
  }

  get running(): boolean {
    return !this.outcome;
  }

  print(output: string | Uint8Array): void {
    if (this.outcome) return;
    this.output = Buffer.concat([this.output, Buffer.from(output)]);
    this.wake();
  }

  exit(exitCode: number | null): void {
    this.outcome ??= { exitCode };
    this.wake();
  }

  /** What was printed can still be read, unless the app itself ended the shell. */
  cut(code: ErrorCode): void {
    this.closed ||= code === "closed";
    this.outcome ??= new AppError(code);
    this.wake();
  }

  async read(): Promise<{ base64: string } | ShellExit> {
    while (!this.unread && !this.outcome) await new Promise<void>((resolve) => (this.wake = resolve));
    if (this.closed) throw new AppError("closed");
    if (!this.unread && this.outcome) {
      if (this.outcome instanceof AppError) throw this.outcome;
      return this.outcome;
    }
    const base64 = this.output.subarray(0, MAX_READ).toString("base64");
    this.output = this.output.subarray(MAX_READ);
    return { base64 };
  }

  async write(input: string | Uint8Array): Promise<void> {
    this.requireRunning();
    this.written.push(Buffer.from(input));
  }

  async resize(size: TerminalSize): Promise<void> {
    this.requireRunning();
    this.sizes.push(size);
  }

  async close(): Promise<void> {
    this.cut("closed");
  }

  private requireRunning(): void {
    if (this.outcome) throw this.outcome instanceof AppError ? this.outcome : new AppError("closed");
  }
}
