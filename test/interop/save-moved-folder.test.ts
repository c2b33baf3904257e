import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, renameSync, statSync } from "node:fs";
import { expect, test } from "vitest";
import { startEngine, startOpenSsh, startProFtpd, startRclone } from "../harness";
import { forFile } from "../harness/lifetimes";
import { MIB } from "./files-support";
import { connectForSaving } from "./save-support";

const engine = await forFile(startEngine());
const LARGE = randomBytes(5 * MIB);
const SLOW = { bitsPerSecond: 20e6 };

test.each([
  ["its folder", "a/b", false],
  ["a folder above", "a", false],
  ["a folder above that is then made anew", "a", true],
])("renaming %s during an upload leaves no hidden copy", async (_, renamed, madeAnew) => {
  const { server, upload } = await connectForSaving(engine, startOpenSsh(), SLOW);
  const work = `${server.home}/work`;
  mkdirSync(`${work}/a/b`, { recursive: true });
  function onProgress() {
    if (existsSync(`${work}/${renamed}.old`)) return;
    renameSync(`${work}/${renamed}`, `${work}/${renamed}.old`);
    if (madeAnew) mkdirSync(`${work}/a/b`, { recursive: true });
  }
  await expect(upload(`${work}/a/b/f`, LARGE, { onProgress })).rejects.toThrow("notFound");
  expect(readdirSync(work, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile())).toEqual([]);
});

const SERVERS = {
  OpenSSH: startOpenSsh,
  ProFTPD: startProFtpd,
  HiddenStores: () => startProFtpd({ config: ["HiddenStores on"] }),
  rclone: startRclone,
};
const TOO_DEEP_TO_FIND = "x/1/2/3/4/5/6/7";

test.each([
  ["OpenSSH", "a/c/b", false, []],
  ["OpenSSH", "b", false, []],
  ["OpenSSH", "x/1/2/other", true, []],
  ["rclone", "x/1/2/other", false, []],
  ["OpenSSH", `${TOO_DEEP_TO_FIND}/other`, false, [0]],
  ["OpenSSH", `${TOO_DEEP_TO_FIND}/other`, true, [0]],
  ["ProFTPD", `${TOO_DEEP_TO_FIND}/other`, false, [0]],
  ["HiddenStores", `${TOO_DEEP_TO_FIND}/other`, false, [0]],
])("on %s, moving its folder to %s strands no bytes (cancelled: %s)", async (name, destination, cancels, sizesLeft) => {
  const { server, upload } = await connectForSaving(engine, SERVERS[name](), SLOW);
  const work = `${server.home}/work`;
  for (const folder of ["a/b", "a/c", TOO_DEEP_TO_FIND]) mkdirSync(`${work}/${folder}`, { recursive: true });
  const stop = new AbortController();
  function onProgress() {
    // rclone makes the file only once it has some of the bytes.
    if (!existsSync(`${work}/a/b`) || readdirSync(`${work}/a/b`).length === 0) return;
    renameSync(`${work}/a/b`, `${work}/${destination}`);
    if (cancels) stop.abort();
  }
  const uploading = upload(`${work}/a/b/f`, LARGE, { onProgress, signal: stop.signal });
  await expect(uploading).rejects.toThrow(cancels ? "cancelled" : "notFound");
  const files = () => readdirSync(work, { recursive: true }).filter((name) => name.includes("whelk-"));
  await expect
    .poll(() => files().map((file) => statSync(`${work}/${file}`).size), { timeout: 20_000 })
    .toEqual(sizesLeft);
});
