import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { DetailLine } from "~/components/detail-line";
import { ProgressBar } from "~/components/progress-bar";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import { AppError } from "~/errors/app-error";
import { sudoMayHelp } from "~/files/sudo";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useErrorText } from "~/hooks/use-error-text";
import { useFormat } from "~/hooks/use-format";
import type { Transfer } from "~/transfers/transfer";
import { showFailedEntries } from "./failed-entries-sheet";
import { TransferProgress } from "./transfer-progress";
import { useTransferSudo } from "./use-transfer-sudo";

interface StatusProps {
  transfer: Transfer;
  name: string;
}

/** These are the lines of a transfer's row that say how it stands, and what the user can do about that. */
export function TransferStatus({ transfer, name }: StatusProps) {
  const { t } = useTranslation();
  const { bytes } = useFormat();
  const { state, direction, bytesTotal, bytesZipped, waitingFor, files } = transfer;
  if (waitingFor) return <Waiting transfer={transfer} name={name} />;
  if (state === "running") return <TransferProgress transfer={transfer} name={name} />;
  if (state === "failed") return <Failure transfer={transfer} name={name} />;
  if (bytesZipped !== undefined) {
    return <ProgressBar label={name} fraction={bytesZipped / bytesTotal} figure={t("transfers.zipping")} />;
  }

  const isDone = state === "done";
  return (
    <>
      <DetailLine
        text={t(isDone ? `transfers.done.${direction}` : `transfers.${state}`)}
        tone={isDone && !files?.failed ? "ok" : "muted"}
        figure={bytesTotal || isDone ? bytes(bytesTotal) : ""}
      />
      {isDone && files?.failed ? <FailedEntriesButton transfer={transfer} name={name} /> : null}
    </>
  );
}

function Waiting({ transfer, name }: StatusProps) {
  const { t } = useTranslation();
  const { bytes } = useFormat();
  const continueAsRoot = useTransferSudo();
  const { waitingFor = "connection", bytesDone, bytesTotal } = transfer;
  const { connection } = transfer.access;
  const needsTap = useStore(connection.status, (status) => status.state === "failed" && !status.restarts);

  return (
    <>
      <DetailLine text={t(`transfers.waitingFor.${waitingFor}`)} />
      {bytesDone > 0 ? (
        <ProgressBar
          label={name}
          fraction={bytesDone / bytesTotal}
          figure={`${bytes(bytesDone)} / ${bytes(bytesTotal)}`}
        />
      ) : null}
      {waitingFor === "sudo" ? (
        <TextButton label={t("files.sudo.continue")} onPress={() => continueAsRoot(transfer)} />
      ) : null}
      {waitingFor === "connection" && needsTap ? (
        <TextButton label={t("session.reconnect")} onPress={() => connection.reconnect()} />
      ) : null}
    </>
  );
}

function Failure({ transfer }: StatusProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const retryAsRoot = useTransferSudo();
  return (
    <>
      <Text variant="detail" tone="danger">
        {errorText(transfer.error)}
      </Text>
      {sudoMayHelp(transfer.access, transfer.error) ? (
        <TextButton label={t("files.sudo.continue")} onPress={() => retryAsRoot(transfer)} />
      ) : null}
    </>
  );
}

function FailedEntriesButton({ transfer, name }: StatusProps) {
  const { t } = useTranslation();
  const { transfers } = useCore();
  const attempt = useAttempt();
  const retryAsRoot = useTransferSudo();
  const { id, access, files } = transfer;

  async function show(): Promise<void> {
    const entries = transfers.failuresOf(id);
    const offersSudo = entries.some(({ error }) => sudoMayHelp(access, new AppError(error)));
    const answer = await showFailedEntries({ title: t("transfers.failures.title", { name }), entries, offersSudo });
    if (answer === "retry") transfers.retry(id);
    if (answer === "sudo") retryAsRoot(transfer);
  }

  return <TextButton label={t("transfers.failures.show", { count: files?.failed })} onPress={() => attempt(show)} />;
}
