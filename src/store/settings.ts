import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { languages } from "~/constants/languages";
import type { KeyValueStore } from "~/services/storage";
import { openEnvelope } from "./envelope";
import { terminalSettings } from "./terminal-settings";

const settingsSchema = z.object({
  language: z.enum(["system", ...languages]).default("system"),
  theme: z.enum(["system", "light", "dark"]).default("system"),
  ...terminalSettings,
  keepAwake: z.boolean().default(false),
  appLock: z.boolean().default(false),
  layout: z.enum(["single", "splitH", "splitV"]).default("single"),
  crashReporting: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore {
  readonly state: StoreApi<Settings>;
  readonly unreadableCount: number;
  get(): Settings;
  set<Name extends keyof Settings>(name: Name, value: Settings[Name]): void;
}

/** A stored value that does not parse gives way to its default, and stays stored until the user sets another. */
export function openSettings(storage: KeyValueStore): SettingsStore {
  const envelope = openEnvelope(storage, "settings", z.record(z.string(), z.unknown()));
  let stored = envelope.data ?? {};
  const unreadable = new Set(settingsSchema.safeParse(stored).error?.issues.map((issue) => issue.path[0]));
  const readable = Object.entries(stored).filter(([name]) => !unreadable.has(name));
  const state = createStore<Settings>(() => settingsSchema.parse(Object.fromEntries(readable)));

  return {
    state,
    get unreadableCount() {
      return unreadable.size + envelope.damagedCount;
    },
    get: state.getState,
    set(name, value) {
      const change = { [name]: settingsSchema.shape[name].parse(value) };
      const next = { ...stored, ...change };
      envelope.save(next);
      stored = next;
      unreadable.delete(name);
      state.setState(change);
    },
  };
}
