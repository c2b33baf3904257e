import { fromUint8Array } from "js-base64";
import { hasCode } from "~/errors/app-error";
import type { FileAccess } from "~/files/file-access";
import type { RemotePath } from "~/ssh/sftp";
import { MOST_BUFFERED_BYTES, MOST_PICTURE_BYTES } from "./limits";
import { CommandSource, type StartCommand } from "./sources/command-source";
import { FileSource } from "./sources/file-source";
import { openGzip } from "./sources/gzip-source";
import type { Source } from "./sources/source";
import { TextBuffer } from "./sources/text-buffer";

const PICTURE_NAME = /\.(png|jpe?g|gif|webp|bmp)$/i;
/** The kernel makes these files up as they are read, and their sizes say nothing. */
const KERNEL_FILE = /^\/(proc|sys)\//;

/** This is what a viewer shows. Its `access` keeps the host connected, and tells whether the viewer acts as root. */
export type Subject = { access: FileAccess } & (
  | {
      path: RemotePath;
      /** A listing has just shown that the path is a regular file. Knowing that saves a round trip. */
      listed?: boolean;
    }
  | { title: string; startCommand: StartCommand }
);

export type Content = { kind: "text"; source: Source } | { kind: "picture"; uri: string } | { kind: "largePicture" };

export async function openContent(
  subject: Subject,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<Content> {
  if (!("path" in subject)) return { kind: "text", source: new CommandSource(subject.startCommand) };

  const { access, path, listed } = subject;
  const pictureType = PICTURE_NAME.exec(path)?.[1]?.toLowerCase().replace("jpg", "jpeg");
  if (pictureType) {
    try {
      const bytes = await (await access.sftp()).readFile(path, MOST_PICTURE_BYTES, signal, { listed });
      return { kind: "picture", uri: `data:image/${pictureType};base64,${fromUint8Array(bytes)}` };
    } catch (error) {
      if (hasCode(error, "tooLarge")) return { kind: "largePicture" };
      throw error;
    }
  }
  if (KERNEL_FILE.test(path)) {
    const source = new TextBuffer();
    source.append(await (await access.sftp()).readFile(path, MOST_BUFFERED_BYTES / 8, signal));
    return { kind: "text", source };
  }
  const isGzip = /\.gz$/i.test(path) && !/\.tar\.gz$/i.test(path);
  return {
    kind: "text",
    source: isGzip ? await openGzip(subject, onProgress, signal) : new FileSource(access, path, listed),
  };
}
