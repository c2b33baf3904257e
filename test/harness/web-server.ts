import { createServer } from "node:http";
import { listen } from "../../dev/processes/ports";

/** A destination for tunnels. It answers each request with `body`. */
export async function startWebServer(body: string | Buffer, port = 0) {
  const server = createServer((_, response) => response.end(body));
  return {
    port: await listen(server, port),
    stop: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
}
