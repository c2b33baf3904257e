import { fromUint8Array, toUint8Array } from "js-base64";
import { z } from "zod";
import type { SecretStore } from "~/services/security";

const RECORD = "vault.record";

const bytes = z.codec(z.base64().min(1), z.custom<Uint8Array>(), {
  decode: (text) => toUint8Array(text),
  encode: (value) => fromUint8Array(value),
});

const recordSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("plain"), key: bytes }),
  z.object({ kind: z.literal("wrapped"), salt: bytes, sealedKey: bytes }),
]);

/**
 * This record holds the vault key without a biometric check: plain or, with App lock on, wrapped by the recovery
 * passphrase. It is one item, so that one write turns the lock on or off, or changes the passphrase.
 */
export type VaultRecord = z.output<typeof recordSchema>;

/** Rejects when the secure store fails, which says nothing of what it holds. */
export async function readRecord(secrets: SecretStore): Promise<VaultRecord | { kind: "absent" | "damaged" }> {
  const text = await secrets.get(RECORD);
  if (text === null) return { kind: "absent" };
  try {
    return recordSchema.parse(JSON.parse(text));
  } catch {
    return { kind: "damaged" };
  }
}

/** Resolves only once the record has been read back. */
export async function writeRecord(secrets: SecretStore, record: VaultRecord): Promise<void> {
  const text = JSON.stringify(recordSchema.encode(record));
  await secrets.set(RECORD, text);
  if ((await secrets.get(RECORD)) !== text) throw new Error("The secure store did not keep the vault's record");
}

export function removeRecord(secrets: SecretStore): Promise<void> {
  return secrets.remove(RECORD);
}
