import type { Page } from "@playwright/test";
import type { ErrorCode } from "~/errors/codes";
import { freePort, type PracticeServer } from "../../harness";

export const HOME = "/home/deploy";

/**
 * Stands between the app and the real engine, to dress the practice server as any host. Every address leads to it, its
 * home reads as `HOME`, tunnels take free ports, and sudo takes any password. A scene can also fail or hold a method.
 */
export async function setStage(page: Page, practice: PracticeServer) {
  const scripted = new Map<string, ErrorCode | "held">();
  const held: (() => void)[] = [];
  let { port } = practice;

  async function redirect({ method, params }) {
    if (method === "connect") return { ...params, host: practice.host, port };
    if (params?.bindPort) return { ...params, bindPort: await freePort() };
    return params?.launch ? { ...params, launch: undefined } : params;
  }

  await page.routeWebSocket(/\/engine\?/, (app) => {
    const engine = app.connectToServer();
    engine.onMessage((reply: string) => app.send(reply.replaceAll(practice.home, HOME)));
    app.onMessage(async (message: string) => {
      const [id] = message.split(" ", 1);
      const request = JSON.parse(message.slice(id.length).replaceAll(HOME, practice.home));
      const sudo = request.params?.launch;
      const outcome = sudo && !sudo.secret ? "secretNeeded" : scripted.get(request.method);
      const params = await redirect(request);
      const pass = () => engine.send(`${id} ${JSON.stringify({ ...request, params })}`);

      if (outcome === "held") held.push(pass);
      else if (outcome) app.send(`${id} ${JSON.stringify({ error: outcome })}`);
      else pass();
    });
  });

  return {
    connectThrough: (relayPort: number) => void (port = relayPort),
    fail: (method: string, code: ErrorCode) => void scripted.set(method, code),
    hold: (method: string) => void scripted.set(method, "held"),
    /** Ends every failure, and lets the held calls go on. */
    mend() {
      scripted.clear();
      for (const pass of held.splice(0)) pass();
    },
  };
}
