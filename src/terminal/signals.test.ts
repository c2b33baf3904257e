import fc from "fast-check";
import { expect, test } from "vitest";
import { createStore } from "zustand/vanilla";
import { ProgramSignals } from "./signals";

const base64 = (text) => Buffer.from(text).toString("base64");

function listen() {
  const visible = createStore(() => false);
  const signals = new ProgramSignals(visible);
  const alerts = [];
  signals.alerted.subscribe((text) => alerts.push(text));
  function print(...pieces) {
    for (const piece of pieces) signals.noteOutput(base64(piece));
    return { title: signals.title.getState(), alerts, copy: signals.copyRequest.getState()?.text };
  }
  return { visible, signals, print };
}

test.each([
  ["a title, whose ending is no bell", "\x1b]0;root@web: ~\x07$ ", { title: "root@web: ~" }],
  ["a title that ends in ST", "\x1b]2;Grüße; 海\x1b\\", { title: "Grüße; 海" }],
  ["an icon name", "\x1b]1;icon\x07", {}],
  ["a title with controls and direction marks", "\x1b]2;a\r\nb\u202ec\x07", { title: "a b c" }],
  ["a long title", `\x1b]2;${"🐚".repeat(500)}\x07`, { title: "🐚".repeat(200) }],
  ["a title that vim restores", "\x1b]2;shell\x07\x1b[22;2t\x1b]2;vim\x07\x1b[23;2t", { title: "shell" }],
  ["a cancelled title", "\x1b]2;no\x18", {}],
  ["many bells", "a\x07b\x07\x07", { alerts: [""] }],
  ["OSC 9 and a bell", "\x1b]9;3 tests failed\x07\x07", { alerts: ["3 tests failed"] }],
  ["a progress bar and a folder", "\x1b]9;4;1;50\x07\x1b]9;9;/srv\x07", {}],
  ["OSC 777", "\x1b]777;notify;Backup;done; 3 GB\x1b\\", { alerts: ["Backup: done; 3 GB"] }],
  ["a prompt's hooks and a link", "\x1b]777;preexec\x07\x1b]133;A\x07\x1b]8;;https://a.test\x07", {}],
  ["a copy", `\x1b]52;c;${base64("grüß\nzwei")}\x07`, { copy: "grüß\nzwei" }],
  ["a copy that base64 has wrapped", "\x1b]52;;aGVs\r\nbG8=\x07", { copy: "hello" }],
  ["reading and clearing the clipboard", "\x1b]52;c;?\x07\x1b]52;c;\x07", {}],
  ["broken Base64", "\x1b]52;c;a\x07\x1b]52;c;not base64!\x07", {}],
])("reads %s", (_, output, expected) => {
  expect(listen().print(output)).toEqual({ title: "", alerts: [], copy: undefined, ...expected });
});

test("where output is cut makes no difference", () => {
  const output = Buffer.from(
    `\x1b[1mx\x1b]2;海\x1b\\\x1b[22;0;0t\x1b]0;vim\x07\x1b]52;c;${base64("ü")}\x07\x1b]9;fertig\x1b\\\x1b[23;0;0t`,
  );
  const cuts = fc.subarray([...output.keys()]);
  const property = fc.property(cuts, (at) => {
    const pieces = [0, ...at].map((from, index) => output.subarray(from, at[index]));
    expect(listen().print(...pieces)).toEqual({ title: "海", alerts: ["fertig"], copy: "ü" });
  });
  fc.assert(property, { seed: 14 });
});

test("1 MiB can be copied, and a much longer sequence is passed over", () => {
  const { print } = listen();
  const text = "x".repeat(1024 * 1024);
  expect(print("\x1b]52;c;", text, text, text, "\x07\x1b]2;after\x07")).toEqual({ title: "after", alerts: [] });
  expect(print("\x1b]52;c;", base64(text), "\x07").copy).toHaveLength(text.length);
});

test("a bell marks a terminal only while it is out of sight", () => {
  const { visible, signals, print } = listen();
  print("\x07");
  expect(signals.wantsAttention.getState()).toBe(true);
  visible.setState(true);
  expect(signals.wantsAttention.getState()).toBe(false);
  print("\x07");
  expect(signals.wantsAttention.getState()).toBe(false);
});

test("the next shell inherits no title and no open sequence", () => {
  const { signals, print } = listen();
  print("\x1b]2;vim\x07\x1b]2;cut off");
  signals.noteShellEnd();
  expect(print("$ \x07")).toEqual({ title: "", alerts: [""] });
});
