import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { EXPO_ENV, expoArguments } from "../../../dev/expo-cli";
import { BUILD_DIR, ROOT } from "../../../scripts/lib/paths";
import { capture, run } from "../../../scripts/lib/run";

export const APP_DIR = path.join(BUILD_DIR, "preview");
const STAMP = path.join(APP_DIR, "inputs.sha256");

const INPUTS = ["assets", "dev", "src", "babel.config.js", "package-lock.json", "tailwind.config.js", "tsconfig.json"];
const NOT_BUNDLED = /^\.|^go$|\.test\.tsx?$/;

/** Exports the dev entry into `APP_DIR`, unless what is there was made from the same files. */
export async function exportApp() {
  await run("npm", ["run", "--silent", "pages"]);

  const inputs = digestInputs();
  if (existsSync(STAMP) && readFileSync(STAMP, "utf8") === inputs) return;

  rmSync(APP_DIR, { recursive: true, force: true });
  const options = ["--platform", "web", "--no-minify", "--output-dir", APP_DIR];
  await capture(process.execPath, expoArguments("export", ...options), { env: EXPO_ENV });
  writeFileSync(STAMP, inputs);
}

function digestInputs() {
  const hash = createHash("sha256");
  for (const file of INPUTS.flatMap((input) => filesIn(path.join(ROOT, input)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest("hex");
}

function filesIn(place: string): string[] {
  if (!statSync(place).isDirectory()) return [place];
  return readdirSync(place)
    .filter((name) => !NOT_BUNDLED.test(name))
    .flatMap((name) => filesIn(path.join(place, name)));
}
