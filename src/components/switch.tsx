import { View } from "react-native";
import { Row, type RowProps } from "./row";
import { Touchable } from "./touchable";

interface SwitchState {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function Track({ on }: { on: boolean }) {
  return (
    <View
      className={`h-7 w-12 justify-center rounded-full border-2 px-1 ${on ? "items-end border-accent bg-accent" : "items-start border-muted bg-ground"}`}
    >
      <View className={`h-4 w-4 rounded-full ${on ? "bg-ground" : "bg-muted"}`} />
    </View>
  );
}

/** A switch by itself, for a row's `control`. */
export function Switch({ label, value, onChange, disabled }: SwitchState & { label: string }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="h-12 justify-center px-3"
    >
      <Track on={value} />
    </Touchable>
  );
}

/** A row that is one switch. */
export function SwitchRow({ value, onChange, ...row }: SwitchState & Pick<RowProps, "title" | "detail" | "icon">) {
  return (
    <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={<Track on={value} />} {...row} />
  );
}
