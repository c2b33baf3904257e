import { sickServer } from "./sick-server";

/**
 * Plays the server of `sickServer`, but with no failed service and a single disk. Its CPU use, load, memory use and uptime
 * are multiplied by `scale`.
 */
export function healthyServer({ diskShare = 0.4, scale = 1, containers = "" } = {}) {
  const free = Math.round(1e7 * (1 - diskShare));
  const removed = (used: number) => Math.round(used * (1 - scale));
  const scaleFirst = (text: string) => text.replace(/[\d.]+/, (figure) => (Number(figure) * scale).toFixed(2));
  return sickServer((parts) => ({
    ...parts,
    failedUnits: "",
    mounts: `mount /dev/vda1 / ext4 rw\nusage 4096 10000000 ${free} ${free} 2600000 2300000 /`,
    docker: parts.docker && containers,
    dockerFailed: undefined,
    load: scaleFirst(parts.load),
    uptime: scaleFirst(parts.uptime),
    cpu: parts.cpu.replace(
      /(\d+) 0 0 (\d+)/,
      (_, busy, idle) => `${busy - removed(busy)} 0 0 ${Number(idle) + removed(busy)}`,
    ),
    memory: parts.memory.replace(
      /(?<=MemTotal: (\d+) kB\nMemAvailable: )\d+/,
      (available, total) => `${Number(available) + removed(total - Number(available))}`,
    ),
  }));
}
