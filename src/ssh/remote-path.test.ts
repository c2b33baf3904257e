import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { baseName, displayPath, joinPath, parentPath, pathNames, toRemotePath } from "./remote-path";

const seeded = { seed: 22, numRuns: 300 };
const awkward = fc.constantFrom("%", "%25", "%FF", "\\", "\n", "\u202e", "🐚", " ", ".", "é");
const text = fc.array(fc.oneof(awkward, fc.string({ unit: "binary" }))).map((parts) => parts.join(""));
const name = text.filter((typed) => typed !== "" && !typed.includes("/")).map(toRemotePath);

describe("toRemotePath", () => {
  it("loses nothing", () => {
    fc.assert(
      fc.property(text, (typed) => decodeURIComponent(toRemotePath(typed)) === typed),
      seeded,
    );
  });

  it("replaces half of a surrogate pair and keeps a whole one", () => {
    expect(toRemotePath("a\ud83d🐚")).toBe("a\ufffd🐚");
  });
});

describe("displayPath", () => {
  it.each([
    ["100%25 done", "100% done"],
    ["%25FF", "%FF"],
    ["caf%E9", "caf\\xE9"],
    ["two\nlines\t", "two\\nlines\\t"],
    ["\x1b[31m", "\\u001B[31m"],
    ["photo\u202egnp.sh", "photo\\u202Egnp.sh"],
    ["👩‍💻 笔记", "👩‍💻 笔记"],
  ])("shows %j as %j", (path, shown) => {
    expect(displayPath(path)).toBe(shown);
  });

  it("never holds a control character", () => {
    fc.assert(
      fc.property(text, (typed) => !/[\p{Cc}\p{Bidi_Control}]/u.test(displayPath(toRemotePath(typed)))),
      seeded,
    );
  });

  it("shows printable text as it was typed", () => {
    fc.assert(
      fc.property(fc.string(), (typed) => displayPath(toRemotePath(typed)) === typed),
      seeded,
    );
  });
});

describe("the parts of a path", () => {
  it.each([
    ["/", "/", "/"],
    ["/etc", "/", "etc"],
    ["/etc//ssh/", "/etc", "ssh"],
    ["notes", ".", "notes"],
    ["a/../b", "a/..", "b"],
  ])("%s is in %s and is named %s", (path, parent, base) => {
    expect([parentPath(path), baseName(path)]).toEqual([parent, base]);
  });

  it("come apart as they were joined", () => {
    fc.assert(
      fc.property(fc.array(name), name, (folders, last) => {
        const folder = folders.reduce(joinPath, "/");
        const path = joinPath(folder, last);
        expect([parentPath(path), baseName(path), pathNames(path)]).toEqual([folder, last, [...folders, last]]);
      }),
      seeded,
    );
  });
});
