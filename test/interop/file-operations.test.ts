import { spawn } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { chmodSync, linkSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { describe, expect, onTestFinished, test } from "vitest";

import { readFolder } from "~/files/listing";
import { changeMode, createEntry, renameEntry } from "~/files/operations";
import { toRemotePath } from "~/ssh/remote-path";

import { signIn, startEngine, startRelay } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";
import { FILE_SERVERS } from "./file-servers";
import { MIB } from "./files-support";
import { connectForSaving } from "./save-support";

const engine = await forFile(startEngine());
const LARGE = randomBytes(30_000_000);

describe.each(FILE_SERVERS.map((server) => [server.name, server] as const))("%s", (_name, traits) => {
  const { start, refuses, newFileMode, movesBytesItsOwnWay } = traits;

  /** Opens a session of the whole core, and makes an empty folder on the server. */
  async function connect() {
    const world = await connectForSaving(engine, start());
    const { transfers, services } = world.core;
    const { access } = world.browser;
    const folder = `${world.server.home}/work`;
    mkdirSync(folder);
    const list = async () => (await readFolder(await access.sftp(), folder, { order: () => "name" })).entries;

    /** Downloads every file of the folder at once, and gives their contents. */
    async function downloadAll() {
      transfers.download(access, await list());
      await expect.poll(() => transfers.idsIn("queued", "running")).toEqual([]);
      expect(transfers.idsIn("failed")).toEqual([]);
      for (const id of transfers.idsIn("done")) await transfers.share(id).then(() => transfers.remove(id));
      return services.files.shared.splice(0).map((path) => readFileSync(path));
    }
    const isSpare = (name) => name === ".whelk-empty" && refuses.includes("remove");
    const names = () => readdirSync(folder, { recursive: true }).filter((name) => !isSpare(name));
    return { ...world, access, folder, list, downloadAll, names };
  }

  /** An operation either takes effect, or fails and changes nothing. */
  async function attempt(operation, run, look, wanted) {
    const [before, refused] = [look(), refuses.includes(operation)];
    await (refused ? expect(run()).rejects.toThrow(/permissionDenied|remoteFailure|removalFailed/) : run());
    expect(look(), operation).toEqual(refused ? before : wanted);
  }

  test("creates, lists, renames, changes modes and deletes", async () => {
    const { access, browser, folder, list, names } = await connect();
    const name = " it's 100% 海 ";
    const path = `${folder}/${toRemotePath(name)}`;
    await createEntry(access, path, "file");
    await expect(createEntry(access, path, "file")).rejects.toThrow("alreadyExists");
    expect(await list()).toMatchObject([
      { label: name, kind: "file", size: 0, owner: expect.stringMatching(/^\S+:\S+$/) },
    ]);

    const modeOf = () => statSync(`${folder}/${name}`).mode & 0o777;
    await attempt("chmod", () => changeMode(access, path, newFileMode, 0o600), modeOf, 0o600);
    await attempt("rename", () => renameEntry(access, path, "renamed", expect.unreachable), names, ["renamed"]);
    await attempt("remove", async () => browser.remove(await list()), names, []);
    await attempt("makeFolder", () => createEntry(access, `${folder}/sub`, "directory"), names, [...names(), "sub"]);
    if (refuses.includes("makeFolder")) return;

    chmodSync(`${folder}/sub`, 0o755);
    mkdirSync(`${folder}/sub/deeper`);
    writeFileSync(`${folder}/sub/deeper/file`, "");
    await attempt("remove", async () => browser.remove(await list()), names, []);
  });

  test("copies and moves to another folder, and leaves nothing else", async () => {
    const { browser, folder, list } = await connect();
    for (const name of ["tree/deep", "copies", "moved"]) mkdirSync(`${folder}/${name}`, { recursive: true });
    const files = ["it's 100%", ...Array.from({ length: 20 }, (_, index) => `tree/deep/${index}`)];
    for (const name of files) writeFileSync(`${folder}/${name}`, name);
    const entries = (await list()).filter(({ name }) => name !== "copies" && name !== "moved");
    const inside = (name) => readdirSync(`${folder}/${name}`, { recursive: true }).sort();
    const whole = [...files, "tree", "tree/deep"].sort();

    await browser.relocate({ kind: "copy", entries }, `${folder}/copies`, expect.unreachable);
    const makesFolders = !refuses.includes("makeFolder") || (await browser.access.commandsFor(folder));
    expect(inside("copies")).toEqual(makesFolders ? whole : ["it's 100%"]);
    expect(browser.batches.state.getState().failed).toHaveLength(makesFolders ? 0 : 1);
    expect(readFileSync(`${folder}/copies/${files[0]}`, "utf8")).toBe(files[0]);

    await browser.relocate({ kind: "move", entries }, `${folder}/moved`, expect.unreachable);
    expect(inside("moved")).toEqual(refuses.includes("rename") ? [] : whole);
    expect(await list()).toHaveLength(refuses.includes("rename") ? 4 : 2);
  });

  test("saves and uploads arrive, and leave nothing else", async () => {
    const { folder, edit, upload, asked, names } = await connect();
    const path = `${folder}/f`;
    for (const [save, text] of [
      [upload, "a new file"],
      [upload, "replaced"],
      [edit, "edit"],
      [edit, "a longer edit"],
    ]) {
      await save(path, text);
      expect([readFileSync(path, "utf8"), statSync(path).mode & 0o777, names()]).toEqual([text, newFileMode, ["f"]]);
    }
    expect(asked.filter((question) => question !== "unmovable")).toEqual(
      refuses.includes("writeInPlace") ? Array(3).fill("mayWidenAccess") : [],
    );

    const stop = new AbortController();
    const cancelled = upload(`${folder}/g`, LARGE.subarray(0, 5 * MIB), {
      onProgress: () => stop.abort(),
      signal: stop.signal,
    });
    await expect(cancelled).rejects.toThrow("cancelled");
    await expect.poll(names).toEqual(refuses.includes("remove") ? ["f", "g"] : ["f"]);
  });

  if (!movesBytesItsOwnWay) return;

  test("a large upload reaches every hard link, or asks first", async () => {
    const { folder, upload, asked } = await connect();
    const bytes = LARGE.subarray(0, 9 * MIB + 1);
    writeFileSync(`${folder}/f`, LARGE.subarray(-10 * MIB));
    linkSync(`${folder}/f`, `${folder}/other`);
    await upload(`${folder}/f`, bytes);
    expect([...["f", "other"].map((name) => bytes.equals(readFileSync(`${folder}/${name}`))), asked]).toEqual(
      refuses.includes("writeInPlace") ? [true, false, ["mayWidenAccess"]] : [true, true, []],
    );
  });

  test("moves 30 MB each way, beside many small files", async () => {
    const { folder, upload, downloadAll } = await connect();
    const files = [LARGE, ...Array.from({ length: 20 }, (_, index) => randomBytes(index * 3277))];
    await Promise.all(files.map((bytes, index) => upload(`${folder}/${index}`, bytes)));
    expect(files.filter((bytes, index) => !bytes.equals(readFileSync(`${folder}/${index}`)))).toHaveLength(0);
    expect(Buffer.concat(await downloadAll()).equals(Buffer.concat(files))).toBe(true);
  });

  test.each(refuses.includes("readGrowing") ? [] : [1000, 12 * MIB])(
    "downloads and opens a log of %i bytes that is being appended to",
    async (size) => {
      const { core, access, folder, downloadAll } = await connect();
      const path = `${folder}/log`;
      writeFileSync(path, LARGE.toString("hex", 0, size / 2));
      const logger = spawn("sh", ["-c", 'while echo another line >> "$0"; do sleep 0.002; done', path]);
      onTestFinished(() => void logger.kill());
      await expect.poll(() => statSync(path).size).toBeGreaterThan(size);

      const copies = await downloadAll();
      if (size < MIB) {
        const file = core.editor.open(access, path);
        await file.whenIdle();
        copies.push(Buffer.from(file.text));
      }
      for (const copy of copies) {
        expect(copy.length).toBeGreaterThan(size);
        expect(copy.equals(readFileSync(path).subarray(0, copy.length))).toBe(true);
      }
    },
  );

  test("reads ranges in any order", async () => {
    const { access, folder } = await connect();
    writeFileSync(`${folder}/f`, LARGE);
    const file = await (await access.sftp()).openFile(`${folder}/f`);
    for (const offset of [LARGE.length - 1000, 0, 7_000_001, LARGE.length, LARGE.length + 1]) {
      const { bytes, stat } = await file.read(offset, 300_000);
      expect([LARGE.subarray(offset, offset + 300_000).equals(bytes), stat.size]).toEqual([true, LARGE.length]);
    }
  });

  test.each(["down", "up"] as const)("a copy %s that is cut goes on from its checkpoint", async (direction) => {
    const server = await forTest(start());
    const relay = await forTest(startRelay({ port: server.port, bitsPerSecond: 40e6 }));
    const request = { direction, remotePath: `${server.home}/f`, localPath: `${engine.scratch}/${randomUUID()}` };
    const [source, target] =
      direction === "up" ? [request.localPath, request.remotePath] : [request.remotePath, request.localPath];
    writeFileSync(source, LARGE);
    onTestFinished(() => rmSync(request.localPath));

    let resume;
    const first = await (await signIn(engine.transport, { ...server, port: relay.port })).openSftp();
    const cutMidway = (checkpoint) => (resume = checkpoint).bytesDone > MIB && relay.cut();
    await expect(first.copy(request, cutMidway)).rejects.toThrow("connectionLost");

    const second = await (await signIn(engine.transport, server)).openSftp();
    const resumed = second.copy({ ...request, resume }, ({ bytesDone }) => expect(bytesDone).toBeGreaterThan(MIB));
    if (direction === "up" && refuses.includes("resumeUpload")) return expect(resumed).rejects.toThrow("sourceChanged");
    await resumed;
    expect(LARGE.equals(readFileSync(target))).toBe(true);
  });
});
