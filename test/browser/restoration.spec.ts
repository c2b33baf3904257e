import { randomUUID } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { freePort } from "../harness";
import { startWebServer } from "../harness/web-server";
import { filesOf } from "./files-driver";
import { expect, test } from "./support";
import { terminalOf } from "./terminal-driver";

test.use({ viewport: { width: 1100, height: 800 }, practiceOptions: { recordInput: true } });

test("an ended app opens on the same panes, folder and tunnel, and runs no startup snippet", async ({
  app,
  page,
  practice,
}) => {
  const [site, bindPort, id] = [await startWebServer("Behind the tunnel"), await freePort(), randomUUID()];
  const [files, terminal] = [filesOf(page), terminalOf(page)];
  const visit = () => fetch(`http://127.0.0.1:${bindPort}`).then((response) => response.text(), String);
  mkdirSync(`${practice.home}/archive`);
  writeFileSync(`${practice.home}/archive/kept.txt`, "");
  await app.openSession({
    hosts: [{ startupSnippetId: id }],
    snippets: [{ id, body: "echo begun $((6 * 7))" }],
    tunnels: [{ bindPort, destPort: site.port, autoStart: true }],
    settings: { layout: "splitH" },
  });
  await terminal.expectText("begun 42");
  await files.row("archive").click();
  await expect(files.row("kept.txt")).toBeVisible();

  // A phone starts the app at Hosts, and a reload starts it at the Session screen.
  for (const relaunch of [() => page.goto("/"), () => page.reload()]) {
    await relaunch();
    await expect(files.row("kept.txt")).toBeVisible();
    await terminal.run("sleep 0.5; echo back $((1 + 1))");
    await terminal.expectText("back 2");
    await expect.poll(visit).toContain("Behind the tunnel");
  }
  expect(String(practice.input()).match(/begun/g)).toHaveLength(1);

  await app.button("Back").click();
  await expect(app.hostRow()).toBeVisible();
  await site.stop();
});

test("a restored tab waits for App lock", async ({ app, page, practice }) => {
  let fingerPasses = true;
  page.on("dialog", (dialog) => (fingerPasses ? dialog.accept() : dialog.dismiss()));
  await app.openSession({ prepare: ({ lock }) => lock.turnOn("four quite unrelated words", { prompt: "Unlock" }) });

  fingerPasses = false;
  await page.goto("/");
  await app.button("Unlock").click();
  await expect.poll(practice.connectionCount).toBe(0);
  expect(practice.eventsOf("connect")).toHaveLength(1);

  fingerPasses = true;
  await app.button("Unlock").click();
  await expect(page.getByRole("tab", { name: "Practice, Connected", selected: true })).toBeVisible();
});
