import { expect, test } from "vitest";
import { ArrowSlide } from "./arrow-slide";

function arrowsFor(...path) {
  const slide = new ArrowSlide({ x: 0, y: 0 });
  return path.flatMap(([x, y]) => slide.moveTo({ x, y })).join(" ");
}

test("an unsteady tap sends no arrow", () => {
  expect(arrowsFor([8, -12], [-15, 4])).toBe("");
});

test("a flick upward recalls one command, however it drifts", () => {
  expect(arrowsFor([3, -25], [30, -50], [60, -80])).toBe("up");
});

test("a sideways slide follows the finger there and back, and never changes the line", () => {
  expect(arrowsFor([-21, 0], [-45, -40], [-30, -90])).toBe("left left left right");
});
