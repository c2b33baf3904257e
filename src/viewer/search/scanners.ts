import { strFromU8 } from "fflate";
import pLimit from "p-limit";
import { AppError } from "~/errors/app-error";
import { toRemotePath } from "~/ssh/remote-path";
import { COUNT_BYTES, type ServerText, type Source } from "../sources/source";
import type { Pattern } from "./pattern";

/** A line of this length or more is shown only around its first match. */
export const LONG_LINE_BYTES = 2000;
export const HITS_PER_SCAN = 500;

const BYTES_BEFORE_MATCH = 80;
const BYTES_FROM_MATCH = 320;
const READS_AT_ONCE = 64;
/** grep holds a whole line in memory, and a log that was truncated under its writer starts with gigabytes of NULs. */
const LIMIT_MEMORY = "ulimit -v 300000 2>/dev/null";

export interface Hit {
  /** This is where the line starts or, for an excerpt, where the match does. */
  offset: number;
  bytes: Uint8Array;
  /** An excerpt comes with the start of its line, where a level would be named. */
  lineStart?: Uint8Array;
}

/** A scan gives the last matching lines of a range, in their order. */
export interface Scan {
  hits: Hit[];
  /** The scan had its fill, and left out whatever matches before the line that starts here. */
  stoppedAt?: number;
}

interface ScanRequest {
  source: Source;
  pattern: Pattern;
  from: number;
  to: number;
  signal: AbortSignal;
}

export async function scanByReading({ source, pattern, from, to, signal }: ScanRequest): Promise<Scan> {
  const bytes = await source.read(from, to, signal);
  const text = strFromU8(bytes, true);
  const finder = new RegExp(pattern.inBytes);
  const lines: { start: number; end: number; match: number }[] = [];
  for (let found = finder.exec(text); found; found = finder.exec(text)) {
    const newline = text.indexOf("\n", found.index);
    finder.lastIndex = newline < 0 ? text.length : newline;
    lines.push({ start: text.lastIndexOf("\n", found.index) + 1, end: finder.lastIndex, match: found.index });
  }
  const last = lines.slice(-HITS_PER_SCAN);
  return {
    hits: last.map(({ start, end, match }) => toHit(bytes.subarray(start, end), from + start, match - start)),
    stoppedAt: last.length === HITS_PER_SCAN ? from + last[0]!.start : undefined,
  };
}

/** Rejects with `remoteFailure` if the server's tools cannot do it. BusyBox's grep, for one, has no `-b`. */
export async function scanWithGrep(server: ServerText, request: ScanRequest, splitAtNuls = false): Promise<Scan> {
  const { source, pattern, from, to, signal } = request;
  const { pipeline, offset: base } = server.print(from, to);
  const split = splitAtNuls ? 'tr "\\000" "\\012" | ' : "";
  const grep = `${split}grep -a -b -E ${pattern.ignoreCase ? "-i" : ""} -e "$pattern"`;
  const run = (script: string): Promise<Uint8Array> =>
    server.shell(`${LIMIT_MEMORY}; ${script}`, signal, { pattern: toRemotePath(pattern.expression) });

  // The bytes that reach grep are counted, since a file that cannot be read must not pass for one without matches.
  const search = `{ ${pipeline} | ${COUNT_BYTES} | ${grep}; echo "status $?"; }`;
  const output = await run(`{ ${search} | tail -n ${HITS_PER_SCAN + 1} | cut -b 1-${2 * LONG_LINE_BYTES}; } 3>&1`);
  const printed = strFromU8(output, true);
  // grep may have run out of memory in a run of NULs. Splitting at them is slower, so it is not the first try.
  if (!splitAtNuls && /^status 2$/m.test(printed)) return scanWithGrep(server, request, true);
  const sawAll = new RegExp(`^${to - base} bytes? `, "m").test(printed);
  if (!sawAll || !/\nstatus [01]\n/.test(printed)) throw new AppError("remoteFailure");

  const lines = Array.from(printed.matchAll(/\n(\d+):([^\n]*)/g), ({ 0: whole, 1: position, 2: text = "", index }) => ({
    offset: base + Number(position),
    bytes: output.subarray(index + whole.length - text.length, index + whole.length),
    match: text.search(pattern.inBytes),
  }));

  // Where a line was cut before its match, a second pass prints the first match from that line's start on.
  const cut = lines.filter(({ match }) => match < 0);
  const starts = cut.map(({ offset }) => offset - base).join(",");
  const firstMatches = `awk -F: 'BEGIN { n = split("${starts}", start, ","); i = 1 } i <= n && $1 + 0 >= start[i] + 0 { print $1; if (++i > n) exit }'`;
  const positions =
    cut.length > 0 ? strFromU8(await run(`${pipeline} | ${grep} -o | ${firstMatches}`)).split("\n") : [];

  const hits = await pLimit(READS_AT_ONCE).map(lines, async (line): Promise<Hit> => {
    if (line.match >= 0) return toHit(line.bytes, line.offset, line.match);
    const offset = base + parseInt(positions[cut.indexOf(line)] ?? "", 10);
    if (!(offset < to)) throw new AppError("remoteFailure");
    const bytes = await source.read(offset - BYTES_BEFORE_MATCH, Math.min(offset + BYTES_FROM_MATCH, to), signal);
    return { offset, bytes, lineStart: line.bytes.subarray(0, LONG_LINE_BYTES) };
  });
  return { hits, stoppedAt: lines.length === HITS_PER_SCAN ? lines[0]!.offset : undefined };
}

function toHit(line: Uint8Array, offset: number, match: number): Hit {
  if (line.length < LONG_LINE_BYTES) return { offset, bytes: line };
  const bytes = line.subarray(Math.max(match - BYTES_BEFORE_MATCH, 0), match + BYTES_FROM_MATCH);
  return { offset: offset + match, bytes, lineStart: line.subarray(0, LONG_LINE_BYTES) };
}
