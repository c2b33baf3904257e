import { withoutInvisibleMarks } from "./plain-text";

// A query becomes a regular expression, and the text that is searched stays as it is. So the terminal and the editor
// can mark a match where it stands, and Hermes on Android makes no call into Java for each row of a long list.

/** A pattern for much more text than this would be too large to compile. */
const LONGEST_QUERY = 500;
const COMBINING_MARKS = "[\u0300-\u036f]*";

/** These ranges hold the accented Latin, Greek and Cyrillic letters. */
const DECOMPOSABLE_RANGES = [
  [0xc0, 0x24f],
  [0x386, 0x4ff],
  [0x1e00, 0x1eff],
] as const;

/** Unicode does not decompose these characters, but people type the plain one for them. */
const LOOKALIKES = { d: "đĐðÐ", i: "ı", l: "łŁ", o: "øØ", "'": "‘’", '"': "“”„" };

/** Each pair of letters is also a way to write the single letters in its pattern. */
const LETTER_PAIRS: Record<string, string> = { ss: "[ßẞ]", ae: "[äæ]|a\u0308", oe: "[öøœ]|o\u0308", ue: "ü|u\u0308" };

const plainByVariant = new Map([...decomposedCharacters(), ...fullWidthCharacters(), ...lookalikeCharacters()]);
const variantsByPlain = new Map<string, string>();
for (const [variant, plain] of plainByVariant) variantsByPlain.set(plain, (variantsByPlain.get(plain) ?? "") + variant);

/** Keeps the items whose text holds every word of `query`, whatever the letter case and accents of either. */
export function search<Item>(items: readonly Item[], query: string, textOf: (item: Item) => string): readonly Item[] {
  const words = withoutInvisibleMarks(query).match(/\S+/g);
  if (!words) return items;
  const patterns = words.map((word) => new RegExp(spellingsOf(word).map(searchPattern).join("|"), "i"));
  return items.filter((item) => {
    const text = textOf(item);
    return patterns.every((pattern) => pattern.test(text));
  });
}

/**
 * Returns the source of a regular expression, for use with the `i` flag, that finds `text`. A plain letter also finds
 * its accented forms. An accented letter finds only itself, whether it is stored as one character or as two.
 */
export function searchPattern(text: string): string {
  const typed = text.slice(0, LONGEST_QUERY);
  const forms = new Set([typed, typed.normalize("NFC")]);
  return Array.from(forms, (form) => form.replace(/ss|[aou]e|[^]/giu, pairOrCharacterPattern)).join("|");
}

function pairOrCharacterPattern(part: string): string {
  const spelledOut = Array.from(part, characterPattern).join("");
  const single = LETTER_PAIRS[part.toLowerCase()];
  return single ? `(?:${spelledOut}|${single})` : spelledOut;
}

function characterPattern(character: string): string {
  const escaped = character.replace(/[\\^$.*+?()[\]{}|]/, "\\$&");
  const variants = variantsByPlain.get(character.toLowerCase());
  if (variants) return `[${escaped}${variants}]${COMBINING_MARKS}`;
  const decomposed = character.normalize("NFD");
  return decomposed === character ? escaped : `(?:${character}|${decomposed})`;
}

/** Returns a word and its spellings without accents: "münchen", "munchen" and "muenchen". */
function spellingsOf(word: string): string[] {
  const plain = (text: string) =>
    Array.from(text.normalize("NFC"), (character) => plainByVariant.get(character) ?? character).join("");
  const withPairs = Object.entries(LETTER_PAIRS).reduce(
    (text, [pair, single]) => text.replace(new RegExp(single, "gi"), pair),
    word,
  );
  return [...new Set([word, plain(word), plain(withPairs)])];
}

function decomposedCharacters(): [variant: string, plain: string][] {
  const characters = DECOMPOSABLE_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => String.fromCharCode(first + offset)),
  );
  const bases = characters.join("\n").normalize("NFD").replace(new RegExp(COMBINING_MARKS, "g"), "").split("\n");
  return characters.flatMap((character, index): [string, string][] => {
    const base = bases[index] ?? character;
    return base.length === 1 && base !== character ? [[character, base.toLowerCase()]] : [];
  });
}

/** A Chinese keyboard types these forms of the characters from `!` to `~`. */
function fullWidthCharacters(): [variant: string, plain: string][] {
  return Array.from({ length: 94 }, (_, offset) => [
    String.fromCharCode(0xff01 + offset),
    String.fromCharCode(0x21 + offset).toLowerCase(),
  ]);
}

function lookalikeCharacters(): [variant: string, plain: string][] {
  return Object.entries(LOOKALIKES).flatMap(([plain, variants]) =>
    Array.from(variants, (variant): [string, string] => [variant, plain]),
  );
}
