import { mkdtemp, writeFile } from "node:fs/promises";
import { expect, onTestFinished } from "vitest";
import { baseName, parentPath } from "~/ssh/remote-path";
import { uploadJob } from "~/transfers/upload";
import { createTestCore, reaches } from "../fakes/core";
import { FakeDeviceFiles } from "../fakes/device-files";
import { addServerHost } from "../harness";
import { forTest } from "../harness/lifetimes";

/**
 * Opens a session on the server that is `starting`, with the two ways to save.
 * Every question is answered yes, and noted unless it is `exists`.
 */
export async function connectForSaving(engine, starting) {
  const server = await forTest(starting);
  const device = new FakeDeviceFiles(engine.scratch);
  const core = createTestCore({ transport: engine.transport, files: device });
  const session = core.sessions.open(await addServerHost(core, server));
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
    await uploadJob(core.saves, parentPath(path), picked, ask).run(browser.access, onProgress, signal);
  }

  return { server, core, browser, asked, edit, upload };
}
