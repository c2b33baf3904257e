import { useTranslation } from "react-i18next";
import { useRunOnHosts } from "~/areas/fleet/use-run-on-hosts";
import { useChangeKeyOnHosts } from "~/areas/keychain/use-install-key";
import { useOpenOverview } from "~/areas/overview/use-open-overview";
import type { Action } from "~/components/sheets/choices";
import type { Host } from "~/store/hosts";

/** Lists what can be done on many hosts at once. The menus of a heading and of a selection both start with these. */
export function useFleetActions(): (hosts: readonly Host[]) => Action[] {
  const { t } = useTranslation();
  const changeKey = useChangeKeyOnHosts();
  const runOnHosts = useRunOnHosts();
  const openOverview = useOpenOverview();
  return (hosts) => [
    { icon: "activity", label: t("overview.title"), run: () => openOverview(hosts) },
    { icon: "play", label: t("fleet.action"), run: () => runOnHosts(hosts) },
    { icon: "user-plus", label: t("authorizedKeys.install.action"), run: () => changeKey("install", hosts) },
    { icon: "user-x", label: t("authorizedKeys.remove.action"), run: () => changeKey("remove", hosts) },
  ];
}
