import fc from "fast-check";
import { expect, test } from "vitest";
import { toRemotePath } from "~/ssh/remote-path";
import { localName } from "./local-name";

test.each([
  ["/a/it's [1] 100%25 😀.txt", "it's [1] 100% 😀.txt"],
  ["/a/.bashrc", ".bashrc"],
  ["/a/..", "_"],
  ["/", "_"],
  ["/a/..\\..\\names", ".._.._names"],
  ["/a/caf%E9\n\u202e.txt", "caf___.txt"],
  ["/a/%2E%2E%2Fup", "___up"],
  [`/a/${"語".repeat(85)}.tar.gz`, `${"語".repeat(64)}.tar.gz`],
])("%j is downloaded as %j", (path, name) => {
  expect(localName(path)).toBe(name);
});

test("any name becomes one short segment", () => {
  const unit = fc.oneof(fc.constantFrom(".", "/", "\\", "\0", " "), fc.string({ unit: "binary" }));
  fc.assert(
    fc.property(fc.string({ unit, size: "medium" }), (text) => {
      const name = localName(toRemotePath(text));
      expect(name).not.toMatch(/^\.{0,2}$|[/\\\0]/);
      expect(Buffer.byteLength(name)).toBeLessThan(255);
    }),
    { seed: 5 },
  );
});
