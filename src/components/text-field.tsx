import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Field, type FieldProps } from "./field";
import { IconButton } from "./icon-button";
import { Input, type InputProps } from "./input";

export interface TextFieldProps extends FieldProps, InputProps {
  /** Hides what is typed, with a button to show it. */
  secret?: boolean;
}

export function TextField({ label, help, error, className, secret, ...props }: TextFieldProps) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const reveal = (
    <IconButton
      icon={revealed ? "eye-off" : "eye"}
      tone="muted"
      label={t(revealed ? "common.hideText" : "common.showText")}
      onPress={() => setRevealed(!revealed)}
    />
  );

  return (
    <Field label={label} help={help} error={error} className={className}>
      <Input
        aria-label={label}
        invalid={Boolean(error)}
        secureTextEntry={secret && !revealed}
        trailing={secret ? reveal : null}
        {...props}
      />
    </Field>
  );
}
