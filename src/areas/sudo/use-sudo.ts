import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import { hasCode } from "~/errors/app-error";
import type { FileAccess } from "~/files/file-access";
import { useCore } from "~/hooks/use-core";
import { useErrorText } from "~/hooks/use-error-text";
import { showToast } from "~/hooks/use-toast";
import type { Session } from "~/session/session";

/** The sessions whose sudo is being started, so that a second tap does not ask, or act, twice. */
const starting = new WeakSet<Session>();

/**
 * Has a session's files act as root, asking for the password only if sudo wants one. Resolves with undefined when the
 * user cancels or sudo fails, which it reports itself.
 */
export function useSudo(): (session: Session) => Promise<FileAccess | undefined> {
  const { t } = useTranslation();
  const { files } = useCore();
  const errorText = useErrorText();

  const askPassword = async (session: Session) => {
    const accepted = await showTextPrompt({
      title: t("files.sudo.continue"),
      message: t("files.sudo.passwordHelp", { address: formatAddress(session.host) }),
      label: t("files.sudo.password"),
      secret: true,
      confirm: t("common.continue"),
      submit: (password) => (password ? files.of(session).actAsRoot(password) : t("validation.required")),
    });
    return accepted === undefined ? undefined : files.of(session).root;
  };

  return async (session) => {
    if (starting.has(session)) return undefined;
    starting.add(session);
    try {
      await files.of(session).actAsRoot();
      return files.of(session).root;
    } catch (error) {
      if (hasCode(error, "secretNeeded")) return await askPassword(session);
      showToast(errorText(error), "danger");
      return undefined;
    } finally {
      starting.delete(session);
    }
  };
}
