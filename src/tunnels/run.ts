import type { HostConnection } from "~/connections/host-connection";
import type { Lease } from "~/connections/lease";
import type { ConnectionStatus } from "~/connections/status";
import { AppError } from "~/errors/app-error";
import type { Forward } from "~/ssh/forward";
import type { SshConnection } from "~/ssh/transport";
import type { Tunnel } from "~/store/tunnels";
import { Listener } from "./listener";
import type { Port } from "./ports";
import { statusAfterRefusal } from "./refusal";
import { requestOf } from "./route";
import { isOn, STOPPED, type TunnelStatus } from "./status";

interface RunOwner {
  onStatus(status: TunnelStatus): void;
  /** The user has disconnected the host or called off its sign-in, so there is nothing left to show. */
  onDisconnected(): void;
}

/** A run is one tunnel from its start to its stop. It holds a lease, and listens again after each reconnect. */
export class TunnelRun {
  private status: TunnelStatus;
  private lease: Lease | undefined;
  private ssh: SshConnection | undefined;
  private listener: Listener | undefined;
  /** A tunnel that has worked, or that only the network has kept from working, stays on through any failure. */
  private staysOn = false;

  constructor(
    readonly tunnel: Tunnel,
    readonly connection: HostConnection,
    private readonly port: Port,
    private readonly owner: RunOwner,
  ) {
    this.status = { ...STOPPED, via: connection, state: "starting", awaits: "connection" };
    // A tunnel whose connection has failed yields its port to a new start.
    if (!port.holder?.isLive) port.holder = undefined;
  }

  /** Tells whether the tunnel is on, over a connection that has not failed. */
  get isLive(): boolean {
    return isOn(this.status) && this.status.awaits !== "restart" && this.status.awaits !== "reconnect";
  }

  start(connect: "asking" | "silently"): void {
    const { connection } = this;
    // Nobody is watching a silent start, so a tunnel that cannot connect yet waits for Reconnect.
    this.staysOn = connect === "silently";
    const hasWorkAtRisk = () => this.status.connections > 0;
    const lease = (this.lease = connection.lease({ purpose: "tunnel", connect, hasWorkAtRisk }));
    const unsubscribe = connection.status.subscribe((status) => this.showOutage(status));
    lease.signal.addEventListener("abort", () => {
      unsubscribe();
      if (this.lease !== lease) return;
      const status = connection.status.getState();
      if (status.state === "closed" && status.failure) this.enter({ state: "failed", lastError: status.failure.code });
      else this.owner.onDisconnected();
    });
    this.show({});
    this.showOutage(connection.status.getState());
    // This rejects only when the lease ends.
    this.listenWheneverOpen(lease).catch(() => {});
  }

  rebind(): void {
    this.listener?.bind();
  }

  stop(): void {
    const { lease } = this;
    this.lease = undefined;
    this.stopListening();
    this.port.release(this);
    lease?.release();
  }

  private async listenWheneverOpen(lease: Lease): Promise<void> {
    for (;;) {
      const ssh = await lease.whenOpen(undefined, { throughFailure: true });
      if (this.lease && ssh === this.connection.ssh) this.listen(ssh);
      await ssh.ended;
    }
  }

  private showOutage(status: ConnectionStatus): void {
    if (status.state === "open" || status.state === "closed") return;
    // The server may also have granted a request whose answer was lost.
    if (this.listener && this.status.state !== "failed") this.port.orphaned = true;
    this.stopListening();
    if (status.state !== "failed") return this.enter({ state: "starting", awaits: "connection" });

    const lastError = status.failure.code;
    this.staysOn ||= status.restarts || lastError === "needsAnswer";
    const awaits = status.restarts ? "restart" : "reconnect";
    this.enter({ state: "failed", lastError, awaits: this.staysOn ? awaits : undefined });
  }

  private listen(ssh: SshConnection): void {
    const { port } = this;
    this.staysOn = true;
    this.ssh = ssh;
    this.enter({ state: "starting", awaits: "connection" });
    this.listener = new Listener(port, {
      open: (firstTry) => this.open(ssh, firstTry && port.orphaned),
      onListening: () => {
        port.holder = this;
        port.orphaned = false;
        this.enter({ state: "active" });
      },
      onRefused: (refusal) => this.enter(statusAfterRefusal(refusal, port.orphaned)),
    });
  }

  private async open(ssh: SshConnection, reclaim: boolean): Promise<Forward> {
    if (this.port.holder && this.port.holder !== this) throw new AppError("portInUse");
    const earlier = this.status;
    return ssh.forward({ ...requestOf(this.tunnel), ...(reclaim && { reclaim }) }, (traffic) => {
      if (ssh !== this.ssh) return;
      this.show({
        connections: traffic.connections,
        lastError: traffic.lastError,
        bytesSent: earlier.bytesSent + traffic.bytesSent,
        bytesReceived: earlier.bytesReceived + traffic.bytesReceived,
      });
    });
  }

  private stopListening(): void {
    this.listener?.close();
    this.listener = undefined;
    this.ssh = undefined;
  }

  private enter({ state, lastError, awaits }: Pick<TunnelStatus, "state" | "lastError" | "awaits">): void {
    this.show({ state, lastError, awaits, connections: 0 });
    if (!isOn(this.status)) this.stop();
  }

  private show(changes: Partial<TunnelStatus>): void {
    this.status = { ...this.status, ...changes };
    this.owner.onStatus(this.status);
  }
}
