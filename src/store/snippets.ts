import { z } from "zod";
import { findMisplaced, overflowsLine, placeholder, VARIABLE_NAME } from "~/snippets/variables";
import { inertText } from "~/terminal/text";
import { idField, nameField, timeField } from "./fields";

export const BODY_LIMIT = 10_000;
export const MOST_VARIABLES = 20;

/** A terminal acts on a control character, a tab or a line break before any shell sees the quotes around it. */
export const variableValueField = z
  .string()
  .max(4000, { error: "snippets.errors.longValue", abort: true })
  .regex(/^[ -~\u00a0-\uffff]*$/, "snippets.errors.value");

const variableSchema = z.object({
  name: z.string().trim().regex(VARIABLE_NAME, "snippets.errors.variableName"),
  defaultValue: variableValueField.default(""),
});

const contentSchema = z.object({
  name: nameField,
  body: z
    .string()
    .overwrite((text) => text.replace(/\r\n?/g, "\n"))
    .max(BODY_LIMIT, { error: "snippetBody", abort: true })
    .regex(/\S/, "required")
    .refine((text) => inertText(text, "\n") === text, "snippets.errors.control"),
  tags: z.array(nameField),
  runOnTap: z.boolean(),
  variables: z.array(variableSchema).max(MOST_VARIABLES, { error: "snippets.errors.many", abort: true }).default([]),
});

export type SnippetContent = z.infer<typeof contentSchema>;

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

/** What the user writes of a snippet. */
export const snippetContentSchema = contentSchema.superRefine(checkVariables);

export const snippetSchema = snippetContentSchema.safeExtend({ id: idField, sortIndex: z.int(), updatedAt: timeField });

export type Snippet = z.infer<typeof snippetSchema>;
