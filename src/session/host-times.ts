import type { Connections } from "~/connections/connections";
import type { HostConnection } from "~/connections/host-connection";
import type { SshConnection } from "~/ssh/transport";
import { ifStorable, type Store } from "~/store";
import type { Host } from "~/store/hosts";
import type { Sessions } from "./sessions";
import type { Workspace } from "./workspace";

type Times = Pick<Host, "lastConnectedAt" | "lastOpenedAt">;

/** Each write stores all the hosts, and an overview connects hundreds of them within seconds. */
const GATHERING_MS = 1000;

/** Stores when each host last connected, for whatever purpose, and when its tab last opened in front of the user. */
export function recordHostTimes(
  store: Store,
  connections: Connections,
  sessions: Sessions,
  workspace: Workspace,
): void {
  const gathered = new Map<HostConnection, Times>();
  const seen = new WeakSet<SshConnection>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function note(connection: HostConnection, time: keyof Times): void {
    timer ??= setTimeout(write, GATHERING_MS);
    gathered.set(connection, { ...gathered.get(connection), [time]: new Date().toISOString() });
  }

  function write(): void {
    clearTimeout(timer);
    timer = undefined;
    const changed = [...gathered].flatMap(([{ host, isOutdated }, times]) => {
      const saved = store.hosts.get(host.id);
      return saved && !isOutdated ? { ...saved, ...times } : [];
    });
    gathered.clear();
    ifStorable(() => store.hosts.putAll(changed));
  }

  connections.changed.subscribe((connection) => {
    // With no connection left, the system may suspend the app at once.
    if (connections.active().length === 0) write();
    if (!connection.ssh || seen.has(connection.ssh)) return;
    seen.add(connection.ssh);
    note(connection, "lastConnectedAt");
  });
  sessions.changed.subscribe((session) => {
    const isOpen = session.status.getState().state === "open";
    if (isOpen && session === workspace.active?.session) note(session.connection, "lastOpenedAt");
  });
}
