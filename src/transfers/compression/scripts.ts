// These scripts are the server's end of a copy `through` a command. They use only what POSIX and BusyBox have, and `head -c`.
import type { CopyProgress } from "~/ssh/sftp";

/** The first line break ends whatever a login script has printed. */
const ANNOUNCE_TOOL = [
  "export LC_ALL=C",
  "unset GZIP ZSTD_CLEVEL",
  "if command -v zstd >/dev/null; then tool=zstd; else tool=gzip; command -v gzip >/dev/null || exit; fi",
  "echo",
  "echo whelk-stream $tool",
].join("; ");

/** The first `dd` makes whole blocks, so that the second reads a short one only at the end. */
const SEND_GRANTED_BLOCKS =
  "dd ibs=65536 obs=4096 | while read -r blocks; do " +
  'case $(dd bs=4096 count="$blocks" 2>&1 <&5 >&4) in "$blocks+0 records in"*) ;; *) break ;; esac; done 5<&0 <&3';

/**
 * Sends the rest of the file `$path`, up to the length that it had at the start. Each tool runs at its default level:
 * zstd's level 9 would save a fifth of the bytes, but takes six times the CPU and falls behind a fast link.
 */
export function sendRest({ bytesDone, bytesTotal }: CopyProgress): string {
  const readRest = `tail -c +${bytesDone + 1} <"$path" | head -c ${bytesTotal - bytesDone}`;
  return [
    '[ -f "$path" ] || exit',
    ANNOUNCE_TOOL,
    "exec 3<&0 4>&1",
    `${readRest} | $tool -c | ${SEND_GRANTED_BLOCKS}`,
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
