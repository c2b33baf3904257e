import { useTranslation } from "react-i18next";
import { IconButton } from "~/components/icon-button";
import { KeyToolbar } from "~/components/terminal/key-toolbar";
import { useSessionActions } from "~/hooks/use-session-actions";
import type { Pane } from "~/session/workspace";

export function SessionToolbar({ pane: { session } }: { pane: Pane }) {
  const { t } = useTranslation();
  const { disconnect } = useSessionActions(session);

  return (
    <KeyToolbar terminal={session.terminal}>
      <IconButton icon="power" label={t("session.disconnect")} onPress={disconnect} />
    </KeyToolbar>
  );
}
