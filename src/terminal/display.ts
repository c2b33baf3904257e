import { createStore } from "zustand/vanilla";
import type { TerminalSize } from "~/ssh/transport";
import { OutputLog } from "./output-log";
import { PageFeed } from "./page-feed";
import type { Content, DisplayEvent, Modes, TerminalCommand } from "./protocol";

export interface TerminalPage {
  post(command: TerminalCommand): void;
  setKeyboard(shown: boolean): void;
}

const PLAIN_MODES: Modes = {
  applicationCursor: false,
  bracketedPaste: false,
  alternateScreen: false,
  keyProtocol: "plain",
  sequences: "",
};

/** This class keeps what a terminal has to show, and has whichever page is attached draw it. */
export class Display {
  /** This says whether the user can see the attached page. */
  readonly visible = createStore(() => false);
  page: TerminalPage | null = null;
  /** These are the modes that the running shell has set, as far as a page has drawn its output. */
  modes = PLAIN_MODES;

  private readonly log = new OutputLog();
  private feed: PageFeed | null = null;
  /** This is the last entry of the previous shell, whose modes no longer count. */
  private endedThrough = 0;
  private screenReaders: ((text: string) => void)[] = [];
  private wake = (): void => {};

  /** @param onGap This fires when a page has caught up after it missed some output. */
  constructor(private readonly onGap: () => void) {}

  /** This is true while a page that the user can see has no room for more output. */
  get isBehind(): boolean {
    return this.visible.getState() && this.feed?.behind === true;
  }

  /** Resolves when `isBehind` may have changed, or the shell has ended. */
  nextChange(): Promise<void> {
    return new Promise((resolve) => (this.wake = resolve));
  }

  append(content: Content, size: TerminalSize): void {
    this.log.append(content, size);
    this.feed?.flush();
  }

  noteShellEnd(): void {
    this.modes = PLAIN_MODES;
    this.endedThrough = Infinity;
    this.wake();
  }

  /** Undoes an ended shell's modes. That waits until there is something to draw, so that an editor stays readable. */
  resetAfterShell(size: TerminalSize): void {
    if (this.endedThrough !== Infinity) return;
    this.endedThrough = this.log.lastId;
    this.append({ kind: "reset" }, size);
  }

  /** Rebuilds the screen on a page that has just loaded, in place of any other. Returns the function that detaches it. */
  attach(page: TerminalPage): () => void {
    this.setPage(page);
    page.post({ type: "visible", visible: this.visible.getState() });
    this.feed?.flush();
    return () => {
      if (this.page === page) this.setPage(null);
    };
  }

  setVisible(visible: boolean): void {
    this.visible.setState(visible);
    this.page?.post({ type: "visible", visible });
    this.wake();
  }

  readScreen(): Promise<string> {
    return new Promise((resolve) => {
      if (!this.page) return resolve("");
      this.screenReaders.push(resolve);
      this.page.post({ type: "readScreen" });
    });
  }

  receive(event: DisplayEvent): void {
    switch (event.type) {
      case "drawn":
        if (event.through > this.endedThrough) this.modes = event.modes;
        this.log.noteModes(event.through, event.modes.sequences);
        this.feed?.acknowledge(event.through);
        return this.wake();
      case "snapshot":
        return this.log.compact(event.through, event.text, event.size);
      case "screen":
        return this.answerReaders(event.text);
    }
  }

  private setPage(page: TerminalPage | null): void {
    this.page = page;
    this.feed = page && new PageFeed(this.log, (entries) => page.post({ type: "draw", entries }), this.onGap);
    this.answerReaders("");
    this.wake();
  }

  private answerReaders(text: string): void {
    for (const resolve of this.screenReaders.splice(0)) resolve(text);
  }
}
