import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Connections } from "~/connections/connections";
import { isNetworkFailure } from "~/connections/failure";
import { FleetRun, type HostJob } from "~/connections/fleet-run";
import type { HostConnection } from "~/connections/host-connection";
import { Pause } from "~/connections/retry";
import { AppError, hasCode } from "~/errors/app-error";
import type { AppActivity } from "~/services/device";
import type { Sample } from "~/status/sample";
import { Sampler } from "~/status/sampler";
import type { Host } from "~/store/hosts";
import { type OverviewRow, rowOf, sortRows } from "./rows";

const SHORTEST_INTERVAL_MS = 5000;
/** A long list is sampled less often, so that it costs the phone and its link at most ten samples a second. */
const INTERVAL_PER_HOST_MS = 100;
/** A sample may take this long, since the script waits for hung mounts and for stuck daemons. */
const SLOWEST_SAMPLE_MS = 12_000;
const AFTER_DROP_MS = 500;
/** The screen hears of changes in batches, and less often for a long list. */
const PUBLISH_EVERY_MS = { least: 100, perHost: 5, most: 500 };
const RETRY_EVERY_MS = 30_000;
/** The hosts stay signed in for this long out of sight, so that a look at one of them does not cost a sign-in to all. */
export const LINGER_MS = 5 * 60_000;

/** An overview keeps the figures of many hosts up to date while somebody watches. Nothing connects before that. */
export class Overview {
  /** The hosts in trouble come first. */
  readonly rows = createStore<readonly OverviewRow[]>(() => []);
  readonly intervalMs: number;
  readonly oldAfterMs: number;

  private readonly samples = new Map<string, Sample>();
  private readonly rowsByHost = new Map<string, OverviewRow>();
  private readonly pauses = new Set<Pause>();
  private run: FleetRun<never> | undefined;
  private watchedSince: number | undefined;
  private timers: ReturnType<typeof setInterval>[] = [];
  private lingering: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly connections: Connections,
    private readonly activity: AppActivity,
    private readonly hosts: readonly Host[],
  ) {
    this.intervalMs = Math.max(SHORTEST_INTERVAL_MS, hosts.length * INTERVAL_PER_HOST_MS);
    this.oldAfterMs = this.intervalMs + SLOWEST_SAMPLE_MS;
  }

  /** Samples the hosts whenever the app is in front, until the function that it returns is called. */
  watch(): () => void {
    const unsubscribe = this.activity.subscribe((state) => (state === "background" ? this.suspend() : this.resume()));
    this.resume();
    return () => {
      unsubscribe();
      this.suspend();
    };
  }

  /** This is the user's tap on a host that waits or has failed. The host may then ask its questions. */
  answer(hostId: string): void {
    const job = this.run?.jobs.find(({ host }) => host.id === hostId);
    if (job) this.run?.answer(job);
    this.rowsByHost.delete(hostId);
    this.samples.delete(hostId);
    this.publish();
  }

  /** Disconnects every host that nothing else uses. */
  disconnect(): void {
    this.suspend();
    clearTimeout(this.lingering);
    this.run?.cancel();
  }

  private resume(): void {
    if (this.watchedSince !== undefined) return;
    this.watchedSince = Date.now();
    clearTimeout(this.lingering);
    this.run ??= new FleetRun(
      this.connections,
      this.hosts,
      (...work) => this.keepSampling(...work),
      Infinity,
      "overview",
    );
    this.retry((error) => isNetworkFailure(error) || hasCode(error, "cancelled"));
    for (const pause of this.pauses) pause.end();
    const { least, perHost, most } = PUBLISH_EVERY_MS;
    this.timers = [
      setInterval(() => this.publish(), Math.min(most, Math.max(least, this.hosts.length * perHost))),
      setInterval(() => this.retry(isNetworkFailure), RETRY_EVERY_MS),
    ];
    this.publish();
  }

  private suspend(): void {
    if (this.watchedSince === undefined) return;
    this.watchedSince = undefined;
    for (const timer of this.timers) clearInterval(timer);
    this.lingering = setTimeout(() => this.disconnect(), LINGER_MS);
  }

  private retry(isWorthIt: (error: unknown) => boolean): void {
    this.run?.retry(
      this.run.jobs.filter((job) => {
        const progress = job.progress.getState();
        return progress.state === "failed" && isWorthIt(progress.error);
      }),
    );
  }

  /** Samples a host through any number of reconnects. */
  private async keepSampling(connection: HostConnection, signal: AbortSignal): Promise<never> {
    const lease = connection.lease({ purpose: "overview", connect: "never" });
    const sampler = new Sampler(connection, signal);
    const pause = new Pause();
    const { id } = connection.host;
    this.pauses.add(pause);
    try {
      for (let watchedSince = this.watchedSince; ;) {
        await lease.whenOpen(signal);
        while (this.watchedSince === undefined) await pause.wait(signal);
        // The host has been edited to lead elsewhere, so these figures are no longer its own.
        if (connection.isOutdated) {
          this.samples.delete(id);
          throw new AppError("cancelled");
        }
        // The user may have mended the host while the overview was out of sight.
        if (watchedSince !== this.watchedSince) sampler.expire();
        watchedSince = this.watchedSince;

        const sample = await sampler.sample();
        if (sample && (sample.isComplete || !this.samples.has(id))) this.samples.set(id, sample);
        if (sample?.isComplete !== false) await pause.wait(signal, sample ? this.intervalMs : AFTER_DROP_MS);
      }
    } finally {
      this.pauses.delete(pause);
      lease.release();
    }
  }

  private publish(): void {
    const rows = sortRows(this.run?.jobs.map((job) => this.currentRow(job)) ?? []);
    if (!shallow(rows, this.rows.getState())) this.rows.setState(rows, true);
  }

  /** A row stays the same object until something in it changes. */
  private currentRow(job: HostJob<never>): OverviewRow {
    const { host } = job;
    const before = this.rowsByHost.get(host.id);
    const sample = this.samples.get(host.id);
    const progress = job.progress.getState();
    const hasSameSample = before !== undefined && before.sample === sample;
    // An unreachable host keeps its row while it is tried again, so that the row does not jump down and up.
    if (hasSameSample && before.condition === "unreachable" && !("error" in progress)) return before;

    const now = Date.now();
    const isSilent = sample !== undefined && now - Math.max(sample.takenAt, this.watchedSince ?? now) > this.oldAfterMs;
    if (hasSameSample && before.progress === progress && before.isSilent === isSilent) return before;
    const row = rowOf({ host, progress, sample, isSilent });
    this.rowsByHost.set(host.id, row);
    return row;
  }
}
