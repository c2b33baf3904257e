import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToast } from "~/hooks/use-toast";
import { Icon } from "./icon";
import { Text } from "./text";
import { Themed } from "./themed";

const ICONS = { ok: "check", danger: "alert-triangle", accent: "bell" } as const;

/** Sits under the header, where the keyboard cannot cover it. */
export function Toast() {
  const toast = useToast((state) => state.toast);
  const { top } = useSafeAreaInsets();
  if (!toast) return null;

  return (
    <View className="pointer-events-none absolute inset-x-4 items-center" style={{ top: top + 60 }}>
      <Themed className="max-w-full">
        <View role="status" className="flex-row items-center gap-3 rounded-lg border-2 border-ink bg-ground px-4 py-3">
          <Icon name={ICONS[toast.tone]} tone={toast.tone} size={20} />
          <Text className="shrink">{toast.text}</Text>
        </View>
      </Themed>
    </View>
  );
}
