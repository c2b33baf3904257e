import { generateKeyPairSync } from "node:crypto";
import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import { cleanKeyText, readKeyFile } from "./key-text";
import { KeyTextError } from "./key-text-error";

const newKey = (paramEncoding = "named") => generateKeyPairSync("ec", { namedCurve: "P-256", paramEncoding });
const { privateKey, publicKey } = newKey();
const pem = (type, cipher?) =>
  privateKey.export({ format: "pem", type, ...(cipher && { cipher, passphrase: "phrase" }) });
const plain = pem("pkcs8");
const armour = (label, bytes) => `-----BEGIN ${label}-----\n${btoa(bytes)}\n-----END ${label}-----\n`;

const manglings = {
  "as it is": (key) => key,
  CRLF: (key) => key.replaceAll("\n", "\r\n"),
  "CR alone": (key) => key.replaceAll("\n", "\r"),
  "a BOM": (key) => `\ufeff${key}`,
  "indented in YAML": (key) => `key: |\n${key.replace(/^/gm, "    ")}next: 1`,
  "newlines turned to spaces": (key) => key.replaceAll("\n", " "),
  "newlines lost": (key) => key.replaceAll("\n", ""),
  "wrapped again": (key) => key.replaceAll("\n", " ").replace(/.{17}/g, "$&\n"),
  "quoted in a reply": (key) => `On Monday, Ana wrote:\n${key.replace(/^/gm, "> > ")}\n-- \nBen`,
  "sent, and quoted below": (key) => `${key}\n${key.replace(/^/gm, "> ")}`,
  "in JSON": (key) => JSON.stringify({ key }).replaceAll("/", "\\/"),
  "in JSON twice over": (key) => JSON.stringify(JSON.stringify(key.replaceAll("\n", "\r\n"))),
  "each line in quotes": (key) => key.replace(/.+/g, '"$&\\n"'),
  "smart dashes and hard spaces": (key) => key.replaceAll("--", "—").replaceAll(" ", "\u00a0"),
  "after other blocks": (key) => armour("EC PARAMETERS", "curve") + armour("CERTIFICATE", "cert") + key,
  "beside its public key": (key) => `ssh-ed25519 AAAAC3Nz me@laptop\n${key}`,
};

describe.each([
  ["PKCS#8", plain],
  ["encrypted PKCS#8", pem("pkcs8", "aes-256-cbc")],
  ["PEM with AES", pem("sec1", "aes-128-cbc")],
  ["PEM with 3DES", pem("sec1", "des-ede3-cbc")],
])("%s", (_, key) => {
  test.each(Object.entries(manglings))("%s", (_, mangle) => expect(cleanKeyText(mangle(key))).toBe(key));
});

const picked = (content) => ({ read: async (limit) => Buffer.from(content).subarray(0, limit), release: vi.fn() });

test.each([
  ["notAKey", ""],
  ["notAKey", "hunter2"],
  ["publicKey", "ssh-ed25519 AAAAC3NzaC1lZDI1NTE5 me@laptop"],
  ["publicKey", "ecdsa-sha2-nistp256 AAAAE2VjZHNh"],
  ["publicKey", publicKey.export({ format: "pem", type: "spki" })],
  ["publicKey", "---- BEGIN SSH2 PUBLIC KEY ----\nAAAA\n---- END SSH2 PUBLIC KEY ----"],
  ["cutOff", plain.slice(0, 100)],
  ["cutOff", plain.slice(50)],
  ["cutOff", plain.slice(0, 50) + plain.slice(51)],
  ["cutOff", `${plain.slice(0, 50)}...${plain.slice(-50)}`],
  ["damaged", `${plain.slice(0, 50)}*${plain.slice(51)}`],
  ["severalKeys", plain + newKey().privateKey.export({ format: "pem", type: "pkcs8" })],
  ["utf16", Buffer.from(`\ufeff${plain}`, "utf16le")],
  ["utf16", Buffer.from(plain, "utf16le").swap16()],
  ["putty", "PuTTY-User-Key-File-1: ssh-rsa"],
  ["damaged", "PuTTY-User-Key-File-3: ssh-ed25519\nEncryption: none"],
  ["sshCom", "---- BEGIN SSH2 ENCRYPTED PRIVATE KEY ----\nP2/56w=="],
  ["der", privateKey.export({ format: "der", type: "pkcs8" })],
  ["explicitCurve", newKey("explicit").privateKey.export({ format: "pem", type: "sec1" })],
  ["dsa", armour("DSA PRIVATE KEY", "key")],
  ["dsa", armour("OPENSSH PRIVATE KEY", "openssh-key-v1\0 ssh-dss")],
  ["securityKey", armour("OPENSSH PRIVATE KEY", "openssh-key-v1\0 sk-ssh-ed25519@openssh.com")],
  ["keyUnsupported", pem("sec1", "camellia-128-cbc")],
  ["tooLarge", plain.padEnd(64 * 1024 + 1)],
])("a file is refused as %s, and released (%#)", async (code, content) => {
  const file = picked(content);
  await expect(readKeyFile(file)).rejects.toMatchObject({ code });
  expect(file.release).toHaveBeenCalledOnce();
});

test("a file of exactly 64 KB is read", async () => {
  expect(await readKeyFile(picked(plain.padEnd(64 * 1024)))).toBe(plain);
});

test("no text around a key changes it", () => {
  const text = fc.string({ unit: "binary" });
  fc.assert(
    fc.property(text, text, (before, after) => cleanKeyText(before + plain + after) === plain),
    { seed: 1 },
  );
});

test("a key that stops anywhere before its END line is refused", () => {
  for (let end = 0; end < plain.lastIndexOf("KEY"); end++) {
    expect(() => cleanKeyText(plain.slice(0, end))).toThrow(KeyTextError);
  }
});
