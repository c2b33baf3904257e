import { statSync } from "node:fs";
import path from "node:path";
import { ScriptError } from "./main";

/** Where programs are often installed without being on an ordinary user's PATH. */
const USUAL_FOLDERS = [
  "/usr/sbin",
  "/usr/local/bin",
  "/usr/local/sbin",
  "/usr/local/go/bin",
  "/opt/homebrew/bin",
  "/opt/homebrew/sbin",
];

/**
 * The path of the first candidate that is installed. A candidate is a program's name or an absolute path.
 * With none, it throws one line that names `prerequisite`.
 */
export function findProgram(prerequisite: string, ...candidates: string[]): string {
  const folders = [...(process.env.PATH ?? "").split(path.delimiter).filter(Boolean), ...USUAL_FOLDERS];
  const found = candidates.flatMap((name) => folders.map((folder) => path.resolve(folder, name))).find(isProgram);
  if (!found) throw new ScriptError(`${prerequisite} is needed and was not found (tried ${candidates.join(", ")}).`);
  return found;
}

export function findGo(): string {
  return findProgram("Go", "go");
}

function isProgram(file: string): boolean {
  try {
    const stats = statSync(file);
    return stats.isFile() && (stats.mode & 0o111) !== 0;
  } catch {
    return false;
  }
}
