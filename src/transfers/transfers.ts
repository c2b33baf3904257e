import type { FileAccess } from "~/files/file-access";
import type { Files } from "~/files/files";
import type { Saves } from "~/files/save/saves";
import type { DeviceFiles, PickedFile } from "~/services/device-files";
import type { Sessions } from "~/session/sessions";
import { hasEnded } from "~/session/status";
import type { RemotePath } from "~/ssh/sftp";
import type { Store } from "~/store";
import { downloadJob, type RemoteFile } from "./download";
import { TransferQueue } from "./queue";
import { type AskAboutUpload, uploadJob } from "./upload";

interface TransfersContext {
  store: Store;
  sessions: Sessions;
  files: Files;
  saves: Saves;
  device: DeviceFiles;
  newId: () => string;
}

/** The one queue of uploads and downloads, across sessions. */
export class Transfers extends TransferQueue {
  constructor(private readonly context: TransfersContext) {
    super(context.newId, (access) => revive(context, access));
  }

  download(access: FileAccess, files: readonly RemoteFile[]): void {
    const jobs = files.map((file) => downloadJob(this.context.device, file));
    this.add(access, jobs);
  }

  upload(access: FileAccess, folder: RemotePath, files: readonly PickedFile[], ask: AskAboutUpload): void {
    const jobs = files.map((file) => uploadJob(this.context.saves, folder, file, ask));
    this.add(access, jobs);
  }
}

/** Once a session has ended, another tab of its host takes over, and failing that the host is connected again. */
function revive({ store, sessions, files }: TransfersContext, access: FileAccess): FileAccess {
  const host = store.hosts.get(access.session.host.id);
  if (!host || !hasEnded(access.session.status.getState().state)) return access;
  return files.of(sessions.reach(host))[access.isRoot ? "root" : "user"];
}
