import { z } from "zod";
import type { Biometrics, BiometricSupport } from "~/services/security";
import { openStorageArea } from "./key-value";

const device = openStorageArea("device");
const supportSchema = z.enum(["strong", "weak", "notEnrolled", "noHardware"]).default("strong");

/** Set `device:biometrics` in localStorage to try another kind of device. */
export function biometricSupport(): BiometricSupport {
  return supportSchema.parse(device.get("biometrics"));
}

/** Giving `device:enrolment` in localStorage a new value stands for enrolling another finger or face. */
export function currentEnrolment(): string {
  return device.get("enrolment") ?? "";
}

export const biometrics: Biometrics = {
  support: async () => biometricSupport(),
  confirm: async (prompt) => ["strong", "weak"].includes(biometricSupport()) && window.confirm(prompt),
};
