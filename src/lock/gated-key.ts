import { fromUint8Array, toUint8Array } from "js-base64";
import type { BiometricGate, Biometrics, SecretStore } from "~/services/security";
import { type BiometricFault, LockError } from "./errors";

const GATED_KEY = "vault.gated";

/** The secure store rejects alike for a cancelled prompt, an unknown finger and too many tries. */
function notConfirmed(cause?: unknown): never {
  throw new LockError("notConfirmed", { cause });
}

/** The system gives out this copy of the vault key only to the biometrics that were enrolled when it was written. */
export class GatedKey {
  constructor(
    private readonly secrets: SecretStore,
    private readonly biometrics: Biometrics,
  ) {}

  async requireSupport(): Promise<void> {
    const support = await this.biometrics.support();
    if (support !== "strong") throw new LockError(support);
  }

  async read(gate: BiometricGate): Promise<Uint8Array | BiometricFault> {
    const support = await this.biometrics.support();
    if (support !== "strong") return support;
    const text = await this.secrets.get(GATED_KEY, gate).catch(notConfirmed);
    return text === null ? "changed" : toUint8Array(text);
  }

  /** Resolves only once the copy has been read back. */
  async write(key: Uint8Array, gate: BiometricGate): Promise<void> {
    await this.requireSupport();
    // iOS would update an old item in place, and leave it tied to the old biometrics.
    await this.remove();
    const text = fromUint8Array(key);
    await this.secrets.set(GATED_KEY, text, gate).catch(notConfirmed);
    if ((await this.secrets.get(GATED_KEY, gate).catch(notConfirmed)) !== text) notConfirmed();
  }

  remove(): Promise<void> {
    return this.secrets.remove(GATED_KEY);
  }
}
