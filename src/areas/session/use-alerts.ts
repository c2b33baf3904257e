import { useRouter } from "expo-router";
import { useEffect } from "react";
import { useCore } from "~/hooks/use-core";
import { useLocked } from "~/hooks/use-lock";
import { showToast } from "~/hooks/use-toast";

/** Shows a program's notification as a toast while the app is on screen, and opens the tab of one that was tapped. */
export function useAlerts(): void {
  const { alerts, workspace } = useCore();
  const router = useRouter();
  const locked = useLocked();

  useEffect(() => {
    if (!locked)
      return alerts.announced.subscribe(({ session, text }) => showToast(`${session.title}: ${text}`, "accent"));
  }, [alerts, locked]);

  useEffect(
    () =>
      alerts.opened.subscribe((session) => {
        workspace.show(session, "terminal");
        router.navigate("/session", { dangerouslySingular: true });
      }),
    [alerts, router, workspace],
  );
}
