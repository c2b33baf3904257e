import { Gunzip, strFromU8 } from "fflate";
import { AppError, throwIfAborted } from "~/errors/app-error";
import type { FileAccess } from "~/files/file-access";
import type { OpenFile, RemotePath } from "~/ssh/sftp";
import { takingTurns } from "~/utils/taking-turns";
import { type ServerShell, shellFor } from "./server-shell";
import { COUNT_BYTES, type Ending, type ServerText, type Source } from "./source";
import { TextBuffer } from "./text-buffer";

/** A file of this size arrives sooner than a command would answer. */
const SMALL_FILE_BYTES = 24 * 1024;
/** The server unpacks from the start for each read, so it sends this much more on both sides. */
const READ_AROUND_BYTES = 192 * 1024;
const END_BYTES = 96 * 1024;
const DOWNLOAD_STEP_BYTES = 1024 * 1024;
/** Deflate can expand a thousandfold, so this bounds what one step unpacks. */
const UNPACK_STEP_BYTES = 8 * 1024;

const UNPACK = 'gzip -dc <"$path"';
/** The file's last bytes are the checksum of its text, and so tell whether a rotation has put another file at the path. */
const PRINT_CHECKSUM = 'tail -c 8 "$path" | od -An -tx1 | tr -dc 0-9a-f';
const PRINT_END = `${PRINT_CHECKSUM}; { { ${UNPACK}; echo " $?" >&3; } | ${COUNT_BYTES} | tail -c ${END_BYTES}; } 3>&1`;

/** Has the server unpack the file where it can. Otherwise the whole file is read, and the end of its text is kept. */
export async function openGzip(
  { access, path, listed }: { access: FileAccess; path: RemotePath; listed?: boolean },
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<Source> {
  const file = await (await access.sftp()).openFile(path, { listed }, signal);
  try {
    const shell = file.stat.size > SMALL_FILE_BYTES ? await shellFor(access, path) : undefined;
    return (shell && (await openOnServer(shell, signal))) ?? (await unpackOnDevice(file, onProgress, signal));
  } finally {
    file.close().catch(() => {});
  }
}

/** One pass over the file gives the length of its text and the end of it. */
async function openOnServer(shell: ServerShell, signal: AbortSignal): Promise<Source | undefined> {
  const output = await shell(PRINT_END, signal);
  // gzip exits with 1 for a damaged file, and with 2 for a mere warning.
  const printed = /^([0-9a-f]*) ([012])\n(?:.*\n){2}(?:(\d+) bytes? .*\n)?/.exec(strFromU8(output, true));
  if (!printed) return undefined;

  const [report, checksum = "", status, size] = printed;
  const bytes = output.subarray(report.length);
  // BusyBox's dd may not count bytes, and then a second pass has to.
  const end = Number(size ?? strFromU8(await shell(`${UNPACK} | wc -c`, signal)));
  if (bytes.length !== Math.min(end, END_BYTES)) return undefined;
  const ending = status === "1" ? ({ kind: "damaged" } as const) : undefined;
  return new ServerGzip(shell, checksum, end, ending, { offset: end - bytes.length, bytes });
}

class ServerGzip implements Source, ServerText {
  readonly start = 0;
  readonly isSequential = true;

  constructor(
    readonly shell: ServerShell,
    private readonly checksum: string,
    readonly end: number,
    readonly ending: Ending | undefined,
    private cached: { offset: number; bytes: Uint8Array },
  ) {}

  async read(from: number, to: number, signal: AbortSignal): Promise<Uint8Array> {
    if (from < this.cached.offset || to > this.cached.offset + this.cached.bytes.length) {
      const last = Math.min(to + READ_AROUND_BYTES, this.end);
      const { pipeline, offset } = this.print(Math.max(from - READ_AROUND_BYTES, 0), last);
      const bytes = await this.shell(pipeline, signal);
      if (bytes.length < last - offset) throw new AppError("sourceChanged");
      this.cached = { offset, bytes };
    }
    return this.cached.bytes.subarray(from - this.cached.offset, to - this.cached.offset);
  }

  async onServer(): Promise<ServerText> {
    return this;
  }

  print(from: number, to: number): ReturnType<ServerText["print"]> {
    const unpackIfSame = `{ [ "$(${PRINT_CHECKSUM})" = "${this.checksum}" ] && ${UNPACK}; }`;
    return { offset: from, pipeline: `${unpackIfSame} | tail -c +${from + 1} | head -c ${to - from}` };
  }
}

async function unpackOnDevice(
  file: OpenFile,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<Source> {
  const { size } = file.stat;
  const buffer = new TextBuffer();
  const gunzip = new Gunzip((text) => buffer.append(text));
  const giveWay = takingTurns();

  for (let offset = 0; offset < size; offset += DOWNLOAD_STEP_BYTES) {
    const length = Math.min(DOWNLOAD_STEP_BYTES, size - offset);
    const { bytes } = await file.read(offset, length, signal);
    if (bytes.length < length) throw new AppError("sourceChanged");
    for (let from = 0; from < length; from += UNPACK_STEP_BYTES) {
      const to = from + UNPACK_STEP_BYTES;
      try {
        gunzip.push(bytes.subarray(from, to), offset + to >= size);
      } catch {
        buffer.ending = { kind: "damaged" };
        return buffer;
      }
      await giveWay();
      throwIfAborted(signal);
    }
    onProgress((offset + length) / size);
  }
  return buffer;
}
