import { createStore } from "zustand/vanilla";
import type { ShellExit, SshShell, TerminalSize } from "~/ssh/transport";
import { Emitter } from "~/utils/emitter";
import { encodeKey, withModifiers, type KeyName } from "./keys";
import { OutputLog } from "./output-log";
import { PageFeed } from "./page-feed";
import type { Content, Modes, SearchMatches, TerminalCommand, TerminalEvent } from "./protocol";
import { RecentOutput } from "./recent-output";
import { RemoteHistory } from "./remote-history";
import { ProgramSignals } from "./signals";
import { encodePaste, inertText } from "./text";

export type Modifier = "ctrl" | "alt";
/** `once` holds for the next key only. */
export type Latch = "off" | "once" | "locked";

interface TerminalState extends Record<Modifier, Latch> {
  matches: SearchMatches | null;
  /** What has been written in the compose line and not yet sent. */
  draft: string;
}

interface TerminalPage {
  post(command: TerminalCommand): void;
  setKeyboard(shown: boolean): void;
}

/** The page's own keyboard, keys from the app's toolbar or compose line, or text that was not typed at all. */
type InputSource = "keyboard" | "toolbar" | "paste";

const NEXT_LATCH = { off: "once", once: "locked", locked: "off" } as const;
const PLAIN_MODES: Modes = {
  applicationCursor: false,
  bracketedPaste: false,
  alternateScreen: false,
  keyProtocol: "plain",
  sequences: "",
};

let lastId = 0;

/** A write or resize fails only when the shell is ending, which `run` reports. */
function ignore(): void {}

/** A session's screen and keyboard. It outlives the shells that write to it and the pages that show it. */
export class Terminal {
  readonly id = ++lastId;
  /** The last size that a page fitted. */
  size: TerminalSize = { cols: 80, rows: 24 };
  /** What the toolbar shows. */
  readonly state = createStore<TerminalState>(() => ({ ctrl: "off", alt: "off", matches: null, draft: "" }));
  /** Fires with each piece of a shell's output, in base64, whether or not a page shows it. */
  readonly printed = new Emitter<string>();
  /** This fires with what the user types or pastes. */
  readonly typed = new Emitter<string>();
  /** This says whether the user can see the attached page. */
  readonly visible = createStore(() => false);
  readonly signals = new ProgramSignals(this.visible);
  readonly history = new RemoteHistory((command) => this.page?.post(command));
  /** This is true once `size` has come from a page. */
  readonly isFitted = createStore(() => false);
  readonly recent = new RecentOutput(this.visible);

  private readonly log = new OutputLog();
  private shell: SshShell | null = null;
  private page: TerminalPage | null = null;
  private feed: PageFeed | null = null;
  private modes = PLAIN_MODES;
  /** The last entry of the previous shell. The modes that it left are not the running shell's. */
  private deadThrough = 0;
  private needsReset = false;
  private wake = ignore;
  private screenReaders: ((text: string) => void)[] = [];

  /**
   * Pumps `shell` until it exits, and rejects if its link ends first. A visible page sets the pace. With none, the
   * shell is drained and the oldest output is dropped.
   */
  async run(shell: SshShell): Promise<ShellExit> {
    this.release(this.shell);
    this.resetAfterShell();
    this.shell = shell;
    // The page may have been fitted while the shell was opening. A server ignores a size that it already has.
    shell.resize(this.size).catch(ignore);
    try {
      for (;;) {
        const output = await shell.read();
        if ("exitCode" in output) return output;
        if (this.shell === shell) this.append({ kind: "output", base64: output.base64 });
        while (this.shell === shell && this.visible.getState() && this.feed?.behind) {
          await new Promise<void>((resolve) => (this.wake = resolve));
        }
      }
    } finally {
      this.release(shell);
    }
  }

  /** True while a shell runs, and so input goes somewhere. */
  get live(): boolean {
    return this.shell !== null;
  }

  /** Sends input as it is, as if from the emulator and not from the user. */
  send(input: string | Uint8Array): void {
    this.write(input);
    this.stopPredicting();
  }

  /** Shows `text` on lines of its own, without its control characters. */
  print(text: string): void {
    this.resetAfterShell();
    this.append({ kind: "line", text: inertText(text.trimEnd(), "\r\n") });
  }

  /** Sends a named key, with the latched modifiers. */
  press(key: KeyName): void {
    this.type(encodeKey(key, this.modes));
  }

  /** Sends `keys` as if typed, with the latched modifiers. */
  type(keys: string): void {
    this.input("toolbar", keys);
  }

  /**
   * True when pasting `text` may press Enter, so ask first. Bracketed paste proves nothing on the alternate screen: newer
   * tmux always turns it on, and takes the brackets off for a program that does not want them.
   */
  pasteMayRun(text: string): boolean {
    return (!this.modes.bracketedPaste || this.modes.alternateScreen) && /[\r\n]/.test(text);
  }

  /** Inserts `text` as a paste, with no control character but tabs and line breaks. See `pasteMayRun`. */
  paste(text: string): void {
    this.input("paste", encodePaste(text, this.modes.bracketedPaste));
  }

  /** Pastes `text` and presses Enter once, which runs all of its lines whether or not the paste is bracketed. */
  runText(text: string): void {
    this.input("paste", `${encodePaste(text.replace(/\r?\n$/, ""), this.modes.bracketedPaste)}\r`);
  }

  /** Steps a modifier from off, to the next key only, to locked, and back to off. */
  latch(modifier: Modifier): void {
    this.state.setState((state) => ({ [modifier]: NEXT_LATCH[state[modifier]] }));
    this.stopPredicting();
    this.page?.post({ type: "endWord" });
  }

  unlatch(modifier: Modifier): void {
    this.state.setState({ [modifier]: "off" });
  }

  /** The text of the rows on screen, with wrapped lines joined. It is empty while no page is mounted. */
  readScreen(): Promise<string> {
    return new Promise((resolve) => {
      if (!this.page) return resolve("");
      this.screenReaders.push(resolve);
      this.page.post({ type: "readScreen" });
    });
  }

  /** Moves to a match in the scrollback and updates `state.matches`. An empty query ends the search. */
  search(query: string, toward: "older" | "newer" = "older"): void {
    if (!query) this.state.setState({ matches: null });
    this.page?.post({ type: "search", query, toward });
  }

  scrollPage(toward: "older" | "newer"): void {
    this.page?.post({ type: "scrollPage", toward });
  }

  /** Gives the terminal the keyboard, or puts the keyboard away. */
  setKeyboard(shown: boolean): void {
    this.page?.setKeyboard(shown);
  }

  /** Rebuilds the screen on a page that has just loaded, in place of any other. Returns the function that detaches it. */
  attach(page: TerminalPage): () => void {
    this.answerReaders("");
    this.page = page;
    this.feed = new PageFeed(
      this.log,
      (entries) => page.post({ type: "draw", entries }),
      () => this.requestRepaint(),
    );
    page.post({ type: "visible", visible: this.visible.getState() });
    this.history.reset();
    this.feed.flush();
    this.wake();
    return () => {
      if (this.page !== page) return;
      this.page = this.feed = null;
      this.answerReaders("");
      this.wake();
    };
  }

  /** Says whether the user can see the attached page. */
  setVisible(visible: boolean): void {
    this.visible.setState(visible);
    this.page?.post({ type: "visible", visible });
    this.wake();
  }

  /** Takes a message from the attached page. */
  receive(event: TerminalEvent): void {
    switch (event.type) {
      case "drawn":
        if (event.through > this.deadThrough && !this.needsReset) this.modes = event.modes;
        this.log.noteModes(event.through, event.modes.sequences);
        this.feed?.acknowledge(event.through);
        return this.wake();
      case "fitted":
        this.resize(event.size);
        return this.isFitted.setState(true);
      case "historyWanted":
      case "historyShown":
      case "historyClosed":
        return this.history.receive(event);
      case "snapshot":
        return this.log.compact(event.through, event.text, event.size);
      case "keys":
        return this.input("keyboard", event.text);
      case "report":
        return this.send(typeof event.data === "string" ? event.data : Uint8Array.from(event.data));
      case "matches":
        return this.state.setState({ matches: event.matches });
      case "screen":
        return this.answerReaders(event.text);
    }
  }

  private append(content: Content): void {
    this.log.append(content, this.size);
    this.feed?.flush();
    if (content.kind !== "output") return;
    this.signals.noteOutput(content.base64);
    this.recent.noteOutput(content.base64, this.size);
    this.printed.emit(content.base64);
  }

  private release(shell: SshShell | null): void {
    if (!shell || this.shell !== shell) return;
    this.shell = null;
    this.modes = PLAIN_MODES;
    this.needsReset = true;
    this.signals.noteShellEnd();
    this.stopPredicting();
    this.wake();
  }

  /** Put off until there is something to draw, so that an editor stays readable while its link is down. */
  private resetAfterShell(): void {
    if (!this.needsReset) return;
    this.needsReset = false;
    this.deadThrough = this.log.lastId;
    this.append({ kind: "reset" });
  }

  private resize(size: TerminalSize): void {
    if (size.cols === this.size.cols && size.rows === this.size.rows) return;
    this.size = size;
    this.recent.noteResize();
    this.append({ kind: "resize" });
    this.shell?.resize(size).catch(ignore);
  }

  /** Full-screen programs draw everything again when the window changes. */
  private requestRepaint(): void {
    const { shell, size } = this;
    shell
      ?.resize({ ...size, cols: size.cols - 1 })
      .then(() => shell.resize(this.size))
      .catch(ignore);
  }

  /** All that the user types or pastes passes through here. */
  private input(source: InputSource, text: string): void {
    const keys = source === "paste" ? null : this.applyLatches(text);
    this.typed.emit(keys ?? text);
    this.write(keys ?? text);
    if (source === "keyboard" && keys === text) return;
    // The line has changed in a way that the page's keyboard knows nothing of.
    this.page?.post({ type: "predict", keys: keys ?? (text.includes("\r") ? "\r" : null) });
    this.page?.post({ type: "endWord" });
    this.page?.post({ type: "scrollToEnd" });
  }

  /** While no shell runs, input is dropped, never queued. */
  private write(input: string | Uint8Array): void {
    if (input.length > 0) this.shell?.write(input).catch(ignore);
  }

  private stopPredicting(): void {
    this.page?.post({ type: "predict", keys: null });
  }

  private applyLatches(keys: string): string {
    const { ctrl, alt } = this.state.getState();
    if (ctrl === "once") this.unlatch("ctrl");
    if (alt === "once") this.unlatch("alt");
    return withModifiers(keys, { ctrl: ctrl !== "off", alt: alt !== "off" });
  }

  private answerReaders(text: string): void {
    for (const resolve of this.screenReaders.splice(0)) resolve(text);
  }
}
