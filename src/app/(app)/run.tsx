import { useState } from "react";
import { RunScreen } from "~/areas/fleet/run-screen";
import { Missing } from "~/components/missing";
import { useCore } from "~/hooks/use-core";

export default function RunRoute() {
  const { commandRuns } = useCore();
  const [run, setRun] = useState(commandRuns.latest);
  if (!run) return <Missing />;
  return <RunScreen key={run.startedAt} run={run} onRunAnother={(request) => setRun(commandRuns.start(request))} />;
}
