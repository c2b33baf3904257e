import { showConnectionDetails } from "~/areas/session/connection-details-sheet";
import { showTabSwitcher } from "~/areas/session/tab-switcher-sheet";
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
  link: () => [showLink, { url: "https://example.org/a", host: "example.org" }],
};
