import type { KeyValueStore } from "~/services/storage";

/** The prefixes that keep three kinds of value apart in localStorage. */
export const storageAreas = { data: "data:", secrets: "secret:", device: "device:" };

export function openStorageArea(area: keyof typeof storageAreas): KeyValueStore {
  const prefix = storageAreas[area];
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
  };
}
