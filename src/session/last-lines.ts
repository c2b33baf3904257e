import { toUint8Array } from "js-base64";
import { createEmulator } from "~/terminal/emulator";
import type { RecentOutput } from "~/terminal/recent-output";
import { textOfRows } from "~/terminal/text";
import { toPlainLine } from "~/utils/plain-text";

/** The very last line is often a prompt, and the news is in the one above it. */
const LINE_COUNT = 2;
const LONGEST_LINE = 200;

/** Gives the last lines of text that the output leaves on screen, without tmux's status line. It needs no page. */
export async function readLastLines({ pieces }: RecentOutput, isInTmux: boolean): Promise<string[]> {
  const emulator = createEmulator({ joinsEmoji: true });
  for (const { base64, size } of pieces) {
    emulator.write("\0", () => emulator.resize(size.cols, size.rows));
    emulator.write(toUint8Array(base64));
  }
  await new Promise<void>((resolve) => emulator.write("\0", resolve));

  const text = textOfRows(emulator.buffer.active, emulator.rows - (isInTmux ? 1 : 0));
  emulator.dispose();
  const lines = text.split("\n").map((line) => toPlainLine(line, LONGEST_LINE));
  return lines.filter(Boolean).slice(-LINE_COUNT);
}
