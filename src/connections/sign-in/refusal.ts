import { AppError } from "~/errors/app-error";
import type { KeyCredential } from "~/store/credentials";

/** This says what a server turned down. `responses` are the user's answers to a challenge, such as a code. */
export interface Refusal {
  key?: KeyCredential;
  password?: boolean;
  responses?: boolean;
}

export class RefusalError extends AppError {
  constructor(
    code: "authFailed" | "tooManyFailures",
    readonly refusal: Refusal,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}
