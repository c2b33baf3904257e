import { nameOfCopy } from "~/store/copy-name";
import type { Credential, KeyCredential } from "~/store/credentials";
import type { Host } from "~/store/hosts";

/** This is the public half of a key in the keychain, or a pasted one whose name is its comment. */
export type NamedPublicKey = Pick<KeyCredential, "name" | "publicKey" | "fingerprint">;

/** Tells how a host signs in once it is linked to `credential`. */
export function authMethodOf({ type, hasPassphrase }: Credential): Host["authMethod"] {
  if (type === "password") return "password";
  return hasPassphrase ? "keyPassphrase" : "key";
}

/** Lists the keys to offer in turn. The first is the host's credential, so linking any other ends the search. */
export function candidateKeyIdsOf({ credentialId, candidateKeyIds = [] }: Host): string[] {
  return candidateKeyIds[0] === credentialId ? candidateKeyIds : [];
}

/** Writes a key's `authorized_keys` line. The comment is the key's name, which cannot start another line. */
export function publicKeyLine({ publicKey, name }: NamedPublicKey): string {
  return `${publicKey} ${name.replace(/[\s\0-\x1f\x7f-\x9f]+/g, " ")}`;
}

/** Returns `wanted`, with a number after it if a credential has that name already. */
export function unusedName(wanted: string, credentials: readonly Credential[]): string {
  const taken = new Set(credentials.map(({ name }) => name));
  let name = wanted.trim();
  for (let number = 2; taken.has(name); number++) name = nameOfCopy(wanted.trim(), String(number));
  return name;
}
