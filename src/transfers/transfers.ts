import type { FileAccess } from "~/files/file-access";
import type { Files } from "~/files/files";
import type { Saves } from "~/files/save/saves";
import type { DeviceFiles, PickedFile } from "~/services/device-files";
import type { RemotePath } from "~/ssh/sftp";
import { downloadJob, type RemoteFile } from "./download";
import { TransferQueue } from "./queue";
import { type AskAboutUpload, uploadJob } from "./upload";

interface TransfersContext {
  files: Files;
  saves: Saves;
  device: DeviceFiles;
  newId: () => string;
}

/** This is the one queue of uploads and downloads, for all hosts. */
export class Transfers extends TransferQueue {
  constructor(private readonly context: TransfersContext) {
    super(context.newId, (access) => context.files.forRetry(access));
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
