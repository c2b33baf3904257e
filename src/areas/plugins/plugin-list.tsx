import { useTranslation } from "react-i18next";
import { Button } from "~/components/button";
import { Divider } from "~/components/divider";
import { EmptyState } from "~/components/empty-state";
import { RecyclingList } from "~/components/recycling-list";
import { useCore } from "~/hooks/use-core";
import { useRecords } from "~/hooks/use-stored";
import { sortByText } from "~/utils/sort";
import { PluginRow } from "./plugin-row";

export function PluginList({ onInstall }: { onInstall: () => void }) {
  const { t } = useTranslation();
  const plugins = sortByText(useRecords(useCore().store.plugins), ({ name }) => name);

  if (plugins.length === 0) {
    return (
      <EmptyState icon="package" title={t("plugins.empty.title")} help={t("plugins.empty.help")}>
        <Button label={t("plugins.empty.action")} onPress={onInstall} />
      </EmptyState>
    );
  }
  return (
    <RecyclingList
      data={plugins}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => <PluginRow plugin={item} />}
    />
  );
}
