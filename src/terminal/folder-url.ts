import { decode } from "js-base64";
import { toRemotePath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";

/** Reads the URL of an OSC 7, given as bytes. kitty's scheme escapes nothing, and neither do many hand-written prompts. */
export function parseFolderUrl(url: string): { host: string; path: RemotePath } | undefined {
  const [, scheme, host = "", written] = /^(file|kitty-shell-cwd):\/\/([^/]*)(\/[^\0]{0,12288})$/.exec(url) ?? [];
  if (!written) return undefined;
  const unescape = (_: string, hex: string): string => String.fromCharCode(parseInt(hex, 16));
  const bytes = scheme === "file" ? written.replace(/%(?!00)([0-9a-f]{2})/gi, unescape) : written;
  return { host, path: toRemotePath(decode(btoa(bytes))) };
}
