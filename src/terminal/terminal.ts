import { createStore } from "zustand/vanilla";
import type { ShellExit, SshShell, TerminalSize } from "~/ssh/transport";
import { Emitter } from "~/utils/emitter";
import { Display, type TerminalPage } from "./display";
import { encodeKey, type KeyName } from "./keys";
import { Latches } from "./latches";
import type { SearchMatches, TerminalCommand, TerminalEvent } from "./protocol";
import { RecentOutput } from "./recent-output";
import { RemoteHistory } from "./remote-history";
import { ProgramSignals } from "./signals";
import { encodePaste, inertText } from "./text";

interface TerminalState {
  matches: SearchMatches | null;
  /** This has been written in the compose line and not yet sent. */
  draft: string;
}

/** Input comes from the page's own keyboard, from the app's toolbar or compose line, or is not typed at all. */
type InputSource = "keyboard" | "toolbar" | "paste";

let lastId = 0;

/** A write or resize fails only when the shell is ending, which `run` reports. */
function ignore(): void {}

/** A terminal passes a shell's output to its display, and the user's input to the shell. It outlives both shells and pages. */
export class Terminal {
  private readonly display = new Display(() => this.requestRepaint());
  private shell: SshShell | null = null;

  readonly id = ++lastId;
  /** This is the last size that a page fitted. */
  size: TerminalSize = { cols: 80, rows: 24 };
  /** This is true once `size` has come from a page. */
  readonly isFitted = createStore(() => false);
  /** The toolbar's search and compose lines show this. */
  readonly state = createStore<TerminalState>(() => ({ matches: null, draft: "" }));
  /** This fires with each piece of a shell's output, in base64, whether or not a page shows it. */
  readonly printed = new Emitter<string>();
  /** This fires with what the user types or pastes. */
  readonly typed = new Emitter<string>();
  readonly visible = this.display.visible;
  readonly signals = new ProgramSignals(this.visible);
  readonly recent = new RecentOutput(this.visible);
  readonly history = new RemoteHistory((command) => this.post(command));
  readonly latches = new Latches(() => {
    this.stopPredicting();
    this.post({ type: "endWord" });
  });

  /**
   * Pumps `shell` until it exits, and rejects if its connection ends first. A visible page sets the pace. With none, the
   * shell is drained and the oldest output is dropped.
   */
  async run(shell: SshShell): Promise<ShellExit> {
    this.release(this.shell);
    this.display.resetAfterShell(this.size);
    this.shell = shell;
    // The page may have been fitted while the shell was opening. A server ignores a size that it already has.
    shell.resize(this.size).catch(ignore);
    try {
      for (;;) {
        const output = await shell.read();
        if ("exitCode" in output) return output;
        if (this.shell === shell) this.takeOutput(output.base64);
        while (this.shell === shell && this.display.isBehind) await this.display.nextChange();
      }
    } finally {
      this.release(shell);
    }
  }

  /** This is true while a shell runs, and so input goes somewhere. */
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
    this.display.resetAfterShell(this.size);
    this.display.append({ kind: "line", text: inertText(text.trimEnd(), "\r\n") }, this.size);
  }

  /** Sends a named key, with the latched modifiers. */
  press(key: KeyName): void {
    this.type(encodeKey(key, this.display.modes));
  }

  /** Sends `keys` as if typed, with the latched modifiers. */
  type(keys: string): void {
    this.input("toolbar", keys);
  }

  /**
   * Tells whether pasting `text` may press Enter, so ask first. Bracketed paste proves nothing on the alternate screen: newer
   * tmux always turns it on, and takes the brackets off for a program that does not want them.
   */
  pasteMayRun(text: string): boolean {
    const { bracketedPaste, alternateScreen } = this.display.modes;
    return (!bracketedPaste || alternateScreen) && /[\r\n]/.test(text);
  }

  /** Inserts `text` as a paste, with no control character but tabs and line breaks. See `pasteMayRun`. */
  paste(text: string): void {
    this.input("paste", encodePaste(text, this.display.modes.bracketedPaste));
  }

  /** Pastes `text` and presses Enter once, which runs all of its lines whether or not the paste is bracketed. */
  runText(text: string): void {
    this.input("paste", `${encodePaste(text.replace(/\r?\n$/, ""), this.display.modes.bracketedPaste)}\r`);
  }

  /** Gives the text of the rows on screen, with wrapped lines joined. It is empty while no page is mounted. */
  readScreen(): Promise<string> {
    return this.display.readScreen();
  }

  /** Moves to a match in the scrollback and updates `state.matches`. An empty query ends the search. */
  search(query: string, toward: "older" | "newer" = "older"): void {
    if (!query) this.state.setState({ matches: null });
    this.post({ type: "search", query, toward });
  }

  scrollPage(toward: "older" | "newer"): void {
    this.post({ type: "scrollPage", toward });
  }

  /** Gives the terminal the keyboard, or puts the keyboard away. */
  setKeyboard(shown: boolean): void {
    this.display.page?.setKeyboard(shown);
  }

  /** Shows the terminal on a page that has just loaded. Returns the function that detaches it. */
  attach(page: TerminalPage): () => void {
    const detach = this.display.attach(page);
    this.history.reset();
    return detach;
  }

  setVisible(visible: boolean): void {
    this.display.setVisible(visible);
  }

  /** Takes a message from the attached page. */
  receive(event: TerminalEvent): void {
    switch (event.type) {
      case "fitted":
        this.resize(event.size);
        return this.isFitted.setState(true);
      case "historyWanted":
      case "historyShown":
      case "historyClosed":
        return this.history.receive(event);
      case "keys":
        return this.input("keyboard", event.text);
      case "report":
        return this.send(typeof event.data === "string" ? event.data : Uint8Array.from(event.data));
      case "matches":
        return this.state.setState({ matches: event.matches });
      default:
        return this.display.receive(event);
    }
  }

  private takeOutput(base64: string): void {
    this.display.append({ kind: "output", base64 }, this.size);
    this.signals.noteOutput(base64);
    this.recent.noteOutput(base64, this.size);
    this.printed.emit(base64);
  }

  private release(shell: SshShell | null): void {
    if (!shell || this.shell !== shell) return;
    this.shell = null;
    this.display.noteShellEnd();
    this.signals.noteShellEnd();
    this.stopPredicting();
  }

  private resize(size: TerminalSize): void {
    if (size.cols === this.size.cols && size.rows === this.size.rows) return;
    this.size = size;
    this.recent.noteResize();
    this.display.append({ kind: "resize" }, this.size);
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
    const keys = source === "paste" ? null : this.latches.applyTo(text);
    this.typed.emit(keys ?? text);
    this.write(keys ?? text);
    if (source === "keyboard" && keys === text) return;
    // The line has changed in a way that the page's keyboard knows nothing of.
    this.post({ type: "predict", keys: keys ?? (text.includes("\r") ? "\r" : null) });
    this.post({ type: "endWord" });
    this.post({ type: "scrollToEnd" });
  }

  /** While no shell runs, input is dropped, never queued. */
  private write(input: string | Uint8Array): void {
    if (input.length > 0) this.shell?.write(input).catch(ignore);
  }

  private stopPredicting(): void {
    this.post({ type: "predict", keys: null });
  }

  private post(command: TerminalCommand): void {
    this.display.page?.post(command);
  }
}
