import { randomBytes } from "node:crypto";
import { chmod, mkdir, mkdtemp, readdir, stat, symlink, utimes, writeFile } from "node:fs/promises";
import path from "node:path";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { capture } from "../../scripts/lib/run";
import { createTestCore } from "../fakes/core";
import { FakeDeviceFiles } from "../fakes/device-files";
import { addServerHost, startEngine } from "../harness";
import { forTest } from "../harness/lifetimes";
import { FILE_SERVERS } from "./file-servers";

const SIZES = {
  none: 0,
  "50% größer 😀.txt": 70_000,
  "a/b/c/large": 1_300_001,
  ...Object.fromEntries(Array.from({ length: 80 }, (_, index) => [`many/${index % 40}/${index}`, index])),
};

let engine;
beforeAll(async () => void (engine = await startEngine()));
afterAll(() => engine.stop());

test.each(FILE_SERVERS.filter((server) => server.movesBytesItsOwnWay))(
  "a folder goes up, is replaced, comes down and is zipped whole, with nothing from outside it: $name",
  async ({ start, name: make }) => {
    const server = await forTest(start());
    const device = new FakeDeviceFiles(engine.scratch);
    const core = createTestCore({ transport: engine.transport, files: device });
    const { transfers } = core;
    const { user } = core.files.on(core.connections.of(await addServerHost(core, server)));
    const lease = user.hold({ purpose: "files" });
    onTestFinished(() => lease.release());
    async function nextEnd() {
      const { id, error } = await new Promise((resolve) => transfers.ended.subscribe(resolve));
      expect(error).toBeUndefined();
      return { id, failures: transfers.failuresOf(id) };
    }

    const local = await mkdtemp(`${engine.scratch}/folder-`);
    const [original, remote] = [`${local}/site`, `${server.home}/site`];
    await mkdir(`${original}/empty`, { recursive: true });
    const asked = [];
    const questions = {
      aboutFile: async () => true,
      aboutExisting: async (_, taken) => (asked.push(taken.length), "replace"),
    };
    for (const names of [Object.keys(SIZES).slice(0, 3), Object.keys(SIZES)]) {
      for (const name of names) {
        await mkdir(path.dirname(`${original}/${name}`), { recursive: true });
        await writeFile(`${original}/${name}`, randomBytes(SIZES[name]));
      }
      device.toPick = [original];
      transfers.uploadFolder(user, server.home, await device.pickFolder(), questions);
      expect((await nextEnd()).failures).toEqual([]);
    }
    expect(asked).toEqual([3]);
    await capture("diff", ["-r", original, remote]);

    await mkdir(`${server.home}/outside`);
    await writeFile(`${server.home}/outside/secret`, "secret");
    await symlink("../outside", `${remote}/to-folder`);
    await symlink("../outside/secret", `${remote}/to-file`);
    const modes = { ".": [0o750, 0o750], none: [0o400, 0o600], "a/b/c/large": [0o4777, 0o755] };
    const time = new Date("2020-02-02");
    for (const [name, [mode]] of Object.entries(modes)) await chmod(`${remote}/${name}`, mode);
    await utimes(`${remote}/none`, time, time);
    await utimes(`${remote}/many/0/0`, 1, 1);
    transfers.download(user, [{ path: remote, size: null, isFolder: true }]);
    const { id, failures } = await nextEnd();
    // rclone lists no symlinks at all.
    expect(failures.filter(({ error }) => error !== "symlinkNotFollowed")).toEqual([]);
    await transfers.save(id);
    await capture("diff", ["-r", original, device.saved[0]]);

    await transfers.share(id);
    await capture("unzip", ["-q", device.shared[0], "-d", `${local}/unzipped`], { env: { LC_ALL: "C.UTF-8" } });
    expect(await readdir(`${local}/unzipped`)).toEqual(["site"]);
    await capture("diff", ["-r", original, `${local}/unzipped/site`]);
    // rclone makes up every mode, and lists from a cache.
    if (make === "rclone") return;
    for (const [name, [, mode]] of Object.entries(modes)) {
      expect((await stat(`${local}/unzipped/site/${name}`)).mode & 0o7777, name).toBe(mode);
    }
    for (const copy of [device.saved[0], `${local}/unzipped/site`])
      expect((await stat(`${copy}/none`)).mtime).toEqual(time);
  },
);
