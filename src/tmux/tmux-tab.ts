import { createStore } from "zustand/vanilla";
import type { HostConnection } from "~/connections/host-connection";
import { AppError } from "~/errors/app-error";
import { toRemotePath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import type { HistorySource } from "~/terminal/remote-history";
import { parseListing, type TmuxSession, type TmuxWindow } from "./listing";
import {
  attachScript,
  endScript,
  folderScript,
  historyScript,
  listScript,
  newWindowScript,
  NOT_INSTALLED,
  PROGRAM_HAS_SCREEN,
  selectScript,
} from "./scripts";

/** This is room for 50,000 long lines in colour. */
const MAX_HISTORY_BYTES = 32 * 1024 * 1024;

const knownToHaveTmux = new WeakSet<HostConnection>();

export interface TmuxStart {
  /** This is `missing` when the server has no tmux, and `attached` when nothing needs to know if the session is new. */
  state: "new" | "reattached" | "attached" | "missing";
  /** This runs in the terminal in place of the login shell. */
  command?: string;
}

/** This class is a tab's side of tmux. It sets options only in the tab's own session, and never enters copy mode. */
export class TmuxTab {
  /** This names the session that the tab shows in place of its own, and to which it returns after a reconnect. */
  readonly otherSession = createStore<string | undefined>(() => undefined);

  private hasAttached = false;

  /** @param name This names the tab's own session. */
  constructor(
    private readonly name: string,
    private readonly connection: () => HostConnection,
  ) {}

  /** Says how the tab's next shell gets into tmux. It gives undefined if that shell should be a plain one. */
  async prepare(): Promise<TmuxStart | undefined> {
    const connection = this.connection();
    const uses = { agent: connection.forwardsAgent, mosh: connection.host.useMosh === true };
    const hasChoice = this.hasAttached || this.otherSession.getState() !== undefined;
    // A further tab saves the listing's two round trips, unless a startup snippet depends on its answer.
    if (knownToHaveTmux.has(connection) && !hasChoice && !connection.host.startupSnippetId) {
      this.hasAttached = true;
      return { state: "attached", command: attachScript(this.name, "own", uses) };
    }
    const sessions = await this.list();
    if (!sessions) return { state: "missing" };
    knownToHaveTmux.add(connection);
    const other = sessions.find(({ name }) => name === this.otherSession.getState());
    this.otherSession.setState(other?.name);
    this.hasAttached = other !== undefined || connection.host.resumeWithTmux;
    if (!this.hasAttached) return undefined;
    const state = other || sessions.some(({ name }) => name === this.name) ? "reattached" : "new";
    return { state, command: attachScript(this.name, other ? { sessionId: other.id } : "own", uses) };
  }

  /** Lists the server's sessions, or gives undefined if it has no tmux. */
  async list(signal?: AbortSignal): Promise<TmuxSession[] | undefined> {
    const { exitCode, stdout } = await this.connection().exec(listScript(this.name), "", signal);
    if (exitCode === NOT_INSTALLED) return undefined;
    // A client that an earlier tab of this name left behind says nothing about this tab.
    const sessions = parseListing(stdout).map((each) => ({ ...each, isShown: each.isShown && this.hasAttached }));
    const shown = sessions.find(({ isShown }) => isShown);
    if (shown) this.remember(shown);
    return sessions;
  }

  /** Makes `window` the one that its session shows, and leaves the tab where it is. */
  select(session: TmuxSession, window: TmuxWindow): Promise<void> {
    return this.run(selectScript(undefined, session.id, window.id));
  }

  /** Shows `window` in this tab, which must be in tmux. */
  async switchTo(session: TmuxSession, window: TmuxWindow): Promise<void> {
    await this.run(selectScript(this.name, session.id, window.id));
    this.remember(session);
  }

  /** Gives the folder of the pane that the tab shows, if tmux knows it. */
  async currentFolder(): Promise<RemotePath | undefined> {
    const marker = "whelk-folder:";
    const { stdout } = await this.connection().exec(folderScript(this.name, marker));
    const folder = stdout.split(marker)[1]?.slice(0, -1);
    return folder ? toRemotePath(folder) : undefined;
  }

  /** Adds a window in `folder` to the session that the tab shows. */
  openWindow(folder: RemotePath): Promise<void> {
    return this.run(newWindowScript(this.name, folder));
  }

  /** Ends the tab's own session, with all that runs in it. */
  endOwnSession(): Promise<void> {
    return this.run(endScript(this.name));
  }

  readonly readHistory: HistorySource = async (request, onText, signal) => {
    const marker = `whelk-history-${Date.now()}`;
    const script = historyScript(this.name, request, marker);
    const command = await this.connection().withChannel((ssh) => ssh.run(script, signal));
    const decoder = new TextDecoder();
    let [text, markers, bytes] = ["", 0, 0];
    try {
      for (;;) {
        const output = await command.read();
        if ("exitCode" in output) {
          if (output.exitCode === PROGRAM_HAS_SCREEN) return "program";
          if (output.exitCode !== 0 || markers < 2) throw new AppError("remoteFailure");
          onText(text);
          return "history";
        }
        if ((bytes += output.stdout.length) > MAX_HISTORY_BYTES) throw new AppError("remoteFailure");
        text += decoder.decode(output.stdout, { stream: true });
        for (let at; markers < 2 && (at = text.indexOf(`${marker}\n`)) >= 0; markers++) {
          if (markers === 1) onText(text.slice(0, at));
          text = text.slice(at + marker.length + 1);
        }
      }
    } finally {
      void command.close();
    }
  };

  private remember({ name }: TmuxSession): void {
    this.otherSession.setState(name === this.name ? undefined : name);
  }

  private async run(script: string): Promise<void> {
    const { exitCode } = await this.connection().exec(script);
    if (exitCode !== 0) throw new AppError("remoteFailure");
  }
}
