import { chmod, mkdir, readdir, readFile, stat, symlink, writeFile } from "node:fs/promises";
import { filesOf } from "./files-driver";
import { expect, test } from "./support";

test("browsing: the breadcrumb, links, hidden files, sorting, the filter and going to a path", async ({
  app,
  page,
  practice: { home },
}) => {
  const files = filesOf(page);
  await mkdir(`${home}/site/assets`, { recursive: true });
  await Promise.all([
    writeFile(`${home}/site/page10.html`, "x".repeat(2000)),
    writeFile(`${home}/site/page2.html`, "x"),
    writeFile(`${home}/site/.env`, ""),
    symlink("site", `${home}/current`),
  ]);
  await app.openSession();
  await files.show();

  await expect(files.row("current")).toContainText("-> site");
  await files.row("current").click();
  await expect.poll(files.names).toEqual(["assets", "page2.html", "page10.html"]);
  await expect(files.row("page10.html")).toContainText(/-rw-.{6} \d{4}-\d\d-\d\d \d\d:\d\d2 kB/);
  await files.row("assets").click();
  await expect(page.getByRole("heading", { name: "Empty folder" })).toBeVisible();
  await app.button("current").click();

  await files.menu("Show hidden files");
  await files.menu("Sort");
  await page.getByRole("radio", { name: "Largest first" }).click();
  await expect.poll(files.names).toEqual(["assets", "page10.html", "page2.html", ".env"]);
  await app.button("Filter").click();
  await page.getByRole("searchbox").fill("PAGE");
  await expect.poll(files.names).toEqual(["page10.html", "page2.html"]);

  await page.getByLabel("Terminal", { exact: true }).last().click();
  await files.show();
  await expect.poll(files.names).toEqual(["page10.html", "page2.html"]);
  await app.button("Up one folder").click();
  await expect(files.row("site")).toBeVisible();

  await files.menu("Go to path");
  await files.type("Path", "~/nowhere");
  await expect(files.sheet.getByRole("alert")).toHaveText("No such file or folder");
  await files.type("Path", "~/site/page2.html");
  await expect.poll(files.names).toEqual(["page2.html"]);
});

test("changing: new folder and file, rename, permissions and delete", async ({ app, page, practice: { home } }) => {
  const files = filesOf(page);
  const work = `${home}/work`;
  await app.openSession();
  await files.show();
  await files.menu("New folder");
  await files.type("Name", "a/b");
  await expect(files.sheet.getByRole("alert")).toHaveText("A name cannot contain /");
  await files.type("Name", "work");
  await expect(files.row("work")).toBeVisible();

  await chmod(work, 0o1755);
  await files.act("work", "Permissions");
  await files.sheet.getByRole("textbox", { name: "Octal" }).fill("750");
  await expect(page.getByRole("checkbox", { name: "Others: Read" })).not.toBeChecked();
  await page.getByRole("checkbox", { name: "Group: Write" }).click();
  await files.choose("Apply");
  await expect(files.row("work")).toContainText("drwxrwx--T");
  expect((await stat(work)).mode & 0o7777).toBe(0o1770);

  await mkdir(`${work}/old/deep`, { recursive: true });
  await Promise.all([writeFile(`${work}/two\nlines 🐚`, "kept"), symlink(work, `${work}/old/deep/up`)]);
  await files.row("work").click();
  await files.menu("New file");
  await files.type("Name", "notes");
  await files.act("two\\nlines 🐚", "Rename");
  await files.type("Name", "notes");
  await expect(page.getByRole("heading", { name: "Replace notes?" })).toBeVisible();
  expect(await readFile(`${work}/notes`, "utf8")).toBe("");
  await files.choose("Replace");
  await expect.poll(files.names).toEqual(["old", "notes"]);

  await writeFile(`${work}/stale`, "");
  await files.menu("Refresh");
  await files.row("stale").click({ delay: 800 });
  await app.button("Select all").click();
  await files.row("notes").click();
  await app.button("Delete").click();
  await expect(files.sheet).toContainText("Delete 2 items?");
  await files.choose("Delete");
  await expect.poll(files.names).toEqual(["notes"]);
  expect([await readdir(work), await readFile(`${work}/notes`, "utf8")]).toEqual([["notes"], "kept"]);
});

test.describe("an account with no shell", () => {
  test.use({ practiceOptions: { shell: false } });

  test("opens in Files, and lists again after a reconnect", async ({ app, page, practice }) => {
    await writeFile(`${practice.home}/before`, "");
    await app.openSession();
    await expect(filesOf(page).row("before")).toBeVisible();
    await writeFile(`${practice.home}/after`, "");
    await practice.restart();
    await expect(filesOf(page).row("after")).toBeVisible();
  });
});

test.describe("a server with no SFTP", () => {
  test.use({ practiceOptions: { sftp: false } });

  test("says so", async ({ app, page }) => {
    await app.openSession();
    await filesOf(page).show();
    await expect(page.getByRole("heading", { name: "This server does not offer SFTP" })).toBeVisible();
  });
});

test("a bookmark leads a move to its folder, and paths go to the terminal", async ({
  app,
  page,
  practice: { home },
}) => {
  const files = filesOf(page);
  await mkdir(`${home}/old logs`);
  await Promise.all([writeFile(`${home}/a.log`, "new"), writeFile(`${home}/old logs/a.log`, "old")]);
  await app.openSession();
  await files.show();
  await files.row("old logs").click();
  await app.button("Places").click();
  await page.getByRole("checkbox", { name: "Bookmark this folder" }).click();
  await files.choose("Home folder");

  await files.act("a.log", "Move or copy");
  await expect(app.button("Move here")).toBeDisabled();
  await app.button("Places").click();
  await app.button(`${home}/old logs`).click();
  await app.button("Move here").click();
  await files.choose("Keep both");
  await expect.poll(files.names).toEqual(["a (2).log", "a.log"]);
  expect(await readdir(home)).not.toContain("a.log");

  await files.menu("Insert path");
  await app.tool("Send file");
  const choosing = page.waitForEvent("filechooser");
  await files.choose("Choose photos");
  await (await choosing).setFiles({ name: "graph.png", mimeType: "image/png", buffer: Buffer.from("picture") });
  await expect.poll(() => readFile(`${home}/whelk-uploads/graph.png`, "utf8").catch(String)).toBe("picture");
});
