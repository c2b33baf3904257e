import type { Terminal } from "@xterm/xterm";
import type { Grid, Point, Span } from "./grid";
import { post } from "./post";

const HANDLE_WIDTH = 20;
const EDGE_SCROLL_MS = 60;

function createHandle(): HTMLElement {
  return document.body.appendChild(Object.assign(document.createElement("div"), { className: "handle", hidden: true }));
}

/** Selection by touch: a long press takes a word, and two handles move its ends. xterm.js holds the selection itself. */
export class TouchSelection {
  active = false;

  private readonly handles = { start: createHandle(), end: createHandle() };
  /** `anchor` stays selected, and `offset` leads from the finger to the cell that it moves. */
  private drag: { anchor: Span; offset: { x: number; y: number } } | null = null;
  private edgeTimer: number | undefined;
  private reported = "null";

  constructor(
    private readonly term: Terminal,
    private readonly grid: Grid,
  ) {
    term.onSelectionChange(() => this.show());
    term.onRender(() => this.show());
  }

  selectWord(point: Point): void {
    const anchor = this.grid.wordAt(this.grid.cellAt(point));
    this.drag = { anchor, offset: { x: 0, y: 0 } };
    this.select(anchor);
  }

  /** Starts a drag if `target` is one of the handles. */
  grabHandle(target: EventTarget | null, { clientX, clientY }: Point): boolean {
    const span = this.span();
    if (!span || (target !== this.handles.start && target !== this.handles.end)) return false;
    const [moving, fixed] = target === this.handles.start ? [span.start, span.end - 1] : [span.end - 1, span.start];
    const box = this.grid.boxOf(moving);
    this.drag = {
      anchor: { start: fixed, end: fixed + 1 },
      offset: { x: box.left + box.width / 2 - clientX, y: box.top + box.height / 2 - clientY },
    };
    this.show();
    return true;
  }

  /** Held against the top or bottom edge, it keeps scrolling. */
  dragTo(finger: Point): void {
    clearTimeout(this.edgeTimer);
    if (!this.drag) return;
    const { anchor, offset } = this.drag;
    const cell = this.grid.cellAt({ clientX: finger.clientX + offset.x, clientY: finger.clientY + offset.y });
    this.select({ start: Math.min(anchor.start, cell), end: Math.max(anchor.end, cell + 1) });

    const margin = this.grid.rowHeight;
    const rows = finger.clientY < margin ? -1 : finger.clientY > innerHeight - margin ? 1 : 0;
    if (rows === 0) return;
    this.edgeTimer = window.setTimeout(() => {
      this.term.scrollLines(rows);
      this.dragTo(finger);
    }, EDGE_SCROLL_MS);
  }

  release(): void {
    clearTimeout(this.edgeTimer);
    this.drag = null;
    this.show();
  }

  act(action: "copy" | "share" | "all" | "clear"): void {
    const { baseY, cursorY, type, length } = this.term.buffer.active;
    const usedRows = type === "alternate" ? length : baseY + cursorY + 1;
    if (action === "all") return this.select({ start: 0, end: usedRows * this.term.cols });
    if (action !== "clear") post({ type: action, text: this.term.getSelection() });
    this.term.clearSelection();
  }

  private select({ start, end }: Span): void {
    const { cols } = this.term;
    this.term.select(start % cols, Math.floor(start / cols), end - start);
    this.active = true;
    this.show();
  }

  private span(): Span | null {
    const range = this.term.getSelectionPosition();
    const { cols } = this.term;
    return range ? { start: range.start.y * cols + range.start.x, end: range.end.y * cols + range.end.x } : null;
  }

  private show(): void {
    if (!this.active) return;
    const span = this.span();
    this.active = span !== null;
    this.handles.start.hidden = this.handles.end.hidden = !span;

    let bounds = null;
    if (span) {
      const [first, last] = [this.grid.boxOf(span.start), this.grid.boxOf(span.end - 1)];
      this.place(this.handles.start, first.left, first.bottom, first.left > HANDLE_WIDTH);
      this.place(this.handles.end, last.right, last.bottom, last.right > innerWidth - HANDLE_WIDTH);
      if (!this.drag) bounds = { top: first.top, bottom: last.bottom + HANDLE_WIDTH, pageHeight: innerHeight };
    }
    if (JSON.stringify(bounds) === this.reported) return;
    this.reported = JSON.stringify(bounds);
    post({ type: "selected", bounds });
  }

  private place(handle: HTMLElement, x: number, y: number, leansLeft: boolean): void {
    handle.style.left = `${x}px`;
    handle.style.top = `${y}px`;
    handle.classList.toggle("leans-left", leansLeft);
  }
}
