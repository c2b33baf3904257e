import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "~/components/icon-button";
import { ProgressBar } from "~/components/progress-bar";
import { Row } from "~/components/row";
import type { Deletion } from "~/files/file-browser";
import { entriesText } from "./use-delete-entries";

export function DeletionRow({ deletion }: { deletion: Deletion }) {
  const { t } = useTranslation();
  const { removed, found } = useStore(deletion.progress);
  const title = t("files.delete.running", { what: entriesText(t, deletion.entries) });

  return (
    <View className="border-b border-line">
      <Row
        icon="trash-2"
        iconTone="danger"
        title={title}
        control={<IconButton icon="x" label={t("files.delete.stop")} onPress={deletion.cancel} />}
      >
        <ProgressBar label={title} fraction={removed / found} figure={t("files.delete.progress", { removed, found })} />
      </Row>
    </View>
  );
}
