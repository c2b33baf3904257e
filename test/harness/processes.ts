import { spawnSync } from "node:child_process";

/** A zombie does not count, since a container may have no init to reap it. */
export function isRunning(pid: number): boolean {
  return /^\s*[^\sZ]/.test(spawnSync("ps", ["-o", "stat=", "-p", String(pid)], { encoding: "utf8" }).stdout);
}
