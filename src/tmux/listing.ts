import { toPlainLine } from "~/utils/plain-text";

const MAX_NAME_LENGTH = 200;

export interface TmuxWindow {
  id: string;
  index: number;
  label: string;
  /** This is true for the window that its session shows. */
  isActive: boolean;
}

export interface TmuxSession {
  /** An id is valid only until the tmux server ends, so a session is remembered by its name. */
  id: string;
  name: string;
  label: string;
  clientCount: number;
  /** This is true if the tab that asked has a client in this session. */
  isShown: boolean;
  windows: TmuxWindow[];
}

/** Reads what `listScript` prints, and passes over whatever else the login shell has printed. */
export function parseListing(output: string): TmuxSession[] {
  const shownId = /^shown (\$\d+)$/m.exec(output)?.[1];
  const sessions = new Map<string, TmuxSession>();
  for (const [, id = "", clients, name = ""] of output.matchAll(/^session (\$\d+) (\d+) (.*)$/gm)) {
    const label = toPlainLine(name, MAX_NAME_LENGTH);
    sessions.set(id, { id, name, label, clientCount: Number(clients), isShown: id === shownId, windows: [] });
  }
  const windows = output.matchAll(/^window (\$\d+) (@\d+) (\d+) ([01]) (.*)$/gm);
  for (const [, sessionId = "", id = "", index, active, name = ""] of windows) {
    const label = toPlainLine(name, MAX_NAME_LENGTH);
    sessions.get(sessionId)?.windows.push({ id, index: Number(index), label, isActive: active === "1" });
  }
  return [...sessions.values()];
}
