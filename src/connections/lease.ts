import { AppError, throwIfAborted } from "~/errors/app-error";
import type { SshConnection } from "~/ssh/transport";
import type { HostConnection } from "./host-connection";
import type { UnlockedKeys } from "./sign-in/login";

/** `files` is an open editor or a browser that acts as root. `job` is short work: a save, a deletion or a command. */
export type Purpose = "tab" | "files" | "job" | "overview" | "transfer" | "tunnel" | "jump";

export interface LeaseOptions {
  purpose: Purpose;
  /**
   * This says how a connection that is down is started. `asking`, the default, is for what the user has just asked for.
   * `silently` never prompts, and fails with `needsAnswer` instead. `never` only holds on to what others have opened.
   */
  connect?: "asking" | "silently" | "never";
  /**
   * Tells whether remote work would end with the present connection. A stalled one is then given longer to answer. By
   * default, that is true of a `job` alone.
   */
  hasWorkAtRisk?: () => boolean;
  /** Tells whether the holder carries on while the connection is down, as a Mosh shell does. */
  worksWithoutSsh?: () => boolean;
  /** A sign-in that is made while the lease is held takes passphrases from here, and adds those that it is given. */
  unlockedKeys?: UnlockedKeys;
}

/** A lease keeps a host connected. The connection closes when its last lease is released. */
export class Lease {
  private readonly ended = new AbortController();
  /** This aborts once the lease is released, by its holder or because the user disconnected the host. */
  readonly signal = this.ended.signal;

  constructor(
    readonly connection: HostConnection,
    readonly options: LeaseOptions,
  ) {}

  /**
   * Waits out a connect, a reconnect or a stall, and resolves with a connection that works. It rejects with `cancelled`
   * once `signal` aborts, with `closed` once the lease is released, and with the `ConnectionFailure` if the connection
   * fails. With `throughFailure` it waits on instead, for a restart or for the user to reconnect.
   */
  async whenOpen(signal?: AbortSignal, { throughFailure = false } = {}): Promise<SshConnection> {
    for (;;) {
      throwIfAborted(signal);
      const status = this.connection.status.getState();
      const failure = "failure" in status ? status.failure : undefined;
      const isOver = status.state === "closed" || (status.state === "failed" && !throughFailure);
      if (isOver || this.signal.aborted) throw failure ?? new AppError("closed");

      const works = status.state === "open" && !status.stalled && (await isAlive(status.ssh));
      if (signal?.aborted || this.signal.aborted || status !== this.connection.status.getState()) continue;
      if (works) return status.ssh;
      await this.nextChange(signal);
    }
  }

  /** It may be called more than once. */
  release(): void {
    this.ended.abort();
  }

  private nextChange(signal: AbortSignal | undefined): Promise<void> {
    return new Promise((resolve) => {
      const end = () => {
        unsubscribe();
        for (const each of [signal, this.signal]) each?.removeEventListener("abort", end);
        resolve();
      };
      const unsubscribe = this.connection.status.subscribe(end);
      for (const each of [signal, this.signal]) each?.addEventListener("abort", end);
    });
  }
}

/** A call can fail a moment before its connection's end is reported, so the engine is asked. The server is not. */
function isAlive(ssh: SshConnection): Promise<boolean> {
  return ssh.details().then(
    () => true,
    () => false,
  );
}
