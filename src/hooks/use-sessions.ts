import { useRouter } from "expo-router";
import { useCallback } from "react";
import { useStore } from "zustand";
import type { HostConnection } from "~/connections/host-connection";
import { hasEnded } from "~/connections/status";
import type { Session } from "~/session/session";
import { type SessionStatus, type ShownState, shownState } from "~/session/status";
import type { PaneView } from "~/session/workspace";
import { useCore } from "./use-core";
import { useStoreInView } from "./use-store-in-view";

const NO_CONNECTIONS: readonly HostConnection[] = [];

/** Lists the tabs. The caller also renders again when any of them changes state. */
export function useSessions(): { all: readonly Session[]; live: readonly Session[] } {
  return useStoreInView(useCore().sessions.state, (state) => state);
}

/**
 * Lists the connections that are not closed and that `matches` accepts. While there is one, the caller also renders again
 * when any connection changes.
 */
export function useConnections(matches: (connection: HostConnection) => unknown = () => true): HostConnection[] {
  const { state } = useCore().connections;
  return useStoreInView(state, ({ active }) => (active.some(matches) ? active : NO_CONNECTIONS)).filter(matches);
}

/** Gives the state of the connection to where a host now leads, unless that is closed or has failed. */
export function useLiveState(hostId: string): ShownState | undefined {
  return useStoreInView(useCore().connections.state, ({ active }) => {
    const status = active.find(({ host, isOutdated }) => host.id === hostId && !isOutdated)?.status.getState();
    return status && !hasEnded(status.state) ? shownState(status) : undefined;
  });
}

export function useSessionStatus(session: Session): SessionStatus {
  return useStore(session.status);
}

/** Brings a session to the front, from any screen. */
export function useShowSession(): (session: Session, view?: PaneView) => void {
  const { workspace } = useCore();
  const router = useRouter();
  return useCallback(
    (session, view) => {
      workspace.show(session, view);
      // Only one Session screen may exist, since a terminal has one page.
      router.navigate("/session", { dangerouslySingular: true });
    },
    [workspace, router],
  );
}
