import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Chip } from "~/components/chip";
import { FormText } from "~/components/form-text";
import { useCore } from "~/hooks/use-core";
import { useRecords } from "~/hooks/use-stored";
import { groupNames } from "~/hosts/host-list";
import { search } from "~/utils/search";
import type { HostForm } from "./use-host-form";

const MOST_SUGGESTIONS = 20;

export function GroupField({ form }: { form: HostForm }) {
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
