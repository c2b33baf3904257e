import { View } from "react-native";
import type { Tone } from "~/constants/theme";
import { usePalette } from "~/hooks/use-theme";
import { type Level, levelOf } from "~/status/levels";

const levelTones: Record<Level, Tone> = { normal: "ink", high: "waiting", critical: "danger" };

export function usageTone(share: number | undefined): Tone {
  return levelTones[levelOf(share)];
}

/** Draws a share from 0 to 1. A screen reader skips the bar, so the figure must stand beside it. */
export function UsageBar({ share, tone = usageTone(share) }: { share: number | undefined; tone?: Tone }) {
  const palette = usePalette();
  return (
    <View aria-hidden className={`h-2 overflow-hidden rounded-full ${share === undefined ? "bg-wash" : "bg-line"}`}>
      <View className="h-2" style={{ width: `${Math.min(share ?? 0, 1) * 100}%`, backgroundColor: palette[tone] }} />
    </View>
  );
}
