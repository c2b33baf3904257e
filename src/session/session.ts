import { createStore } from "zustand/vanilla";
import { AppError, throwIfAborted } from "~/errors/app-error";
import type { ShellExit, SshConnection } from "~/ssh/transport";
import type { Host } from "~/store/hosts";
import { Terminal } from "~/terminal/terminal";
import type { SessionContext } from "~/connections/context";
import { CONNECT_TIMEOUT_MS, Dialer, type DialOptions } from "~/connections/dialer";
import { failureAt } from "~/connections/failure";
import { retryDelay } from "~/connections/reconnect";
import { type OpenedShell, openShell } from "./shell";
import { type SessionStatus, statusAfter } from "./status";

const PROBE_TIMEOUT_MS = 5000;

export type SessionNotice = "noTmux" | "notSaved";

interface Link {
  connection: SshConnection;
  /** Undefined when the server allows no shell. */
  opened: OpenedShell | undefined;
}

/** One tab: a terminal, and the connection that feeds it through drops and reconnects. */
export class Session {
  readonly id: string;
  readonly startedAt = new Date().toISOString();
  readonly terminal = new Terminal();
  readonly status;
  /** Something worth saying that did not stop the session. */
  readonly notice = createStore<SessionNotice | null>(() => null);
  /** The fingerprint of the server that it was last open on. An edit of its host can lead it to another. */
  hostKey: string | undefined;

  private run = new AbortController();
  private dialer: Dialer | undefined;
  private endWait: (() => void) | undefined;

  /**
   * @param number Tells apart the tabs of one host, from 1.
   * @param onFreshShell Fires when a shell that the user asked for first prints: not after an automatic
   * reconnect, and not in a reattached tmux.
   */
  constructor(
    private readonly context: SessionContext,
    public host: Host,
    readonly number: number,
    private readonly onFreshShell: () => void,
  ) {
    this.id = context.newId();
    this.status = createStore<SessionStatus>(() => ({ state: "connecting", hop: host }));
  }

  /** The tab's name. */
  get title(): string {
    return this.number > 1 ? `${this.host.label} (${this.number})` : this.host.label;
  }

  /** Whether it has ever been open, and so has a screen worth keeping in view. */
  get hasOpened(): boolean {
    return this.hostKey !== undefined;
  }

  /** Undefined unless the session is open. */
  get connection(): SshConnection | undefined {
    const status = this.status.getState();
    return status.state === "open" ? status.connection : undefined;
  }

  /** Starts afresh, with the host as it is now saved. */
  connect(): void {
    this.host = this.context.store.hosts.get(this.host.id) ?? this.host;
    this.notice.setState(null);
    this.restart({ state: "connecting", hop: this.host });
    const { signal } = this.run;
    void this.stayConnected(signal)
      .then(
        (exit): SessionStatus => ({ state: "closed", exit }),
        (error: unknown) => statusAfter(failureAt(this.host, error)),
      )
      .then((ended) => signal.aborted || this.restart(ended));
  }

  disconnect(): void {
    this.restart({ state: "closed" });
  }

  /** Finds out now whether the link still works, or, given a network, cuts short the wait before a retry. */
  checkLink(online: boolean): void {
    if (online) this.endWait?.();
    // A failed probe ends the connection, which starts the retries.
    this.connection?.probe(PROBE_TIMEOUT_MS).catch(() => {});
  }

  /** Signs in once more, for a server that has no channel left. The caller closes the connection. */
  async dialSpare(): Promise<SshConnection> {
    const { dialer, connection } = this;
    if (!dialer || !connection) throw new AppError(dialer ? "connectionLost" : "closed");
    return dialer.dial({ signal: this.run.signal, byUser: false }).catch(async () => {
      // The server's limit is to blame only if the first connection still works.
      await connection.probe(CONNECT_TIMEOUT_MS);
      throw new AppError("noChannel");
    });
  }

  /** Ends whatever is under way, and lets go of the secrets. */
  private restart(status: SessionStatus): void {
    this.run.abort();
    this.run = new AbortController();
    this.dialer = undefined;
    this.endWait?.();
    this.status.setState(status, true);
  }

  /** Resolves when the shell exits, and rejects once no retry is left. */
  private async stayConnected(signal: AbortSignal): Promise<ShellExit> {
    const dialer = await Dialer.prepare(this.context, this.host);
    let link = await this.establish(dialer, {
      signal,
      byUser: true,
      onStep: (state, hop) => this.show({ state, hop }, signal),
      onBanner: (text) => this.terminal.print(text),
    });
    this.welcome(dialer, link.opened);

    for (;;) {
      try {
        return await this.serve(link, signal);
      } catch (cause) {
        link = await this.reconnect(dialer, cause, signal);
      }
    }
  }

  private async establish(dialer: Dialer, options: DialOptions): Promise<Link> {
    const connection = await dialer.dial(options);
    try {
      const opened = await this.openShell(connection);
      throwIfAborted(options.signal);
      this.dialer = dialer;
      this.hostKey = connection.hostKey.fingerprint;
      return { connection, opened };
    } catch (error) {
      void connection.close();
      throw error;
    }
  }

  /** Keeps the session open until its shell exits, or rejects when its connection ends first. */
  private async serve({ connection, opened }: Link, signal: AbortSignal): Promise<ShellExit> {
    try {
      if (opened) {
        this.show({ state: "open", connection, hasShell: true }, signal);
        const exit = await this.terminal.run(opened.shell).finally(() => void opened.shell.close());
        if (!opened.wasRefusal(exit)) return exit;
      }
      this.show({ state: "open", connection, hasShell: false }, signal);
      throw await connection.ended;
    } finally {
      void connection.close();
    }
  }

  /** Rejects with the latest cause when that earns no further try. */
  private async reconnect(dialer: Dialer, cause: unknown, signal: AbortSignal): Promise<Link> {
    for (let retries = 0; ; retries++) {
      const delay = retryDelay(failureAt(this.host, cause).code, retries);
      if (delay === undefined || signal.aborted) throw cause;
      // The wait starts first, so that whoever hears of the new state can end it.
      const waiting = this.wait(delay);
      this.show({ state: "reconnecting", attempt: retries + 1 }, signal);
      await waiting;
      try {
        return await this.establish(dialer, { signal, byUser: false });
      } catch (error) {
        cause = error;
      }
    }
  }

  /** A run that has been called off stops here, and shows nothing more. */
  private show(status: SessionStatus, signal: AbortSignal): void {
    throwIfAborted(signal);
    this.status.setState(status, true);
  }

  private async openShell(connection: SshConnection): Promise<OpenedShell | undefined> {
    const tmuxName = this.host.resumeWithTmux ? `whelk-${this.host.id.slice(0, 8)}-${this.number}` : undefined;
    // With keep-alives off, nothing else would notice a link that went silent just now.
    const watch = setInterval(
      () => void connection.probe(PROBE_TIMEOUT_MS).catch(() => {}),
      CONNECT_TIMEOUT_MS - PROBE_TIMEOUT_MS,
    );
    try {
      return await openShell(connection, this.terminal.size, tmuxName);
    } finally {
      clearInterval(watch);
    }
  }

  /** What follows a connection that the user asked for. None of it may end the session. */
  private welcome(dialer: Dialer, opened: OpenedShell | undefined): void {
    if (opened?.tmux === "missing") this.notice.setState("noTmux");
    if (opened?.tmux !== "reattached") void opened?.firstOutput.then(this.onFreshShell);
    dialer
      .saveAccepted()
      .then(() => this.context.store.hosts.update(this.host.id, { lastConnectedAt: new Date().toISOString() }))
      .catch(() => this.notice.setState("notSaved"));
  }

  private wait(ms: number): Promise<void> {
    return new Promise((resolve) => {
      const end = () => {
        clearTimeout(timer);
        this.endWait = undefined;
        resolve();
      };
      const timer = setTimeout(end, ms);
      this.endWait = end;
    });
  }
}
