import { createStore, type StoreApi } from "zustand/vanilla";
import type { Connections } from "~/connections/connections";
import { FleetRun, type HostJob } from "~/connections/fleet-run";
import type { HostConnection } from "~/connections/host-connection";
import type { Host } from "~/store/hosts";
import { Execution, type Exit } from "./execution";
import { groupResults, type ResultGroup } from "./groups";
import { hasSucceeded, type HostResult, isPending, isSameResult, resultOf } from "./result";
import { SudoPassword } from "./sudo-password";

/** Output reaches the screen in batches. More hosts at work make more to draw, so their batches are further apart. */
const PUBLISH_MS = { least: 150, perHost: 15, most: 900 };
const MOST_AT_ONCE = 200;

export interface CommandRequest {
  command: string;
  hosts: readonly Host[];
  /** The hosts take turns, and the first that does not succeed stops the rest. */
  inTurn: boolean;
  asRoot: boolean;
}

export interface RunState {
  isRunning: boolean;
  /** These are in the order of the hosts. */
  results: readonly HostResult[];
  groups: readonly ResultGroup[];
}

/** This is one command on many hosts. It starts at once, and only a call from the user sends it to a host again. */
export class CommandRun {
  readonly startedAt = Date.now();
  readonly state: StoreApi<RunState>;

  private readonly fleet: FleetRun<Exit>;
  private readonly executions = new Map<string, Execution>();
  /** A host's password is here from when the user gives it until that host's attempt has ended. */
  private readonly passwords = new Map<string, SudoPassword>();
  private publishing: ReturnType<typeof setTimeout> | undefined;

  constructor(
    connections: Connections,
    readonly request: CommandRequest,
  ) {
    const work = (connection: HostConnection, signal: AbortSignal) => this.execute(connection, signal);
    this.fleet = new FleetRun(connections, request.hosts, work, request.inTurn ? 1 : MOST_AT_ONCE);
    this.state = createStore(() => this.snapshot());
    for (const job of this.fleet.jobs) job.progress.subscribe(() => this.follow(job));
    this.fleet.state.subscribe(({ pending }, before) =>
      pending === 0 || before.pending === 0 ? this.publish() : this.publishSoon(),
    );
  }

  stop(): void {
    this.fleet.cancel();
  }

  /** Runs the command on these hosts once more. Only they get `sudoPassword`, and only if their sudo asks for it. */
  runAgain(hosts: readonly Host[], sudoPassword?: string): void {
    const jobs = this.jobsOf(hosts).filter((job) => !isPending(this.resultOf(job).outcome));
    const password = sudoPassword === undefined ? undefined : new SudoPassword(sudoPassword);
    if (password) for (const { host } of jobs) this.passwords.set(host.id, password);
    this.fleet.retry(jobs);
    this.publish();
  }

  /** Lets a host that waits for an answer ask its questions, and then runs the command there. */
  answer(host: Host): void {
    for (const job of this.jobsOf([host])) if (job.progress.getState().state === "needsAnswer") this.fleet.answer(job);
  }

  private jobsOf(hosts: readonly Host[]): HostJob<Exit>[] {
    const ids = new Set(hosts.map(({ id }) => id));
    return this.fleet.jobs.filter(({ host }) => ids.has(host.id));
  }

  private execute(connection: HostConnection, signal: AbortSignal): Promise<Exit> {
    const { id } = connection.host;
    const execution = new Execution(connection, () => this.publishSoon());
    this.executions.set(id, execution);
    return execution.run({ ...this.request, password: this.passwords.get(id) }, signal);
  }

  private follow(job: HostJob<Exit>): void {
    if (job.progress.getState().state === "queued") this.executions.delete(job.host.id);
    const { outcome } = this.resultOf(job);
    if (isPending(outcome)) return;
    this.passwords.delete(job.host.id);
    if (this.request.inTurn && !hasSucceeded(outcome) && outcome.is !== "skipped") this.stop();
  }

  private resultOf(job: HostJob<Exit>): HostResult {
    return resultOf(job, this.executions.get(job.host.id));
  }

  /** A result that is as it was `before` stays the same object, so that it is not drawn again. */
  private snapshot(before: readonly HostResult[] = []): RunState {
    const results = this.fleet.jobs.map((job, index) => {
      const [old, result] = [before[index], this.resultOf(job)];
      return old && isSameResult(old, result) ? old : result;
    });
    return { isRunning: results.some(({ outcome }) => isPending(outcome)), results, groups: groupResults(results) };
  }

  private publishSoon(): void {
    const { least, perHost, most } = PUBLISH_MS;
    const delay = Math.min(least + perHost * this.fleet.state.getState().pending, most);
    this.publishing ??= setTimeout(() => this.publish(), this.request.inTurn ? least : delay);
  }

  private publish(): void {
    clearTimeout(this.publishing);
    this.publishing = undefined;
    this.state.setState(({ results }) => this.snapshot(results));
  }
}

export class CommandRuns {
  /** This is the run that the results screen shows when it opens. */
  latest: CommandRun | undefined;

  constructor(private readonly connections: Connections) {}

  start(request: CommandRequest): CommandRun {
    return (this.latest = new CommandRun(this.connections, request));
  }
}
