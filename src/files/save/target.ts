import { AppError } from "~/errors/app-error";
import { joinPath, parentPath } from "~/ssh/remote-path";
import type { RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";
import { ifMissing } from "../refusals";

const MOST_LINKS = 40;

/** The file that a save changes, at the end of any symlinks. */
export interface Target {
  path: RemotePath;
  /** Undefined while there is no such file. */
  stat: RemoteStat | undefined;
  /** Whether the name that was asked for exists, if only as a broken link. */
  nameTaken: boolean;
}

/** Follows the links itself, since not every server's `realPath` does. */
export async function findTarget(sftp: Sftp, asked: RemotePath): Promise<Target> {
  for (let path = asked, links = 0; links <= MOST_LINKS; links++) {
    const stat = await sftp.lstat(path).catch(ifMissing);
    if (!stat || stat.kind === "file") return { path, stat, nameTaken: stat !== undefined || links > 0 };
    if (stat.kind !== "symlink") break;
    const link = await sftp.readLink(path);
    path = link.startsWith("/") ? link : joinPath(parentPath(path), link);
  }
  throw new AppError("notRegularFile");
}

/** A difference proves a change. The same version proves nothing, since times are in whole seconds. */
export function versionOf({ path, stat }: Target): string {
  return `${stat?.size} ${stat?.modifiedAt} ${path}`;
}
