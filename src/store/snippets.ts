import { z } from "zod";
import { inertText } from "~/terminal/text";
import { idField, nameField, timeField } from "./fields";

export const BODY_LIMIT = 10_000;
export const MOST_VARIABLES = 20;
export const VARIABLE_NAME = /^[\p{L}_][\p{L}\d_-]{0,29}$/u;

/** A terminal acts on a control character, a tab or a line break before any shell sees the quotes around it. */
export const variableValueField = z
  .string()
  .max(4000, { error: "snippets.errors.longValue", abort: true })
  .regex(/^[ -~\u00a0-\uffff]*$/, "snippets.errors.value");

const variableSchema = z.object({
  name: z.string().trim().regex(VARIABLE_NAME, "snippets.errors.variableName"),
  defaultValue: variableValueField.default(""),
});

export const snippetContentSchema = z.object({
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

export type SnippetContent = z.infer<typeof snippetContentSchema>;

export const snippetSchema = snippetContentSchema.extend({ id: idField, sortIndex: z.int(), updatedAt: timeField });

export type Snippet = z.infer<typeof snippetSchema>;
