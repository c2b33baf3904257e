import { addRules, type RuleDraft } from "~/keychain/host-key-rules";
import type { Keychain, PreparedKey } from "~/keychain/keychain";
import { trustedNameOf } from "~/keychain/known-hosts";
import type { Store } from "~/store";
import type { Group } from "~/store/groups";
import type { Host } from "~/store/hosts";
import type { KnownHost } from "~/store/known-hosts";
import type { Settings } from "~/store/settings";
import type { Snippet } from "~/store/snippets";
import type { Tunnel } from "~/store/tunnels";
import type { SourceFile } from "./source-files";

export const RECORD_KINDS = ["hosts", "snippets", "tunnels"] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];
export type Counts = Record<RecordKind, number>;

export interface Records {
  hosts: Host[];
  snippets: Snippet[];
  tunnels: Tunnel[];
}

/** With one of these reasons, a note names a host that is not imported. */
export const LEFT_OUT_REASONS = [
  "inInclude",
  "proxyCommand",
  "uncertain",
  "canonicalName",
  "neverApplies",
  "badAddress",
  "badSetting",
  "notUtf8",
  "noJumpHost",
  "jumpLoop",
] as const;

/** With one of these reasons, a note names a host or a key that will not work as it does on the computer. */
export const WARNING_REASONS = [
  "undefinedJumpHost",
  "missingKey",
  "missingCertificate",
  "noKeyToForward",
  "skippedKey",
  "badKey",
  "badCertificate",
  "expiredCertificate",
  "noSnippet",
] as const;

export type Reason =
  | (typeof LEFT_OUT_REASONS | typeof WARNING_REASONS)[number]
  | "noHost"
  | "keptHostKey"
  | "unsupported"
  | "command"
  | "condition"
  | "skippedBlock"
  | "unmatched"
  | "badValue"
  | "longKeepAlive"
  | "socket"
  | "remoteSocks"
  | "lowPort"
  | "bindAddress"
  | "sharedForward"
  | "badKnownHost"
  | "includedByName"
  | "exportAmongFiles"
  | "unusedFile";

/** A note names something in the files that is left out, or not imported as it was written. */
export interface Note {
  reason: Reason;
  /** The text is the name of a record, a file or a setting, or else a whole line. */
  text: string;
  /** This is the line to look at. */
  line?: { file: string; number: number; text: string };
  /** This key in the locales says more than the reason does. */
  message?: string;
  /** This command turns the file into one that can be imported. */
  command?: string;
}

/** An update makes a saved host what the config says now. */
export interface HostUpdate {
  saved: Host;
  changes: Partial<Host>;
  /** These tunnels of the host have a new destination. */
  tunnels: Tunnel[];
  isAccepted: boolean;
}

export interface PlannedKey {
  id: string;
  name: string;
  fingerprint: string;
  hasPassphrase: boolean;
  /** A key that the keychain already holds has none. */
  prepared?: PreparedKey;
  /** The key gets this certificate. */
  certificate?: string;
}

/** A plan holds what an import would store. Only its updates, certificates and settings change what the device has. */
export interface ImportPlan extends Records {
  updates: HostUpdate[];
  keys: PlannedKey[];
  hostKeyRules: RuleDraft[];
  knownHosts: KnownHost[];
  groups: Group[];
  settings: Partial<Settings>;
  /** An export offers this many new host keys and changed settings, whether or not the user takes them. */
  offered: { hostKeys: number; settings: number };
  duplicates: Counts;
  notes: Note[];
  /** These paths of `Include` lines were not found among the files, whether or not the user has answered for them. */
  missingIncludes: string[];
  /** `offerSavedKeys` would affect this many hosts. */
  hostsForSavedKeys: number;
}

/** These are the user's answers in the review. */
export interface ImportChoices {
  /** These files stand for a missing `Include` path. An empty list means that the config is whole without it. */
  includes: ReadonlyMap<string, readonly SourceFile[]>;
  /** The saved hosts with these ids stay as they are. */
  declinedUpdates: ReadonlySet<string>;
  /** A host whose key is not among the files may try the keys that the keychain held before. */
  offerSavedKeys: boolean;
  /** These two say whether to take an export's host keys and its settings. */
  takeHostKeys: boolean;
  takeSettings?: boolean;
}

export const DEFAULT_CHOICES: ImportChoices = {
  includes: new Map(),
  declinedUpdates: new Set(),
  offerSavedKeys: false,
  takeHostKeys: true,
};

/** A planner works out the plan for each set of choices. It resolves with undefined if the user cancels a question. */
export type Planner = (choices: ImportChoices) => Promise<ImportPlan | undefined>;

export interface ImportContext {
  store: Store;
  keychain: Keychain;
  newId: () => string;
}

export function emptyPlan(): ImportPlan {
  return {
    hosts: [],
    snippets: [],
    tunnels: [],
    updates: [],
    keys: [],
    hostKeyRules: [],
    knownHosts: [],
    groups: [],
    settings: {},
    offered: { hostKeys: 0, settings: 0 },
    duplicates: { hosts: 0, snippets: 0, tunnels: 0 },
    notes: [],
    missingIncludes: [],
    hostsForSavedKeys: 0,
  };
}

export function countRecords({ hosts, snippets, tunnels }: Record<RecordKind, readonly unknown[]>): Counts {
  return { hosts: hosts.length, snippets: snippets.length, tunnels: tunnels.length };
}

export const COUNTED_KINDS = [...RECORD_KINDS, "keys", "certificates", "hostKeyRules", "settings"] as const;
export type PlanCounts = Partial<Record<(typeof COUNTED_KINDS)[number], number>>;

export function countChanges(plan: ImportPlan): { added: PlanCounts; updated: PlanCounts } {
  return {
    added: {
      ...countRecords(plan),
      keys: plan.keys.filter(({ prepared }) => prepared).length,
      certificates: plan.keys.filter(({ certificate }) => certificate).length,
      hostKeyRules: plan.hostKeyRules.length + plan.knownHosts.length,
    },
    updated: {
      hosts: plan.updates.filter(({ isAccepted }) => isAccepted).length,
      settings: Object.keys(plan.settings).length,
    },
  };
}

/** A file cannot make a host that the device already has do anything by itself. */
export function planTunnel(plan: ImportPlan, store: Store, tunnel: Tunnel): void {
  plan.tunnels.push(store.hosts.get(tunnel.hostId) ? { ...tunnel, autoStart: false } : tunnel);
}

/** Stores the whole plan, or nothing of it. */
export function applyPlan({ store, keychain, newId }: ImportContext, plan: ImportPlan): Promise<void> {
  const newKeys = plan.keys.flatMap(({ id, name, prepared }) => (prepared ? { id, name, prepared } : []));
  const updates = plan.updates.filter(({ isAccepted }) => isAccepted);
  return keychain.addKeys(newKeys, () => {
    for (const { id, certificate } of plan.keys) if (certificate) store.credentials.update(id, { certificate });
    addRules(store, plan.hostKeyRules, newId);
    // A connection may have trusted a key while the review was open.
    const trustedNames = new Set(store.knownHosts.all().map(trustedNameOf));
    store.knownHosts.addMissing(plan.knownHosts.filter((known) => !trustedNames.has(trustedNameOf(known))));
    for (const [name, value] of Object.entries(plan.settings)) store.settings.set(name as keyof Settings, value);
    store.groups.putAll(plan.groups);
    store.snippets.addMissing(plan.snippets);
    store.hosts.addMissing(plan.hosts);
    store.hosts.putAll(updates.map(({ saved, changes }) => ({ ...saved, ...store.hosts.get(saved.id), ...changes })));
    store.tunnels.addMissing(plan.tunnels);
    store.tunnels.putAll(updates.flatMap(({ tunnels }) => tunnels));
  });
}
