import type { Session } from "~/session/session";
import type { Sessions } from "~/session/sessions";
import type { RemotePath } from "~/ssh/sftp";
import { Emitter } from "~/utils/emitter";
import { FileAccess } from "./file-access";

interface SessionFiles {
  user: FileAccess;
  root: FileAccess;
}

/** The remote files of every session. */
export class Files {
  private readonly changed = new Emitter<RemotePath>();
  private readonly bySession = new WeakMap<Session, SessionFiles>();

  constructor(sessions: Sessions) {
    sessions.removed.subscribe((session) => this.bySession.delete(session));
  }

  of(session: Session): SessionFiles {
    const announce = (folder: RemotePath) => this.changed.emit(folder);
    const files = this.bySession.get(session) ?? {
      user: new FileAccess(session, false, announce),
      root: new FileAccess(session, true, announce),
    };
    this.bySession.set(session, files);
    return files;
  }
}
