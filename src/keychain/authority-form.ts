import { z } from "zod";
import { withoutInvisibleMarks } from "~/utils/plain-text";
import type { RuleDraft } from "./host-key-rules";
import { parsePublicKey } from "./public-key";

/** A pattern is a name, an IPv6 address, or either in brackets with a port. `name:port` would match nothing. */
const PATTERN = /^!?(?:[\w.*?-]+|(?:[\w.%*?]*:){2,7}[\w.%*?]*|\[[\w.:%*?-]+\]:[\d*?]+)$/;
const KNOWN_HOSTS_LINE = /^\s*@cert-authority\s+(\S+)\s+/;

export const authorityFormSchema = z
  .object({
    hosts: z
      .string()
      .transform(
        (text) =>
          withoutInvisibleMarks(text.normalize("NFKC"))
            .toLowerCase()
            .match(/[^\s,]+/g) ?? [],
      )
      .refine(
        (patterns) => patterns.every((one) => PATTERN.test(one)) && patterns.some((one) => !one.startsWith("!")),
        "signIn.authority.badHosts",
      ),
    publicKey: z.string().transform((text, context) => {
      const line = withoutInvisibleMarks(text).replace(KNOWN_HOSTS_LINE, "");
      const key = (line.match(/\sAAAA/g) ?? []).length === 1 ? parsePublicKey(line) : undefined;
      if (!key) context.addIssue({ code: "custom", message: "signIn.authority.badKey" });
      return key ?? z.NEVER;
    }),
  })
  .transform(({ hosts, publicKey: { algo, fingerprint } }): RuleDraft => {
    return { kind: "authority", hosts: hosts.join(","), algo, fingerprintSha256: fingerprint };
  });

/** Gives the hosts that a whole `@cert-authority` line names. */
export function hostsOfAuthorityLine(text: string): string | undefined {
  return KNOWN_HOSTS_LINE.exec(withoutInvisibleMarks(text))?.[1];
}
