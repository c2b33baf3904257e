const BOM = "\ufeff";

/** What the editor hides of a file, and a save puts back. */
export interface TextFormat {
  bom: boolean;
  /** What ends every line. In a file that mixes them it is `\n`, and each `\r` stays in the text. */
  lineEnding: "\n" | "\r\n" | "\r";
}

export interface DecodedText {
  text: string;
  format: TextFormat;
}

/** `encodeText` gives back exactly these bytes. */
export function decodeText(bytes: Uint8Array): DecodedText | "binary" | "notUtf8" {
  const utf16 = (bytes[0] === 0xff && bytes[1] === 0xfe) || (bytes[0] === 0xfe && bytes[1] === 0xff);
  if (!utf16 && bytes.includes(0)) return "binary";

  let raw: string;
  try {
    raw = new TextDecoder("utf-8", { fatal: true, ignoreBOM: true }).decode(bytes);
  } catch {
    return "notUtf8";
  }
  const format = { bom: raw.startsWith(BOM), lineEnding: lineEndingOf(raw) };
  return { text: swap(format.bom ? raw.slice(1) : raw, format.lineEnding, "\n"), format };
}

export function encodeText({ text, format }: DecodedText): Uint8Array {
  return new TextEncoder().encode((format.bom ? BOM : "") + swap(text, "\n", format.lineEnding));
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
