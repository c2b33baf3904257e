import { hasCode } from "~/errors/app-error";
import type { RemotePath, Sftp } from "~/ssh/sftp";
import type { StagingRecord } from "~/store/staging-records";
import { ifMissing, isAllowed } from "../refusals";
import type { SaveContext } from "./context";
import { keepingMode } from "./in-place";
import type { Plan } from "./plan";
import type { Staging } from "./staging";

/** After any outcome but `saved`, the file is as it was and another plan is needed. */
type Outcome = "saved" | "renameRefused" | "nameTaken";

/** Carries a plan out. Nothing else in a save changes the file at `target`. */
export async function commit(context: SaveContext, staging: Staging, plan: Plan, target: RemotePath): Promise<Outcome> {
  const { sftp } = context;
  switch (plan.way) {
    case "rename":
      return rename(sftp, staging, plan.file, target).catch(ifNameTaken);
    case "ownName":
      return writeUnderOwnName(context, staging, target);
    case "replace":
      return replace(sftp, staging, plan.file, target);
    case "inPlace": {
      const { file, mode, throughDevice, overwrite } = plan;
      const atRisk = { target, how: "overwritten", mode, throughDevice } as const;
      await staging.risking(file, atRisk, () => keepingMode(sftp, target, mode, overwrite));
      return "saved";
    }
  }
}

async function rename(sftp: Sftp, staging: Staging, file: StagingRecord, target: RemotePath): Promise<Outcome> {
  if (await isAllowed(sftp.rename(file.temporary, target))) {
    staging.forget(file);
    return "saved";
  }
  // This fails when the cause is that the folder has been moved.
  await sftp.lstat(file.temporary);
  return "renameRefused";
}

async function writeUnderOwnName(
  { sftp, request }: SaveContext,
  staging: Staging,
  target: RemotePath,
): Promise<Outcome> {
  async function write(): Promise<Outcome> {
    await request.contents.write(sftp, target, staging.createMode, { ownName: true });
    await staging.restorePermissions(target);
    return "saved";
  }
  const record = staging.recordFor(target);
  const outcome = await staging.risking(record, { target, how: "incomplete" }, write).catch(ifNameTaken);
  // The file is now whole, or somebody else's. Either way it must not be cleaned up.
  staging.forget(record);
  return outcome;
}

/** The old file may refuse to move, as a bind-mounted one does. */
async function replace(sftp: Sftp, staging: Staging, file: StagingRecord, target: RemotePath): Promise<Outcome> {
  const { temporary, backup } = file;
  // A server may list posix-rename and then refuse it.
  if (sftp.canReplace && (await isAllowed(sftp.replace(temporary, target)))) {
    staging.forget(file);
    return "saved";
  }
  return staging.risking(file, { target, how: "movedAside" }, async () => {
    // NFS can fail a move that took effect.
    const moved = (await isAllowed(sftp.rename(target, backup))) || (await sftp.lstat(backup).catch(ifMissing));
    if (!moved) return "renameRefused";
    await sftp.rename(temporary, target);
    return "saved";
  });
}

function ifNameTaken(error: unknown): "nameTaken" {
  if (!hasCode(error, "alreadyExists")) throw error;
  return "nameTaken";
}
