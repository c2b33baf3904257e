/** Key work that the engine does off the UI's thread. */
export interface KeyTools {
  /** Makes an Ed25519 or RSA-4096 key in OpenSSH's format. */
  generate(options: GenerateOptions): Promise<{ privateKey: string } & KeyInfo>;
  /** Opens one well-formed OpenSSH, PEM or PKCS#8 private key. A needless passphrase is ignored. */
  inspect(privateKey: string, passphrase?: string): Promise<KeyInfo>;
  /** Signs with an algorithm such as `rsa-sha2-512`, and gives the signature in SSH's wire format. */
  sign(key: { privateKey: string; passphrase?: string }, algorithm: string, data: Uint8Array): Promise<Uint8Array>;
  /** Writes a key that has no passphrase in OpenSSH's format, under this one. */
  encrypt(privateKey: string, passphrase: string): Promise<{ privateKey: string } & KeyInfo>;
  /** Stretches a passphrase with Argon2. The salt has at least 16 bytes. */
  derive(passphrase: string, salt: Uint8Array, settings: Argon2Settings): Promise<Uint8Array>;
}

export interface Argon2Settings {
  variant: "argon2id" | "argon2i";
  passes: number;
  memoryKiB: number;
  lanes: number;
  /** The result has this many bytes. */
  length: number;
}

export interface GenerateOptions {
  algo: "ed25519" | "rsa";
  passphrase?: string;
}

export interface KeyInfo {
  algo: "ed25519" | "rsa" | "ecdsa";
  /** An `authorized_keys` line with no comment and no newline. */
  publicKey: string;
  fingerprint: string;
  encrypted: boolean;
}
