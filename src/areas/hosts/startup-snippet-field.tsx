import { useMemo } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SelectField } from "~/components/select-field";
import { useCore } from "~/hooks/use-core";
import { useRecords } from "~/hooks/use-stored";
import { excerpt, sortSnippets } from "~/snippets/snippet-list";
import type { HostForm } from "./use-host-form";

export function StartupSnippetField({ form }: { form: HostForm }) {
  const { t } = useTranslation();
  const snippets = useRecords(useCore().store.snippets);
  const { value, onChange } = useController({ control: form.control, name: "startupSnippetId" }).field;
  const choices = useMemo(
    () =>
      sortSnippets(snippets).map((snippet) => ({ value: snippet.id, label: snippet.name, detail: excerpt(snippet) })),
    [snippets],
  );

  return (
    <SelectField
      label={t("snippets.startup.label")}
      help={t(snippets.length > 0 ? "snippets.startup.help" : "snippets.startup.none")}
      value={value}
      choices={[{ value: "", label: t("common.none") }, ...choices]}
      onChange={onChange}
    />
  );
}
