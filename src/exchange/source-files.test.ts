import { zipSync } from "fflate";
import { expect, test, vi } from "vitest";
import { AppError } from "~/errors/app-error";
import { looseFiles } from "../../test/fakes/exchange";
import { MOST_FILE_BYTES, MOST_FILES } from "./limits";
import { pickSourceFolder, readPickedFiles } from "./source-files";

const zipOf = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, Buffer.from(text)])));

test("a zip is unpacked without its clutter, whichever system made it", async () => {
  const zip = zipOf({
    ".ssh/config": "a",
    ".ssh\\conf.d\\work": "b",
    "__MACOSX/.ssh/._config": "c",
    ".ssh/.git/config": "d",
  });
  expect(await looseFiles({ "ssh.zip": zip, key: "e" })).toMatchObject([
    { path: ".ssh/config", isLoose: false },
    { path: ".ssh/conf.d/work", isLoose: false },
    { path: "key", isLoose: true },
  ]);
});

test.each([
  ["badZip", { zip: zipOf({ config: "Host web" }).subarray(0, 60) }],
  ["tooLarge", { zip: zipOf({ config: Buffer.alloc(MOST_FILE_BYTES + 1) }) }],
  ["tooLarge", { zip: zipOf({ ...Array(MOST_FILES + 1).fill("") }) }],
  ["tooLarge", { a: Buffer.alloc(MOST_FILE_BYTES), b: "#" }],
])("files are refused as %s (%#)", async (code, files) => {
  await expect(looseFiles(files)).rejects.toMatchObject({ code });
});

test("every picked file is released, and none is read once one is too large", async () => {
  const picked = [5e9, 1].map((size) => ({ size, read: vi.fn(), release: vi.fn() }));
  await expect(readPickedFiles(picked)).rejects.toThrow("tooLarge");
  expect(picked.map(({ read, release }) => [read.mock.calls.length, release.mock.calls.length])).toEqual(
    Array(2).fill([0, 1]),
  );
});

test("a picked folder's copy is deleted, also when a file cannot be read", async () => {
  const read = vi.fn().mockResolvedValueOnce(Buffer.from("key")).mockRejectedValue(new Error("The disk failed"));
  const copy = { at: () => ({ read }), remove: vi.fn(async () => {}) };
  const device = { pickFolder: async () => ({ name: "ssh", copy, entries: [{ path: "id", size: 3 }] }) };
  expect(await pickSourceFolder(device)).toMatchObject({ name: "ssh", files: [{ path: "id" }] });
  await expect(pickSourceFolder(device)).rejects.toThrow("localFileFailed");
  expect(copy.remove).toHaveBeenCalledTimes(2);
});

test("a folder past the limits is refused like files that are", async () => {
  const device = { pickFolder: () => Promise.reject(new AppError("folderTooLarge")) };
  await expect(pickSourceFolder(device)).rejects.toMatchObject({ name: "ImportError", code: "tooLarge" });
});
