import { expect, onTestFinished, test } from "vitest";
import { createTestCore } from "../fakes/core";
import { FakeTerminalPage } from "../fakes/terminal-page";
import { addServerHost, startEngine, startOpenSsh } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";
import { startPrivateMachine } from "../harness/private-machine";

const engine = await forFile(startEngine());
const DEBIAN = { AcceptEnv: "LANG LC_*", VersionAddendum: "Debian" };

async function expectUtf8(server, fields = {}) {
  const core = createTestCore({ transport: engine.transport });
  const session = core.sessions.open(await addServerHost(core, server, fields));
  onTestFinished(() => (session.isInTmux ? session.endTmux() : session.disconnect()));
  const page = new FakeTerminalPage(session.terminal);
  await expect.poll(() => page.output).toMatch(/[$#] /);
  session.terminal.type(`echo "$(printf Grüß\x7fn | od -An -tx1 | tr -d ' ') LANG=$LANG."\r`);
  await expect.poll(() => page.output).toMatch(/4772c3bc6e LANG=.*\./);
  expect(page.output).not.toContain("warning");
  return page.output;
}

test("Backspace deletes a whole character where the server sets no locale", async () => {
  const machine = await forTest(startPrivateMachine({ config: DEBIAN }));
  expect(await expectUtf8(machine)).toContain("LANG=C.UTF-8.");
});

test("the locale that a server sets stays", async () => {
  const machine = await forTest(startPrivateMachine({ config: DEBIAN }));
  await machine.asRoot(`
    echo LANG=C.utf8 >/etc/locale.conf
    echo 'session required pam_env.so conffile=/dev/null envfile=/etc/locale.conf' >>/etc/pam.d/sshd`);
  expect(await expectUtf8(machine)).toContain("LANG=C.utf8.");
});

test("a shell in tmux gets UTF-8 even from a server that takes no variables", async () => {
  const server = await forTest(startOpenSsh({ env: { LANG: "" } }));
  expect(await expectUtf8(server, { resumeWithTmux: true })).toContain("LANG=.");
});
