import { formatAddress } from "~/addresses/address";
import { useIsProduction } from "~/hooks/use-production";
import type { Host } from "~/store/hosts";
import { ProductionTag } from "./production";
import type { Choice } from "./sheets/choices";

/** Describes a saved host for a list of choices. Its value is the host's id. */
export function hostChoice(host: Host): Choice<string> {
  return { value: host.id, label: host.label, detail: formatAddress(host), tag: <HostTag hostId={host.id} /> };
}

function HostTag({ hostId }: { hostId: string }) {
  return useIsProduction(hostId) ? <ProductionTag /> : null;
}
