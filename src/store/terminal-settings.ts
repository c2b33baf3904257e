import { z } from "zod";

/** The terminal's share of the settings. Every field has a default. */
export const terminalSettings = {
  fontSize: z.int().min(6).max(32).default(13),
  cursor: z.enum(["block", "bar", "underline"]).default("block"),
  scrollbackLines: z.int().min(1000).max(50_000).default(5000),
};
