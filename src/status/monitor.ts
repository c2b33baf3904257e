import { createStore } from "zustand/vanilla";
import type { HostConnection } from "~/connections/host-connection";
import type { AppActivity } from "~/services/device";
import type { Detail, Process, Sample } from "./sample";
import { Sampler } from "./sampler";
import type { Service, Sudo } from "./commands";

export const SAMPLE_INTERVAL_MS = 2000;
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
  /** These mounts did not answer for the latest sample. */
  hungMounts: readonly string[] = [];
  private password: string | undefined;
  private isWatched = false;
  private sampling: AbortController | undefined;
  private endPause = (): void => {};

  constructor(
    readonly connection: HostConnection,
    private readonly activity: AppActivity,
  ) {}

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
    this.refresh();
  }

  /** Has the next sample taken without the usual pause. */
  refresh(): void {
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
    const sampler = await this.connection.withChannel((ssh) => Sampler.start(ssh, { signal, sudo }));
    try {
      while (!signal.aborted) {
        // The pause is made first, so that a refresh during the sample also ends it.
        const pause = new Promise<void>((resolve) => (this.endPause = resolve));
        const { detail } = this.state.getState();
        const sample = await sampler.sample(detail ? [detail] : []);
        if (signal.aborted) return;
        this.record({ ...sample, detail });
        const timer = setTimeout(this.endPause, SAMPLE_INTERVAL_MS);
        await pause;
        clearTimeout(timer);
      }
    } finally {
      sampler.close();
    }
  }

  private record(sample: Sample & { detail?: Detail }): void {
    const { sample: last = sample, history } = this.state.getState();
    const late = sample.takenAt - last.takenAt;
    const missed = late > OLD_AFTER_MS ? Math.min(HISTORY_LENGTH, Math.floor(late / SAMPLE_INTERVAL_MS)) : 0;
    const { cpu, memory, network, diskActivity, fileSystems = [] } = sample;
    this.hungMounts = fileSystems.filter(({ isHung }) => isHung).map(({ path }) => path);
    const readings = [...history, ...Array<Reading>(missed).fill({}), { cpu, memory, network, diskActivity }];
    this.state.setState({ sample, history: readings.slice(-HISTORY_LENGTH) });
  }
}
