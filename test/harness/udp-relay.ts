import { createSocket, type RemoteInfo, type Socket } from "node:dgram";
import { once } from "node:events";
import type { SshTransport } from "~/ssh/transport";
import { LOOPBACK } from "../../dev/processes/ports";

type Direction = "up" | "down";

/** A relay reads these for each datagram, so they can be changed while it runs. */
export interface UdpConditions {
  /** This is added in each direction: 50 makes a round trip of 100 ms. */
  delayMs?: number;
  bitsPerSecond?: number;
  /** Gives what arrives in place of a datagram, each with a delay of its own. An empty list loses it. */
  alter?: (datagram: Buffer, direction: Direction) => { datagram: Buffer; delayMs?: number }[];
}

/** Puts a network in front of a loopback UDP port. As a NAT does, it gives each of the client's ports one of its own. */
export async function startUdpRelay(options: UdpConditions & { port: number }) {
  const clientSide = createSocket("udp4");
  await once(clientSide.bind(0, LOOPBACK), "listening");
  const serverSides = new Map<number, Socket>();
  const lostPorts = new Set<number>();
  const freeAt = { up: 0, down: 0 };
  let stopped = false;

  function carry(sent: Buffer, direction: Direction, client: RemoteInfo, deliver: (datagram: Buffer) => void) {
    if (lostPorts.has(client.port)) return;
    const now = performance.now();
    freeAt[direction] = Math.max(freeAt[direction], now) + (8000 * sent.length) / (options.bitsPerSecond ?? Infinity);
    for (const { datagram, delayMs = 0 } of options.alter?.(sent, direction) ?? [{ datagram: sent }]) {
      setTimeout(() => stopped || deliver(datagram), freeAt[direction] - now + (options.delayMs ?? 0) + delayMs);
    }
  }

  clientSide.on("message", (sent, client) => {
    if (!serverSides.has(client.port)) {
      const reply = (datagram: Buffer) => clientSide.send(datagram, client.port, LOOPBACK);
      const socket = createSocket("udp4", (datagram) => carry(datagram, "down", client, reply));
      serverSides.set(client.port, socket.bind(0, LOOPBACK));
    }
    carry(sent, "up", client, (datagram) => serverSides.get(client.port)!.send(datagram, options.port, LOOPBACK));
  });

  return {
    port: clientSide.address().port,
    /** Cuts off every port that the client has used so far, as a change of its address does. */
    changeAddress: () => serverSides.forEach((_, port) => lostPorts.add(port)),
    async stop() {
      stopped = true;
      await Promise.all([clientSide, ...serverSides.values()].map((socket) => once(socket.close(), "close")));
    },
  };
}

/** Gives a transport whose Mosh sockets each go through a relay, which stops when its socket closes. */
export function withUdpRelays(transport: SshTransport, conditions: UdpConditions) {
  const relays: Awaited<ReturnType<typeof startUdpRelay>>[] = [];
  const openMoshSocket: SshTransport["openMoshSocket"] = async (key) => {
    const socket = await transport.openMoshSocket(key);
    let starting: ReturnType<typeof startUdpRelay> | undefined;
    let stopping: Promise<void> | undefined;
    return {
      ...socket,
      async dial(_host, port) {
        const relay = await (starting ??= startUdpRelay(Object.assign(Object.create(conditions), { port })));
        if (!relays.includes(relay)) relays.push(relay);
        await socket.dial(LOOPBACK, relay.port);
      },
      close: () => socket.close().then(() => (stopping ??= starting?.then((relay) => relay.stop()))),
    };
  };
  return { ...transport, openMoshSocket, relays };
}
