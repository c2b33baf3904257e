import { createStore } from "zustand/vanilla";
import type { Host } from "~/store/hosts";
import { Emitter } from "~/utils/emitter";
import type { SessionContext } from "~/connections/context";
import { Session } from "./session";
import { hasEnded } from "./status";

interface SessionList {
  /** Every tab, in the order opened. */
  all: readonly Session[];
  /** Those that are connected, or on their way. A new array whenever any session changes state. */
  live: readonly Session[];
}

/** The open tabs. */
export class Sessions {
  readonly state = createStore<SessionList>(() => ({ all: [], live: [] }));
  /** Fires after each change of a session's status. */
  readonly changed = new Emitter<Session>();
  /** Fires when a shell that the user asked for first prints: not on an automatic reconnect, nor in a reattached tmux. */
  readonly freshShell = new Emitter<Session>();
  /** Fires when a tab is gone for good. */
  readonly removed = new Emitter<Session>();

  constructor(private readonly context: SessionContext) {}

  all(): readonly Session[] {
    return this.state.getState().all;
  }

  get(id: string | undefined): Session | undefined {
    return this.all().find((session) => session.id === id);
  }

  ofHost(hostId: string): Session[] {
    return this.all().filter((session) => session.host.id === hostId);
  }

  /** Adds a tab and starts connecting. */
  open(host: Host): Session {
    const taken = this.ofHost(host.id).map((other) => other.number);
    let number = 1;
    while (taken.includes(number)) number++;

    const session: Session = new Session(this.context, host, number, () => this.freshShell.emit(session));
    session.status.subscribe((status) => {
      this.list(this.all());
      this.changed.emit(session);
      // A connection that the user called off leaves nothing to look at.
      if (status.state === "closed" && !status.failure && !session.hasOpened) this.remove(session);
    });
    this.list([...this.all(), session]);
    session.connect();
    return session;
  }

  /** The host's newest live session; else its newest tab, reconnected; else a new one. */
  reach(host: Host): Session {
    const tabs = this.ofHost(host.id).reverse();
    const live = tabs.find((session) => this.state.getState().live.includes(session));
    if (!live) tabs[0]?.connect();
    return live ?? tabs[0] ?? this.open(host);
  }

  /** Disconnects the session and removes its tab. */
  close(session: Session): void {
    session.disconnect();
    this.remove(session);
  }

  checkLinks(online: boolean): void {
    for (const session of this.all()) session.checkLink(online);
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
