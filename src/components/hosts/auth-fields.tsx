import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Fields } from "~/components/fields";
import { FormText } from "~/components/form-text";
import { SelectField } from "~/components/select-field";
import { useCore } from "~/hooks/use-core";
import type { HostForm } from "~/hooks/use-host-form";
import { useRecords } from "~/hooks/use-stored";

export function AuthFields({ form: { control } }: { form: HostForm }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "credentialId" }).field;
  const saved = useRecords(useCore().store.credentials).filter((credential) => credential.type === "password");

  return (
    <Fields>
      {saved.length > 0 ? (
        <SelectField
          label={t("hosts.fields.credential")}
          value={value}
          choices={[
            { value: "", label: t("hosts.fields.newPassword") },
            ...saved.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChange={onChange}
        />
      ) : null}
      {value ? null : (
        <FormText
          secret
          control={control}
          name="password"
          label={t("hosts.fields.password")}
          help={t("hosts.fields.passwordHelp")}
        />
      )}
    </Fields>
  );
}
