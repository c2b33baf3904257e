import type { Connections } from "~/connections/connections";
import type { ConnectionContext } from "~/connections/context";
import type { HostConnection } from "~/connections/host-connection";
import type { BackgroundNotice, BackgroundWork } from "~/services/device";
import type { Tunnels } from "~/tunnels/tunnels";

/** Work on a connection that has been silent for this long no longer keeps the processor awake. */
const AWAKE_WHILE_STALLED_MS = 5 * 60_000;
/**
 * Once the app is held, a change in the number of hosts is reported after this long. A run on many hosts would otherwise
 * redraw the notice for each, and one whose hosts take turns would lose the hold between two of them.
 */
const RECOUNT_MS = 500;

interface HoldContext extends Pick<ConnectionContext, "network" | "prompts"> {
  connections: Connections;
  tunnels: Tunnels;
}

/** This class keeps the app running off screen while a host is connected, and the processor awake while there is work. */
export class BackgroundHold {
  private describe: ((hostCount: number) => BackgroundNotice) | undefined;
  private hostCount = 0;
  private recount: ReturnType<typeof setTimeout> | undefined;
  /** The latest connections included a job, which another may follow. */
  private hadJob = false;
  private awake = false;
  private readonly stalls = new Map<HostConnection, { timer: ReturnType<typeof setTimeout>; isLong: boolean }>();

  constructor(
    private readonly background: BackgroundWork,
    private readonly context: HoldContext,
  ) {
    const { connections, tunnels, prompts, network } = context;
    connections.changed.subscribe((connection) => {
      this.timeStall(connection);
      this.update();
    });
    for (const source of [tunnels.state, prompts.state, network]) source.subscribe(() => this.update());
  }

  /** Sets the words of the system's notice. Call it again when the language changes. */
  setNotice(describe: (hostCount: number) => BackgroundNotice): void {
    this.describe = describe;
    if (this.hostCount > 0) this.background.hold(describe(this.hostCount));
  }

  private update(): void {
    const connections = this.context.connections.active().filter(goesOnByItself);
    const isOver = connections.length === 0 && !this.hadJob;
    if (connections.length > 0) this.hadJob = connections.some(({ purposes }) => purposes.includes("job"));
    if (this.hostCount === 0 || isOver) this.reportHostCount();
    else if (connections.length !== this.hostCount)
      this.recount ??= setTimeout(() => this.reportHostCount(), RECOUNT_MS);
    const awake = connections.some((connection) => this.isWorking(connection));
    if (awake !== this.awake) this.background.keepAwake((this.awake = awake));
  }

  private reportHostCount(): void {
    clearTimeout(this.recount);
    this.recount = undefined;
    const count = this.context.connections.active().filter(goesOnByItself).length;
    if (count === this.hostCount) return;
    this.hostCount = count;
    if (count === 0) this.background.release();
    else if (this.describe) this.background.hold(this.describe(count));
  }

  private timeStall(connection: HostConnection): void {
    const status = connection.status.getState();
    if (status.state !== "open" || !status.stalled) {
      clearTimeout(this.stalls.get(connection)?.timer);
      this.stalls.delete(connection);
    } else if (!this.stalls.has(connection)) {
      const timer = setTimeout(() => {
        this.stalls.set(connection, { timer, isLong: true });
        this.update();
      }, AWAKE_WHILE_STALLED_MS);
      this.stalls.set(connection, { timer, isLong: false });
    }
  }

  /** An idle shell or tunnel is no work: its socket stays open while the processor sleeps, and a packet wakes that. */
  private isWorking(connection: HostConnection): boolean {
    const { network, prompts, tunnels } = this.context;
    const status = connection.status.getState();
    if (status.state === "failed" || this.stalls.get(connection)?.isLong || !network.getState().online) return false;
    if (status.state !== "open") return prompts.state.getState().waiting.length === 0;
    const hasClients = [...tunnels.state.getState().values()].some(
      ({ via, connections }) => via === connection && connections > 0,
    );
    return hasClients || connection.purposes.some((purpose) => purpose === "transfer" || purpose === "job");
  }
}

/** A connection that waits for the network keeps the hold, since Android allows no new one from the background. */
function goesOnByItself(connection: HostConnection): boolean {
  const status = connection.status.getState();
  return status.state !== "failed" || status.restarts || connection.hasWorkWithoutSsh;
}
