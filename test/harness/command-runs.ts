import type { CommandRequest, CommandRun, RunState } from "~/fleet/command-run";

export function startRun(core, hosts, command: string, options: Partial<CommandRequest> = {}): CommandRun {
  return core.commandRuns.start({ command, hosts, inTurn: false, asRoot: false, ...options });
}

/** Resolves with the run's state once no host is pending. */
export function whenEnded({ state }: CommandRun): Promise<RunState> {
  return new Promise((resolve) => {
    const check = (now: RunState) => now.isRunning || (unsubscribe(), resolve(now));
    const unsubscribe = state.subscribe(check);
    check(state.getState());
  });
}
