import type { HostConnection } from "~/connections/host-connection";
import { AppError, hasCode } from "~/errors/app-error";
import type { MoshFallback, MoshServers } from "~/mosh/mosh-servers";
import type { MoshShell } from "~/mosh/mosh-shell";
import type { RemotePath } from "~/ssh/sftp";
import { throughSh } from "~/ssh/through-sh";
import type { SshShell } from "~/ssh/transport";
import { withVariables } from "~/ssh/variables";
import type { Terminal } from "~/terminal/terminal";
import type { TmuxStart, TmuxTab } from "~/tmux/tmux-tab";
import { inLineMode } from "./line-mode";
import { utf8Variables } from "./locale";

/** A page that has not loaded by then is not waited for. */
const FIT_TIMEOUT_MS = 5000;
const FALSE_START_MS = 10_000;
const LOGIN_SHELL = '"${SHELL:-sh}" -l';

export interface OpenedShell {
  shell: SshShell;
  /** This is set if tmux was wanted. */
  tmux?: TmuxStart["state"];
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

/** Waits until a terminal that is in view has its size. A program in tmux would otherwise be drawn at 80 by 24 first. */
function whenFitted({ isFitted, visible }: Terminal): Promise<void> {
  return new Promise((resolve) => {
    if (isFitted.getState() || !visible.getState()) return resolve();
    const timer = setTimeout(resolve, FIT_TIMEOUT_MS);
    isFitted.subscribe(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/**
 * This is the one place where a tab gets its source of bytes. It opens the login shell, or a session of `tmux`,
 * in `folder` if that is given. It resolves with undefined when the server allows neither.
 */
export async function openShell(
  connection: HostConnection,
  moshServers: MoshServers,
  terminal: Terminal,
  tmux: TmuxTab | undefined,
  folder: RemotePath | undefined,
): Promise<OpenedShell | undefined> {
  try {
    const { state: found, command: attach } = (await tmux?.prepare()) ?? {};
    if (attach) await whenFitted(terminal);
    const command = folder
      ? throughSh(withVariables(`cd "$folder"; exec ${attach ?? LOGIN_SHELL}`, { folder }))
      : attach;
    const { size } = terminal;
    const mosh = connection.host.useMosh ? await moshServers.openShell(connection, { ...size, command }) : undefined;
    if (typeof mosh === "object") return { ...observe(mosh), tmux: found, mosh };
    const shell = await connection.withChannel(async (ssh) =>
      ssh.openShell({ ...size, command, env: utf8Variables((await ssh.details()).serverVersion) }),
    );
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
