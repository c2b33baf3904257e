import { concatBytes } from "@noble/hashes/utils.js";
import { ESCAPE_SEQUENCE, inertText } from "~/terminal/text";

const HEAD = { bytes: 16 * 1024, lines: 200 };
const TAIL = { bytes: 48 * 1024, lines: 800 };
const NEWLINE = 0x0a;

export interface Output {
  /** The digest is the size and checksum of all the bytes, including any that were cut. */
  readonly digest: string;
  readonly lines: readonly string[];
  /** This many `bytes` are left out before the line at `index`. */
  readonly cut?: { index: number; bytes: number };
}

/** This buffer keeps the start and the end of a command's output, however long that is. */
export class OutputBuffer {
  private kept = new Uint8Array();
  private total = 0;
  private checksum = 0;
  private output: Output | undefined;

  add(bytes: Uint8Array): void {
    if (bytes.length === 0) return;
    const joined = concatBytes(this.kept, bytes);
    const excess = joined.length - HEAD.bytes - TAIL.bytes;
    this.kept = excess > 0 ? joined.copyWithin(HEAD.bytes, HEAD.bytes + excess).slice(0, -excess) : joined;
    this.total += bytes.length;
    this.checksum = continueChecksum(this.checksum, bytes);
    this.output = undefined;
  }

  /** Gives the same object until more is added. Its text is decoded when first used. */
  read(): Output {
    const { kept, total, checksum } = this;
    let decoded: Omit<Output, "digest"> | undefined;
    return (this.output ??= {
      digest: `${total} ${checksum}`,
      get lines() {
        return (decoded ??= decode(kept, total)).lines;
      },
      get cut() {
        return (decoded ??= decode(kept, total)).cut;
      },
    });
  }
}

/** The checksum is FNV-1a. */
function continueChecksum(sum: number, bytes: Uint8Array): number {
  const { imul } = Math;
  for (let at = 0, { length } = bytes; at < length; at++) sum = imul(sum ^ bytes[at]!, 0x01000193);
  return sum;
}

function decode(kept: Uint8Array, total: number): Omit<Output, "digest"> {
  const lineStarts: number[] = [];
  for (let at = kept.indexOf(NEWLINE); at >= 0 && at + 1 < kept.length; at = kept.indexOf(NEWLINE, at + 1)) {
    lineStarts.push(at + 1);
  }
  if (total === kept.length && lineStarts.length < HEAD.lines + TAIL.lines) return { lines: toLines(kept) };

  // The cut falls between lines, unless one line fills the whole head or tail.
  const headStarts = lineStarts.slice(0, HEAD.lines).filter((start) => start <= HEAD.bytes);
  const headEnd = headStarts.at(-1) ?? HEAD.bytes;
  const gap = total === kept.length ? headEnd : HEAD.bytes;
  const tailStart = lineStarts.slice(-TAIL.lines).find((start) => start > gap) ?? gap;
  const head = toLines(kept.subarray(0, headEnd));
  return {
    lines: head.concat(toLines(kept.subarray(tailStart))),
    cut: { index: head.length, bytes: total - headEnd - (kept.length - tailStart) },
  };
}

/** Gives plain text. Of a line that a progress meter has redrawn, only the last state stays. */
function toLines(bytes: Uint8Array): string[] {
  if (bytes.length === 0) return [];
  const text = new TextDecoder().decode(bytes).replace(/\n$/, "");
  return text.split("\n").map((line) => {
    const states = line.replace(ESCAPE_SEQUENCE, "").split("\r").filter(Boolean);
    return inertText(states.at(-1) ?? "", "");
  });
}
