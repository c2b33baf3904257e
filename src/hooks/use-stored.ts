import { useStore } from "zustand";
import type { Collection, Identified } from "~/store/collection";
import type { Settings } from "~/store/settings";
import { useAttempt } from "./use-attempt";
import { useCore } from "./use-core";

export function useRecords<Item extends Identified>(collection: Collection<Item>): readonly Item[] {
  return useStore(collection.state, () => collection.all());
}

export function useRecord<Item extends Identified>(collection: Collection<Item>, id?: string): Item | undefined {
  return useStore(collection.state, () => collection.get(id));
}

export function useSetting<Name extends keyof Settings>(name: Name): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useCore().store;
  const attempt = useAttempt();
  const value = useStore(settings.state, (all) => all[name]);
  return [value, (next) => attempt(() => settings.set(name, next))];
}
