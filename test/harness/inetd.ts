import { spawn } from "node:child_process";
import { createServer, type Socket } from "node:net";
import { listen, LOOPBACK } from "../../dev/processes/ports";

/**
 * Listens on a free loopback port and runs a program on each connection, as inetd does. So there is no race for
 * a port and no daemon to leave behind, and the bytes do not pass through this process. It does the accepting,
 * though: a client run with `spawnSync` would wait for ever.
 */
export async function serveProgram(program: string, args: string[], env: NodeJS.ProcessEnv = {}) {
  const running = new Set<() => Promise<unknown>>();
  let log = "";

  const listener = createServer({ pauseOnConnect: true }, (socket: Socket) => {
    const child = spawn(program, args, { env, stdio: [socket, socket, "pipe"], detached: true });
    socket.destroy();
    child.stderr.on("data", (text) => (log += text));
    const exited = new Promise((resolve) => child.once("exit", resolve));
    const end = () => {
      // Dropbear can miss a SIGTERM that arrives just before it waits for input.
      try {
        process.kill(-child.pid!, "SIGKILL");
      } catch (error) {
        // The program may have ended just now, before its exit event.
        if ((error as NodeJS.ErrnoException).code !== "ESRCH") throw error;
      }
      return exited;
    };
    running.add(end);
    child.once("exit", () => running.delete(end));
  });

  return {
    host: LOOPBACK,
    port: await listen(listener),
    /** What the programs wrote to standard error. */
    log: () => log,
    connectionCount: () => running.size,
    async stop() {
      listener.close();
      await Promise.all([...running].map((end) => end()));
    },
  };
}
