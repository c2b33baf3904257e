import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { importedSnippetSchema } from "./validation";
import { createTestCore } from "../../test/fakes/core";
import { refuseWrites } from "../../test/fakes/full-disk";
import { removeSnippet, reorderSnippets, saveSnippet } from "./changes";
import { snippetFormSchema, snippetFormValues } from "./snippet-form";
import { filterSnippets, sortSnippets, tagNames } from "./snippet-list";

let core;
beforeEach(() => void (core = createTestCore()));

function add(name, typed = {}, id = randomUUID()) {
  saveSnippet(core.store, id, snippetFormSchema.parse({ ...snippetFormValues(), name, body: "ls", ...typed }));
  return core.store.snippets.get(id);
}

const names = (snippets = sortSnippets(core.store.snippets.all())) => snippets.map(({ name }) => name).join("");

test("reordering some snippets moves no other, and an edit keeps its place", () => {
  const [, b, , d, , f] = [..."abcdef"].map((name) => add(name));
  reorderSnippets(core.store, [f, b, { id: "gone" }, d]);
  add("B", {}, b.id);
  add("g");
  expect(names()).toBe("afcBedg");
});

test("snippets that share an index can be reordered", () => {
  const [a, b, c] = [..."abc"].map((name) => ({ ...add(name), sortIndex: 0 }));
  core.store.snippets.putAll([a, b, c]);
  reorderSnippets(core.store, [c, b]);
  expect(names()).toBe("acb");
});

test("search reads names, tags and bodies, within the chosen tag", () => {
  const all = [
    add("x", { tags: " Disk，logs, disk,", body: "df -h" }),
    add("y", { tags: "disk" }),
    add("z", { body: "df" }),
  ];
  expect(all[0].tags).toEqual(["Disk", "logs"]);
  expect(tagNames(all)).toEqual(["Disk", "logs"]);
  const found = (query, tag?) => names(filterSnippets(all, { query, tag }));
  expect([found("DF"), found("logs"), found("y"), found("", "Disk"), found("df", "Disk")]).toEqual([
    "xz",
    "x",
    "y",
    "xy",
    "x",
  ]);
  expect([found("#disk"), found("#df")]).toEqual(["xy", ""]);
});

test("deleting clears the hosts' references, or changes nothing", async () => {
  const [a, b] = [add("a"), add("b")];
  for (const { id } of [a, b, a]) await core.addHost({ startupSnippetId: id });
  const references = () => core.store.hosts.all().map((host) => host.startupSnippetId);

  const freeDisk = refuseWrites(core.services.keyValue, "snippets");
  expect(() => removeSnippet(core.store, a.id)).toThrow("localDiskFull");
  expect([names(), references()]).toEqual(["ab", [a.id, b.id, a.id]]);

  freeDisk();
  removeSnippet(core.store, a.id);
  expect([names(), references()]).toEqual(["b", [undefined, b.id, undefined]]);
});

test("a body may have 10,000 characters, and a Windows line break counts as one", () => {
  expect(add("a", { body: "x\r\n".repeat(5000) }).body).toBe("x\n".repeat(5000));
});

const v = { name: "v" };

test.each([
  [{ body: "x".repeat(10_001) }, "snippetBody"],
  [{ body: " \n" }, "required"],
  [{ body: "echo $\x01{{v}}", variables: [v] }, "snippets.errors.control"],
  [{ body: "echo '{{v}}'", variables: [{ name: " v " }] }, "snippets.hazards.quoted"],
  [{ body: "cat <<E\r{{v}}\rE", variables: [v] }, "snippets.hazards.hereDocument"],
  [{ body: "echo {{ v }}", variables: [v] }, "snippets.errors.unused"],
  [{ body: "echo {{v}}", variables: [v, v] }, "snippets.errors.duplicate"],
  [{ body: "echo {{.Names}}", variables: [{ name: ".Names" }] }, "snippets.errors.variableName"],
  [{ body: `echo ${"x".repeat(4090)} {{v}}`, variables: [v] }, "snippets.errors.longLine"],
  ...[..."\n\r\t\x03\x15\x1b\x7f\x9b"].map((defaultValue) => [
    { body: "echo {{v}}", variables: [{ ...v, defaultValue }] },
    "snippets.errors.value",
  ]),
])("the stored format refuses case %#", (fields, message) => {
  const { error } = importedSnippetSchema.safeParse({ ...add("a"), ...fields });
  expect(error.issues.map((issue) => issue.message)).toEqual([message]);
});
