import { createStore } from "zustand/vanilla";
import { throwIfAborted } from "~/errors/app-error";
import { isWithinPage, readRowsAround, readRowsBefore, readRowsFrom, type Row } from "./rows";
import type { Ending, Source } from "./sources/source";

const MOST_ROWS = 1600;
/** A full window sheds more than a page. FlashList keeps its place only if the number of its rows changes. */
const KEPT_ROWS = 1200;

interface WindowState {
  rows: readonly Row[];
  /** Each jump has a new `id`. The list then starts afresh at the row that holds `offset`, or else at its end. */
  jump: { id: number; offset?: number };
  /** These describe the source as it was when the rows last changed. */
  start: number;
  end: number;
  ending?: Ending;
  canGrow: boolean;
}

/** This class holds the rows around the place that is being looked at, and no others. Its calls must not overlap. */
export class RowWindow {
  readonly state = createStore<WindowState>(() => ({ rows: [], jump: { id: 0 }, start: 0, end: 0, canGrow: false }));

  constructor(readonly source: Source) {}

  private get rows(): readonly Row[] {
    return this.state.getState().rows;
  }

  async jumpToEnd(signal: AbortSignal): Promise<void> {
    this.show(await readRowsBefore(this.source, this.source.end, signal), signal, {});
  }

  async jumpTo(wanted: number, signal: AbortSignal): Promise<void> {
    const offset = Math.max(this.source.start, Math.min(wanted, this.source.end - 1));
    this.show(await readRowsAround(this.source, offset, signal), signal, { offset });
  }

  async addEarlier(signal: AbortSignal): Promise<void> {
    const to = this.rows[0]?.offset ?? 0;
    if (to <= this.source.start) return;
    const rows = [...(await readRowsBefore(this.source, to, signal)), ...this.rows];
    this.show(rows.length > MOST_ROWS ? rows.slice(0, KEPT_ROWS) : rows, signal);
  }

  async addLater(signal: AbortSignal): Promise<void> {
    this.show(await this.withNextPage(signal), signal);
  }

  /** Moves on to the source's end. Lines that would only have flown past are not read, until the user scrolls back. */
  async catchUp(signal: AbortSignal, isStillWanted: () => boolean): Promise<void> {
    const { source } = this;
    const { start, end } = source;
    const rows = isWithinPage(source, this.nextOffset()) ? await this.withNextPage(signal) : [];
    const isAtEnd = start === end || (rows.at(-1)?.end ?? start) >= end;
    const newest = isAtEnd ? rows : await readRowsBefore(source, source.end, signal);
    // Lines that arrive after a pause must not replace those that the user has begun to read.
    if (isStillWanted()) this.show(newest, signal);
  }

  private async withNextPage(signal: AbortSignal): Promise<readonly Row[]> {
    const { rows, source } = this;
    const from = this.nextOffset();
    if (from === source.end || rows.at(-1)?.end === source.end) return rows;
    const all = [...rows.filter(({ offset }) => offset < from), ...(await readRowsFrom(source, from, signal))];
    return all.length > MOST_ROWS ? all.slice(-KEPT_ROWS) : all;
  }

  /** An unfinished last row is read again. */
  private nextOffset(): number {
    const last = this.rows.at(-1);
    return Math.max(this.source.start, (last?.endsWith === "nothing" ? last.offset : last?.end) ?? 0);
  }

  private show(rows: readonly Row[], signal: AbortSignal, jumpedTo?: { offset?: number }): void {
    throwIfAborted(signal);
    const { start, end, ending, refreshMs } = this.source;
    const before = this.state.getState();
    if (!jumpedTo && rows === before.rows && end === before.end && ending === before.ending) return;
    const jump = jumpedTo ? { ...jumpedTo, id: before.jump.id + 1 } : before.jump;
    this.state.setState({ rows, jump, start, end, ending, canGrow: refreshMs !== undefined });
  }
}
