import type { Sample, Usage } from "../sample";
import { firstNumber, numberOf, wordsOf, type Parts } from "./parts";

/** /proc/diskstats counts in these units, whatever the disk's own sectors are. */
const SECTOR_BYTES = 512;
const JOURNAL_GROUPS = ["systemd-journal", "adm", "wheel"];

type Pair = [number, number];

/** Reads the figures of the whole machine. Rates are measured from `before`, by the server's own clock. */
export function parseSystem(parts: Parts, before: Parts): Omit<Sample, "takenAt" | "isComplete" | "stuckDaemons"> {
  const seconds = (firstNumber(parts.uptime) ?? NaN) - (firstNumber(before.uptime) ?? NaN);
  const network = ratesOf(networkBytes(parts), networkBytes(before), seconds);
  const disks = ratesOf(diskBytes(parts), diskBytes(before), seconds);
  return {
    system: /=["']?([^"']+)/.exec(parts.release?.[0] ?? "")?.[1] ?? parts.kernel?.[0],
    isRoot: firstNumber(parts.uid) === 0,
    readsJournal: parts.groups?.[0]?.split(" ").some((group) => JOURNAL_GROUPS.includes(group)),
    uptimeSeconds: firstNumber(parts.uptime) ?? secondsSinceBoot(parts.boot),
    load: parseLoad(parts.load?.[0]),
    cores: numberOf(wordsOf(parts.cpu?.[1])[1]) ?? firstNumber(parts.cores),
    cpu: busyShare(parts, before),
    ...parseMemory(parts.memory ?? []),
    network: network && { received: network[0], sent: network[1] },
    diskActivity: disks && { read: disks[0], written: disks[1] },
  };
}

/** macOS and FreeBSD print `{ sec = 1700000000, usec = 0 } …`, and OpenBSD only the number. */
function secondsSinceBoot([now, boot]: string[] = []): number | undefined {
  const seconds = Number(now) - Number(/\d{9,}/.exec(boot ?? "")?.[0]);
  return seconds >= 0 ? seconds : undefined;
}

function parseLoad(line = ""): Sample["load"] {
  const match = /(\d+\.\d+) (\d+\.\d+) (\d+\.\d+)/.exec(line);
  return match ? [Number(match[1]), Number(match[2]), Number(match[3])] : undefined;
}

function busyShare(parts: Parts, before: Parts): number | undefined {
  const [now, then] = [cpuTicks(parts), cpuTicks(before)];
  if (!now || !then || !(now.total > then.total)) return undefined;
  return Math.min(1, Math.max(0, 1 - (now.idle - then.idle) / (now.total - then.total)));
}

function cpuTicks({ cpu }: Parts): { total: number; idle: number } | undefined {
  // The two fields after these eight count guests, whose time is already part of the first two.
  const ticks = wordsOf(cpu?.[0]).slice(1, 9).map(Number);
  const [, , , idle, waiting = 0] = ticks;
  return idle === undefined ? undefined : { total: ticks.reduce((sum, each) => sum + each), idle: idle + waiting };
}

function parseMemory(lines: string[]): Pick<Sample, "memory" | "swap"> {
  const kibibytes = new Map(lines.map(wordsOf).map(([name, value]) => [name, Number(value)]));
  const bytes = (name: string): number => (kibibytes.get(`${name}:`) ?? NaN) * 1024;
  // Linux before 3.14 gives no estimate of its own.
  const available = kibibytes.has("MemAvailable:")
    ? bytes("MemAvailable")
    : bytes("MemFree") + bytes("Cached") + (bytes("Buffers") || 0) + (bytes("SReclaimable") || 0);
  return { memory: usageOf(bytes("MemTotal"), available), swap: usageOf(bytes("SwapTotal"), bytes("SwapFree")) };
}

function usageOf(total: number, available: number): Usage | undefined {
  const used = total - available;
  return total > 0 && used >= 0 ? { total, used, available, share: used / total } : undefined;
}

function isHardware({ hardware }: Parts, name: string): boolean {
  return hardware?.[0]?.includes(`/${name.replace("/", "!")}/device`) ?? false;
}

/** A bridge, bond or VPN repeats the bytes of the card beneath it, so those count only where there is no card. */
function networkBytes(parts: Parts): Map<string, Pair> {
  const all = (parts.network ?? []).flatMap((line): [string, Pair][] => {
    const [, name, counts] = /^\s*(\S+):\s*(\d.*)$/.exec(line) ?? [];
    const fields = wordsOf(counts);
    return name ? [[name, [Number(fields[0]), Number(fields[8])]]] : [];
  });
  const cards = all.filter(([name]) => isHardware(parts, name));
  return new Map(cards.length > 0 ? cards : all);
}

/** Partitions, RAID and volumes repeat the bytes of the disks beneath them. */
function diskBytes(parts: Parts): Map<string, Pair> {
  const disks = (parts.disks ?? []).map(wordsOf).filter(([name]) => isHardware(parts, name!));
  return new Map(
    disks.map(([name, read, written]) => [name!, [Number(read) * SECTOR_BYTES, Number(written) * SECTOR_BYTES]]),
  );
}

/** A device that has just appeared, or whose counters have started again, is left out. */
function ratesOf(now: Map<string, Pair>, before: Map<string, Pair>, seconds: number): Pair | undefined {
  const changes = [...now].flatMap(([name, [first, second]]): Pair[] => {
    const old = before.get(name);
    return old && first >= old[0] && second >= old[1] ? [[first - old[0], second - old[1]]] : [];
  });
  if (changes.length === 0 || !(seconds > 0)) return undefined;
  const rate = (side: 0 | 1): number => changes.reduce((sum, change) => sum + change[side], 0) / seconds;
  return [rate(0), rate(1)];
}
