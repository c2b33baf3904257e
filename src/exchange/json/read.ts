import { z } from "zod";
import { NAME_LIMIT } from "~/store/fields";
import type { HostDefaults } from "~/store/hosts";
import { importedSnippetSchema } from "~/snippets/validation";
import { hostKeyRuleSchema, knownHostSchema } from "~/store/known-hosts";
import { type Settings, settingsSchema } from "~/store/settings";
import { tunnelSchema } from "~/store/tunnels";
import { ImportError } from "../import-error";
import { MOST_RECORDS } from "../limits";
import {
  EXPORTED_SETTINGS,
  type ExportContents,
  exportedGroupSchema,
  exportedHostSchema,
  FORMAT,
  FORMAT_VERSION,
  type ListName,
  sharedCredentialSchema,
} from "./format";

/** A schema reports every wrong item of a list, which for a million would exhaust the stack. */
const LONGEST_LIST = 10_000;

/** Reads the records of an export, and checks each by itself. Throws an `ImportError` for the first fault. */
export function readExport(text: string, defaults?: HostDefaults): ExportContents {
  const file = fieldsOf(parseJson(text));
  if (file.format !== FORMAT) throw new ImportError("otherJson");
  const version = z.int().min(1).safeParse(file.formatVersion).data;
  if (!version) throw new ImportError("badField", { field: "formatVersion", message: "invalid" });
  if (version > FORMAT_VERSION) throw new ImportError("newerFormat");
  const hostSchema = exportedHostSchema.extend({
    resumeWithTmux: z.boolean().default(defaults?.resumeWithTmux ?? false),
    useMosh: z.boolean().default(defaults?.useMosh ?? false),
  });
  return {
    hosts: readList("hosts", file.hosts, hostSchema),
    snippets: readList("snippets", file.snippets, importedSnippetSchema),
    tunnels: readList("tunnels", file.tunnels, tunnelSchema),
    groups: readList("groups", file.groups ?? [], exportedGroupSchema),
    sharedCredentials: readList("sharedCredentials", file.sharedCredentials ?? [], sharedCredentialSchema),
    knownHosts: readList("knownHosts", file.knownHosts ?? [], knownHostSchema),
    hostKeyRules: readList("hostKeyRules", file.hostKeyRules ?? [], hostKeyRuleSchema),
    settings: readSettings(fieldsOf(file.settings)),
  };
}

/** A value that this version does not know, such as a later colour scheme, is left out. */
function readSettings(fields: Record<string, unknown>): ExportContents["settings"] {
  const isValid = (name: keyof Settings): boolean =>
    name in fields && !isOverlong([name, fields[name]]) && settingsSchema.shape[name].safeParse(fields[name]).success;
  return Object.fromEntries(EXPORTED_SETTINGS.filter(isValid).map((name) => [name, fields[name]]));
}

function isOverlong([name, value]: [string, unknown]): boolean {
  return Array.isArray(value) && value.flat().length > (name === "hostIds" ? MOST_RECORDS : LONGEST_LIST);
}

export function fieldError(
  kind: ListName,
  index: number,
  record: unknown,
  field: string,
  message: string,
  options?: ErrorOptions,
): ImportError {
  const { label, name = label } = fieldsOf(record);
  const shown = typeof name === "string" ? name.trim().slice(0, NAME_LIMIT) : undefined;
  return new ImportError("badField", { record: { kind, number: index + 1, name: shown }, field, message }, options);
}

function readList<Item>(kind: ListName, list: unknown, schema: z.ZodType<Item>): Item[] {
  if (!Array.isArray(list)) throw new ImportError("badField", { field: kind, message: "exchange.faults.list" });
  if (list.length > MOST_RECORDS) throw new ImportError("tooMany");

  return list.map((record: unknown, index) => {
    const fields = fieldsOf(record);
    const overlong = Object.entries(fields).find(isOverlong);
    if (overlong) throw fieldError(kind, index, record, overlong[0].slice(0, NAME_LIMIT), "invalid");

    const result = schema.safeParse(record);
    if (result.success) return result.data;
    const issue = result.error.issues[0]!;
    const field = issue.path.join(".");
    const absent = issue.path.length === 1 && !(field in fields);
    throw fieldError(kind, index, record, field, absent ? "exchange.faults.missing" : messageOf(issue), {
      cause: result.error,
    });
  });
}

/** No form has a field for an id or a time, so their rules bring no message of their own. */
function messageOf(issue: z.core.$ZodIssue): string {
  const unworded = issue.code === "invalid_format" && ["uuid", "datetime"].includes(issue.format);
  return unworded ? `exchange.faults.${issue.format}` : issue.message;
}

function fieldsOf(value: unknown): Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value) ? (value as Record<string, unknown>) : {};
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new ImportError(endsEarly(text) ? "cutOff" : "badJson", undefined, { cause });
  }
}

/** Tells whether the text stops inside its outer braces. The parser's messages differ between engines. */
function endsEarly(text: string): boolean {
  let depth = 0;
  let inString = false;
  for (let at = 0; at < text.length; at++) {
    const character = text[at];
    if (character === '"') inString = !inString;
    else if (inString && character === "\n") return false;
    else if (inString && character === "\\") at++;
    else if (!inString && character === "{") depth++;
    else if (!inString && character === "}" && --depth === 0) return false;
  }
  return true;
}
