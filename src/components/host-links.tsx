import { formatAddress } from "~/addresses/address";
import type { Host } from "~/store/hosts";
import { LinkRow } from "./link-row";

/** A row for each host, leading to its editor. */
export function HostLinks({ hosts, onPress }: { hosts: readonly Host[]; onPress?: () => void }) {
  return hosts.map((host) => (
    <LinkRow
      key={host.id}
      href={`/hosts/${host.id}`}
      icon="server"
      title={host.label}
      detail={formatAddress(host)}
      onPress={onPress}
    />
  ));
}
