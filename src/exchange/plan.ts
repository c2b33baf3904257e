import type { Store } from "~/store";
import type { Host } from "~/store/hosts";
import type { Snippet } from "~/store/snippets";
import type { Tunnel } from "~/store/tunnels";

export const RECORD_KINDS = ["hosts", "snippets", "tunnels"] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];
export type Counts = Record<RecordKind, number>;

export interface Records {
  hosts: Host[];
  snippets: Snippet[];
  tunnels: Tunnel[];
}

export type Reason =
  | "noSnippet"
  | "noJumpHost"
  | "noHost"
  | "unsupported"
  | "command"
  | "proxyCommand"
  | "include"
  | "inInclude"
  | "uncertain"
  | "canonicalName"
  | "keyFile"
  | "condition"
  | "skippedBlock"
  | "unmatched"
  | "badValue"
  | "badAddress"
  | "badSetting"
  | "jumpLoop"
  | "longKeepAlive"
  | "socket"
  | "remoteSocks"
  | "lowPort"
  | "bindAddress";

/** A note names something in the file that is left out, or not imported as it was written. */
export interface Note {
  reason: Reason;
  /** This is the line's text, or the record's name. */
  text: string;
  line?: number;
}

/** A plan holds what an import would add. It never changes a record that the device has. */
export interface ImportPlan extends Records {
  duplicates: Counts;
  notes: Note[];
}

export function emptyPlan(): ImportPlan {
  return { hosts: [], snippets: [], tunnels: [], duplicates: { hosts: 0, snippets: 0, tunnels: 0 }, notes: [] };
}

export function countRecords({ hosts, snippets, tunnels }: Record<RecordKind, readonly unknown[]>): Counts {
  return { hosts: hosts.length, snippets: snippets.length, tunnels: tunnels.length };
}

/** A file cannot make a host that the device already has do anything by itself. */
export function planTunnel(plan: ImportPlan, store: Store, tunnel: Tunnel): void {
  plan.tunnels.push(store.hosts.get(tunnel.hostId) ? { ...tunnel, autoStart: false } : tunnel);
}

/** Stores the whole plan, or nothing of it. */
export function applyPlan(store: Store, plan: ImportPlan): void {
  store.transaction(() => {
    store.snippets.addMissing(plan.snippets);
    store.hosts.addMissing(plan.hosts);
    store.tunnels.addMissing(plan.tunnels);
  });
}
