import type { FileSystem, Usage } from "../sample";
import type { Parts } from "./parts";

const DF_ROW = /^(.+?)\s+(\d+)\s+(\d+)\s+(-?\d+)\s+\d+%\s+(\/.*)$/;
/** These are always full, and nothing can be stored in them. */
const NOT_STORAGE = /^\/(dev|dev\/fd|rom|(proc|sys|snap)(\/.*)?)$/;

export function parseFileSystems(parts: Parts): FileSystem[] | undefined {
  const found = parts.mounts ? fromMounts(parts) : fromDf(parts.df ?? []);
  const urgency = (each: FileSystem): number => (each.isHung ? 2 : (fullnessOf(each) ?? 0));
  return found.length > 0 ? found.sort((a, b) => urgency(b) - urgency(a)) : undefined;
}

/** Gives the share of space or of inodes in use, whichever is greater, since running out of either stops writes. */
export function fullnessOf({ space, inodes }: FileSystem): number | undefined {
  return space && Math.max(space.share, inodes?.share ?? 0);
}

/** Gives the mounts that did not answer, as /proc/mounts spells them. */
export function hungMounts({ mounts = [] }: Parts): string[] {
  return rowsOf(mounts, "hung").map(([spelled]) => spelled!);
}

function fromMounts(parts: Parts): FileSystem[] {
  const { mounts = [] } = parts;
  const hung = new Set(hungMounts(parts));
  const figures = new Map(rowsOf(mounts, "usage").map((words) => [words[6], parseUsage(words)]));
  // A later mount hides an earlier one at the same path.
  const visible = new Map(rowsOf(mounts, "mount").map((words) => [words[1], words]));

  const distinct = new Map<string, FileSystem>();
  for (const [device = "", spelled = "", type, access] of visible.values()) {
    const path = unescapeOctal(spelled);
    const usage = figures.get(spelled);
    const isHung = hung.has(spelled);
    if (!isHung && !usage?.space) continue;
    // As in df, a disk that is mounted in several places is shown at the shortest path.
    const key = device.startsWith("/dev/") ? device : `at ${path}`;
    if (path.length >= (distinct.get(key)?.path.length ?? Infinity)) continue;
    distinct.set(key, { path, device: unescapeOctal(device), type, isReadOnly: access === "ro", isHung, ...usage });
  }
  return [...distinct.values()];
}

function parseUsage(words: string[]): Pick<FileSystem, "space" | "inodes"> {
  const [size = 0, blocks = 0, free = 0, available = 0, inodes = 0, freeInodes = 0] = words.map(Number);
  return {
    space: usageOf(blocks * size, (blocks - free) * size, available * size),
    inodes: usageOf(inodes, inodes - freeInodes, freeInodes),
  };
}

function fromDf(lines: string[]): FileSystem[] {
  const byPath = new Map<string, FileSystem>();
  for (const line of lines) {
    const [, device, total, used, available, path] = DF_ROW.exec(line) ?? [];
    if (!device || !path || NOT_STORAGE.test(path)) continue;
    const space = usageOf(Number(total) * 1024, Number(used) * 1024, Math.max(0, Number(available)) * 1024);
    if (space) byPath.set(path, { path, device, isHung: false, space });
  }
  return [...byPath.values()];
}

function usageOf(total: number, used: number, available: number): Usage | undefined {
  const isKnown = total > 0 && used >= 0 && used + available > 0;
  return isKnown ? { total, used, available, share: used / (used + available) } : undefined;
}

function rowsOf(lines: string[], kind: string): string[][] {
  return lines.filter((line) => line.startsWith(`${kind} `)).map((line) => line.split(" ").slice(1));
}

export function unescapeOctal(spelled: string): string {
  return spelled.replace(/\\([0-7]{3})/g, (_, octal: string) => String.fromCharCode(parseInt(octal, 8)));
}
