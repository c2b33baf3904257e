import type { IUnicodeHandling } from "@xterm/headless";
import { eastAsianWidth } from "get-east-asian-width";

/**
 * While this private mode of Whelk's is on, each part of an emoji sequence takes its own cells. mosh-server and tmux
 * before 3.4 lay out their screens so, and their updates would otherwise land in the wrong columns.
 */
export const SEPARATE_EMOJI_MODE = 9027;

type Width = 0 | 1 | 2;

const JOINER = 0x200d;
const EMOJI_SELECTOR = 0xfe0f;
/** As in glibc, marks, Hangul vowels and finals, and the format characters that draw nothing have no width. */
const NO_WIDTH =
  /(?![\u00ad\u0600-\u0605\u06dd\u070f\u0890\u0891\u08e2])[\p{Mn}\p{Me}\p{Cf}\p{Cc}\u1160-\u11ff\ud7b0-\ud7ff]/u;
const PICTOGRAPH = /\p{Extended_Pictographic}/u;

/** These say what a cell ends in, which decides what may join it. */
const OTHER = 0;
const KEYCAP_BASE = 1;
const EMOJI = 2;
const EMOJI_AND_JOINER = 3;
const HALF_FLAG = 4;

/** xterm.js keeps what it knows of a cell in one number, with this layout. */
function pack(ending: number, width: number, joins: boolean): number {
  return (ending << 3) | (width << 1) | Number(joins);
}

function widthOf(properties: number): Width {
  return ((properties >> 1) & 3) as Width;
}

function classify(codePoint: number): number {
  const character = String.fromCodePoint(codePoint);
  if (NO_WIDTH.test(character)) return pack(OTHER, 0, false);
  if (codePoint >= 0x1f1e6 && codePoint <= 0x1f1ff) return pack(HALF_FLAG, 1, false);
  if (/[\d#*]/.test(character)) return pack(KEYCAP_BASE, 1, false);
  return pack(PICTOGRAPH.test(character) ? EMOJI : OTHER, eastAsianWidth(codePoint), false);
}

const ascii = Uint8Array.from({ length: 0x80 }, (_, codePoint) => classify(codePoint));
const classified = new Map<number, number>();

function propertiesAlone(codePoint: number): number {
  if (codePoint < 0x80) return ascii[codePoint]!;
  let properties = classified.get(codePoint);
  if (properties === undefined) classified.set(codePoint, (properties = classify(codePoint)));
  return properties;
}

function propertiesAfter(codePoint: number, preceding: number, joinsEmoji: () => boolean): number {
  const alone = propertiesAlone(codePoint);
  if (codePoint < 0x80 || widthOf(preceding) === 0) return alone;
  const before = preceding >> 3;
  const own = alone >> 3;
  // A flag is two cells wide whether or not its halves are joined, and only a joined one is drawn as a flag.
  if (before === HALF_FLAG && own === HALF_FLAG) return pack(OTHER, 2, true);

  if (before !== OTHER && joinsEmoji()) {
    const isSkinTone = codePoint >= 0x1f3fb && codePoint <= 0x1f3ff;
    if (codePoint === EMOJI_SELECTOR && before !== HALF_FLAG) return pack(before, 2, true);
    if (before === EMOJI && codePoint === JOINER) return pack(EMOJI_AND_JOINER, widthOf(preceding), true);
    if ((before === EMOJI && isSkinTone) || (before === EMOJI_AND_JOINER && own === EMOJI)) return pack(EMOJI, 2, true);
  }
  return widthOf(alone) === 0 ? pack(OTHER, widthOf(preceding), true) : alone;
}

/** Gives an xterm.js terminal the widths of current Unicode. An emoji sequence takes two cells while `joinsEmoji` says so. */
export function applyWidths(unicode: IUnicodeHandling, joinsEmoji: () => boolean): void {
  unicode.register({
    version: "whelk",
    wcwidth: (codePoint) => widthOf(propertiesAlone(codePoint)),
    charProperties: (codePoint, preceding) => propertiesAfter(codePoint, preceding, joinsEmoji),
  });
  unicode.activeVersion = "whelk";
}
