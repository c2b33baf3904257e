import { readdirSync } from "node:fs";
import path from "node:path";

/** A folder's modules, in the shape that Metro's `require.context` gives them. */
export function requireFolder(folder) {
  const keys = readdirSync(folder, { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => `./${file}`);
  return Object.assign((key) => require(path.join(folder, key)), { keys: () => keys });
}
