// These are the messages of the SSH agent protocol (draft-ietf-sshm-ssh-agent) that Whelk reads and writes.
import { concatBytes } from "@noble/hashes/utils.js";
import { fromUint8Array, toUint8Array } from "js-base64";
import { WireReader } from "~/keychain/wire-reader";
import { wireString, wireUint32 } from "~/keychain/wire-writer";

const REQUEST_IDENTITIES = 11;
const IDENTITIES_ANSWER = 12;
const SIGN_REQUEST = 13;
const SIGN_RESPONSE = 14;
const RSA_SHA2_256 = 2;
const RSA_SHA2_512 = 4;
const USERAUTH_REQUEST = 50;
const SSHSIG = "SSHSIG";

export const FAILURE = Uint8Array.of(5);

export interface SignRequest {
  kind: "sign";
  /** This is the Base64 of a public key or a certificate. */
  identity: string;
  data: Uint8Array;
  flags: number;
}

/** A signature signs in as a user, or signs data in a namespace such as `git`. */
export type SignaturePurpose = { kind: "signIn" | "data"; name: string } | { kind: "unknown" };

/** Every other message, such as one that adds or removes a key, gives undefined. A malformed one throws. */
export function readRequest(message: Uint8Array): { kind: "list" } | SignRequest | undefined {
  if (message[0] === REQUEST_IDENTITIES) return { kind: "list" };
  if (message[0] !== SIGN_REQUEST) return undefined;
  const reader = new WireReader(message.subarray(1));
  return { kind: "sign", identity: fromUint8Array(reader.bytes()), data: reader.bytes(), flags: reader.uint32() };
}

export function signatureAlgorithm(keyType: string, flags: number): string {
  if (keyType !== "ssh-rsa") return keyType;
  if (flags & RSA_SHA2_256) return "rsa-sha2-256";
  return flags & RSA_SHA2_512 ? "rsa-sha2-512" : keyType;
}

/** Tells what a signature over `data` is good for, by RFC 4252 section 7 and OpenSSH's PROTOCOL.sshsig. */
export function purposeOf(data: Uint8Array): SignaturePurpose {
  const textAt = (offset: number): string => new WireReader(data.subarray(offset)).text();
  try {
    if (new TextDecoder().decode(data.subarray(0, SSHSIG.length)) === SSHSIG) {
      return { kind: "data", name: textAt(SSHSIG.length) };
    }
    const afterSessionId = 4 + new WireReader(data).bytes().length;
    if (data[afterSessionId] === USERAUTH_REQUEST) return { kind: "signIn", name: textAt(afterSessionId + 1) };
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
  }
  return { kind: "unknown" };
}

export function identitiesAnswer(identities: { identity: string; comment: string }[]): Uint8Array {
  const entries = identities.flatMap(({ identity, comment }) => [
    wireString(toUint8Array(identity)),
    wireString(comment),
  ]);
  return concatBytes(Uint8Array.of(IDENTITIES_ANSWER), wireUint32(identities.length), ...entries);
}

export function signResponse(signature: Uint8Array): Uint8Array {
  return concatBytes(Uint8Array.of(SIGN_RESPONSE), wireString(signature));
}
