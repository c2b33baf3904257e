import { readdirSync } from "node:fs";
import path from "node:path";
import { readText } from "../lib/files";

/** Something of others' that ships in the app. What it does not state is empty. */
export interface Work {
  name: string;
  version: string;
  /** An SPDX expression. */
  licence: string;
  text: string;
}

/** Joins lines that were wrapped for 80 columns, which a phone would wrap again. */
export function readNotice(file: string): string {
  return readText(file)
    .replace(/^[ \t]+|[ \t]+$|\r/gm, "")
    .replace(/(?<=.{50})\n(?![-*=\n]|\d+\. |Copyright)/g, " ")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}

export function noticesIn(folder: string): string {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^((un)?licen[cs]e|copying|notice)/i.test(entry.name))
    .map((entry) => readNotice(path.join(folder, entry.name)))
    .join("\n\n");
}
