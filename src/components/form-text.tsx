import { type Control, type FieldPathByValue, type FieldValues, useController } from "react-hook-form";
import { useValidationText } from "~/hooks/use-validation-text";
import { TextField, type TextFieldProps } from "./text-field";

interface FormTextProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to one field of a form. */
export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const error = useValidationText()(fieldState.error?.message);
  return <TextField ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error} {...props} />;
}
