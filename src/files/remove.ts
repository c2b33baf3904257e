import pLimit from "p-limit";
import { hasCode } from "~/errors/app-error";
import { joinPath } from "~/ssh/remote-path";
import type { RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";

const REMOVALS_IN_FLIGHT = 512;
/** Each holds a handle on the server, and its names in memory. */
const FOLDERS_AT_ONCE = 128;
const REPORT_EVERY_MS = 100;

interface EntryToRemove {
  path: RemotePath;
  kind: RemoteStat["kind"];
}

export interface RemovalProgress {
  removed: number;
  /** This grows as folders are read. */
  found: number;
}

/** Names the entry at which a removal stopped. */
export class RemovalError extends Error {
  override readonly name = "RemovalError";

  constructor(
    readonly path: RemotePath,
    override readonly cause: unknown,
  ) {
    super("removalFailed");
  }
}

/**
 * Removes entries with all that is inside them, and never follows a symlink. After the first failure, or once `signal`
 * aborts, it starts nothing more and waits for what is in flight. Only a failure rejects, with a `RemovalError`.
 */
export async function removeAll(
  sftp: Sftp,
  entries: readonly EntryToRemove[],
  onProgress: (progress: RemovalProgress) => void,
  signal: AbortSignal,
): Promise<void> {
  const removals = pLimit(REMOVALS_IN_FLIGHT);
  const folders = pLimit(FOLDERS_AT_ONCE);
  const progress = { removed: 0, found: entries.length };
  let reportedAt = 0;
  let failure: RemovalError | undefined;
  const stopped = () => signal.aborted || failure !== undefined;

  async function step<Result>(path: RemotePath, work: () => Promise<Result>): Promise<Result | undefined> {
    try {
      return stopped() ? undefined : await work();
    } catch (error) {
      // What somebody else has removed meanwhile is as good as done.
      if (!stopped() && !hasCode(error, "notFound")) failure = new RemovalError(path, error);
      return undefined;
    }
  }

  async function removeOne(path: RemotePath, method: "removeFile" | "removeDirectory"): Promise<void> {
    await removals(step, path, () => sftp[method](path));
    if (stopped()) return;
    progress.removed++;
    if (Date.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = Date.now();
    onProgress({ ...progress });
  }

  /** Removes all but the folders, which it returns. */
  async function removeFiles(among: readonly EntryToRemove[]): Promise<EntryToRemove[]> {
    const files = among.filter(({ kind }) => kind !== "directory");
    const lane = async () => {
      for (let file; !stopped() && (file = files.pop());) await removeOne(file.path, "removeFile");
    };
    await Promise.all(Array.from({ length: Math.min(files.length, REMOVALS_IN_FLIGHT) }, lane));
    return among.filter(({ kind }) => kind === "directory");
  }

  /** Resolves with the subfolders that are left, or with undefined if `path` is no folder after all. */
  async function clearFolder(path: RemotePath): Promise<EntryToRemove[] | undefined> {
    // A listing may be old, and some servers list a symlink as what it points to.
    if ((await sftp.lstat(path)).kind !== "directory") return undefined;
    const inside: EntryToRemove[] = [];
    await sftp.list(
      path,
      (found) => found.forEach(({ name, kind }) => inside.push({ path: joinPath(path, name), kind })),
      signal,
    );
    progress.found += inside.length;
    return removeFiles(inside);
  }

  async function removeFolder({ path }: EntryToRemove): Promise<void> {
    const subfolders = await folders(() => step(path, () => clearFolder(path)));
    if (subfolders) await Promise.all(subfolders.map(removeFolder));
    await removeOne(path, subfolders ? "removeDirectory" : "removeFile");
  }

  await Promise.all((await removeFiles(entries)).map(removeFolder));
  if (failure) throw failure;
}
