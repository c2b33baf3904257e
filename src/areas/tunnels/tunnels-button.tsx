import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { IconButton } from "~/components/icon-button";
import { useCore } from "~/hooks/use-core";

/** Leads to Tunnels, with a badge for those that are listening. */
export function TunnelsButton() {
  const { t } = useTranslation();
  const router = useRouter();
  const active = useStore(
    useCore().tunnels.state,
    (all) => [...all.values()].filter(({ state }) => state === "active").length,
  );
  return (
    <IconButton icon="shuffle" label={t("tunnels.title")} badge={active} onPress={() => router.navigate("/tunnels")} />
  );
}
