import { encode, fromUint8Array, toUint8Array } from "js-base64";
import type { SshShell } from "~/ssh/transport";

type Output = Awaited<ReturnType<SshShell["read"]>>;

const [LF, CR] = [0x0a, 0x0d];
const [CTRL_C, CTRL_D, CTRL_U, BACKSPACE] = ["\x03", "\x04", "\x15", "\x7f"];
/** Arrow and function keys arrive as escape sequences, which mean nothing here. */
const ESCAPE_SEQUENCE = /\x1b(?:\[[0-?]*[@-~]|O?[^])?/g;

/**
 * Makes a shell usable where the server gave it no terminal (`PermitTTY no`). It does the little that a terminal's
 * driver would: it echoes, lets a line be corrected, sends it at Enter, and starts each line of output at the margin.
 */
export function inLineMode(shell: SshShell): SshShell {
  let line: string[] = [];
  let echo = "";
  let hasLeft = false;
  let wake = () => {};
  let reading: Promise<Output> | undefined;

  /** Returns what the key sends to the server. */
  function press(key: string): string {
    const text = line.join("");
    if (key === "\r" || key === "\n" || key === CTRL_C) {
      line = [];
      echo += key === CTRL_C ? "^C\r\n" : "\r\n";
      return key === CTRL_C ? "" : `${text}\n`;
    }
    if (key === BACKSPACE || key === CTRL_U) echo += "\b \b".repeat(line.splice(key === CTRL_U ? 0 : -1).length);
    else if (key === CTRL_D) hasLeft ||= text === "";
    else if (key >= " " || key === "\t") {
      line.push(key);
      echo += key === "\t" ? " " : key;
    }
    return "";
  }

  return {
    ...shell,
    async read() {
      while (!echo && !hasLeft) {
        reading ??= shell.read();
        const output = await Promise.race([reading, new Promise<void>((resolve) => (wake = resolve))]);
        if (!output) continue;
        reading = undefined;
        return "base64" in output ? { base64: withCarriageReturns(output.base64) } : output;
      }
      const base64 = encode(echo);
      echo = "";
      return base64 ? { base64 } : { exitCode: null };
    },
    async write(input) {
      // Bytes are the terminal's own reports, which no program without a terminal is waiting for.
      if (typeof input !== "string") return;
      const lines = [...input.replace(ESCAPE_SEQUENCE, "")].map(press).join("");
      wake();
      if (lines) await shell.write(lines);
    },
    resize: async () => {},
    close: () => shell.close(),
  };
}

function withCarriageReturns(base64: string): string {
  const bytes = toUint8Array(base64);
  const result = new Uint8Array(bytes.length * 2);
  let length = 0;
  for (const byte of bytes) {
    if (byte === LF) result[length++] = CR;
    result[length++] = byte;
  }
  return fromUint8Array(result.subarray(0, length));
}
