import type { Store } from "~/store";
import type { Host } from "~/store/hosts";
import type { Snippet } from "~/store/snippets";
import type { Tunnel } from "~/store/tunnels";
import { hexCode, isPlainLine } from "~/utils/plain-text";
import type { ImportPlan, Note } from "./plan";

/** These sections hold what acts by itself or touches a saved host. They come first, and the summary counts them. */
export const SECTIONS_TO_CHECK = ["savedHosts", "startup", "autoStart"] as const;
const SECTIONS = [...SECTIONS_TO_CHECK, "hosts", "snippets", "tunnels", "notes"] as const;
type Section = (typeof SECTIONS)[number];

export type PreviewItem =
  | { kind: "heading"; section: Section }
  | { kind: "host"; host: Host; jumpHost?: Host; startup?: Snippet }
  | { kind: "startup"; snippet: Snippet; hosts: Host[] }
  | { kind: "snippet"; snippet: Snippet }
  | { kind: "tunnel"; tunnel: Tunnel; host?: Host }
  | { kind: "note"; note: Note };

interface Preview {
  items: PreviewItem[];
  sections: Record<Section, PreviewItem[]>;
}

/** Where an id is both in the file and on the device, this shows the device's record, since that is the one used. */
export function previewOf(plan: ImportPlan, store: Store): Preview {
  const hosts = new Map([...plan.hosts, ...store.hosts.all()].map((host) => [host.id, host]));
  const snippets = new Map([...plan.snippets, ...store.snippets.all()].map((snippet) => [snippet.id, snippet]));
  const sections: Preview["sections"] = {
    savedHosts: [],
    startup: [],
    autoStart: [],
    hosts: [],
    snippets: plan.snippets.map((snippet) => ({ kind: "snippet", snippet })),
    tunnels: [],
    notes: plan.notes.map((note) => ({ kind: "note", note })),
  };

  const starters = new Map<Snippet, Host[]>();
  for (const host of plan.hosts) {
    const startup = snippets.get(host.startupSnippetId ?? "");
    sections.hosts.push({ kind: "host", host, startup, jumpHost: hosts.get(host.jumpHostId ?? "") });
    if (startup && !starters.get(startup)?.push(host)) starters.set(startup, [host]);
  }
  for (const [snippet, users] of starters) sections.startup.push({ kind: "startup", snippet, hosts: users });
  for (const tunnel of plan.tunnels) {
    const section = store.hosts.get(tunnel.hostId) ? "savedHosts" : tunnel.autoStart ? "autoStart" : "tunnels";
    sections[section].push({ kind: "tunnel", tunnel, host: hosts.get(tunnel.hostId) });
  }

  const filled = SECTIONS.filter((section) => sections[section].length > 0);
  return {
    sections,
    items: filled.flatMap((section) => [{ kind: "heading", section } as const, ...sections[section]]),
  };
}

/** Spells out the marks that would make a command read otherwise than it runs. */
export function revealMarks(text: string): string {
  return text.replace(/[^\t\n -~]/g, (mark) => (isPlainLine(mark) ? mark : `<U+${hexCode(mark)}>`));
}
