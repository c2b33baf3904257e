import { throughSh } from "~/ssh/through-sh";
import type { SshConnection } from "~/ssh/transport";
import { type NamedPublicKey, publicKeyLine } from "./credential";

// The login shell sees these scripts between single quotes. With no line break, `'`, `!` or `\\` in them, csh and fish
// hand them to sh unchanged too. The key arrives on standard input, so no shell ever parses it.
const START = [
  "read -r pattern && read -r line && cd || exit",
  "umask 077",
  "export LC_ALL=C",
  "say() { echo; echo whelk:$1; exit; }",
  'has() { grep -qE -e "$pattern" "$1"; }',
  "folder=.ssh",
  // OpenWrt's Dropbear reads root's keys from another folder.
  '[ -f /etc/openwrt_release ] && [ "$(id -u)" = 0 ] && folder=/etc/dropbear',
];

const INSTALL = [
  ...START,
  "file=$folder/authorized_keys",
  "mkdir -p $folder && chmod 700 $folder && touch $file && chmod 600 $file || exit",
  // Hosts that share a home would each add the key. A lock that outlasts three seconds was left behind, and is ignored.
  "for try in 1 2 3; do has $file && say present; mkdir $folder/whelk.lock 2>/dev/null && break; sleep 1; done",
  'trap "rmdir $folder/whelk.lock 2>/dev/null" EXIT',
  "has $file && say present",
  '[ -z "$(tail -c 1 $file)" ] || echo >>$file || exit',
  'printf "%s\\n" "$line" >>$file || exit',
  // Under SELinux, sshd may read only a file with the right label.
  "restorecon -F $folder $file >/dev/null 2>&1",
  "say added",
].join("; ");

// The other lines go to a copy, which takes the file's place by a rename. A full disk or a lost link changes nothing.
const REPLACE_WITHOUT_KEY = [
  'copy=$(mktemp "$file.whelk.XXXXXX")',
  'cp -p "$file" "$copy"',
  'if [ -w "$copy" ]; then filter; else chmod u+w "$copy" && filter && chmod u-w "$copy"; fi',
  // Every byte must be accounted for, in case grep took the file for binary. It adds a newline where the last is missing.
  'extra=$(($(wc -c <"$copy") + $(grep -E -e "$pattern" "$file" | wc -c) - $(wc -c <"$file")))',
  '[ $extra -eq $(tail -c 1 "$file" | tr -d "\\n" | wc -c) ]',
  '[ "$(cat "$file")" = "$before" ]',
  'mv -f "$copy" "$file"',
].join(" && ");

const REMOVE = [
  ...START,
  "outcome=absent copy=",
  'clean() { [ -z "$copy" ] || rm -f "$copy"; }',
  "trap clean EXIT",
  "trap exit HUP PIPE TERM",
  'filter() { grep -vE -e "$pattern" "$file" >"$copy"; [ $? -le 1 ]; }',
  // It tries again if the file changed meanwhile. A file that belongs to the administrator is not taken over.
  `remove() { for try in 1 2 3 4; do ${[
    'before=$(cat "$file") || return',
    'has "$file"; [ $? = 1 ] && return',
    "outcome=removed",
    '[ $try -lt 4 ] && { [ -O "$file" ] || [ -w "$file" ]; } || return',
    `${REPLACE_WITHOUT_KEY} || clean`,
  ].join("; ")}; done; }`,
  `for file in $folder/authorized_keys $folder/authorized_keys2; do ${[
    "[ -e $file ] || continue",
    "if [ -L $file ]; then file=$(readlink -f $file) || exit; fi",
    "remove || exit",
  ].join("; ")}; done`,
  "say $outcome",
].join("; ");

type Change<Outcome> = { outcome: Outcome } | { outcome: "failed"; serverSaid: string };
export type Installation = Change<"added" | "present">;
export type Removal = Change<"removed" | "absent" | "inUse">;

type Account = Pick<SshConnection, "exec">;

/** Adds a public key to the account's `authorized_keys`, unless it is there already. */
export function installKey(account: Account, key: NamedPublicKey, signal?: AbortSignal): Promise<Installation> {
  return runWithKey(account, INSTALL, key, ["added", "present"], signal);
}

/** Removes every line that lets a key in, unless Whelk itself signs in with that key. */
export async function removeKey(
  account: Account & { signsInWith(fingerprint: string): boolean },
  key: NamedPublicKey,
  signal?: AbortSignal,
): Promise<Removal> {
  if (account.signsInWith(key.fingerprint)) return { outcome: "inUse" };
  return runWithKey(account, REMOVE, key, ["removed", "absent"], signal);
}

async function runWithKey<const Outcome extends string>(
  account: Account,
  script: string,
  key: NamedPublicKey,
  outcomes: Outcome[],
  signal?: AbortSignal,
): Promise<Change<Outcome>> {
  const input = `${linePattern(key)}\n${publicKeyLine(key)}\n`;
  const { stdout, stderr } = await account.exec(throughSh(script), input, signal);
  // A forced command can exit with 0 having run none of it, and a login script can print anything first.
  const lines = stdout.split(/\r?\n/);
  const outcome = outcomes.find((word) => lines.includes(`whelk:${word}`));
  return outcome ? { outcome } : { outcome: "failed", serverSaid: (stderr.trim() || stdout.trim()).slice(-500) };
}

/** Matches the lines on which sshd reads this key, after any options. In a comment or an option's value, it is only text. */
function linePattern({ publicKey }: NamedPublicKey): string {
  const gap = "[[:space:]]";
  const quoted = String.raw`"([^"\\]|\\+[^\\])*"`;
  const options = `[^[:space:]"#]([^[:space:]"]|${quoted})*`;
  return `^${gap}*(${options}${gap}+)?${publicKey.replace(/[+.]/g, "[$&]").replace(" ", `${gap}+`)}(${gap}|$)`;
}
