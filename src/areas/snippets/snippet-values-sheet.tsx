import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { Button } from "~/components/button";
import { CodeBlock } from "~/components/code-block";
import { Field } from "~/components/field";
import { Fields } from "~/components/fields";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { useSheetGuard } from "~/components/sheets/use-sheet-guard";
import { TextField } from "~/components/text-field";
import { useValidationText } from "~/hooks/use-validation-text";
import type { Delivery } from "~/snippets/send";
import { fillIn, overflowsLine } from "~/snippets/variables";
import { type Snippet, variableValueField } from "~/store/snippets";
import { linesOf } from "~/terminal/text";

interface SnippetValuesProps {
  snippet: Snippet;
  delivery: Delivery;
  /** The name of the session that gets the command. */
  target: string;
}

function SnippetValues({ snippet, delivery, target, close }: SnippetValuesProps & SheetProps<string[]>) {
  const { t } = useTranslation();
  const validationText = useValidationText();
  const inputs = useRef<(TextInput | null)[]>([]);
  const defaults = snippet.variables.map(({ defaultValue }) => defaultValue);
  const [values, setValues] = useState(defaults);
  useSheetGuard(values.some((value, index) => value !== defaults[index]));

  const errors = values.map((value) => variableValueField.safeParse(value).error?.issues[0]?.message);
  const refused = errors.some(Boolean);
  const overflows = !refused && overflowsLine(snippet, values);
  const ready = !refused && !overflows;
  const preview = fillIn(
    snippet,
    values.map((value, index) => (errors[index] ? "" : value)),
  );
  const count = linesOf(snippet.body).length;
  const runsSeveral = delivery === "run" && count > 1;

  /** Only the button that counts the lines agrees to run several. */
  function moveOn(index: number) {
    const next = inputs.current[index + 1];
    if (next) next.focus();
    else if (ready && !runsSeveral) close(values);
    else inputs.current[index]?.blur();
  }

  return (
    <Sheet title={snippet.name}>
      <Fields>
        {snippet.variables.map(({ name }, index) => (
          <TextField
            key={name}
            ref={(input) => void (inputs.current[index] = input)}
            autoFocus={index === defaults.indexOf("")}
            selectTextOnFocus
            label={name}
            value={values[index]}
            error={validationText(errors[index])}
            enterKeyHint={index < values.length - 1 ? "next" : runsSeveral ? "done" : "go"}
            submitBehavior="submit"
            onChangeText={(text) => setValues((all) => all.map((value, at) => (at === index ? text : value)))}
            onSubmitEditing={() => moveOn(index)}
          />
        ))}
        <Field label={t("snippets.preview", { target })} error={overflows ? t("snippets.errors.longLine") : undefined}>
          <CodeBlock>{preview}</CodeBlock>
        </Field>
        <Button
          label={runsSeveral ? t("snippets.runLines", { count }) : t(`snippets.${delivery}`)}
          disabled={!ready}
          onPress={() => close(values)}
        />
        <Button kind="secondary" label={t("common.cancel")} onPress={() => close()} />
      </Fields>
    </Sheet>
  );
}

/** Resolves with a value for each of the snippet's variables, in their order. */
export const showSnippetValues = defineSheet<SnippetValuesProps, string[]>(SnippetValues);
