import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useSudo } from "~/areas/sudo/use-sudo";
import { Banner } from "~/components/banner";
import { TextButton } from "~/components/text-button";
import { addressOf, wasMadeOn } from "~/files/save/staging-log";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useRecords } from "~/hooks/use-stored";
import { showToast } from "~/hooks/use-toast";
import type { HostConnection } from "~/connections/host-connection";
import { displayPath } from "~/ssh/remote-path";
import type { StagingRecord } from "~/store/staging-records";

/** Shows the saves on this host that were cut off and did not roll back by themselves. */
export function InterruptedSaves({ connection }: { connection: HostConnection }) {
  const { t } = useTranslation();
  const { saves, files } = useCore();
  const attempt = useAttempt();
  const offerSudo = useSudo();
  const interrupted = useStore(saves.log.interrupted);
  if (useStore(connection.status).state !== "open") return null;

  async function rollBack({ id, asRoot, atRisk }: StagingRecord) {
    const access = asRoot ? await offerSudo(connection) : files.on(connection).user;
    if (!access) return;
    await saves.log.finish(access, id);
    if (saves.log.interrupted.getState().some((left) => left.id === id)) {
      showToast(t(`editor.interrupted.${atRisk?.how === "incomplete" ? "notDeleted" : "failed"}`), "danger");
    }
  }

  return interrupted
    .filter((record) => wasMadeOn(record, connection))
    .map((record) => (
      <InterruptedSave key={record.id} record={record}>
        {record.atRisk?.how === "superseded" ? null : (
          <TextButton
            label={t(record.atRisk?.how === "incomplete" ? "common.delete" : "editor.interrupted.restore")}
            onPress={() => attempt(() => rollBack(record))}
          />
        )}
      </InterruptedSave>
    ));
}

/** Shows the interrupted saves of hosts that have been deleted or cannot be read, which no connection would show. */
export function InterruptedSavesWithoutHost() {
  const { saves, store } = useCore();
  const hosts = useRecords(store.hosts);
  return useStore(saves.log.interrupted)
    .filter(({ hostId }) => !hosts.some(({ id }) => id === hostId))
    .map((record) => <InterruptedSave key={record.id} record={record} address={addressOf(record)} />);
}

interface InterruptedSaveProps {
  record: StagingRecord;
  address?: string;
  children?: ReactNode;
}

function InterruptedSave({ record: { id, backup, atRisk }, address, children }: InterruptedSaveProps) {
  const { t } = useTranslation();
  const { log } = useCore().saves;
  const attempt = useAttempt();
  if (!atRisk) return null;
  const path = displayPath(atRisk.target);
  const outcome = atRisk.how === "superseded" || atRisk.how === "incomplete" ? atRisk.how : "backup";

  return (
    <Banner
      tone="waiting"
      text={t("editor.interrupted.title", { path: address ? `${path} (${address})` : path })}
      detail={t(`editor.interrupted.${outcome}`, { path: displayPath(backup) })}
      onDismiss={() => attempt(() => log.forget(id))}
    >
      {children}
    </Banner>
  );
}
