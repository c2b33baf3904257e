import { AppError, hasCode, throwIfAborted } from "~/errors/app-error";
import { joinPath, parentPath } from "~/ssh/remote-path";
import type { CreateMode, RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";
import type { FileAtRisk, StagingRecord } from "~/store/staging-records";
import type { FileCommands } from "../commands";
import type { FileAccess } from "../file-access";
import { both, ifMissing, ifRefused, isAllowed, wentUnanswered } from "../refusals";
import { copyAttributes, type Permissions, setMode, setOwner, withoutGroupRights } from "./attributes";
import { Conflicts, findTarget, type Target, versionOf } from "./conflicts";
import { backUp, canWriteInPlace, keepingMode } from "./in-place";
import type { Obstacle, SaveRequest } from "./request";
import type { StagingLog } from "./staging-log";

/** A save is planned again when its file changes meanwhile, or when the server refuses the plan. */
const MOST_PLANS = 5;
const OTHERS_READ = 0o004;
/** Some servers refuse a name that starts with a dot. */
const NAME_PREFIXES = [".whelk-", "whelk-"];

/** These folders have refused a rename. A batch of new files would otherwise be sent twice. */
const foldersWithoutRename = new WeakMap<Sftp, Set<RemotePath>>();

/** A plan is a save that is ready but for the step that changes the file. */
interface Plan {
  /** Resolves with false when the file is as it was, and another plan is needed. */
  commit(): Promise<boolean>;
  /** A backup is out of date once the file's contents change. */
  hasBackup?: boolean;
}

/**
 * One save of one file. It writes a temporary file and renames that over the target. Where a rename is refused, or
 * might change more than the contents, it writes in place behind a backup, or a new file under its own name.
 */
export class Save {
  private readonly conflicts: Conflicts;
  private readonly withoutRename: Set<RemotePath>;
  private readonly commandsByPath = new Map<RemotePath, Promise<FileCommands | undefined>>();
  private readonly inPlaceAnswers = new Map<RemoteStat, Promise<boolean>>();
  /** These are the records that the save still has to clean up after. */
  private readonly records = new Set<StagingRecord>();
  /** This record's temporary file holds all of the new contents. */
  private staged: StagingRecord | undefined;
  private obstacle: Obstacle | undefined;
  private permissions: Permissions | undefined;
  private createMode: CreateMode = "create";
  private canRemove = true;
  private hasBackup = false;

  constructor(
    private readonly log: StagingLog,
    private readonly access: FileAccess,
    private readonly sftp: Sftp,
    private readonly request: SaveRequest,
  ) {
    this.conflicts = new Conflicts(sftp, request);
    this.withoutRename = foldersWithoutRename.get(sftp) ?? new Set();
    foldersWithoutRename.set(sftp, this.withoutRename);
  }

  async run(): Promise<void> {
    let failure: unknown;
    try {
      await this.planAndCommit(await this.sendContents());
    } catch (error) {
      failure = error;
      throw error;
    } finally {
      const release = (record: StagingRecord): Promise<void> =>
        this.log.release(this.access, record.id, {
          interrupted: wentUnanswered(failure),
          written: record === this.staged || hasCode(failure, "notFound"),
        });
      await Promise.all([...this.records].map(release));
    }
  }

  /** Writes the temporary file where it can, and resolves with the target once that may be written over. */
  private async sendContents(): Promise<Target> {
    const { sftp, request } = this;
    const [first] = await both(findTarget(sftp, request.path), this.checkCanRemove());
    const { path, stat } = first;
    this.permissions = request.permissions ?? (stat && { ...stat, mode: withoutGroupRights(stat.mode) });
    // A new upload gets the server's default permissions. Anything else is private until it has been given its own.
    if (stat || request.expected) this.createMode = "createPrivate";

    // An upload sends nothing before it is wanted. An edit is sent while the old contents come down for comparing.
    const settling = this.conflicts.settle(first);
    if (!request.expected) await settling;
    // What the plan will ask of the server is asked while the contents are on their way.
    if (stat) {
      this.commandsFor(path)
        .then((commands) => (commands ? undefined : this.canWriteInPlace(path, stat)))
        .catch(() => {});
    }
    const folder = parentPath(path);
    const worthStaging = stat || (this.canRemove && !this.withoutRename.has(folder));
    const [target] = await both(settling, this.stageIn(worthStaging ? [folder] : []));
    if (!this.staged) this.obstacle = "readOnlyFolder";
    return target;
  }

  /** A server that forbids removing says so even of a name that does not exist. It would keep every spare file. */
  private async checkCanRemove(): Promise<void> {
    const unused = joinPath(parentPath(this.request.path), `whelk-${this.log.newId()}`);
    await this.sftp.removeFile(unused).catch((error: unknown) => {
      ifRefused(error);
      this.canRemove = !hasCode(error, "permissionDenied");
    });
  }

  /** Writes the temporary file in the first of `folders` that takes one. */
  private async stageIn(folders: readonly RemotePath[]): Promise<void> {
    const { contents, resumeKey } = this.request;
    for (const start of folders.flatMap((folder) => NAME_PREFIXES.map((prefix) => joinPath(folder, prefix)))) {
      const kept = this.log.takeUp(this.access, resumeKey);
      const record = kept ?? this.log.add(this.access, start, resumeKey);
      this.records.add(record);
      // The earlier save may have begun a backup. It had not touched the file, or its record would not have been kept.
      if (kept) await this.sftp.removeFile(kept.backup).catch(ifRefused);
      const write = (kept && contents.resume) ?? contents.write;
      try {
        await write(this.sftp, record.temporary, this.createMode);
        this.staged = record;
        return;
      } catch (error) {
        ifRefused(error);
        if (hasCode(error, "notFound") && contents.hasBegun?.()) throw error;
      }
      const begun = await this.sftp.lstat(record.temporary).catch(ifRefused);
      if (begun) return this.stageWithDefaultMode(folders, begun);
      this.forget(record);
    }
  }

  /** ProFTPD makes the file and then refuses its mode, if it forbids chmod. Any other failure would only come again. */
  private async stageWithDefaultMode(folders: readonly RemotePath[], begun: RemoteStat): Promise<void> {
    if (this.createMode === "create" || begun.size > 0 || begun.mode === 0o600) throw new AppError("remoteFailure");
    if (!((this.permissions?.mode ?? 0) & OTHERS_READ)) await this.conflicts.ask("mayWidenAccess");
    this.createMode = "create";
    await this.stageIn(folders);
  }

  private async planAndCommit(first: Target): Promise<void> {
    const { sftp, request } = this;
    const lookAgain = async (): Promise<Target> => this.conflicts.settle(await findTarget(sftp, request.path));

    for (let target = first, plans = 0; plans < MOST_PLANS; plans++) {
      const planned = target;
      const plan = await (target.stat ? this.planReplacing(target.path, target.stat) : this.planCreating(target.path));
      // Creating replaces nothing, so a name that was free needs no second look.
      if (planned.nameTaken) target = await lookAgain();
      if (!sameOwnerAndMode(planned, target) || (plan.hasBackup && versionOf(planned) !== versionOf(target))) continue;

      throwIfAborted(request.signal);
      request.onCommit?.();
      try {
        if (await plan.commit()) return;
      } catch (error) {
        if (planned.stat || !hasCode(error, "alreadyExists")) throw error;
      }
      target = await lookAgain();
    }
    throw new AppError("sourceChanged");
  }

  private async planCreating(path: RemotePath): Promise<Plan> {
    const { sftp, staged } = this;
    if (!staged || this.obstacle) return { commit: () => this.writeUnderOwnName(path) };
    await this.restorePermissions(staged.temporary);
    return {
      commit: async () => {
        if (await isAllowed(sftp.rename(staged.temporary, path))) return this.forget(staged);
        // This fails when the cause is that the folder has been moved.
        await sftp.lstat(staged.temporary);
        this.obstacle = "unmovable";
        return false;
      },
    };
  }

  private async writeUnderOwnName(target: RemotePath): Promise<boolean> {
    const record = this.log.add(this.access, joinPath(parentPath(target), NAME_PREFIXES[0]!));
    this.records.add(record);
    try {
      await this.risking(record, { target, how: "incomplete" }, async () => {
        await this.request.contents.write(this.sftp, target, this.createMode, { ownName: true });
        await this.restorePermissions(target);
      });
    } catch (error) {
      // The file is somebody else's, and must not be cleaned up.
      if (hasCode(error, "alreadyExists")) this.forget(record);
      throw error;
    }
    this.withoutRename.add(parentPath(target));
    return this.forget(record);
  }

  /** Gives a file that is created again the permissions that it had. */
  private async restorePermissions(path: RemotePath): Promise<void> {
    const { sftp, permissions } = this;
    if (!permissions) return;
    const has = await sftp.lstat(path);
    const mode = (await setOwner(sftp, path, has, permissions))
      ? permissions.mode
      : withoutGroupRights(permissions.mode);
    if (!(await setMode(sftp, path, has.mode, mode))) await this.conflicts.ask("mayWidenAccess");
  }

  private async planReplacing(path: RemotePath, stat: RemoteStat): Promise<Plan> {
    const { sftp, staged } = this;
    if (!staged || this.obstacle) return this.offerInPlace(path, stat);
    // Else a power cut could leave neither the old contents nor the new. Some servers will not open a file twice.
    const flushing = this.request.contents.flush?.(sftp, staged.temporary).catch(ifRefused);
    const [plan] = await both(this.planRenameOrInPlace(staged, path, stat), Promise.resolve(flushing));
    return plan;
  }

  private async planRenameOrInPlace(staged: StagingRecord, path: RemotePath, stat: RemoteStat): Promise<Plan> {
    const { sftp } = this;
    const byRename = { commit: () => this.renameOver(staged, path) };
    const outcome = await copyAttributes(await this.commandsFor(path), path, staged.temporary);
    if (outcome === "copied") return byRename;
    if (outcome === "notCopied" && (await this.canWriteInPlace(path, stat)))
      return this.planInPlace(staged, path, stat);

    const has = await sftp.lstat(staged.temporary);
    if (outcome === "foreignOwner" || !(await setOwner(sftp, staged.temporary, has, stat))) {
      this.obstacle = "foreignOwner";
      return this.offerInPlace(path, stat);
    }
    // SFTP shows neither an ACL nor a hard link, and this rename would lose both.
    await this.conflicts.ask("mayWidenAccess");
    await setMode(sftp, staged.temporary, has.mode, stat.mode);
    return byRename;
  }

  /** Resolves with false when the old file will not move, as a bind-mounted one will not. */
  private async renameOver(staged: StagingRecord, target: RemotePath): Promise<boolean> {
    const { sftp } = this;
    const { temporary, backup } = staged;
    // A server may list posix-rename and then refuse it.
    if (sftp.canReplace && (await isAllowed(sftp.replace(temporary, target)))) return this.forget(staged);

    await this.risking(staged, { target, how: "movedAside" }, async () => {
      // NFS can fail a move that took effect.
      const moved = (await isAllowed(sftp.rename(target, backup))) || (await sftp.lstat(backup).catch(ifMissing));
      if (moved) await sftp.rename(temporary, target);
      else this.obstacle = "unmovable";
    });
    return !this.obstacle;
  }

  private async offerInPlace(path: RemotePath, stat: RemoteStat): Promise<Plan> {
    if (!(await this.canWriteInPlace(path, stat))) throw new AppError("permissionDenied");
    // /tmp comes last, since a restart may empty it.
    if (!this.staged) await this.stageIn([await this.sftp.realPath("."), "/tmp"]);
    if (!this.staged) throw new AppError("permissionDenied");
    if (this.obstacle) await this.conflicts.ask(this.obstacle);
    return this.planInPlace(this.staged, path, stat);
  }

  private canWriteInPlace(path: RemotePath, stat: RemoteStat): Promise<boolean> {
    const answer = this.inPlaceAnswers.get(stat) ?? canWriteInPlace(this.sftp, path, stat.mode);
    this.inPlaceAnswers.set(stat, answer);
    return answer;
  }

  private async planInPlace(staged: StagingRecord, target: RemotePath, { mode }: RemoteStat): Promise<Plan> {
    const { sftp, request } = this;
    const paths = { target, temporary: staged.temporary, backup: staged.backup };
    if (this.hasBackup) await sftp.removeFile(paths.backup);
    this.hasBackup = true;
    const commands = await this.commandsFor(target);
    const { overwrite, throughDevice } = await backUp(sftp, commands, paths, this.createMode, request);
    const write = (): Promise<void> => keepingMode(sftp, target, mode, overwrite);
    return {
      hasBackup: true,
      commit: () => this.risking(staged, { target, how: "overwritten", mode, throughDevice }, write).then(() => true),
    };
  }

  /** Runs the steps between which the file is not whole. Unless they all succeed, it is rolled back. */
  private async risking({ id }: StagingRecord, atRisk: FileAtRisk, steps: () => Promise<void>): Promise<void> {
    this.log.setAtRisk(id, atRisk);
    await steps();
    this.log.setAtRisk(id, undefined);
  }

  /** Drops a record that has left nothing on the server. */
  private forget(record: StagingRecord): true {
    this.records.delete(record);
    this.log.forget(record.id);
    return true;
  }

  private commandsFor(path: RemotePath): Promise<FileCommands | undefined> {
    if (!this.commandsByPath.has(path)) this.commandsByPath.set(path, this.access.commandsFor(path));
    return this.commandsByPath.get(path)!;
  }
}

function sameOwnerAndMode(a: Target, b: Target): boolean {
  return a.path === b.path && (["mode", "uid", "gid"] as const).every((field) => a.stat?.[field] === b.stat?.[field]);
}
