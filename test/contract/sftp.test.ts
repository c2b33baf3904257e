import { randomBytes } from "node:crypto";
import { expect, it } from "vitest";

import { toRemotePath } from "~/ssh/remote-path";
import type { CopyProgress, RemoteEntry, Sftp } from "~/ssh/sftp";

import { describeSftpContract } from "./sftp-worlds";

const ignore = () => {};
const write = (sftp: Sftp, path: string, text = "") => sftp.writeFile(path, Buffer.from(text), "create");
const read = async (sftp: Sftp, path: string) => Buffer.from(await sftp.readFile(path, 1000)).toString();
const fails = (call: Promise<unknown>, code: string) => expect(call).rejects.toMatchObject({ name: "AppError", code });

async function list(sftp: Sftp, path: string) {
  const entries: RemoteEntry[] = [];
  await sftp.list(path, (batch) => entries.push(...batch));
  return entries.sort((a, b) => (a.name < b.name ? -1 : 1));
}

describeSftpContract("SFTP", (open) => {
  it("starts in the home folder, and tells a symlink from its target", async () => {
    const { sftp, home, remote, disk } = await open();
    await write(sftp, `${remote}/file`, "hello");
    disk.symlink(`${remote}/link`, "file");
    disk.symlink(`${remote}/broken`, "nowhere");
    disk.fifo(`${remote}/pipe`);

    expect(await sftp.realPath(".")).toBe(home);
    expect(await sftp.realPath(`${remote}/link`)).toBe(`${remote}/file`);
    expect(await sftp.readLink(`${remote}/link`)).toBe("file");
    expect(await sftp.stat(`${remote}/link`)).toMatchObject({ kind: "file", size: 5 });
    expect(await sftp.lstat(`${remote}/broken`)).toMatchObject({ kind: "symlink" });
    await fails(sftp.stat(`${remote}/broken`), "notFound");
    expect(await list(sftp, remote)).toMatchObject([
      { name: "broken", kind: "symlink" },
      { name: "file", ...(await sftp.stat(`${remote}/file`)) },
      { name: "link", kind: "symlink" },
      { name: "pipe", kind: "special" },
    ]);
  });

  it("lists every entry once, and nothing for an empty folder", async () => {
    const { sftp, remote, disk } = await open();
    await sftp.list(remote, () => expect.unreachable());
    const names = Array.from({ length: 2500 }, (_, index) => `${index}`).sort();
    for (const name of names) disk.symlink(`${remote}/${name}`, "target");
    expect((await list(sftp, remote)).map(({ name }) => name)).toEqual(names);
    await fails(list(sftp, `${remote}/missing`), "notFound");
  });

  it("keeps awkward names", async () => {
    const { sftp, remote } = await open();
    const names = [" a b ", "'\"$(x)\\", "100%41", "two\nlines", "🐚+海"].map(toRemotePath).sort();
    for (const name of names) await write(sftp, `${remote}/${name}`, name);
    expect((await list(sftp, remote)).map(({ name }) => name)).toEqual(names);
    for (const name of names) expect(await read(sftp, `${remote}/${name}`)).toBe(name);
  });

  it("makes private files", async () => {
    const { sftp, remote, local, device } = await open();
    device.set(`${local}/file`, Buffer.from("secret"));
    await sftp.writeFile(`${remote}/a`, Buffer.from("secret"), "createPrivate");
    await sftp.copy(
      { direction: "up", remotePath: `${remote}/b`, localPath: `${local}/file`, how: "createPrivate" },
      ignore,
    );
    expect(await list(sftp, remote)).toMatchObject(Array(2).fill({ mode: 0o600, size: 6 }));
  });

  it("makes a private folder, and removes it only when it is empty and by its own name", async () => {
    const { sftp, remote, disk } = await open();
    const folder = `${remote}/folder`;
    await sftp.makeDirectory(folder, 0o700);
    expect(await sftp.stat(folder)).toMatchObject({ kind: "directory", mode: 0o700 });
    await fails(sftp.makeDirectory(folder), "alreadyExists");
    await fails(sftp.makeDirectory(`${remote}/a/b`), "notFound");

    await write(sftp, `${folder}/file`);
    disk.symlink(`${remote}/link`, "folder");
    await sftp.removeFile(`${remote}/link`);
    await fails(sftp.removeDirectory(folder), "directoryNotEmpty");
    await sftp.removeFile(`${folder}/file`);
    await sftp.removeDirectory(folder);
    expect(await list(sftp, remote)).toEqual([]);
    await fails(sftp.removeFile(folder), "notFound");
  });

  it("replaces a file only when asked to", async () => {
    const { sftp, remote } = await open();
    const [a, b, c] = [`${remote}/a`, `${remote}/b`, `${remote}/c`];
    await write(sftp, a, "new");
    await write(sftp, b, "old");
    await fails(sftp.rename(a, b), "alreadyExists");
    await fails(write(sftp, b, "other"), "alreadyExists");
    expect(await read(sftp, b)).toBe("old");

    await sftp.rename(a, c);
    await fails(sftp.rename(a, `${remote}/d`), "notFound");
    expect(sftp.canReplace).toBe(true);
    await sftp.replace(c, b);
    expect(await read(sftp, b)).toBe("new");
    expect(await list(sftp, remote)).toHaveLength(1);
  });

  it("sets special mode bits, which a change of owner clears", async () => {
    const { sftp, remote } = await open();
    const path = `${remote}/file`;
    await write(sftp, path);
    await sftp.chmod(path, 0o4750);
    const { mode, uid, gid } = await sftp.stat(path);
    expect(mode).toBe(0o4750);
    await sftp.chown(path, uid, gid);
    expect(await sftp.stat(path)).toMatchObject({ mode: 0o750, uid, gid });
  });

  it("overwrites through a symlink, keeping the mode and cutting to length", async () => {
    const { sftp, remote, disk } = await open();
    await write(sftp, `${remote}/file`, "a long first version");
    await sftp.chmod(`${remote}/file`, 0o600);
    disk.symlink(`${remote}/link`, "file");
    for (const text of ["short", "", "longer again"]) {
      await sftp.writeFile(`${remote}/link`, Buffer.from(text), "overwrite");
      expect(await sftp.canWrite(`${remote}/link`)).toBe(true);
      expect(await read(sftp, `${remote}/file`)).toBe(text);
    }
    expect(await list(sftp, remote)).toMatchObject([{ mode: 0o600 }, { kind: "symlink" }]);
    await fails(sftp.writeFile(`${remote}/missing`, Buffer.from("x"), "overwrite"), "notFound");
  });

  it("reads up to its limit and no further", async () => {
    const { sftp, remote } = await open();
    const bytes = randomBytes(1_000_000);
    await sftp.writeFile(`${remote}/file`, bytes, "create");
    expect(bytes.equals(await sftp.readFile(`${remote}/file`, 1_000_000))).toBe(true);
    await fails(sftp.readFile(`${remote}/file`, 999_999), "tooLarge");
  });

  it("refuses a FIFO and a folder, and carries on", async () => {
    const { sftp, remote, local, disk } = await open();
    disk.fifo(`${remote}/pipe`);
    for (const [index, remotePath] of [`${remote}/pipe`, remote].entries()) {
      await fails(read(sftp, remotePath), "notRegularFile");
      await fails(sftp.canWrite(remotePath), "notRegularFile");
      await fails(write(sftp, remotePath), "alreadyExists");
      await fails(sftp.writeFile(remotePath, Buffer.from("x"), "overwrite"), "notRegularFile");
      await fails(
        sftp.copy({ direction: "down", remotePath, localPath: `${local}/${index}` }, ignore),
        "notRegularFile",
      );
    }
    expect(await list(sftp, remote)).toHaveLength(1);
  });

  it("copies several files at once, up and down, and reports each one's end", async () => {
    const { sftp, remote, local, device } = await open();
    const roundTrip = async (size: number) => {
      const bytes = randomBytes(size);
      device.set(`${local}/up-${size}`, bytes);
      for (const direction of ["up", "down"] as const) {
        const reports: CopyProgress[] = [];
        const request = { direction, remotePath: `${remote}/${size}`, localPath: `${local}/${direction}-${size}` };
        await sftp.copy({ ...request, quietMs: size < 5000 ? 60_000 : 1 }, (progress) => reports.push(progress));
        expect(reports.at(-1)).toMatchObject({ bytesDone: size, bytesTotal: size });
      }
      expect(bytes.equals(device.get(`${local}/down-${size}`)!)).toBe(true);
    };
    await Promise.all([0, 1, 4096, 32_769, 9_000_001].map(roundTrip));
  });

  it("reads ranges of an open file, which keeps to it through a rename", async () => {
    const { sftp, remote } = await open();
    await write(sftp, `${remote}/log`, "0123456789");
    const reader = await sftp.openFile(`${remote}/log`, { listed: true });
    await sftp.rename(`${remote}/log`, `${remote}/log.1`);
    await sftp.writeFile(`${remote}/log.1`, Buffer.from("01234567-more"), "overwrite");

    const ranges = await Promise.all([reader.read(2, 3), reader.read(6, 100), reader.read(99, 1), reader.read(0, 0)]);
    expect(ranges.map(({ bytes }) => Buffer.from(bytes).toString())).toEqual(["234", "67-more", "", ""]);
    expect([reader.stat.size, ranges[0].stat.size]).toEqual([10, 13]);
    await fails(reader.read(-1, 1), "badRequest");
    await fails(reader.read(0, 5_000_000), "badRequest");
    await fails(sftp.openFile(remote, { listed: true }), "notRegularFile");
    await reader.close();
    await fails(reader.read(0, 1), "closed");
  });

  it.each(["up", "down"] as const)("resumes a copy %s, unless either side has changed", async (direction) => {
    const { sftp, remote, local, device } = await open();
    const request = { direction, remotePath: `${remote}/file`, localPath: `${local}/file` };
    const onDevice = {
      put: async (bytes: Uint8Array) => device.set(request.localPath, bytes),
      get: async () => device.get(request.localPath),
    };
    const onServer = {
      put: (bytes: Uint8Array) => sftp.writeFile(request.remotePath, bytes, "overwrite"),
      get: () => sftp.readFile(request.remotePath, 1e6),
    };
    const [source, partial] = direction === "up" ? [onDevice, onServer] : [onServer, onDevice];
    const bytes = randomBytes(300_000);
    if (direction === "down") await write(sftp, request.remotePath);
    await source.put(bytes);
    let last;
    await sftp.copy(request, (checkpoint) => (last = checkpoint));
    const resume = () => sftp.copy({ ...request, resume: { ...last, bytesDone: 100_000 } }, ignore);

    for (const damaged of [bytes.subarray(0, 99_999), randomBytes(100_000)]) {
      await partial.put(damaged);
      await fails(resume(), "sourceChanged");
    }
    await partial.put(bytes.subarray(0, 100_000));
    await resume();
    expect(bytes.equals(await partial.get())).toBe(true);

    await source.put(randomBytes(300_001));
    await fails(resume(), "sourceChanged");
    const elsewhere = direction === "up" ? { remotePath: `${remote}/missing` } : { localPath: `${local}/missing` };
    await fails(sftp.copy({ ...request, ...elsewhere, resume: last }, ignore), "sourceChanged");
  });

  it("compares and hashes the start of a device's file", async () => {
    const { sftp, remote, local, device } = await open();
    await write(sftp, `${remote}/file`, "abcdef");
    device.set(`${local}/file`, Buffer.from("abc-"));
    await sftp.compare(`${remote}/file`, `${local}/file`, 3);
    for (const length of [4, 7]) await fails(sftp.compare(`${remote}/file`, `${local}/file`, length), "sourceChanged");
    expect(await sftp.hashLocal(`${local}/file`, 3)).toMatch(/^ba7816bf8f01cfea.{48}$/);
    await fails(sftp.hashLocal(`${local}/file`, 5), "sourceChanged");
  });

  it("never copies over a file on either side", async () => {
    const { sftp, remote, local, device } = await open();
    const paths = { remotePath: `${remote}/file`, localPath: `${local}/file` };
    await fails(sftp.copy({ direction: "up", ...paths }, ignore), "localFileFailed");
    await write(sftp, paths.remotePath, "theirs");
    device.set(paths.localPath, Buffer.from("ours"));
    await fails(sftp.copy({ direction: "up", ...paths }, ignore), "alreadyExists");
    await fails(sftp.copy({ direction: "down", ...paths }, ignore), "localFileFailed");
    expect([await read(sftp, paths.remotePath), `${device.get(paths.localPath)}`]).toEqual(["theirs", "ours"]);
  });

  it("leaves nothing behind once a cancelled upload is removed", async () => {
    const { sftp, remote, local, device } = await open();
    const request = { direction: "up", remotePath: `${remote}/file`, localPath: `${local}/file` } as const;
    device.set(request.localPath, new Uint8Array(20_000_000));
    const controller = new AbortController();
    const abortMidway = ({ bytesDone }: CopyProgress) => bytesDone > 0 && controller.abort();
    await fails(sftp.copy(request, abortMidway, controller.signal), "cancelled");
    await sftp.removeFile(request.remotePath);
    expect(await list(sftp, remote)).toEqual([]);
  });

  it.each(["cancelled", "closed", "connectionLost"] as const)("gives up on a silent server when %s", async (code) => {
    const { sftp, remote, local, stall, drop } = await open();
    const controller = new AbortController();
    const request = { direction: "down", remotePath: `${remote}/file`, localPath: `${local}/file` } as const;
    await write(sftp, request.remotePath);
    stall();
    const calls = [
      sftp.list(remote, ignore, controller.signal),
      sftp.readFile(request.remotePath, 10, controller.signal),
      sftp.copy(request, ignore, controller.signal),
      sftp.copy({ ...request, localPath: `${local}/quiet`, quietMs: 600_000 }, ignore, controller.signal),
    ];
    const end = { cancelled: () => controller.abort(), closed: () => sftp.close(), connectionLost: drop }[code];
    await Promise.all([...calls.map((call) => fails(call, code)), end()]);
  });

  it("ends with its connection, and may still be closed", async () => {
    const { sftp, connection } = await open();
    await connection.close();
    await fails(sftp.stat("."), "closed");
    await expect(sftp.close()).resolves.toBeUndefined();
  });
});
