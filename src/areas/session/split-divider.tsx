import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { SPLIT_PERCENT } from "~/store/workspace";

const { least: LEAST, most: MOST } = SPLIT_PERCENT;
const STEP = 5;

interface SplitDividerProps {
  sideBySide: boolean;
  /** This is the length of both panes together, in points. */
  length: number;
  /** This is the first pane's share. */
  percent: number;
  onChange: (percent: number) => void;
}

const clamp = (percent: number) => Math.round(Math.min(MOST, Math.max(LEAST, percent)));

/** The line follows the finger, and the panes follow on release: each resize makes the server redraw. */
export function SplitDivider({ sideBySide, length, percent, onChange }: SplitDividerProps) {
  const { t } = useTranslation();
  const [dragged, setDragged] = useState<number>();
  const moved = ({ translationX, translationY }: { translationX: number; translationY: number }) =>
    clamp(percent + (100 * (sideBySide ? translationX : translationY)) / length);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onBegin(() => setDragged(percent))
    .onUpdate((event) => setDragged(moved(event)))
    .onEnd((event) => onChange(moved(event)))
    .onFinalize(() => setDragged(undefined));
  // For those who cannot drag, a tap steps through a half, two thirds and one third.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(() => onChange([50, 67].find((share) => share > percent) ?? 33));

  return (
    <>
      {/* Keeps the web views beneath from taking the pointer. */}
      {dragged === undefined ? null : <View className="absolute inset-0" />}
      <View
        className={`absolute items-center justify-center ${sideBySide ? "inset-y-0 -ml-[22px] w-11" : "inset-x-0 -mt-[22px] h-11"}`}
        style={[styles.passThrough, { [sideBySide ? "left" : "top"]: `${dragged ?? percent}%` }]}
      >
        <View className={`absolute bg-ink ${sideBySide ? "inset-y-0 w-0.5" : "inset-x-0 h-0.5"}`} />
        <GestureDetector gesture={Gesture.Race(drag, tap)}>
          <View
            accessible
            // iOS gives `role="slider"` no trait, so VoiceOver could not adjust it.
            accessibilityRole="adjustable"
            aria-label={t("session.layout.divider")}
            aria-valuemin={LEAST}
            aria-valuemax={MOST}
            aria-valuenow={percent}
            accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
            onAccessibilityAction={({ nativeEvent }) =>
              onChange(clamp(percent + (nativeEvent.actionName === "increment" ? STEP : -STEP)))
            }
            className={`items-center justify-center ${sideBySide ? "h-24 w-11" : "h-11 w-24"}`}
          >
            <View
              className={`rounded-full ${dragged === undefined ? "bg-ink" : "bg-accent"} ${sideBySide ? "h-14 w-2" : "h-2 w-14"}`}
            />
          </View>
        </GestureDetector>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: "box-none" } });
