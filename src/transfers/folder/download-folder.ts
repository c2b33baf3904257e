import pLimit from "p-limit";
import { AppError } from "~/errors/app-error";
import { both, ifRefused } from "~/files/refusals";
import type { CachedFile } from "~/services/device-files";
import { joinPath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import type { PlannedEntry } from "~/store/transfers";
import { takingTurns } from "~/utils/taking-turns";
import type { FileAttempt } from "../copy-file";
import { downloadFile } from "../download-file";
import { onDevice } from "../on-device";
import type { StoredTransfer } from "../stored-transfer";
import type { Attempt } from "../transfer";
import { listTree } from "./list-tree";
import { beginPlan, carryOutPlan, codeOfEntry, folderMaker, splitForRetry } from "./plan";

/** Files of up to this size are copied while the tree is still being listed. Such a copy cannot be resumed. */
const MOST_EARLY_BYTES = 32 * 1024;
const EARLY_COPIES_AT_ONCE = 128;

type CopyEntry = (entry: PlannedEntry, attempt: FileAttempt) => Promise<void>;

/** Copies a folder of the server into `target`, going on from where its record has got to. */
export async function downloadFolder(stored: StoredTransfer, target: CachedFile, attempt: Attempt): Promise<void> {
  const { access, signal, isResumed } = attempt;
  const { record } = stored;
  const sftp = await access.sftp();
  const looking = both(sftp.realPath(record.remotePath), sftp.stat(record.remotePath).catch(ifRefused));
  const [[root, stat]] = await both(looking, onDevice(target.at("").makeFolder()));
  record.mode = stat?.mode;
  const copy = entryCopier(root, target);
  const earlyCopies = new Map<RemotePath, Promise<void>>();

  /** The entries whose copies have begun come first, so that they count toward the number that run at once. */
  async function listWhileCopying(): Promise<PlannedEntry[]> {
    const inTurn = pLimit(EARLY_COPIES_AT_ONCE);
    const giveWay = takingTurns();
    let isListing = true;
    async function copyEarly(entry: PlannedEntry): Promise<void> {
      await giveWay();
      if (!isListing) return;
      const copying = copy(entry, { ...attempt, stored, progress: {}, report() {} });
      earlyCopies.set(entry.from, copying);
      // The plan reports any failure.
      await copying.catch(() => {});
    }
    const onFile = (entry: PlannedEntry): void => void (entry.size <= MOST_EARLY_BYTES && inTurn(copyEarly, entry));
    const entries = await listTree(sftp, root, { signal, onFile }).finally(() => {
      isListing = false;
      inTurn.clearQueue();
    });
    return [true, false].flatMap((hasBegun) => entries.filter(({ from }) => earlyCopies.has(from) === hasBegun));
  }

  try {
    const retry = splitForRetry(stored);
    if (retry) beginPlan(stored, await listTree(sftp, root, { signal, only: retry.failed }), retry.settled);
    if (record.folder && stored.plan) await markMissingFiles(stored, target);
    // On a link that keeps failing, the plan has to be stored as soon as it can be.
    else beginPlan(stored, await (isResumed ? listTree(sftp, root, { signal }) : listWhileCopying()));
    await carryOutPlan(
      stored,
      attempt,
      (entry, fileAttempt) => earlyCopies.get(entry.from) ?? copy(entry, fileAttempt),
    );
  } finally {
    await Promise.allSettled(earlyCopies.values());
  }
}

function entryCopier(root: RemotePath, target: CachedFile): CopyEntry {
  const makeFolderOf = folderMaker((path) => onDevice(target.at(path).makeFolder()));
  return async (entry, attempt) => {
    await makeFolderOf(entry);
    if (entry.isFolder) return;
    const path = joinPath(root, entry.from);
    const file = target.at(entry.to);
    try {
      // A name may have become a symlink since it was listed.
      await downloadFile({ path, size: entry.size, within: root }, file, attempt);
    } catch (cause) {
      const code = codeOfEntry(cause, attempt.signal);
      await onDevice(file.removeFile());
      throw new AppError(code, { cause });
    }
  };
}

/** The system may have cleared some of the cache since the last attempt. Those entries are copied again. */
async function markMissingFiles({ plan = [], record }: StoredTransfer, target: CachedFile): Promise<void> {
  const { begun, unfinished } = record.folder!;
  const giveWay = takingTurns();
  for (const [index, { to, error }] of plan.slice(0, begun).entries()) {
    if (!error && !(await onDevice(target.at(to).exists()))) unfinished[index] ??= {};
    await giveWay();
  }
}
