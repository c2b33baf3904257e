import { AppError } from "~/errors/app-error";

const BUILT_IN = [TypeError, RangeError, SyntaxError, ReferenceError, URIError, Error];

/** A stack frame as Hermes and V8 print it. */
const FRAME = /^ {4}at (?:async |new )?(?:(\S+) .*?)?\S*:(\d+):(\d+)\)?$/;

class ScrubbedError extends Error {}

/**
 * Turns any thrown value into an error that is safe to send away: its message is a fixed code, and its stack holds
 * only function names and positions in the bundle.
 */
export function scrub(thrown: unknown): Error {
  if (thrown instanceof ScrubbedError) return thrown;
  const error = new ScrubbedError(codeOf(thrown));
  error.stack = [`Error: ${error.message}`, ...framesOf(thrown)].join("\n");
  return error;
}

// An error's own `name` and `code` are free text, so neither is used.
function codeOf(thrown: unknown): string {
  if (thrown instanceof AppError) return `AppError.${thrown.code}`;
  return BUILT_IN.find((type) => thrown instanceof type)?.name ?? "NotAnError";
}

function framesOf(thrown: unknown): string[] {
  if (!(thrown instanceof Error)) return [];
  const { stack, message } = thrown;
  if (typeof stack !== "string" || typeof message !== "string") return [];

  // A stack starts with the message, whose lines can look like frames. If it was edited since, its end is unknown.
  const lines = stack.split("\n");
  const heading = lines.splice(0, message.split("\n").length).join("\n");
  if (heading.replace(/^\w*(: )?/, "") !== message) return [];

  return lines.flatMap((text) => {
    const [, caller = "", line, column] = FRAME.exec(text) ?? [];
    if (!line) return [];
    // A function made under a computed key is named after data, such as a host or a path.
    const name = /^[\w$]+$/.test(caller) ? caller : "anonymous";
    return [`    at ${name} (bundle:${line}:${column})`];
  });
}
