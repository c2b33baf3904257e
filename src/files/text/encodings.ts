import { createMultibyteDecoder, createMultibyteEncoder } from "@exodus/bytes/multi-byte.js";
import { windows1252fromString, windows1252toString } from "@exodus/bytes/single-byte.js";
import { utf16fromString, utf16toStringLoose } from "@exodus/bytes/utf16.js";
import { concatBytes } from "@noble/hashes/utils.js";
import { takingTurns } from "~/utils/taking-turns";

export const ENCODINGS = ["UTF-8", "Windows-1252", "GB18030", "Shift-JIS", "UTF-16 LE", "UTF-16 BE"] as const;

export type Encoding = (typeof ENCODINGS)[number];

/** The multi-byte encodings are converted this many bytes or characters at a time, since 1 MB can take seconds. */
const SLICE = 4096;

interface Converter {
  /** Keeps a byte order mark. UTF-8 throws at an invalid byte, and the others put U+FFFD in its place. */
  decode(bytes: Uint8Array): string | Promise<string>;
  /** Throws at a character that the encoding lacks, or writes one that looks like it. */
  encode(text: string): Uint8Array | Promise<Uint8Array>;
}

/** Hermes has only UTF-8, so the others come from a library. It loads each table when that is first used. */
export const converters: Record<Encoding, Converter> = {
  "UTF-8": {
    decode: (bytes) => new TextDecoder("utf-8", { fatal: true, ignoreBOM: true }).decode(bytes),
    encode: (text) => new TextEncoder().encode(text),
  },
  "Windows-1252": { decode: windows1252toString, encode: windows1252fromString },
  GB18030: multibyte("gb18030"),
  "Shift-JIS": multibyte("shift_jis"),
  "UTF-16 LE": utf16("uint8-le"),
  "UTF-16 BE": utf16("uint8-be"),
};

function multibyte(name: string): Converter {
  return {
    async decode(bytes) {
      const [decode, giveWay] = [createMultibyteDecoder(name, true), takingTurns()];
      const parts: string[] = [];
      for (let from = 0; from < bytes.length; from += SLICE) {
        parts.push(decode(bytes.subarray(from, from + SLICE), from + SLICE < bytes.length));
        await giveWay();
      }
      return parts.join("");
    },
    async encode(text) {
      const [encode, giveWay] = [createMultibyteEncoder(name), takingTurns()];
      const parts: Uint8Array[] = [];
      for (let from = 0, to; from < text.length; from = to) {
        // A slice must not end between the two halves of a character.
        to = from + SLICE + ((text.codePointAt(from + SLICE - 1) ?? 0) > 0xffff ? 1 : 0);
        parts.push(encode(text.slice(from, to)));
        await giveWay();
      }
      return concatBytes(...parts);
    },
  };
}

function utf16(order: "uint8-le" | "uint8-be"): Converter {
  return {
    // The library refuses an odd length, which a file that was cut off can have.
    decode: (bytes) =>
      bytes.length % 2 ? `${utf16toStringLoose(bytes.subarray(0, -1), order)}\ufffd` : utf16toStringLoose(bytes, order),
    encode: (text) => utf16fromString(text, order) as Uint8Array,
  };
}
