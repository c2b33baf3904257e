import { useRef } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Fields } from "~/components/fields";
import { FormText } from "~/components/form-text";
import { ScrollScreen } from "~/components/screen";
import { SubmitButton } from "~/components/submit-button";
import { SwitchRow } from "~/components/switch";
import type { Snippet } from "~/store/snippets";
import { BodyField } from "./body-field";
import { TagsField } from "./tags-field";
import { useSnippetForm } from "./use-snippet-form";
import { VariableFields } from "./variable-fields";

export function SnippetEditor({ snippet }: { snippet?: Snippet }) {
  const { t } = useTranslation();
  const { form, save } = useSnippetForm(snippet);
  const cursor = useRef(Infinity);

  function writeAtCursor(text: string) {
    const body = form.getValues("body");
    form.setValue("body", body.slice(0, cursor.current) + text + body.slice(cursor.current), { shouldDirty: true });
    cursor.current += text.length;
  }

  return (
    <ScrollScreen title={t(snippet ? "snippets.edit" : "snippets.new")} actions={<SubmitButton onPress={save} />}>
      <Fields>
        <FormText control={form.control} name="name" label={t("common.name")} autoCapitalize="sentences" />
        <BodyField form={form} onCursor={(index) => (cursor.current = index)} />
        <VariableFields form={form} onWrite={writeAtCursor} />
        <TagsField form={form} />
      </Fields>
      <Controller
        control={form.control}
        name="runOnTap"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            title={t("snippets.fields.runOnTap")}
            detail={t("snippets.fields.runOnTapHelp")}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </ScrollScreen>
  );
}
