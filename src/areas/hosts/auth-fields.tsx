import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAddCredential } from "~/areas/keychain/use-credential-pages";
import { Fields } from "~/components/fields";
import { FormText } from "~/components/form-text";
import { SelectField } from "~/components/select-field";
import { TextButton } from "~/components/text-button";
import { useCopy } from "~/hooks/use-copy";
import { useCore } from "~/hooks/use-core";
import { useCredentials, useCredentialType } from "~/hooks/use-credentials";
import { withAuthMethod } from "~/hosts/host-form";
import { authMethodOf, publicKeyLine } from "~/keychain/credential";
import type { Credential } from "~/store/credentials";
import { hostSchema } from "~/store/hosts";
import { type HostForm, setFields } from "./use-host-form";

/** These fields choose the auth method and the credential. Choosing a credential sets the method too. */
export function AuthFields({ form }: { form: HostForm }) {
  const { t } = useTranslation();
  const { keychain } = useCore();
  const { control } = form;
  const copy = useCopy();
  const typeOf = useCredentialType();
  const [method, credentialId] = useWatch({ control, name: ["authMethod", "credentialId"] });
  const byKey = method !== "password";
  const saved = useCredentials(byKey ? "privateKey" : "password");
  const chosen = saved.find(({ id }) => id === credentialId);
  const savedMethod = chosen ? authMethodOf(chosen) : method;
  const replaced = keychain.ownPasswordOf(form.getValues("id"));

  const choose = (credential?: Credential) =>
    setFields(form, { authMethod: credential && authMethodOf(credential), credentialId: credential?.id ?? "" });
  const add = useAddCredential(choose);

  return (
    <Fields>
      <SelectField
        label={t("keychain.methods.label")}
        help={
          savedMethod === method
            ? undefined
            : t("hosts.fields.methodFollowsKey", { method: t(`keychain.methods.${savedMethod}`) })
        }
        value={method}
        choices={hostSchema.shape.authMethod.options.map((value) => ({ value, label: t(`keychain.methods.${value}`) }))}
        onChange={(next) => setFields(form, withAuthMethod(form.getValues(), next))}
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
          help={replaced ? t("hosts.fields.passwordReplaces", { name: replaced.name }) : t("hosts.fields.passwordHelp")}
        />
      )}
    </Fields>
  );
}
