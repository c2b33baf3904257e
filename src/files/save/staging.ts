import { joinPath } from "~/ssh/remote-path";
import type { RemotePath, Sftp } from "~/ssh/sftp";
import type { Collection } from "~/store/collection";
import type { StagingRecord } from "~/store/staging-folders";
import { both, ifMissing, isAllowed } from "../refusals";

export function stagedPaths(folder: RemotePath): { fresh: RemotePath; backup: RemotePath } {
  return { fresh: joinPath(folder, "new"), backup: joinPath(folder, "old") };
}

const keepsModes = new WeakSet<Sftp>();

/**
 * A private folder for a file's new contents and the backup of its old ones. A bare temporary file would not do: it
 * starts out readable, and whoever opens it before a chmod sees all that is written later.
 */
export class Staging {
  readonly fresh: RemotePath;
  readonly backup: RemotePath;

  constructor(
    private readonly records: Collection<StagingRecord>,
    readonly record: StagingRecord,
  ) {
    ({ fresh: this.fresh, backup: this.backup } = stagedPaths(record.folder));
  }

  async create(sftp: Sftp): Promise<void> {
    const { folder } = this.record;
    this.records.put(this.record);
    const making = sftp.makeDirectory(folder, 0o700);
    if (keepsModes.has(sftp)) return making;

    // The two share a round trip, unless the look overtakes the making.
    const [, early] = await both(making, sftp.lstat(folder).catch(ifMissing));
    // Some servers ignore the mode of a new folder. One that refuses a chmod too has no modes to hide anything by.
    const { mode } = early ?? (await sftp.lstat(folder));
    if (mode & 0o077) await isAllowed(sftp.chmod(folder, mode & ~0o077));
    else keepsModes.add(sftp);
  }

  /** Runs the steps between which `target` is not whole. Unless they all succeed, it is rolled back. */
  async risking(target: RemotePath, how: "movedAside" | "overwritten", steps: () => Promise<void>): Promise<void> {
    this.records.put({ ...this.record, atRisk: { target, how } });
    await steps();
    this.records.put(this.record);
  }
}
