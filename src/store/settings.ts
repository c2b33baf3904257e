import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { languages } from "~/constants/languages";
import type { KeyValueStore } from "~/services/storage";
import { COLOR_SCHEMES } from "~/terminal/color-schemes";
import { CURSORS, FONT_SIZE, SCROLLBACK_LINES, TERMINAL_FONTS } from "~/terminal/look";
import { DEFAULT_TOOLBAR_KEYS, TMUX_PREFIXES, TOOLBAR_KEYS } from "~/terminal/toolbar-keys";
import { type Envelope, openEnvelope } from "./envelope";
import type { Migration } from "./migrations";

function within({ min, max, initial }: typeof FONT_SIZE): z.ZodDefault<z.ZodInt> {
  return z.int().min(min).max(max).default(initial);
}

export const settingsSchema = z.object({
  language: z.enum(["system", ...languages]).default("system"),
  theme: z.enum(["system", "light", "dark"]).default("system"),
  fontSize: within(FONT_SIZE),
  terminalFont: z.enum(TERMINAL_FONTS).default("JetBrains Mono"),
  colorScheme: z.enum(COLOR_SCHEMES).default("whelk"),
  cursor: z.enum(CURSORS).default("block"),
  scrollbackLines: within(SCROLLBACK_LINES),
  predictEcho: z.boolean().default(true),
  announceOutput: z.boolean().default(false),
  toolbarKeys: z.array(z.enum(TOOLBAR_KEYS)).default(DEFAULT_TOOLBAR_KEYS),
  tmuxPrefix: z.enum(TMUX_PREFIXES).default("C-b"),
  /** These two are the defaults for new and imported hosts. */
  resumeWithTmux: z.boolean().default(false),
  useMosh: z.boolean().default(false),
  keepAwake: z.boolean().default(false),
  appLock: z.boolean().default(false),
  layout: z.enum(["single", "splitH", "splitV"]).default("single"),
  crashReporting: z.boolean().default(false),
});

/** Only the settings that the user has changed are stored. */
const storedSchema = z.record(z.string(), z.unknown());

export type Settings = z.infer<typeof settingsSchema>;

/** A stored setting that does not parse gives way to its default, and stays stored until the user sets another. */
export class SettingsStore {
  readonly state: StoreApi<Settings>;
  unreadableCount = 0;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly key: string,
    private readonly migrations: readonly Migration[],
  ) {
    this.state = createStore(() => this.read());
  }

  get(): Settings {
    return this.state.getState();
  }

  set<Name extends keyof Settings>(name: Name, value: Settings[Name]): void {
    const change = { [name]: settingsSchema.shape[name].parse(value) };
    const envelope = this.open();
    envelope.save({ ...envelope.data, ...change });
    if (unreadableNames(envelope.data).has(name)) this.unreadableCount--;
    this.state.setState(change);
  }

  reload(): void {
    this.state.setState(this.read(), true);
  }

  private read(): Settings {
    const { data = {}, damagedCount } = this.open();
    const unreadable = unreadableNames(data);
    this.unreadableCount = unreadable.size + damagedCount;
    return settingsSchema.parse(Object.fromEntries(Object.entries(data).filter(([name]) => !unreadable.has(name))));
  }

  private open(): Envelope<Record<string, unknown>> {
    return openEnvelope(this.storage, this.key, { schema: storedSchema, migrations: this.migrations });
  }
}

function unreadableNames(stored: Record<string, unknown> = {}): Set<PropertyKey | undefined> {
  return new Set(settingsSchema.safeParse(stored).error?.issues.map((issue) => issue.path[0]));
}
