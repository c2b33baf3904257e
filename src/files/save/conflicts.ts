import { AppError, hasCode, throwIfAborted } from "~/errors/app-error";
import type { RemotePath, Sftp } from "~/ssh/sftp";
import { followSymlinks, type FoundPath } from "../symlinks";
import { OWNER_WRITE } from "./attributes";
import { sameBytes } from "./in-place";
import type { Conflict, SaveQuestion, SaveRequest } from "./request";

/** A file in /sys claims to hold up to this much, however short it is. */
const PAGE_BYTES = 64 * 1024;

/** The target is the file that a save changes, at the end of any symlinks. */
export interface Target extends FoundPath {
  /** The name that was asked for exists, if only as a broken symlink. */
  nameTaken: boolean;
}

export async function findTarget(sftp: Sftp, path: RemotePath): Promise<Target> {
  const chain = await followSymlinks(sftp, path);
  const last = chain.at(-1)!;
  if (last.stat && last.stat.kind !== "file") throw new AppError("notRegularFile");
  return { ...last, nameTaken: chain[0]!.stat !== undefined };
}

/** A different version proves a change. The same version proves nothing, since times are in whole seconds. */
export function versionOf({ path, stat }: Target): string {
  return `${stat?.size} ${stat?.modifiedAt} ${path}`;
}

/** Sees to it that one save destroys nothing without its user's word, and asks each question only once. */
export class Conflicts {
  private readonly agreed = new Set<SaveQuestion>();
  private comparedVersion: string | undefined;

  constructor(
    private readonly sftp: Sftp,
    private readonly request: SaveRequest,
  ) {}

  /** Asks about any conflict at `target`. An answer takes time, so after one it looks at the target again. */
  async settle(target: Target): Promise<Target> {
    const conflict = await this.findConflict(target);
    throwIfAborted(this.request.signal);
    if (!conflict) return target;
    await this.ask(conflict);
    return this.settle(await findTarget(this.sftp, this.request.path));
  }

  /** Throws `cancelled` unless the user says yes. */
  async ask(question: SaveQuestion): Promise<void> {
    throwIfAborted(this.request.signal);
    if (this.agreed.has(question)) return;
    if (!(await this.request.ask(question))) throw new AppError("cancelled");
    this.agreed.add(question);
    if (question === "readOnly") this.agreed.add("exists");
    this.comparedVersion = undefined;
  }

  private async findConflict(target: Target): Promise<Conflict | undefined> {
    const { expected } = this.request;
    const readOnly = target.stat && !(target.stat.mode & OWNER_WRITE) ? "readOnly" : undefined;
    const found = expected
      ? ([await this.findChange(target, expected), readOnly] as const)
      : ([readOnly, target.nameTaken ? "exists" : undefined] as const);
    return found.find((conflict) => conflict && !this.agreed.has(conflict));
  }

  private async findChange(target: Target, expected: readonly Uint8Array[]): Promise<Conflict | undefined> {
    if (!target.stat) return "deleted";
    if (versionOf(target) === this.comparedVersion || this.agreed.has("changed")) return undefined;
    this.comparedVersion = versionOf(target);
    try {
      const limit = Math.max(...expected.map((bytes) => bytes.length), PAGE_BYTES);
      const found = await this.sftp.readFile(target.path, limit, undefined, { listed: true });
      return expected.some((bytes) => sameBytes(bytes, found)) ? undefined : "changed";
    } catch (error) {
      if (hasCode(error, "tooLarge", "sourceChanged")) return "changed";
      if (hasCode(error, "notFound")) return "deleted";
      throw error;
    }
  }
}
