import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RadioGroup } from "~/components/choice-row";
import { Fields } from "~/components/fields";
import { FormText } from "~/components/form-text";
import { SwitchRow } from "~/components/switch";
import { parseTunnelDestination, type TunnelFormValues } from "~/hosts/tunnel-form";
import { typeIcons } from "./looks";

/** The fields of the tunnel that the enclosing `FormProvider` holds under `name`. */
export function TunnelInputs({ name }: { name: "tunnel" | `tunnels.${number}` }) {
  const { t } = useTranslation();
  const form = useFormContext<{ tunnel: TunnelFormValues; tunnels: TunnelFormValues[] }>();
  const { control } = form;
  const { value: type, onChange: setType } = useController({ control, name: `${name}.type` }).field;
  const { value: autoStart, onChange: setAutoStart } = useController({ control, name: `${name}.autoStart` }).field;

  const types = (["local", "remote", "dynamic"] as const).map((value) => ({
    value,
    icon: typeIcons[value],
    label: t(`tunnels.types.${value}.name`),
    detail: t(`tunnels.types.${value}.help`),
  }));

  const spreadDestination = () => {
    const destination = parseTunnelDestination(form.getValues(`${name}.destHost`));
    for (const part of ["destHost", "destPort"] as const) {
      const [field, text] = [`${name}.${part}`, destination[part]] as const;
      if (text) form.setValue(field, text, { shouldDirty: true, shouldValidate: form.getFieldState(field).invalid });
    }
  };

  return (
    <>
      <RadioGroup label={t("tunnels.fields.type")} value={type} choices={types} onChange={setType} />
      <Fields>
        <FormText
          control={control}
          name={`${name}.bindPort`}
          label={t("tunnels.fields.bindPort")}
          help={t(type === "remote" ? "tunnels.fields.bindsOnServer" : "tunnels.fields.bindsOnDevice")}
          inputMode="numeric"
        />
        {type === "dynamic" ? null : (
          <View className="flex-row gap-3">
            <FormText
              control={control}
              name={`${name}.destHost`}
              label={t("tunnels.fields.destHost")}
              help={t(type === "remote" ? "tunnels.fields.fromDevice" : "tunnels.fields.fromServer")}
              inputMode="url"
              className="flex-1"
              onBlur={spreadDestination}
            />
            <FormText
              control={control}
              name={`${name}.destPort`}
              label={t("hosts.fields.port")}
              aria-label={t("tunnels.fields.destPort")}
              inputMode="numeric"
              className="w-28"
            />
          </View>
        )}
        <FormText
          control={control}
          name={`${name}.name`}
          label={t("common.name")}
          help={t("tunnels.fields.nameHelp")}
        />
      </Fields>
      <SwitchRow
        title={t("tunnels.fields.autoStart")}
        detail={t("tunnels.fields.autoStartHelp")}
        value={autoStart}
        onChange={setAutoStart}
      />
    </>
  );
}
