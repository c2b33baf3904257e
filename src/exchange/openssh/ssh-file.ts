import { FORMAT } from "../json/format";
import type { SourceFile } from "../source-files";
import { type Line, readLines } from "./lines";

type FileKind = "config" | "privateKey" | "certificate" | "knownHosts" | "publicKey" | "other";

/** A file's text tells its kind, since its name need not. The first match counts. */
const KINDS: [RegExp, FileKind][] = [
  [/^[ \t]*(?:@\S+[ \t]+)?[^\s#]\S*[ \t]+(?:sk-)?(?:ssh|ecdsa)-\S+[ \t]+AAAA/m, "knownHosts"],
  [/^[^\w#\r\n\u2028\u2029]*(?:host|match|include)"?[\s=]/im, "config"],
  [/PRIVATE KEY|PuTTY-User-Key-File-/, "privateKey"],
  [/-cert-v01@openssh\.com\s+AAAA/, "certificate"],
  [/(?:ssh|ecdsa)-\S{1,48}\s+AAAA|PUBLIC KEY/, "publicKey"],
];
/** The lines of these files can look like those of `known_hosts`, but their keys are users'. */
const USER_KEY_LISTS = /authorized_keys|allowed_signers/;
const BACKUP_NAME = /~$|^config[-_.]\d{4}|[-_.](?:old|bak|backup|orig|save|sw[op])(?![a-z])/i;

/** This is one file of an import, read as text. */
export class SshFile {
  readonly path: string;
  readonly name: string;
  readonly bytes: Uint8Array;
  readonly isLoose: boolean;
  readonly text: string;
  readonly kind: FileKind;
  private cachedLines?: Line[];

  constructor({ path, bytes, isLoose }: SourceFile) {
    // macOS stores an accent in a name apart from its letter.
    this.path = path.normalize();
    this.name = lastNameOf(this.path);
    this.bytes = bytes;
    this.isLoose = isLoose;
    this.text = new TextDecoder().decode(bytes);
    const found = KINDS.find(([pattern]) => pattern.test(this.text))?.[1] ?? "other";
    this.kind = USER_KEY_LISTS.test(this.name) ? "publicKey" : found;
  }

  /** A backup, such as `known_hosts.old`, holds what the user has since removed. */
  get isBackup(): boolean {
    return BACKUP_NAME.test(this.name);
  }

  get isWhelkExport(): boolean {
    return this.text.includes(FORMAT);
  }

  /** These are the file's lines, read as a config. */
  get lines(): Line[] {
    return (this.cachedLines ??= readLines(this.path, this.text));
  }

  /** An included file needs no `Host` line. A file in UTF-16 fails this test, as does a zip's symbolic link. */
  get isReadableConfig(): boolean {
    if (this.kind !== "other") return this.kind === "config";
    return this.lines.every(({ keyword, words }) => /^[a-z\d]+$/.test(keyword) && words.length > 0);
  }
}

export function lastNameOf(path: string): string {
  return path.slice(Math.max(path.lastIndexOf("/"), path.lastIndexOf("\\")) + 1);
}
