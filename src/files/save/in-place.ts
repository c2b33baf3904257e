import { AppError } from "~/errors/app-error";
import { parentPath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import type { SaveContext } from "./context";
import { both, isRefusal } from "../refusals";
import type { Obstacle } from "./request";
import type { Staging } from "./staging";
import { versionOf } from "./target";

/** SFTP cannot copy on the server, so the backup passes through memory. */
export const MOST_IN_PLACE_BYTES = 4 * 1024 * 1024;
/** A file that changes while it is being backed up is backed up again. */
const MOST_BACKUPS = 3;

/** Offers to write into the file itself, and does so behind a backup. */
export async function saveInPlace(context: SaveContext, obstacle: Obstacle): Promise<void> {
  const { sftp, request, consent } = context;
  const [writable, { size }, bytes] = await Promise.all([
    sftp.canWrite(request.path),
    sftp.stat(request.path),
    request.contents.read(MOST_IN_PLACE_BYTES + 1),
  ]);
  if (!writable) throw new AppError("permissionDenied");
  if (Math.max(size, bytes.length) > MOST_IN_PLACE_BYTES) {
    throw new AppError(obstacle === "unmovable" ? "tooLarge" : "permissionDenied");
  }
  await consent.require(obstacle);

  let target = await consent.currentTarget();
  for (let tries = 0; tries < MOST_BACKUPS; tries++) {
    const staging = await backUp(context, target.path, bytes);
    const backedUp = target;
    target = await consent.currentTarget();
    if (versionOf(target) !== versionOf(backedUp)) continue;
    return staging.risking(backedUp.path, "overwritten", () => sftp.writeFile(backedUp.path, bytes, "overwrite"));
  }
  throw new AppError("sourceChanged");
}

async function backUp(context: SaveContext, path: RemotePath, bytes: Uint8Array): Promise<Staging> {
  const { sftp } = context;
  const [old, staging] = await both(sftp.readFile(path, MOST_IN_PLACE_BYTES), stageAnywhere(context, path));
  // The new contents let a rollback tell its own half-written file from somebody's later work.
  await both(sftp.writeFile(staging.backup, old, "create"), sftp.writeFile(staging.fresh, bytes, "create"));
  return staging;
}

/** /tmp comes last, since a restart may empty it. */
async function stageAnywhere({ sftp, stageIn }: SaveContext, path: RemotePath): Promise<Staging> {
  for (const parent of [await sftp.realPath("."), parentPath(path)]) {
    try {
      return await stageIn(parent);
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
  }
  return stageIn("/tmp");
}
