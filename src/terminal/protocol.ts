import type { TerminalSize } from "~/ssh/transport";
import type { KeyModes } from "./keys";
import type { Look } from "./look";
import type { Shortcut } from "./shortcuts";

/** One thing for the page to draw. */
export type Content =
  | { kind: "output"; base64: string }
  /** Inert text, on lines of its own. */
  | { kind: "line"; text: string }
  /** Escape sequences that rebuild everything drawn before them. */
  | { kind: "snapshot"; text: string }
  /** Stands for dropped output. `modes` restores the modes that it left on, if a page ever drew it. */
  | { kind: "gap"; modes: string | null }
  /** Turns off whatever a dead shell left on. */
  | { kind: "reset" }
  | { kind: "resize" };

export type Entry = Content & {
  /** Rises from each entry to the next. */
  id: number;
  /** The size to draw it at, so that a replay wraps its lines as the first drawing did. */
  size: TerminalSize;
  /** When it arrived, in epoch milliseconds, or 0 once a page has been given it. Only fresh queries are answered. */
  at: number;
};

export interface Modes extends KeyModes {
  bracketedPaste: boolean;
  alternateScreen: boolean;
  /** The escape sequences that put a fresh terminal in these modes and all the others. */
  sequences: string;
}

/** A search stops counting and marking matches here, though it can still move to the rest. */
export const MOST_MATCHES = 1000;

export interface SearchMatches {
  /** Counts from 0, and is -1 when the current match is not among those counted. */
  index: number;
  count: number;
}

export interface HistoryRequest {
  /** This is the most lines that the page would keep. */
  lines: number;
  /** A drag began in this cell of the screen. A search or a turn of the page has none. */
  draggedAt?: { column: number; row: number };
}

/** These give a page the history that tmux keeps on the server. An `id` names the request that is answered. */
export type HistoryCommand =
  | { type: "historySource"; isRemote: boolean }
  /** The text has colours, and ends with the rows on screen. A longer one for the same request may follow. */
  | { type: "history"; id: number; text: string }
  | { type: "noHistory"; id: number; reason: "program" | "failed" };

export type HistoryEvent =
  { type: "historyWanted"; id: number; request: HistoryRequest } | { type: "historyShown" } | { type: "historyClosed" };

/** A `Terminal` sends these to its page. */
export type TerminalCommand =
  | HistoryCommand
  | { type: "draw"; entries: Entry[] }
  | { type: "visible"; visible: boolean }
  /**
   * Gives the page the input that did not come from its own keyboard. Null stands for anything whose effect cannot be
   * guessed, such as a paste or a mouse report, and stops prediction until the next echo. A paste with a line break is
   * given as Enter.
   */
  | { type: "predict"; keys: string | null }
  | { type: "scrollToEnd" }
  | { type: "scrollPage"; toward: "older" | "newer" }
  /** The line was changed from outside the keyboard, whose idea of the current word is now wrong. */
  | { type: "endWord" }
  | { type: "search"; query: string; toward: "older" | "newer" }
  | { type: "readScreen" };

export type DisplayEvent =
  | { type: "drawn"; through: number; modes: Modes }
  | { type: "snapshot"; through: number; text: string; size: TerminalSize }
  | { type: "screen"; text: string };

/** A page sends these to its `Terminal`. */
export type TerminalEvent =
  | HistoryEvent
  | DisplayEvent
  | { type: "fitted"; size: TerminalSize }
  /** The user typed this. */
  | { type: "keys"; text: string }
  /** The emulator made this: a mouse or focus report, or the answer to a query. */
  | { type: "report"; data: string | number[] }
  | { type: "matches"; matches: SearchMatches };

/** The view around a page sends these to that page. */
export type ViewCommand =
  | { type: "look"; look: Look }
  | { type: "keyboard"; shown: boolean }
  | { type: "selection"; action: "copy" | "share" | "all" | "clear" };

/** The rows that a selection covers, in points from the top of the page. */
export interface SelectionBounds {
  top: number;
  bottom: number;
  pageHeight: number;
}

/** A page sends these to the view around it. Each follows from something that the user did. */
export type ViewEvent =
  | { type: "focused" }
  /** Android does not focus a web view for a tap that its page has claimed, so the app has to. */
  | { type: "tapped" }
  | { type: "paste"; text: string }
  | { type: "copy"; text: string }
  | { type: "share"; text: string }
  | { type: "shortcut"; shortcut: Shortcut }
  /** An http or https address, in the ASCII form that a browser would request. */
  | { type: "link"; url: string; host: string }
  | { type: "pinched"; fontSize: number }
  | { type: "selected"; bounds: SelectionBounds | null };

export type PageCommand = TerminalCommand | ViewCommand;
export type PageEvent = TerminalEvent | ViewEvent;
