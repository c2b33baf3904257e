import { generateKeyPairSync } from "node:crypto";
import { expect, test } from "vitest";
import { createImporter } from "../../test/fakes/exchange";
import sample from "../../test/formats/export-1.json";
import { planImport } from "./import-file";
import { MOST_FILE_BYTES } from "./limits";

const EXPORT = JSON.stringify(sample, null, 2);
const CONFIG = "Host web\n  HostName web.test\n  User ada\n  Port 2222\n  Compression yes\n";
const KEY = generateKeyPairSync("ed25519").privateKey.export({ type: "pkcs8", format: "pem" });

test.each([
  ["empty", ""],
  ["empty", "\ufeff \r\n"],
  ["utf16", Buffer.from(`\ufeff${CONFIG}`, "utf16le")],
  ["utf16", Buffer.from(EXPORT, "utf16le").swap16()],
  ["notUtf8", Buffer.from(`# Büro\n${CONFIG}`, "latin1")],
  ["binary", "PK\x03\x04\0\0"],
  ["privateKey", KEY],
  ["publicKey", "ssh-ed25519 AAAAC3 ada@laptop"],
  ["knownHosts", "[web.test]:2222 ssh-ed25519 AAAAC3"],
  ["knownHosts", "|1|c2FsdA==|aGFzaA== ecdsa-sha2-nistp256 AAAAE2"],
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

test("JSON is known to be cut off, wherever it stops", async () => {
  const { plan } = createImporter();
  const bytes = Buffer.from(EXPORT);
  for (let end = 1; end < bytes.length; end++) await expect(plan(bytes.subarray(0, end))).rejects.toThrow("cutOff");
});

test("a file that is known to be too large is released unread", async () => {
  const calls = [];
  const file = { size: 5e9, read: () => calls.push("read"), release: () => calls.push("release") };
  await expect(planImport(file, {})).rejects.toThrow("tooLarge");
  expect(calls).toEqual(["release"]);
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
