import { inspect } from "node:util";
import { expect, test } from "vitest";
import { AppError } from "~/errors/app-error";
import { scrub } from "./scrub";

const PRIVATE = ["db7.example.org", "marguerite", "/srv/payroll", "hunter2"];
const TEXT = "marguerite@db7.example.org:/srv/payroll hunter2";
const FRAME_LIKE = "failed\n    at hunter2 (/srv/payroll:1:2)\n    at marguerite (db7.example.org:22:1)";

test.each([
  ["a message", new Error(TEXT)],
  ["a message of several lines", new Error(PRIVATE.join("\r\n"))],
  ["a message that looks like frames", new Error(FRAME_LIKE)],
  ["a message that was replaced", Object.assign(new Error(FRAME_LIKE), { message: "other" })],
  ["a message that was emptied", Object.assign(new Error(FRAME_LIKE), { message: "" })],
  ["a name and a code", Object.assign(new Error(), { name: "hunter2", code: "marguerite" })],
  ["a cause", new Error("outer", { cause: new Error(TEXT) })],
  ["nested errors", new AggregateError([new Error(TEXT)], TEXT)],
  ["a function's computed name", { [TEXT]: () => new Error("failed") }[TEXT]()],
  ["a string", TEXT],
  ["an object", { message: TEXT, stack: FRAME_LIKE }],
])("nothing private survives in %s", (_, thrown) => {
  const everything = inspect(scrub(thrown), { showHidden: true, depth: null });
  for (const text of PRIVATE) expect(everything).not.toContain(text);
});

test.each([
  ["AppError.unreachable", new AppError("unreachable")],
  ["TypeError", new TypeError(TEXT)],
  ["TypeError", scrub(new TypeError(TEXT))],
  ["Error", new (class Custom extends Error {})(TEXT)],
  ["NotAnError", null],
])("gives the code %s", (code, thrown) => {
  expect(scrub(thrown).message).toBe(code);
});

test("keeps the positions of a Hermes stack", () => {
  const error = new TypeError(FRAME_LIKE);
  error.stack = [
    `TypeError: ${FRAME_LIKE}`,
    "    at openShell (address at /var/containers/Whelk.app/main.jsbundle:1:48213)",
    "    at apply (native)",
    "    at ?anon_0_ (address at index.android.bundle:1:977)",
  ].join("\n");

  expect(scrub(error).stack).toBe(
    "Error: TypeError\n    at openShell (bundle:1:48213)\n    at anonymous (bundle:1:977)",
  );
});

test("keeps the frame where an error was made", () => {
  function connectToHost() {
    return new AppError("unreachable");
  }
  expect(scrub(connectToHost()).stack.split("\n")[1]).toMatch(/^ {4}at connectToHost \(bundle:\d+:\d+\)$/);
});
