import type { Connections } from "~/connections/connections";
import type { HostConnection } from "~/connections/host-connection";
import type { ConnectionStatus } from "~/connections/status";
import { hasCode } from "~/errors/app-error";
import type { Files } from "~/files/files";
import { sortOrders } from "~/files/listing";
import type { Session } from "~/session/session";
import type { Sessions } from "~/session/sessions";
import type { SessionStatus } from "~/session/status";
import { type Pane, paneViews, type Workspace } from "~/session/workspace";
import { ifStorable, type Store } from "~/store";
import type { StoredWorkspace } from "~/store/workspace";
import { isOn } from "~/tunnels/status";
import type { Tunnels } from "~/tunnels/tunnels";
import type { Subject } from "~/viewer/content";
import type { Viewers } from "~/viewer/viewers";

type StoredTab = StoredWorkspace["tabs"][number];
type StoredPane = StoredWorkspace["panes"][number];

interface Dependencies {
  store: Store;
  connections: Connections;
  sessions: Sessions;
  workspace: Workspace;
  files: Files;
  viewers: Viewers;
  tunnels: Tunnels;
}

/**
 * This class stores the tabs, panes, folders, viewed file and running tunnels as they change, and opens them again after
 * the app has been ended. What it opens asks no question, runs no startup snippet and does not act as root.
 */
export class Restoration {
  /** The user was last on this screen, or on one above it. */
  screen: StoredWorkspace["screen"] = "hosts";

  /** These connections were open in an earlier launch, even if they have not opened in this one. */
  private readonly restored = new Set<HostConnection>();
  private readonly watched = new WeakSet<object>();
  /** The viewer showed this in the last launch, and has not been opened again yet. */
  private lastViewed: Subject | undefined;
  /** This is undefined until `start`, before which nothing is stored. */
  private storedJson: string | undefined;

  constructor(private readonly dependencies: Dependencies) {}

  /** Opens what is stored, and stores each later change. Call it once, when App lock has been passed. */
  start(): void {
    const { store, connections, sessions, workspace, viewers, tunnels } = this.dependencies;
    const stored = store.workspace.get();
    if (stored) this.restore(stored);
    this.storedJson = JSON.stringify(stored ?? this.describe());
    for (const { state } of [connections, sessions, workspace, viewers, tunnels]) state.subscribe(() => this.save());
    this.save();
  }

  setScreen(screen: StoredWorkspace["screen"]): void {
    this.screen = screen;
    this.save();
  }

  /** Opens the viewer on the file that it showed in the last launch, and tells whether there was one. */
  reopenViewer(): boolean {
    const subject = this.lastViewed;
    this.lastViewed = undefined;
    if (subject) this.dependencies.viewers.open(subject, "never");
    return subject !== undefined;
  }

  private restore({ tabs, panes, focused, splitPercent, viewed, runningTunnelIds, screen }: StoredWorkspace): void {
    const { connections, workspace, files, tunnels } = this.dependencies;
    const opened = tabs.map((tab) => this.restoreTab(tab));
    const toPane = (pane: StoredPane): Pane | undefined => {
      const session = pane && opened[pane.tab];
      return session ? { session, view: paneViews.find((view) => view === pane.view) ?? "terminal" } : undefined;
    };
    workspace.restore([toPane(panes[0]), toPane(panes[1])], focused, splitPercent);
    for (const pane of panes.map(toPane)) if (pane?.view === "files") files.of(pane.session).isRestoredInView = true;
    const viewedTab = viewed && opened[viewed.tab];
    if (viewedTab) this.lastViewed = { access: files.of(viewedTab).user, path: viewed.path };
    tunnels.restore(runningTunnelIds);
    for (const connection of connections.active()) this.restored.add(connection);
    this.screen = screen;
  }

  private restoreTab({
    hostId,
    number,
    connects,
    tmuxSession,
    size,
    folder,
    order,
    showHidden,
  }: StoredTab): Session | undefined {
    const { store, sessions, files } = this.dependencies;
    const host = store.hosts.get(hostId);
    if (!host) return undefined;
    const session = sessions.open(host, { number, tmuxSession, size, connect: connects ? "silently" : "never" });
    const browser = files.of(session);
    browser.open(folder);
    browser.set({ order: sortOrders.find((known) => known === order) ?? "name", showHidden });
    return session;
  }

  private save(): void {
    if (this.storedJson === undefined) return;
    for (const connection of this.restored) {
      if (connection.status.getState().state === "closed") this.restored.delete(connection);
    }
    const description = this.describe();
    const json = JSON.stringify(description);
    if (json === this.storedJson) return;

    const stored = this.dependencies.store.workspace;
    const isStored = ifStorable(() => stored.set(description));
    // An outdated workspace could start a tunnel that the user has stopped, which is worse than restoring nothing.
    if (!isStored) ifStorable(() => stored.remove());
    this.storedJson = isStored ? json : "";
  }

  private describe(): StoredWorkspace {
    const { sessions, workspace, tunnels } = this.dependencies;
    const { panes, focused, splitPercent } = workspace.state.getState();
    // A tab whose host has been edited to lead elsewhere would come back on another server.
    const tabs = sessions.all().filter(({ connection }) => !connection.isOutdated);
    const fromPane = (pane: Pane | undefined): StoredPane =>
      pane && tabs.includes(pane.session) ? { tab: tabs.indexOf(pane.session), view: pane.view } : null;
    const running = [...tunnels.state.getState()].filter(([, status]) => isOn(status) && this.mayReconnect(status.via));

    return {
      tabs: tabs.map((session) => this.describeTab(session)),
      panes: [fromPane(panes[0]), fromPane(panes[1])],
      focused,
      splitPercent,
      viewed: this.describeViewed(tabs),
      runningTunnelIds: running.map(([id]) => id),
      screen: this.screen,
    };
  }

  private describeTab(session: Session): StoredTab {
    const browser = this.dependencies.files.of(session);
    this.watch(browser.state);
    const { folder, order, showHidden } = browser.state.getState();
    const connects = this.mayReconnect(session.connection) && isStillWanted(session.status.getState());
    const tmuxSession = session.tmux.otherSession.getState();
    const size = session.host.resumeWithTmux || tmuxSession !== undefined ? session.terminal.size : undefined;
    return { hostId: session.host.id, number: session.number, connects, tmuxSession, size, folder, order, showHidden };
  }

  /** A command's output is left out, since it would have to be run again. So is a picture, which may have ended the app. */
  private describeViewed(tabs: readonly Session[]): StoredWorkspace["viewed"] {
    const { viewer } = this.dependencies.viewers.state.getState();
    if (!viewer) return undefined;
    this.watch(viewer.state);
    const { subject } = viewer;
    const tab = tabs.findIndex(({ connection }) => connection === subject.access.connection);
    const isPicture = viewer.state.getState().shown?.kind === "picture";
    return tab >= 0 && "path" in subject && !isPicture ? { tab, path: subject.path } : undefined;
  }

  private watch(state: { subscribe(listener: () => void): unknown }): void {
    if (!this.watched.has(state)) state.subscribe(() => this.save());
    this.watched.add(state);
  }

  /** Only a connection whose sign-in has worked is made again unasked. */
  private mayReconnect(connection: HostConnection | undefined): boolean {
    if (!connection) return false;
    return (connection.wasOpen || this.restored.has(connection)) && isStillWanted(connection.status.getState());
  }
}

/** Tells whether neither the user nor the server has put an end to a connection or tab. */
function isStillWanted(status: ConnectionStatus | SessionStatus): boolean {
  if (status.state !== "failed") return status.state !== "closed";
  // The engine can go a moment before the rest of the app does, and that failure is `internal`.
  return status.restarts || hasCode(status.failure, "needsAnswer", "internal");
}
