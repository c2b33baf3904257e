import { DETAIL_LENGTH, MOST_MESSAGES } from "~/sandbox/limits";
import { runtime, type RuntimeSettings } from "./runtime";

// No policy covers BroadcastChannel or, in WebKit, the cache. Two plugins could talk through either, and a nested Worker
// would bring both back.
const WITHHELD = '["Worker","BroadcastChannel","caches"]';
// A plugin's declarations can shadow `self` or `Object` before any line has run, but not `this`.
const WITHHOLD = `for(const name of ${WITHHELD})for(let owner=this;owner;owner=owner.__proto__)delete owner[name];`;

/** What a plugin's Worker runs. The minified runtime takes no line of its own, so line numbers are the plugin's. */
export function workerScript(source: string, command: string | undefined): string {
  const settings: RuntimeSettings = { command, mostMessages: MOST_MESSAGES, detailLength: DETAIL_LENGTH };
  const start = `(${runtime.toString()})(this,${JSON.stringify(settings)})`;
  return `${WITHHOLD}${start}(async function(whelk){"use strict";${source}\n});`;
}
