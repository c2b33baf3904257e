import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { IconButton } from "~/components/icon-button";

const MOST_ZOOM = 8;
const FILL = { width: "100%", height: "100%" } as const;

/** Shows a picture that can be pinched and dragged, or `fallback` if the system cannot decode it. */
export function Picture({ uri, fallback }: { uri: string; fallback: ReactNode }) {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const zoom = useSharedValue(1);
  const shift = useSharedValue({ x: 0, y: 0 });

  const withinEdges = ({ x, y }: { x: number; y: number }) => {
    "worklet";
    const spare = (zoom.get() - 1) / 2;
    return { x: clamp(x, -width * spare, width * spare), y: clamp(y, -height * spare, height * spare) };
  };
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => zoom.set(clamp(zoom.get() * scaleChange, 1, MOST_ZOOM))),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      shift.set(withinEdges({ x: shift.get().x + changeX, y: shift.get().y + changeY })),
    ),
  );
  const transform = useAnimatedStyle(() => {
    const { x, y } = withinEdges(shift.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom.get() }] };
  });
  const zoomBy = (factor: number) => zoom.set(withTiming(clamp(zoom.get() * factor, 1, MOST_ZOOM)));

  if (failed) return fallback;
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden border-y border-line bg-wash"
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        >
          <Animated.View style={[FILL, transform]}>
            {/* Android would otherwise decode every pixel, however many a small file claims to have. */}
            <Image
              accessible
              aria-label={t("viewer.picture")}
              source={{ uri }}
              resizeMode="contain"
              resizeMethod="resize"
              style={FILL}
              onError={() => setFailed(true)}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="flex-row justify-center gap-6">
        <IconButton icon="zoom-out" label={t("viewer.zoomOut")} onPress={() => zoomBy(0.5)} />
        <IconButton icon="zoom-in" label={t("viewer.zoomIn")} onPress={() => zoomBy(2)} />
      </View>
    </>
  );
}
