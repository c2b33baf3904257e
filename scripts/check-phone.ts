import { mkdtempSync, realpathSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { main, ScriptError } from "./lib/main";
import { run } from "./lib/run";
import { checkBundles } from "./phone/bundles";
import { checkEngine } from "./phone/engine";
import { checkProjects } from "./phone/projects";
import { checkSyntax } from "./phone/syntax";

/** Each step gets an empty folder, and writes nowhere else but to caches. */
const STEPS = new Map<string, (scratch: string) => unknown>([
  ["syntax", checkSyntax],
  ["engine", checkEngine],
  ["jni", () => run("npx", ["vitest", "run", "--project", "jni"])],
  ["projects", checkProjects],
  ["bundles", checkBundles],
  ["screens", () => run("npx", ["jest", "--config", "test/phone/jest.config.js"])],
]);

/** Checks all of the phone build that needs no SDK. Arguments name the steps to run; with none, all do. */
main(async () => {
  const chosen = process.argv.slice(2);
  for (const name of chosen.length > 0 ? chosen : STEPS.keys()) {
    const step = STEPS.get(name);
    if (!step) throw new ScriptError(`There is no step "${name}". The steps are ${[...STEPS.keys()].join(", ")}.`);
    console.log(`Checking the phone's ${name}`);
    const scratch = realpathSync(mkdtempSync(path.join(tmpdir(), "whelk-phone-")));
    try {
      await step(scratch);
    } finally {
      rmSync(scratch, { recursive: true, force: true });
    }
  }
  console.log("The phone checks passed.");
});
