import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { readText } from "../lib/files";
import { ScriptError } from "../lib/main";
import { ROOT } from "../lib/paths";
import { noticesIn, type Work } from "./work";

/** Dependencies of dependencies that never reach a phone. `check:phone` fails if this hides a bundled package. */
const NOT_SHIPPED = [
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build.*|metro|metro-config|plist|prebuild-config)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@babel\/(?!runtime$)|babel-|@types\/)/,
  /^(expo-modules-autolinking|firebase|hermes-compiler|lightningcss|metro-source-map|react-devtools-core|yargs)$/,
];

interface Manifest {
  name: string;
  version: string;
  license?: unknown;
  dependencies?: Record<string, string>;
}

/** The app's runtime dependencies, to any depth. */
export function npmPackages(): Work[] {
  const works = new Map<string, Work>();
  const folders = new Set([ROOT]);

  for (const folder of folders) {
    const file = path.join(folder, "package.json");
    const { name, version, license, dependencies = {} } = JSON.parse(readText(file)) as Manifest;
    for (const needed of Object.keys(dependencies)) {
      if (!NOT_SHIPPED.some((pattern) => pattern.test(needed))) folders.add(locate(needed, file));
    }
    const licence = typeof license === "string" ? license : "";
    if (folder !== ROOT) works.set(`${name}@${version}`, { name, version, licence, text: noticesIn(folder) });
  }
  return [...works.values()].sort((a, b) => a.name.localeCompare(b.name, "en"));
}

// `require.resolve` cannot find a package.json that the package does not export.
function locate(name: string, from: string): string {
  const folder = createRequire(from)
    .resolve.paths(`${name}/package.json`)
    ?.map((modules) => path.join(modules, name))
    .find((candidate) => existsSync(candidate));
  if (!folder) throw new ScriptError(`${name} is not installed. Run npm ci.`);
  return folder;
}
