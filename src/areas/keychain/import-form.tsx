import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Fields } from "~/components/fields";
import { FormText } from "~/components/form-text";
import { showConfirm } from "~/components/sheets/confirm";
import { useCore } from "~/hooks/use-core";
import { unusedName } from "~/keychain/credential";
import { importFormSchema, type ImportFormValues } from "~/keychain/forms";
import type { KeyCredential } from "~/store/credentials";
import { CredentialFacts } from "./credential-facts";
import { CredentialForm } from "./credential-form";
import { KeySource } from "./key-source";
import { PassphraseFields } from "./passphrase-fields";

/** Imports a key as a new credential, or as the secret of `replacing`. */
export function ImportForm({ replacing }: { replacing?: KeyCredential }) {
  const { t } = useTranslation();
  const { keychain, store } = useCore();
  const form = useForm({
    resolver: zodResolver(importFormSchema),
    defaultValues: {
      name: replacing?.name ?? unusedName(t("keychain.import.name"), store.credentials.all()),
      privateKey: "",
      fileName: "",
      passphrase: "",
      savePassphrase: !replacing?.hasPassphrase || Boolean(replacing.passphraseSaved),
    },
  });

  const save = async (key: ImportFormValues) => {
    if (!replacing) return keychain.addKey(key.name, key);
    const agreed =
      (await keychain.fingerprintOf(key)) === replacing.fingerprint ||
      (await showConfirm({
        title: t("keychain.replace.otherTitle"),
        message: t("keychain.replace.other", { name: replacing.name }),
        confirm: t("keychain.replace.privateKey"),
        destructive: true,
      }));
    if (!agreed) return undefined;
    await keychain.writeSecret(replacing, key);
    return replacing;
  };

  return (
    <CredentialForm
      title={t(replacing ? "keychain.replace.privateKey" : "keychain.add.import")}
      confirm={t(replacing ? "common.save" : "keychain.import.confirm")}
      form={form}
      save={save}
    >
      <Fields>
        {replacing ? (
          <CredentialFacts credential={replacing} facts={["name", "fingerprint"]} />
        ) : (
          <FormText control={form.control} name="name" label={t("common.name")} selectTextOnFocus />
        )}
        <KeySource />
      </Fields>
      <PassphraseFields help={t("keychain.import.passphraseHelp")} />
    </CredentialForm>
  );
}
