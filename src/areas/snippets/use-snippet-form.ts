import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn, useFormState, useWatch } from "react-hook-form";
import { useDiscardGuard } from "~/components/sheets/use-discard-guard";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { saveSnippet } from "~/snippets/changes";
import { snippetFormSchema, type SnippetFormValues, snippetFormValues } from "~/snippets/snippet-form";
import type { Snippet, SnippetContent } from "~/store/snippets";

export type SnippetForm = UseFormReturn<SnippetFormValues, unknown, SnippetContent>;

export function useSnippetForm(snippet: Snippet | undefined): { form: SnippetForm; save: () => void } {
  const { store, services } = useCore();
  const attempt = useAttempt();
  const [id] = useState(() => snippet?.id ?? services.cipher.randomId());
  const form: SnippetForm = useForm({
    defaultValues: snippetFormValues(snippet),
    resolver: zodResolver(snippetFormSchema),
  });
  const { control, trigger } = form;
  const { isDirty, isSubmitted } = useFormState({ control });
  const leave = useDiscardGuard(isDirty);

  // The command and its variables are judged together, so a change to one can mend the other's error.
  const template = useWatch({ control, compute: ({ body, variables }) => JSON.stringify([body, variables]) });
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [template, isSubmitted, trigger]);

  const submit = form.handleSubmit((content) => {
    saveSnippet(store, id, content);
    leave();
  });
  return { form, save: () => attempt(submit) };
}
