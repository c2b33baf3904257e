import { baseName } from "~/ssh/remote-path";
import { extensionOf } from "./names";

/** The user answers this when names are already taken. */
export type ExistingChoice = "replace" | "skip" | "keepBoth";

/** This class hands out names, or paths, that are not taken. Those that any common file system takes for one are kept apart. */
export class FreeNames {
  /** For each name that is taken, this holds the last number that was tried after it. */
  private readonly lastNumbers = new Map<string, number>();

  constructor(taken: Iterable<string> = []) {
    for (const name of taken) this.lastNumbers.set(fold(name), 1);
  }

  /** Gives `name` if it is free, and otherwise the first free one of the form `name (2).txt`. */
  take(name: string): string {
    // The dot that hides a file begins no extension.
    const extension = extensionOf(baseName(name).slice(1));
    const stem = name.slice(0, name.length - extension.length);
    let number = this.lastNumbers.get(fold(name)) ?? 1;
    let free = name;
    while (this.lastNumbers.has(fold(free))) free = `${stem} (${++number})${extension}`;
    this.lastNumbers.set(fold(free), 1).set(fold(name), number);
    return free;
  }
}

/** Apple's file systems ignore how an accent is stored, most ignore letter case, and FAT ignores final dots and spaces. */
function fold(name: string): string {
  return name
    .normalize("NFD")
    .toUpperCase()
    .replace(/[. ]+$/, "");
}
