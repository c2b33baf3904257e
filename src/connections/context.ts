import type { HostBook } from "~/hosts/host-book";
import type { Keychain } from "~/keychain/keychain";
import type { SshTransport } from "~/ssh/transport";
import type { Store } from "~/store";
import type { Prompts } from "./prompts";

/** What a session needs of the rest of the app. */
export interface SessionContext {
  transport: SshTransport;
  store: Store;
  keychain: Keychain;
  hostBook: HostBook;
  prompts: Prompts;
  newId: () => string;
}
