import { AppError } from "~/errors/app-error";
import type { ConnectOptions, HostKey, SshConnection } from "../transport";
import type { EngineObject } from "./engine-object";
import { openForward } from "./forward";
import { openSftp } from "./sftp";
import { openShell } from "./shell";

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
  const params = { ...options, via: via && objectOf(via).handle };
  const { handle, hostKey } = await engine.call<{ handle: number; hostKey: HostKey }>("connect", params, signal);
  const object = engine.at(handle);
  if (signal?.aborted) {
    await object.close();
    throw new AppError("cancelled");
  }

  const connection: SshConnection = {
    hostKey,
    ended: object.call<never>("connection.wait").catch((reason: AppError) => reason),
    verifyHostKey: () => object.call("auth.start"),
    authenticate: (answer) => object.call("auth.answer", answer),
    openShell: (shellOptions) => openShell(object, shellOptions),
    exec: (command, stdin) => object.call("exec", { command, stdin }),
    openSftp: (sftpOptions = {}) => openSftp(object, sftpOptions, objectOf),
    forward: (request, onStatus) => openForward(object, request, onStatus),
    probe: (timeoutMs) => object.call("connection.probe", { timeoutMs }),
    details: () => object.call("connection.details"),
    close: () => object.close(),
  };
  objects.set(connection, object);
  return connection;
}
