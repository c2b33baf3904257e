import type { z } from "zod";
import { type SnippetContent, snippetContentSchema, snippetSchema } from "~/store/snippets";
import { findMisplaced, overflowsLine, placeholder } from "./variables";

function checkVariables(snippet: SnippetContent, context: z.RefinementCtx): void {
  const { body, variables } = snippet;
  if (variables.length === 0) return;
  const refuse = (key: string, ...path: PropertyKey[]) =>
    context.addIssue({ code: "custom", message: `snippets.${key}`, path });

  const names = variables.map(({ name }) => name);
  for (const [index, name] of names.entries()) {
    if (names.indexOf(name) < index) refuse("errors.duplicate", "variables", index, "name");
    else if (!body.includes(placeholder(name))) refuse("errors.unused", "variables", index, "name");
  }
  const misplaced = findMisplaced(snippet);
  const defaults = variables.map(({ defaultValue }) => defaultValue);
  if (misplaced) refuse(`hazards.${misplaced.hazard}`, "body");
  else if (overflowsLine(snippet, defaults)) refuse("errors.longLine", "body");
}

// These rules apply when a snippet is typed or imported. The store leaves them out, so that a stricter rule never hides
// a snippet that is already saved.
export const typedSnippetSchema = snippetContentSchema.superRefine(checkVariables);
export const importedSnippetSchema = snippetSchema.superRefine(checkVariables);
