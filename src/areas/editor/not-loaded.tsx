import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useOpenViewer } from "~/areas/viewer/use-open-viewer";
import { Button } from "~/components/button";
import { EmptyState } from "~/components/empty-state";
import { Spinner } from "~/components/spinner";
import { sudoMayHelp } from "~/files/sudo";
import type { TextFile } from "~/files/text/text-file";
import { useAttempt } from "~/hooks/use-attempt";
import { useErrorText } from "~/hooks/use-error-text";
import { useGoBack } from "~/hooks/use-go-back";
import { useEditorActions } from "./use-editor-actions";

/** Stands in for the text while the file is opening, or when it cannot be opened. */
export function NotLoaded({ file }: { file: TextFile }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const errorText = useErrorText();
  const goBack = useGoBack();
  const openViewer = useOpenViewer();
  const { access, failure, refusal } = useStore(file.state);
  const { retry, openAs, download, continueWithSudo } = useEditorActions(file);

  function downloadInstead() {
    download();
    goBack();
  }

  if (refusal) {
    const needsEncoding = refusal === "notUtf8" || refusal === "wrongEncoding";
    const chooseEncoding = { label: t("editor.encoding.openAs"), onPress: () => attempt(openAs) };
    return (
      <EmptyState icon="file" title={t(`editor.refused.${refusal}.title`)} help={t(`editor.refused.${refusal}.help`)}>
        {refusal === "special" ? null : (
          <>
            {needsEncoding ? <Button {...chooseEncoding} /> : null}
            <Button
              kind={needsEncoding ? "secondary" : "primary"}
              label={t("viewer.view")}
              onPress={() => openViewer({ access, path: file.path }, "replace")}
            />
            <Button kind="secondary" label={t("files.download")} onPress={downloadInstead} />
            {/* UTF-16 without a byte order mark looks binary. */}
            {refusal === "binary" ? <Button kind="secondary" {...chooseEncoding} /> : null}
          </>
        )}
      </EmptyState>
    );
  }
  if (!failure) return <EmptyState figure={<Spinner />} title={t("editor.opening")} />;

  return (
    <EmptyState failed title={errorText(failure.error)} help={t("editor.failed.open")}>
      {sudoMayHelp(access, failure.error) ? (
        <Button label={t("files.sudo.continue")} onPress={() => attempt(continueWithSudo)} />
      ) : (
        <Button label={t("common.retry")} onPress={() => attempt(retry)} />
      )}
    </EmptyState>
  );
}
