import { Zip, ZipDeflate } from "fflate";
import { AppError } from "~/errors/app-error";
import type { CachedFile, DeviceFiles } from "~/services/device-files";
import { takingTurns } from "~/utils/taking-turns";
import { localName } from "../local-name";
import { onDevice } from "../on-device";
import type { StoredTransfer } from "../stored-transfer";
import { outcomesOf } from "./plan";

const CHUNK_BYTES = 64 * 1024;
/** fflate writes no Zip64, so every offset has to fit in 32 bits. */
const MOST_ZIP_BYTES = 4e9;
/** Deflating is slow without a compiling JavaScript engine, so a larger folder is stored as it is. */
const MOST_DEFLATED_BYTES = 32 * 1024 * 1024;

/** Packs what was downloaded of a folder into a new zip. It holds one chunk in memory at a time. */
export async function zipFolder(
  device: DeviceFiles,
  stored: StoredTransfer,
  folder: CachedFile,
  onProgress: (bytesDone: number) => void,
): Promise<CachedFile> {
  const { remotePath, shown } = stored.record;
  if (shown.bytesTotal > MOST_ZIP_BYTES) throw new AppError("zipTooLarge");
  onProgress(0);
  const name = localName(remotePath);
  const target = await onDevice(device.reserve(`${name}.zip`));
  const unwritten: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    unwritten.push(bytes);
  });
  const giveWay = takingTurns();
  let [bytesRead, bytesWritten] = [0, 0];

  async function flush(): Promise<void> {
    for (const bytes of unwritten.splice(0)) {
      // Files may have grown since they were listed.
      if ((bytesWritten += bytes.length) >= 2 ** 32) throw new AppError("zipTooLarge");
      if (bytes.length > 0) await target.append(bytes);
    }
    onProgress(bytesRead);
    await giveWay();
  }

  async function add(path: string, isFolder: boolean): Promise<void> {
    const nameInZip = [name, path].filter(Boolean).join("/") + (isFolder ? "/" : "");
    // Java's ZipInputStream refuses a stored member whose size comes after it, so level 0 stands in for storing.
    const member = new ZipDeflate(nameInZip, { level: shown.bytesTotal <= MOST_DEFLATED_BYTES ? 1 : 0 });
    // Info-ZIP reads a name as UTF-8 only if the zip says that it comes from Unix, and then it needs a mode.
    member.os = 3;
    member.attrs = (isFolder ? 0o40755 : 0o100644) << 16;
    zip.add(member);
    for (let offset = 0, isLast = false; !isLast; offset += CHUNK_BYTES) {
      const bytes = isFolder ? new Uint8Array() : await folder.at(path).read(offset, CHUNK_BYTES);
      isLast = bytes.length < CHUNK_BYTES;
      bytesRead += bytes.length;
      member.push(bytes, isLast);
      await flush();
    }
  }

  async function addAll(): Promise<void> {
    await add("", true);
    for (const { to, isFolder, error } of outcomesOf(stored)) if (!error) await add(to, isFolder);
    zip.end();
    await flush();
  }

  try {
    await onDevice(addAll());
    return target;
  } catch (error) {
    await target.remove().catch(() => {});
    throw error;
  }
}
