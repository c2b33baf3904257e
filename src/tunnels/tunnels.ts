import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Services } from "~/services";
import type { Session } from "~/session/session";
import type { Sessions } from "~/session/sessions";
import { hasEnded } from "~/session/status";
import type { Store } from "~/store";
import type { Tunnel } from "~/store/tunnels";
import { Ports } from "./ports";
import { requestOf } from "./route";
import { TunnelRun } from "./run";
import { STOPPED, type TunnelStatus } from "./status";

/** Starts and stops the saved tunnels. Each runs at most once, in the session that started it. */
export class Tunnels {
  /** By tunnel id, for those that are not stopped. */
  readonly state = createStore<ReadonlyMap<string, TunnelStatus>>(() => new Map());

  private readonly runs = new Map<string, TunnelRun>();
  private readonly ports = new Ports();
  /** The tunnels that a session leaves alone when it reconnects: it has auto-started them once, or the user stopped them. */
  private readonly settled = new WeakMap<Session, Set<string>>();

  constructor(
    private readonly store: Store,
    private readonly sessions: Sessions,
    { activity, background }: Pick<Services, "activity" | "background">,
  ) {
    sessions.changed.subscribe((session) => this.follow(session));
    store.tunnels.state.subscribe(() => this.dropChanged());

    let suspended = false;
    activity.subscribe((state) => {
      if (state === "active" && suspended) for (const run of this.runs.values()) run.rebind();
      if (state !== "inactive") suspended = state === "background" && background.suspends;
    });
  }

  statusOf(id: string): TunnelStatus {
    return this.state.getState().get(id) ?? STOPPED;
  }

  /** Runs the tunnel in `session`, or else in any session of its host, and connects first if need be. */
  start(id: string, session?: Session): void {
    const tunnel = this.store.tunnels.get(id);
    const host = this.store.hosts.get(tunnel?.hostId);
    if (!tunnel || !host || this.runs.get(id)?.isLive) return;
    if (session && hasEnded(session.status.getState().state)) session.connect();
    this.run(tunnel, session ?? this.sessions.reach(host));
  }

  stop(id: string): void {
    const run = this.runs.get(id);
    if (!run) return;
    for (const session of this.sessions.ofHost(run.tunnel.hostId)) this.settledIn(session).add(id);
    this.drop(run);
  }

  private run(tunnel: Tunnel, session: Session): void {
    const earlier = this.runs.get(tunnel.id);
    if (earlier?.isLive) return;
    const run = new TunnelRun(tunnel, session, this.ports.of(tunnel), (status) =>
      this.state.setState((all) => new Map(all).set(tunnel.id, status), true),
    );
    earlier?.stop();
    this.runs.set(tunnel.id, run);
    run.follow();
  }

  private drop(run: TunnelRun): void {
    const statuses = new Map(this.state.getState());
    statuses.delete(run.tunnel.id);
    this.runs.delete(run.tunnel.id);
    run.stop();
    this.state.setState(statuses, true);
  }

  private follow(session: Session): void {
    for (const run of this.runs.values()) if (run.session === session && !run.follow()) this.drop(run);
    const { state } = session.status.getState();
    if (state === "open") this.autoStart(session);
    if (state === "closed") this.settled.delete(session);
  }

  private autoStart(session: Session): void {
    const settled = this.settledIn(session);
    for (const tunnel of this.store.tunnels.all()) {
      if (tunnel.hostId !== session.host.id || !tunnel.autoStart || settled.has(tunnel.id)) continue;
      settled.add(tunnel.id);
      this.run(tunnel, session);
    }
  }

  private settledIn(session: Session): Set<string> {
    const ids = this.settled.get(session) ?? new Set();
    this.settled.set(session, ids);
    return ids;
  }

  /** Stops each tunnel that was deleted, or that no longer leads where it is running to. */
  private dropChanged(): void {
    for (const run of this.runs.values()) {
      const saved = this.store.tunnels.get(run.tunnel.id);
      if (saved?.hostId !== run.tunnel.hostId || !shallow(requestOf(saved), requestOf(run.tunnel))) this.drop(run);
    }
  }
}
