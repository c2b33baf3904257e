import type { Sample } from "../sample";
import { parseFileSystems } from "./file-systems";
import type { Parts } from "./parts";
import { parsePorts } from "./ports";
import { parseProcesses } from "./processes";
import { parseContainers, parseFailedUnits, parseUnits } from "./services";
import { parseSystem } from "./system";

/** Makes a sample of what the script printed. Rates are measured from what it printed `before`. */
export function parseSample(parts: Parts, before: Parts): Sample {
  const system = parseSystem(parts, before);
  return {
    takenAt: Date.now(),
    ...system,
    fileSystems: parseFileSystems(parts),
    failedUnits: parseFailedUnits(parts),
    processes: parseProcesses(parts, before),
    units: parseUnits(parts),
    containers: parseContainers(parts, system.isRoot),
    ports: parsePorts(parts),
  };
}
