import type { Terminal } from "@xterm/xterm";
import type { Point } from "./grid";
import type { Scrollback } from "./scrollback";

/** Programs move three to five lines for each wheel report. */
const ROWS_PER_REPORT = 3;
/** A fling keeps this much of its speed each millisecond. Speeds are in points a millisecond. */
const FRICTION = 0.997;
const FLING_SPEED = 0.3;
const REST_SPEED = 0.05;
/** A fling takes the finger's speed over this long before it lifted. */
const RECENT_MS = 100;
/** After a pause of this length, a wheel or a trackpad starts a new drag. */
const WHEEL_PAUSE_MS = 300;

/** xterm.js encodes a wheel event as a report or an arrow key, in whatever form the program asked for. */
export function turnWheel(term: Terminal, steps: number, at?: Point): void {
  const wheel = { ...at, deltaY: Math.sign(steps), deltaMode: WheelEvent.DOM_DELTA_LINE };
  for (let step = 0; step < Math.abs(steps); step++) term.element?.dispatchEvent(new WheelEvent("wheel", wheel));
}

/** Turns a finger's travel into wheel reports, arrow keys or scrolled history, whichever the running program expects. */
export class Scroller {
  private origin: Point = { clientX: 0, clientY: 0 };
  private trail: { y: number; time: number }[] = [];
  private remainder = 0;
  private frame: number | null = null;
  private wheelTurnedAt = -Infinity;

  constructor(private readonly scrollback: Scrollback) {
    addEventListener("wheel", (event) => this.takeWheel(event), { capture: true, passive: false });
  }

  /** Returns true if the finger landed on a fling, and so stopped it. */
  grab({ clientX, clientY }: Point, time: number): boolean {
    this.origin = { clientX, clientY };
    this.trail = [{ y: clientY, time }];
    this.remainder = 0;
    return this.stop();
  }

  drag({ clientY }: Point, time: number): void {
    this.scroll((this.trail.at(-1)?.y ?? clientY) - clientY);
    this.trail = [...this.trail.filter((sample) => time - sample.time < RECENT_MS), { y: clientY, time }];
  }

  release(time: number): void {
    const first = this.trail.find((sample) => time - sample.time < RECENT_MS);
    const last = this.trail.at(-1);
    if (!first || !last || first.time === last.time) return;
    const speed = (first.y - last.y) / (time - first.time);
    if (Math.abs(speed) > FLING_SPEED) this.coast(speed, performance.now(), this.target());
  }

  stop(): boolean {
    if (this.frame === null) return false;
    cancelAnimationFrame(this.frame);
    this.frame = null;
    return true;
  }

  /** On the alternate screen xterm.js would send arrow keys, also where those reach a shell inside tmux. */
  private takeWheel(event: WheelEvent): void {
    const { live } = this.scrollback;
    // The events of `turnWheel` do not bubble.
    if (!event.bubbles || this.target() === "mouse" || live.term.buffer.active.type === "normal") return;
    event.preventDefault();
    event.stopPropagation();
    if (event.timeStamp - this.wheelTurnedAt > WHEEL_PAUSE_MS) this.grab(event, event.timeStamp);
    this.wheelTurnedAt = event.timeStamp;
    this.scroll(event.deltaY * (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : live.grid.rowHeight));
  }

  private target(): "mouse" | "arrows" | "history" {
    const { surface, needsArrows } = this.scrollback;
    if (!["none", "x10"].includes(surface.term.modes.mouseTrackingMode)) return "mouse";
    return needsArrows ? "arrows" : "history";
  }

  private coast(speed: number, since: number, target: string): void {
    this.frame = requestAnimationFrame(() => {
      this.frame = null;
      if (Math.abs(speed) < REST_SPEED || this.target() !== target) return;
      const now = performance.now();
      const slower = speed * FRICTION ** (now - since);
      this.scroll((slower - speed) / Math.log(FRICTION));
      if (target !== "history" || this.scrollback.canScroll(speed)) this.coast(slower, now, target);
    });
  }

  private scroll(distance: number): void {
    const target = this.target();
    const { term, grid } = this.scrollback.live;
    const stride = grid.rowHeight * (target === "mouse" ? ROWS_PER_REPORT : 1);
    if (stride === 0) return;
    const steps = Math.trunc((this.remainder + distance) / stride);
    this.remainder += distance - steps * stride;
    if (target === "mouse") turnWheel(term, steps, this.origin);
    else this.scrollback.scroll(steps, this.origin);
  }
}
