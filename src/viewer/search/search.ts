import { createStore } from "zustand/vanilla";
import { hasCode, throwIfAborted } from "~/errors/app-error";
import { takingTurns } from "~/utils/taking-turns";
import { MOST_MATCHES } from "../limits";
import { levelOf, toLineText } from "../line-text";
import { NEWLINE, type Row } from "../rows";
import type { ServerText, Source } from "../sources/source";
import { type Pattern, type Query, toPattern } from "./pattern";
import { type Hit, HITS_PER_SCAN, LONG_LINE_BYTES, type Scan, scanByReading, scanWithGrep } from "./scanners";

/** Reading this much is quicker than starting a command. */
const SHORT_RANGE_BYTES = 64 * 1024;
/** Steps start small, so that the newest matches show soon, and grow fourfold up to a size that still shows progress. */
const READING_STEPS = { first: 128 * 1024, most: 2 * 1024 * 1024 };
const GREP_STEPS = { first: 16 * 1024 * 1024, most: 512 * 1024 * 1024 };

interface SearchState {
  /** These are in the order of the text. */
  matches: readonly Row[];
  /** This share of the text has been searched, from its end. */
  fraction: number;
}

/** All matches from `position` on are known. The next scan has to see up to `seeTo`, to have whole lines. */
interface Cursor {
  position: number;
  seeTo: number;
}

/** A search works from the end of a source towards its start, since the newest lines matter most. */
export class Search {
  readonly state = createStore<SearchState>(() => ({ matches: [], fraction: 0 }));
  readonly pattern: Pattern;

  private searched?: { cursor: Cursor; end: number };
  /** This is null once the server is known not to help. */
  private server?: ServerText | null;
  private wasCutShort = false;

  constructor(
    private readonly source: Source,
    readonly query: Query,
  ) {
    this.pattern = toPattern(query);
  }

  /** The source has dropped text that a search would otherwise cover. */
  get missesEarlierText(): boolean {
    return this.wasCutShort || this.source.gap === "dropped";
  }

  /** Goes on towards the start, until it has a few hundred more matches. After a failure it takes up where it was. */
  async findEarlier(signal: AbortSignal): Promise<void> {
    const { source, state } = this;
    const { end } = source;
    const searched = (this.searched ??= { cursor: { position: end, seeTo: end }, end });
    await this.walk(searched.cursor, 0, signal, (found, cursor) => {
      searched.cursor = cursor;
      const fraction = (searched.end - cursor.position) / (searched.end - source.start);
      state.setState(({ matches }) => ({ matches: [...found, ...matches], fraction }));
    });
    // A rotation has taken away the rest of the file that was being searched.
    if (searched.cursor.position < source.start) this.wasCutShort = true;
    if (searched.cursor.position <= source.start) state.setState({ fraction: 1 });
  }

  /** Searches what the source has gained. If that has too many matches, they replace the older ones. */
  async findNewer(signal: AbortSignal): Promise<void> {
    const { searched, source, state } = this;
    const { end } = source;
    if (!searched || searched.end === end) return;

    // The last line may have been unfinished.
    const floor = Math.max(searched.end - LONG_LINE_BYTES, searched.cursor.position, source.start);
    let newer: Row[] = [];
    let reached = { position: end, seeTo: end };
    await this.walk(reached, floor, signal, (found, cursor) => {
      newer = [...found, ...newer];
      reached = cursor;
    });

    const adjoins = reached.position <= floor;
    const all = adjoins ? [...state.getState().matches.filter(({ offset }) => offset < floor), ...newer] : newer;
    const matches = all.slice(-MOST_MATCHES);
    if (!adjoins) searched.cursor = reached;
    else if (matches.length < all.length) searched.cursor = { position: matches[0]!.offset, seeTo: matches[0]!.offset };
    searched.end = end;
    const { position } = searched.cursor;
    state.setState({ matches, fraction: position > source.start ? (end - position) / (end - source.start) : 1 });
  }

  private async walk(
    { position, seeTo }: Cursor,
    floor: number,
    signal: AbortSignal,
    onStep: (found: Row[], cursor: Cursor) => void,
  ): Promise<void> {
    const { source } = this;
    const lowest = (): number => Math.max(floor, source.start);
    const giveWay = takingTurns();

    for (let count = 0, step = 0; position > lowest() && count < HITS_PER_SCAN; step++) {
      const server = position - lowest() > SHORT_RANGE_BYTES ? await this.findServer() : null;
      const { first, most } = server ? GREP_STEPS : READING_STEPS;
      const from = Math.max(lowest(), server?.isSequential ? 0 : position - Math.min(first * 4 ** step, most));
      const scan = await this.scan(server, Math.max(source.start, from - LONG_LINE_BYTES), seeTo, signal);
      throwIfAborted(signal);
      if (!scan) continue;

      const { hits, stoppedAt = from } = scan;
      const reached = Math.min(Math.max(from, stoppedAt), position);
      const found = hits
        .filter(({ offset }) => offset >= reached && offset < position)
        .map(toRow)
        .filter(({ level }) => level !== undefined || !this.query.problemsOnly);
      position = reached;
      seeTo = stoppedAt > from ? stoppedAt : Math.min(from + LONG_LINE_BYTES, seeTo);
      count += found.length;
      onStep(found, { position, seeTo });
      await giveWay();
    }
  }

  private async findServer(): Promise<ServerText | null> {
    if (this.server === undefined) this.server = (await this.source.onServer?.()) ?? null;
    return this.server;
  }

  /** Resolves with undefined if grep has just turned out not to work. */
  private async scan(
    server: ServerText | null,
    from: number,
    to: number,
    signal: AbortSignal,
  ): Promise<Scan | undefined> {
    const request = { source: this.source, pattern: this.pattern, from, to, signal };
    if (!server) return scanByReading(request);
    try {
      return await scanWithGrep(server, request);
    } catch (error) {
      if (!hasCode(error, "remoteFailure", "shellRefused", "noChannel")) throw error;
      this.server = null;
      return undefined;
    }
  }
}

function toRow({ offset, bytes, lineStart }: Hit): Row {
  const newline = bytes.indexOf(NEWLINE);
  const line = toLineText(newline < 0 ? bytes : bytes.subarray(0, newline));
  // An excerpt may start and end in the middle of a character.
  const text = lineStart ? `…${line.replace(/^\ufffd{1,3}|\ufffd$/g, "")}…` : line;
  const level = levelOf(lineStart ? `${toLineText(lineStart)} ${text}` : text);
  return { offset, end: offset + 1, text, level, endsWith: "newline" };
}
