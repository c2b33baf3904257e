import { showProcess } from "~/areas/status/process-sheet";
import { showCommandFailure } from "~/areas/status/command-failure-sheet";
import { sickServer } from "../../fakes/sick-server";
import { addSession } from "../support/records";

const showStatus = (script) => async (core) => core.workspace.show(await addSession(core, script), "status");

export const routes = { "/session": [showStatus({ onCommand: sickServer() }), showStatus({})] };

const process = {
  pid: 812,
  startTick: "77",
  bootId: "",
  name: "postgres",
  commandLine: "postgres -D /srv",
  isForeign: true,
};
const outcomes = [{ kind: "unknown" }, { kind: "failed", exitCode: 1, output: "Job failed." }];

export const sheets = {
  process: () => [showProcess, { process }],
  "command-failure": outcomes.map((outcome) => () => [
    showCommandFailure,
    { command: "systemctl start web", outcome, hasLogs: true },
  ]),
};
