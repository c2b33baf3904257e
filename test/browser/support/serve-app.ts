import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import path from "node:path";
import { previewSettingsJson, type PracticeLogin } from "../../../dev/preview-settings";
import { listen, startEngineHost } from "../../harness";
import { APP_DIR } from "./export-app";

const TYPES = { ".html": "text/html; charset=utf-8", ".js": "text/javascript", ".css": "text/css" };

/** Serves the exported app on a free port, with an engine host of its own. */
export async function serveApp(practice: PracticeLogin) {
  const server = createServer();
  const origin = `http://127.0.0.1:${await listen(server)}`;
  const engine = await startEngineHost({ origins: [origin] });

  server.on("request", (request, response) => {
    const { pathname } = new URL(request.url, origin);
    if (pathname === "/preview.json") return response.end(previewSettingsJson(engine.address, practice));
    const file = request.headers["sec-fetch-dest"] === "document" ? "index.html" : pathname;
    const type = TYPES[path.extname(file)] ?? "application/octet-stream";
    readFile(path.join(APP_DIR, file)).then(
      (body) => response.writeHead(200, { "Content-Type": type }).end(body),
      () => response.writeHead(404).end(),
    );
  });

  async function stop() {
    server.close().closeAllConnections();
    await engine.stop();
  }

  return { origin, engine, stop };
}
