import { ImportError } from "./import-error";
import { planExport } from "./json/plan-new-phone";
import { readExport } from "./json/read";
import { readSshFolder, type SshImportContext } from "./openssh/plan-import";
import { SshFolder } from "./openssh/ssh-folder";
import type { Planner } from "./plan";
import type { SourceFile } from "./source-files";

/**
 * Reads a Whelk export, or files from `~/.ssh`, and stores nothing. It rejects with an `ImportError` if the files hold
 * nothing to import, and so may the planner.
 */
export async function readImport(files: readonly SourceFile[], context: SshImportContext): Promise<Planner> {
  const folder = new SshFolder(files);
  if (folder.files.every(({ text }) => !text.trim())) throw new ImportError("empty");
  const only = folder.files.length === 1 ? folder.files[0] : undefined;
  if (only?.text.trimStart().startsWith("{")) {
    return planExport(readExport(decodeExport(only.bytes), context.store.settings.get()), context);
  }
  if (folder.files.some(({ kind }) => kind !== "other" && kind !== "publicKey")) return readSshFolder(folder, context);
  if (only?.isWhelkExport) throw new ImportError("badJson");
  if (folder.files.some((file) => file.isWhelkExport)) throw new ImportError("exportAmongFiles");
  throw new ImportError(only?.kind === "publicKey" ? "publicKey" : "unknown");
}

/** Unlike a config's comments, all of an export's text is kept, so none of it may be misread. */
function decodeExport(bytes: Uint8Array): string {
  try {
    // Streaming leaves it to the JSON reader to report a file that ends within a character.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true }).trim();
  } catch (cause) {
    throw new ImportError("notUtf8", undefined, { cause });
  }
}
