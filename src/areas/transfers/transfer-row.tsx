import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSudo } from "~/areas/sudo/use-sudo";
import { DetailLine } from "~/components/detail-line";
import { IconButton } from "~/components/icon-button";
import { Row } from "~/components/row";
import { saveToDevice } from "~/components/sheets/save-or-share";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import type { Tone } from "~/constants/theme";
import { sudoMayHelp } from "~/files/sudo";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useErrorText } from "~/hooks/use-error-text";
import { useFormat } from "~/hooks/use-format";
import { baseName, displayPath, parentPath } from "~/ssh/remote-path";
import { isActive, type Transfer, type TransferState } from "~/transfers/transfer";
import { TransferProgress } from "./transfer-progress";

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
  const { access, direction, remotePath, state } = transfer;
  const name = displayPath(baseName(remotePath));
  const place = `${access.isRoot ? "root@" : ""}${access.connection.title}:${displayPath(parentPath(remotePath))}`;

  return (
    <Row
      icon={direction === "up" ? "upload" : "download"}
      iconTone={tones[state]}
      title={name}
      control={<Controls transfer={transfer} name={name} />}
    >
      <DetailLine text={place} />
      <Status transfer={transfer} name={name} />
      {state === "done" && direction === "down" ? <SaveAndShare transfer={transfer} name={name} /> : null}
    </Row>
  );
});

function Status({ transfer, name }: PartProps) {
  const { t } = useTranslation();
  const { bytes } = useFormat();
  const { state, direction, bytesTotal } = transfer;
  if (state === "running") return <TransferProgress transfer={transfer} name={name} />;
  if (state === "failed") return <Failure transfer={transfer} />;

  const text = t(state === "done" ? `transfers.done.${direction}` : `transfers.${state}`);
  return (
    <DetailLine text={text} tone={tones[state]} figure={bytesTotal || state === "done" ? bytes(bytesTotal) : ""} />
  );
}

function Failure({ transfer: { id, access, error } }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const { transfers } = useCore();
  const errorText = useErrorText();
  const offerSudo = useSudo();
  const retryAsRoot = () => void offerSudo(access.connection).then((root) => root && transfers.retry(id, root));

  return (
    <>
      <Text variant="detail" tone="danger">
        {errorText(error)}
      </Text>
      {sudoMayHelp(access, error) ? <TextButton label={t("files.sudo.continue")} onPress={retryAsRoot} /> : null}
    </>
  );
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
  const { id, state, cancelling } = transfer;
  const action = (verb: "cancel" | "retry" | "remove") => ({
    label: t(`transfers.${verb}`, { name }),
    onPress: () => attempt(() => transfers[verb](id)),
  });

  if (isActive(transfer)) return <IconButton icon="x" disabled={cancelling} {...action("cancel")} />;
  return (
    <>
      {state === "done" ? null : <IconButton icon="rotate-cw" {...action("retry")} />}
      <IconButton icon="trash-2" tone="muted" {...action("remove")} />
    </>
  );
}
