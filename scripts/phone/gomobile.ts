import path from "node:path";
import { BUILD_DIR, ENGINE_DIR } from "../lib/paths";
import { findGo } from "../lib/programs";
import { run } from "../lib/run";

const TOOLS_DIR = path.join(BUILD_DIR, "gomobile");

/** Runs a tool at the version in the engine's go.mod, from the engine's folder. */
export async function runMobileTool(tool: "gomobile" | "gobind", args: string[]): Promise<void> {
  const go = findGo();
  const packages = ["golang.org/x/mobile/cmd/gomobile", "golang.org/x/mobile/cmd/gobind"];
  await run(go, ["build", "-o", TOOLS_DIR + path.sep, ...packages], { cwd: ENGINE_DIR });

  // gomobile looks for both gobind and go on PATH.
  const PATH = [TOOLS_DIR, process.env.PATH, path.dirname(go)].join(path.delimiter);
  await run(path.join(TOOLS_DIR, tool), args, { cwd: ENGINE_DIR, env: { PATH } });
}
