import { existsSync, mkdirSync, readdirSync, renameSync } from "node:fs";
import { expect, test } from "vitest";
import { startEngine, startOpenSsh } from "../harness";
import { forFile } from "../harness/lifetimes";
import { MIB } from "./files-support";
import { connectForSaving } from "./save-support";

const engine = await forFile(startEngine());
const LARGE = "x".repeat(5 * MIB);

test.each([
  ["its folder", "a/b", false],
  ["a folder above", "a", false],
  ["a folder above that is then made anew", "a", true],
])("renaming %s during an upload leaves no hidden copy", async (_, renamed, madeAnew) => {
  const { server, upload } = await connectForSaving(engine, startOpenSsh());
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
