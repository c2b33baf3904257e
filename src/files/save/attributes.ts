import { hasCode } from "~/errors/app-error";
import type { RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";
import type { FileCommands } from "../commands";
import type { FileAccess } from "../file-access";
import { isAllowed } from "../refusals";

export const OWNER_WRITE = 0o200;
const GROUP_BITS = 0o070;
const OTHER_BITS = 0o007;

/** This much of who may use a file is known to SFTP. */
export type Permissions = Pick<RemoteStat, "mode" | "uid" | "gid">;

const EXIT_CODES = { copied: 0, foreignOwner: 90, writable: 91 } as const;

const COPY_ATTRIBUTES = [
  "export LC_ALL=C",
  'same() { [ "$(stat -c "$1" "$target")" = "$(stat -c "$1" "$temporary")" ]; }',
  'marks() { ls -ld "$1" | head -c 11; }',
  `give_up() { [ -w "$target" ] && exit ${EXIT_CODES.writable}; exit 1; }`,
  '[ -O "$temporary" ] || exit 1',
  // A rename would leave the file's other hard links with the old contents.
  '[ "$(stat -c %h "$target")" = 1 ] || give_up',
  // Before 8.17, --attributes-only emptied its destination.
  'cp --version | grep -Eq "GNU coreutils. (8[.](1[7-9]|[2-9][0-9])|9|[1-9][0-9])" || give_up',
  'same %u:%g || chown --reference="$target" "$temporary"',
  `same %u:%g || exit ${EXIT_CODES.foreignOwner}`,
  // Naming xattr as well as all makes an attribute that cannot be copied an error.
  'cp --attributes-only --preserve=all --preserve=xattr --no-preserve=timestamps "$target" "$temporary" || give_up',
  // cp says nothing of an SELinux label that it could not set, or of an ACL that the folder handed down.
  'same "%a %C" && [ "$(marks "$target")" = "$(marks "$temporary")" ]',
].join("; ");

/** GNU's ls marks an ACL with a plus sign. BusyBox's shows nothing of it. */
const LACKS_ACL = 'ls --version | grep -q coreutils && ls -ldL "$path" | head -c 11 | grep -q "[ .]$"';

/**
 * Has the server give `temporary` the owner, mode, ACL, extended attributes and SELinux label of `target`. Only after
 * `copied` does a rename change nothing but the contents. `writable` is `notCopied` for a file that can be written in place.
 */
export async function copyAttributes(
  commands: FileCommands | undefined,
  target: RemotePath,
  temporary: RemotePath,
): Promise<keyof typeof EXIT_CODES | "notCopied"> {
  const result = await commands?.run(COPY_ATTRIBUTES, { target, temporary }).catch((error: unknown) => {
    if (!hasCode(error, "noChannel")) throw error;
  });
  const outcomes = Object.keys(EXIT_CODES) as (keyof typeof EXIT_CODES)[];
  return outcomes.find((outcome) => EXIT_CODES[outcome] === result?.exitCode) ?? "notCopied";
}

/** Resolves with false when the server refuses. Call it before `setMode`, since it clears setuid. */
export async function setOwner(sftp: Sftp, path: RemotePath, has: Permissions, wanted: Permissions): Promise<boolean> {
  return (has.uid === wanted.uid && has.gid === wanted.gid) || isAllowed(sftp.chown(path, wanted.uid, wanted.gid));
}

/**
 * Resolves with whether the mode took hold. Some servers accept any mode, keep none, and show the same made-up one for
 * every file. They give themselves away by a file that cannot be made private.
 */
export async function setMode(sftp: Sftp, path: RemotePath, has: number, wanted: number): Promise<boolean> {
  const change = async (mode: number): Promise<boolean> =>
    (await isAllowed(sftp.chmod(path, mode))) && (await sftp.lstat(path)).mode === mode;
  if (has & (GROUP_BITS | OTHER_BITS)) return (await change(0o600)) && change(wanted);
  return has === wanted || change(wanted);
}

/**
 * Leaves the group no right that others lack. On a file with an ACL the group's bits show the rights of named users,
 * so on a file without that ACL they would hand those rights to the group.
 */
export function withoutGroupRights(mode: number): number {
  return mode & (~GROUP_BITS | ((mode & OTHER_BITS) << 3));
}

/** Reads the permissions with which the file could be created again. An ACL would be lost, so it narrows them. */
export async function readPermissions(access: FileAccess, path: RemotePath): Promise<Permissions> {
  const { mode, uid, gid } = await (await access.sftp()).stat(path);
  const narrowed = withoutGroupRights(mode);
  const commands = narrowed === mode ? undefined : await access.commandsFor(path);
  const lacksAcl = (await commands?.run(LACKS_ACL, { path }))?.exitCode === 0;
  return { mode: lacksAcl ? mode : narrowed, uid, gid };
}
