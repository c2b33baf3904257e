import type { Cipher } from "~/services/security";
import type { Store } from "~/store";
import type { Credential } from "~/store/credentials";
import type { Vault } from "./vault";

/** A key's passphrase is absent when the user chose to be asked for it at each connection. */
export type Secret = { password: string } | { privateKey: string; passphrase?: string };

/** Credentials: their records in the store, and their secrets in the vault. */
export class Keychain {
  constructor(
    private readonly store: Store,
    private readonly vault: Vault,
    private readonly cipher: Cipher,
  ) {}

  async addPassword(name: string, password: string): Promise<Credential> {
    const id = this.cipher.randomId();
    const credential: Credential = {
      id,
      name,
      type: "password",
      secretRef: `secret.${id}`,
      hasPassphrase: false,
      createdAt: new Date().toISOString(),
    };
    await this.writeSecret(credential, { password });
    try {
      this.store.credentials.put(credential);
    } catch (error) {
      await this.vault.remove(credential.secretRef);
      throw error;
    }
    return credential;
  }

  /** Rejects with `CredentialUnavailableError`. */
  async readSecret(credential: Credential): Promise<Secret> {
    return JSON.parse(await this.vault.read(credential.secretRef)) as Secret;
  }

  writeSecret(credential: Credential, secret: Secret): Promise<void> {
    return this.vault.write(credential.secretRef, JSON.stringify(secret));
  }
}
