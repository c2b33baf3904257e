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

const FOREIGN_OWNER_EXIT_CODE = 90;

const COPY_ATTRIBUTES = [
  "export LC_ALL=C",
  'same() { [ "$(stat -c "$1" "$target")" = "$(stat -c "$1" "$temporary")" ]; }',
  'marks() { ls -ld "$1" | head -c 11; }',
  // A rename would leave the file's other hard links with the old contents.
  '[ -O "$temporary" ] && [ "$(stat -c %h "$target")" = 1 ] || exit 1',
  // Before 8.17, --attributes-only emptied its destination.
  'cp --version | grep -Eq "GNU coreutils. (8[.](1[7-9]|[2-9][0-9])|9|[1-9][0-9])" || exit 1',
  'same %u:%g || chown --reference="$target" "$temporary"',
  `same %u:%g || exit ${FOREIGN_OWNER_EXIT_CODE}`,
  // Naming xattr as well as all makes an attribute that cannot be copied an error.
  'cp --attributes-only --preserve=all --preserve=xattr --no-preserve=timestamps "$target" "$temporary" || exit 1',
  // cp says nothing of an SELinux label that it could not set, or of an ACL that the folder handed down.
  'same "%a %C" && [ "$(marks "$target")" = "$(marks "$temporary")" ]',
].join("; ");

/** GNU's ls marks an ACL with a plus sign. BusyBox's shows nothing of it. */
const LACKS_ACL = 'ls --version | grep -q coreutils && ls -ldL "$path" | head -c 11 | grep -q "[ .]$"';

/**
 * Has the server give `temporary` the owner, mode, ACL, extended attributes and SELinux label of `target`. Only after
 * `copied` does a rename change nothing but the contents.
 */
export async function copyAttributes(
  commands: FileCommands | undefined,
  target: RemotePath,
  temporary: RemotePath,
): Promise<"copied" | "foreignOwner" | "notCopied"> {
  const result = await commands?.run(COPY_ATTRIBUTES, { target, temporary }).catch((error: unknown) => {
    if (!hasCode(error, "noChannel")) throw error;
  });
  if (result?.exitCode === 0) return "copied";
  return result?.exitCode === FOREIGN_OWNER_EXIT_CODE ? "foreignOwner" : "notCopied";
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
