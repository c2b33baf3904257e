import pLimit, { type LimitFunction } from "p-limit";
import { AppError, throwIfAborted } from "~/errors/app-error";
import { joinPath, pathNames } from "~/ssh/remote-path";
import type { RemoteStat, Sftp } from "~/ssh/sftp";
import { listEntries } from "../listing";
import { both, ifRefused } from "../refusals";
import { type Copy, type CopyOptions, ENTRIES_AT_ONCE, type EntryFailure } from "./copies";

/** A server that shows a symlink as the folder that it leads to can show a tree without end. */
const MOST_DEPTH = 128;
/** Files of this size are copied one at a time, and their progress is asked for. */
const LARGE_FILE_BYTES = 1024 * 1024;
/** Each smaller file holds two handles while it is copied, and macOS gives a server 256. */
const FILES_AT_ONCE = 120;
const ASK_SIZE_EVERY_MS = 1000;

type TreeEntry = Copy & RemoteStat;
/** A tree lists its entries by depth. */
type Tree = TreeEntry[][];

/** All the copies of a batch share these limits. */
type Turns = Record<"any" | "withHandles" | "large", LimitFunction>;

/** This class copies one entry with SFTP alone. It keeps modes, times and symlinks, and owners where it may. */
class TreeCopy {
  failure: EntryFailure | undefined;
  tree: Tree = [];

  constructor(
    private readonly sftp: Sftp,
    private readonly copy: Copy,
    private readonly turns: Turns,
    private readonly signal: AbortSignal,
  ) {}

  async list(): Promise<Tree> {
    const tree: Tree = [];
    let level: TreeEntry[] = [];
    await this.forEach([this.copy], async (top) => level.push({ ...top, ...(await this.sftp.lstat(top.from)) }));
    while (level.length > 0) {
      tree.push(level);
      const below: TreeEntry[] = [];
      await this.forEach(level.filter(isFolder), async ({ from, to }) => {
        if (pathNames(from).length > MOST_DEPTH) throw new AppError("folderTooLarge");
        for (const child of await this.turns.withHandles(() => listEntries(this.sftp, from, this.signal))) {
          below.push({ ...child, from: joinPath(from, child.name), to: joinPath(to, child.name) });
        }
      });
      level = below;
    }
    return tree;
  }

  async write(onBytes: (added: number) => void): Promise<void> {
    for (const level of this.tree) await this.forEach(level, (entry) => this.create(entry, onBytes));
    await this.forEach(this.tree.flat().filter(isFile), (entry) => this.copyAttributes(entry));
  }

  async finish(isMove: boolean): Promise<void> {
    if (isMove) await this.requireUnchanged();
    // A folder gets its mode and time last, since filling it needs the one and changes the other.
    for (const level of [...this.tree].reverse()) {
      await this.forEach(level.filter(isFolder), (entry) => this.copyAttributes(entry));
    }
  }

  private async create(entry: TreeEntry, onBytes: (added: number) => void): Promise<void> {
    const { sftp } = this;
    const { kind, from, to } = entry;
    if (kind === "special") throw new AppError("notRegularFile");
    if (kind === "symlink") return sftp.makeSymlink(to, await sftp.readLink(from));
    if (kind === "directory") {
      await sftp.makeDirectory(to, 0o700);
      // The server's umask may have taken the owner's rights too.
      return sftp.chmod(to, 0o700).catch(ifRefused);
    }
    await this.turns[isLarge(entry) ? "large" : "withHandles"](
      async () => this.failure ?? this.copyFile(entry, onBytes),
    );
  }

  private async copyFile(entry: TreeEntry, onBytes: (added: number) => void): Promise<void> {
    const { sftp, signal } = this;
    const { from, to, size, mode } = entry;
    let counted = 0;
    function count(bytes: number): void {
      const added = Math.max(Math.min(bytes, size) - counted, 0);
      counted += added;
      onBytes(added);
    }
    const askSize = (): void =>
      void sftp.stat(to).then(
        (stat) => count(stat.size),
        () => {},
      );
    // A server answers nothing else while it copies by itself.
    const timer = isLarge(entry) && !sftp.canCopyOnServer ? setInterval(askSize, ASK_SIZE_EVERY_MS) : undefined;
    await sftp
      .copyOnServer(from, to, mode & 0o004 ? "create" : "createPrivate", signal)
      .finally(() => clearInterval(timer));
    count(size);
  }

  private async copyAttributes({ to, uid, gid, mode, modifiedAt }: TreeEntry): Promise<void> {
    const { sftp } = this;
    await both(sftp.chown(to, uid, gid).catch(ifRefused), sftp.setModifiedAt(to, modifiedAt).catch(ifRefused));
    // With another owner, setuid and setgid would lend that owner's rights to whoever runs the file.
    const made = mode & 0o6000 ? await sftp.stat(to) : undefined;
    await sftp.chmod(to, made?.uid === uid && made.gid === gid ? mode : mode & ~0o6000).catch(ifRefused);
  }

  private async requireUnchanged(): Promise<void> {
    const version = ({ from, size, modifiedAt }: TreeEntry): string => `${size} ${modifiedAt} ${from}`;
    const copied = new Set(this.tree.flat().map(version));
    const changed = (await this.list()).flat().findLast((entry) => !copied.has(version(entry)));
    if (changed) this.failure ??= { path: changed.from, error: new AppError("sourceChanged") };
  }

  /** Starts nothing after the first failure, and waits for all that is in flight. */
  private async forEach<Entry extends Copy>(
    entries: readonly Entry[],
    work: (entry: Entry) => Promise<unknown>,
  ): Promise<void> {
    await this.turns.any.map(entries, async (entry) => {
      try {
        throwIfAborted(this.signal);
        if (!this.failure) await work(entry);
      } catch (error) {
        this.failure ??= { path: entry.from, error };
      }
    });
  }
}

/**
 * Copies where no commands run. The bytes pass through the device only if the server lacks copy-data. The result holds
 * undefined for each copy that is whole. The caller removes what a failure leaves.
 */
export async function copyBySftp(
  sftp: Sftp,
  copies: readonly Copy[],
  options: CopyOptions,
): Promise<Map<Copy, EntryFailure | undefined>> {
  const turns = { any: pLimit(ENTRIES_AT_ONCE), withHandles: pLimit(FILES_AT_ONCE), large: pLimit(1) };
  const jobs = copies.map((copy) => new TreeCopy(sftp, copy, turns, options.signal));
  await Promise.all(jobs.map(async (job) => (job.tree = await job.list())));

  const files = jobs.flatMap(({ tree }) => tree.flat()).filter(isFile);
  const bytesTotal = files.reduce((sum, { size }) => sum + size, 0);
  let bytesDone = 0;
  await Promise.all(jobs.map((job) => job.write((added) => options.onProgress((bytesDone += added), bytesTotal))));
  // The sources are compared last, since the first may change while the others are being copied.
  await Promise.all(jobs.map((job) => job.finish(options.isMove)));
  return new Map(copies.map((copy, index) => [copy, jobs[index]!.failure]));
}

function isFolder({ kind }: RemoteStat): boolean {
  return kind === "directory";
}

function isFile({ kind }: RemoteStat): boolean {
  return kind === "file";
}

function isLarge({ size }: RemoteStat): boolean {
  return size >= LARGE_FILE_BYTES;
}
