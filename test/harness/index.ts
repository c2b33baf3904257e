// Real engines, servers and links on loopback, for vitest, Playwright and plain scripts alike.
export { buildBinaries } from "../../dev/processes/binaries";
export { startEngineHost } from "../../dev/processes/engine-host";
export { listen } from "../../dev/processes/ports";
export type { PracticeOptions } from "../../dev/processes/practice-settings";
export { readUntil, signIn } from "./client";
export { addServerHost } from "./core-host";
export { startDropbear } from "./dropbear";
export { startEngine, type Engine } from "./engine";
export { startOpenSsh } from "./openssh";
export { freePort } from "./ports";
export { startPracticeServer, type PracticeServer } from "./practice-server";
export { startProFtpd } from "./proftpd";
export { startRclone } from "./rclone";
export type { RealServer } from "./real-server";
export { startRelay } from "./relay";
export { tempFolder } from "./temp-folder";
