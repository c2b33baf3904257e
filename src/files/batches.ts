import { createStore, type StoreApi } from "zustand/vanilla";
import { parentPath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import type { FileAccess } from "./file-access";
import type { ListedEntry } from "./listing";
import type { Step } from "./relocate/plan";
import { type FailedStep, Relocation, type RelocationProgress } from "./relocate/relocation";
import { removeAll } from "./remove";

const REPORT_EVERY_MS = 100;

export type RelocationKind = "move" | "copy";

export interface RunningBatch {
  id: number;
  kind: RelocationKind | "delete";
  paths: readonly RemotePath[];
  progress: StoreApi<RelocationProgress>;
  cancel: () => void;
}

export interface FailedBatch {
  id: number;
  kind: RelocationKind;
  /** The batch ran as this account. */
  access: FileAccess;
  failures: readonly FailedStep[];
}

type Work<Result> = (onProgress: (progress: RelocationProgress) => void, signal: AbortSignal) => Promise<Result>;

/** This class runs a browser's deletes, moves and copies, and keeps what failed until it is retried or dismissed. */
export class Batches {
  readonly state = createStore<{ running: readonly RunningBatch[]; failed: readonly FailedBatch[] }>(() => ({
    running: [],
    failed: [],
  }));

  private lastId = 0;

  /** Deletes entries with all that is inside them. Resolves when done or cancelled, and rejects as `removeAll` does. */
  remove(access: FileAccess, entries: readonly ListedEntry[]): Promise<void> {
    const paths = entries.map(({ path }) => path);
    return this.run(access, { kind: "delete", paths }, paths, async (onProgress, signal) =>
      removeAll(
        await access.sftp(),
        entries,
        ({ removed, found }) => onProgress({ done: removed, total: found }),
        signal,
      ),
    );
  }

  /** Resolves with whether every step was carried out. It never rejects. */
  relocate(access: FileAccess, kind: RelocationKind, steps: readonly Step[]): Promise<boolean> {
    const paths = steps.map(({ from }) => from);
    const changed = [...paths, ...steps.map(({ to }) => to)];
    return this.run(access, { kind, paths }, changed, async (onProgress, signal) => {
      const failures = await access.sftp().then(
        (sftp) => new Relocation(access, sftp, { isMove: kind === "move", onProgress, signal }).run(steps),
        (error: unknown) => steps.map((step) => ({ step, path: step.from, error })),
      );
      const batch = { id: ++this.lastId, kind, access, failures };
      if (failures.length > 0) this.state.setState(({ failed }) => ({ failed: [...failed, batch] }));
      return failures.length === 0 && !signal.aborted;
    });
  }

  /** Tries all that failed of a batch again, with the answers that were given for it. */
  retry(batch: FailedBatch, access: FileAccess): Promise<boolean> {
    this.dismiss(batch);
    return this.relocate(access, batch.kind, [...new Set(batch.failures.map(({ step }) => step))]);
  }

  dismiss(batch: FailedBatch): void {
    this.state.setState(({ failed }) => ({ failed: failed.filter((other) => other !== batch) }));
  }

  /** A batch that is cancelled leaves the list at once, and cleans up out of sight. */
  private async run<Result>(
    access: FileAccess,
    { kind, paths }: Pick<RunningBatch, "kind" | "paths">,
    changed: readonly RemotePath[],
    work: Work<Result>,
  ): Promise<Result> {
    const id = ++this.lastId;
    const progress = createStore<RelocationProgress>(() => ({ done: 0, total: paths.length }));
    const stop = new AbortController();
    const cancel = (): void => {
      stop.abort();
      this.state.setState(({ running }) => ({ running: running.filter((other) => other.id !== id) }));
    };
    this.state.setState(({ running }) => ({ running: [...running, { id, kind, paths, progress, cancel }] }));

    let reportedAt = 0;
    function report(now: RelocationProgress): void {
      if (Date.now() - reportedAt < REPORT_EVERY_MS) return;
      reportedAt = Date.now();
      progress.setState(now, true);
    }

    const lease = access.hold({ purpose: "job", connect: "never" });
    try {
      return await work(report, stop.signal);
    } finally {
      lease.release();
      cancel();
      for (const folder of new Set(changed.map(parentPath))) access.folderChanged(folder);
    }
  }
}
