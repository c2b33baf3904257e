import { extensionOf } from "~/files/names";
import { baseName, displayPath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import { utf8Length } from "~/utils/plain-text";

/** This is well under the usual 255, since iOS stores accents as characters of their own. */
const MOST_BYTES = 200;

/** This matches what `displayPath` had to spell out, and what some file system or receiving app gives a meaning to. */
const UNSAFE = /\\(x[0-9A-F]{2}|u[0-9A-F]{4}|[nrt])|[/\\:*?"<>|]/g;

/** Gives a download a name that is one harmless path segment, whatever the server calls the file. */
export function localName(path: RemotePath): string {
  const name = displayPath(baseName(path).replaceAll("\\", "_")).replace(UNSAFE, "_");
  if (/^[.\s]*$/.test(name)) return "_";

  // The share sheet picks apps by the extension, so a long name loses its middle.
  const extension = extensionOf(name);
  const stem = Array.from(name.slice(0, name.length - extension.length)).slice(0, MOST_BYTES);
  while (utf8Length(stem.join("") + extension) > MOST_BYTES) stem.pop();
  return stem.join("") + extension;
}
