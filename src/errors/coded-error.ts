/**
 * An error's message is its code, so that no host, path, secret or part of a file can travel in it.
 * Its `cause` may hold any of those, and so is never shown or reported.
 */
export abstract class CodedError<Code extends string> extends Error {
  constructor(
    readonly code: Code,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}
