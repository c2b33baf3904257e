import { hasCode } from "~/errors/app-error";
import type { RemotePath, Sftp } from "~/ssh/sftp";
import { takingTurns } from "~/utils/taking-turns";
import { type DecodedText, decodeText } from "./codec";
import type { Encoding } from "./encodings";

const MOST_EDITABLE_BYTES = 1024 * 1024;

/** A refusal says why a file is not for the editor. */
export type Refusal = "tooLarge" | "binary" | "notUtf8" | "wrongEncoding" | "special";

/** A revision is what a file holds at one time, both as text and as bytes. */
export type Revision = DecodedText & { bytes: Uint8Array };

export async function readText(
  sftp: Sftp,
  path: RemotePath,
  encoding: Encoding,
  listed = false,
): Promise<Revision | Refusal> {
  try {
    const giveWay = takingTurns();
    const bytes = await sftp.readFile(path, MOST_EDITABLE_BYTES, undefined, { listed });
    const decoded = await decodeText(bytes, encoding);
    // Decoding a large file and drawing it would together hold up the screen.
    if (bytes.length > MOST_EDITABLE_BYTES / 4) await giveWay();
    if (typeof decoded === "object") return { ...decoded, bytes };
    return encoding === "UTF-8" ? decoded : "wrongEncoding";
  } catch (error) {
    if (hasCode(error, "tooLarge")) return "tooLarge";
    if (hasCode(error, "notRegularFile")) return "special";
    throw error;
  }
}
