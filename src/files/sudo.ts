import { AppError, hasCode } from "~/errors/app-error";
import type { SudoErrorCode } from "~/errors/codes";
import type { Sftp } from "~/ssh/sftp";
import { throughSh } from "~/ssh/through-sh";
import type { SshConnection } from "~/ssh/transport";
import type { FileAccess } from "./file-access";

/** The user's own PATH is not searched, since what is found runs as root. */
export const SERVER_FOLDERS = [
  "/usr/lib/openssh",
  "/usr/libexec/openssh",
  "/usr/lib/ssh",
  "/usr/libexec/ssh",
  "/usr/libexec",
  "/usr/lib64/misc",
  "/usr/lib/misc",
  "/usr/lib",
  "/usr/sbin",
  "/usr/local/libexec",
  "/run/current-system/sw/libexec",
];

const EXIT_CODES = { sudoMissing: 90, sudoNoSftpServer: 91, sudoNotAllowed: 92 };

const FIND = [
  `command -v sudo >/dev/null || exit ${EXIT_CODES.sudoMissing}`,
  `server=$(PATH=${SERVER_FOLDERS.join(":")}; command -v sftp-server) || exit ${EXIT_CODES.sudoNoSftpServer}`,
];

export const PROMPT = "whelk-password:";
export const READY = "whelk-ready";
/** In two parts, since sudo quotes a command that it refuses. */
export const SAY_READY = "printf whelk-%s ready >&2";

/**
 * sudo is not left to prompt in vain, which some systems count as a failed sign-in. It is also asked for the server
 * alone, which is all that a sudoers rule written for SFTP allows.
 */
const WITHOUT_PASSWORD = [
  `said=$(LC_ALL=C sudo -n "$server" 2>&1 </dev/null) && ${SAY_READY} && exec sudo -n "$server"`,
  `case $said in *"is required"*) printf ${PROMPT} >&2;; esac`,
];

const WITH_PASSWORD = [`exec sudo -S -p ${PROMPT} /bin/sh -c "${SAY_READY}; exec $server"`];

/** This serves a sudoers rule that allows only the server. It relies on sudo remembering the password for a moment. */
const WITH_PASSWORD_FOR_SERVER = [
  `sudo -S -p ${PROMPT} -v && sudo -n "$server" </dev/null && ${SAY_READY} && sudo -n "$server"`,
  // sudo remembers by its parent process, so the shell must not replace itself with its last command.
  "exit",
];

/** Finds sudo and the server, and then runs `steps`. */
function script(steps: string[]): string {
  return throughSh([...FIND, ...steps].join("; "));
}

/**
 * Runs the server's own sftp-server under sudo. The password goes to sudo's stdin, and only when it asks.
 * Rejects with `secretNeeded`, `secretRefused` or a `SudoErrorCode` when sudo is the obstacle.
 */
export async function openAsRoot(connection: SshConnection, password?: string): Promise<Sftp> {
  let cause: unknown;
  for (const steps of password === undefined ? [WITHOUT_PASSWORD] : [WITH_PASSWORD, WITH_PASSWORD_FOR_SERVER]) {
    const launch = { command: script(steps), prompt: PROMPT, ready: READY, secret: password };
    try {
      return await connection.openSftp({ launch });
    } catch (error) {
      if (!hasCode(error, "sftpUnavailable", "shellRefused")) throw error;
      cause = error;
    }
  }
  throw new AppError(await findObstacle(connection), { cause });
}

async function findObstacle(connection: SshConnection): Promise<SudoErrorCode> {
  const command = script([`exit ${EXIT_CODES.sudoNotAllowed}`]);
  try {
    const { exitCode } = await connection.exec(command);
    const obstacles = Object.keys(EXIT_CODES) as (keyof typeof EXIT_CODES)[];
    return obstacles.find((obstacle) => EXIT_CODES[obstacle] === exitCode) ?? "sudoNoCommands";
  } catch (error) {
    if (hasCode(error, "shellRefused")) return "sudoNoCommands";
    throw error;
  }
}

/** Tells whether to offer "Continue with sudo" after `error`. */
export function sudoMayHelp({ connection, isRoot }: FileAccess, error: unknown): boolean {
  return connection.allowsShell && hasCode(error, isRoot ? "secretNeeded" : "permissionDenied");
}
