import { isArrow, type ToolbarKey } from "./toolbar-keys";

const ARROWS = ["left", "down", "up", "right"] as const;

/** Puts `arrows` side by side where the last arrow of `row` is. A row that already has them so keeps its order. */
function gatherArrows(row: ToolbarKey[], arrows: ToolbarKey[]): ToolbarKey[] {
  const last = row.findLastIndex(isArrow);
  const run = row.slice(row.findIndex(isArrow), last + 1);
  if (last < 0 || (run.length === arrows.length && run.every(isArrow))) return row;
  return row.flatMap((key, index) => (index === last ? arrows : isArrow(key) ? [] : key));
}

/**
 * Splits the chosen keys into the first that fit the row, and the others. Where the others are few, the last main keys
 * fill their row. One of the two sets has all of the arrows.
 */
export function splitKeys(keys: ToolbarKey[], room: number): Record<"main" | "other", ToolbarKey[]> {
  const arrows = ARROWS.filter((arrow) => keys.includes(arrow));
  const first = keys.slice(0, room);
  const rest = keys.length > room ? keys.slice(Math.min(room, keys.length - room)) : [];
  return {
    main: arrows.every((arrow) => first.includes(arrow)) ? gatherArrows(first, arrows) : first,
    other: gatherArrows(rest, arrows),
  };
}
