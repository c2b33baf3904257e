import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import type { HostConnection } from "~/connections/host-connection";
import { hasCode } from "~/errors/app-error";
import type { FileAccess } from "~/files/file-access";
import type { FileBrowser } from "~/files/file-browser";
import { useCore } from "~/hooks/use-core";
import { useErrorText } from "~/hooks/use-error-text";
import { showToast } from "~/hooks/use-toast";

/** sudo is being started on these connections. They are noted so that a second tap does not ask, or act, twice. */
const starting = new WeakSet<HostConnection>();

/**
 * Unlocks root's files on a host, asking for the password only if sudo wants one. Resolves with undefined when the
 * user cancels or sudo fails, which it reports itself.
 */
export function useSudo(): (connection: HostConnection) => Promise<FileAccess | undefined> {
  const { t } = useTranslation();
  const { files } = useCore();
  const errorText = useErrorText();

  const askPassword = async (connection: HostConnection) => {
    const accepted = await showTextPrompt({
      aboutHostIds: [connection.host.id],
      title: t("files.sudo.continue"),
      message: t("files.sudo.passwordHelp", { address: formatAddress(connection.host) }),
      label: t("files.sudo.password"),
      secret: true,
      confirm: t("common.continue"),
      submit: (password) => (password ? files.on(connection).root.unlock(password) : t("validation.required")),
    });
    return accepted === undefined ? undefined : files.on(connection).root;
  };

  return async (connection) => {
    if (starting.has(connection)) return undefined;
    starting.add(connection);
    try {
      await files.on(connection).root.unlock();
      return files.on(connection).root;
    } catch (error) {
      if (hasCode(error, "secretNeeded")) return await askPassword(connection);
      showToast(errorText(error), "danger");
      return undefined;
    } finally {
      starting.delete(connection);
    }
  };
}

/** Has a browser act as root, by way of `useSudo`. Resolves with whether it now does. */
export function useBrowseAsRoot(): (browser: FileBrowser) => Promise<boolean> {
  const sudo = useSudo();
  return async (browser) => {
    const root = await sudo(browser.root.connection);
    if (root) await browser.actAsRoot();
    return root !== undefined;
  };
}
