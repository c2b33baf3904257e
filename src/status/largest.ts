import type { HostConnection } from "~/connections/host-connection";
import { AppError } from "~/errors/app-error";
import { collectOutput } from "~/ssh/commands";
import { joinPath, toRemotePath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import { withVariables } from "~/ssh/variables";
import { startScript, type Sudo } from "./commands";
import { shellScript } from "./script";

const MOST_ENTRIES = 100;
const EXIT_CODES = { notFound: 90, permissionDenied: 91 };
const ROW = /^whelk-(folder|file) (\d+)\t\.(?:\/([^]+))?$/;

/** `$hung` lists the hung mounts as `|./path|`. In the output, a line break in a name becomes a slash, which no name has. */
const SCRIPT = shellScript`
[ -e "$folder" ] || exit ${EXIT_CODES.notFound}
cd "$folder" || exit ${EXIT_CODES.permissionDenied}
export LC_ALL=C; nice=$(command -v nice); echo; echo whelk-errors >&2

# du looks at a mount before it leaves it out, so it is given only entries that hold no hung one.
around_hung() {
  for entry in "$1"/* "$1"/.*; do
    case $entry in */.|*/..) continue;; esac
    case $hung in *"|$entry|"*) continue;; esac
    [ "$(stat -c %d "$entry")" = "$device" ] || continue
    case $hung in *"|$entry/"*) around_hung "$entry";; *) $nice du -x -k -s "$entry";; esac
  done
}

# The du of BSD and macOS cannot list files when it lists only one level.
if [ -n "$hung" ]; then device=$(stat -c %d .); around_hung .
elif du -a -d 1 /dev/null >/dev/null 2>&1; then $nice du -a -x -k -d 1 .
else $nice du -x -k -d 1 .
fi | awk '
  function add() {
    if (path == ".") whole = size
    else if (path) { name = substr(path, 3); sub(/\/.*/, "", name); gsub(/\n/, "/", name); sizes[name] += size; sum += size }
  }
  /^[0-9]+\t\.(\/|$)/ { add(); size = $1; path = substr($0, length($1) + 2); next }
  { path = path "\n" $0 }
  END {
    add(); if (NR) printf "%.0f\t.\n", (whole > sum ? whole : sum)
    for (name in sizes) if (sizes[name]) printf "%.0f\t./%s\n", sizes[name], name
  }' | sort -rn | head -n ${MOST_ENTRIES + 1} | while IFS= read -r row; do
  entry=.${"${row#*.}"}; kind=file
  [ -d "$entry" ] && [ ! -L "$entry" ] && kind=folder
  printf 'whelk-%s %s\n' $kind "$row"
done
`;

export interface SizedEntry {
  path: RemotePath;
  isFolder: boolean;
  bytes: number;
}

export interface FolderSizes {
  bytes: number;
  /** These are the largest entries, in order. */
  entries: SizedEntry[];
  /** This is true if a part of the folder could not be read, and so is not counted. */
  isPartial: boolean;
}

interface MeasureOptions {
  hungMounts?: readonly string[];
  sudo?: Sudo;
  signal?: AbortSignal;
}

/** Finds what takes the space in a folder, without leaving its file system. */
export async function measureFolder(
  connection: HostConnection,
  folder: RemotePath,
  { hungMounts = [], sudo, signal }: MeasureOptions = {},
): Promise<FolderSizes> {
  const prefix = joinPath(folder, "");
  const hung = hungMounts
    .map(toRemotePath)
    .filter((mount) => mount.startsWith(prefix))
    .map((mount) => `|./${mount.slice(prefix.length)}|`)
    .join("");
  const script = withVariables('eval "$script"', { folder, hung, script: toRemotePath(SCRIPT) });
  const { exitCode, stdout, stderr } = await collectOutput(await startScript(connection, script, sudo, signal));
  if (exitCode === EXIT_CODES.notFound) throw new AppError("notFound");
  if (exitCode === EXIT_CODES.permissionDenied) throw new AppError("permissionDenied");

  const rows = stdout.split("\n").flatMap((line): SizedEntry[] => {
    const [, kind, kibibytes, name] = ROW.exec(line) ?? [];
    if (!kind) return [];
    const path = name ? joinPath(folder, toRemotePath(name.replaceAll("/", "\n"))) : folder;
    // A name that is not UTF-8 has lost bytes on its way here, so it can only be looked up in Files.
    return [{ path, isFolder: kind === "folder" && !name?.includes("\ufffd"), bytes: Number(kibibytes) * 1024 }];
  });
  const whole = rows.find(({ path }) => path === folder);
  if (!whole) throw new AppError("remoteFailure", { cause: stderr });
  const entries = rows.filter(({ path }) => path !== folder);
  return { bytes: whole.bytes, entries, isPartial: /whelk-errors[^]*(denied|not permitted)/.test(stderr) };
}
