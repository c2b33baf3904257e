import { routeTo } from "~/addresses/route";
import { AppError } from "~/errors/app-error";
import { addRoute, type Destination, findKnownKeys, isSameKey, replaceKeys } from "~/keychain/known-hosts";
import type { HostKey } from "~/ssh/transport";
import { ifStorable, type Store } from "~/store";
import type { Host } from "~/store/hosts";
import type { KnownHost } from "~/store/known-hosts";
import type { Ask } from "../prompts";

function destinationOf({ hosts }: Store, host: Host): Destination {
  return { host, jumpHosts: routeTo(host, (id) => hosts.get(id)).slice(0, -1) };
}

/** Gives the key whose type to ask a server for, so that one with several keys shows the one that is trusted. */
export function findKnownHost(store: Store, host: Host): KnownHost | undefined {
  const destination = destinationOf(store, host);
  const { trusted, elsewhere } = findKnownKeys(store, destination);
  return trusted[0] ?? elsewhere[0];
}

/** Resolves once `offered` is trusted for the destination. With no `ask`, a key that is not yet trusted is refused. */
export async function trustHostKey(
  { store, newId }: { store: Store; newId: () => string },
  host: Host,
  offered: HostKey,
  ask: Ask | undefined,
): Promise<void> {
  const destination = destinationOf(store, host);
  const { trusted, elsewhere } = findKnownKeys(store, destination);
  // A new route that shows a key which is trusted for the same name and port leads to the same server.
  const match = (trusted.length > 0 ? trusted : elsewhere).find((known) => isSameKey(known, offered));
  if (match) return ifStorable(() => addRoute(store, match, destination));
  if (!ask) throw new AppError("hostKeyChanged");

  await ask("hostKey", { host: destination.host, offered, known: trusted[0], knownElsewhere: elsewhere.length > 0 });
  // Another connection may have trusted a key meanwhile, and that one must not be replaced without the warning.
  if (findKnownKeys(store, destination).trusted[0]?.id !== trusted[0]?.id) {
    return trustHostKey({ store, newId }, host, offered, ask);
  }
  replaceKeys(store, destination, offered, newId);
}
