import { hasCode } from "~/errors/app-error";

/** Tells whether the server said no, as opposed to saying nothing or running out of room. */
function isRefusal(error: unknown): boolean {
  return hasCode(error, "permissionDenied", "remoteFailure", "notFound");
}

/** Tells whether a request got no answer, so that it may or may not have taken effect. */
export function wentUnanswered(error: unknown): boolean {
  return hasCode(error, "connectionLost", "closed", "sftpEnded", "sftpMalformed");
}

/** Resolves with false when the server refuses. Any other failure is thrown. */
export async function isAllowed(call: Promise<unknown>): Promise<boolean> {
  try {
    await call;
    return true;
  } catch (error) {
    if (isRefusal(error)) return false;
    throw error;
  }
}

/** Pass this to `catch` where a refusal is an answer. */
export function ifRefused(error: unknown): undefined {
  if (!isRefusal(error)) throw error;
}

/** Pass this to `catch` where a missing file is an answer. */
export function ifMissing(error: unknown): undefined {
  if (!hasCode(error, "notFound")) throw error;
}

/** Works as `Promise.all`, but neither call is still running when it fails, so that cleaning up cannot race it. */
export async function both<A, B>(a: Promise<A>, b: Promise<B>): Promise<[A, B]> {
  await Promise.allSettled([a, b]);
  return Promise.all([a, b]);
}
