import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { TransfersButton } from "~/areas/transfers/transfers-button";
import { Header } from "~/components/header";
import { IconButton } from "~/components/icon-button";
import { showActions } from "~/components/sheets/choices";
import { SubmitButton } from "~/components/submit-button";
import { isConflict } from "~/files/text/review";
import type { TextFile } from "~/files/text/text-file";
import { useAttempt } from "~/hooks/use-attempt";
import { useCopy } from "~/hooks/use-copy";
import { baseName, displayPath } from "~/ssh/remote-path";
import { showCheckCommand } from "./check-command-sheet";
import { useEditorActions } from "./use-editor-actions";

export const EditorHeader = memo(function EditorHeader({ file }: { file: TextFile }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const copy = useCopy();
  const { access, dirty, busy, version, format, lastSave } = useStore(file.state);
  const { comparison } = useStore(file.review.state);
  const { write, reload, openAs, check, download } = useEditorActions(file);
  const { connection } = access;
  const name = displayPath(baseName(file.path));
  const subtitle = format.encoding === "UTF-8" ? connection.title : `${connection.title} · ${format.encoding}`;
  if (version === 0) return <Header title={name} subtitle={subtitle} actions={<TransfersButton />} />;

  if (comparison) {
    const { job } = comparison;
    const submit = (
      <SubmitButton
        label={job === "undo" ? t("editor.undoSave.short") : undefined}
        disabled={job === "save" && !dirty}
        onPress={() => attempt(() => write(job))}
      />
    );
    return <Header title={name} subtitle={subtitle} actions={isConflict(comparison) ? null : submit} />;
  }

  async function editCheck() {
    if (await showCheckCommand({ file })) await check();
  }

  const isBusy = Boolean(busy);
  const showMenu = () =>
    showActions(name, [
      { icon: "git-commit", label: t("editor.review.title"), disabled: isBusy, run: () => file.openReview("save") },
      {
        icon: "rotate-ccw",
        label: t("editor.undoSave.title"),
        detail: t("editor.undoSave.help"),
        disabled: isBusy || lastSave !== "undoable",
        run: () => write("undo"),
      },
      {
        icon: "check-circle",
        label: t("editor.check.title"),
        detail:
          file.check.saved?.command ?? t(connection.allowsShell ? "editor.check.hint" : "editor.check.noCommands"),
        disabled: !connection.allowsShell && !file.check.saved,
        run: editCheck,
      },
      {
        icon: "refresh-cw",
        label: t("editor.reload"),
        startsGroup: true,
        detail: `${connection.title}:${displayPath(file.path)}`,
        disabled: isBusy,
        run: reload,
      },
      { icon: "type", label: t("editor.encoding.openAs"), detail: format.encoding, disabled: isBusy, run: openAs },
      { icon: "copy", label: t("editor.copyAll"), run: () => copy(file.text) },
      {
        icon: "download",
        label: t("files.download"),
        detail: t(dirty ? "editor.downloadHelp.unsaved" : "editor.downloadHelp.saved"),
        run: download,
      },
    ]);

  return (
    <Header
      title={name}
      subtitle={subtitle}
      actions={
        <>
          <TransfersButton />
          <SubmitButton busy={isBusy} disabled={!dirty} onPress={() => attempt(() => write("save"))} />
          <IconButton icon="more-vertical" label={t("common.moreFor", { name })} onPress={() => attempt(showMenu)} />
        </>
      }
    />
  );
});
