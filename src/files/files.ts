import type { Connections } from "~/connections/connections";
import type { HostConnection } from "~/connections/host-connection";
import type { Store } from "~/store";
import { Emitter } from "~/utils/emitter";
import { type FileAccess, HostFiles } from "./file-access";
import { FileBrowser } from "./file-browser";
import { Places } from "./places";

/** This is all that a file browser needs of the tab that shows it. */
interface Tab {
  readonly connection: HostConnection;
  readonly ended: Emitter<void>;
}

/** This class gives the remote files of each connection, and each tab its own browser. */
export class Files {
  /** This fires whenever an account's own `opened` does. */
  readonly opened = new Emitter<FileAccess>();

  private readonly hosts = new WeakMap<HostConnection, HostFiles>();
  private readonly browsers = new WeakMap<Tab, FileBrowser>();

  constructor(
    private readonly connections: Connections,
    private readonly store: Store,
  ) {
    connections.changed.subscribe((connection) => this.on(connection));
  }

  on(connection: HostConnection): HostFiles {
    const known = this.hosts.get(connection);
    if (known) return known;
    const files = new HostFiles(connection);
    for (const access of [files.user, files.root]) access.opened.subscribe(() => this.opened.emit(access));
    this.hosts.set(connection, files);
    return files;
  }

  /** A tab that has moved to another server gets a new browser. */
  of(tab: Tab): FileBrowser {
    const known = this.browsers.get(tab);
    if (known?.user.connection === tab.connection) return known;
    const browser = new FileBrowser(this.on(tab.connection), new Places(this.store, tab.connection.host.id));
    // Root lasts through a reconnect, but not through a failure or into a session that the user starts afresh.
    tab.ended.subscribe(() => browser.leaveRoot());
    this.browsers.set(tab, browser);
    // This comes last, since a subscriber to the old browser may ask for the new one.
    known?.leaveRoot();
    return browser;
  }

  /** Gives the access with which to try again. Once its connection is down, that is where the saved host now leads. */
  forRetry(access: FileAccess): FileAccess {
    const { connection, isRoot } = access;
    return connection.ssh ? access : this.on(this.connections.of(connection.host))[isRoot ? "root" : "user"];
  }
}
