import fc from "fast-check";
import { expect, test } from "vitest";
import { FakeSftpServer } from "../../test/fakes/sftp";
import { inOrder, readFolder, sortOrders } from "./listing";

const labels = (entries) => entries.map(({ label }) => label).join(" ");
const byName = { order: () => "name" };

function sample() {
  const server = new FakeSftpServer();
  server.disk
    .file("/srv/log10", "1")
    .file("/srv/Log2", "123")
    .folder("/srv/www")
    .file("/srv/.env", "12")
    .symlink("/srv/caf%E9", "a long target");
  return server;
}

test.each([
  ["name", "www .env caf\\xE9 Log2 log10"],
  ["nameReversed", "www log10 Log2 caf\\xE9 .env"],
  ["newest", "www caf\\xE9 .env Log2 log10"],
  ["oldest", "www log10 Log2 .env caf\\xE9"],
  ["largest", "www Log2 .env log10 caf\\xE9"],
  ["smallest", "www caf\\xE9 log10 .env Log2"],
])("folders come first, then the order %s", async (order, expected) => {
  expect(labels((await readFolder(sample().open(), "/srv", { order: () => order })).entries)).toBe(expected);
});

test("however entries arrive, and whenever the order changes, the result is that of one sort", async () => {
  const entry = fc.record({
    name: fc.stringMatching(/^[aAb01.]{1,4}$/),
    kind: fc.constantFrom("file", "directory", "symlink"),
    size: fc.nat(3),
    modifiedAt: fc.nat(3),
  });
  const orders = fc.constantFrom(...sortOrders);
  const entries = fc.uniqueArray(entry, { selector: ({ name }) => name, maxLength: 60, size: "max" });

  await fc.assert(
    fc.asyncProperty(entries, fc.integer({ min: 1, max: 20 }), orders, orders, async (all, step, first, last) => {
      let order = first;
      const read = (size, chosen) => {
        const list = async (_, onEntries) => {
          for (let at = 0; at < all.length; at += size) {
            await new Promise(setImmediate);
            onEntries(all.slice(at, at + size));
            order = last;
          }
        };
        return readFolder({ list, realPath: async () => "/" }, "/", { order: chosen });
      };
      expect(inOrder(await read(step, () => order), last)).toEqual(await read(Infinity, () => last));
    }),
    { seed: 5, numRuns: 60 },
  );
});

test("entries are handed over as they arrive, until the reading is cancelled", async () => {
  const server = new FakeSftpServer();
  for (let index = 0; index < 5000; index++) server.disk.file(`/big/${index}`, "");
  const stop = new AbortController();
  const counts = [];
  const onPartial = ({ entries }) => counts.push(entries.length) && entries.length === 2000 && stop.abort();

  const reading = readFolder(server.open(), "/big", { ...byName, onPartial, signal: stop.signal });
  await expect(reading).rejects.toThrow("cancelled");
  expect(counts).toEqual([0, 1000, 2000]);
});

test("a folder reached through a symlink gives paths that do not depend on the link", async () => {
  const server = sample();
  server.disk.symlink("/current", "/srv");
  expect((await readFolder(server.open(), "/current", byName)).entries[0].path).toBe("/srv/www");
});
