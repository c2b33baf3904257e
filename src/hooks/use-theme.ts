import { useColorScheme } from "react-native";
import { useStore } from "zustand";
import { type Palette, palettes } from "~/constants/theme";
import { useCore } from "./use-core";

export function useScheme(): "light" | "dark" {
  const theme = useStore(useCore().store.settings.state, (settings) => settings.theme);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  return theme === "system" ? system : theme;
}

/** Gives the colours for props that take one. Styles use the classes of the same names. */
export function usePalette(): Palette {
  return palettes[useScheme()];
}
