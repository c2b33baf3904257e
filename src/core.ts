import { createStore, type StoreApi } from "zustand/vanilla";
import { Keychain } from "~/keychain/keychain";
import { Vault } from "~/keychain/vault";
import type { Services } from "~/services";
import { openStore, type Store } from "~/store";

/** The whole app without its screens. */
export interface Core {
  services: Services;
  store: Store;
  network: StoreApi<{ online: boolean }>;
  keychain: Keychain;
}

export function createCore(services: Services): Core {
  const store = openStore(services.keyValue);
  const network = createStore(() => ({ online: true }));
  services.network.subscribe(({ online }) => network.setState({ online }));
  const keychain = new Keychain(store, new Vault(services.secrets, services.cipher), services.cipher);

  return { services, store, network, keychain };
}
