const CR = 0x0d;
const LF = 0x0a;
/** These bytes can change the terminal's state: ESC, SO, SI, and the first of a C1 control in UTF-8. */
const STATEFUL = [0x1b, 0x0e, 0x0f, 0xc2];

/**
 * Returns the parts of `bytes` that are worth drawing. Plain lines with more than `kept` lines after them would leave
 * the scrollback at once. Short lines cost the most for their size, so this is what makes Ctrl-C prompt under `yes`.
 */
export function withoutScrolledOffLines(bytes: Uint8Array, kept: number): Uint8Array[] {
  // A read may begin between a carriage return and its line feed.
  const from = bytes.indexOf(LF, 1) + 1;
  if (from === 0) return [bytes];

  let to = endOfPlainText(bytes, from) + 1;
  for (let lines = 0; lines <= kept && to > from; lines++) to = bytes.lastIndexOf(LF, to - 2) + 1;
  // Both cuts have to leave the cursor in the first column.
  if (to <= from || bytes[from - 2] !== CR || bytes[to - 2] !== CR) return [bytes];
  return [bytes.subarray(0, from), bytes.subarray(to)];
}

export function isPlainText(bytes: Uint8Array): boolean {
  return endOfPlainText(bytes, 0) === bytes.length;
}

function endOfPlainText(bytes: Uint8Array, from: number): number {
  return STATEFUL.reduce((end, byte) => {
    const at = bytes.subarray(0, end).indexOf(byte, from);
    return at < 0 ? end : at;
  }, bytes.length);
}
