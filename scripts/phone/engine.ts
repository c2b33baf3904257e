import path from "node:path";
import { ENGINE_DIR } from "../lib/paths";
import { findGo } from "../lib/programs";
import { run } from "../lib/run";
import { requireText } from "./files";
import { runMobileTool } from "./gomobile";

const TARGETS = [
  { GOOS: "android", GOARCH: "arm64" },
  { GOOS: "ios", GOARCH: "arm64" },
  // gomobile also builds for 32-bit Android, where a constant can overflow an int.
  { GOOS: "android", GOARCH: "arm" },
];

/** Compiles the engine for both phones, and sees that gobind still declares what the Swift uses. */
export async function checkEngine(scratch: string): Promise<void> {
  for (const target of TARGETS) {
    await run(findGo(), ["build", "."], { cwd: ENGINE_DIR, env: { ...target, CGO_ENABLED: "0" } });
  }

  await runMobileTool("gobind", ["-lang=objc", `-outdir=${scratch}`, "."]);
  requireText(
    path.join(scratch, "src/gobind/Engine.objc.h"),
    "void EngineCall(NSString* _Nullable request, id<EngineReply> _Nullable reply);",
    "- (void)done:(NSString* _Nullable)json;",
    "@interface EngineReply ",
  );
}
