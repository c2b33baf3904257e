import type { Point } from "./grid";
import { post } from "./post";
import type { Scrollback } from "./scrollback";
import type { Scroller } from "./scroller";

const LONG_PRESS_MS = 450;
/** How far a finger can wander and still be pressing. */
const SLOP = 8;

type Gesture =
  | { kind: "none" | "scroll" | "select" }
  | { kind: "press"; at: Point }
  | { kind: "pinch"; spread: number; fontSize: number };

function distance(a: Point, b: Point): number {
  return Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
}

/** iOS reuses a Touch object as its finger moves. */
function fingers(event: TouchEvent): Point[] {
  return Array.from(event.touches, ({ clientX, clientY }) => ({ clientX, clientY }));
}

/** Recognises taps, drags, long presses and pinches, none of which xterm.js handles. */
export function attachTouch(scrollback: Scrollback, scroller: Scroller): void {
  const { term } = scrollback.live;
  let gesture: Gesture = { kind: "none" };
  let pressTimer: number | undefined;

  function become(next: Gesture) {
    clearTimeout(pressTimer);
    if (gesture.kind === "select") scrollback.surface.selection.release();
    gesture = next;
  }

  function tap(point: Point) {
    const { selection, tapLink, term: shown } = scrollback.surface;
    if (selection.active) return selection.act("clear");
    if (tapLink(point)) return;
    term.focus();
    post({ type: "tapped" });
    if (shown.modes.mouseTrackingMode === "none") return;
    for (const type of ["mousedown", "mouseup"]) {
      term.element?.dispatchEvent(new MouseEvent(type, { ...point, bubbles: true }));
    }
  }

  function start(event: TouchEvent) {
    const [first, second] = fingers(event);
    if (!first) return;
    if (second) return become({ kind: "pinch", spread: distance(first, second), fontSize: term.options.fontSize! });
    if (scrollback.surface.selection.grabHandle(event.target, first)) return become({ kind: "select" });
    if (scroller.grab(first, event.timeStamp)) return become({ kind: "scroll" });
    become({ kind: "press", at: first });
    pressTimer = window.setTimeout(() => {
      become({ kind: "select" });
      scrollback.surface.selection.selectWord(first);
    }, LONG_PRESS_MS);
  }

  function move(event: TouchEvent) {
    const [first, second] = fingers(event);
    if (!first) return;
    if (gesture.kind === "press" && distance(first, gesture.at) > SLOP) become({ kind: "scroll" });
    if (gesture.kind === "scroll") scroller.drag(first, event.timeStamp);
    if (gesture.kind === "select") scrollback.surface.selection.dragTo(first);
    if (gesture.kind === "pinch" && second) {
      const fontSize = Math.round((gesture.fontSize * distance(first, second)) / Math.max(gesture.spread, 1));
      if (fontSize !== term.options.fontSize) post({ type: "pinched", fontSize });
    }
  }

  function end(event: TouchEvent) {
    if (gesture.kind === "press") tap(gesture.at);
    if (gesture.kind === "scroll") scroller.release(event.timeStamp);
    become({ kind: "none" });
  }

  function listen(type: `touch${"start" | "move" | "end" | "cancel"}`, listener: (event: TouchEvent) => void) {
    const claim = (event: TouchEvent) => {
      // Otherwise the browser follows with mouse events, its own selection and a context menu.
      if (event.cancelable) event.preventDefault();
      listener(event);
    };
    document.body.addEventListener(type, claim, { passive: false });
  }

  listen("touchstart", start);
  listen("touchmove", move);
  listen("touchend", end);
  listen("touchcancel", () => become({ kind: "none" }));
  term.onKey(() => scroller.stop());
}
