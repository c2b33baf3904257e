import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { ScriptError } from "../lib/main";
import { ROOT } from "../lib/paths";

export function readText(...parts: string[]): string {
  return readFileSync(path.join(...parts), "utf8");
}

/** The full paths under `folder` whose relative path matches. */
export function filesUnder(folder: string, pattern: RegExp): string[] {
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => pattern.test(file))
    .map((file) => path.join(folder, file));
}

export function localModuleFiles(pattern: RegExp): string[] {
  return filesUnder(path.join(ROOT, "modules"), pattern);
}

export function requireText(file: string, ...wanted: string[]): void {
  const text = readText(file);
  const missing = wanted.find((part) => !text.includes(part));
  if (missing) throw new ScriptError(`The generated ${path.basename(file)} lacks: ${missing}`);
}
