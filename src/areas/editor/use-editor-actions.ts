import { useTranslation } from "react-i18next";
import { useSudo } from "~/areas/sudo/use-sudo";
import { showSaveQuestion } from "~/areas/transfers/save-question-sheet";
import { useTransferActions } from "~/areas/transfers/use-transfer-actions";
import { showChoices } from "~/components/sheets/choices";
import { askToDiscard } from "~/components/sheets/discard";
import { hasEnded } from "~/connections/status";
import { hasCode } from "~/errors/app-error";
import type { SaveQuestion } from "~/files/save/request";
import { type Encoding, ENCODINGS } from "~/files/text/encodings";
import type { Comparison, WriteJob } from "~/files/text/review";
import type { Job, TextFile } from "~/files/text/text-file";
import { useCore } from "~/hooks/use-core";
import { useErrorText } from "~/hooks/use-error-text";
import { showToast } from "~/hooks/use-toast";
import { baseName, displayPath } from "~/ssh/remote-path";

interface EditorActions {
  /** Saves or undoes the last save, and then runs the file's check. It overwrites a change that `reviewed` showed. */
  write(job: WriteJob, reviewed?: Comparison): Promise<void>;
  /** Asks first if there are unsaved changes. */
  reload(): Promise<void>;
  /** Asks for an encoding, and reloads the file in it. */
  openAs(): Promise<void>;
  /** Asks first, and resolves with whether the user let go of the changes. */
  discard(): Promise<boolean>;
  /** Does what has just failed again, after connecting if the host is down. */
  retry(): Promise<void>;
  /** Does what has just failed again, as root. */
  continueWithSudo(): Promise<void>;
  /** Opens the review again, after connecting and asking for sudo's password where those are needed. */
  retryReview(job: WriteJob): Promise<void>;
  /** Runs the file's check command, if it has one. */
  check(): Promise<void>;
  download(): void;
}

export function useEditorActions(file: TextFile): EditorActions {
  const { t } = useTranslation();
  const { editor, files } = useCore();
  const offerSudo = useSudo();
  const errorText = useErrorText();
  const transfers = useTransferActions();
  const current = file.state.getState;

  /** The editor's banners say this too, but the user may have left them. */
  function tellIfAway(problem: string) {
    const { file: open, isSetAside } = editor.state.getState();
    if (open !== file || isSetAside) showToast(`${displayPath(baseName(file.path))}: ${problem}`, "danger");
  }

  async function connectFor(job: Job) {
    editor.reconnect(files.forRetry(current().access));
    return file.connectFor(job);
  }

  async function write(job: WriteJob, reviewed?: Comparison) {
    if (hasEnded(current().access.connection.status.getState().state) && !(await connectFor(job))) return;
    const seen = reviewed?.server;
    let wantsReview = false;

    async function ask(question: SaveQuestion) {
      if (question === "changed" && seen?.is !== "changed") {
        wantsReview = seen?.is !== "notText";
        return !wantsReview;
      }
      const answer = await showSaveQuestion({
        question,
        path: file.path,
        aboutHostIds: [current().access.connection.host.id],
      });
      wantsReview = answer?.choice === "review";
      return answer?.choice === "yes";
    }

    const overwriting = seen?.is === "changed" ? seen.theirs : undefined;
    if (await (job === "save" ? file.save(ask, overwriting) : file.undoSave(ask, overwriting))) {
      showToast(t(job === "save" ? "editor.saved" : "editor.undoSave.done"));
      return check();
    }
    const { failure } = current();
    if (failure) tellIfAway(`${errorText(failure.error)} ${t(`editor.failed.${job}`)}`);
    if (!wantsReview) return;
    tellIfAway(t("editor.ask.changed.title"));
    await file.openReview(job, { isConflict: true });
  }

  async function check() {
    const { connection } = current().access;
    const run = await file.check.run(connection);
    if (run?.is === "notRun" && hasCode(run.error, "secretNeeded") && (await offerSudo(connection))) return check();
    if (run && run.is !== "passed") tellIfAway(t(`editor.check.states.${run.is}`));
  }

  async function reload(encoding?: Encoding) {
    const agreed = !current().dirty || (await askToDiscard(t, t("editor.reloadHelp")));
    if (agreed) await file.load(encoding);
  }

  async function openAs() {
    const { version, format } = current();
    const offered = ENCODINGS.filter((encoding) => version > 0 || encoding !== "UTF-8");
    const choice = await showChoices({
      title: t("editor.encoding.openAs"),
      choices: offered.map((value) => ({ value, label: value, detail: t(`editor.encoding.uses.${value}`) })),
      selected: version > 0 ? { value: format.encoding } : undefined,
    });
    if (choice) await reload(choice.value);
  }

  async function discard() {
    // A save that ran on behind the question could make it untrue.
    const wasSaving = file.stopSaving();
    const agreed = await askToDiscard(t, t(file.mayBeSaved ? "editor.mayBeSaved" : "common.discard.message"));
    if (agreed) editor.close(file);
    else if (wasSaving)
      void file.whenIdle().then(() => (editor.state.getState().file === file ? write("save") : undefined));
    return agreed === true;
  }

  const repeat = (job: Job) => (job === "load" ? reload() : write(job));

  async function retry() {
    const job = current().failure?.of;
    if (!job || !(await connectFor(job))) return;
    await repeat(job);
    // sudo's password went with the old connection.
    if (hasCode(current().failure?.error, "secretNeeded")) await continueWithSudo();
  }

  async function continueWithSudo() {
    const { access, failure } = current();
    const root = failure && (await offerSudo(access.connection));
    if (!root) return;
    file.actAs(root);
    await repeat(failure.of);
  }

  async function retryReview(job: WriteJob) {
    if (await connectFor("load")) await file.openReview(job);
    const server = file.review.state.getState().comparison?.server;
    const needsPassword = server?.is === "unknown" && hasCode(server.error, "secretNeeded");
    if (needsPassword && (await offerSudo(current().access.connection))) await file.openReview(job);
  }

  const download = () => transfers.download(current().access, [{ path: file.path, size: null }]);
  return { write, reload, openAs, discard, retry, continueWithSudo, retryReview, check, download };
}
