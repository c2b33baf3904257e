import { expect, test } from "vitest";
import { MESSAGE_LENGTH, MOST_MESSAGES } from "~/sandbox/limits";
import { createBudget } from "./budget";

test.each([
  ["many small messages", "", MOST_MESSAGES, "flood"],
  ["a few large messages", "x".repeat(MESSAGE_LENGTH), 4, "flood"],
  ["too large a message", "x".repeat(MESSAGE_LENGTH + 1), 0, "tooLarge"],
  ["anything but text", { length: 1 }, 0, "badMessage"],
])("cuts off %s", (_, data, passed, code) => {
  const spend = createBudget();
  expect(Array.from({ length: passed + 1 }, () => spend(data))).toEqual([...Array(passed), code]);
});
