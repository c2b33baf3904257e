import { setMaxListeners } from "node:events";
import { beforeEach, expect, test } from "vitest";
import { FakeSftpServer } from "../../test/fakes/sftp";
import { ROOT_USER } from "../../test/fakes/sftp-disk";
import { removeAll } from "./remove";

// Every folder that a delete is reading listens for its cancel, and Node warns past ten.
setMaxListeners(100);

let server, disk, stop, reports;

beforeEach(() => {
  server = new FakeSftpServer();
  disk = server.disk.file("/srv/kept/data", "precious").folder("/srv/old");
  stop = new AbortController();
  reports = [];
});

const remove = (sftp = server.open(), entry = { path: "/srv/old", kind: "directory" }) =>
  removeAll(sftp, [entry], (progress) => reports.push(progress), stop.signal);
const expectOnlyKept = () => expect(disk.paths("/srv")).toEqual(["/srv/kept", "/srv/kept/data"]);

function fill(folders, files) {
  for (let index = 0; index < folders * files; index++) disk.file(`/srv/old/${index % folders}/${index}`, "");
}

test("a tree goes, and what its symlinks point to stays", async () => {
  disk.file("/srv/old/a/b/c", "").fifo("/srv/old/pipe").symlink("/srv/old/a/link", "/srv/kept");
  disk.symlink("/srv/old/loop", ".").symlink("/srv/old/broken", "nowhere");
  await remove();
  expectOnlyKept();
  expect(reports[0]).toEqual({ removed: 1, found: 5 });
});

test("a folder that has become a symlink since the listing is not followed", async () => {
  disk.symlink("/srv/old", "/srv/kept");
  await remove();
  expectOnlyKept();
});

test("a symlink that the server lists as a folder is not followed", async () => {
  disk.symlink("/srv/old/link", "/srv/kept");
  const sftp = server.open();
  const list = (path, found) => sftp.list(path, (all) => found(all.map((entry) => ({ ...entry, kind: "directory" }))));
  await remove({ ...sftp, list });
  expectOnlyKept();
});

test("a file that has become a folder since the listing is not emptied", async () => {
  await expect(remove(undefined, { path: "/srv/kept", kind: "file" })).rejects.toMatchObject({ path: "/srv/kept" });
  expect(disk.text("/srv/kept/data")).toBe("precious");
});

test("a tree deeper than the folders read at once goes too", async () => {
  disk.file(`/srv/old${"/d".repeat(50)}`, "");
  await remove();
  expectOnlyKept();
});

test("what somebody else removes meanwhile is no failure", async () => {
  fill(1, 3);
  server.beforeStep = ({ method }) => void (method === "removeFile" && disk.find("/srv/old").children.clear());
  await remove();
  expectOnlyKept();
});

test("a failure names its entry and its cause", async () => {
  disk.file("/srv/old/locked/secret", "").folder("/srv/old/locked", ROOT_USER);
  await expect(remove()).rejects.toMatchObject({ path: "/srv/old/locked/secret", cause: { code: "permissionDenied" } });
  expect(server.steps.filter(({ method }) => method === "removeDirectory")).toEqual([]);
});

test("many removals are in flight at once, up to a bound", async () => {
  fill(20, 50);
  let inFlight = 0;
  let most = 0;
  server.beforeStep = async ({ method }) => {
    if (method !== "removeFile") return;
    most = Math.max(most, ++inFlight);
    await new Promise(setImmediate);
    inFlight--;
  };
  await remove();
  expectOnlyKept();
  expect(most).toBe(512);
});

test("after a cancel no further request is made", async () => {
  fill(2, 500);
  server.beforeStep = () => void (server.steps.length === 300 && stop.abort());
  await remove();
  expect(server.steps).toHaveLength(300);
  expect(disk.paths("/srv/old").length).toBeGreaterThan(700);
});
