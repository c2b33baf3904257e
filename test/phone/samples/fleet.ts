import { waitFor } from "@testing-library/react-native";
import { showRunCommand } from "~/areas/fleet/run-command-sheet";
import { playFleetScript } from "../../fakes/fleet-script";
import { addHost, addSession } from "../support/records";

export const routes = {
  "/run": async (core) => {
    const onCommand = playFleetScript((command) => {
      command.print("line\n".repeat(2000));
      command.exit(1);
    });
    const { host } = await addSession(core, { onCommand });
    const { state } = core.commandRuns.start({ command: "df -h", hosts: [host], inTurn: false, asRoot: false });
    await waitFor(() => expect(state.getState().results[0].outcome.is).toBe("exited"));
  },
};

export const sheets = {
  "run-command": async (core) => [showRunCommand, { hosts: [addHost(core)], command: "df -h\nuptime" }],
};
