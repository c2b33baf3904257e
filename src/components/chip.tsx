import { View } from "react-native";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** One of a row of short values to pick from. */
export function Chip({ label, selected, onPress }: { label: string; selected: boolean; onPress: () => void }) {
  return (
    <Touchable role="checkbox" aria-checked={selected} onPress={onPress} className="min-h-11 min-w-11 justify-center">
      <View
        className={`items-center rounded-full border px-3 py-1.5 ${selected ? "border-accent bg-accent" : "border-muted bg-ground"}`}
      >
        <Text variant="detail" tone={selected ? "ground" : "ink"} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
