import { execFileSync } from "node:child_process";
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";
import { followShell, insertPaths, openTerminalIn, typedPaths } from "~/files/terminal-paths";
import { toRemotePath } from "~/ssh/remote-path";
import { sendToTerminal } from "~/transfers/send-to-terminal";
import { findProgram } from "../../scripts/lib/programs";
import { createTestCore, reaches } from "../fakes/core";
import { FakeDeviceFiles } from "../fakes/device-files";
import { FakeTerminalPage } from "../fakes/terminal-page";
import { addServerHost, startEngine, startOpenSsh } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";

const engine = await forFile(startEngine());
const AWKWARD = `it's "100%" $(touch x) #(touch y) \\ !! 海;`;

async function connect(host = {}) {
  const server = await forTest(startOpenSsh());
  const device = new FakeDeviceFiles(engine.scratch);
  const core = createTestCore({ transport: engine.transport, files: device });
  const session = core.sessions.open(await addServerHost(core, server, host));
  onTestFinished(async () => {
    if (session.isInTmux) await session.endTmux();
    core.sessions.closeAll();
  });
  await untilShellAnswers(session);
  const written = (name) => expect.poll(() => readFileSync(`${server.home}/${name}`, "utf8"));
  return { core, device, session, written, home: server.home, browser: core.files.of(session) };
}

async function untilShellAnswers(session) {
  const page = new FakeTerminalPage(session.terminal);
  await reaches(session, "open");
  if (session.isInTmux) await expect.poll(() => page.output).toContain("[whelk-");
  session.terminal.send("expr 5000 + 4321\r");
  await expect.poll(() => page.output).toContain("9321");
}

test.each(["sh", "bash", "zsh", "fish"])("an inserted path stays text in %s", (shell) => {
  const name = fc.string({ unit: fc.constantFrom(..."a '\"\\$`!*?;&|<>(){}[]#~%=^海") });
  const paths = fc.sample(name, { seed: 1, numRuns: 300 }).map((each) => `/${each}`);
  const script = `printf '%s\\n' ${typedPaths(paths.map(toRemotePath))}`;
  const printed = execFileSync(findProgram(shell, shell), ["-c", script], { cwd: engine.scratch, encoding: "utf8" });
  expect(printed.split("\n")).toEqual([...paths, ""]);
});

test.each(["/a\nreboot", "/a\tb", "/a\x1b[201~", "/caf%E9", "/C:/a&calc"])("%j is not typed", (path) => {
  expect(() => typedPaths([path])).toThrow("pathNotTypable");
});

test.each([false, true])("a terminal opens in any folder, and Files follows it (tmux: %s)", async (resumeWithTmux) => {
  const { core, session, browser, home, written } = await connect({ resumeWithTmux });
  const folder = `${home}/${AWKWARD}`;
  mkdirSync(folder);
  const shown = async () => (await followShell(session, browser), browser.state.getState().folder);
  const tell = (host, path) => session.terminal.signals.noteOutput(btoa(`\x1b]7;file://${host}${encodeURI(path)}\x07`));
  browser.open("/usr");
  tell("web", home);
  expect(await shown()).toBe("/usr");

  const tab = await openTerminalIn(core.sessions, session, browser, toRemotePath(folder));
  expect(tab === session).toBe(resumeWithTmux);
  if (tab !== session) await untilShellAnswers(tab);
  tab.terminal.send("pwd >");
  insertPaths(tab, [`${home}/the folder`]);
  tab.terminal.send("\r");
  await written("the folder").toBe(`${folder}\n`);
  expect(readdirSync(folder)).toEqual([]);

  if (!resumeWithTmux) tell("web", folder);
  expect(await shown()).toBe(toRemotePath(folder));
  browser.open("/usr");
  expect(await shown()).toBe("/usr");
  tell("another-host", "/etc");
  expect(await shown()).toBe("/usr");
  await expect(openTerminalIn(core.sessions, session, browser, `${home}/gone`)).rejects.toThrow("notInShell");
});

test("a sent file replaces nothing, and its path is typed unless the terminal has moved on", async () => {
  const { core, device, session, browser, home, written } = await connect();
  const mayInsertLate = vi.fn();
  async function send(text, meanwhile = () => {}) {
    device.toPick = [`${engine.scratch}/my photo.jpg`];
    writeFileSync(device.toPick[0], text);
    const files = await device.pick();
    const sending = sendToTerminal(core.transfers, { session, access: browser.user, files, mayInsertLate });
    meanwhile();
    await sending;
  }

  await send("first", () => session.terminal.type("\r"));
  expect(mayInsertLate.mock.calls).toEqual([[[`${home}/whelk-uploads/my photo.jpg`]]]);
  session.terminal.send("cat ");
  await send("second");
  session.terminal.send(">seen\r");
  await written("seen").toBe("second");
  await written("whelk-uploads/my photo.jpg").toBe("first");
  expect(statSync(`${home}/whelk-uploads`).mode & 0o777).toBe(0o700);
});
