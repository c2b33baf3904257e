import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { InputModeOptions } from "react-native";
import { useErrorText } from "~/hooks/use-error-text";
import { Button } from "../button";
import { Fields } from "../fields";
import { Sheet } from "../sheet";
import { Text } from "../text";
import { TextField } from "../text-field";
import { defineSheet, type SheetProps } from "./registry";
import { useSheetGuard } from "./use-sheet-guard";

interface TextPromptProps {
  title: string;
  message?: string;
  label: string;
  initial?: string;
  secret?: boolean;
  multiline?: boolean;
  inputMode?: InputModeOptions;
  confirm: string;
  /** Checks or uses the text. Returning a message, or throwing, keeps the sheet open with that error. */
  submit?: (text: string) => Promise<string | void> | string | void;
}

function TextPrompt({
  title,
  message,
  label,
  initial = "",
  secret,
  multiline,
  inputMode,
  confirm,
  submit,
  close,
}: TextPromptProps & SheetProps<string>) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [text, setText] = useState(initial);
  useSheetGuard(text !== initial);
  const sending = useMutation({ mutationFn: async () => (await submit?.(text)) || close(text) });
  const send = () => {
    if (!sending.isPending) sending.mutate();
  };

  return (
    <Sheet title={title}>
      <Fields>
        {message ? <Text tone="muted">{message}</Text> : null}
        <TextField
          autoFocus
          label={label}
          secret={secret}
          multiline={multiline}
          inputMode={inputMode}
          value={text}
          error={sending.isError ? errorText(sending.error) : sending.data || undefined}
          submitBehavior="submit"
          onChangeText={setText}
          onSubmitEditing={send}
        />
        <Button label={confirm} busy={sending.isPending} onPress={send} />
        <Button kind="secondary" label={t("common.cancel")} onPress={() => close()} />
      </Fields>
    </Sheet>
  );
}

export const showTextPrompt = defineSheet<TextPromptProps, string>(TextPrompt, { isConfirmation: true });
