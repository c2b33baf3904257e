import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { TransfersButton } from "~/areas/transfers/transfers-button";
import { Header } from "~/components/header";
import { IconButton } from "~/components/icon-button";
import { showActions } from "~/components/sheets/choices";
import { SubmitButton } from "~/components/submit-button";
import type { TextFile } from "~/files/text/text-file";
import { useAttempt } from "~/hooks/use-attempt";
import { useCopy } from "~/hooks/use-copy";
import { baseName, displayPath } from "~/ssh/remote-path";
import { useEditorActions } from "./use-editor-actions";

export function EditorHeader({ file }: { file: TextFile }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const copy = useCopy();
  const { access, dirty, busy, version } = useStore(file.state);
  const { save, reload, download } = useEditorActions(file);
  const name = displayPath(baseName(file.path));
  if (version === 0) return <Header title={name} actions={<TransfersButton />} />;

  const showMenu = () =>
    showActions(name, [
      {
        icon: "refresh-cw",
        label: t("editor.reload"),
        detail: `${access.connection.title}:${displayPath(file.path)}`,
        disabled: Boolean(busy),
        run: reload,
      },
      { icon: "copy", label: t("editor.copyAll"), run: () => copy(file.text) },
      { icon: "download", label: t("editor.download"), run: download },
    ]);

  return (
    <Header
      title={name}
      actions={
        <>
          <TransfersButton />
          <SubmitButton busy={Boolean(busy)} disabled={!dirty} onPress={() => attempt(save)} />
          <IconButton icon="more-vertical" label={t("common.moreFor", { name })} onPress={() => attempt(showMenu)} />
        </>
      }
    />
  );
}
