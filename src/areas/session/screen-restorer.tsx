import { usePathname, useRouter } from "expo-router";
import { useEffect, useRef } from "react";
import { useCore } from "~/hooks/use-core";

/** Opens the app on the Session screen, or in the viewer, if the user left it there. A link to another screen is left alone. */
export function ScreenRestorer(): null {
  const { restoration, workspace } = useCore();
  const router = useRouter();
  const pathname = usePathname();
  const isLaunch = useRef(true);
  const isReopening = useRef(false);

  useEffect(() => {
    const reopens = isLaunch.current && pathname === "/" && restoration.screen === "session" && workspace.active;
    // The path still names the lock screen for a moment after it is passed.
    if (pathname !== "/unlock") isLaunch.current = false;
    // Hosts is stored first, so that a Session screen that crashes while it opens does not do so at every launch.
    if (pathname === "/") restoration.setScreen("hosts");
    if (pathname === "/session") restoration.setScreen("session");
    if (pathname === "/session" && isReopening.current && restoration.reopenViewer()) router.navigate("/viewer");
    if (pathname !== "/") isReopening.current = false;
    if (!reopens) return;
    isReopening.current = true;
    router.navigate("/session", { dangerouslySingular: true });
  }, [pathname, restoration, router, workspace]);
  return null;
}
