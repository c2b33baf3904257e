import { CodedError } from "~/utils/coded-error";
import type { ForwardErrorCode } from "./forward";
import type { KeyErrorCode } from "./keys";
import type { SftpErrorCode } from "./sftp";

type ConnectionErrorCode =
  | "hostNotFound"
  /** No route, or no answer in time. */
  | "unreachable"
  | "connectionRefused"
  /** The port answered with something other than SSH. */
  | "notSsh"
  | "noCommonAlgorithm"
  /** The server showed another host key when keys were exchanged again. */
  | "hostKeyChanged"
  /** The server ended the sign-in, as it does after too many failures. */
  | "authFailed"
  | "connectionLost"
  /** Ended from this side. */
  | "closed"
  | "cancelled"
  /** The server allows no further channel on this connection. */
  | "noChannel"
  | "shellRefused"
  | "badRequest"
  | "internal";

export type SshErrorCode = ConnectionErrorCode | KeyErrorCode | SftpErrorCode | ForwardErrorCode;

export class SshError extends CodedError<SshErrorCode> {
  override readonly name = "SshError";
}

/** True for an `SshError` with one of `codes`. */
export function isSshError(error: unknown, ...codes: SshErrorCode[]): boolean {
  return error instanceof SshError && codes.includes(error.code);
}

/** Throws `cancelled` once `signal` has aborted. */
export function heed(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new SshError("cancelled");
}
