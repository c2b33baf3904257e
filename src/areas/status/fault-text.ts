import type { TFunction } from "i18next";
import type { Service } from "~/status/sample";

/** Says what is wrong with a unit or a container, if anything is. */
export function faultText(t: TFunction, service: Service): string | undefined {
  const code = "engine" in service ? service.exitCode : undefined;
  return service.fault && t(`status.faults.${service.fault}`, { code });
}
