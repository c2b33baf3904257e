import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RadioGroup } from "~/components/choice-row";
import { Fields } from "~/components/fields";
import { FormText } from "~/components/form-text";
import { useCore } from "~/hooks/use-core";
import { unusedName } from "~/keychain/credential";
import { generateFormSchema } from "~/keychain/forms";
import { CredentialForm } from "./credential-form";
import { PassphraseFields } from "./passphrase-fields";

export function GenerateForm() {
  const { t } = useTranslation();
  const { keychain, store } = useCore();
  const name = unusedName(t("keychain.generate.name"), store.credentials.all());
  const form = useForm({
    resolver: zodResolver(generateFormSchema),
    defaultValues: { name, algo: "ed25519" as const, passphrase: "", repeated: "", savePassphrase: true },
  });
  const { control } = form;
  const { value: algo, onChange: setAlgo } = useController({ control, name: "algo" }).field;
  const [passphrase, savePassphrase] = useWatch({ control, name: ["passphrase", "savePassphrase"] });

  return (
    <CredentialForm
      title={t("keychain.add.generate")}
      confirm={t("keychain.generate.confirm")}
      form={form}
      save={(values) => keychain.generateKey(values.name, values)}
    >
      <Fields>
        <FormText control={control} name="name" label={t("common.name")} selectTextOnFocus />
      </Fields>
      <RadioGroup
        label={t("keychain.type")}
        value={algo}
        choices={[
          { value: "ed25519", label: "Ed25519", detail: t("keychain.generate.ed25519") },
          { value: "rsa", label: "RSA-4096", detail: t("keychain.generate.rsa") },
        ]}
        onChange={setAlgo}
      />
      <PassphraseFields help={t("common.optional")} />
      {passphrase && !savePassphrase ? (
        <Fields>
          <FormText secret control={control} name="repeated" label={t("keychain.passphrase.repeat")} />
        </Fields>
      ) : null}
    </CredentialForm>
  );
}
