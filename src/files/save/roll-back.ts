import { hasCode } from "~/errors/app-error";
import { joinPath, parentPath } from "~/ssh/remote-path";
import type { RemotePath, Sftp } from "~/ssh/sftp";
import type { FileAtRisk, StagingRecord } from "~/store/staging-records";
import { both, ifMissing, isAllowed } from "../refusals";
import { type SavePaths, undoOverwrite } from "./in-place";

/** Where files cannot be removed, every spare one of a folder is renamed to this. */
const SPARE_NAME = ".whelk-empty";

/**
 * Makes a file whole after a save that stopped at an unknown step: old again, or new if the last step did take
 * effect. It can itself be cut off and run again, and it never writes over what somebody else has put there since.
 */
export function rollBack(
  sftp: Sftp,
  { temporary, backup }: StagingRecord,
  atRisk: FileAtRisk,
): Promise<"whole" | "superseded"> {
  const paths = { target: atRisk.target, temporary, backup };
  return atRisk.how === "movedAside" ? moveBack(sftp, paths) : undoOverwrite(sftp, paths, atRisk);
}

async function moveBack(sftp: Sftp, { target, temporary, backup }: SavePaths): Promise<"whole" | "superseded"> {
  const [aside, unused] = await Promise.all([backup, temporary].map((path) => sftp.lstat(path).catch(ifMissing)));
  try {
    if (aside) await sftp.rename(backup, target);
    return "whole";
  } catch (error) {
    if (!hasCode(error, "alreadyExists")) throw error;
    return unused ? "superseded" : "whole";
  }
}

/** Resolves with whether either file was there. A refusal is passed over, since it would only come again. */
export async function removeStagedFiles(sftp: Sftp, { temporary, backup }: StagingRecord): Promise<boolean> {
  const removed = await both(isAllowed(removeOrEmpty(sftp, temporary)), isAllowed(removeOrEmpty(sftp, backup)));
  return removed.includes(true);
}

async function removeOrEmpty(sftp: Sftp, path: RemotePath): Promise<void> {
  try {
    await sftp.removeFile(path);
  } catch (error) {
    if (!hasCode(error, "permissionDenied") || !sftp.canReplace) throw error;
    // A file that was moved aside may have other names, so an empty file takes its place, and it is not cut.
    const spare = joinPath(parentPath(path), SPARE_NAME);
    await sftp.replace(path, spare);
    await sftp.writeFile(path, new Uint8Array(), "create");
    await sftp.replace(path, spare);
  }
}
