import { z } from "zod";
import { idField, nameField, timeField } from "./fields";

const commonFields = z.object({
  id: idField,
  name: nameField,
  secretRef: z.string().regex(/^[\w.-]+$/),
  createdAt: timeField,
});

/** A credential's record holds what may be shown of it. Its secret is in the vault, under `secretRef`. */
export const credentialSchema = z.discriminatedUnion("type", [
  commonFields.extend({ type: z.literal("password"), hasPassphrase: z.literal(false) }),
  commonFields.extend({
    type: z.literal("privateKey"),
    keyAlgo: z.enum(["ed25519", "rsa", "ecdsa"]),
    publicKey: z.string(),
    fingerprint: z.string(),
    hasPassphrase: z.boolean(),
    /** The passphrase is in the vault too when this is true. Otherwise each connection asks for it. */
    passphraseSaved: z.boolean().optional(),
    /** The key's user certificate is kept as the line of its `-cert.pub` file, without the comment. */
    certificate: z.string().optional(),
  }),
]);

export type Credential = z.infer<typeof credentialSchema>;
export type CredentialOfType<Type extends Credential["type"]> = Extract<Credential, { type: Type }>;
export type PasswordCredential = CredentialOfType<"password">;
export type KeyCredential = CredentialOfType<"privateKey">;
