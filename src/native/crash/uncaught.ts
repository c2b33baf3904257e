import { Component, type PropsWithChildren, type ReactNode } from "react";
import { AppRegistry } from "react-native";
import { scrub } from "~/crash/scrub";

interface Hermes {
  enablePromiseRejectionTracker(options: { allRejections: true; onUnhandled(id: number, error: unknown): void }): void;
}

/**
 * React Native turns a fatal error into a native crash that quotes its message, so each is scrubbed on its way there.
 * An unhandled rejection is not fatal, and goes to `onRejection`.
 */
export function scrubUncaughtErrors(onRejection: (error: unknown) => void): void {
  const next = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => next(scrub(error), isFatal));

  AppRegistry.setWrapperComponentProvider(() => ScrubbingBoundary);

  (HermesInternal as Hermes).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, error) => onRejection(error),
  });
}

/** Render errors bypass `ErrorUtils`. This catches those that no screen did, and throws them again scrubbed. */
class ScrubbingBoundary extends Component<PropsWithChildren> {
  override state: { error?: Error } = {};

  static getDerivedStateFromError(error: unknown) {
    return { error: scrub(error) };
  }

  override render(): ReactNode {
    if (this.state.error) throw this.state.error;
    return this.props.children;
  }
}
