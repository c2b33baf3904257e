import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { Vault } from "~/keychain/vault";
import { readRecord, removeRecord, writeRecord } from "~/keychain/vault-record";
import type { Services } from "~/services";
import type { BiometricGate } from "~/services/security";
import type { Sessions } from "~/session/sessions";
import type { Store } from "~/store";
import { type BiometricFault, LockError } from "./errors";
import { GatedKey } from "./gated-key";
import { recoverKey, wrapKey } from "./recovery";

const LOCK_AFTER_MS = 5 * 60_000;

export interface LockState {
  /** `sealed` is the lock at launch, with the vault key still unread. `locked` is a later one, over a running app. */
  phase: "checking" | "off" | "sealed" | "open" | "locked";
  inFront: boolean;
  /** The fault says why biometrics could not open the lock at the last try. */
  fault: BiometricFault | undefined;
  /** This is false when the secure store has lost what the passphrase opens, as after restoring a backup. */
  recoverable: boolean;
}

/** The user shows who they are by biometrics or by the recovery passphrase. */
export type Proof = BiometricGate | { passphrase: string };

/**
 * App lock. The vault's record says whether it is on. The `appLock` setting only follows that record, and keeps the
 * lock shut when the record is gone. Methods reject with `LockError` for what the user can act on.
 */
export class AppLock {
  readonly state = createStore<LockState>(() => ({
    phase: "checking",
    inFront: true,
    fault: undefined,
    recoverable: true,
  }));
  private readonly inTurn = pLimit(1);
  private readonly gated: GatedKey;
  private erased = false;

  constructor(
    private readonly services: Services,
    private readonly store: Store,
    private readonly vault: Vault,
    private readonly sessions: Sessions,
  ) {
    this.gated = new GatedKey(services.secrets, services.biometrics);
    watchAbsence(services, ({ inFront, overdue }) => {
      // Both fields change at once, so that no state lies between covered and locked.
      this.state.setState(({ phase }) => ({ inFront, phase: overdue && phase === "open" ? "locked" : phase }));
    });
  }

  /** Finds out, at launch, whether the lock is on. It never prompts. */
  check(): Promise<void> {
    return this.inTurn(() => this.matchStoredRecord("sealed"));
  }

  /** Calls `listener` when the lock at launch is passed or found to be off, before any screen behind it is drawn. */
  onceUnlocked(listener: () => void): void {
    const unsubscribe = this.state.subscribe(({ phase }) => {
      if (phase !== "off" && phase !== "open") return;
      unsubscribe();
      listener();
    });
  }

  /** A later lock reads the gated key again too: a plain biometric check would pass a finger enrolled meanwhile. */
  unlock(proof: Proof): Promise<void> {
    return this.inTurn(async () => {
      // The lock may be shut only because the secure store failed.
      await this.matchStoredRecord("sealed");
      if (this.phase === "off" || this.phase === "open") return;
      this.vault.openWith(await this.keyFor(proof));
      this.state.setState({ phase: "open" });
    });
  }

  /** Rejects with the reason why this device cannot have the lock, before the user thinks up a passphrase. */
  requireBiometrics(): Promise<void> {
    return this.gated.requireSupport();
  }

  turnOn(passphrase: string, gate: BiometricGate): Promise<void> {
    return this.change("off", async () => {
      const key = await this.vault.ensureKey();
      const record = await wrapKey(this.services, key, passphrase);
      await this.writeGatedKey(key, gate);
      this.store.settings.set("appLock", true);
      await writeRecord(this.services.secrets, record);
    });
  }

  turnOff(proof: Proof): Promise<void> {
    return this.change("open", async () => {
      await writeRecord(this.services.secrets, { kind: "plain", key: await this.keyFor(proof) });
      this.store.settings.set("appLock", false);
      await this.gated.remove();
    });
  }

  changePassphrase(passphrase: string, proof: Proof): Promise<void> {
    return this.change("open", async () => {
      await writeRecord(this.services.secrets, await wrapKey(this.services, await this.keyFor(proof), passphrase));
    });
  }

  /** Lets the biometrics that are enrolled now open the lock. */
  renewBiometrics(gate: BiometricGate): Promise<void> {
    return this.change("open", async () => this.writeGatedKey(await this.vault.ensureKey(), gate));
  }

  /** Turns off a lock whose key is not on this device. The records stay, and each secret has to be entered again. */
  continueWithoutKey(gate: BiometricGate): Promise<void> {
    return this.inTurn(async () => {
      // In any other case there are secrets, sessions or erased records in memory.
      if (this.phase !== "sealed" || this.erased) throw new LockError("notConfirmed");
      const { secrets, biometrics } = this.services;
      const { kind } = await readRecord(secrets);
      if (kind !== "absent" && kind !== "damaged") throw new LockError("notConfirmed");
      const enrolled = ["strong", "weak"].includes(await biometrics.support());
      if (enrolled && !(await biometrics.confirm(gate.prompt))) throw new LockError("notConfirmed");
      await removeRecord(secrets);
      this.store.settings.set("appLock", false);
      await this.matchStoredRecord("sealed");
    });
  }

  /**
   * Erases all data. Anyone who holds the device can ask for this, so it leaves them nothing, and removes the lock last.
   * The app stays locked over what is in memory, and has to be started again.
   */
  eraseEverything(): Promise<void> {
    return this.inTurn(async () => {
      this.erased = true;
      this.sessions.closeAll();
      await this.services.files.erase();
      const refs = this.store.credentials.all().map(({ secretRef }) => secretRef);
      for (const ref of [...refs, ...(this.store.looseSecrets.get() ?? [])]) await this.vault.remove(ref);
      this.store.erase();
      await this.gated.remove();
      await removeRecord(this.services.secrets);
    });
  }

  private get phase(): LockState["phase"] {
    return this.state.getState().phase;
  }

  private async keyFor(proof: Proof): Promise<Uint8Array> {
    if ("passphrase" in proof) return recoverKey(this.services, proof.passphrase);
    const found = await this.gated.read(proof);
    const failed = typeof found === "string";
    this.state.setState({ fault: failed ? found : undefined });
    if (failed) throw new LockError(found);
    return found;
  }

  private async writeGatedKey(key: Uint8Array, gate: BiometricGate): Promise<void> {
    await this.gated.write(key, gate);
    this.state.setState({ fault: undefined });
  }

  /** Runs steps that are allowed in one phase only. However far they get, the state then says what is stored. */
  private change(from: "off" | "open", steps: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      if (this.phase !== from) throw new LockError("notConfirmed");
      await steps().finally(() => this.matchStoredRecord("open"));
    });
  }

  /** Brings the state and the setting in line with the record. A lock that turns out to be on enters `ifNewlyOn`. */
  private async matchStoredRecord(ifNewlyOn: "sealed" | "open"): Promise<void> {
    const { settings } = this.store;
    const { appLock } = settings.get();
    const { kind } = await readRecord(this.services.secrets).catch(() => ({ kind: "unknown" as const }));
    const on = {
      plain: false,
      wrapped: true,
      damaged: true,
      absent: appLock,
      unknown: appLock || settings.unreadableCount > 0,
    }[kind];

    this.services.display.setPreviewHidden(on);
    const phaseIfOn = this.phase === "checking" || this.phase === "off" ? ifNewlyOn : this.phase;
    this.state.setState({ phase: on ? phaseIfOn : "off", recoverable: kind !== "absent" && kind !== "damaged" });
    try {
      if (on !== appLock && kind !== "unknown") settings.set("appLock", on);
    } catch {
      // Settings that cannot be written must not keep the owner out.
    }
  }
}

interface Presence {
  inFront: boolean;
  /** The app has just come back from five minutes or more in the background. */
  overdue: boolean;
}

/** Timers stop in the background, so the time away is read from two clocks on return, and the longer reading counts. */
function watchAbsence({ activity, uptime }: Services, listener: (presence: Presence) => void): void {
  let left: { date: number; uptime: number } | undefined;

  activity.subscribe((state) => {
    if (state === "background") left ??= { date: Date.now(), uptime: uptime() };
    if (state !== "active") return listener({ inFront: false, overdue: false });

    const away = left ? Math.max(Date.now() - left.date, uptime() - left.uptime) : 0;
    left = undefined;
    listener({ inFront: true, overdue: away >= LOCK_AFTER_MS });
  });
}
