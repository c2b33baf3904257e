import { View } from "react-native";
import { FilesPane } from "~/areas/files/files-pane";
import { TemporaryHostBanner } from "~/areas/hosts/temporary-host-banner";
import { StatusPane } from "~/areas/status/status-pane";
import { TerminalView } from "~/areas/terminal/terminal-view";
import { TunnelsPane } from "~/areas/tunnels/tunnels-pane";
import { useSessionStatus } from "~/hooks/use-sessions";
import type { Pane } from "~/session/workspace";
import { CopyRequestBanner } from "./copy-request-banner";
import { MoshSilence, SshDownBanner } from "./mosh-status";
import { SessionBanner } from "./session-banner";
import { SessionCover } from "./session-cover";
import { TmuxHistoryBadge } from "./tmux-history-badge";

interface PaneBodyProps {
  pane: Pane;
  visible: boolean;
  focused: boolean;
  onFocus: () => void;
}

export function PaneBody({ pane: { session, view }, visible, focused, onFocus }: PaneBodyProps) {
  const { state } = useSessionStatus(session);
  const { hasOpened, terminal } = session;
  // Status does not wait for a new tab's shell when the host is already connected, as it is from the overview.
  const isReady = hasOpened || (view === "status" && state === "connecting" && session.connection.ssh !== undefined);
  const mosh = visible ? session.shell?.mosh : undefined;

  return (
    <View className="flex-1">
      {hasOpened && visible ? <SessionBanner session={session} /> : null}
      {hasOpened && visible ? <TemporaryHostBanner hostId={session.host.id} /> : null}
      {mosh && view !== "terminal" ? <SshDownBanner session={session} /> : null}
      {visible && view === "terminal" ? <CopyRequestBanner session={session} /> : null}
      {/* The page loads beneath the cover, so that it has its size by the time the shell opens. */}
      <View collapsable={false} aria-hidden={!isReady} className="flex-1">
        {view === "terminal" ? (
          <TerminalView terminal={terminal} visible={visible} focused={focused && hasOpened} onFocus={onFocus} />
        ) : null}
        {mosh && view === "terminal" ? <MoshSilence session={session} mosh={mosh} /> : null}
        {visible && view === "terminal" ? <TmuxHistoryBadge session={session} /> : null}
        {view === "files" && hasOpened ? <FilesPane session={session} /> : null}
        {view === "tunnels" ? <TunnelsPane session={session} /> : null}
        {view === "status" && isReady ? (
          <StatusPane key={session.connection.id} session={session} visible={visible} />
        ) : null}
      </View>
      {!isReady && visible ? (
        <View className="absolute inset-0 bg-ground">
          <SessionCover session={session} />
        </View>
      ) : null}
    </View>
  );
}
