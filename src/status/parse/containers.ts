import type { Container, ContainerEngine, Containers, Fault, Health } from "../sample";
import { failedFirst } from "./order";
import { wordsOf, type Parts } from "./parts";

const ENGINES: ContainerEngine[] = ["docker", "podman"];
const ROW = /^([0-9a-f]{12})\|([^|]*)\|([^|]*)\|(.*)$/;
const KILLED = 137;
/** These are success, SIGINT, SIGTERM and SIGKILL. A stop ends with SIGKILL whenever the program ignores SIGTERM. */
const EXIT_CODES_OF_A_STOP = [0, 130, 143, KILLED];
/**
 * These show that a person ended a container. With either policy, the engine would have restarted it after a crash. An
 * interactive shell exits with the status of the last command typed.
 */
const SIGNS_OF_A_STOP = ["stoppedByUser", "restart=always", "restart=unless-stopped", "interactive=true"];

/** Gives undefined for a server that has neither Docker nor Podman. */
export function parseContainers(parts: Parts, isRoot: boolean): Containers | undefined {
  const engines = ENGINES.filter((engine) => parts[engine]);
  if (engines.length === 0) return undefined;
  // Docker's client may lead to Podman's socket, and then both list the same containers.
  const distinct = new Map(engines.flatMap((engine) => listOf(engine, parts)).map((each) => [each.id, each]));
  const problem = engines.map((engine) => problemOf(engine, parts)).find(Boolean);
  const isRefused = problem?.kind === "error" && /permission denied/i.test(problem.text);
  const rootSeesMore = !isRoot && (isRefused || engines.includes("podman"));
  return { list: failedFirst([...distinct.values()]), rootSeesMore, problem };
}

function problemOf(engine: ContainerEngine, parts: Parts): Containers["problem"] {
  if (parts[`${engine}Stopped`]) return { kind: "stopped" };
  if (!parts[`${engine}Failed`]) return undefined;
  const text = parts[engine]!.join("\n");
  return text && !parts[`${engine}Late`] ? { kind: "error", text } : { kind: "noAnswer" };
}

function listOf(engine: ContainerEngine, parts: Parts): Container[] {
  const endings = new Map(parts[`${engine}Endings`]?.map(wordsOf).map(([id, ...words]) => [id, words]));
  return parts[engine]!.flatMap((line) => {
    const [, id, name, image = "", state = ""] = ROW.exec(line) ?? [];
    if (!id) return [];
    const [, code, ago = ""] = /^Exited \((-?\d+)\)(.*)/.exec(state) ?? [];
    const exitCode = code === undefined ? undefined : Number(code);
    const fault = faultOf(state, exitCode, endings.get(id) ?? []);
    const health = fault ? "failed" : healthOf(state);
    const exitedLongAgo = /days|weeks|months|years/.test(ago);
    return { engine, id, name: name || id, image, state, health, fault, exitCode, exitedLongAgo };
  });
}

function faultOf(state: string, exitCode: number | undefined, ending: string[]): Fault | undefined {
  if (ending.includes("error") && !ending.includes("stoppedByUser")) return "notStarted";
  if (exitCode !== undefined) {
    if (ending.some((word) => SIGNS_OF_A_STOP.includes(word))) return undefined;
    if (exitCode === KILLED && ending.includes("outOfMemory")) return "outOfMemory";
    return EXIT_CODES_OF_A_STOP.includes(exitCode) ? undefined : "exited";
  }
  if (/^Restarting \([^0]/.test(state)) return "restarting";
  if (/^Up.*\(unhealthy\)/.test(state)) return "unhealthy";
  return state === "Dead" ? "failed" : undefined;
}

function healthOf(state: string): Health {
  if (/^(Exited|Created|Initialized)/i.test(state)) return "stopped";
  return state.startsWith("Up") && !/starting\)|\(Paused\)/.test(state) ? "running" : "changing";
}
