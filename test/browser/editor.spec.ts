import { readFile, writeFile } from "node:fs/promises";
import { editorOf } from "./editor-driver";
import { filesOf } from "./files-driver";
import { expect, test } from "./support";

async function openFile({ app, page, practice }, text: string) {
  const path = `${practice.home}/app.conf`;
  await writeFile(path, text);
  await app.openSession();
  await filesOf(page).show();
  const editor = editorOf(page);
  await editor.open("app.conf");
  return { editor, path, onServer: () => readFile(path, "utf8") };
}

test("typing in a file of mixed line endings changes no other byte", async ({ app, page, practice }) => {
  const original = "\ufeff\tdos \r\nunix\nlone\rcr\r\njoin\r\ned\nlast";
  const { editor, onServer } = await openFile({ app, page, practice }, original);

  await editor.frame.locator(".cm-line", { hasText: "dos" }).click();
  await editor.press({ text: "1" }, "Enter", { text: "2" }, "ArrowRight", "End", "Enter", { text: "3" });
  await editor.press("ArrowDown", "End", { text: "4" }, "ArrowDown", "ArrowDown", "Home", "Backspace");
  await editor.save();
  expect(await onServer()).toBe("\ufeff\tdos 1\r\n\t2\r\nunix\n3\nlone\rcr4\r\njoined\nlast");

  await editor.press(...Array(10).fill("ControlOrMeta+z"));
  await expect(app.button("Undo")).toBeDisabled();
  await app.button("Redo").click();
  await expect(editor.field).toContainText("dos 1");
  await app.button("Undo").click();
  await expect(app.button("Undo")).toBeDisabled();
  await editor.save();
  expect(await onServer()).toBe(original);
});

test("the text outlasts a killed page, a dead server and a change there", async ({ app, page, practice }) => {
  const { editor, path, onServer } = await openFile({ app, page, practice }, "old\n");
  await editor.press({ text: "my " });
  await editor.close();
  await app.button("Keep editing").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await editor.kill();
  await editor.press({ text: "own " });
  await expect(editor.field).toContainText("my own old");

  await practice.shutDown();
  await app.button("Save").click();
  await expect(page.getByText("The save did not finish")).toBeVisible();
  await writeFile(path, "OLD\n");
  await practice.restart();
  await expect(page.getByRole("alert").filter({ hasText: "Reconnecting" })).toBeHidden();

  await app.button("Retry").click();
  await expect(page.getByRole("alert")).toContainText("File changed on the server");
  await expect(editor.frame.locator(".diff-removed, .diff-added")).toHaveText(["OLD", "my own old"]);
  expect(await onServer()).toBe("OLD\n");
  await app.button("Overwrite").click();
  await expect.poll(onServer).toBe("my own old\n");
});

test("searches, jumps and saves in a file of 1 MB", async ({ app, page, practice }) => {
  const lines = Array.from({ length: 16_384 }, (_, index) => `host[${index + 1}] = `.padEnd(63, "x"));
  const { editor, onServer } = await openFile({ app, page, practice }, lines.join("\n"));

  await app.button("Search").click();
  await page.getByRole("searchbox", { name: "Search in file" }).fill("HOST[1600");
  await expect(page.getByText("1/11")).toBeVisible();
  await app.button("Previous match").click();
  await expect(page.getByText("11/11")).toBeVisible();
  await expect(editor.frame.locator(".cm-line", { hasText: "host[16009]" })).toBeInViewport();
  await app.button("Close search").click();

  await page.getByRole("switch", { name: "Wrap lines" }).click();
  await expect(editor.field).toHaveCSS("white-space", "pre");
  await app.button("Go to line").click();
  await filesOf(page).type("Line number", "9000");
  await expect(editor.frame.locator(".cm-activeLineGutter")).toHaveText("9000");
  await page.keyboard.type("#");
  await editor.save();
  expect((await onServer()) === lines.with(8999, `#${lines[8999]}`).join("\n")).toBe(true);
});

test("unsaved text outlasts the app, and a change on the server is still noticed", async ({ app, page, practice }) => {
  const { editor, path, onServer } = await openFile({ app, page, practice }, "old\n");
  const hasDraft = () => page.evaluate(() => Object.keys(localStorage).some((key) => key.includes("draft/")));
  await editor.press({ text: "#" });
  await expect.poll(hasDraft).toBe(true);
  await writeFile(path, "OLD\n");

  await page.reload({ waitUntil: "commit" });
  await page.getByRole("dialog").getByRole("button", { name: "Keep editing" }).click();
  await expect(editor.field).toContainText("#old");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await app.button("Save").click();
  await app.button("Overwrite").click();
  await expect.poll(onServer).toBe("#old\n");
  await expect.poll(hasDraft).toBe(false);
  await app.button("Back").click();
  await expect(app.button("Folder menu")).toBeVisible();
});

test("an edit is reviewed, waits during a visit to the terminal, and is undone when its check fails", async ({
  app,
  page,
  practice,
}) => {
  const { editor, onServer } = await openFile({ app, page, practice }, "port 80\n");
  await editor.choose("Check command");
  await page.getByRole("textbox", { name: "Command" }).fill('! grep -Hn bad "$FILE"');
  await app.button("Set and run now").click();
  await expect(page.getByRole("alert")).toContainText("Check passed");

  await editor.press({ text: "bad " });
  await editor.choose("Review changes");
  await expect(editor.frame.locator(".diff-word")).toHaveText(["bad "]);
  await editor.close();
  await app.button("Go to terminal").click();
  await expect(page.locator('iframe[title="Editor"]')).toHaveCount(0);
  await page.getByRole("link", { name: "Back to app.conf, Unsaved" }).click();
  await app.button("Undo").click();
  await app.button("Redo").click();
  await expect(editor.field).toContainText("bad port 80");

  await editor.save();
  await expect(page.getByRole("region", { name: "Output of the check" })).toContainText("app.conf:1:bad port 80");
  await app.button("Undo save").click();
  await expect(page.getByText("Server's version passed")).toBeVisible();
  expect(await onServer()).toBe("port 80\n");
  await expect(editor.field).toContainText("bad port 80");
});
