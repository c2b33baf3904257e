import { AppError } from "~/errors/app-error";
import type { RemotePath, RemoteStat } from "~/ssh/sftp";
import type { StagingRecord } from "~/store/staging-records";
import { both, ifRefused } from "../refusals";
import { copyAttributes, setMode, setOwner } from "./attributes";
import { findTarget, type Target } from "./conflicts";
import type { SaveContext } from "./context";
import { backUp, type Overwrite } from "./in-place";
import type { Obstacle } from "./request";
import type { Staging } from "./staging";

/** A plan is a save that is ready but for the step that changes the file. */
export type Plan =
  /** The temporary file takes a name that is free. */
  | { way: "rename"; file: StagingRecord }
  /** A new file is written under its own name, since the server refuses a temporary file or a rename. */
  | { way: "ownName" }
  /** The temporary file takes the old file's place. `lastLook` saw the target in the plan's final round trip. */
  | { way: "replace"; file: StagingRecord; lastLook?: Target }
  /** The old file has been backed up, and is written over. */
  | ({ way: "inPlace"; file: StagingRecord; mode: number } & Overwrite);

/** This class chooses how a save reaches its file, asks the user what it must, and prepares. It never changes the file. */
export class Planner {
  /** Once this is set, no plan renames. */
  obstacle: Obstacle | undefined;

  private backup: RemotePath | undefined;

  constructor(
    private readonly context: SaveContext,
    private readonly staging: Staging,
  ) {
    if (!staging.file) this.obstacle = "readOnlyFolder";
  }

  /** Makes a plan, in place of any earlier one. */
  async plan({ path, stat }: Target): Promise<Plan> {
    if (this.backup) await this.context.sftp.removeFile(this.backup);
    this.backup = undefined;

    const file = this.obstacle ? undefined : this.staging.file;
    if (stat) return file ? this.planReplacing(file, path, stat) : this.offerInPlace(path, stat);
    if (!file) return { way: "ownName" };
    await this.staging.restorePermissions(file.temporary);
    return { way: "rename", file };
  }

  /** A rename is best, but only where it is certain to change nothing except the contents. */
  private async planReplacing(file: StagingRecord, path: RemotePath, stat: RemoteStat): Promise<Plan> {
    const { context } = this;
    const { sftp, request } = context;
    // Else a power cut could leave neither the old contents nor the new. Some servers will not open a file twice.
    const flushed = Promise.resolve(request.contents.flush?.(sftp, file.temporary)).catch(ifRefused);
    const commands = context.commandsFor(path);
    const [outcome, lastLook] = await both(
      commands.then((found) => copyAttributes(found, path, file.temporary)),
      both(commands, flushed).then(([found]) => found && findTarget(sftp, request.path)),
    );
    if (outcome === "copied") return { way: "replace", file, lastLook };
    if (outcome === "writable" || (outcome === "notCopied" && (await context.canWriteInPlace(path, stat)))) {
      return this.planInPlace(file, path, stat);
    }

    const has = await sftp.lstat(file.temporary);
    if (outcome === "foreignOwner" || !(await setOwner(sftp, file.temporary, has, stat))) {
      this.obstacle = "foreignOwner";
      return this.offerInPlace(path, stat);
    }
    // SFTP shows neither an ACL nor a hard link, and this rename would lose both.
    await context.conflicts.ask("mayWidenAccess");
    await setMode(sftp, file.temporary, has.mode, stat.mode);
    return { way: "replace", file };
  }

  private async offerInPlace(path: RemotePath, stat: RemoteStat): Promise<Plan> {
    const { context, staging } = this;
    if (!(await context.canWriteInPlace(path, stat))) throw new AppError("permissionDenied");
    // /tmp comes last, since a restart may empty it.
    if (!staging.file) await staging.writeIn([await context.sftp.realPath("."), "/tmp"]);
    if (!staging.file) throw new AppError("permissionDenied");
    if (this.obstacle) await context.conflicts.ask(this.obstacle);
    return this.planInPlace(staging.file, path, stat);
  }

  private async planInPlace(file: StagingRecord, target: RemotePath, { mode }: RemoteStat): Promise<Plan> {
    const { sftp, request } = this.context;
    const { temporary, backup } = file;
    this.backup = backup;
    const commands = await this.context.commandsFor(target);
    const overwrite = await backUp(sftp, commands, { target, temporary, backup }, this.staging.createMode, request);
    return { way: "inPlace", file, mode, ...overwrite };
  }
}
