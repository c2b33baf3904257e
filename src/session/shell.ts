import { hasCode } from "~/errors/app-error";
import { throughSh } from "~/ssh/through-sh";
import type { ShellExit, SshConnection, SshShell, TerminalSize } from "~/ssh/transport";

const COMMAND_NOT_FOUND = 127;
/** A shell that fails this soon with nothing typed, as `nologin` does, is taken for an account without one. */
const REFUSAL_WINDOW_MS = 10_000;

export interface OpenedShell {
  shell: SshShell;
  /** `missing` when tmux was wanted and the server has none. */
  tmux?: "new" | "reattached" | "missing";
  /** Resolves when the shell first prints. */
  firstOutput: Promise<void>;
  /** Whether this exit was the server turning the user away rather than the user leaving. */
  wasRefusal(exit: ShellExit): boolean;
}

/** With the folders that only a login would add to PATH. */
function tmux(command: string): string {
  return throughSh(`PATH="$PATH:/usr/local/bin:/opt/homebrew/bin:$HOME/.local/bin"; exec tmux ${command}`);
}

async function findTmux(connection: SshConnection, name: string): Promise<OpenedShell["tmux"]> {
  const { exitCode } = await connection.exec(tmux(`has-session -t =${name}`));
  if (exitCode === COMMAND_NOT_FOUND) return "missing";
  return exitCode === 0 ? "reattached" : "new";
}

/** Opens the login shell, or the tmux session `tmuxName`. Resolves with undefined when the server allows neither. */
export async function openShell(
  connection: SshConnection,
  size: TerminalSize,
  tmuxName: string | undefined,
): Promise<OpenedShell | undefined> {
  try {
    const found = tmuxName === undefined ? undefined : await findTmux(connection, tmuxName);
    // -D detaches the client that a dropped link left behind, which would otherwise hold the window's size.
    const command = found && found !== "missing" ? tmux(`-u new-session -A -D -s ${tmuxName}`) : undefined;
    return { ...observe(await connection.openShell({ ...size, command })), tmux: found };
  } catch (error) {
    if (hasCode(error, "shellRefused", "noChannel")) return undefined;
    throw error;
  }
}

function observe(shell: SshShell): OpenedShell {
  const openedAt = Date.now();
  let typed = false;
  let printed: () => void;
  return {
    firstOutput: new Promise((resolve) => (printed = resolve)),
    wasRefusal: ({ exitCode }) => Boolean(exitCode) && !typed && Date.now() - openedAt < REFUSAL_WINDOW_MS,
    shell: {
      hasTerminal: shell.hasTerminal,
      async read() {
        const output = await shell.read();
        if ("base64" in output) printed();
        return output;
      },
      write(input) {
        typed = true;
        return shell.write(input);
      },
      resize: (size) => shell.resize(size),
      close: () => shell.close(),
    },
  };
}
