import { useTranslation } from "react-i18next";
import { Button } from "~/components/button";
import { ButtonBar } from "~/components/button-bar";
import { LongList } from "~/components/long-list";
import { Row } from "~/components/row";
import { ListSheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import { baseName, displayPath, joinPath, parentPath } from "~/ssh/remote-path";
import type { FailedEntry } from "~/transfers/folder/plan";

type ShownEntry = FailedEntry & { serverText?: string };

interface FailedEntriesProps {
  title: string;
  entries: readonly ShownEntry[];
  offersSudo: boolean;
}

type Answer = "retry" | "sudo";

function FailedEntriesSheet({ title, entries, offersSudo, close }: FailedEntriesProps & SheetProps<Answer>) {
  const { t } = useTranslation();
  return (
    <ListSheet title={title}>
      <LongList items={entries} keyOf={({ path }) => path} renderItem={({ item }) => <FailedEntryRow {...item} />} />
      <ButtonBar>
        {offersSudo ? <Button label={t("transfers.failures.sudo")} onPress={() => close("sudo")} /> : null}
        <Button kind="secondary" label={t("transfers.failures.retry")} onPress={() => close("retry")} />
      </ButtonBar>
    </ListSheet>
  );
}

function FailedEntryRow({ path, isFolder, error, serverText }: ShownEntry) {
  const { t } = useTranslation();
  const folder = path.includes("/") ? displayPath(joinPath(parentPath(path), "")) : undefined;
  return (
    <Row icon={isFolder ? "folder" : "file"} title={displayPath(baseName(path))} detail={folder}>
      <Text variant="detail" tone="danger">
        {t(`errors.${error}`)}
      </Text>
      {serverText ? <Text variant="detail">{serverText}</Text> : null}
    </Row>
  );
}

export const showFailedEntries = defineSheet<FailedEntriesProps, Answer>(FailedEntriesSheet, { draggable: false });
