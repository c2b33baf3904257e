import pLimit from "p-limit";
import { AppError } from "~/errors/app-error";
import { FreeNames } from "~/files/free-names";
import { both } from "~/files/refusals";
import type { CachedFile } from "~/services/device-files";
import { isWithin, joinPath, pathNames } from "~/ssh/remote-path";
import type { RemoteEntry, RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";
import type { PlannedEntry } from "~/store/transfers";
import { takingTurns } from "~/utils/taking-turns";
import { downloadFile } from "../download-file";
import { localName } from "../local-name";
import { onDevice } from "../on-device";
import type { StoredTransfer } from "../stored-transfer";
import type { Attempt } from "../transfer";
import {
  beginPlan,
  carryOutPlan,
  codeOfEntry,
  folderMaker,
  LISTINGS_AT_ONCE,
  MOST_ENTRIES,
  splitForRetry,
} from "./plan";

/** A server that shows a symlink as the folder that it leads to can show a tree without end. */
const MOST_DEPTH = 64;

/** Copies a folder of the server into `target`, going on from where its record has got to. */
export async function downloadFolder(stored: StoredTransfer, target: CachedFile, attempt: Attempt): Promise<void> {
  const { access, signal } = attempt;
  const sftp = await access.sftp();
  const [root] = await both(sftp.realPath(stored.record.remotePath), onDevice(target.at("").makeFolder()));
  const retry = splitForRetry(stored);
  if (retry) beginPlan(stored, await listTree(sftp, root, signal, retry.failed), retry.settled);
  if (stored.record.folder && stored.plan) await markMissingFiles(stored, target);
  else beginPlan(stored, await listTree(sftp, root, signal));

  const makeFolderOf = folderMaker((path) => onDevice(target.at(path).makeFolder()));
  await carryOutPlan(stored, attempt, async (entry, fileAttempt) => {
    await makeFolderOf(entry);
    if (entry.isFolder) return;
    const path = joinPath(root, entry.from);
    const file = target.at(entry.to);
    try {
      // A name may have become a symlink since it was listed. Asking beside the copy costs no round trip.
      const resolving = access.sftp().then((current) => current.realPath(path));
      const [, realPath] = await both(downloadFile({ path, size: entry.size }, file, fileAttempt), resolving);
      requireInside(root, realPath);
    } catch (cause) {
      const code = codeOfEntry(cause, signal);
      await onDevice(file.removeFile());
      throw new AppError(code, { cause });
    }
  });
}

function requireInside(root: RemotePath, realPath: RemotePath): void {
  if (!isWithin(root, realPath)) throw new AppError("symlinkNotFollowed");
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

/** Lists all that lies under `root`, or `only` some of its entries, and gives each a harmless path on the device. */
async function listTree(
  sftp: Sftp,
  root: RemotePath,
  cancelled: AbortSignal,
  only?: readonly PlannedEntry[],
): Promise<PlannedEntry[]> {
  const inTurn = pLimit(LISTINGS_AT_ONCE);
  const over = new AbortController();
  const signal = AbortSignal.any([cancelled, over.signal]);
  const plan: PlannedEntry[] = [];
  let count = 0;

  async function list(path: RemotePath): Promise<RemoteEntry[]> {
    const pages: RemoteEntry[][] = [];
    function addPage(page: RemoteEntry[]): void {
      pages.push(page);
      count += page.length;
      if (count > MOST_ENTRIES) over.abort();
    }
    await inTurn(() => sftp.list(path, addPage, signal));
    return pages.flat();
  }

  /** A symlink to a file within the tree is copied as that file. No other symlink is followed. */
  async function sizeOfLinked(path: RemotePath): Promise<number> {
    const [realPath, { kind, size }] = await inTurn(() => both(sftp.realPath(path), sftp.stat(path)));
    requireInside(root, realPath);
    // Some servers resolve no symlinks, and give back the path that they were asked about.
    if (kind !== "file" || realPath === path) throw new AppError("symlinkNotFollowed");
    return size;
  }

  async function examine(entry: PlannedEntry, { kind, size }: RemoteStat): Promise<void> {
    if (kind === "file") entry.size = size;
    else if (kind === "symlink") entry.size = await sizeOfLinked(joinPath(root, entry.from));
    else if (kind === "special") throw new AppError("notRegularFile");
    else if (pathNames(entry.from).length > MOST_DEPTH) throw new AppError("folderTooLarge");
    else await visit(entry);
  }

  async function visit({ from, to }: Pick<PlannedEntry, "from" | "to">): Promise<void> {
    const found = await list(from ? joinPath(root, from) : root);
    const names = new FreeNames();
    const examining = inNamingOrder(found).map(async ({ child, name }) => {
      const paths = { from: joinPath(from, child.name), to: joinPath(to, names.take(name)) };
      const entry: PlannedEntry = { ...paths, isFolder: child.kind === "directory", size: 0 };
      plan.push(entry);
      await examine(entry, child).catch((error: unknown) => (entry.error = codeOfEntry(error, signal)));
    });
    await Promise.all(examining);
  }

  async function examineAgain({ from, to, isFolder }: PlannedEntry): Promise<void> {
    const entry: PlannedEntry = { from, to, isFolder, size: 0 };
    plan.push(entry);
    try {
      const found = await inTurn(() => sftp.lstat(joinPath(root, from)));
      entry.isFolder = found.kind === "directory";
      await examine(entry, found);
    } catch (error) {
      entry.error = codeOfEntry(error, signal);
    }
  }

  await Promise.all(only ? only.map(examineAgain) : [visit({ from: "", to: "" })]).catch((error: unknown) => {
    over.abort();
    if (count <= MOST_ENTRIES) throw error;
  });
  if (count > MOST_ENTRIES) throw new AppError("folderTooLarge");
  return plan;
}

/** A name that the device takes as it is comes first, so that one which had to be changed cannot displace it. */
function inNamingOrder(children: RemoteEntry[]): { child: RemoteEntry; name: string }[] {
  const named = children
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .map((child) => ({ child, name: localName(child.name) }));
  return [true, false].flatMap((isUnchanged) =>
    named.filter(({ child, name }) => (name === child.name) === isUnchanged),
  );
}
