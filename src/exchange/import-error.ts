import { CodedError } from "~/errors/coded-error";
import type { ListName } from "./json/format";

export type FileProblem =
  | "tooLarge"
  | "tooMany"
  | "tooComplex"
  | "empty"
  | "includeLoop"
  | "notAConfig"
  | "badZip"
  | "notUtf8"
  | "publicKey"
  | "exportAmongFiles"
  | "unknown"
  | "cutOff"
  | "badJson"
  | "otherJson"
  | "newerFormat"
  | "badField";

/** This says which field of an export is wrong, and how. */
export interface FieldFault {
  /** The record's `number` counts from 1. A field of the file itself has no record. */
  record?: { kind: ListName; number: number; name?: string };
  /** The field's name is empty when the record as a whole is wrong. */
  field: string;
  /** The message is a schema's own, or a key in the locales. */
  message: string;
}

/** This error says why nothing can be imported from a file. */
export class ImportError extends CodedError<FileProblem> {
  override readonly name = "ImportError";

  constructor(
    code: FileProblem,
    readonly fault?: FieldFault,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}
