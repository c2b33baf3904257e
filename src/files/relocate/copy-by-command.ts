import { AppError, hasCode } from "~/errors/app-error";
import type { ErrorCode } from "~/errors/codes";
import { readLines, stoppable } from "~/ssh/commands";
import { type Variables, withVariables } from "~/ssh/variables";
import { toPlainLine } from "~/utils/plain-text";
import type { FileCommands } from "../commands";
import type { Copy, CopyOptions, EntryFailure } from "./copies";

const MOST_SERVER_TEXT = 300;

/** The source of a move counts as changed if its listing does. Only GNU and BusyBox have `--full-time`. */
const FUNCTIONS = [
  'kilobytes() { set -- $(du -skc "$@" | tail -n 1); echo ${1:-0}; }',
  'digest() { { ls -lnAR --full-time "$1" || ls -lnAR "$1"; } | grep -v ^total | cksum; }',
  'is_stale() { [ "$1" = whole ] && [ "$2" != "$(digest "$3")" ]; }',
  'tell() { if [ "$2" = whole ]; then echo whelk-copy $1 whole; else printf "whelk-copy %s %s\\n" $1 "$2" | head -n 1; fi; }',
];

/** These are the ends of `cp`'s messages in the C locale. */
const CAUSES: [RegExp, ErrorCode][] = [
  [/^changed$/, "sourceChanged"],
  [/(Permission denied|Read-only file system)$/, "permissionDenied"],
  [/(No space left on device|quota exceeded)$/i, "remoteDiskFull"],
  [/into itself|recursion detected/, "intoItself"],
];

/**
 * Copies with the server's `cp -a`, which keeps all that SFTP cannot: ACLs, hard links, holes and special files. The
 * result holds undefined for each copy that is whole. It lacks those that failed for a reason that SFTP may get round,
 * such as a missing `cp` or a file system without owners. The caller removes what a failure leaves.
 */
export async function copyByCommand(
  commands: FileCommands,
  copies: readonly Copy[],
  { isMove, onProgress, signal }: CopyOptions,
): Promise<Map<Copy, EntryFailure | undefined>> {
  const outcomes = new Map<Copy, EntryFailure | undefined>();

  function takeLine(line: string): void {
    const [, kind, number, rest = ""] = /whelk-(copy|progress) (\d+) (.*)/.exec(line) ?? [];
    if (kind === "progress") onProgress(Number(number) * 1024, Number(rest) * 1024);
    const copy = kind === "copy" ? copies[Number(number)] : undefined;
    const [, code] = CAUSES.find(([pattern]) => pattern.test(rest)) ?? [];
    if (copy && rest === "whole") outcomes.set(copy, undefined);
    if (!copy || !code) return;
    const serverText = code === "sourceChanged" ? undefined : toPlainLine(rest, MOST_SERVER_TEXT);
    outcomes.set(copy, { path: copy.from, error: new AppError(code), serverText });
  }

  const command = await commands.startLong(scriptFor(copies, isMove)).catch((error: unknown) => {
    if (!hasCode(error, "noChannel")) throw error;
  });
  if (!command) return outcomes;
  // Closing the command would kill it before it has cleaned up.
  const stop = (): void => void command.endInput().catch(() => {});
  signal.addEventListener("abort", stop);
  if (signal.aborted) stop();
  try {
    // A script that did not reach its end has removed every copy.
    if ((await readLines(command, takeLine)) !== 0) outcomes.clear();
    return outcomes;
  } finally {
    signal.removeEventListener("abort", stop);
    void command.close();
  }
}

/** The script removes its copies when it is stopped, so a lost connection leaves nothing behind. */
function scriptFor(copies: readonly Copy[], isMove: boolean): string {
  const variables: Variables = {};
  for (const [index, { from, to }] of copies.entries()) {
    Object.assign(variables, { [`from${index}`]: from, [`to${index}`]: to });
  }
  const each = (step: (index: number) => string): string[] => copies.map((_, index) => step(index));
  const all = (side: keyof Copy): string => each((n) => `"$${side}${n}"`).join(" ");
  const ifMove = (steps: string[]): string[] => (isMove ? steps : []);
  const report = `while echo whelk-progress $(kilobytes ${all("to")}) $total; do sleep 1 >/dev/null; done`;
  const work = [
    "exec 2>/dev/null",
    ...FUNCTIONS,
    `{ total=$(kilobytes ${all("from")}); ${report}; } & meter=$! `,
    ...ifMove(each((n) => `before${n}=$(digest "$from${n}")`)),
    ...each((n) => `said${n}=$(cp -a "$from${n}" "$to${n}" 2>&1) && said${n}=whole`),
    ...ifMove([`sync -f ${all("to")} || sync`]),
    // The sources are compared last, since the first may change while the others are being copied.
    ...ifMove(each((n) => `is_stale "$said${n}" "$before${n}" "$from${n}" && said${n}=changed`)),
    ...each((n) => `tell ${n} "$said${n}"`),
    "kill $meter; exit 0",
  ];
  const discard = `find ${all("to")} -type d -exec chmod u+rwx {} +; rm -rf ${all("to")}; exit 1`;
  const steps = [
    `export LC_ALL=C ${Object.keys(variables).join(" ")}`,
    `(${stoppable(work.join("; "))}) || { ${discard}; } 2>/dev/null`,
  ];
  return withVariables(steps.join("; "), variables);
}
