import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { IconButton } from "~/components/icon-button";
import { useCore } from "~/hooks/use-core";
import { hasFailures } from "~/transfers/transfer";

/** Leads to Transfers, with a badge for those under way. It is absent while the queue is empty. */
export function TransfersButton({ compact }: { compact?: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { state } = useCore().transfers;
  const empty = useStore(state, ({ all }) => all.length === 0);
  const active = useStore(state, ({ counts }) => counts.queued + counts.running);
  const failed = useStore(state, ({ all }) => all.filter(hasFailures).length);
  const needsSudo = useStore(state, ({ all }) => all.some(({ waitingFor }) => waitingFor === "sudo"));
  if (empty) return null;

  const label = [
    t("transfers.title"),
    active > 0 && t("transfers.activeCount", { count: active }),
    needsSudo && t("transfers.waitingFor.sudo"),
    failed > 0 && t("transfers.failedCount", { count: failed }),
  ];
  const toneWithoutFailures = needsSudo ? "waiting" : "ink";
  return (
    <IconButton
      icon="repeat"
      label={label.filter(Boolean).join(", ")}
      badge={active}
      tone={failed > 0 ? "danger" : toneWithoutFailures}
      compact={compact}
      onPress={() => router.navigate("/transfers")}
    />
  );
}
