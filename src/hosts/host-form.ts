import { z } from "zod";
import { typedNumber } from "~/store/fields";
import { DEFAULT_KEEP_ALIVE_SEC, DEFAULT_PORT, type Host, hostSchema } from "~/store/hosts";
import type { Tunnel } from "~/store/tunnels";
import { tunnelFormSchema, tunnelFormValues } from "./tunnel-form";

/** A form holds an empty string where the record holds nothing. */
function blankable(rule: z.ZodType<string | undefined, string | undefined>): z.ZodType<string | undefined, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(rule);
}

const { shape } = hostSchema;

export const hostFormSchema = hostSchema.omit({ createdAt: true, lastConnectedAt: true }).extend({
  port: typedNumber(shape.port),
  keepAliveSec: typedNumber(shape.keepAliveSec),
  groupName: blankable(shape.groupName),
  credentialId: blankable(shape.credentialId),
  startupSnippetId: blankable(shape.startupSnippetId),
  jumpHostId: blankable(shape.jumpHostId),
  legacyAlgorithms: z.boolean(),
  resumeWithTmux: z.boolean(),
  /** A new password to save, when no credential is chosen. */
  password: z.string(),
  tunnels: z.array(tunnelFormSchema),
});

export type HostFormValues = z.input<typeof hostFormSchema>;
export type HostDraft = z.output<typeof hostFormSchema>;

/** The form for `host`, or for a new host with this id. It takes its own from `tunnels`. */
export function hostFormValues(id: string, host: Host | undefined, tunnels: readonly Tunnel[]): HostFormValues {
  return {
    id,
    label: host?.label ?? "",
    host: host?.host ?? "",
    port: String(host?.port ?? DEFAULT_PORT),
    username: host?.username ?? "",
    authMethod: host?.authMethod ?? "password",
    credentialId: host?.credentialId ?? "",
    password: "",
    groupName: host?.groupName ?? "",
    startupSnippetId: host?.startupSnippetId ?? "",
    keepAliveSec: String(host?.keepAliveSec ?? DEFAULT_KEEP_ALIVE_SEC),
    jumpHostId: host?.jumpHostId ?? "",
    legacyAlgorithms: host?.legacyAlgorithms ?? false,
    resumeWithTmux: host?.resumeWithTmux ?? false,
    tunnels: tunnels.filter(({ hostId }) => hostId === id).map((tunnel) => tunnelFormValues(tunnel.id, tunnel)),
  };
}
