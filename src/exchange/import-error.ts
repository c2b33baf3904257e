import { CodedError } from "~/errors/coded-error";
import type { RecordKind } from "./plan";

export type FileProblem =
  | "tooLarge"
  | "tooMany"
  | "tooComplex"
  | "empty"
  | "utf16"
  | "notUtf8"
  | "binary"
  | "privateKey"
  | "publicKey"
  | "knownHosts"
  | "unknown"
  | "cutOff"
  | "badJson"
  | "otherJson"
  | "newerFormat"
  | "badField";

/** Where an export is at fault. */
export interface Fault {
  /** `number` counts from 1. Absent for a field of the file itself. */
  record?: { kind: RecordKind; number: number; name?: string };
  /** Empty when the record as a whole is wrong. */
  field: string;
  /** A schema's message, or a key in the locales. */
  message: string;
}

/** Why nothing can be imported from a file. */
export class ImportError extends CodedError<FileProblem> {
  override readonly name = "ImportError";

  constructor(
    code: FileProblem,
    readonly fault?: Fault,
  ) {
    super(code);
  }
}
