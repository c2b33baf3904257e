import type { Health, Unit } from "../sample";
import { failedFirst } from "./order";
import { plainName, wordsOf, type Parts } from "./parts";

/** Older versions of systemd put a dot before a failed unit even in plain output. */
const ROW = /^[\s*●]*([\w:.@\\-]+\.[a-z]+)\s+(\S+)\s+(\S+)\s+(\S+)\s*(.*)$/;
const JOB = /^(start|stop|(try-)?(restart|reload)|reload-or-start|verify-active|nop) +/;
const HEALTHS: Partial<Record<string, Health>> = { active: "running", inactive: "stopped" };

export function parseFailedUnits(parts: Parts): Unit[] | undefined {
  if (!parts.failedUnits || parts.failedUnitsFailed) return undefined;
  return parseTable(parts.failedUnits, parts).filter(({ fault }) => fault);
}

/** Lists every service, and the failed units of other kinds. */
export function parseUnits(parts: Parts): Unit[] | undefined {
  if (!parts.units || parts.unitsFailed) return undefined;
  const installed = (parts.unitFiles ?? [])
    .map((line) => `${wordsOf(line)[0]} loaded inactive dead`)
    .filter((line) => !line.includes("@."));
  const all = [installed, parts.failedUnits ?? [], parts.units].flatMap((table) => parseTable(table, parts));
  return failedFirst([...new Map(all.map((unit) => [unit.name, unit])).values()]);
}

function parseTable(lines: string[], parts: Parts): Unit[] {
  const crashing = crashingUnits(parts);
  const rows = lines.flatMap((line) => {
    const [, name, load, active = "", state = "", rest = ""] = ROW.exec(line) ?? [];
    return name ? { name, load, active, state, rest, restAt: line.length - rest.length } : [];
  });
  // While any unit has a job, a column for jobs stands before the descriptions. It is blank in the other rows.
  const descriptionAt = rows.reduce((last, { rest, restAt }) => (rest ? Math.max(last, restAt) : last), 0);

  return rows.flatMap(({ name, load, active, state, rest, restAt }): Unit[] => {
    if (load !== "loaded" && active === "inactive") return [];
    const hasJob = restAt < descriptionAt && JOB.test(rest);
    const unit = { name, state, description: plainName(hasJob ? rest.replace(JOB, "") : rest).trim() };
    if (active === "failed") return [{ ...unit, health: "failed", fault: "failed" }];
    if (crashing.has(name)) return [{ ...unit, health: "failed", fault: "restarting" }];
    return [{ ...unit, health: (hasJob ? undefined : HEALTHS[active]) ?? "changing" }];
  });
}

/** Names the services that wait to be restarted after a run that went wrong. */
function crashingUnits({ restarts = [] }: Parts): Set<string> {
  const valuesOf = (key: string): string[] =>
    restarts.filter((line) => line.startsWith(key)).map((line) => line.slice(key.length));
  const results = valuesOf("Result=");
  return new Set(valuesOf("Id=").filter((_, index) => results[index] !== "success"));
}
