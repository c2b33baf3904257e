import { createStore, type StoreApi } from "zustand/vanilla";
import type { Lease } from "~/connections/lease";
import { parentPath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import type { Emitter } from "~/utils/emitter";
import type { FileAccess, HostFiles } from "./file-access";
import { isHidden } from "./filter";
import type { ListedEntry, SortOrder } from "./listing";
import { removeAll, type RemovalProgress } from "./remove";
import { sudoMayHelp } from "./sudo";

/** The folder in which the server starts. Only its listing tells its name. */
export const HOME = ".";

/** An operation that failed, and the way to try it again. */
interface Problem {
  operation: "open" | "create" | "rename" | "chmod" | "delete";
  path: RemotePath;
  error: unknown;
  retry: () => Promise<unknown>;
}

export interface Deletion {
  id: number;
  entries: readonly ListedEntry[];
  progress: StoreApi<RemovalProgress>;
  cancel: () => void;
}

interface BrowserState {
  folder: RemotePath;
  /** Who the browser acts as. */
  access: FileAccess;
  order: SortOrder;
  showHidden: boolean;
  /** Undefined while the filter is closed. */
  filter?: string;
  /** The paths that are ticked. Undefined outside multi-select. */
  selection?: ReadonlySet<RemotePath>;
  problem?: Problem;
  deletions: readonly Deletion[];
}

/** A browser is one tab's place in its host's files. It outlives the pane that shows it. */
export class FileBrowser {
  /** Fires with a folder whose contents Whelk has changed. */
  readonly changed: Emitter<RemotePath>;
  /** The first row in view when each folder was last shown. */
  readonly topRows = new Map<RemotePath, number>();
  readonly user: FileAccess;
  readonly root: FileAccess;
  readonly state: StoreApi<BrowserState>;

  private lastDeletionId = 0;
  private rootLease: Lease | undefined;

  constructor({ changed, user, root }: HostFiles) {
    this.changed = changed;
    this.user = user;
    this.root = root;
    this.state = createStore<BrowserState>(() => ({
      folder: HOME,
      access: this.user,
      order: "name",
      showHidden: false,
      deletions: [],
    }));
  }

  get access(): FileAccess {
    return this.state.getState().access;
  }

  open(folder: RemotePath, filter?: string): void {
    this.state.setState({ folder, filter, selection: undefined, problem: undefined });
  }

  set(view: Partial<Pick<BrowserState, "order" | "showHidden" | "filter" | "selection" | "problem">>): void {
    this.state.setState(view);
  }

  toggleSelected(path: RemotePath): void {
    const selection = new Set(this.state.getState().selection);
    if (!selection.delete(path)) selection.add(path);
    this.set({ selection });
  }

  /** Makes sure that a name which the user has just given is not hidden from them. */
  reveal(name: RemotePath): void {
    if (isHidden(name)) this.set({ showHidden: true });
  }

  /**
   * Runs an operation that a form asks for. A failure that sudo may cure becomes the browser's `problem`, whose retry
   * runs as whoever the browser acts as by then. Any other rejects, for the form to show.
   */
  async perform(
    operation: Problem["operation"],
    path: RemotePath,
    run: (access: FileAccess) => Promise<void>,
  ): Promise<void> {
    const retry = (): Promise<void> => run(this.access).catch(report);
    const report = (error: unknown) => this.set({ problem: { operation, path, error, retry } });
    const { access } = this;
    this.set({ problem: undefined });
    await run(access).catch((error: unknown) => {
      if (!sudoMayHelp(access, error)) throw error;
      report(error);
    });
  }

  /** Rejects as `openAsRoot` does. */
  async actAsRoot(password?: string): Promise<void> {
    await this.root.unlock(password);
    this.rootLease ??= this.root.hold({ purpose: "files", connect: "never" });
    this.state.setState({ access: this.root, problem: undefined });
  }

  leaveRoot(): void {
    this.state.setState({ access: this.user, problem: undefined });
    this.rootLease?.release();
    this.rootLease = undefined;
  }

  /** Deletes entries with all that is inside them. Resolves when done or cancelled, and rejects as `removeAll` does. */
  async remove(entries: readonly ListedEntry[]): Promise<void> {
    const { access } = this;
    const id = ++this.lastDeletionId;
    const progress = createStore<RemovalProgress>(() => ({ removed: 0, found: entries.length }));
    const stop = new AbortController();
    const cancel = () => {
      stop.abort();
      this.state.setState(({ deletions }) => ({ deletions: deletions.filter((other) => other.id !== id) }));
    };
    this.state.setState(({ deletions }) => ({
      deletions: [...deletions, { id, entries, progress, cancel }],
      selection: undefined,
      problem: undefined,
    }));

    const lease = access.hold({ purpose: "job", connect: "never" });
    try {
      await removeAll(await access.sftp(), entries, progress.setState, stop.signal);
    } finally {
      lease.release();
      cancel();
      for (const folder of new Set(entries.map(({ path }) => parentPath(path)))) access.folderChanged(folder);
    }
  }
}
