import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import * as SystemUI from "expo-system-ui";
import { useEffect } from "react";
import { palettes } from "~/constants/theme";
import { useCore } from "./use-core";
import { useSetting } from "./use-stored";
import { useScheme } from "./use-theme";

void SplashScreen.preventAutoHideAsync();

const fonts = {
  ...Feather.font,
  "RobotoMono-Regular": require("../../assets/fonts/RobotoMono-Regular.ttf"),
  "RobotoMono-Medium": require("../../assets/fonts/RobotoMono-Medium.ttf"),
};

/** Loads the fonts behind the splash screen, and keeps the system's own surfaces in the app's theme. */
export function useAppearance(): { ready: boolean; scheme: "light" | "dark" } {
  const { display } = useCore().services;
  const [theme] = useSetting("theme");
  const scheme = useScheme();
  const [loaded, error] = useFonts(fonts);
  const ready = loaded || error !== null;

  useEffect(() => display.setColorScheme(theme), [display, theme]);
  useEffect(() => void SystemUI.setBackgroundColorAsync(palettes[scheme].ground), [scheme]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return { ready, scheme };
}
