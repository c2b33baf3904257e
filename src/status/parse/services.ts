import type { Container, ContainerEngine, Containers, Health, Unit } from "../sample";
import { plainName, wordsOf, type Parts } from "./parts";

const HEALTH_ORDER: Health[] = ["failed", "changing", "running", "stopped"];
const ENGINES: ContainerEngine[] = ["docker", "podman"];

/** Older versions of systemd put a dot before a failed unit even in plain output. */
const UNIT_ROW = /^[\s*●]*([\w:.@\\-]+\.[a-z]+)\s+(\S+)\s+(\S+)\s+(\S+)\s*(.*)$/;
const CONTAINER_ROW = /^([0-9a-f]{12,})\|([^|]*)\|([^|]*)\|(.*)$/;
/** A container that is stopped on purpose exits with 0, or by SIGINT or SIGTERM. */
const CLEAN_EXIT = /^Exited \((0|130|143)\)/;

export function parseFailedUnits(parts: Parts): string[] | undefined {
  if (!parts.failedUnits || parts.failedUnitsUnknown) return undefined;
  return parts.failedUnits.flatMap(parseUnit).map(({ name }) => name);
}

/** Lists every service, and the failed units of other kinds. */
export function parseUnits({ units, unitsUnknown, failedUnits = [], unitFiles = [] }: Parts): Unit[] | undefined {
  if (!units || unitsUnknown) return undefined;
  const installed = unitFiles.map((line) => `${wordsOf(line)[0]} loaded inactive dead`);
  const all = [...installed, ...failedUnits, ...units].flatMap(parseUnit).filter(({ name }) => !name.includes("@."));
  return failedFirst([...new Map(all.map((unit) => [unit.name, unit])).values()]);
}

function parseUnit(line: string): Unit[] {
  const [, name, load, active = "", state = "", description = ""] = UNIT_ROW.exec(line) ?? [];
  if (!name || (load !== "loaded" && active === "inactive")) return [];
  return [{ name, description: plainName(description.trim()), state, health: unitHealth(active) }];
}

function unitHealth(active: string): Health {
  if (active === "failed") return "failed";
  if (active === "active") return "running";
  return active === "inactive" ? "stopped" : "changing";
}

/** Gives undefined for a server that has neither Docker nor Podman. */
export function parseContainers(parts: Parts, isRoot: boolean): Containers | undefined {
  const engines = ENGINES.filter((engine) => parts[engine]);
  if (engines.length === 0) return undefined;
  const list = engines.flatMap((engine) => parts[engine]!.flatMap((line) => parseContainer(engine, line)));
  const failed = engines.find((engine) => parts[`${engine}Failed`]);
  const problem = failed && parts[failed]!.join("\n");
  const rootSeesMore = !isRoot && (engines.includes("podman") || /permission denied/i.test(problem ?? ""));
  return { list: failedFirst([...new Map(list.map((each) => [each.id, each])).values()]), rootSeesMore, problem };
}

function parseContainer(engine: ContainerEngine, line: string): Container[] {
  const [, id, names = "", image = "", state = ""] = CONTAINER_ROW.exec(line) ?? [];
  if (!id) return [];
  // Docker also lists the aliases that links give a container, as `other/alias`.
  const name = names.split(",").find((each) => !each.includes("/")) || id.slice(0, 12);
  return [
    { engine, id, name, image, state, health: containerHealth(state), isUp: /^(Up|Restarting|Paused)/i.test(state) },
  ];
}

function containerHealth(state: string): Health {
  if (CLEAN_EXIT.test(state) || /^(Created|Initialized)/i.test(state)) return "stopped";
  if (/^(Exited|Restarting|Dead)|\(unhealthy\)/.test(state)) return "failed";
  return state.startsWith("Up") && !/starting\)|\(Paused\)/.test(state) ? "running" : "changing";
}

function failedFirst<Item extends Unit | Container>(items: Item[]): Item[] {
  const rank = ({ health }: Item): number => HEALTH_ORDER.indexOf(health);
  return items.sort((a, b) => rank(a) - rank(b) || (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1));
}
