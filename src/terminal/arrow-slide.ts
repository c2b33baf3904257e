import type { KeyName } from "./keys";

interface Point {
  x: number;
  y: number;
}

/** A finger that strays less than this many points is still tapping a key. */
const SLOP = 20;
/** A sideways slide sends one arrow for each of these distances. */
const COLUMN = 12;
/** This is long enough that a flick upward recalls one command and no more. */
const ROW = 64;

/** This class turns the path of one finger into arrow keys. It keeps to the axis along which the finger set out. */
export class ArrowSlide {
  private axis: "x" | "y" | undefined;

  constructor(private origin: Point) {}

  startsAt({ x, y }: Point): boolean {
    return Math.max(Math.abs(x - this.origin.x), Math.abs(y - this.origin.y)) >= SLOP;
  }

  /** Returns the arrows to send now that the finger is at `point`. */
  moveTo(point: Point): KeyName[] {
    if (this.axis) return this.advance(point, this.axis, this.axis === "x" ? COLUMN : ROW);
    if (!this.startsAt(point)) return [];
    this.axis = Math.abs(point.x - this.origin.x) > Math.abs(point.y - this.origin.y) ? "x" : "y";
    return [...this.advance(point, this.axis, SLOP, 1), ...this.moveTo(point)];
  }

  private advance(point: Point, axis: "x" | "y", step: number, most = Infinity): KeyName[] {
    const distance = point[axis] - this.origin[axis];
    const count = Math.min(Math.floor(Math.abs(distance) / step), most);
    this.origin = { ...this.origin, [axis]: this.origin[axis] + Math.sign(distance) * count * step };
    const [back, forward] = axis === "x" ? (["left", "right"] as const) : (["up", "down"] as const);
    return Array<KeyName>(count).fill(distance < 0 ? back : forward);
  }
}
