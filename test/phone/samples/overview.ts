import { overviewHostIds } from "~/areas/overview/use-open-overview";
import { sickServer } from "../../fakes/sick-server";
import { addHost, addSession } from "../support/records";

export const routes = {
  "/overview": async (core) => {
    const { host } = await addSession(core, { onCommand: sickServer() });
    const missing = addHost(core, { label: "missing", host: "missing.test" });
    overviewHostIds.setState([host.id, missing.id], true);
  },
};
