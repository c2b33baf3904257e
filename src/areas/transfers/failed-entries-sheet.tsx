import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/button";
import { Divider } from "~/components/divider";
import { LongList } from "~/components/long-list";
import { Row } from "~/components/row";
import { ListSheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import { baseName, displayPath, parentPath } from "~/ssh/remote-path";
import type { FailedEntry } from "~/transfers/folder/plan";

interface FailedEntriesProps {
  name: string;
  entries: readonly FailedEntry[];
  offersSudo: boolean;
}

type Answer = "retry" | "sudo";

function FailedEntriesSheet({ name, entries, offersSudo, close }: FailedEntriesProps & SheetProps<Answer>) {
  const { t } = useTranslation();
  return (
    <ListSheet title={t("transfers.failures.title", { name })}>
      <LongList items={entries} keyOf={({ path }) => path} renderItem={({ item }) => <FailedEntryRow {...item} />} />
      <Divider />
      <View className="gap-3 p-4">
        {offersSudo ? <Button label={t("transfers.failures.sudo")} onPress={() => close("sudo")} /> : null}
        <Button kind="secondary" label={t("transfers.failures.retry")} onPress={() => close("retry")} />
      </View>
    </ListSheet>
  );
}

function FailedEntryRow({ path, isFolder, error }: FailedEntry) {
  const { t } = useTranslation();
  const folder = path.includes("/") ? `${displayPath(parentPath(path))}/` : undefined;
  return (
    <Row icon={isFolder ? "folder" : "file"} title={displayPath(baseName(path))} detail={folder}>
      <Text variant="detail" tone="danger">
        {t(`errors.${error}`)}
      </Text>
    </Row>
  );
}

export const showFailedEntries = defineSheet<FailedEntriesProps, Answer>(FailedEntriesSheet, { draggable: false });
