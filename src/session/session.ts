import { createStore } from "zustand/vanilla";
import { SshError } from "~/ssh/errors";
import type { ShellExit, SshConnection } from "~/ssh/transport";
import type { Host } from "~/store/hosts";
import { Terminal } from "~/terminal/terminal";
import type { SessionContext } from "./context";
import { CONNECT_TIMEOUT_MS, Dialer } from "./dialer";
import { failureAt } from "./failure";
import { retryDelay } from "./reconnect";
import { type OpenedShell, openShell } from "./shell";
import { type SessionStatus, statusAfter } from "./status";

const PROBE_TIMEOUT_MS = 5000;

export type SessionNotice = "noTmux" | "notSaved";

/** One tab: a terminal, and the connection that feeds it through drops and reconnects. */
export class Session {
  readonly id: string;
  readonly startedAt = new Date().toISOString();
  readonly terminal = new Terminal();
  readonly status;
  /** Something worth saying that did not stop the session. */
  readonly notice = createStore<SessionNotice | null>(() => null);
  /** Whether it has ever been open, and so has a screen worth keeping in view. */
  hasOpened = false;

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
    if (!this.dialer) throw new SshError("closed");
    return this.dialer.dial({ signal: this.run.signal, byUser: false }).catch(() => {
      throw new SshError("noChannel");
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
    const show = (status: SessionStatus) => {
      if (signal.aborted) throw new SshError("cancelled");
      this.status.setState(status, true);
    };
    const dialer = await Dialer.prepare(this.context, this.host);

    for (let byUser = true, retries = 0; ;) {
      let connection: SshConnection | undefined;
      try {
        connection = await dialer.dial({
          signal,
          byUser,
          onStep: byUser ? (state, hop) => show({ state, hop }) : undefined,
          onBanner: byUser ? (text) => this.terminal.print(text) : undefined,
        });
        const opened = await this.openShell(connection);
        if (signal.aborted) throw new SshError("cancelled");
        this.dialer = dialer;
        this.hasOpened = true;
        show({ state: "open", connection, hasShell: opened !== undefined });
        if (byUser) this.welcome(dialer, opened);
        byUser = false;
        retries = 0;

        if (opened) {
          const exit = await this.terminal.run(opened.shell);
          if (!opened.wasRefusal(exit)) return exit;
          void opened.shell.close();
          show({ state: "open", connection, hasShell: false });
        }
        throw await connection.ended;
      } catch (error) {
        void connection?.close();
        const delay = byUser ? undefined : retryDelay(failureAt(this.host, error).code, retries++);
        if (delay === undefined) throw error;
        show({ state: "reconnecting", attempt: retries });
        await this.wait(delay);
      }
    }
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
