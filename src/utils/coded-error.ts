/** An error whose message is its code, so that no host, path, secret or part of a file can travel in it. */
export abstract class CodedError<Code extends string> extends Error {
  constructor(readonly code: Code) {
    super(code);
  }
}
