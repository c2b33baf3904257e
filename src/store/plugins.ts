import { z } from "zod";
import { nameField, timeField } from "./fields";

export const PERMISSIONS = ["readActiveSession", "insertText", "storage"] as const;

/** A plugin's record holds what the list shows. Its source, storage and log have keys of their own. */
export const pluginSchema = z.object({
  id: z
    .string()
    .max(64)
    .regex(/^[a-z\d][a-z\d-]*(?:\.[a-z\d][a-z\d-]*)+$/),
  name: nameField,
  version: z.string().regex(/^\w[\w.+-]{0,31}$/),
  description: z.string().max(200).optional(),
  permissions: z.array(z.enum(PERMISSIONS)),
  enabled: z.boolean(),
  /** The count starts again when the plugin is installed or turned on. */
  errorCount: z.int().min(0).default(0),
  sourceHash: z.string(),
  installedAt: timeField,
});

export type Plugin = z.infer<typeof pluginSchema>;
export type Permission = (typeof PERMISSIONS)[number];

/** A plugin's storage is a list of pairs and not an object, so that `__proto__` is a key like any other. */
export const pluginStorageSchema = z.array(z.tuple([z.string(), z.string()]));

const faultSchema = z.object({
  code: z.enum(["threw", "rejected", "hung", "flood", "tooLarge", "badMessage", "crashed", "altered"]),
  /** The detail is the plugin's own words, or says what was wrong with its message. */
  detail: z.string().optional(),
  line: z.int().optional(),
});

const refusalCode = z.enum(["noPermission", "noCommand", "noSession", "notPlain", "badArguments", "quota", "notSaved"]);

export const pluginEventSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("refusal"), code: refusalCode, method: z.string() }),
  faultSchema.extend({ kind: z.literal("error") }),
  z.object({ kind: z.literal("disabled") }),
]);

export const pluginLogSchema = z.array(z.object({ event: pluginEventSchema, at: timeField, times: z.int().min(1) }));

/** A fault is an error that counts against a plugin. */
export type Fault = z.infer<typeof faultSchema>;
export type RefusalCode = z.infer<typeof refusalCode>;
export type LogEntry = z.infer<typeof pluginLogSchema>[number];
