import { AppError, hasCode } from "~/errors/app-error";
import { joinPath, parentPath } from "~/ssh/remote-path";
import type { CreateMode, RemotePath, RemoteStat } from "~/ssh/sftp";
import type { FileAtRisk, StagingRecord } from "~/store/staging-records";
import { ifRefused, wentUnanswered } from "../refusals";
import { type Permissions, setMode, setOwner, withoutGroupRights } from "./attributes";
import type { SaveContext } from "./context";

const OTHERS_READ = 0o004;
/** Some servers refuse a name that starts with a dot. */
const NAME_PREFIXES = [".whelk-", "whelk-"] as const;

/** This class makes the files that one save needs on the server, and has them cleaned up afterwards. */
export class Staging {
  /** This record's temporary file holds all of the new contents. */
  file: StagingRecord | undefined;
  createMode: CreateMode;

  /** The file is given these if it has to be created again. */
  private readonly permissions: Permissions | undefined;
  /** These are the records that the save still has to clean up after. */
  private readonly records = new Set<StagingRecord>();

  constructor(
    private readonly context: SaveContext,
    existing: RemoteStat | undefined,
  ) {
    const { permissions, expected } = context.request;
    this.permissions = permissions ?? (existing && { ...existing, mode: withoutGroupRights(existing.mode) });
    // A new upload gets the server's default permissions. Anything else is private until it has been given its own.
    this.createMode = existing || expected ? "createPrivate" : "create";
  }

  /** Writes the temporary file in the first of `folders` that takes one. If none does, `file` stays undefined. */
  async writeIn(folders: readonly RemotePath[]): Promise<void> {
    const { log, access, sftp, request } = this.context;
    const { contents, resumeKey } = request;
    for (const start of folders.flatMap((folder) => NAME_PREFIXES.map((prefix) => joinPath(folder, prefix)))) {
      const kept = log.takeUp(access, resumeKey);
      const record = kept ?? log.add(access, start, resumeKey);
      this.records.add(record);
      // The earlier save may have begun a backup. It had not touched the file, or its record would not have been kept.
      if (kept) await sftp.removeFile(kept.backup).catch(ifRefused);
      const write = (kept && contents.resume) ?? contents.write;
      try {
        await write(sftp, record.temporary, this.createMode);
        this.file = record;
        return;
      } catch (error) {
        ifRefused(error);
        if (hasCode(error, "notFound") && contents.hasBegun?.()) throw error;
      }
      const begun = await sftp.lstat(record.temporary).catch(ifRefused);
      if (begun) return this.writeWithDefaultMode(folders, begun);
      this.forget(record);
    }
  }

  /** Gives a record for a file that is about to be written under its own name. */
  recordFor(target: RemotePath): StagingRecord {
    const record = this.context.log.add(this.context.access, joinPath(parentPath(target), NAME_PREFIXES[0]));
    this.records.add(record);
    return record;
  }

  /** Gives a file that is created again the permissions that it had. */
  async restorePermissions(path: RemotePath): Promise<void> {
    const { sftp, conflicts } = this.context;
    const { permissions } = this;
    if (!permissions) return;
    const has = await sftp.lstat(path);
    const hasOwner = await setOwner(sftp, path, has, permissions);
    const mode = hasOwner ? permissions.mode : withoutGroupRights(permissions.mode);
    if (!(await setMode(sftp, path, has.mode, mode))) await conflicts.ask("mayWidenAccess");
  }

  /** Runs the steps between which the file is not whole. Unless they all succeed, it is rolled back. */
  async risking<Result>({ id }: StagingRecord, atRisk: FileAtRisk, steps: () => Promise<Result>): Promise<Result> {
    this.context.log.setAtRisk(id, atRisk);
    const result = await steps();
    this.context.log.setAtRisk(id, undefined);
    return result;
  }

  /** Drops a record that has left nothing on the server. */
  forget(record: StagingRecord): void {
    this.records.delete(record);
    this.context.log.forget(record.id);
  }

  /** Rolls back if need be, and removes what is left. `failure` is what ended the save, if anything did. */
  async release(failure: unknown): Promise<void> {
    const { log, access } = this.context;
    const releaseOne = (record: StagingRecord): Promise<void> =>
      log.release(access, record.id, {
        interrupted: wentUnanswered(failure),
        written: record === this.file || hasCode(failure, "notFound"),
      });
    await Promise.all([...this.records].map(releaseOne));
  }

  /** ProFTPD makes the file and then refuses its mode, if it forbids chmod. Any other failure would only come again. */
  private async writeWithDefaultMode(folders: readonly RemotePath[], begun: RemoteStat): Promise<void> {
    if (this.createMode === "create" || begun.size > 0 || begun.mode === 0o600) throw new AppError("remoteFailure");
    if (!((this.permissions?.mode ?? 0) & OTHERS_READ)) await this.context.conflicts.ask("mayWidenAccess");
    this.createMode = "create";
    await this.writeIn(folders);
  }
}
