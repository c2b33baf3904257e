import { randomInt } from "node:crypto";
import { mkdir, mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { expect, onTestFinished } from "vitest";
import english from "~/locales/en/errors.json";
import { createTestCore, reaches } from "../fakes/core";
import { FakeDeviceFiles } from "../fakes/device-files";
import { addServerHost, freePort, startEngine, startPracticeServer, startRelay } from "../harness";

/** What the user reads for an error or a session's failure. */
export const messageOf = (error) => error && (english[error.code] ?? `Uncoded: ${error.stack}`);

/** A free port below those that the system hands out, so that it stays free while its listener is down. */
export const lastingPort = () => freePort(randomInt(10_000, 32_000));

/** Resolves with the store's state once `holds` is true of it. */
export function until(store, holds) {
  return new Promise((resolve) => {
    const check = (state) => holds(state) && (unsubscribe(), resolve(state));
    const unsubscribe = store.subscribe(check);
    check(store.getState());
  });
}

/** The whole core on an engine of its own, with a session open through a relay. All of it ends with the test. */
export async function openWorld(starting = startPracticeServer(), engineOptions = {}) {
  const [engine, server] = await Promise.all([startEngine(engineOptions), starting]);
  const relay = await startRelay({ port: server.port });
  const [folder, picked, downloads] = await Promise.all(
    [server.home, engine.scratch, engine.scratch].map((parent) => mkdtemp(`${parent}/files-`)),
  );
  const device = new FakeDeviceFiles(downloads);
  const core = createTestCore({ transport: engine.transport, files: device });
  const { sessions, transfers } = core;
  onTestFinished(async () => {
    sessions.closeAll();
    await Promise.all([engine.stop(), relay.stop().then(server.stop)]);
  });

  const host = await addServerHost(core, server, { port: relay.port });
  // A first call, so that the engine's own socket is counted.
  await engine.call("");
  const atStart = await engine.stats();
  const session = sessions.open(host);
  await reaches(session, "open");
  const { user } = core.files.of(session);

  /** Resolves with the `count` transfers that `start` sets going, by path, once they have all ended. */
  function transfer(count, start) {
    return new Promise((resolve) => {
      const ended = [];
      const unsubscribe = transfers.ended.subscribe((one) => {
        if (ended.push(one) < count) return;
        unsubscribe();
        resolve(ended.sort((a, b) => a.remotePath.localeCompare(b.remotePath)));
      });
      start();
    });
  }

  /** Puts a file on the device, and picks it. */
  async function pick(name, bytes) {
    await writeFile(`${picked}/${name}`, bytes);
    device.toPick = [`${picked}/${name}`];
    return (await device.pick())[0];
  }

  return {
    ...{ engine, server, relay, core, host, session, user, folder, transfer, pick },
    /** Replaces any file of that name. */
    async upload(name, bytes) {
      const file = await pick(name, bytes);
      const ask = async (question) => question === "exists" || expect.unreachable(question);
      return (await transfer(1, () => transfers.upload(user, folder, [file], ask)))[0];
    },
    download: async (name) =>
      (await transfer(1, () => transfers.download(user, [{ path: `${folder}/${name}`, size: null }])))[0],
    retry: async ({ id }) => (await transfer(1, () => transfers.retry(id)))[0],
    /** Where a finished download is on the device. */
    pathOf: ({ id }) => transfers.share(id).then(() => device.shared.pop()),
    async edit(name) {
      core.editor.close(core.editor.state.getState().file);
      const file = core.editor.open(user, `${folder}/${name}`);
      expect(await until(file.state, ({ busy }) => !busy)).toMatchObject({ version: 1 });
      return file;
    },
    onServer: () => readdir(folder),
    onDevice: () => readdir(downloads),
    clearDevice: () => rm(downloads, { recursive: true }).then(() => mkdir(downloads)),
    staged: async () => (await readdir(server.home, { recursive: true })).filter((name) => name.includes(".whelk-")),
    /** Closes every tab, and waits for both ends to be as they were before the first connection. */
    async expectNothingLeft() {
      sessions.closeAll();
      for (const kind of ["goroutines", "descriptors"]) {
        await expect
          .poll(async () => (await engine.stats())[kind], { message: kind })
          .toBeLessThanOrEqual(atStart[kind]);
      }
      await expect.poll(server.connectionCount).toBe(0);
    },
  };
}
