import { availableParallelism } from "node:os";

/** Keeps Expo's CLI off the network. */
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

/** Node's arguments for an Expo command on dev/, run from the checkout. */
export function expoArguments(command: "start" | "export", ...options: string[]): string[] {
  // Metro's own choice is a single worker on two cores.
  const workers = Math.min(availableParallelism(), 4);
  // The folder follows an option's value: after a bare flag, Expo would take it for that flag's value.
  return [require.resolve("expo/bin/cli"), command, ...options, "--max-workers", String(workers), "dev"];
}
