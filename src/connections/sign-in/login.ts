import { AppError, hasCode } from "~/errors/app-error";
import { candidateKeyIdsOf } from "~/keychain/credential";
import type { KeyTools } from "~/ssh/keys";
import type { KeyCredential } from "~/store/credentials";
import type { Host } from "~/store/hosts";
import type { ConnectionContext } from "../context";
import type { Ask, SignInContext } from "../prompts";

type SecretKind = "password" | "key";

export interface LoadedKey {
  credential: KeyCredential;
  privateKey: string;
  passphrase?: string;
}

/** Sign-ins that share this ask for each passphrase once between them. It holds the opened keys by credential id. */
export type UnlockedKeys = Map<string, LoadedKey>;

/** Asks until the passphrase opens the key. The server sees none of the tries. */
export async function unlockKey(keys: KeyTools, key: LoadedKey, ask: Ask, shown: SignInContext): Promise<void> {
  for (let wrong = false; key.credential.hasPassphrase && key.passphrase === undefined; wrong = true) {
    const passphrase = await ask("passphrase", { ...shown, keyName: key.credential.name, wrong });
    try {
      await keys.inspect(key.privateKey, passphrase);
      key.passphrase = passphrase;
    } catch (error) {
      if (!hasCode(error, "wrongPassphrase", "passphraseNeeded")) throw error;
    }
  }
}

/**
 * A login holds one host's secrets, saved or typed. They stay in memory while the host is connected, so that a
 * reconnect neither asks again nor reads the secure store. Answers to challenges are never kept.
 */
export class Login {
  password: string | undefined;
  key: LoadedKey | undefined;
  unlockedKeys: UnlockedKeys | undefined;
  /** This counts the refusals since the last sign-in that worked, so that a redial does not start afresh. */
  failures = 0;
  /** The user asked to save these secrets. Each maps to whether the server has accepted it yet. */
  private readonly unsaved = new Map<SecretKind, boolean>();
  /** These are the ids of the host's candidate keys that the server has not been offered yet. */
  private untriedKeyIds: string[] = [];

  private constructor(
    private readonly context: ConnectionContext,
    readonly host: Host,
    private readonly isOutdated: () => boolean,
  ) {}

  /**
   * Rejects with `credentialUnavailable` when the host's saved secret cannot be read. Once `host` is outdated, the saved
   * password belongs to another server, so the login does not read it and saves nothing.
   */
  static async load(context: ConnectionContext, host: Host, isOutdated: () => boolean): Promise<Login> {
    const login = new Login(context, host, isOutdated);
    const isKey = (id: string): boolean => context.store.credentials.get(id)?.type === "privateKey";
    login.untriedKeyIds = candidateKeyIdsOf(host).filter(isKey);
    await (login.hasUntriedKeys ? login.loadNextKey() : login.read(host.credentialId));
    return login;
  }

  get hasUntriedKeys(): boolean {
    return this.untriedKeyIds.length > 0;
  }

  /** Loads the host's next candidate key, which is linked to the host once the server accepts it. */
  async loadNextKey(): Promise<void> {
    await this.read(this.untriedKeyIds.shift());
    this.unsaved.set("key", false);
  }

  async askPassword(ask: Ask, shown: SignInContext): Promise<string> {
    // A host has one credential, so a password that follows a key is not offered for saving.
    const hasKey = this.context.store.credentials.get(this.host.credentialId)?.type === "privateKey";
    const canSave = !this.isOutdated() && !this.key && (!hasKey || candidateKeyIdsOf(this.host).length > 0);
    const { password, save } = await ask("password", { ...shown, canSave });
    this.password = password;
    if (save && canSave) this.unsaved.set("password", false);
    return password;
  }

  /** Leaves `key` unset when the user would rather give a password. */
  async askKey(ask: Ask, shown: SignInContext, passwordAllowed: boolean): Promise<void> {
    const answer = await ask("key", { ...shown, passwordAllowed });
    if (answer === "usePassword") return;
    await this.read(answer.credentialId);
    if (!this.key) throw new AppError("keyInvalid");
    if (answer.save) this.unsaved.set("key", false);
  }

  async unlock(key: LoadedKey, ask: Ask, shown: SignInContext): Promise<void> {
    if (!key.credential.hasPassphrase || key.passphrase !== undefined) return;
    const shared = this.unlockedKeys?.get(key.credential.id);
    if (shared?.privateKey === key.privateKey) key.passphrase = shared.passphrase;
    await unlockKey(this.context.transport.keys, key, ask, shown);
    this.unlockedKeys?.set(key.credential.id, key);
  }

  /** Gives the key's record as it is now stored, since its certificate may have been renewed after it was loaded. */
  latestRecordOf({ credential }: LoadedKey): KeyCredential {
    const stored = this.context.store.credentials.get(credential.id);
    return stored?.type === "privateKey" && stored.fingerprint === credential.fingerprint ? stored : credential;
  }

  markAccepted(secret: SecretKind): void {
    if (this.unsaved.has(secret)) this.unsaved.set(secret, true);
  }

  forget(secret: SecretKind): void {
    this[secret] = undefined;
    this.unsaved.delete(secret);
  }

  async saveAccepted(): Promise<void> {
    if (this.isOutdated()) return;
    const { hostBook } = this.context;
    const { key, password, host } = this;
    const takeIfAccepted = (secret: SecretKind) => this.unsaved.get(secret) && this.unsaved.delete(secret);
    if (takeIfAccepted("password") && password !== undefined) await hostBook.savePassword(host.id, password);
    if (takeIfAccepted("key") && key) hostBook.linkKey(host.id, key.credential.id);
  }

  private async read(credentialId: string | undefined): Promise<void> {
    const credential = this.context.store.credentials.get(credentialId);
    const { keychain } = this.context;
    if (credential?.type === "password" && !this.isOutdated()) {
      this.password = (await keychain.readSecret(credential)).password;
    }
    if (credential?.type === "privateKey") this.key = { credential, ...(await keychain.readSecret(credential)) };
  }
}
