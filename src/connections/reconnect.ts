import type { FailureCode } from "./failure";

export const RETRY_DELAYS_MS = [2000, 4000, 8000];

/** Where SSH answered a moment ago, `notSsh` is a captive portal, or a busy OpenSSH turning a crowd away in words. */
const NETWORK_FAILURES: FailureCode[] = [
  "connectionLost",
  "unreachable",
  "connectionRefused",
  "hostNotFound",
  "notSsh",
];

/** How long to wait before trying again, or undefined to give up. Only the network is given another chance. */
export function retryDelay(code: FailureCode, retriesMade: number): number | undefined {
  return NETWORK_FAILURES.includes(code) ? RETRY_DELAYS_MS[retriesMade] : undefined;
}
