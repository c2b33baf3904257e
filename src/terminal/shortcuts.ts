/** A number stands for the tab in that place, and 9 for the last one. */
export type Shortcut = "newTab" | "closeTab" | "nextTab" | "previousTab" | "switcher" | "search" | "paste" | number;

type KeyPress = Record<"ctrlKey" | "shiftKey" | "altKey" | "metaKey", boolean> & Record<"key" | "code", string>;

const BY_CHARACTER: Record<string, Shortcut> = {
  t: "newTab",
  w: "closeTab",
  a: "switcher",
  f: "search",
  v: "paste",
  "]": "nextTab",
  "}": "nextTab",
  "[": "previousTab",
  "{": "previousTab",
};

/** Shortcuts take Command, or Ctrl with Shift, and leave alone every press that has a control code of its own. */
export function shortcutOf({ key, code, ctrlKey, shiftKey, altKey, metaKey }: KeyPress): Shortcut | undefined {
  if (altKey) return undefined;
  if (ctrlKey && (key === "Tab" || code === "Tab")) return shiftKey ? "previousTab" : "nextTab";
  if (metaKey && /^Digit[1-9]$/.test(code)) return Number(code.at(-1));
  if (!metaKey && !(ctrlKey && shiftKey)) return undefined;

  // On a layout without Latin letters, a key counts as the letter in its place on a US keyboard.
  const character = /^[ -~]$/.test(key) ? key : (/^Key(.)$/.exec(code)?.[1] ?? "");
  const shortcut = BY_CHARACTER[character.toLowerCase()];
  // The system's own Command-V needs no permission to read the clipboard, and Command-A selects all.
  if (metaKey && !shiftKey && (shortcut === "paste" || shortcut === "switcher")) return undefined;
  return shortcut;
}

/** Gives the tab that a shortcut switches to, if it is one that does. */
export function tabFor<Tab>(shortcut: Shortcut, tabs: readonly Tab[], current: Tab): Tab | undefined {
  if (typeof shortcut === "number") return tabs.at(shortcut === 9 ? -1 : shortcut - 1);
  if (shortcut === "nextTab") return tabs[(tabs.indexOf(current) + 1) % tabs.length];
  return shortcut === "previousTab" ? tabs.at(tabs.indexOf(current) - 1) : undefined;
}
