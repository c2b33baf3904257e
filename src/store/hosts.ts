import { z } from "zod";
import { hostField, idField, nameField, portField, timeField } from "./fields";

export const DEFAULT_PORT = 22;
export const DEFAULT_KEEP_ALIVE_SEC = 30;

export const hostSchema = z.object({
  id: idField,
  label: nameField,
  host: hostField,
  port: portField,
  username: z.string().trim().min(1, "username"),
  authMethod: z.enum(["password", "key", "keyPassphrase"]),
  credentialId: idField.optional(),
  /** An import could not tell which of these keys the server takes. `candidateKeyIdsOf` says when they count. */
  candidateKeyIds: z.array(idField).optional(),
  /** On the phone that exported them, the hosts with this id shared a credential. It counts until one is linked. */
  missingCredential: z.object({ id: idField, name: nameField }).optional(),
  groupName: nameField.optional(),
  isPinned: z.boolean().optional(),
  /** A host is also production when its group is, so read the mark with `isProduction` in `hosts/groups.ts`. */
  isProduction: z.boolean().optional(),
  startupSnippetId: idField.optional(),
  keepAliveSec: z.int("keepAlive").min(0, "keepAlive").max(600, "keepAlive"),
  /** Connections to this host go through the host with this id. */
  jumpHostId: idField.optional(),
  /** The host's key is trusted under this name, in place of its address and port. */
  hostKeyAlias: z
    .string()
    .trim()
    .regex(/^\S{1,255}$/, "host")
    .optional(),
  /** The server may ask for signatures by the keys with these credential ids. With none, no agent is forwarded. */
  forwardedKeyIds: z.array(idField).optional(),
  legacyAlgorithms: z.boolean().default(false),
  resumeWithTmux: z.boolean().default(false),
  useMosh: z.boolean().default(false),
  /** The address was typed into the search and has not been saved. A launch removes such a host once it is unused. */
  isTemporary: z.boolean().optional(),
  /** This says whether the host's programs may set the clipboard. Without it, the user is asked each time. */
  programsCopy: z.enum(["always", "never"]).optional(),
  createdAt: timeField,
  lastConnectedAt: timeField.optional(),
  /** Only a tab sets this, so that an overview does not make all its hosts recent. */
  lastOpenedAt: timeField.optional(),
});

/** The settings give these fields to each new host. */
export type HostDefaults = Pick<Host, "resumeWithTmux" | "useMosh">;

export type Host = z.infer<typeof hostSchema>;
