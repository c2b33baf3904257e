import { z } from "zod";
import type { Snippet } from "~/store/snippets";
import { distinctTags } from "./snippet-list";
import { typedSnippetSchema } from "./validation";

const typedSchema = z.object({
  name: z.string(),
  body: z.string(),
  tags: z.string(),
  runOnTap: z.boolean(),
  variables: z.array(z.object({ name: z.string(), defaultValue: z.string() })),
});

export type SnippetFormValues = z.infer<typeof typedSchema>;

/** Splits typed tags at commas, which may be Chinese ones. */
export function splitTags(text: string): string[] {
  return distinctTags(text.split(/[,，、]/).flatMap((tag) => tag.trim() || []));
}

export function joinTags(tags: readonly string[]): string {
  return tags.join(", ");
}

export const snippetFormSchema = typedSchema
  .transform((typed): z.input<typeof typedSnippetSchema> => ({ ...typed, tags: splitTags(typed.tags) }))
  .pipe(typedSnippetSchema);

export function snippetFormValues(snippet?: Snippet): SnippetFormValues {
  const { name = "", body = "", tags = [], runOnTap = false, variables = [] } = snippet ?? {};
  return { name, body, tags: joinTags(tags), runOnTap, variables };
}
