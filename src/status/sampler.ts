import { quote } from "shlex";
import { AppError } from "~/errors/app-error";
import { scriptAsRoot } from "~/ssh/sudo";
import { throughSh } from "~/ssh/through-sh";
import type { SshCommand, SshConnection } from "~/ssh/transport";
import { hungMounts } from "./parse/file-systems";
import { splitParts, type Parts } from "./parse/parts";
import { parseSample } from "./parse/sample";
import type { Detail, Sample } from "./sample";
import { SCRIPT } from "./script";

/** The greeting is printed in two parts, since a server that refuses a command may quote it. */
const START_SHELL = "printf whelk-%s status; exec sh";
const GREETING = "whelk-status";
/** An account's forced command, such as a menu, may never end. */
const GREETING_TIMEOUT_MS = 20_000;
const MOST_CHARACTERS = 16 * 1024 * 1024;
/** Each look at a hung mount holds up a sample, and may leave a process that cannot be killed. */
const HUNG_RETRY_MS = 120_000;

interface SamplerOptions {
  /** Aborting closes the channel. */
  signal?: AbortSignal;
  /** With this, the script runs as root, and `start` is refused as `scriptAsRoot` is. */
  sudo?: { password?: string };
}

/** This class keeps one shell open on one channel. The server does no work except during a call to `sample`. */
export class Sampler {
  private readonly mark = `whelk-${Math.random().toString(36).slice(2)}`;
  private readonly decoder = new TextDecoder();
  private facts: Parts | undefined;
  private previous: Parts = {};
  private hung = { mounts: [] as string[], retryAt: 0 };

  private constructor(private readonly command: SshCommand) {}

  /** Rejects with `shellRefused` if the account cannot run `sh`, as on Windows, a switch or an SFTP-only server. */
  static async start(ssh: SshConnection, { signal, sudo }: SamplerOptions = {}): Promise<Sampler> {
    const starting = ssh.run(sudo ? scriptAsRoot(START_SHELL, sudo.password) : throughSh(START_SHELL), signal);
    const sampler = new Sampler(await starting);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const tooLate = new Promise<never>((_, reject) => {
      timer = setTimeout(() => reject(new AppError(ssh.stalled ? "stalled" : "shellRefused")), GREETING_TIMEOUT_MS);
    });
    try {
      // Nothing is sent before the greeting, so a forced command never gets the script as its input.
      await Promise.race([sampler.readUntil(GREETING), tooLate]);
      return sampler;
    } catch (error) {
      sampler.close();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  /**
   * Takes a sample in one round trip. Call it again only once it has resolved. Rates need two readings, so the first sample,
   * and the first with processes, takes a third of a second longer.
   */
  async sample(details: readonly Detail[] = []): Promise<Sample> {
    const withProcesses = details.includes("processes");
    const skipped = Date.now() < this.hung.retryAt ? this.hung.mounts : [];
    const counters = withProcesses ? ["counters", "processes"] : ["counters"];
    const needsBaseline = !this.facts || (withProcesses && !this.previous.processes);
    const calls = [
      ...counters,
      "summary",
      `file_systems ${quote(skipped.join(" "))}`,
      ...details.map((detail) => (detail === "processes" ? "command_lines" : detail)),
    ];
    const baseline = needsBaseline ? ["facts", ...counters, "sleep 0.3 || sleep 1", "part baselineEnd"] : [];
    const request = `{ ${[...baseline, ...calls].join("; ")}; part end; } </dev/null\n`;
    // If the shell has gone, reading says why.
    this.command.write(this.facts ? request : `mark=${this.mark}\n${SCRIPT}\n${request}`).catch(() => {});

    const output = await this.readUntil(`\n${this.mark} end\n`);
    const readings = output.split(`\n${this.mark} baselineEnd`).map((text) => splitParts(text, this.mark));
    if (needsBaseline) {
      const { kernel, release, uid, groups, pid, cores, pageSize, bootId } = (this.previous = readings[0]!);
      this.facts = { kernel, release, uid, groups, pid, cores, pageSize, bootId };
    }
    const parts = { ...this.facts, ...readings.pop() };
    const sample = parseSample(parts, this.previous);
    this.previous = parts;
    this.hung = {
      mounts: hungMounts(parts),
      retryAt: skipped.length > 0 ? this.hung.retryAt : Date.now() + HUNG_RETRY_MS,
    };
    return sample;
  }

  close(): void {
    void this.command.close();
  }

  private async readUntil(ending: string): Promise<string> {
    const pieces: string[] = [];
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
