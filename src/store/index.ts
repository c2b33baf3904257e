import type { KeyValueStore } from "~/services/storage";
import { Collection } from "./collection";
import { type Credential, credentialSchema } from "./credentials";
import { type Host, hostSchema } from "./hosts";
import { JournaledStorage } from "./journal";
import { type KnownHost, knownHostSchema } from "./known-hosts";
import { type Plugin, pluginSchema } from "./plugins";
import { openSettings, type SettingsStore } from "./settings";
import { type Snippet, snippetSchema } from "./snippets";
import { type Tunnel, tunnelSchema } from "./tunnels";

export interface Store {
  hosts: Collection<Host>;
  credentials: Collection<Credential>;
  knownHosts: Collection<KnownHost>;
  snippets: Collection<Snippet>;
  tunnels: Collection<Tunnel>;
  plugins: Collection<Plugin>;
  settings: SettingsStore;
  /** For keys that are not collections. Its writes take part in a transaction. */
  storage: KeyValueStore;
  /** Stores every change that `change` makes to the collections, or none. */
  transaction(change: () => void): void;
  /** How many stored records are kept but cannot be read. */
  countUnreadable(): number;
}

export function openStore(keyValue: KeyValueStore): Store {
  const storage = new JournaledStorage(keyValue);
  const settings = openSettings(keyValue);
  const collections = {
    hosts: new Collection(storage, "hosts", hostSchema),
    credentials: new Collection(storage, "credentials", credentialSchema),
    knownHosts: new Collection(storage, "knownHosts", knownHostSchema),
    snippets: new Collection(storage, "snippets", snippetSchema),
    tunnels: new Collection(storage, "tunnels", tunnelSchema),
    plugins: new Collection(storage, "plugins", pluginSchema),
  };
  const all = Object.values(collections);

  return {
    ...collections,
    settings,
    storage,
    transaction(change) {
      try {
        storage.transaction(change);
      } catch (error) {
        for (const collection of all) collection.reload();
        throw error;
      }
    },
    countUnreadable: () => [...all, settings].reduce((count, part) => count + part.unreadableCount, 0),
  };
}
