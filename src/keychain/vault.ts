import { fromUint8Array, toUint8Array } from "js-base64";
import pLimit from "p-limit";
import type { Cipher, SecretStore } from "~/services/security";

const VAULT_KEY = "vault.key";

export class CredentialUnavailableError extends Error {
  override readonly name = "CredentialUnavailableError";
}

/** Keeps each secret in the secure store, sealed with one random key that is kept there too. */
export class Vault {
  private key: Uint8Array | undefined;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly secrets: SecretStore,
    private readonly cipher: Cipher,
  ) {}

  async write(ref: string, secret: string): Promise<void> {
    const key = await this.inTurn(async () => (await this.loadKey()) ?? this.createKey());
    const sealed = await this.cipher.seal(key, new TextEncoder().encode(secret));
    await this.secrets.set(ref, fromUint8Array(sealed));
  }

  /** Rejects with `CredentialUnavailableError`, whatever the cause. */
  async read(ref: string): Promise<string> {
    const plain = await this.unseal(ref).catch(() => undefined);
    if (!plain) throw new CredentialUnavailableError();
    return new TextDecoder().decode(plain);
  }

  remove(ref: string): Promise<void> {
    return this.secrets.remove(ref);
  }

  private async unseal(ref: string): Promise<Uint8Array | undefined> {
    const key = await this.inTurn(() => this.loadKey());
    const sealed = await this.secrets.get(ref);
    return key && sealed ? this.cipher.open(key, toUint8Array(sealed)) : undefined;
  }

  private async loadKey(): Promise<Uint8Array | undefined> {
    if (this.key) return this.key;
    const stored = await this.secrets.get(VAULT_KEY);
    if (stored) this.key = toUint8Array(stored);
    return this.key;
  }

  private async createKey(): Promise<Uint8Array> {
    const key = this.cipher.randomBytes(32);
    await this.secrets.set(VAULT_KEY, fromUint8Array(key));
    this.key = key;
    return key;
  }
}
