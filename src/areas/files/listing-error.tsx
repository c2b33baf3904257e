import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useBrowseAsRoot } from "~/areas/sudo/use-sudo";
import { Button } from "~/components/button";
import { EmptyState } from "~/components/empty-state";
import { hasCode } from "~/errors/app-error";
import { type FileBrowser, HOME } from "~/files/file-browser";
import { sudoMayHelp } from "~/files/sudo";
import { useErrorText } from "~/hooks/use-error-text";

const EXPLAINED = [
  "permissionDenied",
  "notFound",
  "sftpUnavailable",
  "sftpNoise",
  "connectionLost",
  "secretNeeded",
] as const;

interface ListingErrorProps {
  browser: FileBrowser;
  error: unknown;
  onRetry: () => void;
}

export function ListingError({ browser, error, onRetry }: ListingErrorProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const sudo = useMutation({ mutationFn: useBrowseAsRoot() });
  const code = EXPLAINED.find((known) => hasCode(error, known));
  const offerSudo = sudoMayHelp(browser.access, error);

  return (
    <EmptyState failed title={errorText(error)} help={code && t(`files.help.${code}`)}>
      {offerSudo ? (
        <Button label={t("files.sudo.continue")} busy={sudo.isPending} onPress={() => sudo.mutate(browser)} />
      ) : null}
      {code === "notFound" ? <Button label={t("files.goHome")} onPress={() => browser.open(HOME)} /> : null}
      <Button
        kind={offerSudo || code === "notFound" ? "secondary" : "primary"}
        label={t("common.retry")}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
