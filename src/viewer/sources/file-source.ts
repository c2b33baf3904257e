import { AppError, hasCode } from "~/errors/app-error";
import type { FileAccess } from "~/files/file-access";
import type { OpenFile, RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";
import { shellFor } from "./server-shell";
import type { Gap, ServerText, Source } from "./source";

const SAMPLE_BYTES = 256;
const DD_BLOCK_BYTES = 64 * 1024;
const NO_SAMPLE = { position: 0, bytes: new Uint8Array() };

/**
 * This source reads a remote file by ranges, and stays with its path as `tail -F` does. SFTP has no inode numbers, so a file
 * counts as the same one for as long as it still holds the furthest bytes that were read from it.
 */
export class FileSource implements Source {
  readonly refreshMs = 500;
  start = 0;
  end = 0;
  gap?: Gap;

  private opened?: { sftp: Sftp; file: OpenFile };
  private sample: { position: number; bytes: Uint8Array } = NO_SAMPLE;
  private isClosed = false;

  /** @param listed A listing has just shown that the path is a regular file. */
  constructor(
    private readonly access: FileAccess,
    private readonly path: RemotePath,
    private listed = false,
  ) {}

  async refresh(signal: AbortSignal): Promise<void> {
    const sftp = await this.access.sftp();
    if (this.opened?.sftp !== sftp) return void (await this.open(sftp, "rotated", signal));

    const { start, end } = this;
    const [held, named] = await Promise.all([this.statIfSame(this.opened.file, signal), this.statPath(sftp)]);
    if (start !== this.start) return;
    // The last lines of a renamed file are shown before its successor is looked for.
    if (held && start + held.size > end) this.end = Math.max(this.end, start + held.size);
    else if (!held) await this.open(sftp, "truncated", signal);
    else if (named && (named.size !== held.size || named.modifiedAt !== held.modifiedAt)) {
      await this.open(sftp, "rotated", signal);
    }
  }

  async read(from: number, to: number, signal: AbortSignal): Promise<Uint8Array> {
    const sftp = await this.access.sftp();
    const held = this.opened?.sftp === sftp ? this.opened.file : undefined;
    // Some servers show an open file only as it was when they opened it.
    const bytes =
      (held && (await this.readWhole(held, from, to, signal))) ??
      (await this.readWhole(await this.open(sftp, held ? "truncated" : "rotated", signal), from, to, signal));
    if (!bytes) throw new AppError("sourceChanged");
    return bytes;
  }

  async onServer(): Promise<ServerText | undefined> {
    const shell = await shellFor(this.access, this.path);
    const print: ServerText["print"] = (from, to) => {
      // Every dd seeks, while the BSDs' tail reads its way to an offset.
      const skip = Math.floor((from - this.start) / DD_BLOCK_BYTES);
      const offset = this.start + skip * DD_BLOCK_BYTES;
      return { offset, pipeline: `dd if="$path" bs=${DD_BLOCK_BYTES} skip=${skip} | head -c ${to - offset}` };
    };
    return shell && { shell, print, isSequential: false };
  }

  close(): void {
    this.isClosed = true;
    this.keep(undefined);
  }

  /** `gap` says what has happened if the path now holds other text. */
  private async open(sftp: Sftp, gap: Gap, signal: AbortSignal): Promise<OpenFile> {
    const { listed, start } = this;
    this.listed = false;
    const file = await sftp.openFile(this.path, { listed }, signal);
    try {
      const stat = this.end === start ? file.stat : await this.statIfSame(file, signal);
      if (this.isClosed) throw new AppError("cancelled");
      if (start !== this.start) throw new AppError("sourceChanged");
      if (!stat) Object.assign(this, { start: this.end + 1, gap, sample: NO_SAMPLE });
      this.end = Math.max(this.end, this.start + (stat ?? file.stat).size);
    } catch (error) {
      file.close().catch(() => {});
      throw error;
    }
    this.keep({ sftp, file });
    return file;
  }

  private keep(opened: FileSource["opened"]): void {
    this.opened?.file.close().catch(() => {});
    this.opened = opened;
  }

  /** Resolves with undefined if the file ends before `to`. */
  private async readWhole(
    file: OpenFile,
    from: number,
    to: number,
    signal: AbortSignal,
  ): Promise<Uint8Array | undefined> {
    if (from < this.start) throw new AppError("sourceChanged");
    const { bytes } = await this.readRange(file, from - this.start, to - from, signal);
    if (from < this.start || bytes.length < to - from) return undefined;

    const last = bytes.slice(-SAMPLE_BYTES);
    const position = to - this.start - last.length;
    const before = this.sample;
    if (position + last.length > before.position + before.bytes.length) {
      // One short new line would be too little to tell files apart by, so it is joined to the bytes before it.
      const adjoins = position >= before.position && position <= before.position + before.bytes.length;
      const kept = adjoins ? before.bytes.subarray(0, position - before.position) : [];
      const joined = Uint8Array.of(...kept, ...last).slice(-SAMPLE_BYTES);
      this.sample = { position: to - this.start - joined.length, bytes: joined };
    }
    return bytes;
  }

  /** Describes `file`, unless it is not the file that has been read so far. */
  private async statIfSame(file: OpenFile, signal: AbortSignal): Promise<RemoteStat | undefined> {
    const { sample, start, end } = this;
    const { bytes, stat } = await this.readRange(file, sample.position, Math.max(sample.bytes.length, 1), signal);
    return stat.size >= end - start && sample.bytes.every((byte, index) => byte === bytes[index]) ? stat : undefined;
  }

  private async readRange(file: OpenFile, ...range: Parameters<OpenFile["read"]>): ReturnType<OpenFile["read"]> {
    try {
      return await this.access.connection.prober.watch(file.read(...range));
    } catch (error) {
      if (file === this.opened?.file && !hasCode(error, "cancelled")) this.keep(undefined);
      throw error;
    }
  }

  /** The path is missing for a moment during a rotation. */
  private async statPath(sftp: Sftp): Promise<RemoteStat | undefined> {
    try {
      return await sftp.stat(this.path);
    } catch (error) {
      if (hasCode(error, "notFound")) return undefined;
      throw error;
    }
  }
}
