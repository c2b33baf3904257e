import * as LocalAuthentication from "expo-local-authentication";
import pLimit from "p-limit";
import { getI18n } from "react-i18next";
import type { Biometrics } from "~/services/security";

/** Runs biometric prompts one after another, since Android rejects a second while one is showing. */
export const inPromptQueue = pLimit(1);

export const biometrics: Biometrics = {
  async support() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG) return "strong";
    if (level === LocalAuthentication.SecurityLevel.BIOMETRIC_WEAK) return "weak";
    return (await LocalAuthentication.hasHardwareAsync()) ? "notEnrolled" : "noHardware";
  },

  async confirm(prompt) {
    const { success } = await inPromptQueue(() =>
      LocalAuthentication.authenticateAsync({
        promptMessage: prompt,
        cancelLabel: getI18n().t("common.cancel"),
        biometricsSecurityLevel: "strong",
        disableDeviceFallback: true,
        // An empty label hides iOS's "Enter Password" button, which would lead nowhere.
        fallbackLabel: "",
      }),
    );
    return success;
  },
};
