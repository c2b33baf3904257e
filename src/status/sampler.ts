import { quote } from "shlex";
import { isNetworkFailure } from "~/connections/failure";
import type { HostConnection } from "~/connections/host-connection";
import { Pause } from "~/connections/retry";
import { hasCode } from "~/errors/app-error";
import type { Sudo } from "./commands";
import { hungMounts, unescapeOctal } from "./parse/file-systems";
import type { Parts } from "./parse/parts";
import { parseSample } from "./parse/sample";
import type { Detail, Sample } from "./sample";
import { StatusShell } from "./shell";

/** A check is a function of the script. This is how long its output is used before it runs again. */
const CHECK_INTERVALS_MS = {
  facts: Infinity,
  counters: 0,
  summary: 0,
  failed_units: 0,
  containers: 15_000,
  processes: 0,
  units: 0,
  unit_files: Infinity,
  ports: 5000,
};
/** A rate that is measured over less time than this is mostly noise. */
const SHORTEST_GAP_MS = 200;
/** Each look at a stuck daemon holds up a sample. */
const STUCK_RETRY_MS = 60_000;
/** Each look at a hung mount holds up a sample, and may also leave a process that cannot be killed. */
const HUNG_RETRY_MS = 120_000;
const SUMMARY_KEPT_MS = 60_000;

type Check = keyof typeof CHECK_INTERVALS_MS;

interface Channel {
  shell: StatusShell;
  previous?: Parts;
  dueAt: Map<Check, number>;
}

/** These outlast each sampler, so that Status starts from what the overview, or an earlier visit, has found. */
const summaries = new WeakMap<HostConnection, Sample>();
const hungMountsOf = new WeakMap<HostConnection, { mounts: string[]; retryAt: number }>();

/** Gives the summary that was last taken on a connection without sudo, if that was a short while ago. */
export function recentSummary(connection: HostConnection): Sample | undefined {
  const summary = summaries.get(connection);
  return summary && Date.now() - summary.takenAt < SUMMARY_KEPT_MS ? summary : undefined;
}

/** Gives the paths of the mounts that did not answer for a connection's latest sample. */
export function hungMountPaths(connection: HostConnection): string[] {
  return hungMountsOf.get(connection)?.mounts.map(unescapeOctal) ?? [];
}

/** A sampler decides what to ask a host for each sample. It keeps one channel open from the first until `signal` aborts. */
export class Sampler {
  private channel: Channel | undefined;
  private answeredAt = 0;

  constructor(
    private readonly connection: HostConnection,
    private readonly signal: AbortSignal,
    private readonly sudo?: Sudo,
  ) {}

  /**
   * Takes a sample, in one round trip once the channel is open. Call it again only when it has settled. It resolves with
   * undefined if the connection is down or drops, and otherwise fails as `StatusShell.start` does.
   */
  async sample(details: readonly Detail[] = []): Promise<Sample | undefined> {
    const { connection, signal, sudo } = this;
    const tooEarlyBy = Math.min(SHORTEST_GAP_MS, this.answeredAt + SHORTEST_GAP_MS - Date.now());
    if (tooEarlyBy > 0) await new Pause().wait(signal, tooEarlyBy);
    const hasWorked = this.channel !== undefined;
    try {
      this.channel ??= {
        shell: await connection.withChannel((ssh) => StatusShell.start(ssh, signal, sudo)),
        dueAt: new Map(),
      };
      const sample = await connection.prober.watch(this.ask(this.channel, details));
      this.answeredAt = Date.now();
      if (!sudo && sample.isComplete) {
        summaries.set(connection, { ...sample, processes: undefined, units: undefined, ports: undefined });
      }
      return sample;
    } catch (error) {
      this.channel?.shell.close();
      this.channel = undefined;
      const isLost = isNetworkFailure(error);
      // A shell that has worked may have been killed, run out of memory, or ended with an earlier connection.
      if (hasWorked && (isLost || hasCode(error, "shellRefused"))) return this.sample(details);
      if (isLost) return undefined;
      throw error;
    }
  }

  /** Has the next sample read everything that can change, as it must after the user has changed something. */
  expire(): void {
    const dueAt = this.channel?.dueAt;
    dueAt?.forEach((time, check) => time < Infinity && dueAt.delete(check));
  }

  private async ask(channel: Channel, details: readonly Detail[]): Promise<Sample> {
    const { shell, previous, dueAt } = channel;
    const now = Date.now();
    const checks = checksFor(details, previous);
    const due = checks.filter((check) => now >= (dueAt.get(check) ?? 0));
    for (const check of due) {
      const interval = check === "containers" && details.includes(check) ? 0 : CHECK_INTERVALS_MS[check];
      if (interval > 0) dueAt.set(check, now + interval);
    }
    const hung = hungMountsOf.get(this.connection);
    const skipped = hung && now < hung.retryAt ? hung.mounts : [];

    const outputs = checks.map((check) => `$${check}`).join("");
    const parts = await shell.ask(`skipped=${quote(skipped.join(" "))}; update ${due.join(" ")}; send "${outputs}"`);

    for (const check of due) if (parts[`${check}Late`]) dueAt.set(check, Date.now() + STUCK_RETRY_MS);
    const retryAt = hung && skipped.length > 0 ? hung.retryAt : Date.now() + HUNG_RETRY_MS;
    hungMountsOf.set(this.connection, { mounts: hungMounts(parts), retryAt });
    channel.previous = parts;
    return parseSample(parts, previous ?? {});
  }
}

/**
 * The first figures do not wait for a container engine. The first two readings of the counters are close together, so
 * the other checks stay out from between them, where they would count as the server's load.
 */
function checksFor(details: readonly Detail[], previous: Parts | undefined): Check[] {
  const others: Check[] = ["facts", "summary", "failed_units", ...details];
  // systemd takes a second or more to list its files, so the first list of services does not wait for them.
  if (details.includes("units") && previous?.units) others.push("unit_files");
  return previous ? [...new Set<Check>(["counters", ...others, "containers"])] : [...others, "counters"];
}
