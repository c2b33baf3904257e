import { View } from "react-native";
import { DetailLine } from "./detail-line";

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** Opposite the percentage, such as the time left. */
  figure?: string;
}

export function ProgressBar({ label, fraction, figure }: ProgressBarProps) {
  const percent = Math.floor(Math.min(fraction || 0, 1) * 100);
  return (
    <View className="gap-1 pt-1">
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-line"
      >
        <View className={`h-2 ${percent === 100 ? "bg-ok" : "bg-ink"}`} style={{ width: `${percent}%` }} />
      </View>
      <DetailLine text={`${percent}%`} figure={figure} />
    </View>
  );
}
