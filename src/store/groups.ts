import { z } from "zod";

/** A group exists through the hosts that name it. This record holds only what the user has set on it. */
export const groupSchema = z.object({
  /** The id comes from `groupIdOf`. */
  id: z.string().min(1),
  isProduction: z.boolean().optional(),
  isFolded: z.boolean().optional(),
});

export type Group = z.infer<typeof groupSchema>;

/** Names that differ only in letter case mean the same group. */
export function groupIdOf(name = ""): string {
  return name.toLowerCase();
}
