import * as SecureStore from "expo-secure-store";
import type { BiometricGate, SecretStore } from "~/services/security";
import { inPromptQueue } from "./biometrics";

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  get: (key, gate) => behind(gate, (options) => SecureStore.getItemAsync(key, options)),
  set: (key, value, gate) => behind(gate, (options) => SecureStore.setItemAsync(key, value, options)),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

function behind<T>(gate: BiometricGate | undefined, access: (options: SecureStore.SecureStoreOptions) => Promise<T>) {
  if (!gate) return access(OPTIONS);
  return inPromptQueue(() => access({ ...OPTIONS, requireAuthentication: true, authenticationPrompt: gate.prompt }));
}
