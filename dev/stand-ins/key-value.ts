import type { DeviceStorage } from "~/services/storage";

/** Keeps the app's data, its secrets and the pretend device's state apart in localStorage, as `area:key`. */
export function openStorageArea(area: "data" | "secret" | "device"): DeviceStorage {
  return {
    keys: () =>
      Object.keys(localStorage)
        .filter((name) => name.startsWith(`${area}:`))
        .map((name) => name.slice(area.length + 1)),
    get: (key) => localStorage.getItem(`${area}:${key}`) ?? undefined,
    set: (key, value) => localStorage.setItem(`${area}:${key}`, value),
    remove: (key) => localStorage.removeItem(`${area}:${key}`),
    clear() {
      for (const key of this.keys()) this.remove(key);
    },
  };
}
