import pLimit from "p-limit";
import type { ExistingChoice } from "~/files/free-names";
import type { SaveQuestion } from "~/files/save/request";
import type { RemotePath } from "~/ssh/sftp";

type AskAboutFile = (question: SaveQuestion, path: RemotePath, signal: AbortSignal) => Promise<boolean>;

/** An upload puts these questions to the user. Once `signal` aborts, each must answer with no or undefined. */
export interface UploadQuestions {
  aboutFile: AskAboutFile;
  /** This is asked once for a folder. The `taken` paths are relative to it. Undefined cancels the upload. */
  aboutExisting(folder: RemotePath, taken: RemotePath[], signal: AbortSignal): Promise<ExistingChoice | undefined>;
}

type Show = (...question: Parameters<AskAboutFile>) => Promise<{ yes: boolean; forAll: boolean }>;

/** Puts the questions of one batch of uploads one at a time. An answer for all covers each file once, not its retry. */
export function askInTurn(show: Show): AskAboutFile {
  const inTurn = pLimit(1);
  const standing = new Map<SaveQuestion, { yes: boolean; usedFor: Set<RemotePath> }>();

  return (question, path, signal) =>
    inTurn(async () => {
      if (signal.aborted) return false;
      const known = standing.get(question);
      if (known && !known.usedFor.has(path)) {
        known.usedFor.add(path);
        return known.yes;
      }
      const { yes, forAll } = await show(question, path, signal);
      if (forAll) standing.set(question, { yes, usedFor: new Set([path]) });
      return yes;
    });
}
