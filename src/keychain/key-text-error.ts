import { CodedError } from "~/errors/coded-error";

export type KeyTextProblem =
  | "tooLarge"
  | "notAKey"
  | "publicKey"
  | "cutOff"
  | "damaged"
  | "severalKeys"
  | "utf16"
  | "dsa"
  | "securityKey"
  | "putty"
  | "sshCom"
  | "der"
  | "explicitCurve";

export class KeyTextError extends CodedError<KeyTextProblem> {
  override readonly name = "KeyTextError";
}
