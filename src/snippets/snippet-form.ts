import { z } from "zod";
import { type Snippet, snippetContentSchema } from "~/store/snippets";
import { distinctTags } from "./snippet-list";

const typedSchema = z.object({
  name: z.string(),
  body: z.string(),
  tags: z.string(),
  runOnTap: z.boolean(),
  variables: z.array(z.object({ name: z.string(), defaultValue: z.string() })),
});

export type SnippetFormValues = z.infer<typeof typedSchema>;

/** Tags as they are typed: between commas, which may be Chinese ones. */
export function splitTags(text: string): string[] {
  return distinctTags(text.split(/[,，、]/).flatMap((tag) => tag.trim() || []));
}

export function joinTags(tags: readonly string[]): string {
  return tags.join(", ");
}

export const snippetFormSchema = typedSchema
  .transform((typed): z.input<typeof snippetContentSchema> => ({ ...typed, tags: splitTags(typed.tags) }))
  .pipe(snippetContentSchema);

export function snippetFormValues(snippet?: Snippet): SnippetFormValues {
  const { name = "", body = "", tags = [], runOnTap = false, variables = [] } = snippet ?? {};
  return { name, body, tags: joinTags(tags), runOnTap, variables };
}
