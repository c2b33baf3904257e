import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import type { HostKey } from "~/ssh/transport";
import { ROOT } from "../../scripts/lib/paths";
import { findProgram } from "../../scripts/lib/programs";
import { startChild, type Child } from "./child";
import { freePort, LOOPBACK } from "./ports";
import type { PracticeEvent, PracticeOptions } from "./practice-settings";
import { writeSampleHome } from "./sample-home";
import { authorizeKey, homeEnvironment } from "./scratch-home";

export const CHECKOUT_FOLDER = path.join(ROOT, "dev/.practice");
const FIRST_CHOICE_PORT = 2222;

export interface PracticeProcess extends Child {
  readonly host: string;
  readonly port: number;
  readonly username: string;
  readonly password: string;
  readonly home: string;
  readonly keyFolder: string;
  /** In the order of `hostKeyTypes`. `hostKey` and `fingerprint` are those of the first. */
  readonly hostKeys: HostKey[];
  readonly hostKey: HostKey;
  readonly fingerprint: string;
  /** Lets a key sign in from now on. */
  authorize(publicKey: string): Promise<void>;
}

/** Starts this checkout's practice server, which keeps its home, host key, password and, if free, its port. */
export async function startCheckoutPracticeServer(): Promise<PracticeProcess> {
  const file = path.join(CHECKOUT_FOLDER, "login.json");
  const saved = existsSync(file) ? (JSON.parse(await readFile(file, "utf8")) as PracticeOptions) : undefined;
  const port = await freePort(saved?.port ?? FIRST_CHOICE_PORT);
  const server = await startPracticeProcess(CHECKOUT_FOLDER, { port, password: saved?.password });
  if (!saved) await writeFile(file, JSON.stringify({ port, password: server.password }), { mode: 0o600 });
  return server;
}

/** Starts a practice server whose home and host keys are in `folder`, making whichever is missing. */
export async function startPracticeProcess(
  folder: string,
  options: PracticeOptions,
  onEvent?: (event: PracticeEvent) => void,
): Promise<PracticeProcess> {
  const home = path.join(folder, "home");
  const keyFolder = path.join(folder, "host-keys");
  await mkdir(keyFolder, { recursive: true, mode: 0o700 });
  if (!existsSync(home)) await writeSampleHome(home);

  const {
    username = "demo",
    password = randomBytes(8).toString("hex"),
    hostKeyTypes = ["ed25519"],
    auth = [["password", "publickey"]],
    rounds = [{ questions: [{ text: "Password: ", answer: password }] }],
    shell = true,
    sftp = true,
    forwarding = true,
    maxSessions = 10,
  } = options;
  const bash = findProgram("Bash", "bash");
  const prompt = String.raw`\[\e[32m\]$USER@practice\[\e[0m\]:\[\e[34m\]\w\[\e[0m\]$ `;
  const settings = {
    ...options,
    ...{ home, keyFolder, username, password, hostKeyTypes, auth, rounds, shell, sftp, forwarding, maxSessions },
    shellCommand: [bash, "--norc"],
    env: { ...homeEnvironment(home), USER: username, SHELL: bash, PS1: prompt, ...options.env },
  };

  type Ready = { port: number; hostKeys: [HostKey, ...HostKey[]] };
  const { child, ready } = await startChild<Ready, PracticeEvent>("practice-server", settings, onEvent);
  return {
    ...child,
    host: LOOPBACK,
    port: ready.port,
    username,
    password,
    home,
    keyFolder,
    hostKeys: ready.hostKeys,
    hostKey: ready.hostKeys[0],
    fingerprint: ready.hostKeys[0].fingerprint,
    authorize: (publicKey) => authorizeKey(home, publicKey),
  };
}
