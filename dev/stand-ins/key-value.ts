import type { DeviceStorage } from "~/services/storage";

/** Keeps the app's data, its secrets and the pretend device's state apart in localStorage, as `area:key`. */
export function openStorageArea(area: "data" | "secret" | "device"): DeviceStorage {
  return {
    get: (key) => localStorage.getItem(`${area}:${key}`) ?? undefined,
    set: (key, value) => localStorage.setItem(`${area}:${key}`, value),
    remove: (key) => localStorage.removeItem(`${area}:${key}`),
    clear() {
      for (const name of Object.keys(localStorage)) if (name.startsWith(`${area}:`)) localStorage.removeItem(name);
    },
  };
}
