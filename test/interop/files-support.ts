import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { chmod, mkdir } from "node:fs/promises";
import { afterAll, beforeAll, onTestFinished } from "vitest";
import { SERVER_FOLDERS } from "~/files/sudo";
import { createTestCore, reaches } from "../fakes/core";
import { FakeDeviceFiles } from "../fakes/device-files";
import { addServerHost, startEngine, startOpenSsh, startRelay, tempFolder } from "../harness";
import { forTest } from "../harness/lifetimes";

/** The hex of a byte that a remote path escapes: one that is not UTF-8, except on macOS, which allows none in a name. */
export const ODD_BYTE = process.platform === "linux" ? "E9" : "25";

/** A `Subsystem` line for OpenSSH's sftp-server, wherever the system keeps it. `runner` goes in front of it. */
export function sftpServer(flags, runner = "") {
  const search = `PATH=$PATH:${SERVER_FOLDERS.join(":")}`;
  return `sftp env ${search} ${runner} sftp-server ${flags}`;
}

export const MIB = 1024 * 1024;

export async function checksum(path: string) {
  const hash = createHash("sha256");
  for await (const chunk of createReadStream(path, { highWaterMark: MIB })) hash.update(chunk);
  return hash.digest("hex");
}

/** Starts one engine for the file. The function that it returns opens a session of the whole core on OpenSSH. */
export function sessionsOnOpenSsh() {
  let engine;
  beforeAll(async () => void (engine = await startEngine()));
  afterAll(() => engine.stop());

  /** `configure` is given a folder that anybody may enter, and returns `sshd_config` keywords and any `env` for commands. */
  return async (configure = (_folder) => ({}), link = {}) => {
    const shared = await tempFolder();
    onTestFinished(shared.remove);
    await chmod(shared.path, 0o777);
    const folder = `${shared.path}/files`;
    await mkdir(folder);

    const { env, ...config } = configure(shared.path);
    const server = await forTest(startOpenSsh({ config, env }));
    const relay = await forTest(startRelay({ port: server.port, ...link }));

    const device = new FakeDeviceFiles(engine.scratch);
    const core = createTestCore({ transport: engine.transport, files: device });
    const session = core.sessions.open(await addServerHost(core, server, { port: relay.port }));
    onTestFinished(() => session.disconnect());
    await reaches(session, "open");

    async function restoreLink() {
      await reaches(session, "reconnecting");
      relay.restore();
      session.connection.check();
      await reaches(session, "open");
    }
    const { user, root } = core.files.of(session);
    return { core, user, root, home: shared.path, folder, device, scratch: engine.scratch, relay, restoreLink };
  };
}
