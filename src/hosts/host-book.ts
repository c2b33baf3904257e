import { routeTo } from "~/addresses/route";
import { AppError } from "~/errors/app-error";
import type { Keychain } from "~/keychain/keychain";
import { ifStorable, type Store } from "~/store";
import { nameOfCopy } from "~/store/copy-name";
import type { Credential } from "~/store/credentials";
import { NAME_LIMIT } from "~/store/fields";
import { DEFAULT_KEEP_ALIVE_SEC, type Host, hostSchema } from "~/store/hosts";
import type { HostDraft } from "./host-form";
import type { TypedHost } from "./typed-host";

/** The host book changes hosts, along with the other records that each change affects. */
export class HostBook {
  constructor(
    private readonly store: Store,
    private readonly keychain: Keychain,
    private readonly newId: () => string,
  ) {}

  /** Saves the host with its tunnels, new jump hosts and typed password, or else nothing. It rejects a broken route. */
  async save({ password, tunnels, newJumpHosts, inactiveCredentialId, ...draft }: HostDraft): Promise<Host> {
    const { store, keychain } = this;
    const host: Host = { createdAt: new Date().toISOString(), ...store.hosts.get(draft.id), ...draft };
    delete host.isTemporary;
    const { username, authMethod, createdAt } = host;
    const defaults = { authMethod, createdAt, keepAliveSec: DEFAULT_KEEP_ALIVE_SEC };
    const unsaved = newJumpHosts.map((jump) =>
      hostSchema.parse({ ...defaults, ...jump, username: jump.username ?? username }),
    );
    const jumpHosts = routeTo(host, (id) => store.hosts.get(id) ?? unsaved.find((jump) => jump.id === id)).slice(0, -1);
    const credential = store.credentials.get(host.credentialId);
    const kept = new Set(tunnels.map(({ id }) => id));
    const write = (): void => {
      store.hosts.addMissing(jumpHosts);
      store.hosts.put(host);
      if (credential) keychain.link([host.id], credential);
      store.tunnels.putAll(tunnels.map((tunnel) => ({ ...tunnel, hostId: host.id })));
      store.tunnels.removeWhere(({ id, hostId }) => hostId === host.id && !kept.has(id));
    };

    if (host.authMethod === "password" && !credential && password)
      await keychain.setHostPassword(host, password, write);
    else store.transaction(write);
    return store.hosts.get(host.id) ?? host;
  }

  /** Adds a host for an address that was typed. Its sign-in asks which key or password to use. */
  addTemporary(typed: TypedHost): Host {
    const { hosts, credentials } = this.store;
    const host = hostSchema.parse({
      ...typed,
      id: this.newId(),
      label: `${typed.username}@${typed.host}`.slice(0, NAME_LIMIT),
      authMethod: credentials.all().some(({ type }) => type === "privateKey") ? "key" : "password",
      keepAliveSec: DEFAULT_KEEP_ALIVE_SEC,
      isTemporary: true,
      createdAt: new Date().toISOString(),
    });
    hosts.put(host);
    return host;
  }

  /** Saves a temporary host. */
  keep(hostId: string): void {
    this.store.hosts.update(hostId, { isTemporary: undefined });
  }

  /** Removes the temporary hosts that nothing stored refers to. */
  removeUnusedTemporary(): void {
    const { hosts, workspace, tunnels, transfers, stagingFolders, drafts } = this.store;
    // A draft is sealed, so it may belong to any host.
    if (!hosts.all().some(({ isTemporary }) => isTemporary) || drafts.ids().length > 0) return;
    const records = [...(workspace.get()?.tabs ?? []), ...tunnels.all(), ...transfers.all(), ...stagingFolders.all()];
    const used = new Set([...records.map(({ hostId }) => hostId), ...hosts.all().map(({ jumpHostId }) => jumpHostId)]);
    const unused = hosts.all().filter(({ id, isTemporary }) => isTemporary && !used.has(id));
    ifStorable(() => this.remove(unused.map(({ id }) => id)));
  }

  /** Lists the other hosts that shared a credential of this type with the host on the old phone, and still have none. */
  sharingWith(hostId: string, type: Credential["type"]): Host[] {
    const { hosts } = this.store;
    const missingIdOf = (host: Host | undefined): string | undefined =>
      host && !host.credentialId && (host.authMethod === "password") === (type === "password")
        ? host.missingCredential?.id
        : undefined;
    const id = missingIdOf(hosts.get(hostId));
    return id ? hosts.all().filter((other) => other.id !== hostId && missingIdOf(other) === id) : [];
  }

  /** Saves a password that the host has just accepted, also for the hosts that it is `sharingWith`. */
  async savePassword(hostId: string, password: string): Promise<void> {
    const { hosts, credentials } = this.store;
    const host = hosts.get(hostId);
    if (!host) return;
    if (host.isTemporary) this.keep(hostId);
    const otherIds = this.sharingWith(hostId, "password").map(({ id }) => id);
    await this.keychain.setHostPassword({ ...host, label: host.missingCredential?.name ?? host.label }, password);
    if (otherIds.length > 0)
      this.setCredential([hostId, ...otherIds], credentials.get(hosts.get(hostId)?.credentialId));
  }

  /** Makes the host, and those that it is `sharingWith`, sign in with a key, unless that key has been deleted. */
  linkKey(hostId: string, credentialId: string): void {
    const key = this.store.credentials.get(credentialId);
    if (!key) return;
    const otherIds = this.sharingWith(hostId, "privateKey").map(({ id }) => id);
    this.store.transaction(() => {
      this.keychain.link([hostId, ...otherIds], key);
      this.store.hosts.update(hostId, { candidateKeyIds: undefined });
    });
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
      lastOpenedAt: undefined,
      isPinned: undefined,
    };
    const own = tunnels.all().filter((tunnel) => tunnel.hostId === host.id);
    this.store.transaction(() => {
      hosts.put(copy);
      tunnels.putAll(own.map((tunnel) => ({ ...tunnel, id: this.newId(), hostId: copy.id })));
    });
    return copy;
  }

  /** Gives several hosts the same values. A temporary host is saved by that. */
  updateAll(hostIds: readonly string[], changes: Partial<Omit<Host, "id">>): void {
    const { hosts } = this.store;
    const found = hostIds.flatMap((id) => hosts.get(id) ?? []);
    hosts.putAll(found.map((host) => ({ ...host, ...changes, isTemporary: undefined })));
  }

  /** Makes several hosts sign in with one credential or, given none, ask when they connect. */
  setCredential(hostIds: readonly string[], credential: Credential | undefined): void {
    this.store.transaction(() => {
      this.updateAll(hostIds, { credentialId: undefined, candidateKeyIds: undefined, missingCredential: undefined });
      if (credential) this.keychain.link(hostIds, credential);
    });
  }

  /**
   * Routes several hosts through a jump host or, given none, directly. The hosts of its own route would form a loop, so
   * they stay as they are. It returns how many hosts it changed.
   */
  setJumpHost(hostIds: readonly string[], jumpHostId: string | undefined): number {
    const jumpHost = this.store.hosts.get(jumpHostId);
    const route = jumpHost ? routeTo(jumpHost, (id) => this.store.hosts.get(id)) : [];
    const behind = hostIds.filter((id) => !route.some((hop) => hop.id === id));
    if (behind.length === 0) throw new AppError("jumpLoop");
    this.updateAll(behind, { jumpHostId: jumpHost?.id });
    return behind.length;
  }

  /** Lists the other hosts that connect through these. While there are any, these cannot be deleted. */
  dependents(hostIds: readonly string[]): Host[] {
    const ids = new Set<string | undefined>(hostIds);
    return this.store.hosts.all().filter((host) => ids.has(host.jumpHostId) && !ids.has(host.id));
  }

  /** Deletes one host or several, with their tunnels, remembered folders and check commands. */
  remove(hostIds: string | readonly string[]): void {
    const ids = new Set([hostIds].flat());
    if (this.dependents([...ids]).length > 0) throw new Error("Other hosts connect through this host");
    this.store.transaction(() => {
      this.store.tunnels.removeWhere((tunnel) => ids.has(tunnel.hostId));
      this.store.hostFolders.removeWhere(({ id }) => ids.has(id));
      this.store.fileChecks.removeWhere((check) => ids.has(check.hostId));
      this.store.hosts.removeWhere((host) => ids.has(host.id));
    });
  }
}
