import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Field } from "~/components/field";
import { FormText } from "~/components/form-text";
import { IconButton } from "~/components/icon-button";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import { findUndeclared, placeholder } from "~/snippets/variables";
import { MOST_VARIABLES, VARIABLE_NAME } from "~/store/snippets";
import type { SnippetForm } from "./use-snippet-form";

interface VariableFieldsProps {
  form: SnippetForm;
  /** Writes text into the command. */
  onWrite: (text: string) => void;
}

export function VariableFields({ form, onWrite }: VariableFieldsProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "variables" });

  return (
    <Field label={t("snippets.variables.title")}>
      <Text variant="detail">{t("snippets.variables.help", { example: placeholder("name") })}</Text>
      {fields.map(({ id }, index) => (
        <Variable key={id} form={form} index={index} onWrite={onWrite} onRemove={() => remove(index)} />
      ))}
      <TextButton
        label={t("snippets.variables.add")}
        disabled={fields.length >= MOST_VARIABLES}
        onPress={() => append({ name: findUndeclared(form.getValues()) ?? "", defaultValue: "" })}
        className="self-start"
      />
    </Field>
  );
}

function Variable({ form, index, onWrite, onRemove }: VariableFieldsProps & { index: number; onRemove: () => void }) {
  const { t } = useTranslation();
  const { control } = form;
  const name = useWatch({ control, name: "variables" })[index]?.name.trim() ?? "";
  const number = index + 1;

  return (
    <View role="group" aria-label={t("snippets.variables.one", { number })} className="pt-2">
      <View className="flex-row gap-3">
        <FormText
          control={control}
          name={`variables.${index}.name`}
          label={t("snippets.variables.name")}
          className="flex-1"
        />
        <FormText
          control={control}
          name={`variables.${index}.defaultValue`}
          label={t("snippets.variables.default")}
          placeholder={t("common.optional")}
          className="flex-1"
        />
      </View>
      <View className="-mr-3 flex-row items-center justify-between">
        <TextButton
          label={t("snippets.variables.write")}
          disabled={!VARIABLE_NAME.test(name)}
          onPress={() => onWrite(placeholder(name))}
          className="shrink"
        />
        <IconButton
          icon="minus-circle"
          tone="muted"
          label={t("snippets.variables.remove", { number })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}
