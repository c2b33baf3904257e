import type { Page } from "@playwright/test";
import type { ErrorCode } from "~/errors/codes";
import { FakeMoshServer, MOSH_STARTED } from "../../fakes/mosh";
import { freePort, type PracticeServer } from "../../harness";
import { playCommands } from "./played-commands";

export const HOME = "/home/deploy";
const MOSH_HANDLE = -1;
const PRINT_MOSH_STARTED = `echo '${MOSH_STARTED.stdout}${MOSH_STARTED.stderr}'`;

async function callMosh({ socket }: FakeMoshServer, { method, params }) {
  if (method === "mosh.open") return { handle: MOSH_HANDLE };
  if (method === "mosh.send") await socket.send(params.instructions.map((text) => Buffer.from(text, "base64")));
  if (method !== "read") return null;
  const messages = await socket.receive();
  return {
    value: messages.map((each) => ({ ...each, instruction: Buffer.from(each.instruction).toString("base64") })),
  };
}

/**
 * Stands between the app and the real engine, to dress the practice server as any host. Every address leads to it, its
 * home reads as `HOME`, tunnels take free ports, sudo takes any password, and Mosh leads to a fake server.
 * A scene can also fail or hold a method.
 */
export async function setStage(page: Page, practice: PracticeServer) {
  const scripted = new Map<string, ErrorCode | "held">();
  const held: (() => void)[] = [];
  const mosh = new FakeMoshServer();
  page.once("close", () => void mosh.socket.close());
  let { port } = practice;
  let playCommand: ReturnType<typeof playCommands> | undefined;
  let forwardingHandle: number | undefined;
  const answerRead = new Map<number, (value: unknown) => void>();

  async function redirect({ method, params }) {
    if (method === "connect") return { ...params, host: practice.host, port };
    if (/WHELK=|gone-/.test(params?.command)) return { command: PRINT_MOSH_STARTED };
    if (params?.bindPort) return { ...params, bindPort: await freePort() };
    return params?.launch ? { ...params, launch: undefined } : params;
  }

  await page.routeWebSocket(/\/engine\?/, (app) => {
    const engine = app.connectToServer();
    engine.onMessage((reply: string) => app.send(reply.replaceAll(practice.home, HOME)));
    app.onMessage(async (message: string) => {
      const [id] = message.split(" ", 1);
      const request = JSON.parse(message.slice(id.length).replaceAll(HOME, practice.home));
      if (request.method === "connection.forwardAgent") forwardingHandle = request.handle;
      if (request.method === "read") {
        answerRead.set(request.params.handle, (value) => app.send(`${id} ${JSON.stringify({ result: { value } })}`));
      }
      const sudo = (request.params?.launch ?? request.params)?.handshake;
      const outcome = sudo && !sudo.secret ? "secretNeeded" : scripted.get(request.method);
      const params = await redirect(request);
      const pass = () => engine.send(`${id} ${JSON.stringify({ ...request, params })}`);

      if (outcome === "held") return void held.push(pass);
      if (outcome) return app.send(`${id} ${JSON.stringify({ error: outcome })}`);
      const isMosh = request.method.startsWith("mosh.") || params?.handle === MOSH_HANDLE;
      const played = isMosh ? callMosh(mosh, request) : playCommand?.(request);
      if (played) {
        const reply = await played.then(
          (result) => ({ result }),
          () => ({ error: "closed" }),
        );
        app.send(`${id} ${JSON.stringify(reply)}`);
      } else pass();
    });
  });

  return {
    mosh,
    /** Sends a message to the forwarded agent, as a program on the server would. */
    askAgent(message: Buffer) {
      answerRead.get(forwardingHandle)([{ kind: "agent", data: { channel: 1, message: message.toString("base64") } }]);
    },
    /** From now on, `onCommand` plays every command that has no terminal. */
    playCommands: (onCommand: Parameters<typeof playCommands>[0]) => void (playCommand = playCommands(onCommand)),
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
