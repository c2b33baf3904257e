import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Connections } from "~/connections/connections";
import { failureAt, isNetworkFailure } from "~/connections/failure";
import type { HostConnection } from "~/connections/host-connection";
import type { Lease } from "~/connections/lease";
import { Pause, RETRY_DELAYS_MS } from "~/connections/retry";
import { hasEnded } from "~/connections/status";
import { throwIfAborted } from "~/errors/app-error";
import type { MoshFallback, MoshServers } from "~/mosh/mosh-servers";
import type { RemotePath } from "~/ssh/sftp";
import type { ShellExit, SshConnection } from "~/ssh/transport";
import type { Host } from "~/store/hosts";
import { Terminal } from "~/terminal/terminal";
import { TmuxTab } from "~/tmux/tmux-tab";
import { Emitter } from "~/utils/emitter";
import { type OpenedShell, openShell } from "./shell";
import type { SessionStatus } from "./status";

export type SessionNotice = "noTmux" | "tmuxFailed" | "noTerminal" | "noShell" | "notSaved" | MoshFallback;

/** A session is one tab: a lease on its host's connection, a terminal, and the shells that feed the terminal in turn. */
export class Session {
  readonly startedAt = new Date().toISOString();
  readonly terminal = new Terminal();
  readonly tmux: TmuxTab;
  readonly status;
  /** A notice is something worth saying that did not stop the session. */
  readonly notice = createStore<SessionNotice | null>(() => null);
  /** This fires when a shell that the user asked for first prints: not after a drop, and not in a reattached tmux. */
  readonly freshShell = new Emitter<void>();
  /** This fires each time that the session becomes closed or failed, and at each `disconnect`. */
  readonly ended = new Emitter<void>();
  /** Only `connect` changes this, when the host has been edited to lead elsewhere. */
  connection: HostConnection;
  /** This is true once the session has been open, and so has a screen worth keeping in view. */
  hasOpened = false;
  /** This is true if the latest shell ran in tmux, where it outlasts the connection. */
  isInTmux = false;
  /** This is the shell that is running. Each reconnect brings a new one. */
  shell: OpenedShell | undefined;
  /** Each shell starts in this folder, in place of the home folder. */
  startFolder: RemotePath | undefined;

  private lease: Lease | undefined;
  /** This is the connection on which the account turned out to have no shell. */
  private withoutShell: SshConnection | undefined;
  private wantsFreshShell = false;

  /** @param number This tells apart the tabs of one host, from 1, and names the tab's tmux session. */
  constructor(
    private readonly connections: Connections,
    private readonly moshServers: MoshServers,
    host: Host,
    readonly id: string,
    readonly number: number,
  ) {
    this.connection = connections.of(host);
    this.tmux = new TmuxTab(`whelk-${host.id.slice(0, 8)}-${number}`, () => this.connection);
    this.status = createStore<SessionStatus>(() => ({ state: "closed" }));
  }

  get host(): Host {
    return this.connection.host;
  }

  get title(): string {
    const name = this.connection.title;
    return this.number > 1 ? `${name} (${this.number})` : name;
  }

  get isOpen(): boolean {
    return this.status.getState().state === "open";
  }

  /** Starts afresh, with the host as it is now saved. `silently` asks nothing, and runs no startup snippet. */
  connect(how: "asking" | "silently" = "asking"): void {
    const previous = this.lease;
    const connection = (this.connection = this.connections.of(this.host));
    // The new lease comes first, so that the sign-ins on the route are kept.
    this.lease = undefined;
    const worksWithoutSsh = () => this.shell?.mosh !== undefined;
    const hasWorkAtRisk = () => this.shell !== undefined && !this.isInTmux && !worksWithoutSsh();
    const lease = (this.lease = connection.lease({ purpose: "tab", connect: how, hasWorkAtRisk, worksWithoutSsh }));
    previous?.release();
    this.shell = this.withoutShell = undefined;
    this.wantsFreshShell = how === "asking";
    this.notice.setState(null);

    const subscriptions = [
      connection.changed.subscribe(() => this.lease === lease && this.refresh()),
      connection.banner.subscribe((text) => this.terminal.print(text)),
      connection.notSaved.subscribe(() => this.notice.setState("notSaved")),
    ];
    lease.signal.addEventListener("abort", () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      const status = connection.status.getState();
      this.end(lease, status.state === "closed" ? status : { state: "closed" });
    });
    this.refresh();
    this.runShells(lease).then(
      (exit) => this.end(lease, { state: "closed", exit }),
      (error: unknown) => this.end(lease, { state: "failed", failure: failureAt(this.host, error), restarts: false }),
    );
  }

  /** Ends the shell, or detaches from tmux. The host's last session takes its tunnels and transfers with it. */
  disconnect(): void {
    const { lease, connection } = this;
    if (!lease) {
      this.show({ state: "closed" });
      return this.ended.emit();
    }
    this.end(lease, { state: "closed" });
    if (this.hasOpened && !connection.purposes.includes("tab")) connection.disconnect();
  }

  /** Ends the tab's own tmux session, and disconnects. If that cannot be done, it rejects and the tab stays as it is. */
  async endTmux(): Promise<void> {
    const { connection } = this;
    // The shell exits before the command does, and its lease goes with it.
    const lease = connection.lease({ purpose: "job", connect: "never" });
    try {
      await this.tmux.endOwnSession();
      this.disconnect();
      if (!connection.purposes.includes("tab")) connection.disconnect();
    } finally {
      lease.release();
    }
  }

  private get wantsTmux(): boolean {
    return this.host.resumeWithTmux || this.tmux.otherSession.getState() !== undefined;
  }

  /** Opens a shell whenever the last one was lost, and resolves when one exits. */
  private async runShells(lease: Lease): Promise<ShellExit> {
    const { connection, signal } = lease;
    for (let failedOpens = 0; ;) {
      const ssh = await lease.whenOpen(undefined, { throughFailure: true });
      try {
        const exit = await this.runShell(lease, this.wantsTmux, () => (failedOpens = 0));
        if (exit) return exit;
        connection.allowsShell = false;
        this.withoutShell = ssh;
        this.notice.setState("noShell");
        this.refresh();
        await ssh.ended;
      } catch (error) {
        // A server that hangs up at each request for a shell is not asked for ever.
        if (!isNetworkFailure(error) || failedOpens++ > RETRY_DELAYS_MS.length) throw error;
        throwIfAborted(signal);
        this.refresh();
        // A shell on a spare connection can be lost alone, and then no reconnect sets the pace.
        const current = await lease.whenOpen(undefined, { throughFailure: true });
        if (current === ssh) await new Pause().wait(signal, RETRY_DELAYS_MS[0]);
      }
    }
  }

  /** Resolves with undefined if the account has no shell, and rejects if the shell is lost. */
  private async runShell(lease: Lease, withTmux: boolean, onOpen: () => void): Promise<ShellExit | undefined> {
    const { connection, signal } = lease;
    throwIfAborted(signal);
    const tmux = withTmux ? this.tmux : undefined;
    const opened = await openShell(connection, this.moshServers, this.terminal, tmux, this.startFolder);
    const close = () => void opened?.shell.close();
    signal.addEventListener("abort", close);
    try {
      throwIfAborted(signal);
      if (!opened) return undefined;
      onOpen();
      const running = this.terminal.run(opened.shell);
      this.adopt(opened, withTmux);
      const exit = await running;
      throwIfAborted(signal);
      if (!opened.wasFalseStart()) return exit;
    } catch (error) {
      if (opened && !signal.aborted) this.wantsFreshShell = false;
      throw error;
    } finally {
      signal.removeEventListener("abort", close);
      close();
      if (this.shell === opened) this.shell = undefined;
    }
    return this.isInTmux ? this.runShell(lease, false, onOpen) : undefined;
  }

  private adopt(opened: OpenedShell, withTmux: boolean): void {
    this.shell = opened;
    this.isInTmux = opened.tmux !== undefined && opened.tmux !== "missing";
    this.terminal.history.setSource(this.isInTmux ? this.tmux.readHistory : undefined);
    this.connection.allowsShell = true;
    opened.mosh?.status.subscribe(() => this.shell === opened && this.refresh());
    if (!opened.shell.hasTerminal) this.notice.setState("noTerminal");
    else if (opened.moshFallback) this.notice.setState(opened.moshFallback);
    else if (opened.tmux === "missing") this.notice.setState("noTmux");
    else if (this.wantsTmux && !withTmux) this.notice.setState("tmuxFailed");
    else if (this.notice.getState() !== "notSaved") this.notice.setState(null);
    if (this.wantsFreshShell && (!this.isInTmux || opened.tmux === "new")) {
      void opened.firstOutput.then(() => this.shell === opened && this.freshShell.emit());
    }
    this.refresh();
  }

  /** Works out the status from the shell and the connection. A shell that still runs needs no connection. */
  private refresh(): void {
    const shared = this.connection.status.getState();
    const own = this.status.getState();
    const mosh = this.shell?.mosh?.status.getState();
    const stalled = mosh ? mosh.silentSince !== null : shared.state === "open" && shared.stalled;
    // After a refused sign-in, someone else's Reconnect may bring this tab a shell, and no snippet should run in it.
    if (shared.state === "failed" && !shared.restarts) this.wantsFreshShell = false;

    if (this.shell || (shared.state === "open" && shared.ssh === this.withoutShell)) {
      this.hasOpened = true;
      this.show({ state: "open", hasShell: this.shell !== undefined, stalled });
    } else if (shared.state !== "open") this.show(shared);
    else if (own.state === "open") this.show({ state: "reconnecting", attempt: 1 });
    else if (hasEnded(own.state)) this.show({ state: "connecting", hop: this.host });
  }

  private end(lease: Lease, status: SessionStatus): void {
    if (this.lease !== lease) return;
    this.lease = this.shell = undefined;
    lease.release();
    this.show(status);
  }

  private show(status: SessionStatus): void {
    const before = this.status.getState();
    if (shallow(status, before)) return;
    this.status.setState(status, true);
    if (hasEnded(status.state) && !hasEnded(before.state)) this.ended.emit();
  }
}
