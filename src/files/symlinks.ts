import { joinPath, parentPath } from "~/ssh/remote-path";
import type { RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";
import { ifMissing } from "./refusals";

/** Linux gives up after this many. */
const MOST_SYMLINKS = 40;

export interface FoundPath {
  path: RemotePath;
  /** This is undefined when nothing has that name. */
  stat: RemoteStat | undefined;
}

/**
 * Lists `path` and each name that its symlinks lead to. The last is still a symlink if they form a loop.
 * It follows them itself, since not every server's `realPath` does.
 */
export async function followSymlinks(sftp: Sftp, path: RemotePath): Promise<FoundPath[]> {
  const chain: FoundPath[] = [];
  for (let next = path; ;) {
    const stat = await sftp.lstat(next).catch(ifMissing);
    chain.push({ path: next, stat });
    if (stat?.kind !== "symlink" || chain.length > MOST_SYMLINKS) return chain;
    const written = await sftp.readLink(next);
    next = written.startsWith("/") ? written : joinPath(parentPath(next), written);
  }
}
