import { AppError } from "~/errors/app-error";
import type { Contents, SaveQuestion } from "~/files/save/request";
import type { Saves } from "~/files/save/saves";
import type { PickedFile } from "~/services/device-files";
import { joinPath, toRemotePath } from "~/ssh/remote-path";
import type { CopyProgress, RemotePath } from "~/ssh/sftp";
import { onDevice } from "./on-device";
import type { Job } from "./transfer";

/** Must answer no once `signal` aborts. */
export type AskAboutUpload = (question: SaveQuestion, path: RemotePath, signal: AbortSignal) => Promise<boolean>;

export function uploadJob(saves: Saves, folder: RemotePath, file: PickedFile, ask: AskAboutUpload): Job {
  // On Android the name is whatever another app says it is.
  const name = file.name.replace(/[/\0]/g, "_").replace(/^\.{0,2}$/, "_");
  const path = joinPath(folder, toRemotePath(name));

  return {
    direction: "up",
    remotePath: path,
    size: file.size,

    async run(access, onProgress, signal) {
      await (await access.sftp()).expectUpload(file.size ?? 0);
      const contents = contentsOfPicked(file, onProgress, signal);
      await saves.write(access, { path, contents, signal, ask: (question) => ask(question, path, signal) });
      await file.release().catch(() => {});
    },

    release: () => file.release(),
  };
}

function contentsOfPicked(
  file: PickedFile,
  onProgress: (progress: CopyProgress) => void,
  signal: AbortSignal,
): Contents {
  /** A cloud drive can end its stream early with no error. */
  function expectWhole(length: number, limit = Infinity) {
    if (length < Math.min(file.size ?? 0, limit)) throw new AppError("sourceChanged");
  }

  return {
    async write(sftp, remotePath, how) {
      const localPath = await onDevice(file.enginePath());
      let sent = 0;
      const count = (progress: CopyProgress) => {
        sent = progress.bytesDone;
        onProgress(progress);
      };
      await sftp.copy({ direction: "up", remotePath, localPath, how }, count, signal);
      expectWhole(sent);
    },

    flush: (sftp, remotePath) => sftp.flush(remotePath, signal),

    async read(limit) {
      const bytes = await onDevice(file.read(limit));
      expectWhole(bytes.length, limit);
      return bytes;
    },
  };
}
