import { randomUUID } from "node:crypto";
import { appendFile, chmod, writeFile } from "node:fs/promises";
import { test } from "./support";
import { HOME } from "./support/stage";

test("editing", async ({ openSamples, page, practice, stage, ui, scene }) => {
  await openSamples();
  await ui.connect();
  await ui.tool("session.views.files");
  await ui.press("latest.log");
  await ui.choose("files.openInEditor");
  await scene("too-large", ui.heading("editor.refused.tooLarge.title"));
  await ui.press("common.back");

  stage.fail("sftp.readFile", "connectionLost");
  await ui.press("nginx.conf");
  await ui.choose("files.openInEditor");
  await scene("not-opened", ui.text("editor.failed.open"));
  stage.hold("sftp.readFile");
  await ui.press("common.retry");
  await scene("opening", ui.heading("editor.opening"));
  stage.mend();
  await ui.editor.getByText("worker_processes").click();
  await page.keyboard.press("End");
  await page.keyboard.insertText(" # per core");
  await scene("text", ui.control("editor.undo"));
  await ui.press("common.moreFor", { name: "nginx.conf" });
  await scene("menu", ui.control("editor.copyAll"));
  await ui.choose("editor.review.title");
  await ui.text("editor.review.compared").waitFor();
  await scene("review", ui.editor.locator(".diff-added"));
  await ui.press("common.discard.cancel");
  await ui.press("editor.aside.toTerminal");
  await scene("set-aside", ui.control("common.closeNamed", { name: "nginx.conf" }));
  await page.getByRole("link", { name: "nginx.conf" }).click();
  await ui.press("common.search");
  await page.getByRole("searchbox").fill("proxy_pass");
  await scene("search", page.getByText("1/4"));
  await ui.press("editor.search.close");

  stage.fail("sftp.writeFile", "remoteDiskFull");
  await ui.press("common.save");
  await scene("not-saved", ui.text("editor.failed.save"));
  stage.mend();
  await appendFile(`${practice.home}/nginx.conf`, "# theirs\n");
  await ui.press("common.retry");
  await ui.editor.locator(".diff-added").waitFor();
  await scene("changed", ui.text("editor.review.conflict"));
  await appendFile(`${practice.home}/nginx.conf`, "# more\n");
  await ui.press("editor.ask.changed.confirm");
  await scene("changed-again", ui.heading("editor.ask.changed.title"));
  await chmod(`${practice.home}/nginx.conf`, 0o444);
  await ui.choose("editor.ask.changed.confirm");
  await scene("read-only", ui.heading("editor.ask.readOnly.title"));

  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes("draft/")));
  await page.goto(new URL("/", page.url()).href);
  await scene("draft-offer", ui.control("editor.draft.later"));
  await ui.press("editor.draft.later");
  await ui.tool("session.views.files");
  await scene("draft", ui.control("common.discard.confirm"));
});

test("checking and encodings", async ({ openSamples, page, practice, ui, scene }) => {
  await openSamples();
  await writeFile(`${practice.home}/nginx.conf`, "# Café München\nuser www-data;\nworker_processes auto;\n", "latin1");
  await writeFile(
    `${practice.home}/.check`,
    `! grep -q 'auto;;' "$FILE" || { echo 'nginx: [emerg] unexpected ";" in /etc/nginx/nginx.conf:3'; exit 1; }`,
  );
  await ui.connect();
  await ui.tool("session.views.files");
  await ui.press("nginx.conf");
  await ui.choose("files.openInEditor");
  await scene("not-utf-8", ui.heading("editor.refused.notUtf8.title"));
  await ui.press("editor.encoding.openAs");
  await scene("open-as", ui.heading("editor.encoding.openAs"));
  await page.getByText("Shift-JIS").click();
  await scene("inexact", ui.text("editor.encoding.readOnly"));
  await ui.press("editor.encoding.openAs");
  await page.getByText("Windows-1252").click();
  await ui.editor.getByText("Café").waitFor();
  await ui.editor.getByText("worker_processes").click();
  await page.keyboard.press("End");
  await page.keyboard.insertText(";ł");
  await ui.press("common.save");
  await scene("missing-character", ui.text("editor.encoding.notSaved"));
  await ui.editor.getByText("worker_processes").click();
  await page.keyboard.press("End");
  await page.keyboard.press("Backspace");

  await ui.press("common.moreFor", { name: "nginx.conf" });
  await ui.choose("editor.check.title");
  await scene("check-command", ui.control("editor.check.confirm"));
  await page.getByRole("dialog").getByRole("textbox").fill("sh .check");
  await ui.choose("editor.check.confirm");
  await ui.text("editor.check.serverPassed").waitFor();
  await ui.press("common.save");
  await scene("check-failed", ui.text("editor.check.states.failed"));
  await ui.press("editor.undoSave.short");
  await scene("undone", ui.text("editor.check.serverPassed"));
});

test("an interrupted save", async ({ openSamples, ui, scene }) => {
  await openSamples({
    prepare({ store }) {
      const atRisk = { target: `${HOME}/nginx.conf`, how: "overwritten" as const };
      const paths = { temporary: `${HOME}/.whelk-4f1c9a27be03.new`, backup: `${HOME}/.whelk-4f1c9a27be03.old` };
      const record = { id: randomUUID(), hostId: store.hosts.all()[0].id, origin: "", asRoot: true, ...paths, atRisk };
      store.stagingFolders.put(record);
    },
  });
  await ui.connect();
  await ui.tool("session.views.files");
  await ui.control("backups").waitFor();
  await scene("interrupted", ui.control("editor.interrupted.restore"));
});
