import { View } from "react-native";
import { Icon } from "./icon";
import { Row } from "./row";
import type { Choice } from "./sheets/choices";
import { Text } from "./text";

interface ChoiceRowProps<Value> {
  choice: Choice<Value>;
  /** Absent for an action, which has no checked state. */
  checked?: boolean;
  onPress: () => void;
}

export function ChoiceRow<Value>({ choice, checked, onPress }: ChoiceRowProps<Value>) {
  return (
    <Row
      compact
      role={checked === undefined ? "button" : "radio"}
      aria-checked={checked}
      title={choice.label}
      tag={choice.tag}
      detail={choice.detail}
      icon={choice.icon}
      tone={choice.destructive ? "danger" : "ink"}
      disabled={choice.disabled}
      trailing={
        checked === undefined ? null : (
          <>
            {choice.count === undefined ? null : <Text tone="muted">{choice.count}</Text>}
            <Icon name={checked ? "check-circle" : "circle"} tone={checked ? "accent" : "muted"} size={20} />
          </>
        )
      }
      onPress={onPress}
    />
  );
}

interface RadioGroupProps<Value> {
  /** The group's accessible name. */
  label: string;
  value: Value;
  choices: readonly Choice<Value>[];
  onChange: (value: Value) => void;
}

/** A few choices, all in view. */
export function RadioGroup<Value>({ label, value, choices, onChange }: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <ChoiceRow
          key={choice.label}
          choice={choice}
          checked={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}
