import pLimit from "p-limit";
import { AppError } from "~/errors/app-error";
import { baseName, isWithin, joinPath, parentPath } from "~/ssh/remote-path";
import type { RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";
import { type ExistingChoice, FreeNames } from "../free-names";
import { listEntries } from "../listing";
import { ifRefused } from "../refusals";
import { ENTRIES_AT_ONCE } from "./copies";

/** A step takes one entry to its new path. */
export interface Step {
  from: RemotePath;
  to: RemotePath;
  kind: RemoteStat["kind"];
  /** A file at `to` may be replaced, and a folder there may be merged into. */
  mayReplace: boolean;
  /** An earlier attempt at this step got no answer, so it may have taken effect. */
  mayBeDone?: boolean;
}

/** This is asked at most once. Undefined cancels the whole request. */
export type AskAboutExisting = (folder: RemotePath, taken: RemotePath[]) => Promise<ExistingChoice | undefined>;

/**
 * Decides where each entry goes. Their paths must lead through no symlink. An entry that is copied into its own folder
 * gets a number. It rejects with `intoItself` if `destination` lies within one of the entries.
 */
export async function planSteps(
  sftp: Sftp,
  request: { entries: readonly { path: RemotePath; kind: Step["kind"] }[]; destination: RemotePath; isMove: boolean },
  ask: AskAboutExisting,
): Promise<Step[] | undefined> {
  const folder = await sftp.realPath(request.destination);
  if (request.entries.some(({ path }) => isWithin(path, folder))) throw new AppError("intoItself");
  const steps = request.entries
    .filter(({ path }) => !request.isMove || parentPath(path) !== folder)
    .map(({ path, kind }): Step => ({ from: path, to: joinPath(folder, baseName(path)), kind, mayReplace: false }));

  // A folder that may not be looked into shows nothing here, and then nothing in it is replaced.
  const found = await pLimit(ENTRIES_AT_ONCE).map(steps, ({ to }) => sftp.lstat(to).catch(ifRefused));
  const taken = new Set(steps.filter((_, index) => found[index]));
  if (taken.size === 0) return steps;
  const takenByOthers = [...taken].filter(({ from, to }) => from !== to).map(({ to }) => baseName(to));
  const choice = takenByOthers.length > 0 ? await ask(folder, takenByOthers) : "keepBoth";

  if (!choice) return undefined;
  if (choice === "skip") return steps.filter((step) => !taken.has(step));
  if (choice === "replace") return steps.map((step) => ({ ...step, mayReplace: taken.has(step) }));
  const listed = (await listEntries(sftp, folder).catch(ifRefused)) ?? [];
  const names = new FreeNames([...listed.map(({ name }) => name), ...steps.map(({ to }) => baseName(to))]);
  return steps.map((step) =>
    taken.has(step) ? { ...step, to: joinPath(folder, names.take(baseName(step.to))) } : step,
  );
}
