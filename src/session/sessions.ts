import { createStore } from "zustand/vanilla";
import type { Connections } from "~/connections/connections";
import { hasEnded } from "~/connections/status";
import type { MoshServers } from "~/mosh/mosh-servers";
import type { TerminalSize } from "~/ssh/transport";
import type { Store } from "~/store";
import type { Host } from "~/store/hosts";
import type { TmuxSession, TmuxWindow } from "~/tmux/listing";
import { Emitter } from "~/utils/emitter";
import { Session } from "./session";

interface SessionList {
  /** This lists every tab, in the order opened. */
  all: readonly Session[];
  /** This lists the tabs that are connected, or on their way. It is a new array whenever any session changes. */
  live: readonly Session[];
}

interface OpenOptions {
  /** This names the tab and its tmux session. The default is the lowest number that is free on the host. */
  number?: number;
  /** With `never`, the tab starts out closed. */
  connect?: Parameters<Session["connect"]>[0] | "never";
  /** The tab attaches to the tmux session of this name, in place of its own. */
  tmuxSession?: string;
  /** The terminal has this size until a page has been fitted. */
  size?: TerminalSize;
  startFolder?: Session["startFolder"];
}

/** This class holds the open tabs. */
export class Sessions {
  readonly state = createStore<SessionList>(() => ({ all: [], live: [] }));
  /** This fires after each change of a session's status. */
  readonly changed = new Emitter<Session>();
  /** This fires whenever a session's own `freshShell` does. */
  readonly freshShell = new Emitter<Session>();
  /** This fires when a tab is gone for good. */
  readonly removed = new Emitter<Session>();

  constructor(
    { hosts }: Store,
    private readonly connections: Connections,
    private readonly moshServers: MoshServers,
    private readonly newId: () => string,
  ) {
    hosts.state.subscribe(() => {
      for (const session of this.all()) if (!hosts.get(session.host.id)) this.close(session);
      // An edit can change a tab's title.
      if (this.all().length > 0) this.list(this.all());
    });
  }

  all(): readonly Session[] {
    return this.state.getState().all;
  }

  get(id: string | undefined): Session | undefined {
    return this.all().find((session) => session.id === id);
  }

  /** Adds a tab and starts connecting. */
  open(
    host: Host,
    { number = this.freeNumber(host), connect, tmuxSession, size, startFolder }: OpenOptions = {},
  ): Session {
    const session = new Session(this.connections, this.moshServers, host, this.newId(), number);
    session.tmux.otherSession.setState(tmuxSession);
    session.tmux.otherSession.subscribe(() => this.list(this.all()));
    session.startFolder = startFolder;
    if (size) session.terminal.size = size;
    session.freshShell.subscribe(() => this.freshShell.emit(session));
    session.status.subscribe((status) => {
      this.list(this.all());
      this.changed.emit(session);
      // A connection that was called off leaves nothing to look at. Among other tabs it stays and says so, or else the
      // user would find themselves in another server's terminal.
      const calledOff = status.state === "closed" && !status.failure && !session.hasOpened;
      if (calledOff && this.all().length === 1) this.remove(session);
    });
    this.list([...this.all(), session]);
    if (connect !== "never") session.connect(connect);
    return session;
  }

  /**
   * Gives the newest live tab on the server to which the host now leads. Failing that, it reconnects the host's newest
   * tab that has ended, or opens a new one.
   */
  reach(host: Host): Session {
    const { all, live } = this.state.getState();
    const connection = this.connections.of(host);
    const current = live.findLast((session) => session.connection === connection);
    if (current) return current;
    const ended = all.findLast((session) => session.host.id === host.id && !live.includes(session));
    ended?.connect();
    return ended ?? this.open(host);
  }

  /** Gives a tab that shows a tmux window: `from` if that is in tmux, or else one that is attached to its session. */
  async reachTmuxWindow(from: Session, owner: TmuxSession, window: TmuxWindow): Promise<Session> {
    if (from.isInTmux) {
      await from.tmux.switchTo(owner, window);
      from.terminal.history.reset();
      return from;
    }
    await from.tmux.select(owner, window);
    const onServer = this.state.getState().live.filter(({ connection }) => connection === from.connection);
    const attached = onServer.find(({ tmux }) => tmux.otherSession.getState() === owner.name);
    return attached ?? this.open(from.host, { tmuxSession: owner.name });
  }

  /** Disconnects the session and removes its tab. */
  close(session: Session): void {
    session.disconnect();
    this.remove(session);
  }

  /** Closes every tab, and the connections that have none too. */
  closeAll(): void {
    for (const session of this.all()) this.close(session);
    this.connections.closeAll();
  }

  private freeNumber(host: Host): number {
    const taken = this.all().flatMap((other) => (other.host.id === host.id ? other.number : []));
    let number = 1;
    while (taken.includes(number)) number++;
    return number;
  }

  private remove(session: Session): void {
    if (!this.all().includes(session)) return;
    this.list(this.all().filter((other) => other !== session));
    this.removed.emit(session);
  }

  private list(all: readonly Session[]): void {
    this.state.setState({ all, live: all.filter((session) => !hasEnded(session.status.getState().state)) });
  }
}
