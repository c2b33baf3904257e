import pLimit from "p-limit";
import { AppError } from "~/errors/app-error";
import type { Cipher } from "~/services/security";
import type { GenerateOptions, KeyTools } from "~/ssh/keys";
import type { Store } from "~/store";
import { type Credential, credentialSchema } from "~/store/credentials";
import type { Host } from "~/store/hosts";
import { authMethodOf } from "./credential";
import { cleanKeyText } from "./key-text";
import { LooseSecrets } from "./loose-secrets";
import type { Vault } from "./vault";

type Password = { password: string };
type Key = { privateKey: string; passphrase?: string };

interface PassphraseChoice {
  /** False has each connection ask for the passphrase. The default is to save it. */
  savePassphrase?: boolean;
}

/** A secret as the vault will hold it, and what its record will say of it. */
interface Described {
  secret: Password | Key;
  facts: Omit<Credential, keyof Identity | "secretRef">;
}

type Identity = Pick<Credential, "id" | "name" | "createdAt">;

/**
 * Credentials: their records in the store, and their secrets in the vault. A secret is never written over. A new one
 * goes under a new ref and one transaction points the record at it, so an interruption leaves the old pair or the new.
 */
export class Keychain {
  private readonly inTurn = pLimit(1);
  private readonly loose: LooseSecrets;

  constructor(
    private readonly store: Store,
    private readonly vault: Pick<Vault, "read" | "write" | "remove">,
    private readonly cipher: Cipher,
    private readonly keys: KeyTools,
  ) {
    this.loose = new LooseSecrets(store.looseSecrets);
  }

  addPassword(name: string, password: string): Promise<Credential> {
    return this.add(name, { password });
  }

  /** Takes a key as it was pasted or saved. Rejects with a `KeyTextError`, or the `AppError` of opening it. */
  addKey(name: string, key: Key & PassphraseChoice): Promise<Credential> {
    return this.add(name, key);
  }

  async generateKey(name: string, options: GenerateOptions & PassphraseChoice): Promise<Credential> {
    const { algo, passphrase, savePassphrase } = options;
    const { privateKey } = await this.keys.generate({ algo, passphrase });
    return this.add(name, { privateKey, passphrase, savePassphrase });
  }

  /** Opens a key as `addKey` does, and stores nothing. */
  async fingerprintOf(key: Key): Promise<string | undefined> {
    return (await this.describe(key)).facts.fingerprint;
  }

  /** A key comes without its passphrase unless that is saved. Rejects with `credentialUnavailable`. */
  readSecret({ id }: Credential): Promise<Password | Key> {
    return this.inTurn(() => this.read(id));
  }

  /** Replaces the secret, whether or not the old one can be read. Its hosts stay linked. */
  async writeSecret({ id }: Credential, secret: Password | (Key & PassphraseChoice)): Promise<void> {
    const described = await this.describe(secret);
    await this.change(() => this.commit(() => this.find(id), described));
  }

  /** Either choice takes the passphrase, so that nobody drops the only copy of one that they have forgotten. */
  async setPassphraseSaved({ id }: Credential, savePassphrase: boolean, passphrase: string): Promise<void> {
    await this.change(async () => {
      const described = await this.describe({ ...(await this.read(id)), passphrase, savePassphrase });
      await this.commit(() => this.find(id), described);
    });
  }

  /** While there are any, the credential cannot be deleted. */
  hostsUsing({ id }: Credential): Host[] {
    return this.store.hosts.all().filter((host) => host.credentialId === id);
  }

  remove(credential: Credential): Promise<void> {
    return this.change(async () => {
      if (this.hostsUsing(credential).length > 0) throw new Error("Hosts use this credential");
      this.store.transaction(() => {
        this.loose.add(this.find(credential.id).secretRef);
        this.store.credentials.remove(credential.id);
      });
    });
  }

  /** Deletes the secrets that an interrupted change left behind. It never rejects. */
  sweep(): Promise<void> {
    return this.inTurn(async () => {
      const remove = (ref: string) => this.vault.remove(ref).then(() => this.loose.delete(ref));
      // One that cannot be deleted now stays noted for the next sweep.
      await Promise.allSettled(this.loose.all().map(remove));
    });
  }

  private async add(name: string, secret: Password | (Key & PassphraseChoice)): Promise<Credential> {
    const described = await this.describe(secret);
    const identity = { id: this.cipher.randomId(), name, createdAt: new Date().toISOString() };
    return this.change(() => this.commit(() => identity, described));
  }

  private async describe(given: Password | (Key & PassphraseChoice)): Promise<Described> {
    if ("password" in given) {
      return { secret: { password: given.password }, facts: { type: "password", hasPassphrase: false } };
    }
    const { passphrase, savePassphrase = true } = given;
    const privateKey = cleanKeyText(given.privateKey);
    const { algo, publicKey, fingerprint, encrypted } = await this.keys.inspect(privateKey, passphrase);
    const passphraseSaved = encrypted && savePassphrase;
    return {
      secret: passphraseSaved ? { privateKey, passphrase } : { privateKey },
      facts: { type: "privateKey", keyAlgo: algo, publicKey, fingerprint, hasPassphrase: encrypted, passphraseSaved },
    };
  }

  private change<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.inTurn(work).finally(() => this.sweep());
  }

  /** `identify` is asked last, since the record may be renamed while the vault is busy. */
  private async commit(identify: () => Identity, { secret, facts }: Described): Promise<Credential> {
    const { credentials, hosts } = this.store;
    const secretRef = `secret.${this.cipher.randomId()}`;
    const text = JSON.stringify(secret);
    this.loose.add(secretRef);
    await this.vault.write(secretRef, text);
    if ((await this.vault.read(secretRef)) !== text) throw new AppError("credentialUnavailable");

    const { id, name, createdAt } = identify();
    const old = credentials.get(id);
    const credential = credentialSchema.parse({ id, name, createdAt, ...facts, secretRef });
    this.store.transaction(() => {
      this.loose.delete(secretRef);
      if (old) this.loose.add(old.secretRef);
      credentials.put(credential);
      hosts.putAll(this.hostsUsing(credential).map((host) => ({ ...host, authMethod: authMethodOf(credential) })));
    });
    return credential;
  }

  private async read(id: string): Promise<Password | Key> {
    return JSON.parse(await this.vault.read(this.find(id).secretRef)) as Password | Key;
  }

  /** The record as it is now: a caller's copy may name a secret that has been replaced since. */
  private find(id: string): Credential {
    const credential = this.store.credentials.get(id);
    if (!credential) throw new AppError("credentialUnavailable");
    return credential;
  }
}
