import pLimit from "p-limit";
import { AppError, throwIfAborted } from "~/errors/app-error";
import { FreeNames } from "~/files/free-names";
import { both } from "~/files/refusals";
import { isWithin, joinPath, pathNames } from "~/ssh/remote-path";
import type { RemoteEntry, RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";
import type { PlannedEntry } from "~/store/transfers";
import { takingTurns } from "~/utils/taking-turns";
import { localName } from "../local-name";
import { codeOfEntry, listingsAtOnce, MOST_ENTRIES } from "./plan";

/** A server that shows a symlink as the folder that it leads to can show a tree without end. */
const MOST_DEPTH = 64;

interface ListingOptions {
  signal: AbortSignal;
  /** Only these entries are listed, with all that lies under them. */
  only?: readonly PlannedEntry[];
  /** This is called for each file that can be copied, as soon as it is found. */
  onFile?: (entry: PlannedEntry) => void;
}

interface NamedEntry {
  child: RemoteEntry;
  /** The device can take this name. */
  name: string;
}

/** Lists all that lies under `root`, and gives each entry a harmless path on the device. */
export async function listTree(sftp: Sftp, root: RemotePath, options: ListingOptions): Promise<PlannedEntry[]> {
  const { only, onFile } = options;
  const inTurn = pLimit(listingsAtOnce(sftp));
  const giveWay = takingTurns();
  const over = new AbortController();
  const signal = AbortSignal.any([options.signal, over.signal]);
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
    throwIfAborted(signal);
    return pages.flat();
  }

  /** A symlink to a file within the tree is copied as that file. No other symlink is followed. */
  async function statOfLinked(path: RemotePath): Promise<RemoteStat> {
    const [realPath, stat] = await inTurn(() => both(sftp.realPath(path), sftp.stat(path)));
    if (!isWithin(root, realPath)) throw new AppError("symlinkNotFollowed");
    // Some servers resolve no symlinks, and give back the path that they were asked about.
    if (stat.kind !== "file" || realPath === path) throw new AppError("symlinkNotFollowed");
    return stat;
  }

  async function examine(entry: PlannedEntry, { kind, size, mode, modifiedAt }: RemoteStat): Promise<void> {
    if (kind === "symlink") return examine(entry, await statOfLinked(joinPath(root, entry.from)));
    if (kind === "special") throw new AppError("notRegularFile");
    Object.assign(entry, { size: kind === "file" ? size : 0, mode, modifiedAt });
    if (kind === "file") onFile?.(entry);
    else if (pathNames(entry.from).length > MOST_DEPTH) throw new AppError("folderTooLarge");
    else await visit(entry);
  }

  async function visit({ from, to }: Pick<PlannedEntry, "from" | "to">): Promise<void> {
    const found = await list(from ? joinPath(root, from) : root);
    const names = new FreeNames();
    const examining: Promise<unknown>[] = [];
    for (const { child, name } of await inNamingOrder(found, giveWay)) {
      const paths = { from: joinPath(from, child.name), to: joinPath(to, names.take(name)) };
      const entry: PlannedEntry = { ...paths, isFolder: child.kind === "directory", size: 0 };
      plan.push(entry);
      const examined = examine(entry, child).catch((error: unknown) => (entry.error = codeOfEntry(error, signal)));
      // A failure that comes while this loop gives way is thrown after it.
      examined.catch(() => {});
      examining.push(examined);
      await giveWay();
    }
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
async function inNamingOrder(children: RemoteEntry[], giveWay: () => Promise<void>): Promise<NamedEntry[]> {
  const named: NamedEntry[] = [];
  for (const child of children.sort((a, b) => (a.name < b.name ? -1 : 1))) {
    await giveWay();
    named.push({ child, name: localName(child.name) });
  }
  return [true, false].flatMap((isUnchanged) =>
    named.filter(({ child, name }) => (name === child.name) === isUnchanged),
  );
}
