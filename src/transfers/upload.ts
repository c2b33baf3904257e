import { AppError } from "~/errors/app-error";
import type { Saves } from "~/files/save/saves";
import type { CachedFile, DeviceFiles, PickedFile } from "~/services/device-files";
import type { Store } from "~/store";
import { uploadFolder } from "./folder/upload-folder";
import { onDevice } from "./on-device";
import type { UploadQuestions } from "./questions";
import type { StoredTransfer } from "./stored-transfer";
import type { Job } from "./transfer";
import { type FileUpload, uploadFile } from "./upload-file";

export interface UploadContext {
  store: Store;
  saves: Saves;
  device: DeviceFiles;
}

/** Makes the job that sends a file or folder. Only the launch in which a file was picked has its `picked`. */
export function uploadJob(
  context: UploadContext,
  stored: StoredTransfer,
  questions: UploadQuestions,
  picked?: PickedFile,
): Job {
  const { saves, device } = context;
  const { record } = stored;

  async function openSource(): Promise<CachedFile> {
    if (picked && !record.cachedId) {
      const cachedId = await onDevice(picked.keep());
      stored.save({ cachedId });
      return device.reopen(cachedId);
    }
    const source = record.cachedId ? device.reopen(record.cachedId) : undefined;
    if (!source || !(await onDevice(source.at("").exists()))) throw new AppError("pickAgain");
    return source;
  }

  return {
    stored,

    async run(attempt) {
      const source = await openSource();
      if (record.isFolder) return uploadFolder({ saves, stored, source, questions }, attempt);
      const { id: resumeKey, remotePath: path, size } = record;
      const ask: FileUpload["ask"] = (question) => questions.aboutFile(question, path, attempt.signal);
      const upload = { source: source.at(""), size, path, resumeKey, ask };
      await uploadFile(saves, upload, { ...attempt, stored, progress: (record.file ??= {}) });
    },

    async discard(access) {
      const hasBegun = record.file ?? record.folder;
      if (hasBegun) stored.save({ file: undefined, folder: undefined });
      // Root's partial files wait until the user next gives sudo.
      if (abandonPartialUploads(context, (id) => id === record.id) && !access.isRoot) void saves.log.recover(access);
    },

    async release() {
      if (picked) await picked.release();
      else if (record.cachedId) await device.reopen(record.cachedId).remove();
    },
  };
}

/** Gives up the partial files on servers of the transfers whose ids match, and tells whether there were any. */
export function abandonPartialUploads({ store, saves }: UploadContext, matches: (id: string) => boolean): boolean {
  // A resume key is a transfer's id. For a file of a folder, a slash and an index follow.
  const records = store.stagingFolders.all().filter(({ resumeKey }) => resumeKey && matches(resumeKey.split("/")[0]!));
  for (const { resumeKey } of records) saves.log.abandon(resumeKey);
  return records.length > 0;
}
