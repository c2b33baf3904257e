import { hostSchema } from "~/store/hosts";

export const FORMAT = "whelk-export";
export const FORMAT_VERSION = 1;

/**
 * A file names no credential, so it cannot have one that is on the device sent to an address of its choosing. Nor can it
 * give a host the clipboard.
 */
export const exportedHostSchema = hostSchema.omit({
  credentialId: true,
  candidateKeyIds: true,
  forwardedKeyIds: true,
  programsCopy: true,
  isTemporary: true,
});
