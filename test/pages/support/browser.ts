export interface Point {
  x: number;
  y: number;
}

export interface TouchStep {
  type: "touchStart" | "touchMove" | "touchEnd";
  /** The fingers that are down afterwards. */
  points: Point[];
  /** When it happens, in epoch milliseconds. */
  time: number;
}

/** What a page test needs of a browser engine. All but `visit` and `screenshot` act on the page's one frame. */
export interface Browser {
  visit(url: string): Promise<void>;
  /** Runs `script` in the frame. It travels as text, so it can use nothing outside itself but `argument`. */
  evaluate<Result, Argument = undefined>(
    script: (argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>>;
  /** Presses a hardware key: one character, or a name such as `Enter`, after any modifiers, as in `Control+c`. */
  press(key: string): Promise<void>;
  /** Clicks with a mouse. */
  click(point: Point): Promise<void>;
  /** Replaces the text that a soft keyboard is composing. */
  compose(text: string): Promise<void>;
  /** Inserts text as a soft keyboard does, in place of any that it is composing. */
  commit(text: string): Promise<void>;
  /** Deletes as a soft keyboard does, with no key code for Backspace. */
  deleteBackward(): Promise<void>;
  /** Sends touch events with no pause between them, in which a press could become a long one. */
  touch(...steps: TouchStep[]): Promise<void>;
  screenshot(): Promise<Buffer>;
  stop(): Promise<void>;
}

/** Large enough for a phone either way up. */
export const WINDOW = { width: 900, height: 900 };
