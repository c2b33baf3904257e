import { useTranslation } from "react-i18next";
import { useBrowseAsRoot } from "~/areas/sudo/use-sudo";
import { showFailedEntries } from "~/areas/transfers/failed-entries-sheet";
import { Banner } from "~/components/banner";
import { TextButton } from "~/components/text-button";
import { codeOf } from "~/errors/app-error";
import type { FailedBatch } from "~/files/batches";
import type { FileBrowser } from "~/files/file-browser";
import { sudoMayHelp } from "~/files/sudo";
import { useAttempt } from "~/hooks/use-attempt";
import { useErrorText } from "~/hooks/use-error-text";
import { pathsText } from "./paths-text";

/** This banner tells what a move or copy left undone. One retry, or one sudo, covers all of it. */
export function FailedBatchBanner({ browser, batch }: { browser: FileBrowser; batch: FailedBatch }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const errorText = useErrorText();
  const browseAsRoot = useBrowseAsRoot();
  const { kind, access, failures } = batch;
  const paths = failures.map(({ step }) => step.from);
  const title = t(`files.${kind}.failed`, { what: pathsText(t, paths) });
  const offersSudo = failures.some(({ error }) => sudoMayHelp(access, error));

  const retry = () => browser.batches.retry(batch, browser.access);
  const retryAsRoot = async () => (await browseAsRoot(browser)) && retry();

  async function showDetails(): Promise<void> {
    const entries = failures.map(({ path, step, error, serverText }) => {
      return { path, isFolder: path === step.from && step.kind === "directory", error: codeOf(error), serverText };
    });
    const answer = await showFailedEntries({ title, entries, offersSudo, aboutHostIds: [access.connection.host.id] });
    if (answer) await (answer === "sudo" ? retryAsRoot() : retry());
  }

  return (
    <Banner text={title} detail={errorText(failures[0]!.error)} onDismiss={() => browser.batches.dismiss(batch)}>
      <TextButton label={t("files.failureDetails")} onPress={() => attempt(showDetails)} />
      <TextButton
        label={t(offersSudo ? "files.sudo.continue" : "common.retry")}
        onPress={() => attempt(offersSudo ? retryAsRoot : retry)}
      />
    </Banner>
  );
}
