import { useRouter } from "expo-router";
import { useCore } from "~/hooks/use-core";
import type { Host } from "~/store/hosts";
import { showRunCommand } from "./run-command-sheet";

/** Returns the function that asks for a command, runs it on these hosts and shows the results. */
export function useRunOnHosts(): (hosts: readonly Host[]) => Promise<void> {
  const { commandRuns } = useCore();
  const router = useRouter();
  const showResults = () => router.push("/run");
  return async (hosts) => {
    const request = await showRunCommand({ hosts, onShowLastRun: commandRuns.latest && showResults });
    if (!request) return;
    commandRuns.start(request);
    showResults();
  };
}
