import { useRouter } from "expo-router";
import { useCore } from "~/hooks/use-core";
import type { Host } from "~/store/hosts";
import { showRunCommand } from "./run-command-sheet";

/** Returns the function that asks for a command, runs it on these hosts and shows the results. */
export function useRunOnHosts(): (hosts: readonly Host[]) => Promise<void> {
  const { commandRuns } = useCore();
  const router = useRouter();
  return async (hosts) => {
    const request = await showRunCommand({ hosts });
    if (!request) return;
    commandRuns.start(request);
    router.push("/run");
  };
}
