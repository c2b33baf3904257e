import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Fields } from "~/components/fields";
import { FormText } from "~/components/form-text";
import { SwitchRow } from "~/components/switch";
import type { KeyFormValues } from "~/keychain/forms";

/** Asks for a key's passphrase and, once there is one, whether to save it. */
export function PassphraseFields({ help }: { help: string }) {
  const { t } = useTranslation();
  const { control } = useFormContext<KeyFormValues>();
  const passphrase = useWatch({ control, name: "passphrase" });
  const { value, onChange } = useController({ control, name: "savePassphrase" }).field;
  return (
    <>
      <Fields>
        <FormText secret control={control} name="passphrase" label={t("keychain.passphrase.label")} help={help} />
      </Fields>
      {passphrase ? <SavePassphraseSwitch value={value} onChange={onChange} /> : null}
    </>
  );
}

export function SavePassphraseSwitch(props: { value: boolean; onChange: (save: boolean) => void }) {
  const { t } = useTranslation();
  const detail = t(props.value ? "keychain.passphrase.saved" : "keychain.passphrase.asked");
  return <SwitchRow title={t("keychain.passphrase.save")} detail={detail} {...props} />;
}
