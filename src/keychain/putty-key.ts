import { cbc } from "@noble/ciphers/aes.js";
import { hmac } from "@noble/hashes/hmac.js";
import { sha1 } from "@noble/hashes/legacy.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { fromUint8Array } from "js-base64";
import { AppError } from "~/errors/app-error";
import type { KeyTools } from "~/ssh/keys";
import { formatPem } from "./key-text";
import { KeyTextError } from "./key-text-error";
import type { PuttyFile } from "./putty-file";
import { WireReader } from "./wire-reader";
import { wireString, wireUint32 } from "./wire-writer";

interface FileKeys {
  cipherKey: Uint8Array;
  iv: Uint8Array;
  macKey: Uint8Array;
}

/** Rewrites a PuTTY key in OpenSSH's format, encrypted with the same passphrase. A needless passphrase is ignored. */
export async function convertPuttyKey(file: PuttyFile, given: string | undefined, tools: KeyTools): Promise<string> {
  const isEncrypted = file.encryption !== "none";
  const passphrase = isEncrypted ? (given ?? "") : "";
  if (isEncrypted && !passphrase) throw new AppError("passphraseNeeded");

  const { cipherKey, iv, macKey } = await deriveFileKeys(file, passphrase, tools);
  const { algorithm, encryption, publicBlob } = file;
  const privateBlob = isEncrypted
    ? cbc(cipherKey, iv, { disablePadding: true }).decrypt(file.privateBlob)
    : file.privateBlob;
  // Spaces at the end of the comment's line may be its own, or have come with a paste.
  const isIntact = [file.comment, file.comment.replace(/ $/, ""), file.comment.trimEnd()].some((comment) => {
    const signed = encode(algorithm, encryption, comment, publicBlob, privateBlob);
    return bytesToHex(hmac(file.version === 2 ? sha1 : sha256, macKey, signed)) === file.mac;
  });
  if (!isIntact) throw isEncrypted ? new AppError("wrongPassphrase") : new KeyTextError("damaged");

  const plain = formatPem("OPENSSH", fromUint8Array(encodeOpenSshKey(publicBlob, privateBlob)));
  return isEncrypted ? (await tools.encrypt(plain, passphrase)).privateKey : plain;
}

async function deriveFileKeys({ version, argon2 }: PuttyFile, passphrase: string, tools: KeyTools): Promise<FileKeys> {
  if (version === 2) {
    const hash = (prefix: string): Uint8Array => sha1(utf8ToBytes(prefix + passphrase));
    return {
      cipherKey: concatBytes(hash("\0\0\0\0"), hash("\0\0\0\x01")).slice(0, 32),
      iv: new Uint8Array(16),
      macKey: hash("putty-private-key-file-mac-key"),
    };
  }
  const derived = argon2
    ? await tools.derive(passphrase, hexToBytes(argon2.salt), { ...argon2, length: 80 })
    : new Uint8Array();
  return { cipherKey: derived.slice(0, 32), iv: derived.slice(32, 48), macKey: derived.slice(48) };
}

/** The layout is that of OpenSSH's PROTOCOL.key, with no cipher. */
function encodeOpenSshKey(publicBlob: Uint8Array, privateBlob: Uint8Array): Uint8Array {
  const body = concatBytes(encode(0, 0), encodeKeyFields(publicBlob, privateBlob), encode(""));
  const padding = Uint8Array.from({ length: -body.length & 7 }, (_, index) => index + 1);
  return concatBytes(
    utf8ToBytes("openssh-key-v1\0"),
    encode("none", "none", "", 1, publicBlob, concatBytes(body, padding)),
  );
}

function encodeKeyFields(publicBlob: Uint8Array, privateBlob: Uint8Array): Uint8Array {
  const [publicPart, privatePart] = [new WireReader(publicBlob), new WireReader(privateBlob)];
  try {
    const type = publicPart.text();
    if (type === "ssh-rsa") {
      const [e, n] = [publicPart.bytes(), publicPart.bytes()];
      const [d, p, q, iqmp] = [privatePart.bytes(), privatePart.bytes(), privatePart.bytes(), privatePart.bytes()];
      return encode(type, n, e, d, iqmp, p, q);
    }
    if (type !== "ssh-ed25519") return concatBytes(publicBlob, encode(privatePart.bytes()));
    // PuTTY takes the seed for a little-endian number, and some releases drop the zeros at its end.
    const seedAndPoint = new Uint8Array(64);
    seedAndPoint.set(privatePart.bytes());
    seedAndPoint.set(publicPart.bytes(), 32);
    return concatBytes(publicBlob, encode(seedAndPoint));
  } catch (cause) {
    throw new KeyTextError("damaged", { cause });
  }
}

/** Writes each number as RFC 4251's `uint32`, and anything else as its `string`. */
function encode(...fields: (number | string | Uint8Array)[]): Uint8Array {
  return concatBytes(...fields.map((field) => (typeof field === "number" ? wireUint32(field) : wireString(field))));
}
