import { candidateKeyIdsOf } from "~/keychain/credential";
import type { RuleDraft } from "~/keychain/host-key-rules";
import type { Store } from "~/store";
import type { Host } from "~/store/hosts";
import type { Snippet } from "~/store/snippets";
import type { Tunnel } from "~/store/tunnels";
import { groupBy } from "~/utils/group-by";
import { hexCode, isPlainLine } from "~/utils/plain-text";
import {
  type HostUpdate,
  type ImportPlan,
  LEFT_OUT_REASONS,
  type Note,
  type PlannedKey,
  WARNING_REASONS,
} from "./plan";

/** These sections hold what is missing, acts by itself or touches a saved host. The summary counts them. */
export const SECTIONS_TO_CHECK = ["leftOut", "savedHosts", "startup", "autoStart", "authorities"] as const;
const SECTIONS = [
  "leftOut",
  "warnings",
  "updates",
  "savedHosts",
  "startup",
  "autoStart",
  "authorities",
  "keys",
  "hosts",
  "snippets",
  "tunnels",
  "notes",
] as const;
type Section = (typeof SECTIONS)[number];

/** This is a host with the records that it refers to. */
export interface ShownHost {
  host: Host;
  jumpHost?: Host;
  startup?: Snippet;
  credentialNames: string[];
  forwardedKeyNames: string[];
}

export type PreviewItem =
  | { kind: "heading"; section: Section }
  | ({ kind: "host" } & ShownHost)
  | { kind: "update"; update: HostUpdate; before: ShownHost; after: ShownHost }
  | { kind: "key"; key: PlannedKey }
  | { kind: "authority"; rule: RuleDraft }
  | { kind: "startup"; snippet: Snippet; hosts: Host[] }
  | { kind: "snippet"; snippet: Snippet }
  | { kind: "tunnel"; tunnel: Tunnel; host?: Host }
  /** These notes all have one reason, so it is given once. */
  | { kind: "notes"; notes: Note[]; isProblem: boolean };

interface Preview {
  items: PreviewItem[];
  /** This counts the records or notes in each section. */
  counts: Record<Section, number>;
}

/** Where an id is both in the file and on the device, this shows the device's record, since that is the one used. */
export function previewOf(plan: ImportPlan, store: Store): Preview {
  const hosts = new Map([...plan.hosts, ...store.hosts.all()].map((host) => [host.id, host]));
  const snippets = new Map([...plan.snippets, ...store.snippets.all()].map((snippet) => [snippet.id, snippet]));
  const names = new Map([...plan.keys, ...store.credentials.all()].map(({ id, name }) => [id, name]));
  const namesOf = (ids: Iterable<string | undefined>): string[] => [...ids].flatMap((id) => names.get(id ?? "") ?? []);
  const show = (host: Host): ShownHost => ({
    host,
    jumpHost: hosts.get(host.jumpHostId ?? ""),
    startup: snippets.get(host.startupSnippetId ?? ""),
    credentialNames: namesOf(new Set([host.credentialId, ...candidateKeyIdsOf(host)])),
    forwardedKeyNames: namesOf(host.forwardedKeyIds ?? []),
  });

  const sections = new Map<Section, PreviewItem[]>(
    SECTIONS.map((section) => [section, [{ kind: "heading", section }]]),
  );
  const counts = Object.fromEntries(SECTIONS.map((section) => [section, 0])) as Preview["counts"];
  function add(section: Section, item: PreviewItem): void {
    sections.get(section)?.push(item);
    counts[section] += item.kind === "notes" ? item.notes.length : 1;
  }

  for (const host of plan.hosts) add("hosts", { kind: "host", ...show(host) });
  for (const update of plan.updates) {
    add("updates", {
      kind: "update",
      update,
      before: show(update.saved),
      after: show({ ...update.saved, ...update.changes }),
    });
  }
  for (const key of plan.keys) add("keys", { kind: "key", key });
  for (const rule of plan.hostKeyRules) if (rule.kind === "authority") add("authorities", { kind: "authority", rule });
  for (const snippet of plan.snippets) add("snippets", { kind: "snippet", snippet });
  for (const [id, users] of groupBy(plan.hosts, (host) => host.startupSnippetId ?? "")) {
    const snippet = snippets.get(id);
    if (snippet) add("startup", { kind: "startup", snippet, hosts: users });
  }
  for (const tunnel of plan.tunnels) {
    const section = store.hosts.get(tunnel.hostId) ? "savedHosts" : tunnel.autoStart ? "autoStart" : "tunnels";
    add(section, { kind: "tunnel", tunnel, host: hosts.get(tunnel.hostId) });
  }
  for (const notes of groupBy(plan.notes, ({ reason, message }) => message ?? reason).values()) {
    const section = sectionOf(notes[0]!);
    add(section, { kind: "notes", notes, isProblem: section !== "notes" });
  }
  return { counts, items: [...sections.values()].filter((items) => items.length > 1).flat() };
}

function sectionOf({ reason }: Note): Section {
  if (LEFT_OUT_REASONS.some((other) => other === reason)) return "leftOut";
  return WARNING_REASONS.some((other) => other === reason) ? "warnings" : "notes";
}

/** Spells out the marks that would make a command read otherwise than it runs. */
export function revealMarks(text: string): string {
  return text.replace(/[^\t\n -~]/g, (mark) => (isPlainLine(mark) ? mark : `<U+${hexCode(mark)}>`));
}
