import { concatBytes } from "@noble/hashes/utils.js";
import { Deflate, deflateSync, Zip, ZipPassThrough } from "fflate";
import { AppError, throwIfAborted } from "~/errors/app-error";
import type { CachedFile, DeviceFiles } from "~/services/device-files";
import type { PlannedEntry } from "~/store/transfers";
import { takingTurns } from "~/utils/taking-turns";
import { localName } from "../local-name";
import { onDevice } from "../on-device";
import type { StoredTransfer } from "../stored-transfer";
import { outcomesOf } from "./plan";

const CHUNK_BYTES = 64 * 1024;
/** A larger zip would keep the user waiting for many minutes, and needs as much storage again. */
const MOST_ZIP_BYTES = 4e9;
/** Deflating in JavaScript is slow, so a larger folder is packed as it is. */
const MOST_DEFLATED_BYTES = 4 * 1024 * 1024;
/** fflate refuses a local time outside the years 1980 to 2099. */
const [EARLIEST_MS, LATEST_MS] = [Date.UTC(1980, 0, 2), Date.UTC(2099, 0, 1)];

type Attributes = Pick<PlannedEntry, "isFolder" | "mode" | "modifiedAt">;

/** A `Zip` holds on to all its members, and fflate's own `ZipDeflate` would keep 100 KB of buffers for each. */
class Member extends ZipPassThrough {
  private deflate: Deflate | undefined;

  constructor(
    path: string,
    { isFolder, mode = 0, modifiedAt }: Attributes,
    private readonly level: 0 | 1,
  ) {
    super(isFolder ? `${path}/` : path);
    this.compression = isFolder ? 0 : 8;
    // Info-ZIP reads a name as UTF-8 only if the zip says that it comes from Unix, and then it needs a mode.
    this.os = 3;
    // Whoever unpacks the zip becomes the owner, in another group. So nobody else may write, and nothing is setuid.
    this.attrs = ((isFolder ? 0o40700 : 0o100600) | (mode & 0o755)) << 16;
    if (modifiedAt) this.mtime = Math.min(Math.max(modifiedAt * 1000, EARLIEST_MS), LATEST_MS);
  }

  protected override process(chunk: Uint8Array<ArrayBuffer>, isLast: boolean): void {
    if (this.compression === 0) return super.process(chunk, isLast);
    // A stream sets up far larger tables than a small file needs.
    if (isLast && !this.deflate) return super.process(deflateSync(chunk, { level: this.level }), true);
    this.deflate ??= new Deflate({ level: this.level }, (bytes, final) => this.ondata(null, bytes, final));
    this.deflate.push(chunk, isLast);
    if (isLast) this.deflate = undefined;
  }
}

/** Packs what was downloaded of a folder into a new zip. It holds only a few chunks in memory. */
export async function zipFolder(
  device: DeviceFiles,
  stored: StoredTransfer,
  folder: CachedFile,
  onProgress: (bytesDone: number) => void,
  signal: AbortSignal,
): Promise<CachedFile> {
  const { remotePath, shown } = stored.record;
  if (shown.bytesTotal > MOST_ZIP_BYTES) throw new AppError("zipTooLarge");
  onProgress(0);
  const name = localName(remotePath);
  const target = await onDevice(device.reserve(`${name}.zip`));
  // Java's ZipInputStream refuses a stored member whose size comes after it, so level 0 stands in for storing.
  const level = shown.bytesTotal <= MOST_DEFLATED_BYTES ? 1 : 0;
  const unwritten: Uint8Array[] = [];
  let [bytesRead, unwrittenBytes] = [0, 0];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    unwritten.push(bytes);
    unwrittenBytes += bytes.length;
  });
  const giveWay = takingTurns();

  async function flush(): Promise<void> {
    unwrittenBytes = 0;
    await target.append(concatBytes(...unwritten.splice(0)));
    onProgress(bytesRead);
  }

  async function add(path: string, attributes: Attributes): Promise<void> {
    const member = new Member([name, path].filter(Boolean).join("/"), attributes, level);
    zip.add(member);
    for (let offset = 0, isLast = false; !isLast; offset += CHUNK_BYTES) {
      const bytes = attributes.isFolder ? new Uint8Array() : await folder.at(path).read(offset, CHUNK_BYTES);
      isLast = bytes.length < CHUNK_BYTES;
      bytesRead += bytes.length;
      member.push(bytes, isLast);
      if (unwrittenBytes >= CHUNK_BYTES) await flush();
      await giveWay();
      throwIfAborted(signal);
    }
  }

  async function addAll(): Promise<void> {
    await add("", stored.record);
    for (const entry of outcomesOf(stored)) if (!entry.error) await add(entry.to, entry);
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
