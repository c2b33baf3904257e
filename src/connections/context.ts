import type { StoreApi } from "zustand/vanilla";
import type { HostBook } from "~/hosts/host-book";
import type { Keychain } from "~/keychain/keychain";
import type { SshTransport } from "~/ssh/transport";
import type { Store } from "~/store";
import type { Prompts } from "./prompts";

/** A connection needs these parts of the rest of the app. */
export interface ConnectionContext {
  transport: SshTransport;
  store: Store;
  keychain: Keychain;
  hostBook: HostBook;
  prompts: Prompts;
  network: StoreApi<{ online: boolean }>;
  newId: () => string;
}
