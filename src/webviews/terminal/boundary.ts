/** An escape or control sequence, or a string (OSC, DCS, SOS, PM, APC), that has begun and not ended. */
const OPEN_SEQUENCE = /\x1b(?:[ -/]*|\[[ -?]*|[\]PX^_][^\x07\x1b]*)$/;
const OPEN_CHARACTER = /(?:[\xc2-\xf4]|[\xe0-\xf4][\x80-\xbf]|[\xf0-\xf4][\x80-\xbf]{2})$/;

/** False when `tail` stops in the middle of an escape sequence or a UTF-8 character. */
export function endsCleanly(tail: number[]): boolean {
  const text = String.fromCharCode(...tail);
  return !OPEN_SEQUENCE.test(text) && !OPEN_CHARACTER.test(text);
}
