type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Fires with the present state, and again whenever the device changes network. */
  subscribe(listener: (state: { online: boolean }) => void): Unsubscribe;
}

/** `inactive` is on screen but covered, as by a system prompt or the app switcher. */
export type ActivityState = "active" | "inactive" | "background";

export interface AppActivity {
  subscribe(listener: (state: ActivityState) => void): Unsubscribe;
}

export interface BackgroundNotice {
  /** Names the kind of notification in the system's settings. */
  channel: string;
  title: string;
  text: string;
}

export interface BackgroundWork {
  /** True where the system stops sockets soon after the app leaves the screen. */
  readonly suspends: boolean;
  /** Keeps the app running off screen for as long as the system allows. Calling again updates the notice. */
  hold(notice: BackgroundNotice): void;
  /**
   * Keeps the processor running with the screen off, which drains the battery. While the processor sleeps, sockets stay
   * open and an incoming packet wakes it for a moment, but all timers stand still, the engine's keep-alives too.
   */
  keepAwake(awake: boolean): void;
  /** Ends both `hold` and `keepAwake`. */
  release(): void;
}

/** These notifications are made on the device. No push service is involved. */
export interface LocalNotifications {
  /** Asks the user to allow them, unless the system has asked before. */
  askPermission(): void;
  /** Shows a notification in place of any other with this id. */
  show(id: string, notice: BackgroundNotice): void;
  dismiss(id: string): void;
  /** Fires with the id of each notification that the user taps. */
  onOpen(listener: (id: string) => void): void;
}

export interface Display {
  /** Makes the keyboard and system dialogs match the app. */
  setColorScheme(scheme: "system" | "light" | "dark"): void;
  /** Keeps the screen out of the app switcher's preview. */
  setPreviewHidden(hidden: boolean): void;
}
