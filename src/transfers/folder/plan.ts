import { codeOf, hasCode, throwIfAborted } from "~/errors/app-error";
import type { ErrorCode } from "~/errors/codes";
import { parentPath } from "~/ssh/remote-path";
import type { RemotePath, Sftp } from "~/ssh/sftp";
import type { PlannedEntry } from "~/store/transfers";
import { takingTurns } from "~/utils/taking-turns";
import type { FileAttempt } from "../copy-file";
import { laneOf, LANES, PLACES_IN_FOLDER, placesInFolder } from "../lanes";
import type { StoredTransfer } from "../stored-transfer";
import type { Attempt } from "../transfer";

/** A folder may hold this many files and folders, at all depths together. */
export const MOST_ENTRIES = 20_000;

/** These failures are not one file's own, so the other files would only meet them too. */
const FAILURES_OF_ALL: ErrorCode[] = [
  "connectionLost",
  "closed",
  "secretNeeded",
  "noChannel",
  "sftpUnavailable",
  "localDiskFull",
  "remoteDiskFull",
  "internal",
];

export interface FailedEntry {
  /** This is the path on the server, from the transferred folder down. */
  path: RemotePath;
  isFolder: boolean;
  error: ErrorCode;
}

export function listingsAtOnce({ statesLimits }: Sftp): number {
  return statesLimits ? 96 : 32;
}

/** Gives the code of a failure that concerns one entry. Any other is thrown. */
export function codeOfEntry(error: unknown, signal: AbortSignal): ErrorCode {
  if (signal.aborted || hasCode(error, ...FAILURES_OF_ALL)) throw error;
  return codeOf(error);
}

/** Stores a plan in which `entries` are still to be copied, and the `settled` ones are whole or skipped. */
export function beginPlan(
  stored: StoredTransfer,
  entries: readonly PlannedEntry[],
  settled: readonly PlannedEntry[] = [],
): void {
  // The entries begin in the order of the plan, and one lane follows another.
  stored.setPlan([...settled, ...LANES.flatMap((_, lane) => entries.filter(({ size }) => laneOf(size) === lane))]);
  stored.save({ folder: { begun: settled.length, unfinished: {} } });
}

/** Splits the plan of a folder whose failed entries are to be tried again. It gives undefined for any other. */
export function splitForRetry(stored: StoredTransfer): { settled: PlannedEntry[]; failed: PlannedEntry[] } | undefined {
  if (!stored.record.folder?.retriesFailed || !stored.plan) return undefined;
  const outcomes = outcomesOf(stored);
  return {
    settled: outcomes.filter(({ error }) => !error),
    failed: outcomes.flatMap(({ error, ...entry }) => (error ? entry : [])),
  };
}

/** Gives the plan's entries, each with the error that it has met, if any. */
export function outcomesOf({ plan = [], record }: StoredTransfer): PlannedEntry[] {
  return plan.map((entry, index) => ({ ...entry, error: entry.error ?? record.folder?.unfinished[index]?.error }));
}

export function failuresOf(stored: StoredTransfer): FailedEntry[] {
  const side = stored.record.direction === "up" ? "to" : "from";
  return outcomesOf(stored).flatMap(({ error, isFolder, [side]: path }) => (error ? { path, isFolder, error } : []));
}

/** Copies the entries of a begun plan that are not whole yet. One that fails is noted, and does not stop the rest. */
export async function carryOutPlan(
  stored: StoredTransfer,
  attempt: Attempt,
  copy: (entry: PlannedEntry, attempt: FileAttempt, index: number) => Promise<void>,
): Promise<void> {
  const giveWay = takingTurns();
  const sftp = await attempt.access.sftp();
  const entries = outcomesOf(stored);
  const folder = stored.record.folder!;
  const { unfinished } = folder;
  const tally = new Tally(attempt);
  const due: number[] = [];
  for (const [index, entry] of entries.entries()) {
    const isWhole = index < folder.begun && !unfinished[index];
    tally.add(entry);
    if (entry.error || (isWhole && !entry.skipped)) tally.end(entry, entry.error);
    else if (!entry.skipped) due.push(index);
  }
  for (const index of due) tally.advance(entries[index]!, unfinished[index]?.checkpoint?.bytesDone ?? 0);
  tally.report();

  async function copyEntry(index: number): Promise<void> {
    throwIfAborted(attempt.signal);
    const entry = entries[index]!;
    const progress = (unfinished[index] ??= {});
    folder.begun = Math.max(folder.begun, index + 1);
    const report: Attempt["report"] = ({ bytesDone }) => {
      tally.advance(entry, bytesDone);
      tally.report();
    };
    try {
      await copy(entry, { ...attempt, stored, progress, report }, index);
      delete unfinished[index];
    } catch (error) {
      unfinished[index] = { error: codeOfEntry(error, attempt.signal) };
    }
    tally.end(entry, unfinished[index]?.error);
    tally.report();
  }

  let stop: { error: unknown } | undefined;
  let freePlaces = PLACES_IN_FOLDER;
  let onFreed: (() => void) | undefined;
  async function waitForPlaces(places: number): Promise<void> {
    while (freePlaces < places) await new Promise<void>((resolve) => (onFreed = resolve));
  }

  for (const index of due) {
    const places = placesInFolder(entries[index]!.size, sftp);
    await waitForPlaces(places);
    await giveWay();
    if (stop) break;
    freePlaces -= places;
    void copyEntry(index)
      .catch((error: unknown) => (stop ??= { error }))
      .then(() => {
        freePlaces += places;
        onFreed?.();
      });
  }
  // The copies that are under way are waited for, so that none of them meets the next attempt or the clean-up.
  await waitForPlaces(PLACES_IN_FOLDER);
  if (stop) throw stop.error;
}

/** A tally adds up a folder's progress. A folder counts as a file only when it has failed. */
class Tally {
  private readonly files = { done: 0, failed: 0, skipped: 0, total: 0 };
  private readonly bytesByEntry = new Map<PlannedEntry, number>();
  private bytesDone = 0;
  private bytesTotal = 0;

  constructor(private readonly attempt: Attempt) {}

  add({ size, isFolder, skipped }: PlannedEntry): void {
    if (!isFolder) this.files[skipped ? "skipped" : "total"]++;
    if (!skipped) this.bytesTotal += size;
  }

  /** A file counts for no more than its listed size, even if it has grown. */
  advance(entry: PlannedEntry, bytesDone: number): void {
    const counted = Math.min(bytesDone, entry.size);
    this.bytesDone += counted - (this.bytesByEntry.get(entry) ?? 0);
    this.bytesByEntry.set(entry, counted);
  }

  end(entry: PlannedEntry, error: ErrorCode | undefined): void {
    this.advance(entry, error ? 0 : entry.size);
    if (error) {
      this.files.failed++;
      this.bytesTotal -= entry.size;
    } else if (!entry.isFolder) this.files.done++;
  }

  report(): void {
    this.attempt.report({ bytesDone: this.bytesDone, bytesTotal: this.bytesTotal, files: { ...this.files } });
  }
}

/** Gives a function that makes the folder which an entry is or lies in. Each folder is made once, after its parent. */
export function folderMaker(make: (path: string) => Promise<void>): (entry: PlannedEntry) => Promise<void> {
  const made = new Map([[".", Promise.resolve()]]);
  function ensure(path: string): Promise<void> {
    const making = made.get(path) ?? ensure(parentPath(path)).then(() => make(path));
    made.set(path, making);
    return making;
  }
  return ({ to, isFolder }) => ensure(isFolder ? to : parentPath(to));
}
