import { hexCode } from "~/utils/plain-text";
import type { RemotePath } from "./sftp";

/** The path that a person means by `text`, in which `%` is only a percent sign. */
export function toRemotePath(text: string): RemotePath {
  // With the u flag this class matches only a surrogate that has lost its pair, which UTF-8 cannot hold.
  return text.replace(/%/g, "%25").replace(/[\ud800-\udfff]/gu, "\ufffd");
}

/** An escaped byte, or a character that could hide part of a name or reorder it. Emoji and scripts need their joiners. */
const UNSEEN = /%[0-9A-F]{2}|[\x00-\x1f\x7f-\x9f\xad\u061c\u200b\u200e\u200f\u2028-\u202e\u2060-\u2069\ufeff]/g;

const SHORT_FORMS: Record<string, string> = { "%25": "%", "\n": "\\n", "\r": "\\r", "\t": "\\t" };

/** One line of text for people: `\xE9` for a byte that is not UTF-8, `\n` or `\u202E` for a control character. */
export function displayPath(path: RemotePath): string {
  return path.replace(UNSEEN, (found) => {
    if (SHORT_FORMS[found]) return SHORT_FORMS[found];
    if (found.startsWith("%")) return `\\x${found.slice(1)}`;
    return `\\u${hexCode(found)}`;
  });
}

export function joinPath(folder: RemotePath, name: RemotePath): RemotePath {
  return folder === "" || folder.endsWith("/") ? folder + name : `${folder}/${name}`;
}

/** The names along a path. `..` stays, since only the server knows where it leads after a symlink. */
export function pathNames(path: RemotePath): RemotePath[] {
  return path.split("/").filter((name) => name !== "");
}

/** As `dirname`: the root is its own parent, and a bare name's is `.`. */
export function parentPath(path: RemotePath): RemotePath {
  const parent = pathNames(path).slice(0, -1).join("/");
  return path.startsWith("/") ? `/${parent}` : parent || ".";
}

/** As `basename`: the root's is `/`. */
export function baseName(path: RemotePath): RemotePath {
  return pathNames(path).at(-1) ?? path.slice(0, 1);
}

/** Tells whether `path` is `folder` or lies inside it. */
export function isWithin(folder: RemotePath, path: RemotePath): boolean {
  return joinPath(path, "").startsWith(joinPath(folder, ""));
}
