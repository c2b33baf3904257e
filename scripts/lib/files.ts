import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

export async function readIfPresent(file: string): Promise<string | undefined> {
  return existsSync(file) ? readFile(file, "utf8") : undefined;
}

/** Touching an unchanged file would make a running bundler reload the app. */
export async function writeIfChanged(file: string, text: string): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  if (text !== (await readIfPresent(file))) await writeFile(file, text);
}
