import path from "node:path";

import { main, ScriptError } from "./lib/main";
import { BUILD_DIR, DEV_GO_DIR, ENGINE_DIR } from "./lib/paths";
import { findGo, findProgram } from "./lib/programs";
import { capture, run } from "./lib/run";

const MODULES = [ENGINE_DIR, DEV_GO_DIR];

main(async () => {
  const go = findGo();
  if (process.platform === "linux") findProgram("A C compiler, for Go's race detector,", process.env.CC ?? "gcc");

  const goRoot = (await capture(go, ["env", "GOROOT"], { cwd: ENGINE_DIR })).trim();
  const unformatted = await capture(findProgram("gofmt", path.join(goRoot, "bin/gofmt"), "gofmt"), ["-l", ...MODULES]);
  if (unformatted) throw new ScriptError(`Run gofmt -w on:\n${unformatted.trim()}`);

  // The engine's go.mod pins the version for both modules.
  const staticcheck = path.join(BUILD_DIR, "staticcheck");
  await run(go, ["build", "-o", staticcheck, "honnef.co/go/tools/cmd/staticcheck"], { cwd: ENGINE_DIR });

  for (const cwd of MODULES) {
    await run(go, ["vet", "./..."], { cwd });
    await run(staticcheck, ["./..."], { cwd, env: { PATH: path.dirname(go) + path.delimiter + process.env.PATH } });
    await run(go, ["test", "-race", "./..."], { cwd });
  }
});
