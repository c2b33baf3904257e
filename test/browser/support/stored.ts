import type { BrowserContext } from "@playwright/test";
import { createCore } from "~/core";
import { createFakeServices } from "../../fakes/services";

/** Opens the app's own core, here in Node, on a copy of localStorage as the stand-ins lay it out. */
export function openStorageCopy(entries: [string, string][]) {
  const items = new Map(entries);
  const core = createCore(
    createFakeServices({
      keyValue: {
        keys: () => [...items.keys()].flatMap((name) => /^data:(.*)/s.exec(name)?.[1] ?? []),
        get: (key) => items.get(`data:${key}`),
        set: (key, value) => void items.set(`data:${key}`, value),
        remove: (key) => void items.delete(`data:${key}`),
      },
      secrets: {
        get: async (key) => items.get(`secret:${key}`) ?? null,
        async set(key, value, gate) {
          items.set(`secret:${key}`, value);
          if (gate) items.set(`secret:${key}/enrolment`, "");
        },
        remove: async (key) => void items.delete(`secret:${key}`),
      },
    }),
  );

  function saveTo(context: BrowserContext, origin: string) {
    const localStorage = Array.from(items, ([name, value]) => ({ name, value }));
    return context.setStorageState({ cookies: [], origins: [{ origin, localStorage }] });
  }

  return { core, saveTo };
}
