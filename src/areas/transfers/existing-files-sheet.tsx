import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/button";
import { Fields } from "~/components/fields";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import type { ExistingChoice } from "~/files/free-names";
import { displayPath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";

const MOST_NAMED = 4;

interface ExistingFilesProps {
  folder: RemotePath;
  /** These paths are relative to `folder`. */
  taken: readonly RemotePath[];
  /** This explains the choices. The default speaks of an upload. */
  help?: string;
}

function ExistingFilesSheet({ folder, taken, help, close }: ExistingFilesProps & SheetProps<ExistingChoice>) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("transfers.existing.title", { count: taken.length })}>
      <Fields>
        <View className="gap-0.5">
          <Text variant="label">{displayPath(folder)}</Text>
          {taken.slice(0, MOST_NAMED).map((path) => (
            <Text key={path} variant="detail" numberOfLines={2}>
              {displayPath(path)}
            </Text>
          ))}
          {taken.length > MOST_NAMED ? (
            <Text variant="detail">{t("transfers.existing.more", { number: taken.length - MOST_NAMED })}</Text>
          ) : null}
        </View>
        <Text tone="muted">{help ?? t("transfers.existing.help")}</Text>
        <Button kind="danger" label={t("editor.ask.exists.confirm")} onPress={() => close("replace")} />
        <Button kind="secondary" label={t("transfers.existing.keepBoth")} onPress={() => close("keepBoth")} />
        <Button kind="secondary" label={t("editor.ask.skip")} onPress={() => close("skip")} />
        <Button kind="secondary" label={t("common.cancel")} onPress={() => close()} />
      </Fields>
    </Sheet>
  );
}

export const showExistingFiles = defineSheet<ExistingFilesProps, ExistingChoice>(ExistingFilesSheet);
