import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { ScriptError } from "../scripts/lib/main";
import { ROOT } from "../scripts/lib/paths";
import { EXPO_ENV, expoArguments } from "./expo-cli";
import { freePort } from "./processes/ports";

interface AppServer {
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** The port that `PORT` names, once it is known to be free. */
export async function choosePort(): Promise<number> {
  const port = Number(process.env.PORT || 8081);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new ScriptError("PORT must be a number from 1 to 65535.");
  }
  if ((await freePort(port)) !== port) throw new ScriptError(`Port ${port} is not free. Set PORT to choose another.`);
  return port;
}

/** Starts Expo's development server on loopback. dev/metro.config.js serves `settingsJson` to the page. */
export function startAppServer(port: number, settingsJson: string): AppServer {
  const child = spawn(process.execPath, expoArguments("start", "--localhost", "--port", String(port)), {
    cwd: ROOT,
    env: { ...process.env, ...EXPO_ENV, WHELK_PREVIEW: settingsJson },
    stdio: ["ignore", "inherit", "inherit"],
  });
  const exited = once(child, "exit");
  return {
    exited,
    async stop() {
      child.kill();
      await exited;
    },
  };
}

/** Waits for the server and has it bundle the app, so that the first visit does not wait. */
export async function warmUp(origin: string): Promise<void> {
  let page;
  while (!(page = await fetch(origin).catch(() => null))?.ok) await sleep(200);
  const script = /<script src="([^"]+)"/.exec((await page?.text()) ?? "")?.[1];
  const bundle = await fetch(`${origin}${script}`);
  await bundle.arrayBuffer();
  if (!bundle.ok) throw new ScriptError("The app did not bundle. The reason is above.");
}
