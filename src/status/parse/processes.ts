import type { Process } from "../sample";
import { firstNumber, plainName, type Parts } from "./parts";

/** Linux shows programs this tick, whatever its own timer runs at. */
const TICKS_PER_SECOND = 100;
const ROW = /^(\d+) (\d+) (\d+) (\d+) (\d+) (\d+) \(([^]*)\)$/;
const COMMAND_LINE = /^(\d+) (\S+) ?([^]*)$/;

interface Row {
  pid: number;
  parent: number;
  name: string;
  startTick: string;
  ticks: number;
  pages: number;
}

export function parseProcesses(parts: Parts, before: Parts): Process[] | undefined {
  const rows = rowsOf(parts);
  if (rows.length === 0) return undefined;

  const shell = firstNumber(parts.pid) ?? NaN;
  const helpers = descendantsOf(shell, rows);
  const described = descriptionsOf(parts);
  const account = described.get(shell)?.user;
  const seconds = (firstNumber(parts.processUptime) ?? NaN) - (firstNumber(before.processUptime) ?? NaN);
  const cpuOf = measureCpu(rowsOf(before), seconds);
  const pageSize = firstNumber(parts.pageSize);
  const bootId = parts.bootId?.[0] ?? "";

  return rows
    .filter(({ pid }) => !helpers.has(pid))
    .map((row) => {
      const { user, commandLine } = described.get(row.pid) ?? {};
      return {
        pid: row.pid,
        startTick: row.startTick,
        bootId,
        name: plainName(row.name),
        user,
        isForeign: user !== undefined && user !== account,
        commandLine,
        cpu: cpuOf(row),
        memoryBytes: pageSize && row.pages * pageSize,
      };
    });
}

function rowsOf({ processes = [] }: Parts): Row[] {
  return processes.flatMap((line) => {
    const [, parent, user, system, startTick, pages, pid, name = ""] = ROW.exec(line) ?? [];
    if (!startTick) return [];
    const ticks = Number(user) + Number(system);
    return { pid: Number(pid), parent: Number(parent), name, startTick, ticks, pages: Number(pages) };
  });
}

function descriptionsOf({ commandLines = [] }: Parts): Map<number, Pick<Process, "user" | "commandLine">> {
  return new Map(
    commandLines.map((line) => {
      const [, pid, user, words = ""] = COMMAND_LINE.exec(line) ?? [];
      return [Number(pid), { user, commandLine: plainName(words) }];
    }),
  );
}

function descendantsOf(ancestor: number, rows: Row[]): Set<number> {
  const family = new Set([ancestor]);
  // Going through a set also reaches what is added on the way.
  for (const member of family) for (const { pid, parent } of rows) if (parent === member) family.add(pid);
  family.delete(ancestor);
  return family;
}

/** Returns the function that gives a process's share of one core since the `earlier` reading. */
function measureCpu(earlier: Row[], seconds: number): (row: Row) => number | undefined {
  if (earlier.length === 0 || !(seconds > 0)) return () => undefined;
  const byPid = new Map(earlier.map((row) => [row.pid, row]));
  const latestStart = earlier.reduce((latest, { startTick }) => Math.max(latest, Number(startTick)), 0);
  return ({ pid, startTick, ticks }) => {
    const old = byPid.get(pid);
    if (old?.startTick === startTick) return (ticks - old.ticks) / TICKS_PER_SECOND / seconds;
    // An older process was missed by a reading that was cut short, and has not spent all its time since then.
    return Number(startTick) >= latestStart ? ticks / TICKS_PER_SECOND / seconds : undefined;
  };
}
