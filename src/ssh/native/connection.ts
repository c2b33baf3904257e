import { AppError } from "~/errors/app-error";
import { Emitter } from "~/utils/emitter";
import { collectOutput } from "../commands";
import type { Forward, ForwardRequest, ForwardStatus } from "../forward";
import type { AuthAnswer, AuthStep, BannerListener, ConnectOptions, SshConnection } from "../transport";
import { AgentRelay } from "./agent-relay";
import type { EngineObject } from "./engine-object";
import type { ConnectionEvent } from "./methods";
import { openShell, startCommand } from "./program";
import { openSftp } from "./sftp";

type SignInEvent = Extract<ConnectionEvent, { kind: "hostKey" | AuthStep["kind"] }>;

const objects = new WeakMap<SshConnection, EngineObject>();

function objectOf(connection: SshConnection): EngineObject {
  const object = objects.get(connection);
  if (!object) throw new AppError("badRequest");
  return object;
}

export async function connect(
  engine: EngineObject,
  { via, ...options }: ConnectOptions,
  signal?: AbortSignal,
): Promise<SshConnection> {
  const object = engine.at(await engine.call("connect", { ...options, via: via && objectOf(via).handle }, signal));
  try {
    const [first] = (await object.read(signal)) ?? [];
    if (first?.kind !== "hostKey") throw new AppError("internal");
    const connection = createConnection(object, first);
    objects.set(connection, object);
    return connection;
  } catch (error) {
    await object.close();
    throw error;
  }
}

function createConnection(
  object: EngineObject<ConnectionEvent[]>,
  first: Extract<ConnectionEvent, { kind: "hostKey" }>,
): SshConnection {
  const stallChanges = new Emitter<boolean>();
  const agentRelay = new AgentRelay(object);
  let stalled = false;
  let onBanner: BannerListener | undefined;
  let step: SignInEvent = first;
  let onStep = (_: SignInEvent): void => {};

  function onEvent(event: ConnectionEvent): void {
    if (event.kind === "banner") {
      const answer = { question: event.question, answer: onBanner?.(event.data) ?? null };
      // The answer fails only once the connection has ended, which the waiting step reports.
      object.call("connection.answer", answer).catch(() => {});
    } else if (event.kind === "agent") void agentRelay.answer(event);
    else if (event.kind === "agentClosed") agentRelay.abort(event.data);
    else if (event.kind === "stalled") stallChanges.emit((stalled = event.data));
    else onStep(event);
  }
  // A connection's stream always ends in a failure, which is `closed` if Whelk ended it.
  const ended = object
    .readEach((events) => events.forEach(onEvent))
    .then<never, AppError>(undefined, (reason) => reason);
  void ended.then(() => agentRelay.abortAll());

  async function answerStep(answer: AuthAnswer | null): Promise<AuthStep> {
    if ((answer === null) !== (step === first)) throw new AppError("badRequest");
    const nextStep = new Promise<SignInEvent>((resolve) => (onStep = resolve));
    await object.call("connection.answer", { question: step.question, answer });
    const next = await Promise.race([nextStep, ended]);
    if (next instanceof Error) throw next;
    step = next;
    return { kind: next.kind, ...next.data } as AuthStep;
  }

  return {
    hostKey: first.data,
    ended,
    get stalled() {
      return stalled;
    },
    onStallChange: (listener) => stallChanges.subscribe(listener),
    verifyHostKey(listener) {
      onBanner = listener;
      return answerStep(null);
    },
    authenticate: answerStep,
    forwardAgent: (agent) => agentRelay.start(agent),
    openShell: (options) => openShell(object, options),
    run: (command, signal) => startCommand(object, command, signal),
    exec: async (command, stdin = "", signal) => collectOutput(await startCommand(object, command, signal), stdin),
    openSftp: (options = {}) => openSftp(object, options),
    forward: (request, onStatus) => openForward(object, request, onStatus),
    probe: (timeoutMs) => object.call("connection.probe", { timeoutMs }),
    setInteractive: (interactive) => void object.call("connection.setInteractive", { interactive }).catch(() => {}),
    details: () => object.call("connection.details"),
    close: () => object.close(),
  };
}

async function openForward(
  connection: EngineObject,
  request: ForwardRequest,
  onStatus: (status: ForwardStatus) => void,
): Promise<Forward> {
  const forward = connection.at(await connection.call("forward.open", request));
  const reading = new AbortController();
  // Reading fails only once the forward is over, which its owner learns from the connection.
  forward.readEach(onStatus, reading.signal).catch(() => {});
  return {
    rebind: () => forward.call("forward.rebind"),
    close() {
      reading.abort();
      return forward.close();
    },
  };
}
