import { z } from "zod";
import { idField, nameField } from "~/store/fields";
import { hostSchema } from "~/store/hosts";
import type { HostKeyRule, KnownHost } from "~/store/known-hosts";
import type { Settings } from "~/store/settings";
import type { Records } from "../plan";

export const FORMAT = "whelk-export";
export const FORMAT_VERSION = 1;

/**
 * A file names no credential, so it cannot have one that is on the device sent to an address of its choosing. Nor can it
 * give a host the clipboard.
 */
export const exportedHostSchema = hostSchema.omit({
  credentialId: true,
  candidateKeyIds: true,
  missingCredential: true,
  forwardedKeyIds: true,
  programsCopy: true,
  isTemporary: true,
});

/** This says only which hosts of the file used one credential, and what the user called it. */
export const sharedCredentialSchema = z.object({ name: nameField, hostIds: z.array(idField) });

export const exportedGroupSchema = z.object({ name: nameField, isProduction: z.boolean() });

/** Only these settings travel. App lock and crash reporting are decided on each device. */
export const EXPORTED_SETTINGS = [
  "language",
  "theme",
  "fontSize",
  "terminalFont",
  "colorScheme",
  "cursor",
  "scrollbackLines",
  "predictEcho",
  "announceOutput",
  "toolbarKeys",
  "tmuxPrefix",
  "resumeWithTmux",
  "useMosh",
  "keepAwake",
  "layout",
] as const satisfies (keyof Settings)[];

export interface ExportContents extends Records {
  groups: z.infer<typeof exportedGroupSchema>[];
  sharedCredentials: z.infer<typeof sharedCredentialSchema>[];
  knownHosts: KnownHost[];
  hostKeyRules: HostKeyRule[];
  settings: Partial<Settings>;
}

export type ListName = Exclude<keyof ExportContents, "settings">;
