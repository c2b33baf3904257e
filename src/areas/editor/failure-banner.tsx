import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner } from "~/components/banner";
import { TextButton } from "~/components/text-button";
import { sudoMayHelp } from "~/files/sudo";
import type { TextFile } from "~/files/text/text-file";
import { useAttempt } from "~/hooks/use-attempt";
import { useErrorText } from "~/hooks/use-error-text";
import { useEditorActions } from "./use-editor-actions";

/** Why a save or a reload failed, above the text, which it left as it was. */
export function FailureBanner({ file }: { file: TextFile }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const errorText = useErrorText();
  const { access, failure, refusal } = useStore(file.state);
  const { save, reload, continueWithSudo } = useEditorActions(file);

  if (refusal) return <Banner text={t(`editor.refused.${refusal}.title`)} detail={t("editor.failed.load")} />;
  if (!failure) return null;
  return (
    <Banner text={errorText(failure.error)} detail={t(`editor.failed.${failure.of}`)}>
      {sudoMayHelp(access, failure.error) ? (
        <TextButton label={t("files.sudo.continue")} onPress={() => attempt(continueWithSudo)} />
      ) : (
        <TextButton label={t("common.retry")} onPress={() => attempt(failure.of === "save" ? save : reload)} />
      )}
    </Banner>
  );
}
