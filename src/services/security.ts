/** The platform's secure store. Keys match `[\w.-]+` and cannot be listed. */
export interface SecretStore {
  /** A gated item reads as null for good once the enrolled biometrics change. A cancelled prompt rejects. */
  get(key: string, gate?: BiometricGate): Promise<string | null>;
  set(key: string, value: string, gate?: BiometricGate): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Puts an item behind the device's biometrics. */
export interface BiometricGate {
  prompt: string;
}

export interface Cipher {
  /** A random UUID. */
  randomId(): string;
  randomBytes(count: number): Uint8Array;
  /** In lower-case hex. */
  sha256(bytes: Uint8Array): Promise<string>;
  /** AES-256-GCM. The result is a 12-byte nonce, the ciphertext and a 16-byte tag. */
  seal(key: Uint8Array, plain: Uint8Array): Promise<Uint8Array>;
  /** Rejects when the key is wrong or the bytes were altered. */
  open(key: Uint8Array, sealed: Uint8Array): Promise<Uint8Array>;
}

/** Only `strong` biometrics can gate a secret. */
export type BiometricSupport = "strong" | "weak" | "notEnrolled" | "noHardware";

export interface Biometrics {
  support(): Promise<BiometricSupport>;
  /** Prompts for biometrics, with no fallback to the device's passcode. */
  confirm(prompt: string): Promise<boolean>;
}
