import { spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import pLimit from "p-limit";
import { findChromium } from "./lib/chromium";
import { main, ScriptError } from "./lib/main";
import { ROOT } from "./lib/paths";
import { findGo } from "./lib/programs";
import { run } from "./lib/run";

/** These are scripts of package.json. The longest comes first, and the others use the processor while it waits. */
const STEPS = ["test:browser", "test:go", "test:unit", "test:pages"];

/** Runs the steps side by side. Each step's output is printed in one piece when it ends. */
main(async () => {
  findGo();
  findChromium();
  await run("npm", ["run", "--silent", "pages"]);

  const passed = await pLimit(availableParallelism() > 4 ? 3 : 2).map(STEPS, runStep);
  const failed = STEPS.filter((_, index) => !passed[index]);
  if (failed.length > 0) throw new ScriptError(`Failed: ${failed.map((step) => `npm run ${step}`).join(", ")}`);
  console.log("All steps passed.");
});

async function runStep(step: string): Promise<boolean> {
  console.log(`${step} has started.`);
  const startedAt = Date.now();
  const child = spawn("npm", ["run", "--silent", step], { cwd: ROOT, stdio: ["ignore", "pipe", "pipe"] });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk: Buffer) => output.push(chunk));
  await once(child, "close");

  const passed = child.exitCode === 0;
  // Exiting would cut off output that a pipe has not taken yet.
  await new Promise((resolve) => process.stdout.write(Buffer.concat(output), resolve));
  console.log(`${step} ${passed ? "passed" : "FAILED"} in ${Math.round((Date.now() - startedAt) / 1000)} s.`);
  return passed;
}
