/** A failure whose message says everything, so that it is shown with no stack. */
export class ScriptError extends Error {
  override readonly name = "ScriptError";
}

/** Runs the body of a script, and exits with status 1 if it throws. */
export function main(body: () => unknown): void {
  Promise.resolve()
    .then(body)
    .catch((error: unknown) => {
      console.error(error instanceof ScriptError ? error.message : error);
      process.exit(1);
    });
}
