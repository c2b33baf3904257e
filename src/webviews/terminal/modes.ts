import type { Terminal } from "@xterm/xterm";
import type { KeyProtocol } from "~/terminal/keys";
import type { Modes } from "~/terminal/protocol";
import { SEPARATE_EMOJI_MODE } from "~/terminal/widths";

export const ENTER_ALTERNATE = "\x1b[?1049h";

const MOUSE_MODES = { none: 0, x10: 9, vt200: 1000, drag: 1002, any: 1003 };
const MOUSE_ENCODINGS = [1006, 1016];
const SHOW_CURSOR = 25;
const ALTERNATE_SCROLL = 1007;
const ASK_FOR_KEYS: Record<KeyProtocol, string> = { plain: "", kitty: "\x1b[>1u", xterm: "\x1b[>4;1m" };
const MAX_KITTY_FLAGS = 16;

/** Follows the terminal's modes, including those that xterm.js neither exposes nor serializes. */
export class ModeWatcher {
  /** While this is on, scrolling the alternate screen sends arrow keys. */
  alternateScroll = true;
  joinsEmoji = true;

  /** Kitty's keyboard protocol keeps a stack of flags for each of the two screens. */
  private kittyFlags: Record<"normal" | "alternate", number[]> = { normal: [], alternate: [] };
  private modifyOtherKeys = false;
  private cursorHidden = false;
  private cursorShape = "";
  private mouseEncoding = 0;
  private scrollRegion = "";

  constructor(private readonly term: Terminal) {
    // Each handler returns false, which leaves the sequence to xterm.js as well.
    const watch = (id: { prefix?: string; intermediates?: string; final: string }, see: (params: number[]) => void) =>
      term.parser.registerCsiHandler(id, (params) => {
        see(params.flat());
        return false;
      });
    watch({ prefix: "?", final: "h" }, (modes) => this.switch(modes, true));
    watch({ prefix: "?", final: "l" }, (modes) => this.switch(modes, false));
    watch({ final: "r" }, (rows) => (this.scrollRegion = `\x1b[${rows.join(";")}r`));
    watch({ intermediates: " ", final: "q" }, ([shape]) => (this.cursorShape = `\x1b[${shape} q`));
    watch({ intermediates: "!", final: "p" }, () => this.softReset());
    watch({ prefix: ">", final: "m" }, ([keys, level = 0]) => {
      if (!keys || keys === 4) this.modifyOtherKeys = keys === 4 && level > 0;
    });
    const watchKitty = (prefix: string, change: (stack: number[], value: number) => number[]) =>
      watch({ prefix, final: "u" }, ([value = 0]) => {
        const screen = term.buffer.active.type;
        this.kittyFlags[screen] = change(this.kittyFlags[screen], value).slice(-MAX_KITTY_FLAGS);
      });
    watchKitty(">", (stack, flags) => [...stack, flags]);
    watchKitty("=", (stack, flags) => [...stack.slice(0, -1), flags]);
    watchKitty("<", (stack, count) => stack.slice(0, -(count || 1)));
    term.parser.registerEscHandler({ final: "c" }, () => {
      this.softReset();
      this.mouseEncoding = 0;
      return false;
    });
    term.onResize(() => (this.scrollRegion = ""));
    term.buffer.onBufferChange(() => {
      this.scrollRegion = "";
      this.kittyFlags.alternate = [];
    });
  }

  current(): Modes {
    const { modes, buffer } = this.term;
    const alternateScreen = buffer.active.type === "alternate";
    return {
      applicationCursor: modes.applicationCursorKeysMode,
      bracketedPaste: modes.bracketedPasteMode,
      alternateScreen,
      keyProtocol: this.keyProtocol(),
      sequences: (alternateScreen ? ENTER_ALTERNATE : "") + this.inputAndCursor(),
    };
  }

  /** What has to follow the serialize addon's output to make it complete. */
  afterSnapshot(): string {
    const { cursorX, cursorY } = this.term.buffer.active;
    return `${this.inputAndCursor()}${this.scrollRegion}\x1b[${cursorY + 1};${cursorX + 1}H`;
  }

  private keyProtocol(): KeyProtocol {
    if (this.kittyFlags[this.term.buffer.active.type].at(-1)) return "kitty";
    return this.modifyOtherKeys ? "xterm" : "plain";
  }

  private inputAndCursor(): string {
    const { modes } = this.term;
    const on = [
      modes.applicationCursorKeysMode && 1,
      modes.applicationKeypadMode && 66,
      modes.sendFocusMode && 1004,
      modes.bracketedPasteMode && 2004,
      MOUSE_MODES[modes.mouseTrackingMode],
      this.mouseEncoding,
      !this.joinsEmoji && SEPARATE_EMOJI_MODE,
    ];
    const switches = on.map((mode) => (mode ? `\x1b[?${mode}h` : "")).join("");
    const scrolling = this.alternateScroll ? "" : `\x1b[?${ALTERNATE_SCROLL}l`;
    const cursor = this.cursorShape + (this.cursorHidden ? `\x1b[?${SHOW_CURSOR}l` : "");
    return switches + scrolling + ASK_FOR_KEYS[this.keyProtocol()] + cursor;
  }

  private switch(modes: number[], on: boolean): void {
    for (const mode of modes) {
      if (mode === SHOW_CURSOR) this.cursorHidden = !on;
      if (mode === ALTERNATE_SCROLL) this.alternateScroll = on;
      if (mode === SEPARATE_EMOJI_MODE) this.joinsEmoji = !on;
      if (MOUSE_ENCODINGS.includes(mode)) this.mouseEncoding = on ? mode : 0;
    }
  }

  private softReset(): void {
    this.alternateScroll = this.joinsEmoji = true;
    this.kittyFlags = { normal: [], alternate: [] };
    this.cursorHidden = this.modifyOtherKeys = false;
    this.cursorShape = this.scrollRegion = "";
  }
}
