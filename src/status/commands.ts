import { join, quote } from "shlex";
import type { HostConnection } from "~/connections/host-connection";
import { AppError, hasCode } from "~/errors/app-error";
import { runScript, stoppable } from "~/ssh/commands";
import { programAsRoot, scriptAsRoot } from "~/ssh/sudo";
import { throughSh } from "~/ssh/through-sh";
import type { SshCommand } from "~/ssh/transport";
import type { Process, Service } from "./sample";

export const SIGNALS = ["TERM", "HUP", "KILL"] as const;
const PROCESS_GONE = 93;
const LOG_LINES = "2000";

export type Signal = (typeof SIGNALS)[number];
export type Verb = "start" | "stop" | "restart";

/** A command that is given this runs as root. */
export interface Sudo {
  password?: string;
}

/** This is a command that changes something on the server. */
export interface Change {
  words: string[];
  /** The command runs only if this process still has its pid. */
  process?: Process;
}

export type Outcome =
  { kind: "done" | "processGone" | "unknown" } | { kind: "failed"; exitCode: number; output: string };

export function verbsFor({ health, fault }: Service): Verb[] {
  if (health === "stopped") return ["start"];
  return !fault || fault === "restarting" || fault === "unhealthy" ? ["restart", "stop"] : ["restart"];
}

export function serviceChange(service: Service, verb: Verb): Change {
  // A container's name can pass to another. And once one named `db` has gone, the engine takes that for the start of an id.
  if ("engine" in service) return { words: [service.engine, verb, service.id] };
  // The unit of the root file system, for one, is named `-.mount`.
  return { words: ["systemctl", verb, ...(service.name.startsWith("-") ? ["--"] : []), service.name] };
}

export function signalChange(process: Process, signal: Signal): Change {
  return { words: ["kill", `-${signal}`, String(process.pid)], process };
}

export function describeChange({ words }: Change, withSudo: boolean): string {
  return join(withSudo ? ["sudo", ...words] : words);
}

/** Sends a change once. It rejects only if the command has not run, as when sudo refuses or the host is down. */
export async function applyChange(connection: HostConnection, change: Change, sudo?: Sudo): Promise<Outcome> {
  if (!connection.ssh) throw new AppError("connectionLost");
  // The command would wait for the server to answer again, and then run when nobody expects it.
  if (connection.ssh.stalled) throw new AppError("stalled");
  const { process } = change;
  const words = process ? ["/bin/sh", "-c", `${requireProcess(process)}; ${join(change.words)}`] : change.words;
  // Closing the tab must not cut a restart off between its stop and its start.
  const lease = connection.lease({ purpose: "job", connect: "never" });
  try {
    const { exitCode, stdout, stderr } = await connection.withChannel((ssh) =>
      ssh.exec(sudo ? programAsRoot(words, sudo.password) : throughSh(join(words))),
    );
    if (exitCode === null) return { kind: "unknown" };
    if (process && exitCode === PROCESS_GONE) return { kind: "processGone" };
    return exitCode === 0 ? { kind: "done" } : { kind: "failed", exitCode, output: stderr.trim() || stdout.trim() };
  } catch (error) {
    if (hasCode(error, "connectionLost", "closed")) return { kind: "unknown" };
    throw error;
  } finally {
    lease.release();
  }
}

/** The start is the twentieth field after the name, which itself may hold anything. */
function requireProcess({ pid, startTick, bootId }: Process): string {
  const identity = '"${20} $(cat /proc/sys/kernel/random/boot_id)"';
  const compare = `[ ${identity} = ${quote(`${startTick} ${bootId}`)} ] || exit ${PROCESS_GONE}`;
  return `stat=$(cat /proc/${pid}/stat); set -- \${stat##*")"}; ${compare}`;
}

/** Gives the script that prints the end of a service's log, and then follows it. */
export function logScript(service: Service): string {
  return join(
    "engine" in service
      ? [service.engine, "logs", "--follow", "--timestamps", "--tail", LOG_LINES, service.id]
      : ["journalctl", "--follow", "--no-pager", `--lines=${LOG_LINES}`, `--unit=${service.name}`],
  );
}

/** Starts a one-line script that only reads. Aborting `signal` ends all its processes. */
export function startScript(
  connection: HostConnection,
  script: string,
  sudo: Sudo | undefined,
  signal?: AbortSignal,
): Promise<SshCommand> {
  return connection.withChannel((ssh) =>
    sudo ? ssh.run(scriptAsRoot(stoppable(script), sudo.password), signal) : runScript(ssh, script, signal),
  );
}

/** Resolves if sudo lets the account run scripts as root, and otherwise is refused as `scriptAsRoot` is. */
export async function requireSudo(connection: HostConnection, sudo: Sudo): Promise<Sudo> {
  await connection.withChannel((ssh) => ssh.exec(scriptAsRoot("true", sudo.password)));
  return sudo;
}
