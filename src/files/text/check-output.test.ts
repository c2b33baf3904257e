import { expect, test } from "vitest";
import { findLineNumber, readableOutput } from "./check-output";

test("output is shown without colours, control characters or a long middle", () => {
  expect(readableOutput("\x1b[1;31merror\x1b[0m:\tä\u202e\x07\r\n\n")).toBe("error:\tä");
  expect(readableOutput(`first${"x".repeat(60_000)}last`)).toMatch(/^firstx{3995}\n…\nx{3996}last$/);
});

test.each([
  ['unexpected ";" in /etc/nginx/app.conf:12', 12],
  ["/etc/app.conf: line 3: Bad configuration option", 3],
  ["/etc/app.conf line 4: no argument", 4],
  ['File "app.conf", line 5', 5],
  ["app.conf is included by /etc/other-app.conf:7", undefined],
  ["app.conf:0: empty", undefined],
])("%j names line %s", (output, line) => {
  expect(findLineNumber(output, "app.conf")).toBe(line);
});
