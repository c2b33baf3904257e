// These scripts are the server's end of a `StreamCommand`. They use only what POSIX and BusyBox have, and `head -c`.
import type { CopyProgress } from "~/ssh/sftp";

/** A thorough compressor saves a slow link more than it costs, and a quick one keeps up with a fast link. */
export type Effort = "thorough" | "quick";

const LEVELS = { thorough: { zstd: 9, gzip: 6 }, quick: { zstd: 3, gzip: 1 } };

/** The first line break ends whatever a login script has printed. */
const ANNOUNCE_TOOL = [
  "export LC_ALL=C",
  "unset GZIP",
  "if command -v zstd >/dev/null; then tool=zstd; else tool=gzip; command -v gzip >/dev/null || exit; fi",
  "echo",
  "echo whelk-stream $tool",
].join("; ");

/** The first `dd` makes whole blocks, so that the second reads a short one only at the end. */
const SEND_GRANTED_BLOCKS =
  "dd ibs=65536 obs=4096 | while read -r blocks; do " +
  'case $(dd bs=4096 count="$blocks" 2>&1 <&5 >&4) in "$blocks+0 records in"*) ;; *) break ;; esac; done 5<&0 <&3';

/** Sends the rest of the file `$path`, up to the length that it had at the start. */
export function sendRest({ bytesDone, bytesTotal }: CopyProgress, effort: Effort): string {
  const { zstd, gzip } = LEVELS[effort];
  const readRest = `tail -c +${bytesDone + 1} <"$path" | head -c ${bytesTotal - bytesDone}`;
  return [
    '[ -f "$path" ] || exit',
    ANNOUNCE_TOOL,
    `[ $tool = zstd ] && level=${zstd} || level=${gzip}`,
    "exec 3<&0 4>&1",
    `${readRest} | $tool -c -$level | ${SEND_GRANTED_BLOCKS}`,
  ].join("; ");
}

/** Writes the rest into the partial file `$path`. It seeks, since the file may have holes and further bytes past them. */
export function receiveRest({ bytesDone }: CopyProgress): string {
  return [
    '[ -f "$path" ] && [ -O "$path" ] || exit',
    '[ -L "$path" ] && exit',
    ANNOUNCE_TOOL,
    `{ dd bs=1 seek=${bytesDone} conv=notrunc </dev/null && $tool -dc; } 1<>"$path" && echo whelk-stream done`,
  ].join("; ");
}
