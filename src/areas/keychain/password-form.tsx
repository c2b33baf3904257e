import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Fields } from "~/components/fields";
import { FormText } from "~/components/form-text";
import { useCore } from "~/hooks/use-core";
import { passwordFormSchema } from "~/keychain/forms";
import type { PasswordCredential } from "~/store/credentials";
import { CredentialFacts } from "./credential-facts";
import { CredentialForm } from "./credential-form";

/** Saves a password as a new credential, or as the secret of `replacing`. */
export function PasswordForm({ replacing }: { replacing?: PasswordCredential }) {
  const { t } = useTranslation();
  const { keychain } = useCore();
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { name: replacing?.name ?? "", password: "" },
  });

  return (
    <CredentialForm
      title={t(replacing ? "keychain.replace.password" : "keychain.add.password")}
      form={form}
      save={({ name, password }) =>
        replacing
          ? keychain.writeSecret(replacing, { password }).then(() => replacing)
          : keychain.addPassword(name, password)
      }
    >
      <Fields>
        {replacing ? (
          <CredentialFacts credential={replacing} facts={["name"]} />
        ) : (
          <FormText control={form.control} name="name" label={t("common.name")} />
        )}
        <FormText
          secret
          control={form.control}
          name="password"
          label={t("hosts.fields.password")}
          help={t("keychain.passwordHelp")}
        />
      </Fields>
    </CredentialForm>
  );
}
