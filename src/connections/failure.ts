import { codeOf } from "~/errors/app-error";
import { CodedError } from "~/errors/coded-error";
import type { ErrorCode } from "~/errors/codes";
import type { Host } from "~/store/hosts";

export type FailureCode = ErrorCode | "tooManyFailures";

/** Why a session could not go on, and at which host of its route. */
export class SessionFailure extends CodedError<FailureCode> {
  override readonly name = "SessionFailure";

  constructor(
    code: FailureCode,
    readonly host: Host,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

export function failureAt(host: Host, error: unknown): SessionFailure {
  if (error instanceof SessionFailure) return error;
  return new SessionFailure(codeOf(error), host, { cause: error });
}
