import { showConnectionDetails } from "~/areas/session/connection-details-sheet";
import { showTabSwitcher } from "~/areas/session/tab-switcher-sheet";
import { showTmuxSessions } from "~/areas/session/tmux-sheet";
import { showLink } from "~/components/sheets/link";
import { MOSH_STARTED } from "../../fakes/mosh";
import { addSession } from "../support/records";

export const routes = {
  "/session": [
    async (core) => void (await addSession(core)),
    async (core) => {
      const session = await addSession(core, { exec: () => MOSH_STARTED }, "open", { useMosh: true });
      session.shell.mosh.status.setState({ keysDropped: true });
    },
    async (core) => {
      const { terminal } = await addSession(core);
      terminal.signals.copyRequest.setState({ text: "uptime", wasInView: true });
      terminal.history.status.setState("failed");
    },
    async (core) => void (await addSession(core, { silent: true }, "connecting")),
    async (core) => void (await addSession(core, { connectError: "unreachable" }, "failed")),
    async (core) => void (await addSession(core)).connection.ssh.end("connectionLost"),
  ],
};

export const sheets = {
  "connection-details": async (core) => {
    const session = await addSession(core);
    return [showConnectionDetails, { session, connection: session.connection.ssh }];
  },
  "tab-switcher": async (core) => {
    await addSession(core);
    return [showTabSwitcher, {}];
  },
  tmux: async (core) => {
    const stdout = "session $0 1 deploy\nwindow $0 @0 0 1 logs\n";
    return [showTmuxSessions, { session: await addSession(core, { exec: () => ({ exitCode: 0, stdout }) }) }];
  },
  link: () => [showLink, { url: "https://example.org/a", host: "example.org" }],
};
