import { readFile } from "node:fs/promises";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { findProgram } from "../../scripts/lib/programs";
import { createTestCore, reaches } from "../fakes/core";
import { FakeTerminalPage } from "../fakes/terminal-page";
import { openWorld } from "../faults/world";
import { addServerHost, startEngine, startOpenSsh, startRelay } from "../harness";
import { forTest } from "../harness/lifetimes";

test("an edit in vim inside tmux survives a cut link", async () => {
  findProgram("tmux", "tmux");
  findProgram("Vim", "vim");
  const [engine, server] = await Promise.all([forTest(startEngine()), forTest(startOpenSsh())]);
  const relay = await forTest(startRelay({ port: server.port }));

  const core = createTestCore({ transport: engine.transport });
  const session = core.sessions.open(await addServerHost(core, server, { port: relay.port, resumeWithTmux: true }));
  onTestFinished(() => session.connection.ssh?.exec("tmux kill-server"));
  const page = new FakeTerminalPage(session.terminal);
  const shows = (text) => expect.poll(() => page.output).toContain(text);
  await reaches(session, "open");
  await shows("[whelk-");

  session.terminal.send("vim --clean -n notes.txt\r");
  await shows("[New");
  session.terminal.send("ibefore the cut");
  await shows("before the cut");

  relay.cut();
  await reaches(session, "reconnecting");
  session.terminal.send(" typed into the void");
  page.entries.length = 0;
  relay.restore();
  await reaches(session, "open");
  await shows("before the cut");

  session.terminal.send(", and after it\x0f:wq\r");
  await expect.poll(() => readFile(path.join(server.home, "notes.txt"), "utf8")).toBe("before the cut, and after it\n");
});

test("detaching leaves the tmux session for the next tab, and ending it does not", async () => {
  const [engine, server] = await Promise.all([forTest(startEngine()), forTest(startOpenSsh())]);
  const core = createTestCore({ transport: engine.transport });
  const session = core.sessions.open(await addServerHost(core, server, { resumeWithTmux: true }));
  const found = [];
  for (const leave of ["disconnect", "endTmux", "endTmux"]) {
    const page = new FakeTerminalPage(session.terminal);
    page.entries.length = 0;
    session.connect();
    await expect.poll(() => page.output).toContain("[whelk-");
    found.push(session.shell.tmux);
    await session[leave]();
    await expect.poll(server.connectionCount).toBe(0);
  }
  expect(found).toEqual(["new", "reattached", "new"]);
});

test("a tmux that cannot start gives a plain shell, and says so", async () => {
  const env = { TMUX: "/no/such/folder/socket,1,0" };
  const [engine, server] = await Promise.all([forTest(startEngine()), forTest(startOpenSsh({ env }))]);
  const core = createTestCore({ transport: engine.transport });
  const session = core.sessions.open(await addServerHost(core, server, { resumeWithTmux: true }));
  onTestFinished(() => session.disconnect());
  const page = new FakeTerminalPage(session.terminal);

  await expect.poll(() => session.notice.getState()).toBe("tmuxFailed");
  session.terminal.send("echo $((6 * 7))-ok\r");
  await expect.poll(() => page.output).toContain("42-ok");
});

test("after the app's end, each tab returns to its own tmux session", async () => {
  findProgram("tmux", "tmux");
  const world = await openWorld(startOpenSsh());
  world.core.sessions.closeAll();
  world.core.store.hosts.update(world.host.id, { resumeWithTmux: true });
  async function run(session, command, output) {
    const page = new FakeTerminalPage(session.terminal);
    await expect.poll(() => page.output).toContain("[whelk-");
    session.terminal.send(`${command}\r`);
    await expect.poll(() => page.output).toContain(output);
  }

  try {
    const tabs = [1, 2, 3].map(() => world.core.sessions.open(world.host));
    await Promise.all(tabs.map((tab) => run(tab, `tab=${tab.number}; echo set-$tab`, `set-${tab.number}`)));
    world.core.sessions.close(tabs[0]);
    world.endApp();
    await world.launch();

    const restored = world.core.sessions.all();
    expect(restored.map(({ number }) => number)).toEqual([2, 3]);
    await Promise.all(restored.map((tab) => run(tab, "echo still-$tab", `still-${tab.number}`)));
  } finally {
    await world.core.sessions.all()[0]?.connection.exec("tmux kill-server");
  }
});
