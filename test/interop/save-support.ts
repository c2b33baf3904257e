import { mkdtemp, writeFile } from "node:fs/promises";
import { expect, onTestFinished } from "vitest";
import { baseName } from "~/ssh/remote-path";
import { uploadFile } from "~/transfers/upload-file";
import { createTestCore, reaches } from "../fakes/core";
import { FakeDeviceFiles } from "../fakes/device-files";
import { addServerHost, startRelay } from "../harness";
import { forTest } from "../harness/lifetimes";

/**
 * Opens a session on the server that is `starting`, over `link` if that is given, with the two ways to save.
 * Every question is answered yes, and noted unless it is `exists`.
 */
export async function connectForSaving(engine, starting, link) {
  const server = await forTest(starting);
  const relay = link && (await forTest(startRelay({ port: server.port, ...link })));
  const device = new FakeDeviceFiles(engine.scratch);
  const core = createTestCore({ transport: engine.transport, files: device });
  const session = core.sessions.open(await addServerHost(core, server, { port: (relay ?? server).port }));
  onTestFinished(() => core.sessions.close(session));
  await reaches(session, "open");
  const browser = core.files.of(session);
  const asked = [];
  const ask = async (question) => (question === "exists" || asked.push(question), true);

  async function edit(path, text, meanwhile = async () => {}) {
    const file = core.editor.open(browser.access, path);
    await file.whenIdle();
    file.edit(1, [[0, file.text.length, text]]);
    await meanwhile(file);
    await file.save(ask);
    expect(file.state.getState()).toMatchObject({ version: 1, failure: undefined, dirty: false });
  }

  async function upload(path, contents, { onProgress = () => {}, signal = new AbortController().signal } = {}) {
    const source = `${await mkdtemp(`${engine.scratch}/upload-`)}/${baseName(path)}`;
    await writeFile(source, contents);
    device.toPick = [source];
    const [picked] = await device.pick();
    const cached = device.reopen(await picked.keep()).at("");
    const attempt = { access: browser.access, signal, report: onProgress, stored: { save() {} }, progress: {} };
    await uploadFile(core.saves, { source: cached, size: picked.size, path, resumeKey: source, ask }, attempt);
  }

  return { server, relay, core, browser, asked, edit, upload };
}
