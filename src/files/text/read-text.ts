import { hasCode } from "~/errors/app-error";
import type { RemotePath, Sftp } from "~/ssh/sftp";
import { type DecodedText, decodeText } from "./codec";

const MOST_EDITABLE_BYTES = 1024 * 1024;

/** Why a file is not for the editor. */
export type Refusal = "tooLarge" | "binary" | "notUtf8" | "special";

export async function readText(sftp: Sftp, path: RemotePath): Promise<(DecodedText & { bytes: Uint8Array }) | Refusal> {
  try {
    const bytes = await sftp.readFile(path, MOST_EDITABLE_BYTES);
    const decoded = decodeText(bytes);
    return typeof decoded === "string" ? decoded : { ...decoded, bytes };
  } catch (error) {
    if (hasCode(error, "tooLarge")) return "tooLarge";
    if (hasCode(error, "notRegularFile")) return "special";
    throw error;
  }
}
