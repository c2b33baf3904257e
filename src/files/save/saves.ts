import { AppError } from "~/errors/app-error";
import { parentPath } from "~/ssh/remote-path";
import type { Store } from "~/store";
import type { FileAccess } from "../file-access";
import type { Files } from "../files";
import { SaveContext } from "./context";
import type { SaveRequest } from "./request";
import { save } from "./save";
import { StagingLog } from "./staging-log";

/** A cancelled save waits this long for its clean-up, which a hung server or a silent link can hold up. */
const CANCEL_WAIT_MS = 2000;

/** This is the one way in which contents reach a server, from the editor and from uploads. */
export class Saves {
  readonly log: StagingLog;

  constructor(store: Store, files: Files, newId: () => string) {
    this.log = new StagingLog(store, newId);
    files.opened.subscribe((access) => void this.log.recover(access));
  }

  /** Writes a file whole or not at all, and changes nothing but its contents. */
  write(access: FileAccess, request: SaveRequest): Promise<void> {
    return new Promise((resolve, reject) => {
      let waiting: ReturnType<typeof setTimeout> | undefined;
      const stopWaitingSoon = () => (waiting = setTimeout(() => reject(new AppError("cancelled")), CANCEL_WAIT_MS));
      const ignoreCancel = () => {
        request.signal?.removeEventListener("abort", stopWaitingSoon);
        clearTimeout(waiting);
      };
      // Once the file is being changed, only the server can say how the save ended.
      const onCommit = () => {
        ignoreCancel();
        request.onCommit?.();
      };
      request.signal?.addEventListener("abort", stopWaitingSoon);
      this.saveHolding(access, { ...request, onCommit })
        .finally(ignoreCancel)
        .then(resolve, reject);
    });
  }

  private async saveHolding(access: FileAccess, request: SaveRequest): Promise<void> {
    const lease = access.hold({ purpose: "job", connect: "never" });
    try {
      const sftp = await access.sftp();
      await this.log.recover(access);
      const releaseShell = access.holdShell();
      await save(new SaveContext(this.log, access, sftp, request)).finally(() => {
        releaseShell();
        access.folderChanged(parentPath(request.path));
      });
    } finally {
      lease.release();
    }
  }
}
