import { createSocket, type RemoteInfo } from "node:dgram";
import { once } from "node:events";
import { LOOPBACK } from "../../dev/processes/ports";

interface UdpRelayOptions {
  /** The loopback port to relay to. */
  port: number;
  /** Added in each direction: 50 makes a round trip of 100 ms. */
  delayMs?: number;
}

/** Puts a slow network in front of a loopback UDP port. Replies go to whoever sent the latest datagram. */
export async function startUdpRelay({ port, delayMs = 0 }: UdpRelayOptions) {
  const sockets = [createSocket("udp4"), createSocket("udp4")] as const;
  const [clientSide, serverSide] = sockets;
  await Promise.all(sockets.map((socket) => once(socket.bind(0, LOOPBACK), "listening")));
  let client: RemoteInfo;
  let stopped = false;

  const carry = (deliver: () => void) => setTimeout(() => stopped || deliver(), delayMs);
  clientSide.on("message", (datagram, sender) => {
    client = sender;
    carry(() => serverSide.send(datagram, port, LOOPBACK));
  });
  serverSide.on("message", (datagram) => carry(() => clientSide.send(datagram, client.port, LOOPBACK)));

  return {
    port: clientSide.address().port,
    async stop() {
      stopped = true;
      await Promise.all(sockets.map((socket) => once(socket.close(), "close")));
    },
  };
}
