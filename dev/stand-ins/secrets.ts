import type { BiometricGate, SecretStore } from "~/services/security";
import { biometricSupport, currentEnrolment } from "./biometrics";
import { openStorageArea } from "./key-value";

const items = openStorageArea("secret");

/** Where a gated item's enrolment is kept. No key of the app's has a slash. */
const enrolmentKey = (key: string) => `${key}/enrolment`;

function checkKey(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid secure store key");
}

function passGate({ prompt }: BiometricGate) {
  if (biometricSupport() !== "strong") throw new Error("No strong biometrics are enrolled");
  if (!window.confirm(prompt)) throw new Error("The biometric prompt was cancelled");
}

export const secrets: SecretStore = {
  async get(key, gate = { prompt: "Authenticate" }) {
    checkKey(key);
    const enrolment = items.get(enrolmentKey(key));
    if (enrolment !== undefined) {
      if (enrolment !== currentEnrolment() || biometricSupport() !== "strong") return null;
      passGate(gate);
    }
    return items.get(key) ?? null;
  },

  async set(key, value, gate) {
    checkKey(key);
    if (gate) passGate(gate);
    items.set(key, value);
    if (gate) items.set(enrolmentKey(key), currentEnrolment());
    else items.remove(enrolmentKey(key));
  },

  async remove(key) {
    checkKey(key);
    items.remove(key);
    items.remove(enrolmentKey(key));
  },
};
