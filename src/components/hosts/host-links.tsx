import { LinkRow } from "~/components/link-row";
import { formatAddress } from "~/hosts/address";
import type { Host } from "~/store/hosts";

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
