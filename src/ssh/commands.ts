import { concatBytes } from "@noble/hashes/utils.js";
import { throughSh } from "./through-sh";
import type { ExecResult, SshCommand, SshConnection } from "./transport";

const MAX_COLLECTED_BYTES = 64 * 1024;

/** Waits for a command's exit, after sending `stdin` as its whole input if that is given. Each output is cut at 64 KiB. */
export async function collectOutput(command: SshCommand, stdin?: string): Promise<ExecResult> {
  // A command may exit without reading its input, and `read` reports any other failure.
  if (stdin !== undefined) Promise.all([command.write(stdin), command.endInput()]).catch(() => {});
  const collected = { stdout: new Uint8Array(), stderr: new Uint8Array() };
  try {
    for (;;) {
      const output = await command.read();
      if ("exitCode" in output) {
        const decoder = new TextDecoder("utf-8", { ignoreBOM: true });
        return { ...output, stdout: decoder.decode(collected.stdout), stderr: decoder.decode(collected.stderr) };
      }
      for (const name of ["stdout", "stderr"] as const) {
        const added = output[name].subarray(0, MAX_COLLECTED_BYTES - collected[name].length);
        if (added.length > 0) collected[name] = concatBytes(collected[name], added);
      }
    }
  } finally {
    void command.close();
  }
}

/** Hands over each line of a command's stdout, and resolves with its exit code. */
export async function readLines(command: SshCommand, onLine: (line: string) => void): Promise<number | null> {
  const decoder = new TextDecoder();
  for (let unfinished = ""; ;) {
    const output = await command.read();
    if ("exitCode" in output) return output.exitCode;
    const lines = (unfinished + decoder.decode(output.stdout, { stream: true })).split("\n");
    unfinished = lines.pop()!;
    lines.forEach(onLine);
  }
}

/**
 * Runs a one-line `sh` script that takes no input. Where the server has `setsid` or job control, every process that the
 * script started ends with its channel: when that is closed, `signal` aborts or the connection ends. `run` alone relies on
 * the server to pass a signal on, but Dropbear signals only the first process, and OpenSSH signals none under a forced
 * command or, in 9.2, for root.
 */
export function runScript(connection: SshConnection, script: string, signal?: AbortSignal): Promise<SshCommand> {
  return connection.run(throughSh(stoppable(script)), signal);
}

/**
 * Wraps a script as `runScript` does. The script sees only exported variables. A line of input stops it, and so does the
 * end of the input unless the script `outlivesConnection`.
 */
export function stoppable(script: string, { outlivesConnection = false } = {}): string {
  const awaitStop = outlivesConnection ? "read -r _ || while :; do kill -0 $$ || exit; sleep 1; done" : "read -r _";
  const steps = [
    // The script needs a process group of its own, because Dropbear runs commands in the same group as the connection.
    "exec 3<&0; detach=$(command -v setsid) || set -m 2>/dev/null",
    `$detach ${throughSh(script)} </dev/null 3<&- & job=$! `,
    'stop() { trap "" TERM HUP USR1; kill -TERM -$job || kill $job; sleep 1; kill -KILL -$job; exit; }',
    // This watcher stops the script when the server signals or the input says so. SIGUSR1 dismisses it.
    `{ trap stop TERM HUP; ${awaitStop}; stop; } <&3 >/dev/null 2>&1 & exec >/dev/null 2>&1`,
    "wait $job; code=$?; kill -USR1 $! ; exit $code",
  ];
  return steps.join("; ");
}
