import pLimit from "p-limit";
import { AppError, hasCode } from "~/errors/app-error";
import type { FileAccess } from "~/files/file-access";
import { type ExistingChoice, FreeNames } from "~/files/free-names";
import { both, ifRefused } from "~/files/refusals";
import type { SaveQuestion } from "~/files/save/request";
import type { Saves } from "~/files/save/saves";
import type { CachedFile } from "~/services/device-files";
import { baseName, joinPath, parentPath, toRemotePath } from "~/ssh/remote-path";
import type { RemoteEntry, RemotePath, Sftp } from "~/ssh/sftp";
import type { PlannedEntry } from "~/store/transfers";
import type { UploadQuestions } from "../questions";
import type { StoredTransfer } from "../stored-transfer";
import type { Attempt } from "../transfer";
import { uploadFile, versionOf } from "../upload-file";
import { beginPlan, carryOutPlan, folderMaker, listingsAtOnce, splitForRetry } from "./plan";

/** The one question about a folder's existing files stands for these. */
const ANSWERED_FOR_ALL: SaveQuestion[] = ["exists", "readOnly"];

interface FolderUpload {
  saves: Saves;
  stored: StoredTransfer;
  source: CachedFile;
  questions: UploadQuestions;
}

/** These are the server's entries, by their paths from the uploaded folder down. */
type Existing = ReadonlyMap<RemotePath, RemoteEntry>;

/** Copies a picked folder to the server, into any folder of its name, going on from where its record has got to. */
export async function uploadFolder(
  { saves, stored, source, questions }: FolderUpload,
  attempt: Attempt,
): Promise<void> {
  const { access, signal } = attempt;
  const { id, remotePath: root } = stored.record;
  if (!stored.plan) throw new AppError("pickAgain");

  const retry = splitForRetry(stored);
  if (retry || !stored.record.folder) {
    const entries =
      retry?.failed ??
      stored.plan.map(({ from, isFolder, size }) => ({ from, to: toRemotePath(from), isFolder, size }));
    const listing = listExisting(await access.sftp(), root, retry ? stored.plan : entries, signal);
    const [, existing] = await both(makeFolder(access, root), listing);
    const taken = entries.filter((entry) => isTaken(entry, existing)).map(({ to }) => to);
    const choice = taken.length > 0 ? await questions.aboutExisting(root, taken, signal) : "skip";
    if (!choice) throw new AppError("cancelled");
    beginPlan(stored, applyChoice(entries, existing, choice), retry?.settled);
  } else {
    await makeFolder(access, root);
  }

  const makeFolderOf = folderMaker((path) => makeFolder(access, joinPath(root, path)));
  await carryOutPlan(stored, attempt, async (entry, fileAttempt, index) => {
    await makeFolderOf(entry);
    if (entry.isFolder) return;
    const path = joinPath(root, entry.to);
    async function ask(question: SaveQuestion): Promise<boolean> {
      // The file has appeared or changed since the user was asked, so the answer does not cover it.
      if (ANSWERED_FOR_ALL.includes(question)) throw new AppError("alreadyExists");
      return questions.aboutFile(question, path, signal);
    }
    if (entry.replaces) fileAttempt.progress.agreed ??= { version: entry.replaces, questions: ANSWERED_FOR_ALL };
    const upload = { source: source.at(entry.from), size: entry.size, path, resumeKey: `${id}/${index}`, ask };
    await uploadFile(saves, { ...upload, nameWasFree: !entry.replaces && !attempt.isResumed }, fileAttempt);
  });
}

/** Makes a folder, unless it is there already. A symlink does not count, since it could lead anywhere. */
async function makeFolder(access: FileAccess, path: RemotePath): Promise<void> {
  const sftp = await access.sftp();
  try {
    await sftp.makeDirectory(path);
    access.folderChanged(parentPath(path));
  } catch (error) {
    if (!hasCode(error, "alreadyExists")) ifRefused(error);
    const found = await sftp.lstat(path).catch(ifRefused);
    if (found?.kind === "symlink") throw new AppError("symlinkNotFollowed");
    if (found?.kind !== "directory") throw error;
  }
}

/** Lists those folders on the server into which the upload leads. */
async function listExisting(
  sftp: Sftp,
  root: RemotePath,
  entries: readonly PlannedEntry[],
  signal: AbortSignal,
): Promise<Existing> {
  const inTurn = pLimit(listingsAtOnce(sftp));
  const folders = new Set(entries.flatMap(({ to, isFolder }) => (isFolder ? to : [])));
  const existing = new Map<RemotePath, RemoteEntry>();

  async function visit(folder: RemotePath): Promise<void> {
    const below: RemotePath[] = [];
    function addPage(page: RemoteEntry[]): void {
      for (const found of page) {
        const path = joinPath(folder, found.name);
        existing.set(path, found);
        if (found.kind === "directory" && folders.has(path)) below.push(path);
      }
    }
    // A drop box takes files but cannot be listed. Each file still checks that its own name is free.
    await inTurn(() => sftp.list(folder ? joinPath(root, folder) : root, addPage, signal)).catch(ifRefused);
    await Promise.all(below.map(visit));
  }

  await visit("");
  return existing;
}

/** A folder is merged into a folder of its name. Anything else is in the way, unless the user has agreed to replace it. */
function isTaken({ to, isFolder, replaces }: PlannedEntry, existing: Existing): boolean {
  const found = existing.get(to);
  return found !== undefined && !(isFolder && found.kind === "directory") && versionOf(found) !== replaces;
}

/** Decides what becomes of each entry. Each folder must come before what it holds, which shares its fate. */
function applyChoice(entries: readonly PlannedEntry[], existing: Existing, choice: ExistingChoice): PlannedEntry[] {
  const paths = choice === "keepBoth" ? [...existing.keys(), ...entries.map(({ to }) => to)] : [];
  const takenPaths = new FreeNames(paths);
  const folders = new Map<string, PlannedEntry>();

  function decide(entry: PlannedEntry): Partial<PlannedEntry> {
    if (!isTaken(entry, existing)) {
      const { to, skipped, error } = folders.get(parentPath(entry.from)) ?? {};
      return { to: to ? joinPath(to, baseName(entry.to)) : entry.to, skipped, error };
    }
    const found = existing.get(entry.to)!;
    if (choice === "skip") return { skipped: true };
    if (choice === "keepBoth") return { to: takenPaths.take(entry.to) };
    if (found.kind === "symlink") return { error: "symlinkNotFollowed" };
    return found.kind === "file" && !entry.isFolder ? { replaces: versionOf(found) } : { error: "alreadyExists" };
  }

  return entries.map((entry) => {
    const decided = { ...entry, ...decide(entry) };
    if (entry.isFolder) folders.set(entry.from, decided);
    return decided;
  });
}
