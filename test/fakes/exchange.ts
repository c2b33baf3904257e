import { randomUUID } from "node:crypto";
import { routeTo } from "~/addresses/route";
import { planImport } from "../../src/exchange/import-file";
import { applyPlan } from "../../src/exchange/plan";
import { openStore } from "../../src/store";
import { MemoryKeyValue } from "./services";

function pickedFile(contents) {
  const bytes = Buffer.from(contents);
  return { name: "file", size: null, read: async (limit) => bytes.subarray(0, limit), release: async () => {} };
}

/** A fresh install that imports text or bytes. Asked for a username, its user gives `username`. */
export function createImporter({ username = "me" } = {}) {
  const keyValue = new MemoryKeyValue();
  const store = openStore(keyValue);
  const asked = { times: 0 };
  const askUsername = async () => {
    asked.times++;
    return username ?? undefined;
  };
  const plan = (contents) => planImport(pickedFile(contents), { store, newId: randomUUID, askUsername });

  return {
    keyValue,
    store,
    asked,
    plan,
    async take(contents) {
      const planned = await plan(contents);
      applyPlan(store, planned);
      return planned;
    },
    host: (label) => store.hosts.all().find((host) => host.label === label),
    route: (host) => routeTo(host, (id) => store.hosts.get(id)),
  };
}
