import { Directory, type File } from "expo-file-system";
import { Platform } from "react-native";
import { AppError } from "~/errors/app-error";
import type { DeviceFiles, PickedEntry, PickedFolder, PickFolderOptions } from "~/services/device-files";
import { takingTurns } from "~/utils/taking-turns";
import { composeAccents } from "./picked-file";
import { pathOf, ScratchFile } from "./scratch";

/** Android and iOS each have a code of their own for this. */
const CANCELLED_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

/** Opens the system's folder picker. Cancelling gives undefined. */
export function chooseFolder(): Promise<Directory | undefined> {
  return Directory.pickDirectoryAsync().catch((error: Error & { code: string }) => {
    if (!CANCELLED_CODES.includes(error.code)) throw error;
    return undefined;
  });
}

/**
 * The folder is copied before it is listed. iOS lends it only until the app ends. On Android the engine cannot open its
 * `content://` URIs, and they need not hold the files' names.
 */
export async function pickFolder(
  options: PickFolderOptions,
  reopen: DeviceFiles["reopen"],
): Promise<PickedFolder | undefined> {
  const source = await chooseFolder();
  if (!source) return undefined;
  options.onChosen?.();
  await requireWithinLimits(source, options);

  const scratch = ScratchFile.create("picked", "");
  try {
    await source.copy(scratch.folder);
    const copy = scratch.folder.list()[0] as Directory;
    const copyPath = composeAccents(pathOf(copy.uri));
    const entries: PickedEntry[] = [];
    await walk(copy, (entry) => {
      const isFolder = entry instanceof Directory;
      const path = composeAccents(pathOf(entry.uri)).slice(copyPath.length + 1);
      entries.push({ path, isFolder, size: isFolder ? 0 : entry.size });
    });
    // On Android, `copy` takes the files of a provider that streams them for empty ones.
    const isEmpty = entries.every(({ size }) => size === 0);
    if (Platform.OS === "android" && isEmpty && source.size) throw new Error("The folder's files were not copied");
    const name = copyPath.slice(copyPath.lastIndexOf("/") + 1);
    return { name, entries, copy: reopen(scratch.id + name) };
  } catch (cause) {
    scratch.remove();
    throw new AppError("localFileFailed", { cause });
  }
}

async function requireWithinLimits(folder: Directory, { mostEntries, mostBytes }: PickFolderOptions): Promise<void> {
  let [entries, bytes] = [0, 0];
  await walk(folder, (entry) => {
    // On Android each size is a question to another app, so it is asked only when it matters.
    if (mostBytes !== undefined && !(entry instanceof Directory)) bytes += entry.size;
    if (++entries > mostEntries || bytes > (mostBytes ?? 0)) throw new AppError("folderTooLarge");
  });
}

async function walk(root: Directory, visit: (entry: Directory | File) => void): Promise<void> {
  const giveWay = takingTurns();
  const folders = [root];
  for (const folder of folders) {
    for (const entry of folder.list()) {
      visit(entry);
      if (entry instanceof Directory) folders.push(entry);
      await giveWay();
    }
  }
}
