import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import type { IconName } from "~/components/icon";
import { IconButton } from "~/components/icon-button";
import { ProgressBar } from "~/components/progress-bar";
import { Row } from "~/components/row";
import type { RunningBatch } from "~/files/batches";
import { useFormat } from "~/hooks/use-format";
import { pathsText } from "./paths-text";

const ICONS: Record<RunningBatch["kind"], IconName> = {
  delete: "trash-2",
  move: "corner-up-right",
  copy: "copy",
};

/** This row shows a delete, move or copy that is under way. */
export function BatchRow({ batch: { kind, paths, progress, cancel } }: { batch: RunningBatch }) {
  const { t } = useTranslation();
  const { bytes } = useFormat();
  const { done, total, copying } = useStore(progress);
  const title = t(`files.${kind}.running`, { what: pathsText(t, paths) });
  const { entries = 0, bytesDone = 0, bytesTotal = 0 } = copying ?? {};
  // A copy can take more room than its source.
  const share = bytesTotal > 0 ? Math.min(bytesDone / bytesTotal, 1) : 0;

  return (
    <View className="border-b border-line">
      <Row
        icon={ICONS[kind]}
        iconTone={kind === "delete" ? "danger" : "ink"}
        title={title}
        control={<IconButton icon="x" label={t(`files.${kind}.stop`)} onPress={cancel} />}
      >
        <ProgressBar
          label={title}
          fraction={(done + entries * share) / total}
          figure={
            bytesTotal > 0
              ? `${bytes(share * bytesTotal)} / ${bytes(bytesTotal)}`
              : t("files.progress", { done, total })
          }
        />
      </Row>
    </View>
  );
}
