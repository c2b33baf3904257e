import { useMemo } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TextField } from "~/components/text-field";
import { useCore } from "~/hooks/use-core";
import { useRecords } from "~/hooks/use-stored";
import { joinTags, splitTags } from "~/snippets/snippet-form";
import { sameTag, tagNames } from "~/snippets/snippet-list";
import { TagChips } from "./tag-chips";
import type { SnippetForm } from "./use-snippet-form";

/** Tags to type, or to pick from those already in use. */
export function TagsField({ form }: { form: SnippetForm }) {
  const { t } = useTranslation();
  const snippets = useRecords(useCore().store.snippets);
  const known = useMemo(() => tagNames(snippets), [snippets]);
  const { field, fieldState } = useController({ control: form.control, name: "tags" });
  const { ref, value, onChange } = field;
  const typed = splitTags(value);
  const has = (tag: string) => typed.some((own) => sameTag(own, tag));
  const toggled = (tag: string) => (has(tag) ? typed.filter((own) => !sameTag(own, tag)) : [...typed, tag]);

  return (
    <View>
      <TextField
        ref={ref}
        label={t("snippets.fields.tags")}
        placeholder={t("common.optional")}
        help={t("snippets.fields.tagsHelp")}
        error={fieldState.invalid ? t("snippets.errors.tag") : undefined}
        value={value}
        onChangeText={onChange}
      />
      <TagChips tags={known} isSelected={has} onPress={(tag) => onChange(joinTags(toggled(tag)))} />
    </View>
  );
}
