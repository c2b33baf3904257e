import { routeTo } from "~/addresses/route";
import type { Keychain } from "~/keychain/keychain";
import type { Store } from "~/store";
import { nameOfCopy } from "~/store/copy-name";
import type { Host } from "~/store/hosts";
import type { HostDraft } from "./host-form";

/** Changes to hosts, with what each change means for other records. */
export class HostBook {
  constructor(
    private readonly store: Store,
    private readonly keychain: Keychain,
    private readonly newId: () => string,
  ) {}

  /** Saves the host and its tunnel list. Rejects with a `RouteError` when the jump hosts form a loop. */
  async save({ password, tunnels, ...draft }: HostDraft): Promise<Host> {
    const { hosts } = this.store;
    const host: Host = { createdAt: new Date().toISOString(), ...hosts.get(draft.id), ...draft };
    routeTo(host, (id) => hosts.get(id));
    if (host.authMethod === "password" && !host.credentialId && password) {
      host.credentialId = (await this.keychain.addPassword(host.label, password)).id;
    }
    const kept = new Set(tunnels.map(({ id }) => id));
    this.store.transaction(() => {
      hosts.put(host);
      this.store.tunnels.putAll(tunnels.map((tunnel) => ({ ...tunnel, hostId: host.id })));
      this.store.tunnels.removeWhere(({ id, hostId }) => hostId === host.id && !kept.has(id));
    });
    return host;
  }

  /** Keeps a password that has just worked. One that other hosts share is left as it is. */
  async savePassword(hostId: string, password: string): Promise<void> {
    const { hosts, credentials } = this.store;
    const host = hosts.get(hostId);
    if (!host) return;
    const saved = credentials.get(host.credentialId);
    const shared = hosts.all().some((other) => other.id !== hostId && other.credentialId === host.credentialId);
    if (saved?.type === "password" && !shared) return this.keychain.writeSecret(saved, { password });
    const { id } = await this.keychain.addPassword(host.label, password);
    hosts.update(hostId, { authMethod: "password", credentialId: id });
  }

  /** Makes the host sign in with a key from the keychain. */
  linkKey(hostId: string, credentialId: string): void {
    const authMethod = this.store.credentials.get(credentialId)?.hasPassphrase ? "keyPassphrase" : "key";
    this.store.hosts.update(hostId, { authMethod, credentialId });
  }

  /** Copies the host and its tunnels, adding `suffix` to the label. */
  duplicate(host: Host, suffix: string): Host {
    const { hosts, tunnels } = this.store;
    const copy: Host = {
      ...host,
      id: this.newId(),
      label: nameOfCopy(host.label, suffix),
      createdAt: new Date().toISOString(),
      lastConnectedAt: undefined,
    };
    const own = tunnels.all().filter((tunnel) => tunnel.hostId === host.id);
    this.store.transaction(() => {
      hosts.put(copy);
      tunnels.putAll(own.map((tunnel) => ({ ...tunnel, id: this.newId(), hostId: copy.id })));
    });
    return copy;
  }

  /** The hosts that connect through this one. While there are any, it cannot be deleted. */
  dependents(hostId: string): Host[] {
    return this.store.hosts.all().filter((host) => host.jumpHostId === hostId && host.id !== hostId);
  }

  /** Deletes the host and its tunnels. */
  remove(hostId: string): void {
    if (this.dependents(hostId).length > 0) throw new Error("Other hosts connect through this host");
    this.store.transaction(() => {
      this.store.tunnels.removeWhere((tunnel) => tunnel.hostId === hostId);
      this.store.hosts.remove(hostId);
    });
  }
}
