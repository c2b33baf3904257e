export interface CrashContext {
  /** The name of the active session's state, or `none`. */
  sessionState: string;
}

export interface CrashReporter {
  /** Call it at each launch too. While off, nothing is collected, kept or sent. */
  setEnabled(enabled: boolean): Promise<void>;
  /** Sets the context that goes with a crash, which leaves no time to ask for one. */
  setContext(context: CrashContext): void;
  /** Records a non-fatal error. Only its fixed code and its stack frames are kept. */
  report(error: unknown, context: CrashContext): void;
}
