import { displayPath, toRemotePath } from "~/ssh/remote-path";
import { type Level, levelOf } from "~/status/levels";
import { fullnessOf } from "~/status/parse/file-systems";
import type { Container, FileSystem, Sample } from "~/status/sample";

/** A load of this many tasks for each core is high even while the processor idles, since they then wait for a disk. */
const HIGH_LOAD_PER_CORE = 2;

export type Problem = { level: Level } & (
  | { kind: "space" | "inodes"; path: string; share: number }
  | { kind: "noAnswer"; name: string }
  | { kind: "container"; container: Container }
  | { kind: "failedUnits"; names: string[] }
  | { kind: "memory" | "cpu"; share: number }
  | { kind: "load"; perCore: number }
);

/** A read-only file system, such as a disc image or a router's firmware, is full by design. */
function canFill({ isReadOnly, space }: FileSystem): boolean {
  return !isReadOnly && space !== undefined;
}

/** Gives the highest share of space or inodes that is in use on any file system that can fill up. */
export function fullestDisk({ fileSystems }: Sample): number | undefined {
  const fullest = fileSystems?.find(canFill);
  return fullest && fullnessOf(fullest);
}

/** Lists what is wrong in a sample, with the critical problems first. */
export function findProblems(sample: Sample): Problem[] {
  const { fileSystems = [], failedUnits = [], containers, stuckDaemons, memory, cpu, load, cores } = sample;
  const all: Problem[] = [];
  const names = failedUnits.map(({ name }) => name);
  if (names.length > 0) all.push({ kind: "failedUnits", names, level: "critical" });
  for (const fileSystem of fileSystems) {
    const path = displayPath(toRemotePath(fileSystem.path));
    if (fileSystem.isHung) all.push({ kind: "noAnswer", name: path, level: "critical" });
    for (const kind of canFill(fileSystem) ? (["space", "inodes"] as const) : []) {
      const share = fileSystem[kind]?.share;
      if (share !== undefined) all.push({ kind, path, share, level: levelOf(share) });
    }
  }
  // A container that failed days ago is often a leftover, and must not outrank what is wrong now.
  for (const container of containers?.list ?? []) {
    if (container.fault)
      all.push({ kind: "container", container, level: container.exitedLongAgo ? "high" : "critical" });
  }
  for (const name of stuckDaemons) all.push({ kind: "noAnswer", name, level: "high" });
  if (memory) all.push({ kind: "memory", share: memory.share, level: levelOf(memory.share) });

  // A busy processor counts only once the load agrees, so that a short burst does not reorder the list.
  const perCore = load && cores ? load[0] / cores : 0;
  if (cpu !== undefined && levelOf(Math.min(cpu, perCore)) === "critical") {
    all.push({ kind: "cpu", share: cpu, level: "high" });
  } else if (perCore >= HIGH_LOAD_PER_CORE) all.push({ kind: "load", perCore, level: "high" });

  return (["critical", "high"] as const).flatMap((level) => all.filter((problem) => problem.level === level));
}
