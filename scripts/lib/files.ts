import { existsSync, readdirSync, readFileSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

export function readText(...parts: string[]): string {
  return readFileSync(path.join(...parts), "utf8");
}

/** The full paths under `folder` whose relative path matches. */
export function filesUnder(folder: string, pattern: RegExp): string[] {
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => pattern.test(file))
    .map((file) => path.join(folder, file));
}

export async function readIfPresent(file: string): Promise<string | undefined> {
  return existsSync(file) ? readFile(file, "utf8") : undefined;
}

/** Touching an unchanged file would make a running bundler reload the app. */
export async function writeIfChanged(file: string, text: string): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  if (text !== (await readIfPresent(file))) await writeFile(file, text);
}
