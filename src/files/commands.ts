import pLimit from "p-limit";
import { quote } from "shlex";
import { hasCode } from "~/errors/app-error";
import type { RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";
import { throughSh } from "~/ssh/through-sh";
import type { ExecResult, SshCommand, SshConnection } from "~/ssh/transport";
import { type Variables, withVariables } from "~/ssh/variables";

/** Each command takes a channel, and OpenSSH has ten for the terminals, the transfers and these. */
const COMMANDS_AT_ONCE = 3;
/** An account's forced command, such as a menu, may never end. */
const PROBE_TIMEOUT_MS = 10_000;

/** GNU and BusyBox understand the first form of `stat`, and the BSDs and macOS the second. */
const PRINT_STAT = `echo whelk-stat $(stat -L -c "%u %g %s %Y" "$path" || stat -L -f "%u %g %z %m" "$path")`;
/** A login script may print text of its own, and a server that refuses the command may quote it. */
const PRINTED_STAT = /whelk-stat(?: (\d+) (\d+) (\d+) (\d+))?$/m;

/** Root's shell reads up to this line, so that a password which sudo did not ask for never reaches the script. */
const START_OF_INPUT = "whelk-input";

/**
 * Runs shell scripts as the account that a `FileAccess` stands for. Get it from `FileAccess.commandsFor`, which first
 * checks that commands see the same files as SFTP: a chroot or a gateway can give one path two meanings.
 */
export class FileCommands {
  private readonly inTurn = pLimit(COMMANDS_AT_ONCE);
  /** The account is asked only once, since sudo logs each refusal. */
  private refused = false;

  /** With `sudo`, scripts run as root. */
  constructor(
    private readonly connection: SshConnection,
    private readonly sudo?: { password: string | undefined },
  ) {}

  /** Runs a one-line POSIX script. It reads each value as `"$name"`, so no value can become shell syntax. */
  run(script: string, variables: Variables = {}): Promise<ExecResult> {
    const { command, stdin } = this.commandLine(script, variables);
    return this.inTurn(() => this.connection.exec(command, stdin));
  }

  /** Starts a one-line script of any length. It goes through stdin, since Dropbear limits a command to 9,000 bytes. */
  async startLong(script: string): Promise<SshCommand> {
    const { command, stdin } = this.commandLine('read -r script && eval "$script"');
    const started = await this.connection.run(command);
    // `read` reports any failure.
    started.write(`${stdin}${script}\n`).catch(() => {});
    return started;
  }

  /** Gives what `run` sends, for a caller that streams. The script's own input goes after `stdin`. */
  commandLine(script: string, variables: Variables = {}): { command: string; stdin: string } {
    const steps = withVariables(script, variables);
    if (!this.sudo) return { command: throughSh(steps), stdin: "" };

    const { password } = this.sudo;
    if (password === undefined) return { command: `sudo -n /bin/sh -c ${quote(steps)}`, stdin: "" };
    const skipPassword = `while read -r line || exit; do [ "$line" = ${START_OF_INPUT} ] && break; done`;
    return {
      command: `sudo -S -p '' /bin/sh -c ${quote(`${skipPassword}; ${steps}`)}`,
      stdin: `${password}\n${START_OF_INPUT}\n`,
    };
  }

  /** Tells whether commands run, and find at `path` the file or folder that `sftp` finds there. */
  async seeSameFile(sftp: Sftp, path: RemotePath): Promise<boolean> {
    if (this.refused || !path.startsWith("/")) return false;
    try {
      const [before, printed] = await Promise.all([sftp.stat(path), this.printStat(path)]);
      if (!printed) return false;
      // A log may grow between the two looks.
      return liesBetween(printed, before, before) || liesBetween(printed, before, await sftp.stat(path));
    } catch (error) {
      if (hasCode(error, "shellRefused")) this.refused = true;
      if (hasCode(error, "shellRefused", "noChannel", "cancelled", "notFound", "permissionDenied")) return false;
      throw error;
    }
  }

  private async printStat(path: RemotePath): Promise<number[] | undefined> {
    const { command, stdin } = this.commandLine(PRINT_STAT, { path });
    return this.inTurn(async () => {
      if (this.refused) return undefined;
      const stop = new AbortController();
      const timer = setTimeout(() => stop.abort(), PROBE_TIMEOUT_MS);
      const { stdout } = await this.connection.exec(command, stdin, stop.signal).finally(() => clearTimeout(timer));
      const printed = PRINTED_STAT.exec(stdout);
      if (!printed) this.refused = true;
      return printed?.[1] ? printed.slice(1).map(Number) : undefined;
    });
  }
}

function liesBetween(printed: number[], before: RemoteStat, after: RemoteStat): boolean {
  return (["uid", "gid", "size", "modifiedAt"] as const).every(
    (field, index) => before[field] <= printed[index]! && printed[index]! <= after[field],
  );
}
