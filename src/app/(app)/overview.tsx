import { useState } from "react";
import { OverviewScreen } from "~/areas/overview/overview-screen";
import { overviewHostIds } from "~/areas/overview/use-open-overview";
import { Missing } from "~/components/missing";
import { useCore } from "~/hooks/use-core";

export default function OverviewRoute() {
  const { store } = useCore();
  const [hosts] = useState(() => overviewHostIds.getState().flatMap((id) => store.hosts.get(id) ?? []));
  return hosts.length > 0 ? <OverviewScreen hosts={hosts} /> : <Missing />;
}
