import { useMemo } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { isPastedAddress } from "~/addresses/address";
import { Chip } from "~/components/chip";
import { Fields } from "~/components/fields";
import { FormText } from "~/components/form-text";
import { ProductionStrip, ProductionTag } from "~/components/production";
import { Row } from "~/components/row";
import { ScrollScreen } from "~/components/screen";
import { SectionTitle } from "~/components/section-title";
import { useScreenHost } from "~/components/sheets/registry";
import { SubmitButton } from "~/components/submit-button";
import { SwitchRow } from "~/components/switch";
import { useCore } from "~/hooks/use-core";
import { useRecord, useRecords } from "~/hooks/use-stored";
import { groupNames } from "~/hosts/groups";
import { groupIdOf } from "~/store/groups";
import type { Host } from "~/store/hosts";
import { search } from "~/utils/search";
import { AuthFields } from "./auth-fields";
import { AdvancedFields, ConnectionFields } from "./connection-fields";
import { TunnelFields } from "./tunnel-fields";
import { type HostForm, setFields, useHostForm, useSpreadAddress } from "./use-host-form";

export function HostEditor({ host }: { host?: Host }) {
  const { t } = useTranslation();
  const { form, saving, save } = useHostForm(host);
  useScreenHost(host?.id);

  return (
    <ScrollScreen title={t(host ? "hosts.edit" : "hosts.new")} actions={<SubmitButton busy={saving} onPress={save} />}>
      {host ? <ProductionStrip hostIds={[host.id]} className="mb-2" /> : null}
      <Fields>
        <AddressFields form={form} />
      </Fields>
      <AuthFields form={form} />
      <Fields>
        <GroupField form={form} />
      </Fields>
      <ProductionField form={form} />
      <SectionTitle>{t("hosts.sections.connection")}</SectionTitle>
      <ConnectionFields form={form} />
      <SectionTitle>{t("tunnels.title")}</SectionTitle>
      <TunnelFields form={form} />
      <SectionTitle>{t("hosts.sections.advanced")}</SectionTitle>
      <AdvancedFields form={form} hasAlias={Boolean(host?.hostKeyAlias)} />
    </ScrollScreen>
  );
}

function AddressFields({ form }: { form: HostForm }) {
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

const MOST_SUGGESTIONS = 20;

function GroupField({ form }: { form: HostForm }) {
  const { t } = useTranslation();
  const hosts = useRecords(useCore().store.hosts);
  const groups = useMemo(() => groupNames(hosts), [hosts]);
  const typed = useWatch({ control: form.control, name: "groupName" }).trim();
  const offered = search(groups, groups.includes(typed) ? "" : typed, (name) => name).slice(0, MOST_SUGGESTIONS);
  const pick = (name: string) => form.setValue("groupName", name === typed ? "" : name, { shouldDirty: true });

  return (
    <View>
      <FormText
        control={form.control}
        name="groupName"
        label={t("hosts.fields.group")}
        placeholder={t("common.optional")}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2"
      >
        {offered.map((name) => (
          <Chip key={name} label={name} selected={name === typed} onPress={() => pick(name)} />
        ))}
      </ScrollView>
    </View>
  );
}

function ProductionField({ form: { control } }: { form: HostForm }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "isProduction" }).field;
  const name = useWatch({ control, name: "groupName" }).trim();
  const byGroup = useRecord(useCore().store.groups, groupIdOf(name))?.isProduction ?? false;
  const title = t("hosts.production.name");
  if (byGroup)
    return <Row title={title} detail={t("hosts.production.byGroup", { name })} trailing={<ProductionTag />} />;
  return <SwitchRow title={title} detail={t("hosts.production.help")} value={value} onChange={onChange} />;
}
