import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useSudo } from "~/areas/sudo/use-sudo";
import { Banner } from "~/components/banner";
import { TextButton } from "~/components/text-button";
import { stagedPaths } from "~/files/save/staging";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useSessionStatus } from "~/hooks/use-sessions";
import { showToast } from "~/hooks/use-toast";
import type { Session } from "~/session/session";
import { displayPath } from "~/ssh/remote-path";

/** The saves on this host that were cut off and did not roll back by themselves, each with where its backup is. */
export function InterruptedSaves({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { saves, files } = useCore();
  const attempt = useAttempt();
  const offerSudo = useSudo();
  const interrupted = useStore(saves.log.interrupted);
  if (useSessionStatus(session).state !== "open") return null;

  async function restore(id: string, asRoot: boolean) {
    const access = asRoot ? await offerSudo(session) : files.of(session).user;
    if (!access) return;
    await saves.log.recover(access);
    if (saves.log.interrupted.getState().some((left) => left.id === id))
      showToast(t("editor.interrupted.failed"), "danger");
  }

  return interrupted.map(({ id, hostId, asRoot, folder, atRisk }) =>
    atRisk && hostId === session.host.id ? (
      <Banner
        key={id}
        tone="waiting"
        text={t("editor.interrupted.title", { path: displayPath(atRisk.target) })}
        detail={t(atRisk.how === "superseded" ? "editor.interrupted.superseded" : "editor.interrupted.backup", {
          path: displayPath(stagedPaths(folder).backup),
        })}
      >
        <TextButton label={t("common.dismiss")} onPress={() => attempt(() => saves.log.forget(id))} />
        {atRisk.how === "superseded" ? null : (
          <TextButton label={t("editor.interrupted.restore")} onPress={() => attempt(() => restore(id, asRoot))} />
        )}
      </Banner>
    ) : null,
  );
}
