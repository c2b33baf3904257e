import { gzipSync } from "node:zlib";
import { afterEach, expect, test, vi } from "vitest";
import { bytesOf, connectToFakeFiles, idle } from "../../test/fakes/remote-files";
import { numberedLines, openViewer } from "../../test/fakes/viewer";
import { MOST_BUFFERED_BYTES, MOST_PICTURE_BYTES } from "./limits";

afterEach(() => vi.useRealTimers());

async function view(content, path = "/logs/app.log") {
  const world = await connectToFakeFiles();
  world.server.script.onCommand = (command) => command.exit(1);
  world.disk.file(path, content);
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "Date"] });
  const file = world.disk.find(path);
  return {
    ...world,
    ...(await openViewer(world.core, { access: world.user, path })),
    path,
    file,
    append: (text) => void (file.bytes = new Uint8Array(Buffer.concat([file.bytes, Buffer.from(text)]))),
    nextLook: () => vi.advanceTimersByTimeAsync(500),
  };
}

test("a file opens at its end after one read, and scrolling holds only the rows near the place", async () => {
  const { viewer, sftp, rows, tail } = await view(numberedLines(1, 20_000));
  expect(tail(1)).toEqual(["line 20000"]);
  expect(sftp.steps.filter(({ path }) => path.startsWith("/logs"))).toHaveLength(2);

  while (rows()[0].offset > 0) await viewer.showEarlier();
  expect([rows()[0].text, ...tail(1)]).toEqual(["line 1", "line 1600"]);
  await viewer.showLater();
  expect([rows()[0].text, ...tail(1)]).toEqual(["line 801", "line 2000"]);
});

test("an unfinished line is completed in place, even in the middle of a character", async () => {
  const { append, nextLook, tail } = await view("");
  append(bytesOf("one\ncafé").subarray(0, -1));
  await nextLook();
  append(bytesOf("é\ntwo\n").subarray(1));
  await nextLook();
  expect(tail(9)).toEqual(["one", "café", "two"]);
});

test("lines that flew past a follower are there when it scrolls back", async () => {
  const { viewer, append, nextLook, rows, tail } = await view("line 0\n");
  append(numberedLines(1, 50_000));
  await nextLook();
  await viewer.showEarlier();
  expect([rows()[0].text, ...tail(1)]).toEqual(["line 49201", "line 50000"]);
});

test("a rotation shows the old file's last lines, then the new file", async () => {
  const { disk, path, append, nextLook, tail } = await view("one\n");
  disk.find("/logs").children.clear();
  await nextLook();
  append("last\n");
  disk.file(path, "new, and longer than the old\n");
  await nextLook().then(nextLook);
  expect(tail(9)).toEqual(["one", "last", "[rotated] new, and longer than the old"]);
});

test.each(["a", "grown past the old end"])("a truncation is seen when the file then holds %j", async (line) => {
  const { file, nextLook, tail } = await view("before\n");
  file.bytes = bytesOf(`${line}\n`);
  await nextLook();
  expect(tail(9)).toEqual(["before", `[truncated] ${line}`]);
});

test("nothing is asked of the server while the viewer is paused or closed", async () => {
  const { viewer, sftp, nextLook } = await view("one\n");
  const before = sftp.steps.length;
  viewer.pause();
  await nextLook();
  viewer.follow();
  viewer.close();
  await nextLook();
  expect(sftp.steps).toHaveLength(before);
});

test("a failure keeps the lines, and Retry goes on following", async () => {
  const { viewer, sftp, state, append, nextLook, tail } = await view("one\n");
  sftp.failOnce("openFile", "permissionDenied");
  await nextLook();
  expect(state().failure.error.code).toBe("permissionDenied");
  viewer.retry();
  await idle();
  append("two\n");
  await nextLook();
  expect(tail(9)).toEqual(["one", "two"]);
});

test("a filter follows new lines, and completes an unfinished one", async () => {
  const { find, matches, append, nextLook } = await view("ERROR one\nfine\nERROR t");
  expect(await find("", { problemsOnly: true })).toEqual(["ERROR one", "ERROR t"]);
  append("wo\nINFO no error\nwarning: three\n");
  await nextLook();
  expect(matches().map(({ text }) => text)).toEqual(["ERROR one", "ERROR two", "warning: three"]);
});

test("Cancel keeps what a search has found, and it can go on from there", async () => {
  const { viewer, sftp, state, find, matches } = await view(`needle 1\n${numberedLines(1, 90_000)}needle 2\n`);
  sftp.beforeStep = () => void (matches().length > 0 && viewer.stopSearching());
  expect(await find("needle")).toEqual(["needle 2"]);
  expect(state().search.state.getState().fraction).toBeCloseTo(0.13);

  sftp.beforeStep = undefined;
  await viewer.findEarlier();
  expect(matches().map(({ text }) => text)).toEqual(["needle 1", "needle 2"]);
});

test("a selection may reach beyond the rows that are held, up to its limit", async () => {
  const { viewer, rows } = await view(numberedLines(1, 30_000));
  viewer.select(rows().at(-1));
  for (let page = 0; page < 9; page++) await viewer.showEarlier();
  viewer.select(rows()[0]);
  expect(await viewer.selectedText()).toBe(numberedLines(26_001, 30_000).trimEnd());

  while (rows()[0].offset > 0) await viewer.showEarlier();
  viewer.select(rows()[0]);
  expect(await viewer.selectedText()).toBeUndefined();
});

test("a gzip file that unpacks to more than the limit keeps its end, and says so", async () => {
  const member = gzipSync("0123456789abcde\n".repeat(250_000));
  const { viewer, state, rows, tail } = await view(
    Buffer.concat([...Array(9).fill(member), gzipSync("last\n")]),
    "/a.gz",
  );
  expect(tail(1)).toEqual(["last"]);
  await viewer.jumpTo(0);
  expect(rows()[0]).toMatchObject({ gap: "dropped", text: "0123456789abcde" });
  const { start, end } = state().shown.window.source;
  expect(end - start).toBeLessThan(MOST_BUFFERED_BYTES);
});

test.each([
  ["/crashed.log", "text", `one\n${"\0".repeat(5000)}two\n`],
  ["/latin1.txt", "text", Buffer.from("Größe\n", "latin1")],
  ["/backup.tar.gz", "binary", gzipSync(numberedLines(1, 3000))],
  ["/photo.JPG", "picture", "any"],
  ["/photo.png", "largePicture", new Uint8Array(MOST_PICTURE_BYTES + 1)],
])("%s is shown as %s", async (path, kind, content) => {
  expect((await view(content, path)).state().shown.kind).toBe(kind);
});
