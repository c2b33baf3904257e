import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { showBlockedByHosts } from "~/components/sheets/blocked-by-hosts";
import type { Action } from "~/components/sheets/choices";
import { showConfirm } from "~/components/sheets/confirm";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import { useCore } from "~/hooks/use-core";
import { useValidationText } from "~/hooks/use-validation-text";
import type { Credential } from "~/store/credentials";
import { nameField } from "~/store/fields";

/** `onDelete` runs once a deletion is confirmed. */
export function useCredentialActions(
  credential: Credential,
  onDelete?: () => void,
): Record<"rename" | "replace" | "remove", Action> {
  const { t } = useTranslation();
  const { keychain } = useCore();
  const router = useRouter();
  const validationText = useValidationText();
  const { id, name, type } = credential;

  const rename = () =>
    showTextPrompt({
      title: t("common.rename"),
      label: t("common.name"),
      initial: name,
      confirm: t("common.save"),
      submit(text) {
        const { data, error } = nameField.safeParse(text);
        return error ? validationText(error.issues[0]?.message) : keychain.rename(credential, data);
      },
    });

  const remove = async () => {
    const hosts = keychain.hostsUsing(credential);
    if (hosts.length > 0) {
      return showBlockedByHosts({
        title: t("keychain.blocked.title"),
        message: t("keychain.blocked.message", { name }),
        hosts,
      });
    }
    const confirmed = await showConfirm({
      title: t("common.deleteNamed", { name }),
      message: t(`keychain.delete.${type}`),
      confirm: t("common.delete"),
      destructive: true,
    });
    if (!confirmed) return;
    onDelete?.();
    await keychain.remove(credential);
  };

  return {
    rename: { icon: "edit-2", label: t("common.rename"), run: rename },
    replace: {
      icon: "refresh-cw",
      label: t(`keychain.replace.${type}`),
      run: () => router.navigate(`/keychain/replace/${id}`),
    },
    remove: { icon: "trash-2", label: t("common.delete"), destructive: true, run: remove },
  };
}
