import { z } from "zod";
import { readRecord, type VaultRecord } from "~/keychain/vault-record";
import type { Services } from "~/services";
import { LockError } from "./errors";

const SHORTEST = 12;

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
  const wrapper = await transport.keys.derive(normalise(passphrase), salt);
  return { kind: "wrapped", salt, sealedKey: await cipher.seal(wrapper, key) };
}

export async function recoverKey({ secrets, cipher, transport }: Services, passphrase: string): Promise<Uint8Array> {
  const record = await readRecord(secrets);
  if (record.kind !== "wrapped") throw new LockError("noPassphrase");
  const wrapper = await transport.keys.derive(normalise(passphrase), record.salt);
  return cipher.open(wrapper, record.sealedKey).catch((cause: unknown) => {
    throw new LockError("wrongPassphrase", { cause });
  });
}
