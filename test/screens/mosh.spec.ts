import { expect, test } from "./support";

test("a Mosh tab through a silence", async ({ openSamples, page, practice, stage, ui, scene }) => {
  const { mosh } = stage;
  const terminal = ui.terminal();
  await page.clock.install();
  await openSamples({ changes: { "web-01": { useMosh: true } } });
  await ui.connect();
  await expect.poll(() => mosh.size.cols).not.toBe(80);
  mosh.print(
    "\x1b[32mdeploy@web-01\x1b[0m:~$ uptime\r\n 09:41:07 up 12 days,  1 user\r\n\x1b[32mdeploy@web-01\x1b[0m:~$ ",
  );
  await terminal.expectText("12 days");
  await terminal.run("ls");
  await expect.poll(() => mosh.input).toBe("ls\r");

  mosh.drops = () => true;
  await terminal.run("reboot");
  stage.fail("connect", "unreachable");
  await practice.shutDown();
  await page.clock.runFor(42_000);
  await scene("silent", ui.text("mosh.typingPaused"));
  await ui.text("mosh.typingPaused").click();
  await scene("new-shell", ui.heading("errors.stalled"));
  await ui.dismiss();

  mosh.drops = () => false;
  await scene("keys-dropped", ui.text("mosh.keysDropped"));
  expect(mosh.input).toBe("ls\r");
  await ui.tool("session.views.files");
  await scene("files-without-ssh", ui.text("mosh.sshDown"));
});

test("a tab that falls back to SSH", async ({ openSamples, stage, ui, scene }) => {
  stage.mosh.drops = () => true;
  await openSamples({ changes: { "web-01": { useMosh: true } } });
  await ui.connect();
  await scene("fallback", ui.text("session.notices.moshNoUdp"));
});
