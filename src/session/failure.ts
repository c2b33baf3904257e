import { RouteError } from "~/hosts/route";
import { CredentialUnavailableError } from "~/keychain/vault";
import { SshError, type SshErrorCode } from "~/ssh/errors";
import type { Host } from "~/store/hosts";
import { CodedError } from "~/utils/coded-error";

export type FailureCode = SshErrorCode | RouteError["code"] | "credentialUnavailable" | "tooManyFailures";

/** Why a session could not go on, and at which host of its route. */
export class SessionFailure extends CodedError<FailureCode> {
  override readonly name = "SessionFailure";

  constructor(
    code: FailureCode,
    readonly host: Host,
  ) {
    super(code);
  }
}

export function failureAt(host: Host, error: unknown): SessionFailure {
  if (error instanceof SessionFailure) return error;
  if (error instanceof SshError || error instanceof RouteError) return new SessionFailure(error.code, host);
  return new SessionFailure(error instanceof CredentialUnavailableError ? "credentialUnavailable" : "internal", host);
}
