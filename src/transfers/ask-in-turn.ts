import pLimit from "p-limit";
import type { SaveQuestion } from "~/files/save/request";
import type { RemotePath } from "~/ssh/sftp";
import type { AskAboutUpload } from "./upload";

type Show = (...question: Parameters<AskAboutUpload>) => Promise<{ yes: boolean; forAll: boolean }>;

/** Puts the questions of one batch of uploads one at a time. An answer for all covers each file once, not its retry. */
export function askInTurn(show: Show): AskAboutUpload {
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
