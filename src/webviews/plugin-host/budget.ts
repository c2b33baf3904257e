import { ALL_MESSAGES_LENGTH, MESSAGE_LENGTH, MOST_MESSAGES } from "~/sandbox/limits";
import type { CutOffCode } from "~/sandbox/protocol";

/** Keeps count of what one Worker sends. The function returns the reason why a message must not pass, if any. */
export function createBudget(): (data: unknown) => CutOffCode | undefined {
  let count = 0;
  let length = 0;
  return (data) => {
    if (typeof data !== "string") return "badMessage";
    if (data.length > MESSAGE_LENGTH) return "tooLarge";
    count += 1;
    length += data.length;
    return count > MOST_MESSAGES || length > ALL_MESSAGES_LENGTH ? "flood" : undefined;
  };
}
