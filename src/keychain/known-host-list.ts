import { formatEndpoint } from "~/addresses/address";
import type { Host } from "~/store/hosts";
import type { KnownHost } from "~/store/known-hosts";
import { sortByText } from "~/utils/sort";

export interface ListedKnownHost extends KnownHost {
  endpoint: string;
  /** Of the saved hosts at that endpoint. */
  labels: string;
}

const endpointOf = ({ host, port }: Host | KnownHost) => formatEndpoint(host.toLowerCase(), port);

/** The trusted keys in order of endpoint. */
export function listKnownHosts(known: readonly KnownHost[], hosts: readonly Host[]): ListedKnownHost[] {
  const labels = new Map<string, string>();
  for (const host of hosts) {
    const others = labels.get(endpointOf(host));
    labels.set(endpointOf(host), others ? `${others}, ${host.label}` : host.label);
  }
  return sortByText(known, endpointOf).map((entry) => {
    const endpoint = endpointOf(entry);
    return { ...entry, endpoint, labels: labels.get(endpoint) ?? "" };
  });
}

export function knownHostText({ endpoint, labels, algo, fingerprintSha256 }: ListedKnownHost): string {
  return `${endpoint} ${labels} ${algo} ${fingerprintSha256}`;
}
