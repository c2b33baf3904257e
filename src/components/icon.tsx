import Feather from "@expo/vector-icons/Feather";
import type { Tone } from "~/constants/theme";
import { usePalette } from "~/hooks/use-theme";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration only: whatever holds it carries the accessible name. */
export function Icon({ name, tone = "ink", size = 24 }: IconProps) {
  return <Feather aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
