import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes } from "@noble/hashes/utils.js";
import { fromUint8Array, toUint8Array } from "js-base64";
import type { HostKey } from "~/ssh/transport";
import { WireReader } from "./wire-reader";
import { wireString } from "./wire-writer";

/** A public key of each type has this many fields after its type. */
const FIELD_COUNTS = new Map([
  ["ssh-ed25519", 1],
  ["ssh-rsa", 2],
  ["ecdsa-sha2-nistp256", 2],
  ["ecdsa-sha2-nistp384", 2],
  ["ecdsa-sha2-nistp521", 2],
  ["sk-ssh-ed25519@openssh.com", 2],
  ["sk-ecdsa-sha2-nistp256@openssh.com", 3],
]);

/** Reads the fields of a key, which stand in a certificate as they do in a plain key. Throws if there is no such key. */
export function readPublicKey(reader: WireReader, algo = reader.text()): HostKey {
  const length = FIELD_COUNTS.get(algo);
  if (!length) throw new RangeError("The key is of an unknown type");
  const fields = [algo, ...Array.from({ length }, () => reader.bytes())];
  const hash = sha256(concatBytes(...fields.map(wireString)));
  return { algo, fingerprint: `SHA256:${fromUint8Array(hash).replace(/=+$/, "")}` };
}

/** Reads `type base64 [comment]`. Anything else, such as a certificate or a damaged key, gives undefined. */
export function parsePublicKey(line: string): HostKey | undefined {
  const [algo, base64 = ""] = line.trim().split(/\s+/, 2);
  try {
    const reader = new WireReader(toUint8Array(base64));
    const key = readPublicKey(reader);
    return key.algo === algo && reader.atEnd ? key : undefined;
  } catch {
    return undefined;
  }
}
