import { z } from "zod";
import { nameField } from "~/store/fields";

export const passwordFormSchema = z.object({ name: nameField, password: z.string().min(1, "required") });

const keyFormSchema = z.object({ name: nameField, passphrase: z.string(), savePassphrase: z.boolean() });

export const importFormSchema = keyFormSchema.extend({
  privateKey: z.string().min(1, "keychain.problems.empty"),
  /** This names the file that `privateKey` came from, if it was not pasted. */
  fileName: z.string(),
});

/** A passphrase that is not saved is typed twice: with a slip in it, the new key could never be opened. */
export const generateFormSchema = keyFormSchema
  .extend({ algo: z.enum(["ed25519", "rsa"]), repeated: z.string() })
  .refine(({ passphrase, savePassphrase, repeated }) => !passphrase || savePassphrase || passphrase === repeated, {
    path: ["repeated"],
    message: "keychain.problems.mismatch",
  });

export type KeyFormValues = z.infer<typeof keyFormSchema>;
export type ImportFormValues = z.infer<typeof importFormSchema>;
