import type { Session } from "~/session/session";
import type { Sessions } from "~/session/sessions";
import { parentPath } from "~/ssh/remote-path";
import type { Store } from "~/store";
import type { FileAccess } from "../file-access";
import type { Files } from "../files";
import type { SaveRequest } from "./request";
import { Save } from "./save";
import { StagingLog } from "./staging-log";

/** This is the one way in which contents reach a server, from the editor and from uploads. */
export class Saves {
  readonly log: StagingLog;

  constructor(store: Store, sessions: Sessions, files: Files, newId: () => string) {
    this.log = new StagingLog(store, newId);

    const watched = new WeakSet<Session>();
    sessions.changed.subscribe((session) => {
      if (!session.connection || watched.has(session)) return;
      watched.add(session);
      const { user, root } = files.of(session);
      for (const access of [user, root]) {
        access.linkBack.subscribe(() => void this.log.recover(access));
        void this.log.recover(access);
      }
    });
  }

  /** Writes a file whole or not at all, and changes nothing but its contents. */
  async write(access: FileAccess, request: SaveRequest): Promise<void> {
    const sftp = await access.sftp();
    await this.log.recover(access);
    await new Save(this.log, access, sftp, request).run().finally(() => access.folderChanged(parentPath(request.path)));
  }
}
