import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner } from "~/components/banner";
import { TextButton } from "~/components/text-button";
import { sudoMayHelp } from "~/files/sudo";
import type { TextFile } from "~/files/text/text-file";
import { useAttempt } from "~/hooks/use-attempt";
import { useErrorText } from "~/hooks/use-error-text";
import { hexCode, toPlainLine } from "~/utils/plain-text";
import { useEditorActions } from "./use-editor-actions";

interface FileBannerProps {
  file: TextFile;
  onGoToLine: (line: number) => void;
}

/** Says why the last save, undo or reload did not happen, or else what is unusual about the text. */
export function FileBanner({ file, onGoToLine }: FileBannerProps) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const errorText = useErrorText();
  const { access, failure, refusal, missing, readOnly, lastSave, format } = useStore(file.state);
  const { retry, reload, openAs, continueWithSudo } = useEditorActions(file);
  const { encoding } = format;

  if (failure) {
    return (
      <Banner text={errorText(failure.error)} detail={t(`editor.failed.${failure.of}`)}>
        {sudoMayHelp(access, failure.error) ? (
          <TextButton label={t("files.sudo.continue")} onPress={() => attempt(continueWithSudo)} />
        ) : (
          <TextButton label={t("common.retry")} onPress={() => attempt(retry)} />
        )}
      </Banner>
    );
  }
  if (refusal) {
    return (
      <Banner
        text={t(`editor.refused.${refusal}.title`)}
        detail={t("editor.failed.load")}
        onDismiss={() => file.state.setState({ refusal: undefined })}
      />
    );
  }
  if (missing) {
    const { character, line } = missing;
    return (
      <Banner
        text={t("editor.encoding.lacks", { encoding, character: toPlainLine(character, 1), code: hexCode(character) })}
        detail={t("editor.encoding.notSaved")}
      >
        <TextButton label={t("editor.line", { line })} onPress={() => onGoToLine(line)} />
      </Banner>
    );
  }
  if (readOnly) {
    return (
      <Banner
        tone="waiting"
        icon="lock"
        text={t("editor.encoding.readOnly")}
        detail={t("editor.encoding.inexact", { encoding })}
      >
        <TextButton label={t("editor.encoding.openAs")} onPress={() => attempt(openAs)} />
      </Banner>
    );
  }
  if (lastSave !== "undone") return null;
  return (
    <Banner tone="ink" icon="rotate-ccw" text={t("editor.undoSave.restored")} detail={t("editor.undoSave.kept")}>
      <TextButton label={t("editor.reload")} onPress={() => attempt(reload)} />
    </Banner>
  );
}
