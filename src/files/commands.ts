import pLimit from "p-limit";
import { AppError, hasCode } from "~/errors/app-error";
import { collectOutput } from "~/ssh/commands";
import type { RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";
import { scriptAsRoot } from "~/ssh/sudo";
import { throughSh } from "~/ssh/through-sh";
import type { Launch, SshCommand, SshConnection } from "~/ssh/transport";
import { type Variables, withVariables } from "~/ssh/variables";
import { type ScriptResult, ScriptShell } from "./script-shell";

/** Each command takes a channel, and OpenSSH has ten for the terminals, the transfers and these. */
const COMMANDS_AT_ONCE = 3;
/** An account's forced command, such as a menu, may never end. */
const PROBE_TIMEOUT_MS = 10_000;

/** GNU and BusyBox understand the first form of `stat`, and the BSDs and macOS the second. */
const PRINT_STAT = `echo whelk-stat $(stat -L -c "%u %g %s %Y" "$path" 2>/dev/null || stat -L -f "%u %g %z %m" "$path")`;
/** A login script may print text of its own, and a server that refuses the command may quote it. */
const PRINTED_STAT = /whelk-stat(?: (\d+) (\d+) (\d+) (\d+))?$/m;

/** The server, or its sudo, runs no shell for this account. */
const REFUSALS = ["shellRefused", "sudoNotAllowed", "sudoNoCommands", "secretNeeded", "secretRefused"] as const;

/**
 * Runs shell scripts as the account that a `FileAccess` stands for. Get it from `FileAccess.commandsFor`, which first
 * checks that commands see the same files as SFTP: a chroot or a gateway can give one path two meanings.
 */
export class FileCommands {
  private readonly inTurn = pLimit(COMMANDS_AT_ONCE);
  /** An account that refuses is not asked again, since sudo logs each refusal. */
  private account: "untried" | "runsScripts" | "refuses" = "untried";
  private holders = 0;
  private shell: ScriptShell | undefined;
  private shellClosed: Promise<void> | undefined;

  /** With `sudo`, scripts run as root. */
  constructor(
    private readonly connection: SshConnection,
    private readonly sudo?: { password: string | undefined },
  ) {}

  /** Runs a one-line POSIX script. It reads each value as `"$name"`, so no value can become shell syntax. */
  async run(script: string, variables: Variables = {}, timeoutMs?: number): Promise<ScriptResult> {
    const steps = withVariables(script, variables);
    const alone = await this.inTurn(() => (this.mayShareShell ? undefined : this.runAlone(steps, timeoutMs)));
    if (alone) return alone;
    const release = this.hold();
    if (!this.shell || this.shell.hasEnded) this.shell = new ScriptShell((loop) => this.start(loop));
    return this.shell.run(steps).finally(release);
  }

  /** Until the result is called, scripts share one shell, which starts with the first of them. */
  hold(): () => void {
    this.holders++;
    return () => {
      if (--this.holders > 0 || !this.shell) return;
      this.shellClosed = this.shell.close();
      this.shell = undefined;
    };
  }

  /** Starts a one-line script of any length. It goes through stdin, since Dropbear limits a command to 9,000 bytes. */
  async startLong(script: string): Promise<SshCommand> {
    const started = await this.start('read -r script && eval "$script"');
    // `read` reports any failure.
    started.write(`${script}\n`).catch(() => {});
    return started;
  }

  /** Gives the command that runs a one-line script as this account, for a caller that streams. */
  commandLine(script: string, variables: Variables = {}): Launch {
    const steps = withVariables(script, variables);
    return this.sudo ? scriptAsRoot(steps, this.sudo.password) : { command: throughSh(steps) };
  }

  /** Tells whether commands run, and find at `path` the file or folder that `sftp` finds there. */
  async seeSameFile(sftp: Sftp, path: RemotePath): Promise<boolean> {
    if (this.account === "refuses" || !path.startsWith("/")) return false;
    try {
      const [before, printed] = await Promise.all([sftp.stat(path), this.printStat(path)]);
      if (!printed) return false;
      // A log may grow between the two looks.
      return liesBetween(printed, before, before) || liesBetween(printed, before, await sftp.stat(path));
    } catch (error) {
      if (hasCode(error, ...REFUSALS)) this.account = "refuses";
      if (hasCode(error, ...REFUSALS, "noChannel", "cancelled", "notFound", "permissionDenied")) return false;
      throw error;
    }
  }

  private async printStat(path: RemotePath): Promise<number[] | undefined> {
    const { output } = await this.run(PRINT_STAT, { path }, PROBE_TIMEOUT_MS);
    const printed = PRINTED_STAT.exec(output);
    if (this.account === "untried") this.account = printed ? "runsScripts" : "refuses";
    return printed?.[1] ? printed.slice(1).map(Number) : undefined;
  }

  /** A shared shell takes scripts as its input, which a forced command must never be given. */
  private get mayShareShell(): boolean {
    return this.holders > 0 && this.account === "runsScripts";
  }

  private async runAlone(script: string, timeoutMs: number | undefined): Promise<ScriptResult> {
    const stop = new AbortController();
    const timer = timeoutMs === undefined ? undefined : setTimeout(() => stop.abort(), timeoutMs);
    try {
      const { exitCode, stdout, stderr } = await collectOutput(await this.start(script, stop.signal), "");
      return { exitCode, output: stdout + stderr };
    } finally {
      clearTimeout(timer);
    }
  }

  private async start(script: string, signal?: AbortSignal): Promise<SshCommand> {
    if (this.account === "refuses") throw new AppError("shellRefused");
    // The shell may have had the server's last channel.
    await this.shellClosed;
    return this.connection.run(this.commandLine(script), signal);
  }
}

function liesBetween(printed: number[], before: RemoteStat, after: RemoteStat): boolean {
  return (["uid", "gid", "size", "modifiedAt"] as const).every(
    (field, index) => before[field] <= printed[index]! && printed[index]! <= after[field],
  );
}
