import { Field, type FieldProps } from "./field";
import { Icon } from "./icon";
import { type Choice, showChoices } from "./sheets/choices";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SelectFieldProps<Value> extends FieldProps {
  value: Value;
  /** Shown until a choice is made. */
  placeholder?: string;
  choices: readonly Choice<Value>[];
  onChange: (value: Value) => void;
}

/** Looks like an input, and opens a sheet of choices. */
export function SelectField<Value>({ value, placeholder = "", choices, onChange, ...field }: SelectFieldProps<Value>) {
  const chosen = choices.find((choice) => choice.value === value);
  const shown = chosen?.label ?? placeholder;
  const open = async () => {
    const choice = await showChoices({ title: field.label, choices, selected: { value } });
    if (choice) onChange(choice.value);
  };

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={() => void open()}
        className={`min-h-12 flex-row items-center gap-2 rounded-lg border-2 px-3 ${field.error ? "border-danger" : "border-ink"}`}
      >
        <Text numberOfLines={1} variant="input" tone={chosen ? "ink" : "muted"} className="flex-1">
          {shown}
        </Text>
        <Icon name="chevron-down" size={20} />
      </Touchable>
    </Field>
  );
}
