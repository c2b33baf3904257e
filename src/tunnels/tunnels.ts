import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Connections } from "~/connections/connections";
import type { HostConnection } from "~/connections/host-connection";
import type { Services } from "~/services";
import type { Store } from "~/store";
import { Ports } from "./ports";
import { requestOf } from "./route";
import { TunnelRun } from "./run";
import { STOPPED, type TunnelStatus } from "./status";

/** This class starts and stops the saved tunnels. Each runs at most once, over its host's connection. */
export class Tunnels {
  /** This holds the status of each tunnel that is not stopped, by its id. */
  readonly state = createStore<ReadonlyMap<string, TunnelStatus>>(() => new Map());

  private readonly runs = new Map<string, TunnelRun>();
  private readonly ports = new Ports();
  /** These connections have started their auto-start tunnels, which a reconnect does not do again. */
  private readonly autoStarted = new WeakSet<HostConnection>();
  /** The user stopped these tunnels while their host was still connecting. */
  private readonly declined = new WeakMap<HostConnection, Set<string>>();

  constructor(
    private readonly store: Store,
    private readonly connections: Connections,
    { activity, background }: Pick<Services, "activity" | "background">,
  ) {
    connections.changed.subscribe((connection) => this.autoStart(connection));
    store.tunnels.state.subscribe(() => this.dropChanged());
    store.hosts.state.subscribe(() => this.dropChanged());

    let suspended = false;
    activity.subscribe((state) => {
      if (state === "active" && suspended) for (const run of this.runs.values()) run.rebind();
      if (state !== "inactive") suspended = state === "background" && background.suspends;
    });
  }

  statusOf(id: string): TunnelStatus {
    return this.state.getState().get(id) ?? STOPPED;
  }

  /** Runs the tunnel, and connects its host first if need be. `silently` asks the user nothing. */
  start(id: string, connect: "asking" | "silently" = "asking"): void {
    const tunnel = this.store.tunnels.get(id);
    const host = this.store.hosts.get(tunnel?.hostId);
    const earlier = this.runs.get(id);
    if (!tunnel || !host || earlier?.isLive) return;

    const run: TunnelRun = new TunnelRun(tunnel, this.connections.of(host), this.ports.of(tunnel), {
      onStatus: (status) => {
        if (this.runs.get(id) === run) this.state.setState((all) => new Map(all).set(id, status), true);
      },
      onDisconnected: () => this.drop(run),
    });
    this.runs.set(id, run);
    // The new lease comes first, so that the sign-ins on the route are kept.
    run.start(connect);
    earlier?.stop();
  }

  /** Starts the tunnels that an earlier launch left running. The hosts that are connecting now start no others. */
  restore(ids: readonly string[]): void {
    for (const tunnel of ids.flatMap((id) => this.store.tunnels.get(id) ?? [])) {
      // The server may not have heard that the app ended, and may still hold a remote port for it.
      this.ports.of(tunnel).orphaned = true;
      this.start(tunnel.id, "silently");
    }
    for (const connection of this.connections.active()) this.autoStarted.add(connection);
  }

  stop(id: string): void {
    const run = this.runs.get(id);
    if (!run) return;
    this.declined.set(run.connection, new Set(this.declined.get(run.connection)).add(id));
    this.drop(run);
  }

  private drop(run: TunnelRun): void {
    const statuses = new Map(this.state.getState());
    statuses.delete(run.tunnel.id);
    this.runs.delete(run.tunnel.id);
    run.stop();
    this.state.setState(statuses, true);
  }

  /** A host that is connected only for a transfer, a command or a host behind it starts no tunnel. */
  private autoStart(connection: HostConnection): void {
    if (!connection.purposes.some((purpose) => purpose === "tab" || purpose === "tunnel")) {
      this.autoStarted.delete(connection);
      this.declined.delete(connection);
    } else if (connection.ssh && !connection.isOutdated && !this.autoStarted.has(connection)) {
      this.autoStarted.add(connection);
      const declined = this.declined.get(connection);
      for (const { id, hostId, autoStart } of this.store.tunnels.all()) {
        if (hostId === connection.host.id && autoStart && !declined?.has(id)) this.start(id, "silently");
      }
    }
  }

  /** Stops each tunnel that was deleted, or that no longer leads where it is running to. */
  private dropChanged(): void {
    for (const run of this.runs.values()) {
      const saved = this.store.tunnels.get(run.tunnel.id);
      const isSame = saved?.hostId === run.tunnel.hostId && shallow(requestOf(saved), requestOf(run.tunnel));
      if (!isSame || run.connection.isOutdated) this.drop(run);
    }
  }
}
