import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { showConfirm } from "~/components/sheets/confirm";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import type { LogEntry, Plugin } from "~/store/plugins";

export function usePluginLog({ id }: Plugin): readonly LogEntry[] {
  return useStore(useCore().plugins.installed.logs.of(id));
}

/** Only a run changes what a plugin has stored. */
export function useStoredBytes({ id }: Plugin): number {
  const { plugins } = useCore();
  return useStore(plugins.state, () => plugins.installed.storageOf(id).bytes);
}

/** `onUninstall` runs once uninstalling is confirmed. */
export function usePluginActions(
  { id, name }: Plugin,
  onUninstall?: () => void,
): { setEnabled: (enabled: boolean) => void; uninstall: () => void } {
  const { t } = useTranslation();
  const { installed } = useCore().plugins;
  const attempt = useAttempt();

  async function uninstall() {
    const confirmed = await showConfirm({
      title: t("plugins.uninstall.title", { name }),
      message: t("plugins.uninstall.message"),
      confirm: t("plugins.uninstall.action"),
      destructive: true,
    });
    if (!confirmed) return;
    onUninstall?.();
    installed.uninstall(id);
  }

  return {
    setEnabled: (enabled) => attempt(() => installed.setEnabled(id, enabled)),
    uninstall: () => attempt(uninstall),
  };
}
