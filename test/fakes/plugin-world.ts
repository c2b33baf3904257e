import { onTestFinished, vi } from "vitest";
import { createTestCore, reaches } from "./core";
import { FakeHostPage, installPlugin, pluginText } from "./plugins";

export const settle = () => vi.advanceTimersByTimeAsync(0);

/** A core on fake timers, with an open session in front and a fake host page. */
export async function createPluginWorld() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const core = createTestCore();
  const server = core.services.transport.addServer("web.test:22", { signIn: [{ password: "pw" }] });
  core.answerPrompts({ hostKey: () => true });
  const session = core.sessions.open(await core.addHost({ password: "pw" }));
  core.workspace.show(session);
  await reaches(session, "open");
  await settle();
  const page = new FakeHostPage(core.plugins);

  /** Installs a plugin, and returns the Worker that loads it. */
  async function install(manifest = {}) {
    await installPlugin(core, pluginText("", manifest));
    await settle();
    return page.workers.at(-1);
  }

  /** Chooses a loaded plugin's command, and returns its Worker. */
  async function choose(id = "test.probe") {
    const outcome = core.plugins.runCommand(id, "Go", session);
    await settle();
    return Object.assign(page.workers.at(-1), { outcome });
  }

  async function load(manifest = {}) {
    (await install(manifest)).send({ type: "done", commands: ["Go"] });
    await settle();
  }

  /** Installs and loads a plugin, and returns the Worker that runs its command. */
  async function start(manifest = {}) {
    await load(manifest);
    return choose(core.store.plugins.all().at(-1).id);
  }

  const log = (id = "test.probe") =>
    core.plugins.installed.logs
      .of(id)
      .getState()
      .map((entry) => entry.event);

  return { core, session, shell: server.shell, page, install, load, choose, start, log };
}

/** Resolves with the app's reply, or with undefined if it sends none. */
export async function call(worker, method, ...args) {
  worker.send({ type: "call", id: 7, method, args });
  await settle();
  return worker.replies.pop();
}
