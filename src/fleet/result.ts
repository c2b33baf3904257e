import { shallow } from "zustand/vanilla/shallow";
import { ConnectionFailure } from "~/connections/failure";
import type { HostJob } from "~/connections/fleet-run";
import { codeOf, hasCode } from "~/errors/app-error";
import type { ErrorCode } from "~/errors/codes";
import type { Host } from "~/store/hosts";
import type { Execution, Exit } from "./execution";
import { type Output, OutputBuffer } from "./output";

export type Outcome =
  | { is: "queued" | "connecting" | "running" | "stalled" }
  | { is: "exited"; exitCode: number }
  /** The user stopped the command while it ran. */
  | { is: "stopped" }
  /** The command was sent, and no word came of how it ended. */
  | { is: "unknown" }
  /** The run was stopped before this host's turn. */
  | { is: "skipped" }
  /** The command was not sent. `jumpHost` is the label of the jump host at fault, if one is. */
  | { is: "notRun" | "needsAnswer" | "needsPassword"; code: ErrorCode; jumpHost?: string };

export interface HostResult {
  host: Host;
  outcome: Outcome;
  output: Output;
  durationMs?: number;
}

export const NO_OUTPUT = new OutputBuffer().read();

export function isPending({ is }: Outcome): boolean {
  return is === "queued" || is === "connecting" || is === "running" || is === "stalled";
}

export function hasSucceeded(outcome: Outcome): boolean {
  return outcome.is === "exited" && outcome.exitCode === 0;
}

/** An unknown result is no failure, since the command may have done its work. */
export function hasFailed(outcome: Outcome): boolean {
  return outcome.is === "notRun" || (outcome.is === "exited" && outcome.exitCode !== 0);
}

export function isSameResult(a: HostResult, b: HostResult): boolean {
  return a.output === b.output && a.durationMs === b.durationMs && shallow(a.outcome, b.outcome);
}

/** `execution` is the job's latest, if it has got as far as one. */
export function resultOf({ host, progress }: HostJob<Exit>, execution: Execution | undefined): HostResult {
  const now = progress.getState();

  function outcome(): Outcome {
    if (now.state === "done") {
      const { exitCode, wasStopped } = now.result;
      if (wasStopped) return { is: "stopped" };
      return exitCode === null ? { is: "unknown" } : { is: "exited", exitCode };
    }
    if (!("error" in now)) {
      if (!execution) return { is: now.state };
      return { is: execution.isStalled ? "stalled" : execution.wasSent ? "running" : "connecting" };
    }
    const { error } = now;
    if (execution?.wasSent) return { is: "unknown" };
    if (hasCode(error, "cancelled")) return { is: "skipped" };
    const code = codeOf(error);
    if (code === "secretNeeded" || code === "secretRefused") return { is: "needsPassword", code };
    const jumpHost = error instanceof ConnectionFailure && error.host.id !== host.id ? error.host.label : undefined;
    return { is: now.state === "needsAnswer" ? "needsAnswer" : "notRun", code, jumpHost };
  }

  const durationMs = now.state === "done" ? now.result.durationMs : undefined;
  return { host, outcome: outcome(), output: execution?.output.read() ?? NO_OUTPUT, durationMs };
}
