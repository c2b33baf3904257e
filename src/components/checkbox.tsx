import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface CheckboxProps {
  label: string;
  /** The accessible name, where `label` alone would be ambiguous. */
  name?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, name, value, onChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-11 min-w-11 flex-row items-center gap-2"
    >
      <CheckMark checked={value} />
      <Text className="shrink">{label}</Text>
    </Touchable>
  );
}

export function CheckMark({ checked }: { checked: boolean | "mixed" }) {
  const name = checked === "mixed" ? "minus-square" : checked ? "check-square" : "square";
  return <Icon name={name} tone={checked ? "accent" : "muted"} />;
}
