import {
  type Edit,
  editsOf,
  type Guess,
  guessFor,
  type Line,
  predictLines,
  type Screen,
  showsLine,
  showsPrompt,
  textBeforeCursor,
} from "./line";

/** An echo that usually comes sooner than this needs no prediction. */
const SLOW_ECHO_MS = 50;
const TIMED_ECHOES = 9;
/** A program may redraw its line in several packets. Output that fits no key is judged after this long. */
const REDRAW_MS = 30;
/** A shell adds colours and suggestions within this long of an echo. Later output may be a question. */
const DECORATION_MS = 300;
const ECHOES_AFTER_WRONG_GUESS = 3;
const MOST_PENDING_KEYS = 128;
/** The characters whose echo proves something. Any other could be a password prompt's mask, which is sometimes an x. */
const NEVER_A_MASK = /^(?!x)[\p{L}\p{N}]$/iu;

type Timer = ReturnType<typeof setTimeout>;

interface PendingKey {
  /** Null stands for a control key, a paste or a report. */
  edit: Edit | null;
  sentAt: number;
}

function characterOf({ edit }: PendingKey): string | undefined {
  return typeof edit === "object" ? edit?.insert : undefined;
}

/**
 * Guesses how the screen will look once the keys on their way to the server have been echoed. It judges the server only
 * by the screen, so it serves any source of output.
 *
 * Keys are typed in runs. A control key ends a run, and so does output that no key explains. Nothing of a run is shown
 * until the server has echoed one of its keys as itself, at a place where a program is reading a line.
 */
export class Predictor {
  private pending: PendingKey[] = [];
  /** Characters that left `pending` with no echo seen. Their late echo must not pass for that of a newer key. */
  private unaccounted = new Set<string | undefined>();
  private echoTimes: number[] = [];
  private lastEchoAt = -Infinity;
  private echoesNeeded = 1;
  private inLineEditor = false;
  private showing = false;
  /** The latest screen and when it came, while it fits none of the pending keys. */
  private redraw: { screen: Screen; at: number; timer: Timer } | null = null;
  private expiry: Timer | undefined;

  /** `screen` is always the last one that was understood, to which the pending keys apply. */
  constructor(
    private screen: Screen,
    private readonly show: (guess: Guess | null) => void,
  ) {}

  /** Takes each write to the shell. `keys` is null for one that was not typed. */
  noteInput(keys: string | null): void {
    const sentAt = performance.now();
    const edits = keys === null || keys.length > MOST_PENDING_KEYS ? [null] : editsOf(keys);
    this.pending.push(...edits.map((edit) => ({ edit, sentAt })));
    if (this.pending.length > MOST_PENDING_KEYS) {
      this.giveUpOn(this.pending.length);
      this.pending.push({ edit: null, sentAt });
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
      if (fits[0]) {
        // Keys that undo each other leave the line as it was.
        this.giveUpOn(fits.lastIndexOf(true, this.answerableAt(now)));
        if (now - this.lastEchoAt > DECORATION_MS) this.requireEchoes(1);
      } else {
        this.confirm(fits.indexOf(true), screen, now);
      }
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

  /** Records that `screen` shows the echo of the first `count` pending keys. */
  private confirm(count: number, screen: Screen, now: number): void {
    const key = this.pending.splice(0, count).at(-1)!;
    this.echoTimes = [...this.echoTimes, now - key.sentAt].slice(-TIMED_ECHOES);
    this.lastEchoAt = now;

    // While a command runs, the system echoes whatever is typed, up to the moment that the command asks for a password.
    // That echo has no prompt before it, and no bracketed paste. Newer tmux leaves bracketed paste on, hence the space.
    this.inLineEditor ||= screen.bracketedPaste && textBeforeCursor(screen).includes(" ");

    const character = characterOf(key);
    if (!character || !NEVER_A_MASK.test(character) || this.unaccounted.has(character)) return;
    this.unaccounted.clear();
    this.echoesNeeded = Math.max(this.echoesNeeded - 1, 0);
  }

  private awaitRedraw(screen: Screen, now: number): void {
    const guessedWrong = this.showing && this.pending.every(({ edit }) => edit !== null);
    const timer = this.redraw?.timer ?? setTimeout(() => this.startRun(guessedWrong), REDRAW_MS);
    this.redraw = { screen, at: now, timer };
  }

  /** Starts afresh from a screen that no key explains, and works out which keys it cannot have answered yet. */
  private startRun(guessedWrong: boolean): void {
    const { screen, at } = this.redraw!;
    const answerable = this.pending.slice(0, this.answerableAt(at));
    const runStart = answerable.map(({ edit }) => edit).lastIndexOf(null) + 1;
    // The character before the cursor says how far the server has come. A key that is kept too long goes at the next echo.
    const lastDrawn = [...textBeforeCursor(screen)].at(-1) ?? "";
    this.giveUpOn(Math.max(runStart, answerable.map(characterOf).lastIndexOf(lastDrawn) + 1));

    this.screen = screen;
    this.redraw = null;
    this.inLineEditor = showsPrompt(screen);
    // A pause that was earned before a control key does not outlast it.
    if (runStart > 0) this.echoesNeeded = 1;
    else this.requireEchoes(guessedWrong ? ECHOES_AFTER_WRONG_GUESS : 1);
    this.update();
  }

  /** How many of the pending keys were sent early enough for their answer to have come by `time`. */
  private answerableAt(time: number): number {
    const quickest = this.echoTimes.length > 0 ? Math.min(...this.echoTimes) : 0;
    return this.pending.filter(({ sentAt }) => time - sentAt >= 0.8 * quickest).length;
  }

  private giveUpOn(count: number): void {
    for (const key of this.pending.splice(0, count)) this.unaccounted.add(characterOf(key));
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
