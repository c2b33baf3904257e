import path from "node:path";
import { filesUnder, readText } from "../lib/files";
import { ScriptError } from "../lib/main";
import { LICENCES_FILE, ROOT } from "../lib/paths";
import { capture, run } from "../lib/run";
import { createVariants } from "./variants";

/** React Native ships Hermes's compiler for these computers only. */
const HERMES_COMPILERS: Record<string, string | undefined> = {
  "darwin-arm64": "osx-bin/hermesc",
  "darwin-x64": "osx-bin/hermesc",
  "linux-x64": "linux64-bin/hermesc",
};

/** Exports the Android and iOS bundles, reads from their source maps what went into them, and has Hermes compile them. */
export async function checkBundles(scratch: string): Promise<void> {
  for (const { firebase, name, folder, env } of createVariants(scratch)) {
    const output = path.join(folder, "export");
    // Firebase's part of the app is the same on both platforms.
    const platforms = firebase ? ["android"] : ["android", "ios"];
    // The maps of Hermes bytecode leave JSON modules out.
    const options = ["--no-bytecode", "--no-minify", "--source-maps", "--output-dir", output];
    await capture("npx", ["expo", "export", ...options, ...platforms.flatMap((each) => ["--platform", each])], { env });

    for (const platform of platforms) {
      const scripts = path.join(output, "_expo/static/js", platform);
      const sources = filesUnder(scripts, /\.map$/).flatMap(
        (map) => (JSON.parse(readText(map)) as { sources: string[] }).sources,
      );
      const fault = findFault(sources, firebase);
      if (fault) throw new ScriptError(`The ${platform} bundle ${name} ${fault}.`);
      for (const bundle of filesUnder(scripts, /\.js$/)) await compileWithHermes(bundle);
    }
  }
}

/** Hermes refuses some syntax and regular expressions that Node and the browsers accept. */
async function compileWithHermes(bundle: string): Promise<void> {
  const compiler = HERMES_COMPILERS[`${process.platform}-${process.arch}`];
  if (!compiler) return console.log("Hermes has no compiler for this computer, so a bundle was not compiled.");
  const options = ["-emit-binary", "-O0", "-w", "-out", `${bundle}.hbc`];
  await run(path.join(ROOT, "node_modules/hermes-compiler/hermesc", compiler), [...options, bundle]);
}

function findFault(sources: string[], firebase: boolean): string | undefined {
  if (!sources.includes("/index.tsx")) return "lacks /index.tsx";
  const leak = sources.find((source) => /^\/(dev|test)\/|^\/src\/.*\.test\./.test(source));
  if (leak) return `holds ${leak}`;
  const hasFirebase = sources.some((source) => source.includes("/@react-native-firebase/"));
  if (hasFirebase !== firebase) return firebase ? "lacks Firebase" : "holds Firebase";
  const unlisted = unlistedPackages(sources);
  if (unlisted.length > 0) return `holds packages that About does not list: ${unlisted.join(", ")}`;
}

function unlistedPackages(sources: string[]): string[] {
  const { works } = JSON.parse(readText(LICENCES_FILE)) as { works: { name: string }[] };
  const bundled = new Set(sources.flatMap((source) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? []));
  return [...bundled].filter((name) => !works.some((work) => work.name === name));
}
