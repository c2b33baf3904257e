import { expect, test } from "vitest";
import { readMessage } from "~/sandbox/messages";
import { runtime } from "./runtime";

/** Runs one command, and resolves with the Worker's message as the app reads it. */
function outcomeOf(command) {
  return new Promise((resolve) => {
    const postMessage = (data) => resolve(readMessage(data));
    const scope = { postMessage, setTimeout, setInterval, clearTimeout, clearInterval, addEventListener() {} };
    const run = runtime(scope as never, { command: "Run", mostMessages: 10, detailLength: 100 });
    run((whelk) => whelk["addCommand"]("Run", command));
  });
}

const circular = { self: undefined };
circular.self = circular;

test.each([
  ["text", "text"],
  [42, "42"],
  [0, "0"],
  [NaN, "NaN"],
  [2n ** 64n, "18446744073709551616"],
  [false, "false"],
  [{ load: 1 }, '{\n  "load": 1\n}'],
  [["a"], '[\n  "a"\n]'],
  [new Error("No disks"), "Error: No disks"],
  [circular, expect.stringContaining("circular")],
  [null, undefined],
  [() => {}, undefined],
  [Symbol(), undefined],
])("a command that returns %o has not failed", async (value, result) => {
  expect(await outcomeOf(async () => value)).toEqual({ type: "done", commands: ["Run"], result });
});
