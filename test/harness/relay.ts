import { connect, createServer, type Socket } from "node:net";
import { Emitter } from "~/utils/emitter";
import { listen, LOOPBACK } from "../../dev/processes/ports";
import { Link, type LinkConditions } from "./link";

export interface RelayConditions extends LinkConditions {
  /** This takes the place of `bitsPerSecond` toward the server. */
  upBitsPerSecond?: number;
}

/** Puts a network that can be slow, uneven, silent or broken in front of a loopback port. */
export async function startRelay({ port, ...conditions }: RelayConditions & { port: number }) {
  const links = [new Link({}), new Link({})] as const;
  const sockets = new Set<Socket>();
  const socketOptions = { allowHalfOpen: true, noDelay: true };
  const traffic = new Emitter<{ from: Socket; bytes: number }>();
  const unrouted = new Set<Socket>();
  let isCut = false;

  const listener = createServer(socketOptions, (client) => {
    if (isCut) return void client.resetAndDestroy();
    const server = connect({ ...socketOptions, host: LOOPBACK, port });
    for (const socket of [client, server]) {
      sockets.add(socket.once("close", () => sockets.delete(socket)));
      socket.on("data", (chunk) => traffic.emit({ from: socket, bytes: chunk.length }));
    }
    links[0].carry(client, server);
    links[1].carry(server, client);
  });

  function change(changes: RelayConditions) {
    const { bitsPerSecond, upBitsPerSecond = bitsPerSecond, seed } = Object.assign(conditions, changes);
    links[0].conditions = { ...conditions, bitsPerSecond: upBitsPerSecond, seed: `${seed} up` };
    links[1].conditions = { ...conditions };
  }
  change({});

  function cut() {
    isCut = true;
    links.forEach((link) => link.clear());
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    host: LOOPBACK,
    port: await listen(listener),
    /** Fires as each piece of data comes in from either side, in time for a `cut` or `stall` to catch it. */
    traffic,
    /** Changes some of the conditions, also for data that is waiting for the bottleneck. */
    change,
    /** Drops every connection with what it had in flight, and resets new ones until `restore`. */
    cut,
    /** Passes nothing on and tells nobody, until `restore`. No byte is lost. */
    stall: () => links.forEach((link) => link.stall()),
    /**
     * The device moves to another address. Its old connections go silent for good, and new ones work. The server finds
     * out when it next writes, or at `timeOutOldAddresses`.
     */
    changeAddress() {
      links.forEach((link) => link.clear());
      for (const socket of sockets) {
        if (unrouted.has(socket)) continue;
        for (const event of ["data", "end", "error"]) socket.removeAllListeners(event);
        unrouted.add(socket.on("error", () => {}).resume());
        if (socket.remotePort === port) socket.once("data", () => socket.resetAndDestroy());
      }
    },
    timeOutOldAddresses: () => unrouted.forEach((socket) => socket.destroy()),
    restore() {
      isCut = false;
      links.forEach((link) => link.restore());
    },
    async stop() {
      cut();
      await new Promise((resolve) => listener.close(resolve));
    },
  };
}
