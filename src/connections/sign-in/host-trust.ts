import { AppError } from "~/errors/app-error";
import type { HostKey } from "~/ssh/transport";
import type { Store } from "~/store";
import type { Host } from "~/store/hosts";
import type { KnownHost } from "~/store/known-hosts";
import type { SessionContext } from "../context";
import type { Ask } from "../prompts";

/** Trust is for one host name and port. */
export function findKnownHost(store: Store, { host, port }: Host): KnownHost | undefined {
  return store.knownHosts.all().find((known) => known.port === port && known.host.toLowerCase() === host.toLowerCase());
}

/** Resolves once `offered` is the host's trusted key. With no `ask`, any other key is refused. */
export async function trustHostKey(
  { store, newId }: Pick<SessionContext, "store" | "newId">,
  host: Host,
  offered: HostKey,
  ask: Ask | undefined,
): Promise<void> {
  const known = findKnownHost(store, host);
  if (known?.algo === offered.algo && known.fingerprintSha256 === offered.fingerprint) return;
  if (!ask) throw new AppError("hostKeyChanged");

  await ask("hostKey", { host, offered, known });
  // Another tab may have trusted a key meanwhile, and that one must not be replaced without the warning.
  if (findKnownHost(store, host) !== known) return trustHostKey({ store, newId }, host, offered, ask);
  store.knownHosts.put({
    id: known?.id ?? newId(),
    host: host.host,
    port: host.port,
    algo: offered.algo,
    fingerprintSha256: offered.fingerprint,
    addedAt: new Date().toISOString(),
  });
}
