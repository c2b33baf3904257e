import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { Banner } from "~/components/banner";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import { TextButton } from "~/components/text-button";
import { hasCode } from "~/errors/app-error";
import { useAttempt } from "~/hooks/use-attempt";
import { requireSudo, type Sudo } from "~/status/commands";
import type { StatusMonitor } from "~/status/monitor";

type WithSudo = <Result>(work: (sudo: Sudo) => Promise<Result>) => Promise<Result | undefined>;

/** Does work through sudo, asking for the password only if sudo wants one. Resolves with undefined if the user cancels. */
export function useWithSudo(monitor: StatusMonitor): WithSudo {
  const { t } = useTranslation();
  const { host } = monitor.connection;

  return async (work) => {
    try {
      return await work(monitor.sudo);
    } catch (error) {
      if (!hasCode(error, "secretNeeded", "secretRefused")) throw error;
    }
    let lastTry: ReturnType<typeof work> | undefined;
    await showTextPrompt({
      aboutHostIds: [host.id],
      title: t("files.sudo.continue"),
      message: t("status.passwordHelp", { address: formatAddress(host) }),
      label: t("files.sudo.password"),
      secret: true,
      confirm: t("common.continue"),
      submit: async (password) => {
        if (!password) return t("validation.required");
        lastTry = work({ password });
        await lastTry;
        return monitor.rememberPassword(password);
      },
    });
    // Closing the sheet does not stop work that has begun, so its result is still told.
    return lastTry?.catch(() => undefined);
  };
}

/** Says what this account cannot see, and offers to look as root. */
export function SudoBanner({ monitor, text, isRoot }: { monitor: StatusMonitor; text: string; isRoot?: boolean }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const withSudo = useWithSudo(monitor);
  const { isPending, mutateAsync } = useMutation({
    mutationFn: async () => {
      if (await withSudo((sudo) => requireSudo(monitor.connection, sudo))) monitor.setUsesSudo(true);
    },
  });
  return (
    <Banner icon="lock" tone="ink" text={text}>
      {isRoot ? null : (
        <TextButton label={t("files.sudo.continue")} disabled={isPending} onPress={() => attempt(mutateAsync)} />
      )}
    </Banner>
  );
}
