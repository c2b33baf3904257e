import type { PickedFile } from "./device-files";

/** A picked file's bytes, or undefined if there are more than `limit`. Any copy that the picker made is deleted. */
export async function readPickedFile(file: PickedFile, limit: number): Promise<Uint8Array | undefined> {
  try {
    if (file.size !== null && file.size > limit) return undefined;
    const bytes = await file.read(limit + 1);
    return bytes.length > limit ? undefined : bytes;
  } finally {
    await file.release();
  }
}
