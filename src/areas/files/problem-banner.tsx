import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useBrowseAsRoot } from "~/areas/sudo/use-sudo";
import { Banner } from "~/components/banner";
import { TextButton } from "~/components/text-button";
import type { FileBrowser } from "~/files/file-browser";
import { sudoMayHelp } from "~/files/sudo";
import { useErrorText } from "~/hooks/use-error-text";
import { displayPath } from "~/ssh/remote-path";

/** The last operation that failed, with its cause and a way on. */
export function ProblemBanner({ browser }: { browser: FileBrowser }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const sudo = useMutation({ mutationFn: useBrowseAsRoot() });
  const problem = useStore(browser.state, (state) => state.problem);
  if (!problem) return null;

  const dismiss = () => browser.set({ problem: undefined });
  const retry = () => {
    dismiss();
    void problem.retry();
  };

  return (
    <Banner
      text={errorText(problem.error)}
      detail={t(`files.failed.${problem.operation}`, { name: displayPath(problem.path) })}
      onDismiss={dismiss}
    >
      {sudoMayHelp(browser.access, problem.error) ? (
        <TextButton
          label={t("files.sudo.continue")}
          disabled={sudo.isPending}
          onPress={() => sudo.mutate(browser, { onSuccess: (root) => root && retry() })}
        />
      ) : (
        <TextButton label={t("common.retry")} onPress={retry} />
      )}
    </Banner>
  );
}
