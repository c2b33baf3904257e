import { DETAIL_LENGTH, MOST_MESSAGES } from "~/sandbox/limits";
import { runtime, type RuntimeSettings } from "./runtime";

// No policy covers BroadcastChannel, by which two plugins could talk, and a nested Worker would bring it back.
// A plugin's declarations can shadow `self` before any line has run, but not `this`.
const WITHHOLD = "delete this.Worker;delete this.BroadcastChannel;";

/** What a plugin's Worker runs. The minified runtime takes no line of its own, so line numbers are the plugin's. */
export function workerScript(source: string, command: string | undefined): string {
  const settings: RuntimeSettings = { command, mostMessages: MOST_MESSAGES, detailLength: DETAIL_LENGTH };
  const start = `(${runtime.toString()})(this,${JSON.stringify(settings)})`;
  return `${WITHHOLD}${start}(async function(whelk){"use strict";${source}\n});`;
}
