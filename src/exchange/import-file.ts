import { decodeText } from "~/files/text/codec";
import type { PickedFile } from "~/services/device-files";
import { readPickedFile } from "~/services/picked-file";
import { onDevice } from "~/transfers/on-device";
import { type FileProblem, ImportError } from "./import-error";
import { FORMAT } from "./json/format";
import { planJsonImport } from "./json/plan-import";
import { readExport } from "./json/read";
import { MOST_FILE_BYTES } from "./limits";
import { readLines } from "./openssh/lines";
import { type PlanContext, planConfigImport } from "./openssh/plan-import";
import { UsernameNeeded } from "./openssh/resolver";
import type { ImportPlan } from "./plan";

interface ImportContext extends PlanContext {
  /** Asks, at most once, for the username of config hosts that have no `User`. No answer cancels the import. */
  askUsername(): Promise<string | undefined>;
}

const UTF_16 = /(?:[ -~]\0){4}/;

/** These match an export with other text around it, and the other files of `~/.ssh`. The first match counts. */
const LOOKALIKES: [RegExp, FileProblem][] = [
  [new RegExp(FORMAT), "badJson"],
  [/PRIVATE KEY|PuTTY-User-Key-File-/, "privateKey"],
  [/^(?:sk-)?(?:ssh|ecdsa)-\S+ AAAA|PUBLIC KEY/m, "publicKey"],
  [/\s(?:sk-)?(?:ssh|ecdsa)-\S+ AAAA/, "knownHosts"],
];

/**
 * Works out what a Whelk export or an OpenSSH config would add, and stores nothing. Rejects with an `ImportError` for
 * any other file, and resolves with undefined if the user cancels.
 */
export async function planImport(file: PickedFile, context: ImportContext): Promise<ImportPlan | undefined> {
  const text = await readText(file);
  const trimmed = text.trim();
  if (!trimmed) throw new ImportError("empty");
  if (trimmed.startsWith("{")) return planJsonImport(readExport(trimmed, context.store.settings.get()), context.store);

  const lines = readLines(text);
  if (!lines.some(({ keyword }) => ["host", "match", "include"].includes(keyword))) {
    const start = trimmed.slice(0, 4096);
    throw new ImportError(LOOKALIKES.find(([pattern]) => pattern.test(start))?.[1] ?? "unknown");
  }
  try {
    return planConfigImport(lines, context);
  } catch (error) {
    if (!(error instanceof UsernameNeeded)) throw error;
    const username = await context.askUsername();
    return username === undefined ? undefined : planConfigImport(lines, context, username.trim());
  }
}

async function readText(file: PickedFile): Promise<string> {
  const bytes = await onDevice(readPickedFile(file, MOST_FILE_BYTES));
  if (!bytes) throw new ImportError("tooLarge");
  const decoded = decodeText(bytes);
  if (typeof decoded !== "string") return decoded.text;

  const lossy = new TextDecoder().decode(bytes);
  if (UTF_16.test(lossy.slice(0, 256))) throw new ImportError("utf16");
  const endsWithinCharacter = lossy.indexOf("\ufffd") === lossy.length - 1;
  throw new ImportError(lossy.startsWith("{") && endsWithinCharacter ? "cutOff" : decoded);
}
