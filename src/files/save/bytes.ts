export function sameBytes(a: Uint8Array, b: Uint8Array): boolean {
  if (a.length !== b.length) return false;
  for (let i = 0; i < a.length; i++) if (a[i] !== b[i]) return false;
  return true;
}

/** Whether `found` is what writing parts of `a` and `b` over each other can leave, holes included. */
export function isMixOf(found: Uint8Array, a: Uint8Array, b: Uint8Array): boolean {
  const shorter = Math.min(a.length, b.length);
  if (found.length < shorter || found.length > Math.max(a.length, b.length)) return false;
  return found.every((byte, i) => byte === a[i] || byte === b[i] || (byte === 0 && i >= shorter));
}
