import { z } from "zod";
import { idField, nameField, timeField } from "./fields";

/** What may be shown of a credential. Its secret is in the vault, under `secretRef`. */
export const credentialSchema = z.object({
  id: idField,
  name: nameField,
  type: z.enum(["password", "privateKey"]),
  keyAlgo: z.enum(["ed25519", "rsa", "ecdsa"]).optional(),
  publicKey: z.string().optional(),
  fingerprint: z.string().optional(),
  secretRef: z.string().regex(/^[\w.-]+$/),
  hasPassphrase: z.boolean(),
  /** Whether the key's passphrase is in the vault too. If not, each connection asks for it. */
  passphraseSaved: z.boolean().optional(),
  createdAt: timeField,
});

export type Credential = z.infer<typeof credentialSchema>;
