import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DetailLine } from "~/components/detail-line";
import { IconButton } from "~/components/icon-button";
import { Row } from "~/components/row";
import { saveToDevice } from "~/components/sheets/save-or-share";
import { TextButton } from "~/components/text-button";
import type { Tone } from "~/constants/theme";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { baseName, displayPath, joinPath, parentPath } from "~/ssh/remote-path";
import { hasFailures, isActive, type Transfer, type TransferState } from "~/transfers/transfer";
import { TransferStatus } from "./transfer-status";

const tones: Record<TransferState, Tone> = {
  queued: "muted",
  running: "ink",
  done: "ok",
  failed: "danger",
  cancelled: "muted",
};

interface PartProps {
  transfer: Transfer;
  name: string;
}

export const TransferRow = memo(function TransferRow({ transfer }: { transfer: Transfer }) {
  const { access, direction, remotePath, state, isFolder, files, bytesZipped } = transfer;
  const name = displayPath(baseName(remotePath));
  const place = `${access.isRoot ? "root@" : ""}${access.connection.title}:${displayPath(parentPath(remotePath))}`;

  return (
    <Row
      icon={direction === "up" ? "upload" : "download"}
      iconTone={hasFailures(transfer) ? "danger" : tones[state]}
      title={isFolder ? joinPath(name, "") : name}
      control={<Controls transfer={transfer} name={name} />}
    >
      <DetailLine text={place} />
      {files && state !== "failed" && state !== "cancelled" ? <FileCounts {...files} /> : null}
      <TransferStatus transfer={transfer} name={name} />
      {state === "done" && direction === "down" && bytesZipped === undefined ? (
        <SaveAndShare transfer={transfer} name={name} />
      ) : null}
    </Row>
  );
});

function FileCounts({ done, total, skipped }: NonNullable<Transfer["files"]>) {
  const { t } = useTranslation();
  const counts = [
    t("transfers.files", { done, count: total }),
    skipped > 0 && t("transfers.skipped", { count: skipped }),
  ];
  return <DetailLine text={counts.filter(Boolean).join(" · ")} />;
}

function SaveAndShare({ transfer: { id }, name }: PartProps) {
  const { t } = useTranslation();
  const { transfers } = useCore();
  const attempt = useAttempt();

  return (
    <View className="flex-row flex-wrap gap-x-6">
      <TextButton
        label={t("common.save")}
        aria-label={t("transfers.save", { name })}
        onPress={() => attempt(() => saveToDevice(t, () => transfers.save(id)))}
      />
      <TextButton
        label={t("common.share")}
        aria-label={t("transfers.share", { name })}
        onPress={() => attempt(() => transfers.share(id))}
      />
    </View>
  );
}

function Controls({ transfer, name }: PartProps) {
  const { t } = useTranslation();
  const { transfers } = useCore();
  const attempt = useAttempt();
  const { id, state, cancelling, bytesZipped } = transfer;
  const action = (verb: "cancel" | "retry" | "remove") => ({
    label: t(`transfers.${verb}`, { name }),
    onPress: () => attempt(() => transfers[verb](id)),
  });

  if (isActive(transfer) || bytesZipped !== undefined)
    return <IconButton icon="x" disabled={cancelling} {...action("cancel")} />;
  return (
    <>
      {state === "done" ? null : <IconButton icon="rotate-cw" {...action("retry")} />}
      <IconButton icon="trash-2" tone="muted" {...action("remove")} />
    </>
  );
}
