import { Appearance } from "react-native";
import type { Display } from "~/services/device";
import { AppSwitcher } from "../../modules/app-switcher";

export const display: Display = {
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme),
  setPreviewHidden: (hidden) => void AppSwitcher.setPreviewHidden(hidden),
};
