import { AppError } from "~/errors/app-error";
import type { Session } from "~/session/session";
import type { Sessions } from "~/session/sessions";
import { quoteWord } from "~/snippets/variables";
import { displayPath, toRemotePath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import { type FileBrowser, HOME } from "./file-browser";

/**
 * Gives the text that means these absolute paths at a shell's prompt, with a space after each. It throws
 * `pathNotTypable` for a character that the terminal would act on, and for Windows, where single quotes protect nothing.
 */
export function typedPaths(paths: readonly RemotePath[]): string {
  const words = paths.map((path) => {
    const text = displayPath(path);
    if (toRemotePath(text) !== path || /^\/[A-Za-z]:(\/|$)/.test(text)) throw new AppError("pathNotTypable");
    return `${/^[\w./-]+$/.test(text) ? text : quoteWord(text)} `;
  });
  return words.join("");
}

/** Types paths into a tab's terminal, and does not press Enter. */
export function insertPaths({ terminal }: Session, paths: readonly RemotePath[]): void {
  if (!terminal.live) throw new AppError("connectionLost");
  terminal.paste(typedPaths(paths));
}

/**
 * Starts a shell in `folder`, and gives the tab that shows it. In tmux it is a new window, and otherwise a new tab.
 * Nothing is typed into the tab's own shell, since any program may be running there.
 */
export async function openTerminalIn(
  sessions: Sessions,
  session: Session,
  browser: FileBrowser,
  folder: RemotePath,
): Promise<Session> {
  // Looking at `.` takes the same right as entering the folder.
  if (!(await browser.user.commandsFor(`${folder}/.`))) throw new AppError("notInShell");
  // A silent start runs no startup snippet, which might leave the folder.
  if (!session.isInTmux) return sessions.open(session.host, { startFolder: folder, connect: "silently" });
  session.terminal.send("");
  await session.tmux.openWindow(folder);
  return session;
}

/**
 * Takes the browser to the shell's folder, if that is known and has changed since the last call. A shell that has not
 * left the home folder does not override the start folder. The browser stays put if the user has used it meanwhile.
 */
export async function followShell(session: Session, browser: FileBrowser): Promise<void> {
  const before = browser.state.getState();
  const { isRestoredInView } = browser;
  browser.isRestoredInView = false;
  const folder = session.isInTmux ? await session.tmux.currentFolder() : session.terminal.signals.folder;
  const previous = browser.lastShellFolder;
  if (!folder || folder === previous || before.selection) return;
  browser.lastShellFolder = folder;
  if (isRestoredInView) return;

  const sftp = await browser.access.sftp();
  const [{ kind }, realPath, home] = await Promise.all([sftp.stat(folder), sftp.realPath(folder), sftp.realPath(HOME)]);
  const hasMoved = previous !== undefined || realPath !== home;
  if (kind === "directory" && hasMoved && browser.state.getState() === before) browser.open(folder);
}
