import { afterAll, beforeAll, describe, onTestFinished } from "vitest";

import type { Challenge, ConnectOptions, SshConnection, SshTransport, TerminalSize } from "~/ssh/transport";

import { FakeTransport } from "../fakes/transport";
import type { ServerScript } from "../fakes/transport-server";
import { type Engine, type PracticeOptions, signIn, startEngine, startPracticeServer, startRelay } from "../harness";

export const PASSWORD = "pässword of the day";

type Setup = Pick<PracticeOptions, "auth" | "banner" | "legacyOnly" | "shell" | "noTerminal"> & {
  publicKey?: string;
  rounds?: { challenge: Challenge; responses: string[] }[];
  /** What the fake does in place of running a program. */
  pretend?: Pick<ServerScript, "exec" | "onShell" | "onCommand">;
};

interface Server {
  port: number;
  fingerprint: string;
  attempts(): string[];
  input(): string;
  sizes(): TerminalSize[];
  isIdle(): boolean;
  drop(): void;
  silence(): void;
  restore(): void;
  commands(): string[];
}

/** A transport, and servers for it that last for one test. */
class World {
  constructor(
    private readonly getTransport: () => SshTransport,
    readonly serve: (setup?: Setup) => Promise<Server>,
  ) {}

  get keys() {
    return this.getTransport().keys;
  }

  connect({ port }: { port: number }, options?: Partial<ConnectOptions>, signal?: AbortSignal) {
    const defaults = { host: "127.0.0.1", port, username: "demo", timeoutMs: 30_000, keepAliveSec: 0 };
    return this.getTransport()
      .connect({ ...defaults, ...options }, signal)
      .then(closeAfterTest);
  }

  signIn({ port }: { port: number }, options?: Partial<ConnectOptions>) {
    const login = { host: "127.0.0.1", port, username: "demo", password: PASSWORD };
    return signIn(this.getTransport(), login, options).then(closeAfterTest);
  }
}

/** Runs the same tests on the fake and on the real engine with the practice server. */
export function describeContract(name: string, tests: (world: World) => void): void {
  describe(`${name}, on the fake`, () => {
    const transport = new FakeTransport();
    let lastPort = 2200;
    const serve = async (setup: Setup = {}) => serveFake(transport, ++lastPort, setup);
    tests(new World(() => transport, serve));
  });

  describe(`${name}, on the engine`, () => {
    let engine: Engine;
    beforeAll(async () => void (engine = await startEngine()));
    afterAll(() => engine.stop());
    tests(new World(() => engine.transport, serveReal));
  });
}

function closeAfterTest(connection: SshConnection): SshConnection {
  onTestFinished(() => connection.close());
  return connection;
}

function serveFake(transport: FakeTransport, port: number, setup: Setup): Server {
  const server = transport.addServer(`127.0.0.1:${port}`, {
    ...setup.pretend,
    banner: setup.banner,
    legacyOnly: setup.legacyOnly,
    refuseTerminal: setup.noTerminal,
    refuseShell: setup.shell === false,
    signIn: (setup.auth ?? [["password"]]).map((methods) => ({
      password: methods.includes("password") ? PASSWORD : undefined,
      publicKey: methods.includes("publickey") ? setup.publicKey : undefined,
      rounds: methods.includes("keyboard-interactive") ? setup.rounds : undefined,
    })),
  });
  return {
    port,
    fingerprint: server.script.hostKey.fingerprint,
    attempts: () => server.authAttempts.map(({ kind }) => kind),
    input: () => server.shell.input,
    sizes: () => server.shell.sizes,
    isIdle: () => server.connections.size === 0,
    drop: () => server.dropLinks(),
    silence: () => void (server.script.silent = true),
    restore: () => void (server.script.silent = false),
    commands: () => server.commands.map(({ command }) => command),
  };
}

async function serveReal({
  auth,
  banner,
  legacyOnly,
  shell = true,
  noTerminal,
  rounds,
  publicKey,
}: Setup = {}): Promise<Server> {
  const server = await startPracticeServer({
    auth: auth ?? [["password"]],
    banner,
    legacyOnly,
    shell,
    noTerminal,
    password: PASSWORD,
    recordInput: true,
    rounds: rounds?.map(({ challenge, responses }) => ({
      ...challenge,
      questions: challenge.questions.map((question, index) => ({ ...question, answer: responses[index]! })),
    })),
  });
  const relay = await startRelay(server);
  onTestFinished(() => relay.stop().then(server.stop));
  if (publicKey) await server.authorize(publicKey);
  return {
    port: relay.port,
    fingerprint: server.fingerprint,
    attempts: () => server.eventsOf("auth").map(({ method }) => method),
    input: () => server.input().toString(),
    sizes: () => [...server.eventsOf("pty"), ...server.eventsOf("window-change")],
    isIdle: () => server.events.at(-1)?.type === "disconnect",
    drop: relay.cut,
    silence: relay.stall,
    restore: relay.restore,
    commands: () => server.eventsOf("exec").map(({ command }) => command),
  };
}
