import { connect, createServer, type Socket } from "node:net";
import { listen, LOOPBACK } from "../../dev/processes/ports";

/** Puts a router in front of a loopback port that can forget its connections, as when a phone changes network. */
export async function startNat(port: number) {
  const flows: [client: Socket, server: Socket][] = [];
  const listener = createServer((client) => {
    const server = connect(port, LOOPBACK).on("error", () => {});
    client
      .on("error", () => {})
      .pipe(server)
      .pipe(client);
    flows.push([client, server]);
  });

  return {
    port: await listen(listener),
    /** Clients lose their link at once. The server finds out only when it next writes. */
    forget() {
      for (const [client, server] of flows) {
        server
          .unpipe()
          .once("data", () => server.resetAndDestroy())
          .resume();
        client.unpipe().destroy();
      }
    },
    /** The present connections go silent for good, and neither end is told. New ones work. */
    silence() {
      for (const socket of flows.flat()) socket.unpipe().resume();
    },
    async stop() {
      for (const socket of flows.flat()) socket.destroy();
      await new Promise((resolve) => listener.close(resolve));
    },
  };
}
