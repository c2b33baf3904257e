import { useTranslation } from "react-i18next";
import { Button } from "~/components/button";
import { Fields } from "~/components/fields";
import { HostLinks } from "~/components/hosts/host-links";
import { Sheet } from "~/components/sheet";
import { Text } from "~/components/text";
import type { Host } from "~/store/hosts";
import { defineSheet, type SheetProps } from "./registry";

interface BlockedProps {
  title: string;
  message: string;
  hosts: readonly Host[];
}

/** Says why something cannot be deleted, with a link to each host that still needs it. */
function BlockedByHosts({ title, message, hosts, close }: BlockedProps & SheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title}>
      <Fields>
        <Text tone="muted">{message}</Text>
      </Fields>
      <HostLinks hosts={hosts} onPress={() => close()} />
      <Fields>
        <Button kind="secondary" label={t("common.close")} onPress={() => close()} />
      </Fields>
    </Sheet>
  );
}

export const showBlockedByHosts = defineSheet<BlockedProps>(BlockedByHosts);
