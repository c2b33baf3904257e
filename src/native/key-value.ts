import { createMMKV } from "react-native-mmkv";
import type { DeviceStorage } from "~/services/storage";

const LARGEST_PAGE_BYTES = 16 * 1024;

// Left to itself, MMKV discards the whole file when a checksum fails.
const mmkv = createMMKV({ id: "whelk", recoveryStrategy: "recover-on-error" });

export const keyValue: DeviceStorage = {
  keys: () => mmkv.getAllKeys(),
  get: (key) => mmkv.getString(key),
  set: (key, value) => mmkv.set(key, value),
  remove: (key) => void mmkv.remove(key),
  clear() {
    // MMKV cuts its file to one memory page and leaves the old text in that page, so the page is overwritten too.
    mmkv.clearAll();
    mmkv.set("filler", " ".repeat(LARGEST_PAGE_BYTES));
    mmkv.clearAll();
  },
};
