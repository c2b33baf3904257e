import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isPastedAddress } from "~/addresses/address";
import { FormText } from "~/components/form-text";
import { type HostForm, setFields, useSpreadAddress } from "./use-host-form";

export function AddressFields({ form }: { form: HostForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const spreadAddress = useSpreadAddress(form);
  const next = (name: "host" | "username") =>
    ({ enterKeyHint: "next", submitBehavior: "submit", onSubmitEditing: () => form.setFocus(name) }) as const;

  // What is typed is spread only on leaving the field, so that text never moves under the cursor.
  const changeHost = (text: string) => {
    if (isPastedAddress(form.getValues("host"), text)) spreadAddress(text);
    else setFields(form, { host: text });
  };

  return (
    <>
      <FormText control={control} name="label" label={t("hosts.fields.label")} {...next("host")} />
      <View className="flex-row gap-3">
        <FormText
          control={control}
          name="host"
          label={t("hosts.fields.host")}
          placeholder="user@example.com"
          inputMode="url"
          className="flex-1"
          onChangeText={changeHost}
          onBlur={() => spreadAddress(form.getValues("host"))}
          {...next("username")}
        />
        <FormText control={control} name="port" label={t("hosts.fields.port")} inputMode="numeric" className="w-28" />
      </View>
      <FormText control={control} name="username" label={t("hosts.fields.username")} />
    </>
  );
}
