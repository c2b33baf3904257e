export interface CrashContext {
  /** The name of the active session's state, or `none`. */
  sessionState: string;
}

export interface CrashReporter {
  /** While off, nothing is collected, kept or sent. */
  setEnabled(enabled: boolean): Promise<void>;
  report(error: Error, context: CrashContext): void;
}
