import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, renameSync, statSync } from "node:fs";
import { expect, test } from "vitest";
import { startEngine, startOpenSsh } from "../harness";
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

test.each([
  ["into a neighbour", "a/c/b", false, []],
  ["up", "b", false, []],
  ["far away", "x/y/z/other", false, [0]],
  ["far away, and cancelling", "x/y/z/other", true, [0]],
])("moving its folder %s during an upload strands no bytes", async (_, destination, cancels, sizesLeft) => {
  const { server, upload } = await connectForSaving(engine, startOpenSsh(), SLOW);
  const work = `${server.home}/work`;
  for (const folder of ["a/b", "a/c", "x/y/z"]) mkdirSync(`${work}/${folder}`, { recursive: true });
  const stop = new AbortController();
  function onProgress() {
    if (existsSync(`${work}/a/b`)) renameSync(`${work}/a/b`, `${work}/${destination}`);
    if (cancels) stop.abort();
  }
  const uploading = upload(`${work}/a/b/f`, LARGE, { onProgress, signal: stop.signal });
  await expect(uploading).rejects.toThrow(cancels ? "cancelled" : "notFound");
  const files = () => readdirSync(work, { recursive: true }).filter((name) => name.includes("whelk-"));
  await expect.poll(() => files().map((name) => statSync(`${work}/${name}`).size)).toEqual(sizesLeft);
});
