import pLimit from "p-limit";
import type { Tunnel } from "~/store/tunnels";
import { Emitter } from "~/utils/emitter";

interface Holder {
  readonly isLive: boolean;
}

/** One port of the device or of a server, which several tunnels may want. */
export class Port {
  /** Runs binds and closes one after another, so that a bind never meets a listener that is on its way out. */
  readonly inTurn = pLimit(1);
  readonly freed = new Emitter<void>();
  /** It keeps the port while its link is down, lest a waiting tunnel take its clients to another destination. */
  holder: Holder | undefined;
  /** Whether its last listener went down with its link, so that a server may think it still in use. */
  orphaned = false;

  release(holder: Holder): void {
    if (this.holder !== holder) return;
    this.holder = undefined;
    this.freed.emit();
  }
}

export class Ports {
  private readonly ports = new Map<string, Port>();

  of({ type, hostId, bindPort }: Tunnel): Port {
    const key = `${type === "remote" ? hostId : "device"}:${bindPort}`;
    const port = this.ports.get(key) ?? new Port();
    this.ports.set(key, port);
    return port;
  }
}
