const ESC = "\x1b";

/** The keys that always send the same thing. */
const PLAIN_KEYS = {
  esc: ESC,
  tab: "\t",
  slash: "/",
  dash: "-",
  pipe: "|",
  tilde: "~",
  pageUp: `${ESC}[5~`,
  pageDown: `${ESC}[6~`,
  shiftTab: `${ESC}[Z`,
  ctrlC: "\x03",
  ctrlD: "\x04",
  ctrlR: "\x12",
  ctrlZ: "\x1a",
  insert: `${ESC}[2~`,
  delete: `${ESC}[3~`,
  f1: `${ESC}OP`,
  f2: `${ESC}OQ`,
  f3: `${ESC}OR`,
  f4: `${ESC}OS`,
  f5: `${ESC}[15~`,
  f6: `${ESC}[17~`,
  f7: `${ESC}[18~`,
  f8: `${ESC}[19~`,
  f9: `${ESC}[20~`,
  f10: `${ESC}[21~`,
  f11: `${ESC}[23~`,
  f12: `${ESC}[24~`,
};

/** The final letter of each key that follows application cursor mode. */
const CURSOR_KEYS = { up: "A", down: "B", right: "C", left: "D", home: "H", end: "F" };

/**
 * A program may have asked for kitty's or xterm's form of modified keys. Any other gets Alt-Enter, which passes through
 * tmux and Mosh, and starts a new line in zsh, fish and most prompts that take several.
 */
const SHIFT_ENTER = { plain: `${ESC}\r`, kitty: `${ESC}[13;2u`, xterm: `${ESC}[27;2;13~` };

export type KeyProtocol = keyof typeof SHIFT_ENTER;
export type KeyName = keyof typeof PLAIN_KEYS | keyof typeof CURSOR_KEYS | "shiftEnter";

/** These are the modes of a terminal that change what a key sends. */
export interface KeyModes {
  applicationCursor: boolean;
  keyProtocol: KeyProtocol;
}

function isCursorKey(key: KeyName): key is keyof typeof CURSOR_KEYS {
  return key in CURSOR_KEYS;
}

export function encodeKey(key: KeyName, { applicationCursor, keyProtocol }: KeyModes): string {
  if (key === "shiftEnter") return SHIFT_ENTER[keyProtocol];
  return isCursorKey(key) ? ESC + (applicationCursor ? "O" : "[") + CURSOR_KEYS[key] : PLAIN_KEYS[key];
}

/** What xterm sends for Ctrl with the keys outside `@` to `_` and the letters. */
const CONTROL_ALIASES: Record<string, string> = {
  " ": "\0",
  "2": "\0",
  "3": ESC,
  "4": "\x1c",
  "|": "\x1c",
  "5": "\x1d",
  "6": "\x1e",
  "~": "\x1e",
  "7": "\x1f",
  "/": "\x1f",
  "-": "\x1f",
  "8": "\x7f",
  "?": "\x7f",
  "\x7f": "\b",
};

/** What Ctrl makes of one character. It leaves alone those that have no control code. */
function controlCode(character: string): string {
  if (/^[@-_a-z]$/.test(character)) return String.fromCharCode(character.charCodeAt(0) & 0x1f);
  return CONTROL_ALIASES[character] ?? character;
}

/** Adds modifiers to the first key in `typed`, as xterm would have encoded them. */
export function withModifiers(typed: string, { ctrl, alt }: { ctrl: boolean; alt: boolean }): string {
  if (!ctrl && !alt) return typed;

  const sequence = typed.startsWith(ESC) && /^[[O](\d+)?(?:;(\d+))?([A-Z~])$/.exec(typed.slice(1));
  if (sequence) {
    const [, code = "1", held = "1", final] = sequence;
    const modifiers = (Number(held) - 1) | (alt ? 2 : 0) | (ctrl ? 4 : 0);
    return `${ESC}[${code};${modifiers + 1}${final}`;
  }

  const [first = ""] = typed;
  return (alt ? ESC : "") + (ctrl ? controlCode(first) : first) + typed.slice(first.length);
}
