import { addRoute, type Destination, findKnownKeys, isSameKey, replaceKeys } from "~/keychain/known-hosts";
import type { HostKey } from "~/ssh/transport";
import { ifStorable, type Store } from "~/store";
import type { Ask } from "../prompts";

/** Gives the type of key to ask a server for, so that one with several keys shows the one that is trusted. */
export function preferredHostKeyType(store: Store, destination: Destination): string | undefined {
  const { trusted, elsewhere } = findKnownKeys(store, destination);
  return (trusted[0] ?? elsewhere[0])?.algo;
}

/** Resolves once `offered` is trusted for the destination. */
export async function trustHostKey(
  { store, newId }: { store: Store; newId: () => string },
  destination: Destination,
  offered: HostKey,
  ask: Ask,
): Promise<void> {
  const { trusted, elsewhere } = findKnownKeys(store, destination);
  // A new route that shows a key which is trusted for the same name and port leads to the same server.
  const match = (trusted.length > 0 ? trusted : elsewhere).find((known) => isSameKey(known, offered));
  if (match) return void ifStorable(() => addRoute(store, match, destination));

  await ask("hostKey", { host: destination.host, offered, known: trusted[0], knownElsewhere: elsewhere.length > 0 });
  // Another connection may have trusted a key meanwhile, and that one must not be replaced without the warning.
  if (findKnownKeys(store, destination).trusted[0]?.id !== trusted[0]?.id) {
    return trustHostKey({ store, newId }, destination, offered, ask);
  }
  replaceKeys(store, destination, offered, newId);
}
