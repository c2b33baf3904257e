import { z } from "zod";
import { readRecord, type VaultRecord } from "~/keychain/vault-record";
import type { Services } from "~/services";
import type { Argon2Settings } from "~/ssh/keys";
import { LockError } from "./errors";

const SHORTEST = 12;
/** This is RFC 9106's second recommended setting. A change would lock users out of what is already wrapped. */
const ARGON2: Argon2Settings = { variant: "argon2id", passes: 3, memoryKiB: 64 * 1024, lanes: 4, length: 32 };

/** Keyboards differ in how they encode an accent or a full-width letter, and add a space after a word. */
function normalise(passphrase: string): string {
  return passphrase.normalize("NFKC").trim();
}

export const newPassphraseSchema = z
  .object({
    passphrase: z.string().overwrite(normalise).min(SHORTEST, "lock.errors.tooShort"),
    repeated: z.string().overwrite(normalise),
  })
  .refine(({ passphrase, repeated }) => passphrase === repeated, { path: ["repeated"], error: "lock.errors.differs" });

export async function wrapKey(
  { cipher, transport }: Services,
  key: Uint8Array,
  passphrase: string,
): Promise<VaultRecord> {
  const salt = cipher.randomBytes(16);
  const wrapper = await transport.keys.derive(normalise(passphrase), salt, ARGON2);
  return { kind: "wrapped", salt, sealedKey: await cipher.seal(wrapper, key) };
}

export async function recoverKey({ secrets, cipher, transport }: Services, passphrase: string): Promise<Uint8Array> {
  const record = await readRecord(secrets);
  if (record.kind !== "wrapped") throw new LockError("noPassphrase");
  const wrapper = await transport.keys.derive(normalise(passphrase), record.salt, ARGON2);
  return cipher.open(wrapper, record.sealedKey).catch((cause: unknown) => {
    throw new LockError("wrongPassphrase", { cause });
  });
}
