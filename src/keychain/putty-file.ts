import { toUint8Array } from "js-base64";
import type { Argon2Settings } from "~/ssh/keys";
import { KeyTextError } from "./key-text-error";

/** These are the parts of a `.ppk` file, which appendix C of PuTTY's manual describes. */
export interface PuttyFile {
  /** This is the file's own text, without whatever stood around it. */
  text: string;
  version: 2 | 3;
  algorithm: string;
  encryption: "none" | "aes256-cbc";
  comment: string;
  publicBlob: Uint8Array;
  privateBlob: Uint8Array;
  /** The MAC is in lower-case hex. */
  mac: string;
  /** Only an encrypted file of version 3 has this. */
  argon2?: Omit<Argon2Settings, "length"> & { salt: string };
}

const PUTTY_OPENING = "PuTTY-User-Key-File-";

const ALGORITHM = /^(?:ssh-ed25519|ssh-rsa|ecdsa-sha2-nistp(?:256|384|521))$/;
const ARGON2_VARIANTS = new Map<string | undefined, Argon2Settings["variant"]>([
  ["Argon2id", "argon2id"],
  ["Argon2i", "argon2i"],
]);
/** A file names the cost of opening it. These limits allow 256 MiB, and some seconds' work for a phone. */
const MOST_MEMORY_KIB = 256 * 1024;
const MOST_KIB_TIMES_PASSES = 16 * MOST_MEMORY_KIB;

/** The MAC covers the comment, so this part is read with its spaces. A line may be indented or quoted with `>`. */
const HEAD = /^(\d): *([\w@.-]+?)[\s>]*Encryption: *([\w-]+?)[\s>]*Comment: ?(.*?)(?:[\r\n][\s>]*)?Public-Lines: *\d+/;
/** The rest is read with one space for each line break, since a paste may have done the same. */
const BODY = /^([\w+/= ]+) (?:Key-Derivation: (.+) )?Private-Lines: \d+ ([\w+/= ]+) Private-MAC: ([\da-f]{40,64})/i;
const DERIVATION =
  /^(\w+) Argon2-Memory: (\d+) Argon2-Passes: (\d+) Argon2-Parallelism: (\d+) Argon2-Salt: ((?:[\da-f]{2}){16,})$/i;

/** Reads the PuTTY key in `text`, and gives undefined if there is none. Throws a `KeyTextError` for one that is unusable. */
export function readPuttyFile(text: string): PuttyFile | undefined {
  const [, rest, another] = text.split(PUTTY_OPENING, 3);
  if (rest === undefined) return undefined;
  if (another !== undefined) throw new KeyTextError("severalKeys");
  if (!/^[23]:/.test(rest)) throw new KeyTextError("putty");

  const [head = "", version, algorithm = "", encryption, comment = ""] = HEAD.exec(rest) ?? [];
  const [, publicText = "", derivation, privateText = "", mac] =
    BODY.exec(rest.slice(head.length).replace(/[\s>]+/g, " ")) ?? [];
  if (!head || !mac) throw new KeyTextError("damaged");
  if (algorithm === "ssh-dss") throw new KeyTextError("dsa");
  if (!ALGORITHM.test(algorithm)) throw new KeyTextError("damaged");
  // Windows writes a comment in its own code page. Its bytes are lost by now, so the MAC could never match.
  if ((encryption !== "none" && encryption !== "aes256-cbc") || comment.includes("\ufffd")) {
    throw new KeyTextError("putty");
  }
  return {
    text: `${PUTTY_OPENING}${rest.slice(0, rest.lastIndexOf(mac))}${mac}\n`,
    version: version === "2" ? 2 : 3,
    algorithm,
    encryption,
    comment,
    publicBlob: decodeBlob(publicText),
    privateBlob: decodeBlob(privateText, encryption === "none" ? 1 : 16),
    mac: mac.toLowerCase(),
    argon2: version === "3" && encryption !== "none" ? readDerivation(derivation) : undefined,
  };
}

function decodeBlob(text: string, blockSize = 1): Uint8Array {
  const base64 = text.replaceAll(" ", "");
  const blob = base64.length % 4 === 0 && /^[A-Za-z\d+/]+={0,2}$/.test(base64) ? toUint8Array(base64) : undefined;
  if (!blob || blob.length % blockSize !== 0) throw new KeyTextError("damaged");
  return blob;
}

function readDerivation(text = ""): PuttyFile["argon2"] {
  const [, name, ...fields] = DERIVATION.exec(text) ?? [];
  const salt = fields.pop();
  const [memoryKiB, passes, lanes] = fields.map(Number);
  if (!salt || !memoryKiB || !passes || !lanes) throw new KeyTextError("damaged");
  const variant = ARGON2_VARIANTS.get(name);
  const isTooCostly = memoryKiB > MOST_MEMORY_KIB || memoryKiB * passes > MOST_KIB_TIMES_PASSES || lanes > 255;
  if (!variant || isTooCostly) throw new KeyTextError("putty");
  return { variant, memoryKiB, passes, lanes, salt };
}
