import { fromUint8Array, toUint8Array } from "js-base64";
import pLimit from "p-limit";
import { AppError } from "~/errors/app-error";
import type { Cipher, SecretStore } from "~/services/security";
import type { SettingsStore } from "~/store/settings";
import { readRecord, writeRecord } from "./vault-record";

/**
 * Keeps each secret in the secure store, sealed with one random key that is kept there too. With App lock on, nothing
 * can be read or written until the lock has handed that key over.
 */
export class Vault {
  private key: Uint8Array | undefined;
  private readonly oneAtATime = pLimit(1);

  constructor(
    private readonly secrets: SecretStore,
    private readonly cipher: Cipher,
    private readonly settings: SettingsStore,
  ) {}

  async write(ref: string, secret: string): Promise<void> {
    await this.secrets.set(ref, await this.seal(secret));
  }

  /** Rejects with `credentialUnavailable`, whatever the cause. */
  async read(ref: string): Promise<string> {
    try {
      await this.loadKey();
      const sealed = await this.secrets.get(ref);
      if (sealed) return await this.unseal(sealed);
    } catch (cause) {
      throw new AppError("credentialUnavailable", { cause });
    }
    throw new AppError("credentialUnavailable");
  }

  /** Encrypts text with the vault key, and gives it in Base64 for the caller to store. */
  async seal(text: string): Promise<string> {
    return fromUint8Array(await this.cipher.seal(await this.ensureKey(), new TextEncoder().encode(text)));
  }

  /** Rejects when the vault is locked, or `sealed` was altered or made with another key. */
  async unseal(sealed: string): Promise<string> {
    return new TextDecoder().decode(await this.cipher.open(await this.loadKey(), toUint8Array(sealed)));
  }

  remove(ref: string): Promise<void> {
    return this.secrets.remove(ref);
  }

  /** The key stays in memory until the app ends, so that a reconnect never prompts. */
  openWith(key: Uint8Array): void {
    this.key = key;
  }

  /** Returns the vault key. It makes one only where the secure store has none and App lock is off. */
  ensureKey(): Promise<Uint8Array> {
    return this.loadKey(async () => {
      if (this.settings.get().appLock) return undefined;
      const key = this.cipher.randomBytes(32);
      await writeRecord(this.secrets, { kind: "plain", key });
      return key;
    });
  }

  private loadKey(ifAbsent?: () => Promise<Uint8Array | undefined>): Promise<Uint8Array> {
    return this.oneAtATime(async () => {
      if (this.key) return this.key;
      const record = await readRecord(this.secrets);
      if (record.kind === "plain") this.key = record.key;
      if (record.kind === "absent") this.key ??= await ifAbsent?.();
      if (!this.key) throw new AppError("credentialUnavailable");
      return this.key;
    });
  }
}
