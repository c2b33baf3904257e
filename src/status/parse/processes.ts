import type { Process } from "../sample";
import { firstNumber, plainName, type Parts } from "./parts";

/** Linux shows programs this tick, whatever its own timer runs at. */
const TICKS_PER_SECOND = 100;
const ROW = /^(\d+) (\d+) (\d+) (\d+) (\d+) \(([^]*)\)$/;

interface Row {
  pid: number;
  name: string;
  startTick: string;
  ticks: number;
  pages: number;
}

export function parseProcesses(parts: Parts, before: Parts): Process[] | undefined {
  const rows = rowsOf(parts);
  if (rows.length === 0) return undefined;

  const earlier = new Map(rowsOf(before).map((row) => [`${row.pid} ${row.startTick}`, row.ticks]));
  const seconds = (firstNumber(parts.processUptime) ?? NaN) - (firstNumber(before.processUptime) ?? NaN);
  const pageSize = firstNumber(parts.pageSize);
  const bootId = parts.bootId?.[0] ?? "";
  const described = new Map(
    (parts.commandLines ?? []).slice(1).map((line) => {
      const [pid, user, ...words] = line.split(" ");
      return [Number(pid), { user, commandLine: plainName(words.join(" ")) }];
    }),
  );
  const account = described.get(firstNumber(parts.pid) ?? NaN)?.user;
  const now = (firstNumber(parts.processUptime) ?? NaN) * TICKS_PER_SECOND;
  // The script's own helpers have only just started, and are gone by the time that ps runs.
  const isHelper = (row: Row): boolean => !described.has(row.pid) && Number(row.startTick) >= now - 1;

  return rows
    .filter((row) => !isHelper(row))
    .map(({ pid, name, startTick, ticks, pages }) => {
      const spent = ticks - (earlier.get(`${pid} ${startTick}`) ?? 0);
      const cpu = seconds > 0 && earlier.size > 0 ? spent / TICKS_PER_SECOND / seconds : undefined;
      const description = described.get(pid);
      const isForeign = description !== undefined && description.user !== account;
      return {
        pid,
        startTick,
        bootId,
        name,
        cpu,
        memoryBytes: pageSize && pages * pageSize,
        isForeign,
        ...description,
      };
    });
}

function rowsOf({ processes = [] }: Parts): Row[] {
  return processes.flatMap((line) => {
    const [, user, system, startTick, pages, pid, name = ""] = ROW.exec(line) ?? [];
    if (!startTick) return [];
    return {
      pid: Number(pid),
      name: plainName(name),
      startTick,
      ticks: Number(user) + Number(system),
      pages: Number(pages),
    };
  });
}
