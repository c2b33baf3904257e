import { expect, test } from "vitest";
import { createTestCore, reaches } from "../../test/fakes/core";

test("every connection is interactive while a live terminal is in view, and only then", async () => {
  const core = createTestCore();
  core.answerPrompts({ hostKey: () => true });
  async function open(host) {
    core.services.transport.addServer(`${host}:22`, { signIn: [{ password: "pw" }] });
    const session = core.sessions.open(await core.addHost({ host, password: "pw" }));
    await reaches(session, "open");
    return session;
  }

  const first = await open("first.test");
  expect(first.connection.ssh.interactive).toBe(false);
  first.terminal.setVisible(true);
  const second = await open("second.test");
  expect([first, second].map(({ connection }) => connection.ssh.interactive)).toEqual([true, true]);

  first.terminal.setVisible(false);
  expect(second.connection.ssh.interactive).toBe(false);
  first.terminal.setVisible(true);
  first.disconnect();
  expect(second.connection.ssh.interactive).toBe(false);
});
