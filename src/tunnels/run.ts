import { AppError } from "~/errors/app-error";
import type { Session } from "~/session/session";
import { hasEnded } from "~/session/status";
import type { Forward } from "~/ssh/forward";
import type { SshConnection } from "~/ssh/transport";
import type { Tunnel } from "~/store/tunnels";
import { Listener } from "./listener";
import type { Port } from "./ports";
import { statusAfterRefusal } from "./refusal";
import { requestOf } from "./route";
import { isOn, STOPPED, type TunnelStatus } from "./status";

/** One tunnel from its start to its stop, through every connection that its session makes. */
export class TunnelRun {
  private status: TunnelStatus;
  private connection: SshConnection | undefined;
  private listener: Listener | undefined;
  private hasConnected = false;

  constructor(
    readonly tunnel: Tunnel,
    readonly session: Session,
    private readonly port: Port,
    private readonly onStatus: (status: TunnelStatus) => void,
  ) {
    this.status = { ...STOPPED, session, state: "starting", awaits: "connection" };
    // A tunnel whose session has given up yields its port to a new start.
    if (!port.holder?.isLive) port.holder = undefined;
  }

  /** Whether it listens, or will with no help from the user. */
  get isLive(): boolean {
    return isOn(this.status) && !hasEnded(this.session.status.getState().state);
  }

  /** Catches up with the session. Returns false once there is nothing left to run or to show. */
  follow(): boolean {
    if (!isOn(this.status)) return false;
    const status = this.session.status.getState();
    if (status.state === "open" && status.connection === this.connection) return true;
    // The server may also have granted a request whose answer was lost.
    if (status.state === "reconnecting" && this.listener && this.status.state !== "failed") this.port.orphaned = true;
    this.disconnect();

    if (status.state === "closed" || status.state === "failed") {
      if (!status.failure) return false;
      const comesBack = status.state === "failed" && this.hasConnected;
      this.enter({ state: "failed", lastError: status.failure.code, awaits: comesBack ? "reconnect" : undefined });
    } else {
      this.enter({ state: "starting", awaits: "connection" });
      if (status.state === "open") this.listen(status.connection);
    }
    return true;
  }

  rebind(): void {
    this.listener?.bind();
  }

  stop(): void {
    this.disconnect();
    this.port.release(this);
  }

  private listen(connection: SshConnection): void {
    const { port } = this;
    this.hasConnected = true;
    this.connection = connection;
    this.listener = new Listener(port, {
      open: (firstTry) => this.open(connection, firstTry && port.orphaned),
      onListening: () => {
        port.holder = this;
        port.orphaned = false;
        this.enter({ state: "active" });
      },
      onRefused: (refusal) => this.enter(statusAfterRefusal(refusal, port.orphaned)),
    });
  }

  private async open(connection: SshConnection, reclaim: boolean): Promise<Forward> {
    if (this.port.holder && this.port.holder !== this) throw new AppError("portInUse");
    const earlier = this.status;
    return connection.forward({ ...requestOf(this.tunnel), ...(reclaim && { reclaim }) }, (traffic) => {
      if (connection !== this.connection) return;
      this.show({
        connections: traffic.connections,
        lastError: traffic.lastError,
        bytesSent: earlier.bytesSent + traffic.bytesSent,
        bytesReceived: earlier.bytesReceived + traffic.bytesReceived,
      });
    });
  }

  private disconnect(): void {
    this.listener?.close();
    this.listener = undefined;
    this.connection = undefined;
  }

  private enter({ state, lastError, awaits }: Pick<TunnelStatus, "state" | "lastError" | "awaits">): void {
    this.show({ state, lastError, awaits, connections: 0 });
    if (!isOn(this.status)) this.stop();
  }

  private show(changes: Partial<TunnelStatus>): void {
    this.status = { ...this.status, ...changes };
    this.onStatus(this.status);
  }
}
