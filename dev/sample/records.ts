import dayjs from "dayjs";
import { DEFAULT_KEEP_ALIVE_SEC, type Host, hostSchema } from "~/store/hosts";
import type { Credential } from "~/store/credentials";
import type { KnownHost } from "~/store/known-hosts";
import { type Snippet, snippetSchema } from "~/store/snippets";
import type { Tunnel } from "~/store/tunnels";
import type { PracticeLogin, Shop } from "../preview-settings";

/** Ids are fixed, so that loading the samples again finds the ones already there. */
const sampleId = (serial: number) => `00000000-0000-4000-8000-${String(serial).padStart(12, "0")}`;
const hoursAgo = (hours: number) => dayjs().subtract(hours, "hour").toISOString();
const createdAt = hoursAgo(24 * 60);

export const sampleCredential: Credential = {
  id: sampleId(1),
  name: "Practice password",
  type: "password",
  secretRef: `secret.${sampleId(1)}`,
  hasPassphrase: false,
  createdAt,
};

const usedHoursAgo = (hours: number) => ({ lastConnectedAt: hoursAgo(hours), lastOpenedAt: hoursAgo(hours) });

const web = { id: sampleId(101), label: "web-01", groupName: "Production", ...usedHoursAgo(0.2) };
const database = { id: sampleId(102), label: "db-primary", groupName: "Production", ...usedHoursAgo(3) };
const bastion = { id: sampleId(103), label: "bastion", groupName: "Production", ...usedHoursAgo(26) };
const staging = { id: sampleId(104), label: "api-staging", groupName: "Staging", ...usedHoursAgo(75) };
const runner = { id: sampleId(105), label: "ci-runner", groupName: "Staging" };
const nas = { id: sampleId(106), label: "nas", groupName: "Home", ...usedHoursAgo(24 * 12) };

function hostAt({ host, port, username }: PracticeLogin, sample: Partial<Host>): Host {
  const login = { host, port, username, authMethod: "password", credentialId: sampleCredential.id };
  return hostSchema.parse({ ...sample, ...login, keepAliveSec: DEFAULT_KEEP_ALIVE_SEC, createdAt });
}

export function sampleHosts(practice: PracticeLogin): Host[] {
  return [web, database, bastion, staging, runner, nas].map((sample) => hostAt(practice, sample));
}

/** Gives six trusted web servers, of which the fourth is sick. */
export function sampleShop({ healthy, sick }: Shop): { hosts: Host[]; knownHosts: KnownHost[] } {
  return {
    hosts: [healthy, healthy, healthy, sick, healthy, healthy].map((server, index) =>
      hostAt(server, { id: sampleId(401 + index), label: `shop-${index + 1}`, groupName: "Shop" }),
    ),
    knownHosts: [healthy, sick].map(({ host, port, hostKey }, index) => ({
      id: sampleId(501 + index),
      host,
      port,
      algo: hostKey.algo,
      fingerprintSha256: hostKey.fingerprint,
      addedAt: createdAt,
    })),
  };
}

export const sampleSnippets: Snippet[] = [
  { name: "Uptime", body: "uptime", tags: ["health"], runOnTap: true },
  { name: "Disk space", body: "df -h", tags: ["health", "disk"], runOnTap: true },
  { name: "Largest files", body: "du -ak . | sort -rn | head", tags: ["disk"], runOnTap: false },
  {
    name: "Search the logs",
    body: "grep -rIi -e {{text}} . | tail -n 20",
    tags: ["logs"],
    runOnTap: false,
    variables: [{ name: "text", defaultValue: "error" }],
  },
  { name: "About this machine", body: "hostname\nuname -sr\nid", tags: [], runOnTap: false },
].map((snippet, sortIndex) =>
  snippetSchema.parse({ ...snippet, id: sampleId(201 + sortIndex), sortIndex, updatedAt: createdAt }),
);

const byHand = { autoStart: false };
const toLoopback = { ...byHand, destHost: "127.0.0.1" };

export const sampleTunnels: Tunnel[] = [
  { ...toLoopback, id: sampleId(301), hostId: database.id, type: "local", bindPort: 15432, destPort: 5432 },
  { ...toLoopback, id: sampleId(302), hostId: staging.id, type: "remote", bindPort: 13000, destPort: 3000 },
  { ...byHand, id: sampleId(303), hostId: bastion.id, type: "dynamic", bindPort: 11080 },
];
