import { AppError, hasCode } from "~/errors/app-error";
import type { Sftp } from "~/ssh/sftp";
import { printMark, stepsWithSudo } from "~/ssh/sudo";
import type { LaunchRefusal, SshConnection } from "~/ssh/transport";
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

const FIND_SERVER = `server=$(PATH=${SERVER_FOLDERS.join(":")}; command -v sftp-server) || { ${printMark("no-server")}; exit; }`;
const NO_SERVER: LaunchRefusal = { pattern: "whelk-no-server", code: "sudoNoSftpServer" };

const THROUGH_SHELL = `exec $sudo /bin/sh -c "${printMark("ready")}; exec $server"`;

/**
 * A sudoers rule that was written for SFTP allows the server and no shell. A password then has to be remembered for a
 * moment. sudo remembers by its parent process, so `exit` keeps the shell from replacing itself with its last command.
 */
const SERVER_ALONE = `sudo -n "$server" </dev/null && ${printMark("ready")} && sudo -n "$server"; exit`;

/** Runs the server's own sftp-server under sudo, and is refused as `scriptAsRoot` is. */
export function openAsRoot(connection: SshConnection, password?: string): Promise<Sftp> {
  const open = (steps: string): Promise<Sftp> =>
    connection
      .openSftp({ launch: stepsWithSudo(`${FIND_SERVER}; ${steps}`, password, { refusals: [NO_SERVER] }) })
      .catch((cause: unknown) => {
        throw hasCode(cause, "sftpUnavailable") ? new AppError("sudoNoCommands", { cause }) : cause;
      });

  if (password === undefined) return open(SERVER_ALONE);
  return open(THROUGH_SHELL).catch((error: unknown) => {
    if (!hasCode(error, "sudoNotAllowed")) throw error;
    return open(`$sudo -v && ${SERVER_ALONE}`);
  });
}

/** Tells whether to offer "Continue with sudo" after `error`. */
export function sudoMayHelp({ connection, isRoot }: FileAccess, error: unknown): boolean {
  return connection.allowsShell && hasCode(error, isRoot ? "secretNeeded" : "permissionDenied");
}
