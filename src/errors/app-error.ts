import { CodedError } from "./coded-error";
import type { ErrorCode } from "./codes";

/** Any part of the app may throw this error, and any screen can put it into words. */
export class AppError extends CodedError<ErrorCode> {
  override readonly name = "AppError";
}

/** Tells whether `error` is an `AppError` with one of `codes`. */
export function hasCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

/** Gives the code of any thrown value. An error that nobody expected is `internal`. */
export function codeOf(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : "internal";
}

/** Throws `cancelled` once `signal` has aborted. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError("cancelled");
}
