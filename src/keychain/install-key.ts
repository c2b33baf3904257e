import { throughSh } from "~/ssh/through-sh";
import type { SshConnection } from "~/ssh/transport";
import type { KeyCredential } from "~/store/credentials";
import { publicKeyLine } from "./credential";

// The login shell sees this between single quotes. With no line break, `'`, `!` or `\\` in it, csh and fish hand it
// to sh unchanged too. The key arrives on standard input, so no shell ever parses it.
const SCRIPT = [
  "read -r type blob comment && cd || exit",
  "umask 077",
  "file=.ssh/authorized_keys",
  "mkdir -p .ssh && chmod 700 .ssh && touch $file && chmod 600 $file || exit",
  'if grep -v "^[[:space:]]*#" $file | grep -qF -e "$blob"; then echo; echo whelk:present; exit; fi',
  '[ -z "$(tail -c 1 $file)" ] || echo >>$file || exit',
  'printf "%s %s %s\\n" "$type" "$blob" "$comment" >>$file || exit',
  // Under SELinux, sshd may read only a file with the right label.
  "restorecon -F .ssh $file >/dev/null 2>&1",
  "echo; echo whelk:added",
].join("; ");

type Installation = { outcome: "added" | "present" } | { outcome: "failed"; serverSaid: string };

/** Adds a public key to the account's `authorized_keys`, unless it is there already. */
export async function installKey(connection: SshConnection, key: KeyCredential): Promise<Installation> {
  const { stdout, stderr } = await connection.exec(throughSh(SCRIPT), `${publicKeyLine(key)}\n`);
  // A forced command can exit with 0 having run none of it, and a login script can print anything first.
  const lines = stdout.split(/\r?\n/);
  const outcome = (["added", "present"] as const).find((word) => lines.includes(`whelk:${word}`));
  return outcome ? { outcome } : { outcome: "failed", serverSaid: (stderr.trim() || stdout.trim()).slice(-500) };
}
