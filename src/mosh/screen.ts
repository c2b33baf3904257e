import { SerializeAddon } from "@xterm/addon-serialize";
import type { Terminal } from "@xterm/headless";
import { AppError } from "~/errors/app-error";
import type { TerminalSize } from "~/ssh/transport";
import { createEmulator } from "~/terminal/emulator";
import type { ScreenDiff } from "./instruction";

/** Once a screen's diffs are this long, the emulator folds them into its snapshot. */
const LONG_DIFFS = 8 * 1024;
const MAX_DIFFS = 32 * 1024;
/** With no JIT, a snapshot of a tablet's screen takes tens of milliseconds. The emulator then rests this many times as long. */
const REST_FACTOR = 3;
const MAX_REST_MS = 1000;
let restsUntil = 0;

const CLEAR = "\x1b[r\x1b[0m\x1b[H\x1b[2J";
const CURSOR_VISIBLE = "25";
/** This matches what a diff does besides drawing: it switches a mode, sets the title or clipboard, or rings the bell. */
const EFFECT = /\x1b\[\?(\d{1,4})([hl])|\x1b\](\d{1,3});[^\x07\x1b]*(?:\x07|\x1b\\)|\x07/g;
/** mosh-server cuts a command at 16 KiB. This is as long as it then is with its two introducing bytes and its end. */
const CUT_COMMAND_LENGTH = 16 * 1024 + 3;
const SETTINGS: Record<string, string | undefined> = { 0: "title", 1: "icon", 2: "title", 52: "clipboard" };

/**
 * A screen is one state of the server, kept as the escape sequences that draw it. Its effects are kept apart from the
 * drawing, so that drawing it again rings no bell and copies nothing.
 */
export class Screen {
  /** A server starts with an empty screen of this size. */
  size: TerminalSize = { cols: 80, rows: 24 };

  private snapshot = "";
  private diffs = "";
  private modes = new Set([CURSOR_VISIBLE]);
  private settings = new Map<string, string>();
  private bells = 0;
  /** These identify the screen, and the one that it was made from, without keeping that one alive. */
  private readonly id = Symbol();
  private madeFrom: { id: symbol; diff: string } | undefined;

  /**
   * Gives the screen that results from a diff, and leaves this one showing the same. Gives undefined under a flood that
   * the emulator cannot keep up with.
   */
  after({ output, size }: ScreenDiff): Screen | undefined {
    if (!output && !size) return this;
    const startedAt = performance.now();
    if (this.diffs.length > LONG_DIFFS && startedAt >= restsUntil) {
      [this.snapshot, this.diffs] = [takeSnapshot(this.snapshot + this.diffs, this.size), ""];
      restsUntil = performance.now() + Math.min(REST_FACTOR * (performance.now() - startedAt), MAX_REST_MS);
    }
    if (this.diffs.length > MAX_DIFFS) return undefined;

    const next = new Screen();
    next.size = size ?? this.size;
    next.modes = new Set(this.modes);
    next.settings = new Map(this.settings);
    next.bells = this.bells;
    const diff = output.replace(EFFECT, (effect, mode?: string, switched?: string, command?: string) => {
      if (effect.length === CUT_COMMAND_LENGTH) return "";
      const setting = command && SETTINGS[command];
      if (setting) next.settings.set(setting, effect);
      else if (command) return effect;
      else if (!mode) next.bells++;
      else if (switched === "h") next.modes.add(mode);
      else next.modes.delete(mode);
      return "";
    });
    next.snapshot = this.snapshot;
    next.diffs = this.diffs + diff;
    next.madeFrom = { id: this.id, diff };
    return next;
  }

  /** Gives the output that makes a terminal go from `shown` to this. With `repaint`, it relies on none of its cells. */
  outputFrom(shown: Screen, repaint: boolean): string {
    const { madeFrom } = this;
    let output = !repaint && madeFrom?.id === shown.id ? madeFrom.diff : CLEAR + this.snapshot + this.diffs;
    // Switching any mouse mode off switches them all off, so that comes first.
    for (const mode of shown.modes) if (!this.modes.has(mode)) output += `\x1b[?${mode}l`;
    for (const mode of this.modes) if (!shown.modes.has(mode)) output += `\x1b[?${mode}h`;
    for (const [name, setting] of this.settings) if (shown.settings.get(name) !== setting) output += setting;
    return this.bells > shown.bells ? `${output}\x07` : output;
  }
}

let emulator: { terminal: Terminal; serializer: SerializeAddon } | undefined;

function createSerializingEmulator(): NonNullable<typeof emulator> {
  const terminal = createEmulator({ joinsEmoji: false });
  const serializer = new SerializeAddon();
  terminal.loadAddon(serializer);
  return { terminal, serializer };
}

/** Gives output that leaves the same cells, cursor and pen as `drawing` does, and is about as long as the screen. */
function takeSnapshot(drawing: string, { cols, rows }: TerminalSize): string {
  const { terminal, serializer } = (emulator ??= createSerializingEmulator());
  terminal.resize(cols, rows);
  let parsed = false;
  // After input, xterm.js parses the next write at once. It would otherwise wait for a timer, which may not be running.
  terminal.input("");
  terminal.write(`\x1bc${drawing}`, () => (parsed = true));
  if (!parsed) throw new AppError("internal");

  // Given a whole screen, the addon loses the colour of its last empty rows, so it is given one row at a time.
  const buffer = terminal.buffer.active;
  let snapshot = "";
  for (let row = 0; row < rows; row++) {
    // Only a character that overflows a full row marks the next as its continuation, which copying and links rely on.
    const lastAbove = buffer.getLine(row)?.isWrapped && buffer.getLine(row - 1)?.getCell(cols - 1);
    const overflow = row > 0 && lastAbove && (lastAbove.getChars() || lastAbove.getWidth() === 0) ? " " : "";
    const cells = serializer.serialize({ range: { start: row, end: row }, excludeModes: true });
    snapshot += `\x1b[0m${overflow}\x1b[${row + 1}H${cells}`;
  }
  return `${snapshot}\x1b[${buffer.cursorY + 1};${buffer.cursorX + 1}H`;
}
