import fc from "fast-check";
import { expect, test } from "vitest";
import { DEFAULT_TOOLBAR_KEYS, isArrow, TOOLBAR_KEYS } from "./toolbar-keys";
import { splitKeys } from "./toolbar-layout";

test("any chosen toolbar keeps all of its keys, with the first ones in the row in their order", () => {
  const inOrder = (keys) => keys.filter((key) => !isArrow(key));
  fc.assert(
    fc.property(fc.shuffledSubarray(TOOLBAR_KEYS), fc.integer({ min: 5, max: 30 }), (keys, room) => {
      const { main, other } = splitKeys(keys, room);
      expect(new Set([...main, ...other])).toEqual(new Set(keys));
      expect(main.toSorted()).toEqual(keys.slice(0, room).toSorted());
      expect(inOrder(main)).toEqual(inOrder(keys.slice(0, room)));
      expect(new Set(other).size).toBe(other.length);
    }),
    { seed: 1 },
  );
});

test("at any width, the default toolbar shows Alt and all four arrows within one tap and no scroll", () => {
  for (let room = 6; room < 30; room++) {
    const { main, other } = splitKeys(DEFAULT_TOOLBAR_KEYS, room);
    const inSight = [main, other.slice(0, room)].join(";");
    expect(inSight).toContain("left,down,up,right");
    expect(inSight).toContain("alt");
  }
});

test("arrows that the user put side by side keep that order", () => {
  const keys = ["up", "down", "left", "right", "esc"];
  expect(splitKeys(keys, 6)).toEqual({ main: keys, other: [] });
});
