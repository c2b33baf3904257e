import { z } from "zod";
import { idField, nameField, timeField } from "./fields";

export const snippetSchema = z.object({
  id: idField,
  name: nameField,
  body: z.string().min(1, "required").max(10_000, "snippetBody"),
  tags: z.array(nameField),
  runOnTap: z.boolean(),
  sortIndex: z.int(),
  updatedAt: timeField,
});

export type Snippet = z.infer<typeof snippetSchema>;
