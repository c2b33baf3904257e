import { createStore } from "zustand/vanilla";
import { routeTo } from "~/addresses/route";
import { AppError, codeOf } from "~/errors/app-error";
import type { Host } from "~/store/hosts";
import { Emitter } from "~/utils/emitter";
import type { ConnectionContext } from "./context";
import { HostConnection } from "./host-connection";

/** This class hands out the one connection of each host and route. */
export class Connections {
  /** `active` lists the connections that are not closed. It is a new array whenever any of them changes. */
  readonly state = createStore<{ active: readonly HostConnection[] }>(() => ({ active: [] }));
  /** This fires whenever a connection's own `changed` does. */
  readonly changed = new Emitter<HostConnection>();

  private readonly byRoute = new Map<string, HostConnection>();

  constructor(private readonly context: ConnectionContext) {
    context.store.hosts.state.subscribe(() => {
      for (const connection of this.active()) this.followSavedHost(connection);
    });
  }

  /** A jump host comes before the hosts behind it. */
  active(): readonly HostConnection[] {
    return this.state.getState().active;
  }

  /** Gives the connection to where `host` leads as it is now saved. Nothing is dialled until it is leased. */
  of(host: Host): HostConnection {
    const saved = this.context.store.hosts.get(host.id) ?? host;
    const jump = this.jumpOf(saved);
    const via = jump instanceof AppError ? jump.code : jump?.id;
    const route = JSON.stringify([saved.id, saved.host.toLowerCase(), saved.port, saved.username, via]);
    const connection = this.byRoute.get(route) ?? this.add(route, new HostConnection(this.context, saved, jump));
    connection.host = saved;
    connection.setOutdated(!this.context.store.hosts.get(host.id));
    return connection;
  }

  /** Call it when the network changes or the app comes forward. */
  checkAll(): void {
    for (const connection of this.active()) connection.check();
  }

  closeAll(): void {
    for (const connection of this.active()) connection.close();
  }

  private jumpOf(host: Host): HostConnection | AppError | undefined {
    try {
      const jumpHost = routeTo(host, (id) => this.context.store.hosts.get(id)).at(-2);
      return jumpHost && this.of(jumpHost);
    } catch (cause) {
      return new AppError(codeOf(cause), { cause });
    }
  }

  private add(route: string, connection: HostConnection): HostConnection {
    this.byRoute.set(route, connection);
    connection.changed.subscribe(() => {
      const active = [...this.byRoute.values()].filter(({ status }) => status.getState().state !== "closed");
      this.state.setState({ active });
      this.changed.emit(connection);
    });
    return connection;
  }

  private followSavedHost(connection: HostConnection): void {
    const saved = this.context.store.hosts.get(connection.host.id);
    connection.setOutdated(!saved || this.of(saved) !== connection);
    // A save that is under way may finish, since a deleted host has no next connection on which to roll it back.
    if (!saved) connection.releaseAllBut("job");
  }
}
