import { useTranslation } from "react-i18next";
import { DetailLine } from "~/components/detail-line";
import { ProgressBar } from "~/components/progress-bar";
import { useFormat } from "~/hooks/use-format";
import { secondsLeft, type Transfer } from "~/transfers/transfer";

export function TransferProgress({ transfer, name }: { transfer: Transfer; name: string }) {
  const { t } = useTranslation();
  const { bytes } = useFormat();
  const { bytesDone, bytesTotal, bytesPerSecond, cancelling, isChecking, isFolder, files } = transfer;
  const left = secondsLeft(transfer);

  function timeLeft(total: number) {
    const parts = { hours: Math.floor(total / 3600), minutes: Math.floor(total / 60) % 60, seconds: total % 60 };
    return t(`transfers.left.${total < 60 ? "seconds" : total < 3600 ? "minutes" : "hours"}`, parts);
  }

  if (isFolder && !files && !cancelling) return <DetailLine text={t("transfers.listing")} />;
  if (isChecking && !cancelling) return <ProgressBar label={name} fraction={1} figure={t("transfers.checking")} />;
  return (
    <>
      <DetailLine
        text={cancelling ? t("transfers.cancelling") : `${bytes(bytesDone)} / ${bytes(bytesTotal)}`}
        figure={bytesPerSecond === undefined ? undefined : `${bytes(bytesPerSecond)}/s`}
      />
      <ProgressBar label={name} fraction={bytesDone / bytesTotal} figure={left ? timeLeft(left) : undefined} />
    </>
  );
}
