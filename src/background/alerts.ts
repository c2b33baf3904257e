import { createStore, type StoreApi } from "zustand/vanilla";
import type { AppActivity, LocalNotifications } from "~/services/device";
import type { Session } from "~/session/session";
import type { Sessions } from "~/session/sessions";
import type { Store } from "~/store";
import { Emitter } from "~/utils/emitter";

/** A tab is heard from at most this often. The last of what it says meanwhile follows when the time is up. */
const INTERVAL_MS = 30_000;

export interface AlertWords {
  /** This names the kind of notification in the system's settings. */
  channel: string;
  bell: string;
  /** Under App lock, a notification says only this. */
  locked: string;
}

interface TabAlerts {
  /** This is the last text that the user was told of since they saw the tab. It is empty for the bell. */
  told?: string;
  waiting?: string;
  timer?: ReturnType<typeof setTimeout>;
}

/** This class tells the user of a bell or a program's notification that they would otherwise miss. */
export class Alerts {
  /** This fires with a program's notification while the app is on screen. */
  readonly announced = new Emitter<{ session: Session; text: string }>();
  /** This holds the tab whose notification was tapped until a screen shows it. On Android, none may be mounted yet. */
  readonly tapped: StoreApi<{ session?: Session }> = createStore(() => ({}));
  /** Set this again when the language changes. */
  words: AlertWords | undefined;

  private readonly tabs = new Map<Session, TabAlerts>();
  private isOffScreen = false;
  private permission: "unneeded" | "needed" | "asked" = "unneeded";

  constructor(
    private readonly notifications: LocalNotifications,
    activity: AppActivity,
    private readonly store: Store,
    sessions: Sessions,
  ) {
    sessions.state.subscribe(({ all }) => all.forEach((session) => this.follow(session)));
    sessions.removed.subscribe((session) => {
      this.withdraw(session);
      clearTimeout(this.tabs.get(session)?.timer);
      this.tabs.delete(session);
    });
    notifications.onOpen((id) => this.tapped.setState({ session: sessions.get(id) }));
    activity.subscribe((state) => {
      this.isOffScreen = state === "background";
      if (state === "active") this.askIfNeeded();
    });
  }

  private follow(session: Session): void {
    if (this.tabs.has(session)) return;
    this.tabs.set(session, {});
    session.terminal.signals.alerted.subscribe((text) => this.tell(session, text));
    session.terminal.visible.subscribe((visible) => visible && this.withdraw(session));
  }

  private tell(session: Session, text: string): void {
    const tab = this.tabs.get(session);
    const isInView = session.terminal.visible.getState() && !this.isOffScreen;
    if (!isInView && this.permission === "unneeded") this.permission = "needed";
    if (!this.isOffScreen) this.askIfNeeded();
    // On screen, the tab's mark says all that a bell does.
    const isNews = text ? text !== tab?.told : this.isOffScreen && tab?.told === undefined;
    if (!tab || !isNews) return;
    if (tab.timer !== undefined) return void (tab.waiting = text || (tab.waiting ?? ""));

    tab.told = this.isOffScreen ? text : undefined;
    tab.timer = setTimeout(() => {
      const { waiting } = tab;
      tab.timer = tab.waiting = undefined;
      if (waiting !== undefined) this.tell(session, waiting);
    }, INTERVAL_MS);
    if (this.isOffScreen) this.notify(session, text);
    else this.announced.emit({ session, text });
  }

  private notify({ id, title }: Session, text: string): void {
    if (!this.words) return;
    const { channel, bell, locked } = this.words;
    const content = this.store.settings.get().appLock ? { title: locked, text: "" } : { title, text: text || bell };
    this.notifications.show(id, { channel, ...content });
  }

  private withdraw(session: Session): void {
    const tab = this.tabs.get(session);
    if (!tab) return;
    this.notifications.dismiss(session.id);
    tab.told = tab.waiting = undefined;
  }

  /** The system can ask only on screen, and its question makes sense only once a tab has wanted attention. */
  private askIfNeeded(): void {
    if (this.permission !== "needed") return;
    this.permission = "asked";
    this.notifications.askPermission();
  }
}
