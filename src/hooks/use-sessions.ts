import { useRouter } from "expo-router";
import { useStore } from "zustand";
import type { Session } from "~/session/session";
import type { SessionStatus } from "~/session/status";
import type { PaneView } from "~/session/workspace";
import { useCore } from "./use-core";

/** Every tab. The caller also renders again when any of them changes state. */
export function useSessions(): { all: readonly Session[]; live: readonly Session[] } {
  return useStore(useCore().sessions.state);
}

export function useSessionStatus(session: Session): SessionStatus {
  return useStore(session.status);
}

/** Brings a session to the front, from any screen. */
export function useShowSession(): (session: Session, view?: PaneView) => void {
  const { workspace } = useCore();
  const router = useRouter();
  return (session, view) => {
    workspace.show(session, view);
    // Only one Session screen may exist, since a terminal has one page.
    router.navigate("/session", { dangerouslySingular: true });
  };
}
