import { z } from "zod";

// Forms, stored records and imports share these rules. Each message is a key under `validation` in the locales.

/** Unlike DNS, this pattern allows underscores. They are common in internal names, and resolvers accept them. */
const HOSTNAME = /^(?=.{1,254}$)(?:(?!-)[\w-]{0,62}\w(?:\.|$))+$/;
const ENDS_IN_NUMBER = /(?:^|\.)\d+\.?$/;
const ZONE = /%[\w.-]+$/;
const ipv4 = z.ipv4();
const ipv6 = z.ipv6();

function isHost(text: string): boolean {
  if (text.includes(":")) return ipv6.safeParse(text.replace(ZONE, "")).success;
  return ENDS_IN_NUMBER.test(text) ? ipv4.safeParse(text).success : HOSTNAME.test(text);
}

export const NAME_LIMIT = 60;

export const idField = z.uuid();
export const timeField = z.iso.datetime({ offset: true });
export const hostField = z.string().trim().refine(isHost, "host");
export const portField = z.int("port").min(1, "port").max(65535, "port");
export const nameField = z.string().trim().min(1, "name").max(NAME_LIMIT, "name");

/** Reads a whole number that was typed into a form, and checks it by `rule`. */
export function typedNumber(rule: z.ZodType<number, number>): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => {
      const digits = text.normalize("NFKC").trim();
      return /^\d+$/.test(digits) ? Number(digits) : Number.NaN;
    })
    .pipe(rule);
}
