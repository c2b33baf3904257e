import { askInTurn, type UploadQuestions } from "~/transfers/questions";
import { showExistingFiles } from "./existing-files-sheet";
import { showSaveQuestion } from "./save-question-sheet";

/** Gives the sheets through which one request to upload asks its questions. */
export function newUploadQuestions(hostId: string, several: boolean): UploadQuestions {
  const aboutHostIds = [hostId];
  return {
    aboutFile: askInTurn(async (question, path, signal) => {
      const answer = await showSaveQuestion({ question, path, several, aboutHostIds }, signal);
      // Whoever dismisses the sheet does not want the same one again for every other file.
      return { yes: answer?.choice === "yes", forAll: answer?.forAll ?? !signal.aborted };
    }),
    aboutExisting: (folder, taken, signal) => showExistingFiles({ folder, taken, aboutHostIds }, signal),
  };
}
