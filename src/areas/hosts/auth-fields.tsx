import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAddCredential } from "~/areas/keychain/use-credential-pages";
import { Fields } from "~/components/fields";
import { FormText } from "~/components/form-text";
import { SelectField } from "~/components/select-field";
import { TextButton } from "~/components/text-button";
import { useCopy } from "~/hooks/use-copy";
import { useCredentials, useCredentialType } from "~/hooks/use-credentials";
import { authMethodOf, publicKeyLine } from "~/keychain/credential";
import type { Credential } from "~/store/credentials";
import { type Host, hostSchema } from "~/store/hosts";
import type { HostForm } from "./use-host-form";

/** The auth method and the credential, which always agree: choosing either one adjusts the other. */
export function AuthFields({ form: { control, setValue } }: { form: HostForm }) {
  const { t } = useTranslation();
  const copy = useCopy();
  const typeOf = useCredentialType();
  const [method, credentialId] = useWatch({ control, name: ["authMethod", "credentialId"] });
  const byKey = method !== "password";
  const saved = useCredentials(byKey ? "privateKey" : "password");
  const chosen = saved.find(({ id }) => id === credentialId);

  const set = (authMethod: Host["authMethod"], id = "") => {
    setValue("authMethod", authMethod, { shouldDirty: true });
    setValue("credentialId", id, { shouldDirty: true });
  };
  const choose = (credential?: Credential) => set(credential ? authMethodOf(credential) : method, credential?.id);
  const add = useAddCredential(choose);

  return (
    <Fields>
      <SelectField
        label={t("keychain.methods.label")}
        value={method}
        choices={hostSchema.shape.authMethod.options.map((value) => ({ value, label: t(`keychain.methods.${value}`) }))}
        onChange={(next) => next === method || set(next)}
      />
      {byKey || saved.length > 0 ? (
        <SelectField
          label={t("hosts.fields.credential")}
          help={byKey && chosen ? typeOf(chosen) : undefined}
          value={chosen}
          choices={[
            { value: undefined, label: t(byKey ? "keychain.askForKey" : "hosts.fields.newPassword") },
            ...saved.map((value) => ({ value, label: value.name, detail: byKey ? typeOf(value) : undefined })),
          ]}
          onChange={choose}
        />
      ) : null}
      {byKey ? (
        <View className="-my-2 flex-row flex-wrap gap-x-6">
          {add.keys.map(({ label, run }) => (
            <TextButton key={label} role="link" label={label} onPress={run} />
          ))}
          {chosen?.type === "privateKey" ? (
            <TextButton label={t("keychain.copyPublicKey")} onPress={() => copy(publicKeyLine(chosen))} />
          ) : null}
        </View>
      ) : null}
      {byKey || chosen ? null : (
        <FormText
          secret
          control={control}
          name="password"
          label={t("hosts.fields.password")}
          help={t("hosts.fields.passwordHelp")}
          // A link to a credential that is gone would keep the typed password from being saved.
          onChange={() => set(method)}
        />
      )}
    </Fields>
  );
}
