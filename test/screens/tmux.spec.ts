import { writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "./support";

test("tmux's sessions and history", async ({ openSamples, page, practice, stage, ui, scene }) => {
  const terminal = ui.terminal();
  async function scrollBack() {
    await page.locator("iframe").filter({ visible: true }).hover();
    await page.mouse.wheel(0, -600);
  }
  const steps = [
    "tmux new -d -s deploy -n logs 'seq -f \"request %g served\" 400; sleep 120' ';' neww -n vim 'sleep 120'",
    "tmux new -d -s 'a database migration that has a very long name' -n psql 'sleep 120'",
  ];
  await writeFile(path.join(practice.home, "start"), `${steps.join("\n")}\necho all started`);
  await openSamples();
  await ui.connect();
  await ui.tool("toolbar.menu");
  await ui.choose("tmux.title");
  await scene("none", ui.heading("tmux.none"));
  await ui.dismiss();

  await terminal.run("sh start");
  await terminal.expectText("all started");
  await ui.tool("toolbar.menu");
  await ui.choose("tmux.title");
  await ui.choose("0: logs");
  await page.getByRole("tab", { name: `web-01 (2), ${ui.t("session.states.open")}` }).waitFor();
  await terminal.expectText("request 400 served");
  await scrollBack();
  await scene("history", ui.text("tmux.history.shown"));
  await ui.press("tmux.history.shown");
  await expect(ui.text("tmux.history.shown")).toBeHidden();

  await ui.tool("toolbar.menu");
  await ui.choose("tmux.title");
  await scene("sessions", ui.text("tmux.shownHere"));
  await ui.choose("1: vim");
  await terminal.expectText("1:vim*");
  stage.fail("program.start", "connectionLost");
  await scrollBack();
  await scene("history-failed", ui.text("tmux.history.failed"));
});

test("a program's copy", async ({ openSamples, ui, scene }) => {
  await openSamples();
  await ui.connect();
  const data = btoa("kubectl rollout restart deployment/web --namespace production");
  await ui.terminal().run(String.raw`clear; printf '\033]52;c;${data}\a'`);
  await scene("copy-request", ui.control("programs.copy.always"));
});
