import type { CachedEntry } from "~/services/device-files";
import type { RemotePath } from "~/ssh/sftp";
import { copyFile, type FileAttempt, quietMsFor, resumeFile } from "./copy-file";
import { onDevice } from "./on-device";

/** Copies one file to the device. `size` is what a listing showed, if one did. */
export async function downloadFile(
  source: { path: RemotePath; size: number | null; within?: RemotePath },
  target: CachedEntry,
  attempt: FileAttempt,
): Promise<void> {
  const sftp = await attempt.access.sftp();
  const request = {
    direction: "down",
    remotePath: source.path,
    localPath: target.enginePath,
    within: source.within,
    quietMs: quietMsFor(source.size),
  } as const;
  if (attempt.isResumed) await resumeFile(sftp, request, attempt, () => onDevice(target.removeFile()));
  else await copyFile(sftp, { ...request, listedSize: source.size ?? undefined }, attempt);
}
