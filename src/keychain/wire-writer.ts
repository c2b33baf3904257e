import { concatBytes } from "@noble/hashes/utils.js";

/** Writes a `uint32` of RFC 4251. */
export function wireUint32(value: number): Uint8Array {
  return Uint8Array.from([24, 16, 8, 0], (shift) => value >>> shift);
}

/** Writes a `string` of RFC 4251. */
export function wireString(value: Uint8Array | string): Uint8Array {
  const bytes = typeof value === "string" ? new TextEncoder().encode(value) : value;
  return concatBytes(wireUint32(bytes.length), bytes);
}
