import { hasCode } from "~/errors/app-error";
import { parentPath } from "~/ssh/remote-path";
import type { RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";
import type { SaveContext } from "./context";
import { both, isAllowed, isRefusal } from "../refusals";
import type { Obstacle } from "./request";
import type { Staging } from "./staging";
import { findTarget, type Target } from "./target";

/** Stages the contents beside the target and renames them over it, or says why that cannot be done. */
export async function saveByRename(context: SaveContext): Promise<Obstacle | undefined> {
  const { sftp, request, consent } = context;
  // An upload seldom meets a symlink, so its staging folder is made meanwhile. Any failure will come again.
  const guess = request.expected ? undefined : context.stageIn(parentPath(request.path)).catch(() => undefined);
  const [first, early] = await both(findTarget(sftp, request.path), Promise.resolve(guess));

  // An upload sends nothing before it is wanted. An edit is sent while the old contents come down for comparing.
  const checking = consent.check(first);
  if (!request.expected) await checking;
  const [, staging] = await both(checking, stageBeside(context, first, early));
  if (!staging) return "readOnlyFolder";

  for (let raced = false; ; raced = true) {
    // A rename replaces nothing, so a name that was free needs no second look.
    const presumedFree = !first.nameTaken && !raced && !request.signal?.aborted;
    const [target, staged] = presumedFree
      ? [first]
      : await Promise.all([consent.currentTarget(), sftp.lstat(staging.fresh)]);
    if (target.stat && staged) {
      // Else a power cut could leave neither the old contents nor the new.
      await request.contents.flush?.(sftp, staging.fresh);
      if (!(await isAllowed(copyTraits(sftp, staging.fresh, staged, target.stat)))) return "foreignOwner";
      return (await moveOver(sftp, staging, target.path)) ? undefined : "unmovable";
    }
    try {
      await sftp.rename(staging.fresh, target.path);
      return undefined;
    } catch (error) {
      if (raced || !hasCode(error, "alreadyExists")) throw error;
    }
  }
}

/** Undefined when the folder of an existing file takes no new entry. */
async function stageBeside(
  { sftp, request, stageIn }: SaveContext,
  target: Target,
  early?: Staging,
): Promise<Staging | undefined> {
  let staging = target.path === request.path ? early : undefined;
  staging ??= await stageIn(parentPath(target.path)).catch((error: unknown) => {
    if (target.stat && isRefusal(error)) return undefined;
    throw error;
  });
  if (staging) await request.contents.stage(sftp, staging.fresh);
  return staging;
}

async function copyTraits(sftp: Sftp, path: RemotePath, has: RemoteStat, wanted: RemoteStat): Promise<void> {
  // In this order, because chown clears setuid.
  if (has.uid !== wanted.uid || has.gid !== wanted.gid) await sftp.chown(path, wanted.uid, wanted.gid);
  if (has.mode !== wanted.mode) await sftp.chmod(path, wanted.mode);
}

/** False when the old file will not move, as a bind-mounted one will not. */
async function moveOver(sftp: Sftp, staging: Staging, target: RemotePath): Promise<boolean> {
  // A server may list posix-rename and then refuse it.
  if (sftp.canReplace && (await isAllowed(sftp.replace(staging.fresh, target)))) return true;

  let moved = false;
  try {
    // Even a refusal leaves it to the rollback to look, since NFS can fail a move that took effect.
    await staging.risking(target, "movedAside", async () => {
      await sftp.rename(target, staging.backup);
      moved = true;
      await sftp.rename(staging.fresh, target);
    });
  } catch (error) {
    if (moved || !isRefusal(error)) throw error;
  }
  return moved;
}
