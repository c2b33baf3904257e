import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import type { Action } from "~/components/sheets/choices";
import { useCopy } from "~/hooks/use-copy";
import type { Host } from "~/store/hosts";

/** Lists what can be done with many hosts at once. The menus of a group and of a selection both start with these. */
export function useFleetActions(): (hosts: readonly Host[]) => Action[] {
  const { t } = useTranslation();
  const copy = useCopy();
  return (hosts) => [
    { icon: "copy", label: t("hosts.bulk.copyAddresses"), run: () => copy(hosts.map(formatAddress).join("\n")) },
  ];
}
