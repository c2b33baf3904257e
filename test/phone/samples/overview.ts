import { overviewHostIds } from "~/areas/overview/use-open-overview";
import { sickServer } from "../../fakes/sick-server";
import { addSession } from "../support/records";

export const routes = {
  "/overview": async (core) => {
    const { host } = await addSession(core, { onCommand: sickServer() });
    const missing = await core.addHost({ label: "missing", host: "missing.test" });
    overviewHostIds.setState([host.id, missing.id], true);
  },
};
