import pLimit, { type LimitFunction } from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError, hasCode, throwIfAborted } from "~/errors/app-error";
import type { Host } from "~/store/hosts";
import type { Connections } from "./connections";
import { ConnectionFailure } from "./failure";
import type { HostConnection } from "./host-connection";
import type { Lease, LeaseOptions, Purpose } from "./lease";
import { Pause, retryDelay } from "./retry";
import type { UnlockedKeys } from "./sign-in/login";

const MOST_AT_ONCE = 64;
/**
 * OpenSSH's default MaxStartups turns connections away once ten are signing in. It counts one for a moment longer than
 * the client does, so only half of that is safe.
 */
const MOST_SIGN_INS_PER_SERVER = 5;

export type HostProgress<Result> =
  | { state: "queued" | "connecting" | "running" }
  | { state: "done"; result: Result }
  /** The host, or a jump host before it, has a question for the user. `answer` lets it ask. */
  | { state: "needsAnswer"; error: ConnectionFailure }
  /** If the work `wasStarted`, it may have had its effect. */
  | { state: "failed"; error: unknown; wasStarted: boolean };

export interface HostJob<Result> {
  readonly host: Host;
  readonly progress: StoreApi<HostProgress<Result>>;
}

/** The work gets an open connection. `signal` aborts when the run is cancelled or the user disconnects the host. */
export type HostWork<Result> = (connection: HostConnection, signal: AbortSignal) => Promise<Result>;

/**
 * A fleet run does the same work on many hosts. It never prompts by itself, never starts the work twice by itself, and
 * keeps a host connected only until its work has ended. A jump host is signed in to once, and a passphrase typed once.
 */
export class FleetRun<Result> {
  readonly jobs: readonly HostJob<Result>[];
  /** `pending` counts the hosts that are queued, connecting or running. `jobs` is a new array after each change. */
  readonly state = createStore(() => ({ pending: 0, jobs: [] as readonly HostJob<Result>[] }));

  private readonly attempts = new Map<HostJob<Result>, AbortController>();
  private readonly signIns = new Map<string, LimitFunction>();
  private readonly unlockedKeys: UnlockedKeys = new Map();
  private readonly inTurn: LimitFunction;

  /** @param mostAtOnce With 1, the hosts take turns, and a `cancel` on hearing of a result stops the next from starting. */
  constructor(
    private readonly connections: Connections,
    hosts: readonly Host[],
    private readonly work: HostWork<Result>,
    mostAtOnce = MOST_AT_ONCE,
    private readonly purpose: Purpose = "job",
  ) {
    this.inTurn = pLimit(mostAtOnce);
    this.jobs = hosts.map((host) => ({
      host,
      progress: createStore<HostProgress<Result>>(() => ({ state: "queued" })),
    }));
    for (const job of this.jobs) void this.attempt(job, "silently");
  }

  /** This is the user's tap on a host that waits or has failed. It is tried again, and may ask its questions. */
  answer(job: HostJob<Result>): void {
    void this.attempt(job, "asking");
  }

  /** Does the work again on these hosts, with no prompts. */
  retry(jobs: readonly HostJob<Result>[]): void {
    for (const job of jobs) void this.attempt(job, "silently");
  }

  cancel(): void {
    for (const attempt of this.attempts.values()) attempt.abort();
  }

  private async attempt(job: HostJob<Result>, connect: "asking" | "silently"): Promise<void> {
    if (this.attempts.has(job)) return;
    const attempt = new AbortController();
    const { signal } = attempt;
    const connection = this.connections.of(job.host);
    let wasStarted = false;
    this.attempts.set(job, attempt);
    // A jump host stays connected for as long as a host behind it is in the queue.
    for (const hop of connection.jumpHosts) this.leaseUntil(signal, this.connections.of(hop), "jump", "never");
    this.report(job, { state: "queued" });

    const connectAndWork = async (): Promise<HostProgress<Result>> => {
      try {
        throwIfAborted(signal);
        // The host has been deleted, or edited to lead elsewhere while it waited for its turn.
        if (this.connections.of(job.host) !== connection || connection.isOutdated) throw new AppError("cancelled");
        this.report(job, { state: "connecting" });
        const lease = await (connect === "asking"
          ? this.open(connection, connect, signal)
          : this.openInTurn(connection, signal));
        if (connect === "asking") this.retry(this.jobsHeldUpBy(connection));
        wasStarted = true;
        this.report(job, { state: "running" });
        return { state: "done", result: await this.work(connection, lease.signal) };
      } catch (cause) {
        if (!wasStarted && isQuestion(cause)) return { state: "needsAnswer", error: cause };
        return { state: "failed", error: signal.aborted ? new AppError("cancelled", { cause }) : cause, wasStarted };
      }
    };
    const run = async (): Promise<void> => {
      const outcome = await connectAndWork();
      this.attempts.delete(job);
      attempt.abort();
      this.report(job, outcome);
    };
    await (connect === "asking" ? run() : this.inTurn(run));
  }

  private async openInTurn(connection: HostConnection, signal: AbortSignal): Promise<Lease> {
    const { id, host, port, jumpHostId } = connection.host;
    const openIn = (queue: string): Promise<Lease> => {
      const limit = this.signIns.get(queue) ?? pLimit(MOST_SIGN_INS_PER_SERVER);
      this.signIns.set(queue, limit);
      return limit(() => this.open(connection, "silently", signal));
    };
    try {
      return await openIn(`${host.toLowerCase()} ${port} ${jumpHostId}`);
    } catch (error) {
      // Many names may lead to one server, which then hangs up on some. Those share one queue for a second try.
      const isOwn = error instanceof ConnectionFailure && error.host.id === id;
      if (!isOwn || !hasCode(error, "notSsh", "connectionLost")) throw error;
      await new Pause().wait(signal, retryDelay(0));
      return openIn("turned away");
    }
  }

  private leaseUntil(
    signal: AbortSignal,
    connection: HostConnection,
    purpose: Purpose,
    connect: LeaseOptions["connect"],
  ): Lease {
    const lease = connection.lease({ purpose, connect, unlockedKeys: this.unlockedKeys });
    signal.addEventListener("abort", () => lease.release());
    return lease;
  }

  private async open(
    connection: HostConnection,
    connect: LeaseOptions["connect"],
    signal: AbortSignal,
  ): Promise<Lease> {
    throwIfAborted(signal);
    const lease = this.leaseUntil(signal, connection, this.purpose, connect);
    try {
      await lease.whenOpen(signal);
      return lease;
    } catch (error) {
      // A lease that stayed would have the host dialled again and again.
      lease.release();
      throw error;
    }
  }

  /** Lists the jobs that wait for an answer to a host on this connection's route, or for a key that is now open. */
  private jobsHeldUpBy({ host, jumpHosts }: HostConnection): HostJob<Result>[] {
    const ids = new Set([...jumpHosts, host].map(({ id }) => id));
    return this.jobs.filter(({ progress }) => {
      const now = progress.getState();
      if (now.state !== "needsAnswer") return false;
      const { id, credentialId = "" } = now.error.host;
      return ids.has(id) || (hasCode(now.error, "needsAnswer") && this.unlockedKeys.has(credentialId));
    });
  }

  private report(job: HostJob<Result>, progress: HostProgress<Result>): void {
    job.progress.setState(progress, true);
    if (this.attempts.size === 0) this.unlockedKeys.clear();
    this.state.setState({ pending: this.attempts.size, jobs: [...this.jobs] });
  }
}

function isQuestion(error: unknown): error is ConnectionFailure {
  return error instanceof ConnectionFailure && hasCode(error, "needsAnswer", "authFailed", "hostKeyChanged");
}
