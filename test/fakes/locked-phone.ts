import { createTestCore } from "./core";
import { FakeSecureDevice } from "./secure-device";
import { MemoryKeyValue } from "./services";

export const GATE = { prompt: "Unlock" };
export const PASSPHRASE = "crème brûlée at four";
export const SECRET = { password: "marker-password" };

/** A phone that holds one host with a saved password, and whose storage outlives each launch of the app. */
export async function createPhone({ lockOn = true } = {}) {
  const device = new FakeSecureDevice();
  const keyValue = new MemoryKeyValue();

  async function launch(overrides = {}) {
    const core = createTestCore({ secrets: device, biometrics: device, keyValue, ...overrides });
    await core.lock.check();
    return {
      ...core,
      phase: () => core.lock.state.getState().phase,
      secret: () => core.keychain.readSecret(credential),
    };
  }

  const app = await launch();
  const host = await app.addHost(SECRET);
  const [credential] = app.store.credentials.all();
  if (lockOn) await app.lock.turnOn(PASSPHRASE, GATE);
  return { device, keyValue, launch, app, host, credential };
}
