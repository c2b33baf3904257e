import { readFile, writeFile } from "node:fs/promises";
import { editorOf } from "../editor-driver";
import { filesOf } from "../files-driver";
import { expect, test } from "../support";

test("7. SFTP edit", async ({ app, page, practice }) => {
  const text = "retries = 3 # ok\n".repeat(120);
  await writeFile(`${practice.home}/app.conf`, text);
  await app.openSession();
  await filesOf(page).show();

  const editor = editorOf(page);
  await editor.open("app.conf");
  await editor.press({ text: "debug = true" }, "Enter");
  await editor.save();
  await editor.close();

  await editor.open("app.conf");
  await expect(editor.field).toContainText("debug = true");
  expect(await readFile(`${practice.home}/app.conf`, "utf8")).toBe(`debug = true\n${text}`);
});

test("8. Large file refused", async ({ app, page, practice }) => {
  const log = Buffer.alloc(5_000_000, "GET / 200\n");
  await writeFile(`${practice.home}/access.log`, log);
  await app.openSession();
  await filesOf(page).show();

  await editorOf(page).open("access.log");
  await expect(page.getByRole("heading", { name: "File too large to edit" })).toBeVisible();

  await app.button("Download").click();
  const [shared] = await Promise.all([page.waitForEvent("download"), app.button("Share").click()]);
  expect(shared.suggestedFilename()).toBe("access.log");
  expect(log.equals(await readFile(await shared.path()))).toBe(true);
});
