import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { showBlockedByHosts } from "~/components/sheets/blocked-by-hosts";
import type { Action } from "~/components/sheets/choices";
import { showConfirm } from "~/components/sheets/confirm";
import { useCore } from "~/hooks/use-core";
import type { Host } from "~/store/hosts";

export function useHostActions(host: Host): Action[] {
  const { t } = useTranslation();
  const { hostBook } = useCore();
  const router = useRouter();

  const remove = async () => {
    const hosts = hostBook.dependents(host.id);
    if (hosts.length > 0) {
      return showBlockedByHosts({
        title: t("hosts.blocked.title"),
        message: t("hosts.blocked.message", { label: host.label }),
        hosts,
      });
    }
    const confirmed = await showConfirm({
      title: t("hosts.delete.title", { label: host.label }),
      message: t("hosts.delete.message"),
      confirm: t("common.delete"),
      destructive: true,
    });
    if (confirmed) hostBook.remove(host.id);
  };

  return [
    { icon: "edit-2", label: t("common.edit"), run: () => router.navigate(`/hosts/${host.id}`) },
    { icon: "copy", label: t("common.duplicate"), run: () => hostBook.duplicate(host, t("hosts.copySuffix")) },
    { icon: "trash-2", label: t("common.delete"), destructive: true, run: remove },
  ];
}
