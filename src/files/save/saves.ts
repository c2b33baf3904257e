import type { Session } from "~/session/session";
import type { Sessions } from "~/session/sessions";
import { parentPath } from "~/ssh/remote-path";
import type { Store } from "~/store";
import type { FileAccess } from "../file-access";
import type { Files } from "../files";
import { saveByRename } from "./by-rename";
import { Consent } from "./consent";
import type { SaveContext } from "./context";
import { saveInPlace } from "./in-place";
import type { Obstacle, SaveRequest } from "./request";
import type { Staging } from "./staging";
import { StagingLog } from "./staging-log";

/** The one way in which contents reach a server, from the editor and from uploads. */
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

  /** Writes a file whole or not at all, keeping its mode, owner and group, and any symlink that leads to it. */
  async write(access: FileAccess, request: SaveRequest): Promise<void> {
    const sftp = await access.sftp();
    await this.log.recover(access);

    const reserved: Staging[] = [];
    const context: SaveContext = {
      sftp,
      request,
      consent: new Consent(sftp, request),
      stageIn: async (parent) => {
        const staging = this.log.reserve(access, parent);
        reserved.push(staging);
        await staging.create(sftp);
        return staging;
      },
    };

    const cleanUp = async () => {
      const released = await Promise.all(reserved.splice(0).map((staging) => this.log.release(access, staging)));
      if (released.length > 0) access.folderChanged(parentPath(request.path));
    };

    let obstacle: Obstacle | undefined;
    try {
      obstacle = await saveByRename(context);
      if (!obstacle) request.onPlaced?.();
    } finally {
      await cleanUp();
    }
    if (obstacle) await saveInPlace(context, obstacle).finally(cleanUp);
  }
}
