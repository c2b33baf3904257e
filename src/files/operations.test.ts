import { beforeEach, describe, expect, test, vi } from "vitest";
import { entriesOf, openFakeBrowser } from "../../test/fakes/file-browser";
import { ROOT_USER } from "../../test/fakes/sftp-disk";
import { createEntry, locate, readLinkTarget, filesAndFolders, renameEntry } from "./operations";

let files, disk, browser, changed;

beforeEach(async () => {
  ({ files, disk, browser } = await openFakeBrowser());
  disk.file("/srv/a", "A").file("/srv/b", "B").folder("/srv/www").folder("/home/demo/logs");
  changed = [];
  browser.changed.subscribe((folder) => changed.push(folder));
});

describe("a rename onto a name that is taken", () => {
  test("replaces the file once the user agrees", async () => {
    await renameEntry(browser.user, "/srv/a", "b", async () => true);
    expect([disk.text("/srv/a"), disk.text("/srv/b"), changed]).toEqual([undefined, "A", ["/srv"]]);
  });

  test("changes nothing if the user does not", async () => {
    await expect(renameEntry(browser.user, "/srv/a", "b", async () => undefined)).rejects.toThrow("alreadyExists");
    expect([disk.text("/srv/a"), disk.text("/srv/b")]).toEqual(["A", "B"]);
  });

  test.each([
    ["by a folder", "/srv/a", "www", true],
    ["for a folder", "/srv/www", "a", true],
    ["without posix-rename", "/srv/a", "b", false],
  ])("is refused %s", async (_, from, name, canReplace) => {
    files.canReplace = canReplace;
    const ask = vi.fn();
    await expect(renameEntry(browser.user, from, name, ask)).rejects.toThrow("alreadyExists");
    expect(ask).not.toHaveBeenCalled();
  });

  test.each([
    ["a", "a"],
    ["/mirror/a", "a"],
    ["middle", "a"],
    ["middle", "middle"],
  ])("is refused for a symlink to %s, onto %s", async (target, name) => {
    disk.symlink("/srv/link", target).symlink("/srv/middle", "www/../a").symlink("/mirror", "srv");
    await expect(renameEntry(browser.user, "/srv/link", name, expect.unreachable)).rejects.toThrow("symlinkOverTarget");
    expect(disk.text("/srv/a")).toBe("A");
  });

  test("lets a symlink replace another that leads to the same file", async () => {
    disk.symlink("/srv/next", "./a").symlink("/srv/current", "a");
    await renameEntry(browser.user, "/srv/next", "current", async () => true);
    expect(disk.find("/srv/current").target).toBe("./a");
  });
});

test.each(["file", "directory"])("a new %s never replaces anything", async (kind) => {
  await expect(createEntry(browser.user, "/srv/a", kind)).rejects.toThrow("alreadyExists");
  await createEntry(browser.user, "/srv/new", kind);
  expect([disk.text("/srv/a"), disk.find("/srv/new").kind, changed]).toEqual(["A", kind, ["/srv"]]);
});

test.each([
  ["/srv/www/", { folder: "/srv/www" }],
  ["www", { folder: "/srv/www" }],
  ["..", { folder: "/" }],
  ["~", { folder: "/home/demo" }],
  ["~/logs", { folder: "/home/demo/logs" }],
  ["/srv/a", { folder: "/srv", name: "a" }],
  ["enabled/default", { folder: "/srv/enabled", name: "default" }],
  ["enabled/broken", { folder: "/srv/enabled", name: "broken" }],
  ["enabled/site", { folder: "/srv/www" }],
])("going to %s from /srv", async (typed, found) => {
  disk.symlink("/srv/enabled/default", "../a").symlink("/srv/enabled/broken", "/no/where");
  disk.symlink("/srv/enabled/site", "../www");
  expect(await locate(browser.user, "/srv", typed)).toEqual(found);
});

test("a symlink is broken only if its target is missing", async () => {
  disk.file("/root/key", "").folder("/root", { ...ROOT_USER, mode: 0o700 });
  disk.symlink("/srv/gone", "nowhere").symlink("/srv/private", "/root/key").symlink("/srv/site", "www");
  const read = (name) => readLinkTarget(browser.user, `/srv/${name}`);

  expect(await read("gone")).toEqual({ path: "nowhere", broken: true });
  expect(await read("private")).toEqual({ path: "/root/key", broken: false });
  expect(await read("site")).toMatchObject({ path: "www", broken: false, stat: { kind: "directory" } });
});

test("a download takes files and folders, and symlinks to them with their target's size", async () => {
  disk.symlink("/srv/link", "/srv/a").symlink("/srv/site", "www").fifo("/srv/pipe");
  const byPath = (a, b) => a.path.localeCompare(b.path);
  const found = await filesAndFolders(browser.user, await entriesOf(browser, "/srv"));
  expect(found.sort(byPath)).toMatchObject(
    [
      ...["site", "www"].map((name) => ({ path: `/srv/${name}`, isFolder: true })),
      ...["a", "b", "link"].map((name) => ({ path: `/srv/${name}`, size: 1, isFolder: false })),
    ].sort(byPath),
  );
});
