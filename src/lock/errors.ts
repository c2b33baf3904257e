import type { BiometricSupport } from "~/services/security";

/** Why biometrics cannot give the vault key, however often they are tried. */
export type BiometricFault = Exclude<BiometricSupport, "strong"> | "changed";

export class LockError extends Error {
  override readonly name = "LockError";

  constructor(readonly code: BiometricFault | "notConfirmed" | "wrongPassphrase" | "noPassphrase") {
    super(code);
  }
}
