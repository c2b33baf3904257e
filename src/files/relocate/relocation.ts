import pLimit from "p-limit";
import { AppError, hasCode, throwIfAborted } from "~/errors/app-error";
import { isWithin, joinPath, parentPath } from "~/ssh/remote-path";
import type { RemoteEntry, RemotePath, Sftp } from "~/ssh/sftp";
import type { FileCommands } from "../commands";
import type { FileAccess } from "../file-access";
import { listEntries } from "../listing";
import { both, ifMissing, wentUnanswered } from "../refusals";
import { RemovalError } from "../remove";
import { type Copy, type CopyOptions, ENTRIES_AT_ONCE, type EntryFailure } from "./copies";
import { copyByCommand } from "./copy-by-command";
import { copyBySftp } from "./copy-by-sftp";
import type { Step } from "./plan";
import { removeTree, renameOver, requireReplaceable, temporaryPathBeside } from "./replace";

/** One command copies this many entries. Their paths have to fit into its environment. */
const COPIES_PER_COMMAND = 250;

export interface RelocationProgress {
  /** These count entries. The total grows when a folder is merged into another. */
  done: number;
  total: number;
  /** This describes the entries that are being copied at the moment. */
  copying?: { entries: number; bytesDone: number; bytesTotal: number };
}

/** Carrying out `step` tries it again. */
export interface FailedStep extends EntryFailure {
  step: Step;
}

interface RelocationOptions {
  isMove: boolean;
  onProgress(progress: RelocationProgress): void;
  signal: AbortSignal;
}

/**
 * A relocation moves or copies entries. Each arrives whole or not at all, since a copy is made under a temporary name.
 * One that fails does not stop the rest. A move is a rename where that works, and otherwise removes its source last.
 */
export class Relocation {
  private readonly failures: FailedStep[] = [];
  private readonly toCopy: Step[] = [];
  private readonly inTurn = pLimit(ENTRIES_AT_ONCE);
  private done = 0;
  private total = 0;

  constructor(
    private readonly access: FileAccess,
    private readonly sftp: Sftp,
    private readonly options: RelocationOptions,
  ) {}

  /** Resolves with the steps that failed. Those that were cancelled are not among them. */
  async run(steps: readonly Step[]): Promise<FailedStep[]> {
    const mergedByDepth: Step[][] = [];
    for (let level = steps; level.length > 0;) {
      const contents = new Map<Step, Step[]>();
      this.total += level.length;
      await this.forEach(level, (step) => this.begin(step, contents));
      mergedByDepth.unshift([...contents.keys()]);
      level = [...contents.values()].flat();
    }

    const commands = await this.findCommands();
    while (this.toCopy.length > 0 && !this.options.signal.aborted) {
      await this.copyRound(this.toCopy.splice(0, commands ? COPIES_PER_COMMAND : ENTRIES_AT_ONCE), commands);
    }
    for (const merged of mergedByDepth) await this.forEach(merged, (step) => this.finishMerge(step));
    return this.failures;
  }

  /** Renames the entry, or sets it aside for copying. A folder that is to be merged gives its `contents` instead. */
  private async begin(step: Step, contents: Map<Step, Step[]>): Promise<void> {
    const { sftp, options } = this;
    const [source, target] = await both(sftp.lstat(step.from).catch(ifMissing), sftp.lstat(step.to).catch(ifMissing));
    if (!source && target && step.mayBeDone) return this.advance();
    if (!source) throw new AppError("notFound");
    if (target) await requireReplaceable(sftp, step, source, target);
    if (target?.kind === "directory") {
      const stepOf = ({ name, kind }: RemoteEntry): Step => {
        return { from: joinPath(step.from, name), to: joinPath(step.to, name), kind, mayReplace: true };
      };
      return void contents.set(step, (await listEntries(sftp, step.from, options.signal)).map(stepOf));
    }

    const settled = { ...step, mayReplace: target !== undefined };
    if (!options.isMove) return void this.toCopy.push(settled);
    try {
      await this.giveName(step.from, settled);
      this.advance();
    } catch (error) {
      // SFTP has no status for another file system. The engine takes the bare failure for a full disk if little is free.
      if (!hasCode(error, "remoteFailure", "remoteDiskFull")) throw error;
      this.toCopy.push(settled);
    }
  }

  /** A failure here is met again, and reported, by the copies themselves. */
  private async findCommands(): Promise<FileCommands | undefined> {
    const [first] = this.toCopy;
    if (!first) return undefined;
    const probes = [first.from, first.to].map((path) =>
      this.access.commandsFor(parentPath(path)).catch(() => undefined),
    );
    const [atSource, atDestination] = await Promise.all(probes);
    return atSource && atDestination;
  }

  private async copyRound(steps: readonly Step[], commands: FileCommands | undefined): Promise<void> {
    const copies = new Map(steps.map((step) => [step, { from: step.from, to: temporaryPathBeside(step.to) }]));
    const outcomes = await this.copyAll([...copies.values()], commands);
    await Promise.all(
      Array.from(copies, ([step, copy]) =>
        this.inTurn(async () => {
          const failure = outcomes.get(copy) ?? (await this.commit(step, copy.to).catch(failureAt(step.from)));
          if (!failure) return this.finishCopy(step);
          this.fail(step, failure);
          await this.discard(copy.to);
        }),
      ),
    );
  }

  private async copyAll(copies: Copy[], commands?: FileCommands): Promise<Map<Copy, EntryFailure | undefined>> {
    const { done, total } = this;
    const options: CopyOptions = {
      ...this.options,
      onProgress: (bytesDone, bytesTotal) =>
        this.options.onProgress({ done, total, copying: { entries: copies.length, bytesDone, bytesTotal } }),
    };
    if (!commands) return copyBySftp(this.sftp, copies, options);
    try {
      const outcomes = await copyByCommand(commands, copies, options);
      const rest = copies.filter((copy) => !outcomes.has(copy));
      await Promise.all(rest.map(({ to }) => this.discard(to)));
      return new Map([...outcomes, ...(await copyBySftp(this.sftp, rest, options))]);
    } catch (error) {
      return new Map(copies.map((copy) => [copy, { path: copy.from, error }]));
    }
  }

  /** Gives a whole copy its name. On a server that allows no renaming, it is made again under that name. */
  private async commit(step: Step, temporary: RemotePath): Promise<EntryFailure | undefined> {
    throwIfAborted(this.options.signal);
    try {
      await this.giveName(temporary, step);
      return undefined;
    } catch (error) {
      const mayCopyAgain = !this.options.isMove && !step.mayReplace;
      if (!mayCopyAgain || !hasCode(error, "permissionDenied", "remoteFailure")) throw error;
    }
    await this.discard(temporary);
    // Only what this copy makes may be removed after a failure.
    if (await this.sftp.lstat(step.to).catch(ifMissing)) throw new AppError("alreadyExists");
    const failure = (await this.copyAll([step])).get(step);
    if (failure && !hasCode(failure.error, "alreadyExists")) await this.discard(step.to);
    return failure;
  }

  private giveName(path: RemotePath, { to, mayReplace }: Step): Promise<void> {
    return mayReplace ? renameOver(this.sftp, path, to) : this.sftp.rename(path, to);
  }

  /** Cancel no longer applies here, since it would leave half of the source. */
  private async finishCopy(step: Step): Promise<void> {
    const failure = this.options.isMove && (await removeTree(this.sftp, step.from).catch(failureAt(step.from)));
    // The next attempt finds this one's copy in its way.
    if (failure) this.fail({ ...step, mayReplace: true }, failure);
    else this.advance();
  }

  private async finishMerge(step: Step): Promise<void> {
    const inside = this.failures.filter((failure) => isWithin(step.from, failure.step.from));
    if (this.options.isMove && inside.length === 0) await this.sftp.removeDirectory(step.from);
    // Moving the folder again takes what is left in it, and then the folder itself.
    if (this.options.isMove) for (const failure of inside) failure.step = step;
    this.advance();
  }

  /** What a lost connection leaves is removed when the connection is back. */
  private async discard(path: RemotePath): Promise<void> {
    try {
      await removeTree(await this.access.sftp(), path);
    } catch (thrown) {
      if (!wentUnanswered(failureAt(path)(thrown).error)) return;
      const unsubscribe = this.access.opened.subscribe(() => {
        unsubscribe();
        void this.discard(path);
      });
    }
  }

  private async forEach(steps: readonly Step[], work: (step: Step) => Promise<void>): Promise<void> {
    await this.inTurn.map(steps, async (step) => {
      const failure = !this.options.signal.aborted && (await work(step).catch(failureAt(step.from)));
      if (failure) this.fail(step, failure);
    });
  }

  private fail(step: Step, failure: EntryFailure): void {
    if (hasCode(failure.error, "cancelled")) return;
    this.failures.push({ ...failure, step: { ...step, mayBeDone: wentUnanswered(failure.error) } });
    this.advance();
  }

  private advance(): void {
    this.options.onProgress({ done: ++this.done, total: this.total });
  }
}

function failureAt(path: RemotePath): (error: unknown) => EntryFailure {
  return (error) => (error instanceof RemovalError ? { path: error.path, error: error.cause } : { path, error });
}
