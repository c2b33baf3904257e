import { EditorDetector } from "./editor-detector";
import { type Edit, editsOf, type Guess, guessFor, isControl, type Line, predictLines, showsLine } from "./line";
import { hasNewWords, type Screen } from "./screen";

/** An echo that usually comes sooner than this needs no prediction. */
const SLOW_ECHO_MS = 50;
const TIMED_ECHOES = 9;
/** A program may redraw its line in several packets. Output that fits no key is judged after this long. */
const REDRAW_MS = 30;
/** A shell adds colours and suggestions within this long of an echo. Later output may be a question. */
const DECORATION_MS = 300;
const ECHOES_AFTER_WRONG_GUESS = 3;
const MOST_PENDING_KEYS = 128;
/** Linux keeps this much input for a program that is not reading. */
const MOST_TYPED_AHEAD = 4096;
/** Only the echo of these characters proves anything. Any other could be a password prompt's mask, which is sometimes an x. */
const NEVER_A_MASK = /^(?!x)[\p{L}\p{N}]$/iu;

type Timer = ReturnType<typeof setTimeout>;

interface PendingKey {
  edit: Edit;
  sentAt: number;
}

function characterOf({ edit }: PendingKey): string {
  return typeof edit === "object" ? edit.insert : "";
}

function textOf(keys: PendingKey[]): string {
  return keys.map(characterOf).join("");
}

/**
 * Guesses how the screen will look once the keys on their way to the server have been echoed. It judges the server only
 * by the screen, so it serves any source of output.
 *
 * Keys are typed in runs. A control key ends a run, and so does output that no key explains. Nothing of a run is shown
 * until a line editor has echoed one of its keys as itself.
 */
export class Predictor {
  private pending: PendingKey[] = [];
  /** These characters have left `pending` since the last Enter did. */
  private typedOnLine = "";
  /** These characters left `pending` before a line editor echoed them. That echo must not pass for a newer key's. */
  private unaccounted = "";
  private echoedInRun = "";
  private readonly detector = new EditorDetector();
  private echoTimes: number[] = [];
  private lastEchoAt = -Infinity;
  private echoesNeeded = 1;
  private inLineEditor: boolean;
  private showing = false;
  /** This is the latest screen and when it came, while it fits none of the pending keys. */
  private redraw: { screen: Screen; at: number; timer: Timer } | null = null;
  private expiry: Timer | undefined;

  /** `screen` is always the last one that was understood, to which the pending keys apply. */
  constructor(
    private screen: Screen,
    private readonly show: (guess: Guess | null) => void,
  ) {
    this.inLineEditor = this.detector.detect(screen, "");
  }

  /** Takes each write to the shell. `keys` is null for one that was not typed. */
  noteInput(keys: string | null): void {
    const sentAt = performance.now();
    const edits: Edit[] = keys === null || keys.length > MOST_PENDING_KEYS ? ["unknown"] : editsOf(keys);
    this.pending.push(...edits.map((edit) => ({ edit, sentAt })));
    if (this.pending.length > MOST_PENDING_KEYS) {
      this.giveUpOn(this.pending.length);
      this.pending.push({ edit: "unknown", sentAt });
    }
    this.update();
  }

  /** Takes the screen as it is after each piece of output. */
  noteOutput(screen: Screen): void {
    const now = performance.now();
    const sameProgram = screen.bracketedPaste === this.screen.bracketedPaste;
    const fits = this.lines().map((line) => sameProgram && showsLine(screen, line));

    if (!fits.includes(true)) {
      this.awaitRedraw(screen, now);
    } else {
      const echoed = this.take(fits.indexOf(true));
      if (echoed.length > 0) {
        this.noteEcho(echoed, now);
      } else {
        // Keys that undo each other leave the line as it was.
        this.giveUpOn(fits.lastIndexOf(true, this.answerableAt(now)));
        if (now - this.lastEchoAt > DECORATION_MS) this.requireEchoes(1);
      }
      if (hasNewWords(this.screen, screen, textOf(echoed))) this.requireEchoes(1);
      clearTimeout(this.redraw?.timer);
      this.redraw = null;
      this.screen = screen;
    }
    this.update();
  }

  private lines(): Line[] {
    const edits = this.pending.map(({ edit }) => edit);
    return predictLines(this.screen, edits);
  }

  private noteEcho(keys: PendingKey[], now: number): void {
    const key = keys.at(-1)!;
    this.echoTimes = [...this.echoTimes, now - key.sentAt].slice(-TIMED_ECHOES);
    this.lastEchoAt = now;

    // What the system echoes while a command runs, the shell echoes again at its next prompt.
    if (!this.inLineEditor) return this.expectLateEcho(keys);
    this.echoedInRun += textOf(keys);
    if (!NEVER_A_MASK.test(characterOf(key)) || this.unaccounted.includes(this.echoedInRun)) return;
    this.unaccounted = "";
    this.echoesNeeded = Math.max(this.echoesNeeded - 1, 0);
  }

  private awaitRedraw(screen: Screen, now: number): void {
    const guessedWrong = this.showing && !this.pending.some(({ edit }) => isControl(edit));
    const timer = this.redraw?.timer ?? setTimeout(() => this.startRun(guessedWrong), REDRAW_MS);
    this.redraw = { screen, at: now, timer };
  }

  /** Starts afresh from a screen that no key explains, and works out which keys it cannot have answered yet. */
  private startRun(guessedWrong: boolean): void {
    const { screen, at } = this.redraw!;
    const answerable = this.pending.slice(0, this.answerableAt(at));
    const runStart = answerable.map(({ edit }) => isControl(edit)).lastIndexOf(true) + 1;
    // The character before the cursor says how far the server has come. A key that is kept too long goes at the next echo.
    const lastDrawn = screen.row.slice(screen.pane.start, screen.column).filter(Boolean).at(-1);
    this.giveUpOn(Math.max(runStart, lastDrawn ? answerable.map(characterOf).lastIndexOf(lastDrawn) + 1 : 0));

    this.screen = screen;
    this.redraw = null;
    this.echoedInRun = "";
    this.inLineEditor = this.detector.detect(screen, this.typedOnLine + textOf(this.pending));
    // A pause that was earned before a control key does not outlast it.
    if (runStart > 0) this.echoesNeeded = 1;
    else this.requireEchoes(guessedWrong ? ECHOES_AFTER_WRONG_GUESS : 1);
    this.update();
  }

  /** Counts the pending keys that were sent early enough for their answer to have come by `time`. */
  private answerableAt(time: number): number {
    const quickest = this.echoTimes.length > 0 ? Math.min(...this.echoTimes) : 0;
    return this.pending.filter(({ sentAt }) => time - sentAt >= 0.8 * quickest).length;
  }

  private giveUpOn(count: number): void {
    this.expectLateEcho(this.take(count));
  }

  private expectLateEcho(keys: PendingKey[]): void {
    this.unaccounted = (this.unaccounted + textOf(keys)).slice(-MOST_TYPED_AHEAD);
  }

  /** Removes the oldest pending keys, and gives them. */
  private take(count: number): PendingKey[] {
    const keys = this.pending.splice(0, count);
    for (const key of keys) {
      if (key.edit === "enter") this.detector.endLine();
      this.typedOnLine = key.edit === "enter" ? "" : this.typedOnLine + characterOf(key);
    }
    return keys;
  }

  private requireEchoes(count: number): void {
    this.echoesNeeded = Math.max(this.echoesNeeded, count);
  }

  /** Shows the present guess, or none. A guess is wrong once its first echo is clearly later than the usual one. */
  private update(): void {
    clearTimeout(this.expiry);
    const usualMs = [...this.echoTimes].sort((a, b) => a - b)[this.echoTimes.length >> 1] ?? 0;
    const allowed = usualMs >= SLOW_ECHO_MS && this.echoesNeeded === 0 && this.inLineEditor && !this.redraw;
    let line = allowed ? this.lines().slice(1).at(-1) : undefined;

    if (line) {
      const leftMs = this.pending[0]!.sentAt + 1.5 * usualMs + REDRAW_MS - performance.now();
      if (leftMs > 0) {
        this.expiry = setTimeout(() => this.update(), leftMs);
      } else {
        this.requireEchoes(ECHOES_AFTER_WRONG_GUESS);
        line = undefined;
      }
    }
    if (line || this.showing) this.show(line ? guessFor(this.screen, line) : null);
    this.showing = line !== undefined;
  }
}
