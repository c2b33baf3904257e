import { showBlockedByHosts } from "~/components/sheets/blocked-by-hosts";
import { addHost, addSession } from "../support/records";

export const routes = {
  "/": [
    () => {},
    async (core) => {
      addHost(core, { groupName: "Production" });
      await addSession(core);
      core.network.setState({ online: false });
    },
  ],
  "/hosts/[id]": (core) => ({ id: addHost(core).id }),
};

export const sheets = {
  "blocked-by-hosts": (core) => [showBlockedByHosts, { title: "In use", message: "By:", hosts: [addHost(core)] }],
};
