import path from "node:path";
import { filesUnder, readText } from "../lib/files";
import { ScriptError } from "../lib/main";
import { LICENCES_FILE } from "../lib/paths";
import { capture } from "../lib/run";
import { createVariants } from "./variants";

/** Exports the Android and iOS bundles, and reads from their source maps what went into them. */
export async function checkBundles(scratch: string): Promise<void> {
  for (const { firebase, name, folder, env } of createVariants(scratch)) {
    const output = path.join(folder, "export");
    // Firebase's part of the app is the same on both platforms.
    const platforms = firebase ? ["android"] : ["android", "ios"];
    // The maps of Hermes bytecode leave JSON modules out.
    const options = ["--no-bytecode", "--no-minify", "--source-maps", "--output-dir", output];
    await capture("npx", ["expo", "export", ...options, ...platforms.flatMap((each) => ["--platform", each])], { env });

    for (const platform of platforms) {
      const sources = filesUnder(path.join(output, "_expo/static/js", platform), /\.map$/).flatMap(
        (map) => (JSON.parse(readText(map)) as { sources: string[] }).sources,
      );
      const fault = findFault(sources, firebase);
      if (fault) throw new ScriptError(`The ${platform} bundle ${name} ${fault}.`);
    }
  }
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
