import { useTranslation } from "react-i18next";
import type { Host } from "~/store/hosts";
import { Button } from "../button";
import { Fields } from "../fields";
import { HostLinks } from "../host-links";
import { Sheet } from "../sheet";
import { Text } from "../text";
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
