import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readFile, readdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { BUILD_DIR, DEV_GO_DIR, ENGINE_DIR } from "../../scripts/lib/paths";
import { findGo } from "../../scripts/lib/programs";
import { run } from "../../scripts/lib/run";

const NAMES = ["engine-host", "practice-server"] as const;
const OUTPUT = path.join(BUILD_DIR, "dev");
const STAMP = "sources.sha256";

export type BinaryName = (typeof NAMES)[number];

let built: Promise<void> | undefined;

/** Builds the Go programs unless they match their sources. Several processes may call it at once. */
export function buildBinaries(): Promise<void> {
  return (built ??= build());
}

export async function binaryPath(name: BinaryName): Promise<string> {
  await buildBinaries();
  return path.join(OUTPUT, name);
}

async function build() {
  const digest = await hashSources();
  const files = [...NAMES, STAMP];
  const isPresent = files.every((file) => existsSync(path.join(OUTPUT, file)));
  if (isPresent && (await readFile(path.join(OUTPUT, STAMP), "utf8")) === digest) return;

  // Built aside and renamed into place, so that nobody runs half a file.
  await mkdir(OUTPUT, { recursive: true });
  const staging = await mkdtemp(path.join(OUTPUT, "staging-"));
  try {
    const packages = NAMES.map((name) => `./${name}`);
    await run(findGo(), ["build", "-buildvcs=false", "-o", staging, ...packages], { cwd: DEV_GO_DIR });
    await writeFile(path.join(staging, STAMP), digest);
    for (const file of files) await rename(path.join(staging, file), path.join(OUTPUT, file));
  } finally {
    await rm(staging, { recursive: true });
  }
}

async function hashSources() {
  const hash = createHash("sha256").update(process.platform + process.arch);
  for (const folder of [DEV_GO_DIR, ENGINE_DIR]) {
    const files = await readdir(folder, { recursive: true });
    for (const file of files.filter((name) => /\.(go|mod|sum)$/.test(name)).sort()) {
      hash.update(file).update(await readFile(path.join(folder, file)));
    }
  }
  return hash.digest("hex");
}
