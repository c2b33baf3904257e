import { AppError, hasCode, throwIfAborted } from "~/errors/app-error";
import type { Sftp } from "~/ssh/sftp";
import { sameBytes } from "./bytes";
import type { Conflict, SaveQuestion, SaveRequest } from "./request";
import { findTarget, type Target, versionOf } from "./target";

/** The most that a file in /sys claims to hold, however short it is. */
const PAGE_BYTES = 64 * 1024;

/** Sees to it that one save destroys nothing without its user's word. */
export class Consent {
  private overruled: Conflict | undefined;
  /** The version of the target whose contents were last compared. */
  private compared: string | undefined;

  constructor(
    private readonly sftp: Sftp,
    private readonly request: SaveRequest,
  ) {}

  /** The target as it is now, once it may be written over. */
  async currentTarget(): Promise<Target> {
    for (;;) {
      const target = await findTarget(this.sftp, this.request.path);
      if ((await this.check(target)) === "clear") return target;
    }
  }

  /** Asks about any conflict. An answer takes time, so `target` is out of date after one. */
  async check(target: Target): Promise<"clear" | "asked"> {
    const conflict = await this.conflictAt(target);
    throwIfAborted(this.request.signal);
    if (!conflict || conflict === this.overruled) return "clear";
    await this.require(conflict);
    this.overruled = conflict;
    return "asked";
  }

  /** Throws `cancelled` unless the user says yes. */
  async require(question: SaveQuestion): Promise<void> {
    throwIfAborted(this.request.signal);
    if (!(await this.request.ask(question))) throw new AppError("cancelled");
    this.compared = undefined;
  }

  private async conflictAt(target: Target): Promise<Conflict | undefined> {
    const { path, stat, nameTaken } = target;
    const { expected } = this.request;
    if (!expected) return nameTaken ? "exists" : undefined;
    if (!stat) return "deleted";

    if (versionOf(target) === this.compared || this.overruled === "changed") return undefined;
    this.compared = versionOf(target);
    try {
      const found = await this.sftp.readFile(path, Math.max(...expected.map((bytes) => bytes.length), PAGE_BYTES));
      return expected.some((bytes) => sameBytes(bytes, found)) ? undefined : "changed";
    } catch (error) {
      if (hasCode(error, "tooLarge", "sourceChanged")) return "changed";
      if (hasCode(error, "notFound")) return "deleted";
      throw error;
    }
  }
}
