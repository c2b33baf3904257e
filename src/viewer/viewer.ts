import { createStore } from "zustand/vanilla";
import type { Lease, LeaseOptions } from "~/connections/lease";
import { AppError, hasCode, throwIfAborted } from "~/errors/app-error";
import { type Content, openContent, type Subject } from "./content";
import { type Job, JobQueue } from "./job-queue";
import { MOST_SELECTED_BYTES } from "./limits";
import { looksBinary } from "./line-text";
import { RowWindow } from "./row-window";
import { joinRows, readRows, type Row } from "./rows";
import type { Query } from "./search/pattern";
import { Search } from "./search/search";

/** A job is tried this often on one connection, since its channel may end, or its open file be rotated or go stale. */
const TRIES = 3;
const PASSING_FAILURES = ["connectionLost", "closed", "sftpEnded", "sourceChanged", "remoteFailure"] as const;

/** The rows from `from` up to `to` are selected. The user started at `anchor`. */
export interface Selection {
  anchor: Row;
  from: number;
  to: number;
}

interface ViewerState {
  /** This is undefined until there is something to show. */
  shown?: Exclude<Content, { kind: "text" }> | { kind: "text" | "binary"; window: RowWindow };
  /** This share of a compressed file has been unpacked on the device. */
  progress?: number;
  failure?: { error: unknown; retry: () => void };
  following: boolean;
  isJumping: boolean;
  search?: Search;
  isSearching: boolean;
  /** The lines around this match are shown in place of the search's results. */
  openMatch?: Row;
  selection?: Selection;
}

/** A viewer shows one file, or one command's output. It waits out a lost connection, and puts other failures in its state. */
export class Viewer {
  readonly state = createStore<ViewerState>(() => ({ following: false, isJumping: false, isSearching: false }));

  private readonly reading: JobQueue = new JobQueue((job, signal) => this.run(job, signal, this.reading));
  private readonly searching: JobQueue = new JobQueue((job, signal) => this.run(job, signal, this.searching));
  private readonly closed = new AbortController();
  private lease: Lease;
  private window?: RowWindow;
  private nextLook?: ReturnType<typeof setTimeout>;

  /** @param isInView Nothing is followed while this is false. */
  constructor(
    readonly subject: Subject,
    private readonly isInView: () => boolean,
    connect?: LeaseOptions["connect"],
  ) {
    this.lease = subject.access.hold({ purpose: "files", connect });
    void this.reading.add((signal) => this.open(signal));
  }

  showEarlier(): Promise<void> {
    return this.state.getState().failure ? Promise.resolve() : this.reading.add(this.addEarlier);
  }

  showLater(): Promise<void> {
    return this.state.getState().failure ? Promise.resolve() : this.reading.add(this.addLater);
  }

  /** Goes to a share of the text, from 0 for its start to 1 for its end. At the end it follows new lines. */
  jumpTo(fraction: number): Promise<void> {
    return this.jump(async (window, signal) => {
      const { source } = window;
      await source.refresh?.(signal);
      if (fraction < 1) return window.jumpTo(source.start + Math.floor((source.end - source.start) * fraction), signal);
      await window.jumpToEnd(signal);
      this.follow();
    });
  }

  /** Keeps the newest lines, or the newest matches, in view. */
  follow(): void {
    this.state.setState({ following: true, selection: undefined });
    this.lookLater();
  }

  pause(): void {
    clearTimeout(this.nextLook);
    this.state.setState({ following: false });
  }

  showAsText(): void {
    if (this.window) this.state.setState({ shown: { kind: "text", window: this.window } });
  }

  /** Shows only the lines that match. A query that asks for nothing shows all lines again. */
  async find(query?: Query): Promise<void> {
    this.stopSearching();
    const source = this.window?.source;
    const search = source && (query?.text || query?.problemsOnly) ? new Search(source, query) : undefined;
    this.state.setState({ search, openMatch: undefined, selection: undefined });
    await this.findEarlier();
  }

  async findEarlier(): Promise<void> {
    const { search, isSearching } = this.state.getState();
    if (!search || isSearching) return;
    this.state.setState({ isSearching: true });
    await this.searching.add(async (signal) => {
      this.state.setState({ isSearching: true });
      await this.window?.source.refresh?.(signal);
      await search.findEarlier(signal);
      throwIfAborted(signal);
      this.state.setState({ isSearching: false });
    });
  }

  stopSearching(): void {
    this.searching.cancel();
    this.state.setState({ isSearching: false });
  }

  /** Rejects with `sourceChanged` if the match was in text that has since been rotated away. */
  async showContext(match: Row): Promise<void> {
    if (match.offset < (this.window?.source.start ?? 0)) throw new AppError("sourceChanged");
    await this.jump(async (window, signal) => {
      await window.jumpTo(match.offset, signal);
      this.state.setState({ openMatch: match });
    });
  }

  showMatches(): void {
    this.pause();
    this.state.setState({ openMatch: undefined, selection: undefined });
  }

  /** The first row starts a selection, and each further one moves its other end. Without a row, the selection ends. */
  select(row?: Row): void {
    const { selection } = this.state.getState();
    const isOnlyRow = selection?.from === row?.offset && selection?.to === row?.end;
    if (!row || isOnlyRow) return this.state.setState({ selection: undefined });
    this.pause();
    const anchor = selection?.anchor ?? row;
    this.state.setState({
      selection: { anchor, from: Math.min(anchor.offset, row.offset), to: Math.max(anchor.end, row.end) },
    });
  }

  /** Resolves with undefined if the selection is past the limit. */
  async selectedText(): Promise<string | undefined> {
    const { selection, search, openMatch } = this.state.getState();
    if (!selection || !this.window) return "";
    const { from, to } = selection;
    const matches = openMatch ? undefined : search?.state.getState().matches;
    let rows = (matches ?? this.window.state.getState().rows).filter(({ offset }) => offset >= from && offset < to);
    if (!matches && (rows[0]?.offset !== from || (rows.at(-1)?.end ?? 0) < to)) {
      if (to - from > MOST_SELECTED_BYTES) return undefined;
      rows = await readRows(this.window.source, from, to, this.closed.signal);
    }
    const text = joinRows(rows);
    return text.length > MOST_SELECTED_BYTES ? undefined : text;
  }

  /** Connects if need be, and does again what has failed. */
  retry(): void {
    const { lease } = this;
    this.lease = this.subject.access.hold({ purpose: "files" });
    lease.release();
    const { failure } = this.state.getState();
    this.state.setState({ failure: undefined });
    failure?.retry();
  }

  close(): void {
    this.closed.abort();
    clearTimeout(this.nextLook);
    this.reading.cancel();
    this.searching.cancel();
    this.window?.source.close?.();
    this.lease.release();
  }

  private readonly addEarlier: Job = async (signal) => this.window?.addEarlier(signal);

  private readonly addLater: Job = async (signal) => this.window?.addLater(signal);

  private async open(signal: AbortSignal): Promise<void> {
    if (!this.window) {
      const content = await openContent(this.subject, (progress) => this.state.setState({ progress }), signal);
      throwIfAborted(signal);
      if (content.kind !== "text") return this.state.setState({ shown: content });
      this.window = new RowWindow(content.source);
    }
    const { window } = this;
    await window.source.refresh?.(signal);
    await window.jumpToEnd(signal);
    const isBinary = looksBinary(window.state.getState().rows);
    if (!isBinary) this.follow();
    this.state.setState({ shown: { kind: isBinary ? "binary" : "text", window } });
  }

  private async jump(move: (window: RowWindow, signal: AbortSignal) => Promise<void>): Promise<void> {
    const { window } = this;
    if (!window) return;
    this.pause();
    this.reading.cancel();
    this.state.setState({ isJumping: true, selection: undefined, failure: undefined });
    await this.reading.add(async (signal) => {
      await move(window, signal);
      this.state.setState({ isJumping: false });
    });
  }

  private lookLater(): void {
    clearTimeout(this.nextLook);
    const { window } = this;
    if (!window?.state.getState().canGrow || this.closed.signal.aborted || !this.state.getState().following) return;
    this.nextLook = setTimeout(() => void this.look(window).then(() => this.lookLater()), window.source.refreshMs);
  }

  private async look(window: RowWindow): Promise<void> {
    if (!this.isInView() || this.state.getState().failure) return;
    await this.reading.add(async (signal) => {
      try {
        await window.source.refresh?.(signal);
        await window.catchUp(signal, () => this.state.getState().following);
      } catch (error) {
        // A rotated log may have no successor until its next line is written.
        if (!hasCode(error, "notFound")) throw error;
      }
    });
    const { search, isSearching } = this.state.getState();
    if (search && !isSearching && !this.closed.signal.aborted) {
      await this.searching.add((signal) => search.findNewer(signal));
    }
  }

  private async run(job: Job, signal: AbortSignal, queue: JobQueue): Promise<void> {
    const { connection } = this.subject.access;
    for (let tries = 1; ; tries++) {
      const { ssh } = connection;
      try {
        await this.lease.whenOpen(signal, { throughFailure: true });
        return await job(signal);
      } catch (error) {
        if (signal.aborted) return;
        if (connection.ssh !== ssh) tries = 0;
        if (tries < TRIES && hasCode(error, ...PASSING_FAILURES)) continue;
        const idle = queue === this.searching ? { isSearching: false } : { isJumping: false };
        return this.state.setState({ ...idle, failure: { error, retry: () => void queue.add(job) } });
      }
    }
  }
}
