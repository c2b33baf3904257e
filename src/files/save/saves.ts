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

  constructor(store: Store, files: Files, newId: () => string) {
    this.log = new StagingLog(store, newId);
    files.opened.subscribe((access) => void this.log.recover(access));
  }

  /** Writes a file whole or not at all, and changes nothing but its contents. */
  async write(access: FileAccess, request: SaveRequest): Promise<void> {
    const lease = access.hold({ purpose: "job", connect: "never" });
    try {
      const sftp = await access.sftp();
      await this.log.recover(access);
      await new Save(this.log, access, sftp, request)
        .run()
        .finally(() => access.folderChanged(parentPath(request.path)));
    } finally {
      lease.release();
    }
  }
}
