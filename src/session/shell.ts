import type { HostConnection } from "~/connections/host-connection";
import { AppError, hasCode } from "~/errors/app-error";
import type { MoshFallback, MoshServers } from "~/mosh/mosh-servers";
import type { MoshShell } from "~/mosh/mosh-shell";
import { throughSh } from "~/ssh/through-sh";
import type { SshShell, TerminalSize } from "~/ssh/transport";
import { inLineMode } from "./line-mode";

const COMMAND_NOT_FOUND = 127;
const FALSE_START_MS = 10_000;

export interface OpenedShell {
  shell: SshShell;
  /** This is `missing` when tmux was wanted and the server has none. */
  tmux?: "new" | "reattached" | "missing";
  /** This is set if the shell runs over Mosh, and so outlasts the SSH connection. */
  mosh?: MoshShell;
  /** This is set if Mosh was wanted and could not be used. */
  moshFallback?: MoshFallback;
  /** This resolves when the shell first prints. */
  firstOutput: Promise<void>;
  /**
   * Tells whether a shell that has just exited did so at once and with nothing typed, as `nologin`, `/bin/true` and a
   * tmux that cannot start do.
   */
  wasFalseStart(): boolean;
}

/** The command also looks in the folders that only a login would add to PATH. */
function tmux(command: string): string {
  return throughSh(`PATH="$PATH:/usr/local/bin:/opt/homebrew/bin:$HOME/.local/bin"; exec tmux ${command}`);
}

async function findTmux(connection: HostConnection, name: string): Promise<OpenedShell["tmux"]> {
  const { exitCode } = await connection.exec(tmux(`has-session -t =${name}`));
  if (exitCode === COMMAND_NOT_FOUND) return "missing";
  return exitCode === 0 ? "reattached" : "new";
}

/** Ends the tmux session `name` with all that runs in it. One that has already gone is no failure. */
export async function endTmux(connection: HostConnection, name: string): Promise<void> {
  const { exitCode } = await connection.exec(tmux(`kill-session -t =${name}`));
  if (exitCode !== 0 && (await findTmux(connection, name)) === "reattached") throw new AppError("remoteFailure");
}

/**
 * This is the one place where a tab gets its source of bytes. It opens the login shell, or the tmux session `tmuxName`,
 * and resolves with undefined when the server allows neither.
 */
export async function openShell(
  connection: HostConnection,
  moshServers: MoshServers,
  size: TerminalSize,
  tmuxName: string | undefined,
): Promise<OpenedShell | undefined> {
  try {
    const found = tmuxName === undefined ? undefined : await findTmux(connection, tmuxName);
    // -D detaches the client that a dropped connection left behind, which would otherwise hold the window's size.
    const command = found && found !== "missing" ? tmux(`-u new-session -A -D -s ${tmuxName}`) : undefined;
    const mosh = connection.host.useMosh ? await moshServers.openShell(connection, { ...size, command }) : undefined;
    if (typeof mosh === "object") return { ...observe(mosh), tmux: found, mosh };
    const shell = await connection.withChannel((ssh) => ssh.openShell({ ...size, command }));
    const onInput = () => connection.prober.probeSoon();
    return { ...observe(shell.hasTerminal ? shell : inLineMode(shell), onInput), tmux: found, moshFallback: mosh };
  } catch (error) {
    // With a cause, `noChannel` means that a further connection could not be made, which says nothing of the account.
    const hasNoChannels = error instanceof AppError && error.code === "noChannel" && !(error.cause instanceof AppError);
    if (hasNoChannels || hasCode(error, "shellRefused")) return undefined;
    throw error;
  }
}

function observe(shell: SshShell, onInput?: () => void): OpenedShell {
  const openedAt = Date.now();
  let typed = false;
  let printed: () => void;
  return {
    firstOutput: new Promise((resolve) => (printed = resolve)),
    wasFalseStart: () => !typed && Date.now() - openedAt < FALSE_START_MS,
    shell: {
      hasTerminal: shell.hasTerminal,
      async read() {
        const output = await shell.read();
        if ("base64" in output) printed();
        return output;
      },
      write(input) {
        typed = true;
        onInput?.();
        return shell.write(input);
      },
      resize: (size) => shell.resize(size),
      close: () => shell.close(),
    },
  };
}
