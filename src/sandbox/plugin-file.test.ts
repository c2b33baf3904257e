import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createTestCore } from "../../test/fakes/core";
import { pluginText, readPlugin } from "../../test/fakes/plugins";
import { FILE_BYTES } from "./limits";
import { PluginFileError, readPluginFile } from "./plugin-file";

const core = createTestCore();
const read = (content) => readPlugin(core, content);
const clean = pluginText("throw new Error(`never\nrun`); // é", { permissions: "storage, insertText" });

test("reads a picked file, hashes it as sha256sum does, and lets go of it", async () => {
  const path = "examples/plugins/screen-diff.js";
  const { files, cipher } = core.services;
  files.toPick = [path];

  expect(await readPluginFile(cipher, (await files.pick())[0])).toMatchObject({
    manifest: { id: "whelk.screen-diff", name: "Screen diff", permissions: ["readActiveSession", "storage"] },
    sourceHash: createHash("sha256").update(readFileSync(path)).digest("hex"),
  });
  expect(files.released).toEqual([path]);
});

test.each([
  ["a BOM", `\ufeff${clean}`],
  ["CRLF", clean.replaceAll("\n", "\r\n")],
  ["CR", clean.replaceAll("\n", "\r")],
  ["a BOM and mixed line endings", `\ufeff${clean.replace("\n", "\r\n")}`],
])("a file with %s is the same plugin", async (_, text) => {
  expect(await read(text)).toEqual(await read(clean));
});

test.each([
  ["text above it", `\n/* Copyright */\n${clean}`],
  ["tabs and no-break spaces", clean.replaceAll("// @", "\t//@").replaceAll(" ", "\u00a0\t")],
  ["capitals and colons", clean.replace("@name", "@Name:")],
  ["blank lines and credits", clean.replace("// @name", "//\n\n// @author A\n// @author B\n// @name")],
  ["permissions repeated, without commas", clean.replace("storage,", "insertText storage")],
])("a manifest with %s reads the same", async (_, text) => {
  const permissions = ["insertText", "storage"];
  expect((await read(text)).manifest).toEqual({ id: "test.probe", name: "Probe", version: "1.0.0", permissions });
});

test.each([
  ["tooLarge", pluginText().padEnd(FILE_BYTES + 1), {}],
  ["empty", "\ufeff \n", {}],
  ["binary", "PK\x03\x04\0\0", {}],
  ["notUtf8", Buffer.from(`\ufeff${clean}`, "utf16le"), {}],
  ["notUtf8", Buffer.from(clean, "latin1"), {}],
  ["noManifest", "whelk.addCommand()", {}],
  ["unclosed", clean.replace("==/", "=="), {}],
  ["badLine", clean.replace("// @name", "name"), { line: 3 }],
  ["unknownField", clean.replace("@permissions", "@permission"), { line: 5, found: "permission" }],
  ["unknownField", clean.replace("@name", "@constructor"), { line: 3, found: "constructor" }],
  ["repeated", clean.replace("@version", "@name"), { line: 4, found: "name" }],
  ["missing", clean.replace("// @version 1.0.0\n", ""), { found: "version" }],
  ["invalid.id", clean.replace("test.probe", "test.probe/../hosts"), { line: 2 }],
  ["invalid.id", clean.replace("test.probe", "index"), { line: 2 }],
  ["invalid.name", clean.replace("Probe", "P".repeat(61)), { line: 3 }],
  ["invalid.name", clean.replace("Probe", "Pro\u202ebe"), { line: 3 }],
  ["invalid.version", clean.replace("1.0.0", ""), { line: 4 }],
  ["invalid.permissions", clean.replace("insertText", "network"), { line: 5, found: "network" }],
])("refuses a file as %s (%#)", async (code, content, where) => {
  await expect(read(content)).rejects.toMatchObject({ code, where });
});

test("takes a file of exactly the limit", async () => {
  expect((await read(pluginText().padEnd(FILE_BYTES))).source).toHaveLength(FILE_BYTES);
});

test("any damage gives a plugin that installs, or a named cause", async () => {
  const damage = fc.tuple(fc.nat(clean.length), fc.nat(8), fc.string({ unit: "binary", maxLength: 4 }));
  const property = fc.asyncProperty(damage, ([at, cut, text]) =>
    read(clean.slice(0, at) + text + clean.slice(at + cut)).then(
      (file) => core.plugins.installed.install(file),
      (error) => void expect(error).toBeInstanceOf(PluginFileError),
    ),
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
