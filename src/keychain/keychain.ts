import pLimit from "p-limit";
import { AppError } from "~/errors/app-error";
import type { Cipher } from "~/services/security";
import type { GenerateOptions, KeyTools } from "~/ssh/keys";
import type { Store } from "~/store";
import type { Credential, KeyCredential, PasswordCredential } from "~/store/credentials";
import type { Host } from "~/store/hosts";
import { parseUserCertificate } from "./certificate";
import { authMethodOf, unusedName } from "./credential";
import { cleanKeyText } from "./key-text";
import { readPuttyFile } from "./putty-file";
import { convertPuttyKey } from "./putty-key";
import type { Vault } from "./vault";

/** The vault holds one of these for each type of credential. */
interface Secrets {
  password: { password: string };
  privateKey: { privateKey: string; passphrase?: string };
}

interface PassphraseChoice {
  /** The passphrase is saved unless this is false, in which case each connection asks for it. */
  savePassphrase?: boolean;
}

type KeyInput = Secrets["privateKey"] & PassphraseChoice;
type Identity = Pick<Credential, "id" | "name" | "createdAt">;

/** A secret that is ready for the vault, with the fields that it gives its record. */
interface Prepared<Kind extends Credential> {
  secret: Secrets[Kind["type"]];
  fields: Omit<Kind, keyof Identity | "secretRef">;
}

export type PreparedKey = Prepared<KeyCredential>;

/**
 * The keychain keeps credentials: their records in the store, and their secrets in the vault. A secret is never written
 * over. A new one goes under a new ref and one transaction points the record at it, so an interruption leaves the old
 * pair or the new.
 */
export class Keychain {
  private readonly oneAtATime = pLimit(1);

  constructor(
    private readonly store: Store,
    private readonly vault: Pick<Vault, "read" | "write" | "remove">,
    private readonly cipher: Cipher,
    private readonly keys: KeyTools,
  ) {}

  addPassword(name: string, password: string): Promise<PasswordCredential> {
    return this.change(() => this.commit(() => this.newIdentity(name), preparePassword(password)));
  }

  /** Takes a key as it was pasted or saved. Rejects with a `KeyTextError`, or the `AppError` of opening it. */
  async addKey(name: string, key: KeyInput): Promise<KeyCredential> {
    const prepared = await this.prepareKey(key);
    return this.change(() => this.commit(() => this.newIdentity(name), prepared));
  }

  /** Stores several keys under ids that the caller has chosen, along with what `inSameTransaction` writes, or nothing. */
  addKeys(
    keys: readonly { id: string; name: string; prepared: PreparedKey }[],
    inSameTransaction: () => void,
  ): Promise<void> {
    return this.change(async () => {
      const written: Omit<KeyCredential, "createdAt">[] = [];
      for (const { id, name, prepared } of keys) {
        written.push({ id, name, ...prepared.fields, secretRef: await this.writeLoose(prepared.secret) });
      }
      this.store.transaction(() => {
        for (const key of written) {
          this.markLoose(key.secretRef, false);
          this.store.credentials.put({ ...key, ...this.newIdentity(key.name), id: key.id });
        }
        inSameTransaction();
      });
    });
  }

  async generateKey(name: string, options: GenerateOptions & PassphraseChoice): Promise<KeyCredential> {
    const { algo, passphrase, savePassphrase } = options;
    const { privateKey } = await this.keys.generate({ algo, passphrase });
    return this.addKey(name, { privateKey, passphrase, savePassphrase });
  }

  /** Opens a key as `addKey` does, and stores nothing. */
  async fingerprintOf(key: KeyInput): Promise<string> {
    return (await this.prepareKey(key)).fields.fingerprint;
  }

  /** Reads a secret, or rejects with `credentialUnavailable`. A key comes with its passphrase only if that is saved. */
  readSecret<Kind extends Credential>(credential: Kind): Promise<Secrets[Kind["type"]]> {
    return this.oneAtATime(() => this.read(credential));
  }

  /** Replaces the secret, whether or not the old one can be read. The credential's hosts stay linked. */
  async writeSecret({ id }: Credential, secret: Secrets["password"] | KeyInput): Promise<void> {
    const prepared = "password" in secret ? preparePassword(secret.password) : await this.prepareKey(secret);
    await this.change(() => this.commit<Credential>(() => this.find(id), prepared));
  }

  /** Saves or drops a key's passphrase. Both take it, so that nobody drops the only copy of one that they forgot. */
  async setPassphraseSaved(key: KeyCredential, savePassphrase: boolean, passphrase: string): Promise<void> {
    await this.change(async () => {
      const prepared = await this.prepareKey({ ...(await this.read(key)), passphrase, savePassphrase });
      await this.commit(() => this.find(key.id), prepared);
    });
  }

  /**
   * Makes a host sign in with `password`. That replaces the host's own password, and otherwise adds a credential named
   * after the host. `saveHost` runs in the same transaction, so that neither is stored without the other.
   */
  async setHostPassword({ id, label }: Host, password: string, saveHost?: () => void): Promise<void> {
    const identify = (): Identity => this.ownPasswordOf(id) ?? this.newIdentity(label);
    await this.change(() =>
      this.commit(identify, preparePassword(password), (credential) => {
        saveHost?.();
        this.link([id], credential);
      }),
    );
  }

  /** Returns the password that a host is linked to, unless another host uses it too. */
  ownPasswordOf(hostId: string): PasswordCredential | undefined {
    const credential = this.store.credentials.get(this.store.hosts.get(hostId)?.credentialId);
    return credential?.type === "password" && this.hostsUsing(credential).length === 1 ? credential : undefined;
  }

  /** Makes hosts sign in with `credential`. Nothing else keeps a host's auth method in step with its credential. */
  link(hostIds: readonly string[], credential: Credential): void {
    const { hosts } = this.store;
    const fields = { credentialId: credential.id, authMethod: authMethodOf(credential), missingCredential: undefined };
    hosts.putAll(hostIds.flatMap((id) => hosts.get(id) ?? []).map((host) => ({ ...host, ...fields })));
  }

  /** Lists the hosts that are linked to a credential. While there are any, it cannot be deleted. */
  hostsUsing({ id }: Credential): Host[] {
    return this.store.hosts.all().filter((host) => host.credentialId === id);
  }

  /** Gives a key the user certificate in `text`, or throws a `CertificateError`. Undefined removes the certificate. */
  setCertificate({ id }: KeyCredential, text: string | undefined): void {
    const key = this.find(id);
    if (key.type !== "privateKey") throw new AppError("credentialUnavailable");
    const certificate = text === undefined ? undefined : parseUserCertificate(text, key.fingerprint).line;
    this.store.credentials.put({ ...key, certificate });
  }

  rename({ id }: Credential, name: string): void {
    const others = this.store.credentials.all().filter((other) => other.id !== id);
    this.store.credentials.update(id, { name: unusedName(name, others) });
  }

  remove(credential: Credential): Promise<void> {
    return this.change(async () => {
      if (this.hostsUsing(credential).length > 0) throw new Error("Hosts use this credential");
      this.store.transaction(() => {
        this.markLoose(this.find(credential.id).secretRef, true);
        this.store.credentials.remove(credential.id);
        this.removeFromKeyLists(credential.id);
      });
    });
  }

  /** Deletes the secrets that an interrupted change left behind. It never rejects. */
  sweep(): Promise<void> {
    return this.oneAtATime(async () => {
      const remove = (ref: string) => this.vault.remove(ref).then(() => this.markLoose(ref, false));
      // A secret that cannot be deleted now stays marked for the next sweep.
      await Promise.allSettled((this.store.looseSecrets.get() ?? []).map(remove));
    });
  }

  /** Opens a key, and stores nothing. It rejects as `addKey` does. */
  async prepareKey({ passphrase, savePassphrase = true, ...key }: KeyInput): Promise<Prepared<KeyCredential>> {
    const text = cleanKeyText(key.privateKey);
    const putty = readPuttyFile(text);
    const privateKey = putty ? await convertPuttyKey(putty, passphrase, this.keys) : text;
    const { algo, publicKey, fingerprint, encrypted } = await this.keys.inspect(privateKey, passphrase);
    const passphraseSaved = encrypted && savePassphrase;
    return {
      secret: passphraseSaved ? { privateKey, passphrase } : { privateKey },
      fields: { type: "privateKey", keyAlgo: algo, publicKey, fingerprint, hasPassphrase: encrypted, passphraseSaved },
    };
  }

  private removeFromKeyLists(id: string): void {
    const { hosts } = this.store;
    for (const list of ["forwardedKeyIds", "candidateKeyIds"] as const) {
      const withoutKey = (host: Host): Host => {
        const others = host[list]?.filter((other) => other !== id);
        return { ...host, [list]: others?.length ? others : undefined };
      };
      const naming = hosts.all().filter((host) => host[list]?.includes(id));
      hosts.putAll(naming.map(withoutKey));
    }
  }

  private newIdentity(wantedName: string): Identity {
    const name = unusedName(wantedName, this.store.credentials.all());
    return { id: this.cipher.randomId(), name, createdAt: new Date().toISOString() };
  }

  private change<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.oneAtATime(work).finally(() => this.sweep());
  }

  /** Stores a secret and its record. `identify` is called last, since names may change while the vault is busy. */
  private async commit<Kind extends Credential>(
    identify: () => Identity,
    { secret, fields }: Prepared<Kind>,
    inSameTransaction?: (credential: Kind) => void,
  ): Promise<Kind> {
    const secretRef = await this.writeLoose(secret);
    const { id, name, createdAt } = identify();
    const old = this.store.credentials.get(id);
    const isSameKey = old?.type === "privateKey" && "fingerprint" in fields && fields.fingerprint === old.fingerprint;
    // The same key keeps its certificate.
    const credential = { ...(isSameKey && old), id, name, createdAt, ...fields, secretRef } as Kind;
    const linkedHostIds = this.hostsUsing(credential).map((host) => host.id);
    this.store.transaction(() => {
      this.markLoose(secretRef, false);
      if (old) this.markLoose(old.secretRef, true);
      this.store.credentials.put(credential);
      this.link(linkedHostIds, credential);
      inSameTransaction?.(credential);
    });
    return credential;
  }

  /** Puts a secret in the vault under a new ref, which is marked as loose until a record names it. */
  private async writeLoose(secret: Secrets[Credential["type"]]): Promise<string> {
    const secretRef = `secret.${this.cipher.randomId()}`;
    const text = JSON.stringify(secret);
    this.markLoose(secretRef, true);
    await this.vault.write(secretRef, text);
    if ((await this.vault.read(secretRef)) !== text) throw new AppError("credentialUnavailable");
    return secretRef;
  }

  /**
   * Notes whether a secret belongs to no record: not yet, or no longer. The secure store cannot be listed, so without
   * this note a secret that an interrupted change left there could never be deleted.
   */
  private markLoose(secretRef: string, loose: boolean): void {
    const others = (this.store.looseSecrets.get() ?? []).filter((other) => other !== secretRef);
    this.store.looseSecrets.set(loose ? [...others, secretRef] : others);
  }

  private async read<Kind extends Credential>({ id }: Kind): Promise<Secrets[Kind["type"]]> {
    return JSON.parse(await this.vault.read(this.find(id).secretRef)) as Secrets[Kind["type"]];
  }

  /** Returns the record as it is now, because a caller's copy may name a secret that has been replaced since. */
  private find(id: string): Credential {
    const credential = this.store.credentials.get(id);
    if (!credential) throw new AppError("credentialUnavailable");
    return credential;
  }
}

function preparePassword(password: string): Prepared<PasswordCredential> {
  return { secret: { password }, fields: { type: "password", hasPassphrase: false } };
}
