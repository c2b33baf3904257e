import { CodedError } from "~/errors/coded-error";
import type { BiometricSupport } from "~/services/security";

/** A fault says why biometrics cannot give the vault key, however often they are tried. */
export type BiometricFault = Exclude<BiometricSupport, "strong"> | "changed";

export class LockError extends CodedError<BiometricFault | "notConfirmed" | "wrongPassphrase" | "noPassphrase"> {
  override readonly name = "LockError";
}
