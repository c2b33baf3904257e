import { mkdtemp, readdir, writeFile } from "node:fs/promises";
import { expect, onTestFinished } from "vitest";
import english from "~/locales/en/errors.json";
import { createNativeTransport } from "~/ssh/native/transport";
import { createTestCore, reaches } from "../fakes/core";
import { FakeDeviceFiles } from "../fakes/device-files";
import { FakeSecureDevice } from "../fakes/secure-device";
import { MemoryKeyValue } from "../fakes/services";
import { addServerHost, startEngine, startPracticeServer, startRelay } from "../harness";

/** What the user reads for an error or a session's failure. */
export const messageOf = (error) => error && (english[error.code] ?? `Uncoded: ${error.stack}`);

/** Resolves with the store's state once `holds` is true of it. */
export function until(store, holds) {
  return new Promise((resolve) => {
    const check = (state) => holds(state) && (unsubscribe(), resolve(state));
    const unsubscribe = store.subscribe(check);
    check(store.getState());
  });
}

/** Wraps a service and all that it returns. Once `signal` aborts, no call of it does anything or ever answers. */
function untilAborted(signal, value) {
  const wrap = (inner) => untilAborted(signal, inner);
  const unlessAborted =
    (act) =>
    (...args) =>
      signal.aborted ? new Promise(() => {}) : act(...args);
  if (value instanceof Promise)
    return value.then(
      unlessAborted(wrap),
      unlessAborted((error) => Promise.reject(error)),
    );
  if (typeof value === "function") return unlessAborted((...args) => wrap(value(...args)));
  if (Array.isArray(value)) return value.map(wrap);
  if (typeof value !== "object" || value === null || ArrayBuffer.isView(value)) return value;
  return new Proxy(value, {
    get: (_, name) => (typeof value[name] === "function" ? wrap(value[name].bind(value)) : value[name]),
  });
}

/**
 * Starts the whole core on an engine of its own, with a session open through a relay. All of it ends with the test.
 * `launch` replaces the world's `core`, `session` and `user`.
 */
export async function openWorld(starting = startPracticeServer(), engineOptions = {}) {
  const [engine, server] = await Promise.all([startEngine(engineOptions), starting]);
  const relay = await startRelay({ port: server.port });
  const [folder, picked, downloads] = await Promise.all(
    [server.home, engine.scratch, engine.scratch].map((parent) => mkdtemp(`${parent}/files-`)),
  );
  const device = new FakeDeviceFiles(downloads);
  const secrets = new FakeSecureDevice();
  const prompts = [];
  let stored = new Map();

  function startApp(client) {
    const life = new AbortController();
    const keyValue = Object.assign(new MemoryKeyValue(), { entries: stored });
    const transport = createNativeTransport(untilAborted(life.signal, client.call));
    const core = createTestCore({ transport, keyValue, secrets, files: untilAborted(life.signal, device) });
    core.prompts.state.subscribe(({ waiting }) => prompts.push(...waiting.map(({ kind }) => kind)));
    function end() {
      stored = new Map(stored);
      life.abort();
      client.close();
    }
    return { core, end };
  }

  let app = startApp(engine.client);
  const { core } = app;
  onTestFinished(async () => {
    app.core.sessions.closeAll();
    await Promise.all([engine.stop(), relay.stop().then(server.stop)]);
  });

  const host = await addServerHost(core, server, { port: relay.port });
  // A first call, so that the engine's own socket is counted.
  await engine.call("");
  const atStart = await engine.stats();
  const session = core.sessions.open(host);
  await reaches(session, "open");
  const { user } = core.files.of(session);

  /** Resolves with the `count` transfers that `start` sets going, by path, once they have all ended. */
  function transfer(count, start) {
    return new Promise((resolve) => {
      const ended = [];
      const unsubscribe = app.core.transfers.ended.subscribe((one) => {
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

  const world = {
    ...{ engine, server, relay, core, host, session, user, folder, transfer, pick, prompts, device },
    /** This is called with each new core before it starts anything, as the screens would be. */
    onLaunch: (_core) => {},
    /** Ends the app as the system does: it gets no warning, and can store, send and delete nothing more. */
    endApp: () => app.end(),
    async launch() {
      app = startApp(engine.openClient());
      world.onLaunch(app.core);
      await app.core.lock.check();
      world.core = app.core;
      [world.session] = app.core.sessions.all();
      world.user = app.core.files.of(world.session).user;
    },
    /** Replaces any file of that name. */
    async upload(name, bytes) {
      const file = await pick(name, bytes);
      const ask = async (question) => question === "exists" || expect.unreachable(question);
      return (await transfer(1, () => app.core.transfers.upload(world.user, folder, [file], ask)))[0];
    },
    download: async (name) =>
      (
        await transfer(1, () => app.core.transfers.download(world.user, [{ path: `${folder}/${name}`, size: null }]))
      )[0],
    retry: async ({ id }) => (await transfer(1, () => app.core.transfers.retry(id)))[0],
    /** Where a finished download is on the device. */
    pathOf: ({ id }) => app.core.transfers.share(id).then(() => device.shared.pop()),
    async edit(name) {
      app.core.editor.close(app.core.editor.state.getState().file);
      const file = app.core.editor.open(world.user, `${folder}/${name}`);
      expect(await until(file.state, ({ busy }) => !busy)).toMatchObject({ version: 1 });
      return file;
    },
    onServer: () => readdir(folder),
    onDevice: () => readdir(downloads),
    staged: async () => (await readdir(server.home, { recursive: true })).filter((name) => name.includes(".whelk-")),
    /** Closes every tab, and waits for both ends to be as they were before the first connection. */
    async expectNothingLeft() {
      app.core.sessions.closeAll();
      for (const kind of ["goroutines", "descriptors"]) {
        await expect
          .poll(async () => (await engine.stats())[kind], { message: kind })
          .toBeLessThanOrEqual(atStart[kind]);
      }
      await expect.poll(server.connectionCount).toBe(0);
    },
  };
  return world;
}
