import { HASHED_NAME, type RuleDraft } from "~/keychain/host-key-rules";
import { parsePublicKey } from "~/keychain/public-key";
import { withoutInvisibleMarks } from "~/utils/plain-text";
import { takingTurns } from "~/utils/taking-turns";
import { ImportError } from "../import-error";
import { MOST_RECORDS } from "../limits";
import type { Note } from "../plan";
import type { SshFile } from "./ssh-file";
import type { SshFolder } from "./ssh-folder";

export interface KnownHostsFile {
  rules: RuleDraft[];
  notes: Note[];
}

const KIND_OF_MARKER = new Map<string | undefined, RuleDraft["kind"]>([
  [undefined, "key"],
  ["@cert-authority", "authority"],
  ["@revoked", "revoked"],
]);

/** Lists the files that ssh would take host keys from, and those that the user picked one by one. */
export function findKnownHostsFiles(folder: SshFolder, namedPaths: Iterable<string>): Set<SshFile> {
  const named = ["known_hosts", "known_hosts2", ...namedPaths].flatMap((path) => folder.find(path) ?? []);
  const picked = folder.current("knownHosts").filter(({ isLoose }) => isLoose);
  return new Set([...named, ...picked].filter(({ kind }) => kind === "knownHosts"));
}

/** Makes a rule of each line. As in ssh, a line that cannot be read does not stop the rest. */
export async function readKnownHosts(file: SshFile): Promise<KnownHostsFile> {
  const result: KnownHostsFile = { rules: [], notes: [] };
  const giveWay = takingTurns();
  const lines = withoutInvisibleMarks(file.text)
    .split(/\r\n?|\n/)
    .flatMap((text, index) =>
      /^\s*(?:#|$)/.test(text) ? [] : { file: file.path, number: index + 1, text: text.trim() },
    );
  if (lines.length > MOST_RECORDS) throw new ImportError("tooMany");

  for (const line of lines) {
    const [, marker, hosts = "", rest = ""] = /^(?:(@\S*)\s+)?(\S+)(.*)/.exec(line.text) ?? [];
    const kind = KIND_OF_MARKER.get(marker);
    const key = parsePublicKey(rest);
    if (kind && key && (!hosts.startsWith("|") || HASHED_NAME.test(hosts))) {
      result.rules.push({ kind, hosts, algo: key.algo, fingerprintSha256: key.fingerprint });
    } else {
      result.notes.push({ reason: "badKnownHost", text: file.path, line });
    }
    await giveWay();
  }
  return result;
}
