import type { Session } from "~/session/session";
import type { Sessions } from "~/session/sessions";
import { hasEnded } from "~/session/status";
import { FileBrowser } from "./file-browser";

/** The remote files of every session. */
export class Files {
  private readonly browsers = new WeakMap<Session, FileBrowser>();

  constructor(sessions: Sessions) {
    // Root lasts through a dropped link, but not into a connection that the user starts afresh.
    sessions.changed.subscribe((session) => {
      if (hasEnded(session.status.getState().state)) this.browsers.get(session)?.leaveRoot();
    });
  }

  of(session: Session): FileBrowser {
    const browser = this.browsers.get(session) ?? new FileBrowser(session);
    this.browsers.set(session, browser);
    return browser;
  }
}
