import { AppError } from "~/errors/app-error";
import { scriptAsRoot } from "~/ssh/sudo";
import { throughSh } from "~/ssh/through-sh";
import type { SshCommand, SshConnection } from "~/ssh/transport";
import type { Sudo } from "./commands";
import { splitParts, type Parts } from "./parse/parts";
import { SCRIPT } from "./script";

/** The greeting is printed in two parts, since a server that refuses a command may quote it. */
const START_SHELL = "printf whelk-%s status; exec sh";
const GREETING = "whelk-status";
/** An account's forced command, such as a menu, may never end. */
const GREETING_TIMEOUT_MS = 20_000;
const MOST_CHARACTERS = 16 * 1024 * 1024;
const MOST_LINES = 500_000;
const UNCHANGED_LINES = /^=(\d+) (\d+)$/;

/** This class keeps the status script open on one channel. The server does no work except during a call to `ask`. */
export class StatusShell {
  private readonly mark = `whelk-${Math.random().toString(36).slice(2)}`;
  private readonly decoder = new TextDecoder();
  private unsent = `mark=${this.mark}\n${SCRIPT}\n`;
  private lastAnswer: string[] = [];

  private constructor(private readonly command: SshCommand) {}

  /**
   * Rejects with `shellRefused` if the account cannot run `sh`, as on Windows, a switch or an SFTP-only server, and with
   * `stalled` if the login hangs without a word. With `sudo`, it is refused as `scriptAsRoot` is.
   */
  static async start(ssh: SshConnection, signal: AbortSignal, sudo?: Sudo): Promise<StatusShell> {
    const command = sudo ? scriptAsRoot(START_SHELL, sudo.password) : throughSh(START_SHELL);
    const shell = new StatusShell(await ssh.run(command, signal));
    const printed: string[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    const tooLate = new Promise((resolve) => (timer = setTimeout(resolve, GREETING_TIMEOUT_MS))).then(() => {
      if (ssh.stalled) throw new AppError("connectionLost");
      throw new AppError(printed.length > 0 ? "shellRefused" : "stalled");
    });
    try {
      // Nothing is sent before the greeting, so a forced command never gets the script as its input.
      await Promise.race([shell.readUntil(GREETING, printed), tooLate]);
      return shell;
    } catch (error) {
      shell.close();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  /** Runs one line that ends by calling the script's `send`, and resolves with what that was given. */
  async ask(request: string): Promise<Parts> {
    // If the shell has gone, reading says why.
    this.command.write(`${this.unsent}${request}\n`).catch(() => {});
    this.unsent = "";
    const [start, end] = [`${this.mark} start\n`, `\n${this.mark} end\n`];
    const output = await this.readUntil(end);
    this.lastAnswer = this.expand(output.slice(output.indexOf(start) + start.length, output.indexOf(end)));
    return splitParts(this.lastAnswer, this.mark);
  }

  close(): void {
    void this.command.close();
  }

  /** Puts back the lines that `send` left out because the last answer had them. */
  private expand(changes: string): string[] {
    const lines: string[] = [];
    for (const line of changes.split("\n").filter(Boolean)) {
      const [, first, count = 0] = UNCHANGED_LINES.exec(line)?.map(Number) ?? [];
      if (first === undefined) lines.push(line.replace(/^\+/, ""));
      else for (const unchanged of this.lastAnswer.slice(first, first + count)) lines.push(unchanged);
      if (lines.length > MOST_LINES) throw new AppError("tooLarge");
    }
    return lines;
  }

  private async readUntil(ending: string, pieces: string[] = []): Promise<string> {
    let length = 0;
    for (let recent = ""; !recent.includes(ending);) {
      const output = await this.command.read();
      if ("exitCode" in output) throw new AppError("shellRefused");
      const piece = this.decoder.decode(output.stdout, { stream: true });
      length += piece.length;
      if (length > MOST_CHARACTERS) throw new AppError("tooLarge");
      pieces.push(piece);
      recent = recent.slice(-ending.length) + piece;
    }
    return pieces.join("");
  }
}
