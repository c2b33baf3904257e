import { AppError, codeOf, hasCode } from "~/errors/app-error";
import type { ErrorCode } from "~/errors/codes";
import type { Host } from "~/store/hosts";
import { type Refusal, RefusalError } from "./sign-in/refusal";

/** This error says why a connection could not go on, and at which host of its route. */
export class ConnectionFailure extends AppError {
  constructor(
    code: ErrorCode,
    readonly host: Host,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }

  /** This says what the server turned down, if that is what ended the sign-in. */
  get refusal(): Refusal | undefined {
    return this.cause instanceof RefusalError ? this.cause.refusal : undefined;
  }
}

/** Attributes `error` to `host`, unless it already names a jump host. */
export function failureAt(host: Host, error: unknown): ConnectionFailure {
  if (error instanceof ConnectionFailure) return error;
  return new ConnectionFailure(codeOf(error), host, { cause: error });
}

/**
 * Tells whether the network may be to blame, which is the only kind of failure that is retried. `notSsh` may be a captive
 * portal, or a busy OpenSSH that turns a crowd away in words. `closed` is a jump host that was replaced in mid-dial.
 */
export function isNetworkFailure(error: unknown): boolean {
  return hasCode(error, "connectionLost", "unreachable", "connectionRefused", "hostNotFound", "notSsh", "closed");
}
