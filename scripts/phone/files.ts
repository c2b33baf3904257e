import path from "node:path";
import { filesUnder, readText } from "../lib/files";
import { ScriptError } from "../lib/main";
import { ROOT } from "../lib/paths";

export function localModuleFiles(pattern: RegExp): string[] {
  return filesUnder(path.join(ROOT, "modules"), pattern);
}

export function requireText(file: string, ...wanted: string[]): void {
  const text = readText(file);
  const missing = wanted.find((part) => !text.includes(part));
  if (missing) throw new ScriptError(`The generated ${path.basename(file)} lacks: ${missing}`);
}
