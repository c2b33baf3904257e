import { displayPath, toRemotePath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import { utf8Length } from "~/utils/plain-text";

/** The limit of Linux's file systems. OpenSSH reports a longer name only as a bad message. */
const MAX_NAME_BYTES = 255;

/**
 * The path that the user means by editing the display form of `original` into `text`. A `\xE9` or `\n` that stood for
 * an odd byte still does. Spaces at either end, which phone keyboards add, are dropped unless nothing was edited.
 */
export function typedPath(text: string, original: RemotePath = ""): RemotePath {
  if (text === displayPath(original)) return original;
  const units = new Map(original.match(/%[0-9A-F]{2}|[^%]/g)?.map((unit) => [displayPath(unit), unit]));
  return toRemotePath(text.trim()).replace(
    /\\(x[0-9A-F]{2}|u[0-9A-F]{4}|[nrt])/g,
    (shown) => units.get(shown) ?? shown,
  );
}

/** Why `name` cannot name an entry of a folder, if it cannot. */
export function nameFault(name: RemotePath): "empty" | "slash" | "reserved" | "tooLong" | undefined {
  if (name === "") return "empty";
  if (name.includes("/")) return "slash";
  if (name === "." || name === ".." || name.includes("\0")) return "reserved";
  const bytes = utf8Length(name.replace(/%[0-9A-F]{2}/g, "%"));
  return bytes > MAX_NAME_BYTES ? "tooLong" : undefined;
}

/** Gives an ending such as `.txt` or `.tar.gz`, or else the empty string. */
export function extensionOf(name: string): string {
  return /(\.\w{1,8}){1,2}$/.exec(name)?.[0] ?? "";
}
