import { createStore } from "zustand/vanilla";
import type { HostConnection } from "~/connections/host-connection";
import type { AppActivity } from "~/services/device";
import type { Sudo } from "./commands";
import type { Detail, Process, Sample, Service } from "./sample";
import { recentSummary, Sampler } from "./sampler";

export const SAMPLE_INTERVAL_MS = 2000;
/** Reading thousands of processes is work for the server and for the phone, so it is done less often. */
const INTERVAL_PER_PROCESS_MS = 2;
const LONGEST_INTERVAL_MS = 6000;
export const HISTORY_LENGTH = 30;
/** The figures count as old, and the charts show a gap, once a sample is this late. */
export const OLD_AFTER_MS = 10_000;

/** This is what the charts keep of a sample. In a gap, it is empty. */
export type Reading = Pick<Sample, "cpu" | "memory" | "network" | "diskActivity">;

interface MonitorState {
  /** This is what each sample has beyond the summary. */
  detail?: Detail;
  /** The latest sample comes with the detail that it was asked for. */
  sample?: Sample & { detail?: Detail };
  /** The latest reading comes last. */
  history: readonly Reading[];
  /** This is true while the samples are taken through sudo. */
  usesSudo: boolean;
  error?: unknown;
}

/** This class keeps one host's figures up to date for as long as somebody watches them. */
export class StatusMonitor {
  readonly state = createStore<MonitorState>(() => ({ history: [], usesSudo: false }));
  private password: string | undefined;
  private isWatched = false;
  private sampling: AbortController | undefined;
  private sampler: Sampler | undefined;
  private endPause = (): void => {};

  constructor(
    readonly connection: HostConnection,
    private readonly activity: AppActivity,
  ) {
    const summary = recentSummary(connection);
    if (summary) this.record(summary);
  }

  /** This holds the password that sudo last accepted. */
  get sudo(): Sudo {
    return { password: this.password };
  }

  /** Samples whenever the host is connected and the app is in front, until the function that it returns is called. */
  watch(): () => void {
    const setWatched = (isWatched: boolean): void => {
      if (isWatched === this.isWatched) return;
      this.isWatched = isWatched;
      this.restart();
    };
    let { ssh } = this.connection;
    const unsubscribes = [
      this.activity.subscribe((state) => setWatched(state !== "background")),
      this.connection.status.subscribe(() => {
        if (ssh === this.connection.ssh) return;
        ssh = this.connection.ssh;
        this.restart();
      }),
    ];
    setWatched(true);
    return () => {
      for (const unsubscribe of unsubscribes) unsubscribe();
      setWatched(false);
    };
  }

  show(detail: Detail | undefined): void {
    this.state.setState({ detail });
    this.endPause();
  }

  /** Has everything read again, without the usual pause. */
  refresh(): void {
    this.sampler?.expire();
    this.endPause();
  }

  /** Tells whether changing a unit, a container or a process of the latest sample takes sudo. */
  needsSudoFor(target: Service | Process): boolean {
    const { usesSudo, sample } = this.state.getState();
    if (usesSudo || sample?.isRoot || "engine" in target) return usesSudo;
    return "pid" in target ? target.isForeign : true;
  }

  needsSudoForLogs(service: Service): boolean {
    const { usesSudo, sample } = this.state.getState();
    return usesSudo || (this.needsSudoFor(service) && !sample?.readsJournal);
  }

  rememberPassword(password: string): void {
    this.password = password;
  }

  /** The last sample is dropped, since an action on one account's container must not run as the other account. */
  setUsesSudo(usesSudo: boolean): void {
    if (!usesSudo) this.password = undefined;
    this.state.setState({ usesSudo, sample: undefined });
    this.restart();
  }

  restart(): void {
    this.sampling?.abort();
    this.endPause();
    this.state.setState({ error: undefined });
    if (!this.isWatched || !this.connection.ssh) return;
    const { signal } = (this.sampling = new AbortController());
    this.sampleUntil(signal).catch((error: unknown) => signal.aborted || this.state.setState({ error }));
  }

  private async sampleUntil(signal: AbortSignal): Promise<void> {
    const sudo = this.state.getState().usesSudo ? this.sudo : undefined;
    const sampler = (this.sampler = new Sampler(this.connection, signal, sudo));
    while (!signal.aborted) {
      // The pause is made first, so that a refresh during the sample also ends it.
      const pause = new Promise<void>((resolve) => (this.endPause = resolve));
      const { detail } = this.state.getState();
      const sample = await sampler.sample(detail ? [detail] : []);
      if (signal.aborted) return;
      if (sample && !sample.isComplete) {
        if (!this.state.getState().sample) this.record(sample);
        continue;
      }
      if (sample) this.record({ ...sample, detail });
      const timer = setTimeout(this.endPause, intervalAfter(sample));
      await pause;
      clearTimeout(timer);
    }
  }

  /** A sample that took several intervals fills as many columns of the charts, since its rates cover all that time. */
  private record(sample: Sample & { detail?: Detail }): void {
    const { sample: last = sample, history } = this.state.getState();
    const { cpu, memory, network, diskActivity, takenAt } = sample;
    const reading = { cpu, memory, network, diskActivity };
    const elapsed = takenAt - last.takenAt;
    const missed = Math.min(HISTORY_LENGTH, Math.max(0, Math.floor(elapsed / SAMPLE_INTERVAL_MS) - 1));
    const filler = Array<Reading>(missed).fill(elapsed > OLD_AFTER_MS ? {} : reading);
    this.state.setState({ sample, history: [...history, ...filler, reading].slice(-HISTORY_LENGTH) });
  }
}

function intervalAfter(sample: Sample | undefined): number {
  const forProcesses = (sample?.processes?.length ?? 0) * INTERVAL_PER_PROCESS_MS;
  return Math.min(LONGEST_INTERVAL_MS, Math.max(SAMPLE_INTERVAL_MS, forProcesses));
}
