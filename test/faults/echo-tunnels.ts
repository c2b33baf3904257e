import { randomUUID } from "node:crypto";
import { connect, createServer } from "node:net";
import { expect, onTestFinished } from "vitest";
import { freePort, listen } from "../harness";

const SOCKS_REPLY_BYTES = 12;

/** Starts a tunnel of each type, all to one destination that sends back what it is sent. */
export async function startEchoTunnels(world) {
  const { core, host } = world;
  const visitors = new Set();
  const destination = createServer({ allowHalfOpen: true, noDelay: true }, (socket) => {
    visitors.add(socket.on("error", () => {}).on("close", () => visitors.delete(socket)));
    socket.pipe(socket);
  });
  onTestFinished(() => void destination.close());
  const destPort = await listen(destination);
  const socksRequest = Buffer.from([5, 1, 0, 5, 1, 0, 1, 127, 0, 0, 1, destPort >> 8, destPort & 0xff]);

  const tunnels = [];
  for (const type of ["local", "remote", "dynamic"]) {
    const [id, bindPort] = [randomUUID(), await freePort()];
    const route = type === "dynamic" ? {} : { destHost: "127.0.0.1", destPort };
    core.store.tunnels.put({ id, hostId: host.id, type, bindPort, autoStart: true, ...route });
    core.tunnels.start(id);
    const status = () => world.core.tunnels.statusOf(id);
    await expect.poll(status).toMatchObject({ state: "active" });

    /** `echo` is all that came back, once the connection has ended for whatever reason. */
    function dial() {
      const chunks = [];
      const socket = connect({ host: "127.0.0.1", port: bindPort, noDelay: true });
      socket.on("error", () => {}).on("data", (chunk) => chunks.push(chunk));
      if (type === "dynamic") socket.write(socksRequest);
      const echo = new Promise((resolve) => socket.once("close", resolve)).then(() =>
        Buffer.concat(chunks).subarray(type === "dynamic" ? SOCKS_REPLY_BYTES : 0),
      );
      return { socket, echo };
    }
    tunnels.push({ bindPort, status, dial });
  }
  return { tunnels, visitors };
}
