import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField } from "~/components/text-field";
import { useValidationText } from "~/hooks/use-validation-text";
import { findMisplaced, placeholder } from "~/snippets/variables";
import { BODY_LIMIT } from "~/store/snippets";
import type { SnippetForm } from "./use-snippet-form";

/** The command, with its length. An error about a variable says which one, and on which line. */
export function BodyField({ form: { control }, onCursor }: { form: SnippetForm; onCursor: (index: number) => void }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "body" });
  const { ref, value: body, onChange, onBlur } = field;
  const variables = useWatch({ control, name: "variables" });
  const message = fieldState.error?.message;
  const error = useValidationText()(message);
  const misplaced = message?.startsWith("snippets.hazards.") && findMisplaced({ body, variables });
  const place = misplaced && t("snippets.place", { line: misplaced.line, variable: placeholder(misplaced.name) });

  return (
    <TextField
      ref={ref}
      multiline
      label={t("snippets.fields.body")}
      help={t("snippets.fields.bodyLength", { used: body.length, limit: BODY_LIMIT })}
      error={place ? `${place} ${error}` : error}
      value={body}
      onChangeText={onChange}
      onBlur={onBlur}
      onSelectionChange={({ nativeEvent }) => onCursor(nativeEvent.selection.end)}
    />
  );
}
