import { z } from "zod";
import { lowerCaseHost, type RoutedAddress } from "~/addresses/address";
import { NAME_LIMIT, typedNumber } from "~/store/fields";
import { DEFAULT_KEEP_ALIVE_SEC, DEFAULT_PORT, type Host, type HostDefaults, hostSchema } from "~/store/hosts";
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

/** The jump host field holds this after a paste whose route cannot be read, and the form cannot be saved with it. */
export const UNKNOWN_ROUTE = "unknown";

/** A jump host with no username takes that of the host that is being saved. */
const newJumpHostSchema = hostSchema
  .pick({ id: true, label: true, host: true, port: true, username: true, jumpHostId: true })
  .partial({ username: true });

export const hostFormSchema = hostSchema
  .omit({ isTemporary: true, createdAt: true, lastConnectedAt: true, lastOpenedAt: true })
  .extend({
    port: typedNumber(shape.port),
    keepAliveSec: typedNumber(shape.keepAliveSec),
    groupName: blankable(shape.groupName),
    hostKeyAlias: blankable(shape.hostKeyAlias),
    /** This is null while agent forwarding is switched off. */
    forwardedKeyIds: shape.forwardedKeyIds
      .unwrap()
      .nullable()
      .transform((ids) => (ids?.length ? ids : undefined)),
    credentialId: blankable(shape.credentialId),
    startupSnippetId: blankable(shape.startupSnippetId),
    jumpHostId: z
      .string()
      .refine((id) => id !== UNKNOWN_ROUTE, "hosts.fields.unknownRoute")
      .pipe(blankable(shape.jumpHostId)),
    /** A pasted command named these jump hosts. Those that are still on the route are saved with the host. */
    newJumpHosts: z.array(newJumpHostSchema),
    /** This keeps the chosen key while the method is a password, and the chosen password while it is a key. */
    inactiveCredentialId: z.string(),
    isProduction: z.boolean().transform((isOn) => isOn || undefined),
    legacyAlgorithms: z.boolean(),
    resumeWithTmux: z.boolean(),
    useMosh: z.boolean(),
    programsCopy: z.enum(["ask", "always", "never"]).transform((choice) => (choice === "ask" ? undefined : choice)),
    /** This password is saved when no credential is chosen. */
    password: z.string(),
    tunnels: z.array(tunnelFormSchema),
  });

export type HostFormValues = z.input<typeof hostFormSchema>;
export type HostDraft = z.output<typeof hostFormSchema>;

/** Fills the form for `host`, or for a new host with this id. `tunnels` may hold those of other hosts too. */
export function hostFormValues(
  id: string,
  host: Host | undefined,
  tunnels: readonly Tunnel[],
  defaults?: HostDefaults,
): HostFormValues {
  return {
    id,
    label: host?.label ?? "",
    host: host?.host ?? "",
    port: String(host?.port ?? DEFAULT_PORT),
    username: host?.username ?? "",
    authMethod: host?.authMethod ?? "password",
    credentialId: host?.credentialId ?? "",
    inactiveCredentialId: "",
    password: "",
    hostKeyAlias: host?.hostKeyAlias ?? "",
    forwardedKeyIds: host?.forwardedKeyIds ?? null,
    groupName: host?.groupName ?? "",
    startupSnippetId: host?.startupSnippetId ?? "",
    keepAliveSec: String(host?.keepAliveSec ?? DEFAULT_KEEP_ALIVE_SEC),
    jumpHostId: host?.jumpHostId ?? "",
    newJumpHosts: [],
    isProduction: host?.isProduction ?? false,
    legacyAlgorithms: host?.legacyAlgorithms ?? false,
    resumeWithTmux: (host ?? defaults)?.resumeWithTmux ?? false,
    useMosh: (host ?? defaults)?.useMosh ?? false,
    programsCopy: host?.programsCopy ?? "ask",
    tunnels: tunnels.filter(({ hostId }) => hostId === id).map((tunnel) => tunnelFormValues(tunnel.id, tunnel)),
  };
}

type AuthValues = Pick<HostFormValues, "authMethod" | "credentialId" | "inactiveCredentialId">;

/** Changes the auth method without losing the key or the password that was chosen. */
export function withAuthMethod(values: AuthValues, authMethod: Host["authMethod"]): AuthValues {
  const { credentialId, inactiveCredentialId } = values;
  return (authMethod === "password") === (values.authMethod === "password")
    ? { authMethod, credentialId, inactiveCredentialId }
    : { authMethod, credentialId: inactiveCredentialId, inactiveCredentialId: credentialId };
}

/** Finds each jump host of a pasted command among `savedHosts`, or else adds it to the form as a new host. */
export function pastedRouteValues(
  jumps: NonNullable<RoutedAddress["jumps"]>,
  savedHosts: readonly Host[],
  newId: () => string,
): Pick<HostFormValues, "jumpHostId" | "newJumpHosts"> {
  const unknown = { jumpHostId: UNKNOWN_ROUTE, newJumpHosts: [] };
  if (jumps === "unknown") return unknown;
  const newJumpHosts: HostFormValues["newJumpHosts"] = [];
  let jumpHostId: string | undefined;

  for (const { host: name, port, username } of jumps) {
    const address = { host: lowerCaseHost(name), port: Number(port ?? DEFAULT_PORT), username, jumpHostId };
    const ofUser = savedHosts.filter((saved) => !username || saved.username === username);
    // A label stands for an alias of an ssh config, and as in ssh the first hop keeps the route that it has.
    const hasAlias = (saved: Host): boolean =>
      saved.label === name &&
      saved.host !== address.host &&
      (!port || saved.port === address.port) &&
      (!jumpHostId || saved.jumpHostId === jumpHostId);
    const hasAddress = (saved: Host): boolean =>
      saved.host === address.host && saved.port === address.port && saved.jumpHostId === jumpHostId;
    jumpHostId = (ofUser.find(hasAddress) ?? ofUser.find(hasAlias))?.id;
    if (jumpHostId) continue;

    const added = newJumpHostSchema.safeParse({ ...address, id: newId(), label: name.slice(0, NAME_LIMIT) }).data;
    if (!added) return unknown;
    newJumpHosts.push(added);
    jumpHostId = added.id;
  }
  return { jumpHostId: jumpHostId ?? "", newJumpHosts };
}
