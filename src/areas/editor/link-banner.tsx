import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner } from "~/components/banner";
import { stateLooks } from "~/components/session-looks";
import { TextButton } from "~/components/text-button";
import type { TextFile } from "~/files/text/text-file";
import { useCore } from "~/hooks/use-core";
import { useOnline } from "~/hooks/use-online";
import { hasEnded } from "~/connections/status";
import { shownState } from "~/session/status";

/** Gets the connection back without leaving the editor. Unlike the session's own banner, it cannot close the tab. */
export function LinkBanner({ file }: { file: TextFile }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { editor, files } = useCore();
  const { access } = useStore(file.state);
  const status = useStore(access.connection.status);
  const state = shownState(status);
  if (state === "open") return null;

  return (
    <Banner
      {...stateLooks[state]}
      text={t(hasEnded(status.state) ? "errors.closed" : `session.states.${state}`)}
      detail={online ? undefined : t("common.offline.title")}
    >
      {hasEnded(status.state) ? (
        <TextButton
          label={t("session.reconnect")}
          disabled={!online}
          onPress={() => editor.reconnect(files.forRetry(access))}
        />
      ) : null}
    </Banner>
  );
}
