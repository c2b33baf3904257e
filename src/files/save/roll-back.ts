import { hasCode } from "~/errors/app-error";
import type { RemotePath, Sftp } from "~/ssh/sftp";
import type { StagingRecord } from "~/store/staging-folders";
import { isMixOf, sameBytes } from "./bytes";
import { ifMissing } from "../refusals";
import { MOST_IN_PLACE_BYTES } from "./in-place";
import { stagedPaths } from "./staging";

type Outcome = "whole" | "superseded";

/**
 * Makes a file whole after a save that stopped at an unknown step: old again, or new if the last step did take
 * effect. It can itself be cut off and run again, and it never writes over what somebody else has put there since.
 */
export function rollBack(
  sftp: Sftp,
  folder: RemotePath,
  { target, how }: NonNullable<StagingRecord["atRisk"]>,
): Promise<Outcome> {
  return (how === "movedAside" ? moveBack : writeBack)(sftp, folder, target);
}

async function moveBack(sftp: Sftp, folder: RemotePath, target: RemotePath): Promise<Outcome> {
  const { fresh, backup } = stagedPaths(folder);
  const [aside, unused] = await Promise.all([backup, fresh].map((path) => sftp.lstat(path).catch(ifMissing)));
  try {
    if (aside) await sftp.rename(backup, target);
    return "whole";
  } catch (error) {
    if (!hasCode(error, "alreadyExists")) throw error;
    return unused ? "superseded" : "whole";
  }
}

async function writeBack(sftp: Sftp, folder: RemotePath, target: RemotePath): Promise<Outcome> {
  const { fresh, backup } = stagedPaths(folder);
  const read = (path: RemotePath) =>
    sftp
      .readFile(path, MOST_IN_PLACE_BYTES)
      .catch((error: unknown) => (hasCode(error, "tooLarge", "notRegularFile") ? undefined : ifMissing(error)));
  const [old, intended, found] = await Promise.all([backup, fresh, target].map(read));

  if (!old) return "whole";
  if (!found || !intended || !isMixOf(found, old, intended)) return "superseded";
  if (!sameBytes(found, old) && !sameBytes(found, intended)) await sftp.writeFile(target, old, "overwrite");
  return "whole";
}
