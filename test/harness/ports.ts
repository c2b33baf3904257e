import { randomInt } from "node:crypto";
import * as ports from "../../dev/processes/ports";

/**
 * Gives a loopback port on which nothing listens. It is below those that the system hands out, so no other test's
 * listener or connection takes it meanwhile.
 */
export const freePort = (preferred = randomInt(11_000, 32_000)) => ports.freePort(preferred);
