import type { HostConnection } from "~/connections/host-connection";
import { AppError, throwIfAborted } from "~/errors/app-error";
import { stoppable } from "~/ssh/commands";
import { scriptAsRoot } from "~/ssh/sudo";
import { throughSh } from "~/ssh/through-sh";
import type { SshCommand } from "~/ssh/transport";
import { OutputBuffer } from "./output";
import type { SudoPassword } from "./sudo-password";

const WAITING = "whelk-waiting";
/** A server has this long to confirm that it has stopped a command. */
const STOP_TIMEOUT_MS = 5000;

const RUN_COMMAND = [
  'text=$(printf %b "$whelk_command"); unset whelk_command',
  "case $SHELL in *sh) shell=$SHELL;; *) shell=sh;; esac; exec 4>&1",
  // One pipe keeps both outputs in order. The second cat spares the command a SIGPIPE once the connection has gone.
  'code=$({ { "$shell" -c "$text" 2>&1 4>&- 5>&-; echo $? >&5; } | { cat >&4 || cat >/dev/null; }; } 5>&1)',
  "exit ${code:-255}",
].join("; ");

/**
 * The command arrives as one line of input, and half a line runs nothing. As an argument it would be limited to 9,000
 * bytes by Dropbear, and `pgrep -f` would find it in the shells around it.
 */
const SCRIPT = [
  "printf whelk-%s waiting; IFS= read -r whelk_command || exit; export whelk_command",
  stoppable(RUN_COMMAND, { outlivesConnection: true }),
].join("; ");

export interface Exit {
  /** This is null if the server gave no status. */
  exitCode: number | null;
  wasStopped: boolean;
  durationMs: number;
}

export interface ExecutionRequest {
  command: string;
  asRoot: boolean;
  password?: SudoPassword;
}

/** An execution is one attempt to run a command on one host. It sends the command at most once. */
export class Execution {
  /** Until the command is sent, this holds what the login printed. */
  output = new OutputBuffer();
  /** While this is false, the command has certainly not run. */
  wasSent = false;

  constructor(
    private readonly connection: HostConnection,
    private readonly onChange: () => void,
  ) {}

  get isStalled(): boolean {
    return this.connection.ssh?.stalled ?? false;
  }

  async run(request: ExecutionRequest, signal: AbortSignal): Promise<Exit> {
    // This lease outlasts `signal`, because stopping the command needs the connection.
    const lease = this.connection.lease({ purpose: "job", connect: "never" });
    const unsubscribe = this.connection.status.subscribe(this.onChange);
    let script: SshCommand | undefined;
    try {
      script = await this.startScript(request, signal);
      throwIfAborted(signal);
      return await this.connection.prober.watch(this.send(script, request.command, signal));
    } finally {
      void script?.close();
      unsubscribe();
      lease.release();
    }
  }

  /** Resolves once the script waits for the command. `signal` has no hold on the script after that. */
  private async startScript({ asRoot, password }: ExecutionRequest, outer: AbortSignal): Promise<SshCommand> {
    throwIfAborted(outer);
    const starting = new AbortController();
    const { signal } = starting;
    const abort = () => starting.abort();
    const start = (secret?: string) =>
      this.connection.withChannel((ssh) => ssh.run(asRoot ? scriptAsRoot(SCRIPT, secret) : throughSh(SCRIPT), signal));
    outer.addEventListener("abort", abort);
    try {
      const script = await (password ? password.use(start) : start());
      for (let latest = ""; !latest.includes(WAITING);) {
        const read = await script.read();
        if ("exitCode" in read) throw new AppError("shellRefused");
        latest = latest.slice(-WAITING.length) + new TextDecoder().decode(read.stdout);
        this.output.add(read.stdout);
        this.output.add(read.stderr);
        this.onChange();
      }
      this.output = new OutputBuffer();
      return script;
    } finally {
      outer.removeEventListener("abort", abort);
    }
  }

  private async send(script: SshCommand, command: string, signal: AbortSignal): Promise<Exit> {
    const startedAt = performance.now();
    // `read` reports whatever makes a write fail.
    const writeLine = (line: string) => void script.write(`${line}\n`).catch(() => {});
    let givingUp: ReturnType<typeof setTimeout> | undefined;
    const stop = () => {
      writeLine("");
      givingUp = setTimeout(() => void script.close(), STOP_TIMEOUT_MS);
    };

    this.wasSent = true;
    writeLine(command.replace(/\\/g, "\\\\").replace(/\n/g, "\\n"));
    signal.addEventListener("abort", stop);
    try {
      for (;;) {
        this.onChange();
        const read = await script.read();
        if ("exitCode" in read) {
          const wasStopped = signal.aborted && (read.exitCode === null || read.exitCode > 128);
          return { exitCode: read.exitCode, wasStopped, durationMs: performance.now() - startedAt };
        }
        // The command's own error output is in stdout. Anything in stderr is from the login.
        this.output.add(read.stdout);
      }
    } finally {
      signal.removeEventListener("abort", stop);
      clearTimeout(givingUp);
    }
  }
}
