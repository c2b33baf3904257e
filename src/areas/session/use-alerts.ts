import { useRouter } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useCore } from "~/hooks/use-core";
import { useLocked } from "~/hooks/use-lock";
import { showToast } from "~/hooks/use-toast";

/** Shows a program's notification as a toast while the app is on screen, and opens the tab of one that was tapped. */
export function useAlerts(): void {
  const { alerts, workspace } = useCore();
  const router = useRouter();
  const locked = useLocked();
  const tapped = useStore(alerts.tapped, ({ session }) => session);

  useEffect(() => {
    if (!locked)
      return alerts.announced.subscribe(({ session, text }) => showToast(`${session.title}: ${text}`, "accent"));
  }, [alerts, locked]);

  useEffect(() => {
    if (!tapped) return;
    alerts.tapped.setState({ session: undefined });
    workspace.show(tapped, "terminal");
    router.navigate("/session", { dangerouslySingular: true });
  }, [tapped, alerts, router, workspace]);
}
