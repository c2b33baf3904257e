import { AppError } from "~/errors/app-error";
import { sameBytes } from "../save/in-place";
import { converters, type Encoding } from "./encodings";

const BOM = "\ufeff";

/** The format is what the editor hides of a file, and what a save puts back. */
export interface TextFormat {
  encoding: Encoding;
  bom: boolean;
  /** This ends every line. In a file that mixes endings it is `\n`, and each `\r` stays in the text. */
  lineEnding: "\n" | "\r\n" | "\r";
}

export interface FormattedText {
  text: string;
  format: TextFormat;
}

export interface DecodedText extends FormattedText {
  /** This tells whether `encodeText` gives back the same bytes. Some are invalid, and some characters have two codes. */
  isExact: boolean;
}

export interface MissingCharacter {
  character: string;
  /** The character first occurs on this line, counted from 1. */
  line: number;
}

export async function decodeText(
  bytes: Uint8Array,
  chosen: Encoding = "UTF-8",
): Promise<DecodedText | "binary" | "notUtf8"> {
  const marked = utf16ByMark(bytes);
  if (chosen === "UTF-8" && !marked && bytes.includes(0)) return "binary";

  const encoding = chosen.startsWith("UTF-16") ? (marked ?? chosen) : chosen;
  const { decode, encode } = converters[encoding];
  const raw = await unlessInvalid(() => decode(bytes));
  if (raw === undefined) return "notUtf8";
  if (raw.includes("\0")) return "binary";

  const format = { encoding, bom: raw.startsWith(BOM), lineEnding: lineEndingOf(raw) };
  const isExact =
    encoding === "UTF-8" || (await unlessInvalid(async () => sameBytes(await encode(raw), bytes))) === true;
  return { text: swap(format.bom ? raw.slice(1) : raw, format.lineEnding, "\n"), format, isExact };
}

/** Gives the bytes, or else the first character that would not be read back as itself. Shift-JIS writes ¥ as a backslash. */
export async function encodeText({ text, format }: FormattedText): Promise<Uint8Array | MissingCharacter> {
  const { decode, encode } = converters[format.encoding];
  const raw = (format.bom ? BOM : "") + swap(text, "\n", format.lineEnding);
  if (format.encoding === "UTF-8") return encode(raw);

  const encodeExactly = (part: string): Promise<Uint8Array | undefined> =>
    unlessInvalid(async () => {
      const bytes = await encode(part);
      return (await decode(bytes)) === part ? bytes : undefined;
    });
  const bytes = await encodeExactly(raw);
  if (bytes) return bytes;
  for (const character of new Set(text)) {
    if (await encodeExactly(character)) continue;
    return { character, line: text.slice(0, text.indexOf(character)).split("\n").length };
  }
  throw new AppError("internal");
}

function utf16ByMark(bytes: Uint8Array): Encoding | undefined {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return "UTF-16 LE";
  return bytes[0] === 0xfe && bytes[1] === 0xff ? "UTF-16 BE" : undefined;
}

async function unlessInvalid<Result>(convert: () => Result | Promise<Result>): Promise<Result | undefined> {
  try {
    return await convert();
  } catch {
    return undefined;
  }
}

function lineEndingOf(raw: string): TextFormat["lineEnding"] {
  if (!raw.includes("\r")) return "\n";
  if (!raw.includes("\n")) return "\r";
  // CR CR LF counts as mixed, since the editor would take the CR that is left over for half of a CRLF.
  return /(^|[^\r]|\r\r)\n/.test(raw) ? "\n" : "\r\n";
}

function swap(text: string, from: string, to: string): string {
  return from === to ? text : text.split(from).join(to);
}
