import { createStore, type StoreApi } from "zustand/vanilla";
import type { Lease } from "~/connections/lease";
import type { RemotePath } from "~/ssh/sftp";
import type { Emitter } from "~/utils/emitter";
import { Batches, type RelocationKind } from "./batches";
import type { FileAccess, HostFiles } from "./file-access";
import { isHidden } from "./filter";
import type { ListedEntry, SortOrder } from "./listing";
import type { Places } from "./places";
import { type AskAboutExisting, planSteps } from "./relocate/plan";
import { sudoMayHelp } from "./sudo";

/** This is the folder in which the server starts. Only its listing tells its name. */
export const HOME = ".";

/** A problem is an operation that failed, with the way to try it again. */
interface Problem {
  operation: "open" | "create" | "rename" | "chmod" | "delete";
  path: RemotePath;
  error: unknown;
  retry: () => Promise<unknown>;
}

interface RelocationRequest {
  kind: RelocationKind;
  entries: readonly ListedEntry[];
}

interface BrowserState {
  folder: RemotePath;
  /** The browser acts as this account. */
  access: FileAccess;
  order: SortOrder;
  showHidden: boolean;
  /** This is undefined while the filter is closed. */
  filter?: string;
  /** These paths are ticked. This is undefined outside multi-select. */
  selection?: ReadonlySet<RemotePath>;
  problem?: Problem;
  /** These entries wait to be moved or copied, while the user browses to their destination. */
  pending?: readonly ListedEntry[];
}

/** A browser is one tab's place in its host's files. It outlives the pane that shows it. */
export class FileBrowser {
  /** This fires with a folder whose contents Whelk has changed. */
  readonly changed: Emitter<RemotePath>;
  /** This holds the first row that was in view when each folder was last shown. */
  readonly topRows = new Map<RemotePath, number>();
  readonly user: FileAccess;
  readonly root: FileAccess;
  readonly state: StoreApi<BrowserState>;
  readonly batches = new Batches();
  /** The tab's shell was in this folder when Files was last opened. */
  lastShellFolder: RemotePath | undefined;
  /** A launch has brought Files back into view, so its next opening is not one that the user asked for. */
  isRestoredInView = false;

  private rootLease: Lease | undefined;

  constructor(
    { changed, user, root }: HostFiles,
    readonly places: Places,
  ) {
    this.changed = changed;
    this.user = user;
    this.root = root;
    this.state = createStore<BrowserState>(() => ({
      folder: places.folders.start ?? HOME,
      access: this.user,
      order: "name",
      showHidden: false,
    }));
  }

  get access(): FileAccess {
    return this.state.getState().access;
  }

  open(folder: RemotePath, filter?: string): void {
    this.state.setState({ folder, filter, selection: undefined, problem: undefined });
  }

  set(view: Partial<Omit<BrowserState, "folder" | "access">>): void {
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

  chooseDestinationFor(entries: readonly ListedEntry[]): void {
    this.set({ pending: entries, selection: undefined, filter: undefined });
  }

  /** Deletes entries as `Batches.remove` does. */
  remove(entries: readonly ListedEntry[]): Promise<void> {
    this.set({ selection: undefined, problem: undefined });
    return this.batches.remove(this.access, entries);
  }

  /**
   * Moves or copies entries into `destination`. It rejects if it cannot begin, and later failures go to `batches`.
   * It resolves with the new paths if all went well, and otherwise with none.
   */
  async relocate(request: RelocationRequest, destination: RemotePath, ask: AskAboutExisting): Promise<RemotePath[]> {
    const { access } = this;
    const { kind, entries } = request;
    const steps = await planSteps(await access.sftp(), { entries, destination, isMove: kind === "move" }, ask);
    if (!steps) return [];
    this.places.noteVisit(destination);
    if (this.state.getState().pending === entries) this.set({ pending: undefined });
    return (await this.batches.relocate(access, kind, steps)) ? steps.map(({ to }) => to) : [];
  }
}
