import type { Sessions } from "~/session/sessions";
import { hasEnded } from "~/session/status";
import type { Store } from "~/store";
import type { FileAccess } from "./file-access";
import type { Files } from "./files";

export interface ReviveContext {
  store: Store;
  sessions: Sessions;
  files: Files;
}

/**
 * The same account in a session that is up, or on its way. Once a session has ended, another tab of its host takes
 * over, and failing that the host is connected again.
 */
export function revive({ store, sessions, files }: ReviveContext, access: FileAccess): FileAccess {
  const host = store.hosts.get(access.session.host.id);
  if (!host || !hasEnded(access.session.status.getState().state)) return access;
  return files.of(sessions.reach(host))[access.isRoot ? "root" : "user"];
}
