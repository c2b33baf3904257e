import { expect, it } from "vitest";
import { endsCleanly } from "./boundary";

it.each(["é", "你", "😀", "\x1b7", "\x1b(B", "\x1b[?1049h", "\x1b[2 q", "\x1b]0;title\x07", "\x1bP+q544e\x1b\\"])(
  "%j ends cleanly only when it is whole",
  (unit) => {
    const bytes = [...Buffer.from(unit)];
    const clean = bytes.map((_, index) => endsCleanly([0x61, ...bytes.slice(0, index + 1)]));
    expect(clean).toEqual(bytes.map((_, index) => index === bytes.length - 1));
  },
);
