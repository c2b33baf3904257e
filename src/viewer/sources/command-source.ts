import type { SshCommand } from "~/ssh/transport";
import { TextBuffer } from "./text-buffer";

const REFRESH_MS = 200;

/** This starts a command that ends when `signal` aborts. It is called again after a reconnect, so it must only read. */
export type StartCommand = (signal: AbortSignal) => Promise<SshCommand>;

/** This source holds what a command prints on both of its outputs. */
export class CommandSource extends TextBuffer {
  private readonly closed = new AbortController();
  private isStarted = false;
  private failure?: { error: unknown };

  constructor(private readonly startCommand: StartCommand) {
    super();
  }

  get refreshMs(): number | undefined {
    return this.ending ? undefined : REFRESH_MS;
  }

  /** Rejects once with whatever cut the command off. The next call starts it again. */
  async refresh(): Promise<void> {
    const { failure } = this;
    this.failure = undefined;
    if (failure) throw failure.error;
    if (this.isStarted) return;

    this.isStarted = true;
    this.collect().catch((error: unknown) => {
      this.failure = { error };
      this.isStarted = false;
    });
  }

  close(): void {
    this.closed.abort();
  }

  private async collect(): Promise<void> {
    const command = await this.startCommand(this.closed.signal);
    if (this.end > 0) {
      this.start = ++this.end;
      this.gap = "restarted";
    }
    try {
      let output = await command.read();
      for (; "stdout" in output; output = await command.read()) {
        this.append(output.stdout);
        this.append(output.stderr);
      }
      this.ending = { kind: "exited", exitCode: output.exitCode };
    } finally {
      void command.close();
    }
  }
}
