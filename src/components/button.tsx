import { View } from "react-native";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { Touchable } from "./touchable";

const kinds = {
  primary: { box: "border-ink bg-ink", tone: "ground" },
  secondary: { box: "border-ink bg-ground", tone: "ink" },
  danger: { box: "border-danger bg-danger", tone: "ground" },
  dangerSecondary: { box: "border-danger bg-ground", tone: "danger" },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof kinds;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({ label, onPress, kind = "primary", busy, disabled, className = "" }: ButtonProps) {
  const { box, tone } = kinds[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      className={`min-h-12 flex-row items-center justify-center gap-3 rounded-lg border-2 px-4 py-2 ${box} ${className}`}
    >
      {busy ? (
        <View aria-hidden>
          <Spinner tone={tone} />
        </View>
      ) : null}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
