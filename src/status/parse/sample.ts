import type { Daemon, Sample } from "../sample";
import { parseContainers } from "./containers";
import { parseFileSystems } from "./file-systems";
import type { Parts } from "./parts";
import { parsePorts } from "./ports";
import { parseProcesses } from "./processes";
import { parseSystem } from "./system";
import { parseFailedUnits, parseUnits } from "./units";

const LATE_HEADINGS: [string, Daemon][] = [
  ["failedUnitsLate", "systemd"],
  ["dockerLate", "Docker"],
  ["podmanLate", "Podman"],
];

/** Makes a sample of what the script printed. Rates are measured from what it printed `before`. */
export function parseSample(parts: Parts, before: Parts): Sample {
  const system = parseSystem(parts, before);
  return {
    takenAt: Date.now(),
    isComplete: before.uptime !== undefined && (!parts.processes || before.processes !== undefined),
    ...system,
    fileSystems: parseFileSystems(parts),
    failedUnits: parseFailedUnits(parts),
    containers: parseContainers(parts, system.isRoot),
    stuckDaemons: LATE_HEADINGS.filter(([heading]) => parts[heading]).map(([, daemon]) => daemon),
    processes: parseProcesses(parts, before),
    units: parseUnits(parts),
    ports: parsePorts(parts),
  };
}
