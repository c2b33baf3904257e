import pLimit from "p-limit";
import { quote } from "shlex";
import { readLines } from "~/ssh/commands";
import type { SshCommand } from "~/ssh/transport";

/** Each script is a few processes on the server. */
const SCRIPTS_AT_ONCE = 16;

/** A result is one short line, which a pipe keeps whole when several scripts end at once. */
const DEFINE_RUN =
  'run() { said=$(eval "$2" 2>&1); code=$?; set -f; set -- $1 $code $said; printf "\\nwhelk-%s %.400s\\n" result "$*"; }';
const RESULT = /^whelk-result (\d+) (\d+) ?(.*)/;

export interface ScriptResult {
  /** This is null if the server gave no status. */
  exitCode: number | null;
  /** This holds both outputs. Only their first 400 bytes are certain to be here, and white space may be collapsed. */
  output: string;
}

/**
 * This class keeps one `sh` open, and runs scripts in it side by side. Each script after the first costs one round trip,
 * and no channel, login or sudo of its own.
 */
export class ScriptShell {
  hasEnded = false;

  private readonly inTurn = pLimit(SCRIPTS_AT_ONCE);
  private readonly waiting = new Map<number, (result: ScriptResult) => void>();
  private lastId = 0;
  private running: { command: Promise<SshCommand>; ended: Promise<ScriptResult> } | undefined;

  constructor(private readonly start: (script: string) => Promise<SshCommand>) {}

  run(script: string): Promise<ScriptResult> {
    return this.inTurn(() => {
      const id = ++this.lastId;
      const line = `run ${id} ${quote(script)} </dev/null &`;
      const result = new Promise<ScriptResult>((resolve) => this.waiting.set(id, resolve));
      // `ended` reports any failure.
      this.running?.command.then((command) => command.write(`${line}\n`)).catch(() => {});
      this.running ??= this.startWith(line);
      return Promise.race([result, this.running.ended]).finally(() => this.waiting.delete(id));
    });
  }

  /** Resolves once the channel is free again, and never rejects. */
  async close(): Promise<void> {
    const command = await this.running?.command.catch(() => undefined);
    await command?.endInput().catch(() => {});
    await command?.close();
  }

  /** The first script goes with the command itself, which saves a round trip. Half a line of input runs nothing. */
  private startWith(line: string): NonNullable<ScriptShell["running"]> {
    const command = this.start(`${DEFINE_RUN}; ${line} while read -r line; do eval "$line"; done`);
    const ended = command
      .then((started) => readLines(started, (printed) => this.take(printed)))
      .then(() => ({ exitCode: null, output: "" }))
      .finally(() => (this.hasEnded = true));
    return { command, ended };
  }

  private take(line: string): void {
    const [, id, exitCode, output = ""] = RESULT.exec(line) ?? [];
    this.waiting.get(Number(id))?.({ exitCode: Number(exitCode), output });
  }
}
