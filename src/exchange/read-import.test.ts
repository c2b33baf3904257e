import { expect, test } from "vitest";
import { createImporter, looseFiles } from "../../test/fakes/exchange";
import sample from "../../test/formats/export-1.json";
import { MOST_FILE_BYTES } from "./limits";

const EXPORT = JSON.stringify(sample, null, 2);
const CONFIG = "Host web\n  HostName web.test\n  User ada\n  Port 2222\n  Compression yes\n";

test.each([
  ["empty", ""],
  ["empty", "\ufeff \r\n"],
  ["unknown", Buffer.from(`\ufeff${CONFIG}`, "utf16le")],
  ["unknown", Buffer.from(EXPORT, "utf16le").swap16()],
  ["notUtf8", Buffer.from(EXPORT, "latin1")],
  ["badZip", "PK\x03\x04\0\0"],
  ["publicKey", "ssh-ed25519 AAAAC3 ada@laptop"],
  ["unknown", "label,host\nWeb,web.test"],
  ["badJson", EXPORT.replace(",", "")],
  ["badJson", EXPORT.replace('"', "")],
  ["badJson", `// My hosts\n${EXPORT}`],
  ["otherJson", '{"hosts": []}'],
  ["newerFormat", JSON.stringify({ ...sample, formatVersion: 2, hosts: "changed" })],
  ["tooLarge", Buffer.alloc(MOST_FILE_BYTES + 1, "#")],
])("a file is refused as %s (%#)", async (code, contents) => {
  await expect(createImporter().plan(contents)).rejects.toMatchObject({ name: "ImportError", code });
});

test("an export that is picked with other files is named as one", async () => {
  const { plan } = createImporter();
  const { hosts, notes } = await plan(looseFiles({ "whelk.json": EXPORT, config: CONFIG }));
  expect(hosts).toMatchObject([{ label: "web" }]);
  expect(notes).toContainEqual({ reason: "exportAmongFiles", text: "whelk.json" });
  await expect(plan(looseFiles({ "a.json": EXPORT, "b.json": EXPORT }))).rejects.toThrow("exportAmongFiles");
});

test("JSON is known to be cut off, wherever it stops", async () => {
  const { plan } = createImporter();
  const bytes = Buffer.from(EXPORT);
  for (let end = 1; end < bytes.length; end++) await expect(plan(bytes.subarray(0, end))).rejects.toThrow("cutOff");
});

test("a Latin-1 letter does no harm in a comment, and is never misread in a value", async () => {
  const config = `# Büro\n${CONFIG}  User no # josé\nHost db\n  User josé\nHost büro\n  HostName b.test`;
  const { hosts, notes } = await createImporter().plan(Buffer.from(config, "latin1"));
  expect(hosts).toMatchObject([{ label: "web", username: "ada" }]);
  expect(notes.filter(({ reason }) => reason === "notUtf8").map(({ line }) => line.number)).toEqual([9, 10]);
});

test.each([
  ["a BOM", (text) => `\ufeff${text}`],
  ["CRLF", (text) => text.replaceAll("\n", "\r\n")],
  ["CR", (text) => text.replaceAll("\n", "\r")],
  ["mixed line endings", (text) => text.replace("\n", "\r\n")],
])("a file with %s imports like a clean one", async (_, resave) => {
  const outcome = async (text) => {
    const plan = await createImporter().plan(text);
    return { ...plan, hosts: plan.hosts.map(({ id, createdAt, ...host }) => host) };
  };
  for (const text of [EXPORT, CONFIG]) expect(await outcome(resave(text))).toEqual(await outcome(text));
});
