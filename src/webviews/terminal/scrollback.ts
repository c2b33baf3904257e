import type { Look } from "~/terminal/look";
import type { HistoryCommand } from "~/terminal/protocol";
import type { Point } from "./grid";
import { applyLook } from "./look";
import { post } from "./post";
import { createSurface, type Surface } from "./surface";

/** A full-screen program can exit by itself, so after a pause of this length in scrolling the server is asked again. */
const PROGRAM_ANSWER_MS = 3000;
/** This clears the screen and the scrollback, hides the cursor, and makes SO switch to line drawing as tmux expects. */
const PREPARE = "\x1b[m\x0f\x1b[H\x1b[2J\x1b[3J\x1b[?25l\x1b)0";
/** Colours carry on into the next line, and scrolling fills a new row with them, so each row's end is erased. */
const END_LINE = "\x1b7\x1b[m\x1b[K\x1b8\r\n";

/**
 * This class scrolls and searches the lines that have left the screen. Those are usually in the live surface. Inside tmux
 * they are fetched, and shown on a second surface in place of the live one until the user returns to the end or types.
 */
export class Scrollback {
  /** This is the surface that the user sees. */
  surface: Surface;

  private history: Surface | undefined;
  private look: Look | undefined;
  private isRemote = false;
  private lastRequestId = 0;
  /** Only answers to this request are taken. */
  private requestId: number | undefined;
  /** This counts the lines that were scrolled while the answer was awaited. */
  private pendingLines = 0;
  /** While this is true, the app says that the last request failed. */
  private hasFailed = false;
  private query = "";
  private programUntil = 0;
  /** A drag that has been answered, or has left the history, does not ask again. */
  private askedDrag: Point | undefined;

  constructor(
    readonly live: Surface,
    private readonly sendArrows: (lines: number) => void,
  ) {
    this.surface = live;
    live.term.onResize(({ cols, rows }) => this.history?.term.resize(cols, rows));
  }

  /** Tells whether a drag should be sent as arrow keys, because the program on screen keeps no scrollback. */
  get needsArrows(): boolean {
    if (this.isRemote) return this.surface === this.live && performance.now() < this.programUntil;
    return this.live.term.buffer.active.type === "alternate" && this.live.modes.alternateScroll;
  }

  /** Tells whether scrolling by a number of lines with the sign of `direction` would do anything. */
  canScroll(direction: number): boolean {
    const { viewportY, baseY } = this.surface.term.buffer.active;
    return this.isWaiting || viewportY !== (direction < 0 ? 0 : baseY);
  }

  setLook(look: Look): void {
    this.look = look;
    for (const surface of [this.live, this.history]) if (surface) applyLook(surface.term, look);
  }

  /** Negative lines are older. `drag` is where the finger landed, and is the same object for the whole of a drag. */
  scroll(lines: number, drag?: Point): void {
    if (lines === 0) return;
    if (drag && this.needsArrows) return this.scrollProgram(lines);
    if (!this.isRemote || this.surface !== this.live) {
      this.surface.term.scrollLines(lines);
      this.askedDrag = drag;
      return this.closeIfAtEnd();
    }
    if (!this.isWaiting && (drag ? drag !== this.askedDrag : lines < 0)) this.request(drag);
    if (this.isWaiting) this.pendingLines += lines;
  }

  search(query: string, toward: "older" | "newer"): void {
    this.query = query;
    if (!query || !this.isRemote || this.surface !== this.live) this.surface.search(query, toward);
    else if (!this.isWaiting) this.request();
    this.closeIfAtEnd();
  }

  /** Shows the live screen, as any input must. That input may also end the program that was on screen. */
  scrollToEnd(): void {
    this.programUntil = 0;
    this.close();
    this.live.term.scrollToBottom();
  }

  receive(command: HistoryCommand): void {
    if (command.type === "historySource") {
      this.isRemote = command.isRemote;
      this.programUntil = 0;
      return this.close();
    }
    if (command.id !== this.requestId) return;
    if (command.type === "history") return this.show(command.id, command.text);
    if (command.reason === "program") {
      this.scrollProgram(this.pendingLines);
      return this.close();
    }
    if (this.surface !== this.live) return;
    this.requestId = undefined;
    this.hasFailed = true;
    if (this.query) this.live.search(this.query, "older");
  }

  private get isWaiting(): boolean {
    return this.requestId !== undefined && this.surface === this.live;
  }

  private scrollProgram(lines: number): void {
    this.programUntil = performance.now() + PROGRAM_ANSWER_MS;
    this.sendArrows(lines);
  }

  private request(drag?: Point): void {
    const { term, grid } = this.live;
    const cell = drag && grid.cellAt(drag) - term.buffer.active.viewportY * term.cols;
    const draggedAt = cell === undefined ? undefined : { column: cell % term.cols, row: Math.floor(cell / term.cols) };
    this.askedDrag = drag;
    this.pendingLines = 0;
    this.requestId = ++this.lastRequestId;
    post({ type: "historyWanted", id: this.requestId, request: { lines: term.options.scrollback!, draggedAt } });
  }

  private show(id: number, text: string): void {
    const history = (this.history ??= this.createHistory());
    const { term } = history;
    // A longer text ends in the same lines as the one that it replaces, so the view keeps its distance from the end.
    // The user may scroll until the parser reaches the text, so that distance is measured only then.
    let linesFromEnd = 0;
    const measuring = term.parser.registerCsiHandler({ final: "H" }, () => {
      linesFromEnd = term.buffer.active.baseY - term.buffer.active.viewportY;
      return false;
    });
    term.write(PREPARE + text.replaceAll("\n", END_LINE), () => {
      measuring.dispose();
      if (id !== this.requestId) return;
      const isNew = this.surface !== history;
      term.scrollToLine(term.buffer.active.baseY - (isNew ? -this.pendingLines : linesFromEnd));
      this.surface.search("", "older");
      this.setSurface(history);
      if (this.query) history.search(this.query, "older");
      this.closeIfAtEnd();
      if (isNew && this.surface === history) post({ type: "historyShown" });
    });
  }

  private createHistory(): Surface {
    const history = createSurface("history");
    // The keyboard stays with the live surface.
    history.term.textarea!.hidden = true;
    if (this.look) applyLook(history.term, this.look);
    history.term.resize(this.live.term.cols, this.live.term.rows);
    return history;
  }

  private closeIfAtEnd(): void {
    if (this.surface !== this.live && !this.canScroll(1) && !this.query && !this.surface.selection.active) this.close();
  }

  private close(): void {
    if (this.requestId === undefined && !this.hasFailed) return;
    this.hasFailed = false;
    this.requestId = undefined;
    this.setSurface(this.live);
    this.history?.search("", "older");
    this.history?.term.write(PREPARE);
    post({ type: "historyClosed" });
  }

  private setSurface(surface: Surface): void {
    this.surface = surface;
    document.body.classList.toggle("in-history", surface !== this.live);
  }
}
