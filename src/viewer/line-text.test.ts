import { expect, test } from "vitest";
import { levelOf, toLineText } from "./line-text";

test.each([
  ["\x1b[1;31mred\x1b[0m\x1b[K\r\n", "red"],
  ["\ufeffkey\tvalue\n", "key\tvalue"],
  ["\x1b]52;c;cm0gLXJm\x07", "^[]52;c;cm0gLXJm^G"],
  ["\x1b[2J\x1b[201~seen\rhidden\b\0", "^[[2J^[[201~seen^Mhidden^H^@"],
  ["a\u202eb\u009b", "a\\u202Eb\\u009B"],
])("%j is shown as %j", (line, shown) => {
  expect(toLineText(Buffer.from(line))).toBe(shown);
});

test.each([
  ["2027/01/08 [error] 812#812: connect() failed", "error"],
  ['{"level":"ERROR","msg":"x"}', "error"],
  ["[core:warn] [pid 7] retrying after error", "warning"],
  ["sshd[9]: Failed password for root", "error"],
  ["kernel: Out of memory: Killed process 4", "error"],
  ["KeyError: 'id'", "error"],
  ['"GET / HTTP/1.1" 502 157', "error"],
  ['"GET /error HTTP/1.1" 200 502 "-"', undefined],
  ["INFO recovered from the error", undefined],
  ['rotated error.log with err=nil {"error":null}', undefined],
  ["0 errors, terror, on-error", undefined],
])("%s has the level %s", (line, level) => {
  expect(levelOf(line)).toBe(level);
});
