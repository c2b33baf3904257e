import { createMMKV } from "react-native-mmkv";
import type { DeviceStorage } from "~/services/storage";

// Left to itself, MMKV discards the whole file when a checksum fails.
const mmkv = createMMKV({ id: "whelk", recoveryStrategy: "recover-on-error" });

export const keyValue: DeviceStorage = {
  keys: () => mmkv.getAllKeys(),
  get: (key) => mmkv.getString(key),
  set: (key, value) => mmkv.set(key, value),
  remove: (key) => void mmkv.remove(key),
  clear: () => mmkv.clearAll(),
};
