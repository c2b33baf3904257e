// Makes the terminal's font of symbols from a Nerd Font that has nothing else. docs/contributing.md says where to get one.
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { createFont, type TTF, woff2 } from "fonteditor-core";
import { ROOT } from "./lib/paths";

const TARGET = path.join(ROOT, "assets/fonts/terminal/NerdFontSymbols.woff2");
/** Some of the licences reserve their font's name, so the changed font has a name of its own. */
const NAME = "Whelk Terminal Symbols";
/** This is a cell of JetBrains Mono, at 1,000 units to the em. */
const CELL = { width: 600, bottom: -300, top: 1020 };
/** A separator reaches this far into its neighbours, so that no seam shows. */
const OVERLAP = 10;
/** An icon is usually followed by a space, into which it may reach. */
const WIDEST_ICON = 780;

const within = (code: number, first: number, last: number): boolean => code >= first && code <= last;
const isSymbol = (code: number): boolean => within(code, 0x23fb, 0x23fe) || code === 0x2b58 || code >= 0xe000;
const isSeparator = (code: number): boolean => within(code, 0xe0b0, 0xe0d7) && code !== 0xe0cf;

/** Gives the function that moves each point of a glyph from the source's cell into the terminal's. */
function fitOf(glyph: TTF.Glyph, middle: number): (x: number, y: number) => [number, number] {
  const { xMin, xMax, yMin, yMax, advanceWidth } = glyph;
  const code = glyph.unicode[0]!;
  const centred = (y: number, scale: number) => (CELL.bottom + CELL.top) / 2 + (y - middle) * scale;
  if (isSeparator(code)) {
    return (x, y) => [
      ((x - xMin) / (xMax - xMin)) * (CELL.width + 2 * OVERLAP) - OVERLAP,
      ((y - yMin) / (yMax - yMin)) * (CELL.top - CELL.bottom) + CELL.bottom,
    ];
  }
  // The pieces of a progress bar have to join, and the frames of a spinner have to share their centre.
  const cellScale = CELL.width / advanceWidth;
  if (within(code, 0xee00, 0xee05)) return (x, y) => [x * cellScale, centred(y, 1)];
  if (within(code, 0xee06, 0xee0b)) return (x, y) => [x * cellScale, centred(y, cellScale)];

  const scale = Math.min(1, WIDEST_ICON / (xMax - xMin));
  const left = Math.max(0, (CELL.width - (xMax - xMin) * scale) / 2);
  return (x, y) => [left + (x - xMin) * scale, centred(y, scale)];
}

function fitToCell(glyph: TTF.Glyph, middle: number): void {
  const fit = fitOf(glyph, middle);
  const points = glyph.contours.flat();
  for (const point of points) {
    const [x, y] = fit(point.x, point.y);
    Object.assign(point, { x: Math.round(x), y: Math.round(y) });
  }
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const box = { xMin: Math.min(...xs), xMax: Math.max(...xs), yMin: Math.min(...ys), yMax: Math.max(...ys) };
  Object.assign(glyph, box, { advanceWidth: CELL.width, leftSideBearing: box.xMin });
}

async function main(source: string | undefined): Promise<void> {
  if (!source) throw new Error("Give the path of PureNerdFont.woff2.");
  await woff2.init();
  const font = createFont(readFileSync(source), { type: "woff2", compound2simple: true });
  const tables = font.get();
  const symbols = tables.glyf.filter((glyph) => glyph.unicode?.some(isSymbol) && glyph.contours?.length);
  for (const glyph of symbols) fitToCell(glyph, (tables.hhea.ascent + tables.hhea.descent) / 2);
  tables.glyf = [tables.glyf[0]!, ...symbols];
  const postScriptName = NAME.replaceAll(" ", "");
  Object.assign(tables.name, { fontFamily: NAME, fullName: NAME, uniqueSubFamily: NAME, postScriptName });
  writeFileSync(TARGET, font.write({ type: "woff2", toBuffer: true }));
}

void main(process.argv[2]);
