import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import { ImportError } from "~/exchange/import-error";
import type { SshImportContext } from "~/exchange/openssh/plan-import";
import {
  applyPlan,
  countChanges,
  DEFAULT_CHOICES,
  type ImportChoices,
  type ImportPlan,
  type PlanCounts,
  type Planner,
} from "~/exchange/plan";
import { readImport } from "~/exchange/read-import";
import { pickSourceFolder, readPickedFiles, type SourceFile } from "~/exchange/source-files";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useValidationText } from "~/hooks/use-validation-text";
import type { PickedFile } from "~/services/device-files";
import { hostSchema } from "~/store/hosts";

type Source = "files" | "folder";
export type ImportResult = Record<"added" | "updated" | "duplicates", PlanCounts>;

interface Refusal {
  fileName: string;
  error: ImportError;
}

export interface Review {
  step: "review";
  fileName: string;
  planner: Planner;
  choices: ImportChoices;
  plan: ImportPlan;
  /** The last choice was refused, and the plan is the one from before it. */
  refusal?: Refusal;
  isStoring?: boolean;
}

type ImportState =
  | { step: "idle" }
  | { step: "reading"; source: Source }
  | ({ step: "refused" } & Refusal)
  | Review
  | ({ step: "done" } & ImportResult);

export interface Importer {
  state: ImportState;
  /** Opens a picker, and reads what the user picks for the review. */
  choose: (source: Source) => void;
  revise: (review: Review, choices: Partial<ImportChoices>) => void;
  /** Has the user pick the files that a missing `Include` path stands for. */
  chooseIncluded: (review: Review, path: string) => void;
  confirm: (review: Review) => void;
  dismiss: () => void;
}

export function useImport(): Importer {
  const { t } = useTranslation();
  const device = useCore().services.files;
  const context = useImportContext();
  const attempt = useAttempt();
  const [state, setState] = useState<ImportState>({ step: "idle" });
  const nameOf = (picked: PickedFile[]): string =>
    picked.length === 1 ? picked[0]!.name : t("exchange.counts.files", { count: picked.length });

  async function choose(source: Source): Promise<void> {
    let fileName = t("exchange.theFolder");
    let next: ImportState = { step: "idle" };
    const showReading = () => setState({ step: "reading", source });

    async function pick(): Promise<SourceFile[] | undefined> {
      if (source === "folder") {
        const folder = await pickSourceFolder(device, showReading);
        fileName = folder?.name ?? fileName;
        return folder?.files;
      }
      const picked = await device.pick({ multiple: true });
      if (picked.length === 0) return undefined;
      fileName = nameOf(picked);
      showReading();
      return readPickedFiles(picked);
    }

    try {
      const files = await pick();
      const planner = files && (await readImport(files, context));
      const plan = await planner?.(DEFAULT_CHOICES);
      if (planner && plan) next = { step: "review", fileName, planner, plan, choices: DEFAULT_CHOICES };
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      next = { step: "refused", fileName, error };
    } finally {
      setState(next);
    }
  }

  async function revise(review: Review, fileName: string, read: () => Promise<Partial<ImportChoices>>): Promise<void> {
    try {
      const choices = { ...review.choices, ...(await read()) };
      const plan = await review.planner(choices);
      if (plan) setState({ ...review, choices, plan, refusal: undefined });
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      setState({ ...review, refusal: { fileName, error } });
    }
  }

  async function chooseIncluded(review: Review, path: string): Promise<void> {
    const picked = await device.pick({ multiple: true });
    if (picked.length === 0) return;
    await revise(review, nameOf(picked), async () => ({
      includes: new Map(review.choices.includes).set(path, await readPickedFiles(picked)),
    }));
  }

  async function confirm(review: Review): Promise<void> {
    let next: ImportState = review;
    setState({ ...review, isStoring: true });
    try {
      await applyPlan(context, review.plan);
      next = { step: "done", ...countChanges(review.plan), duplicates: review.plan.duplicates };
    } finally {
      setState(next);
    }
  }

  return {
    state,
    choose: (source) => attempt(() => choose(source)),
    revise: (review, choices) => attempt(() => revise(review, review.fileName, async () => choices)),
    chooseIncluded: (review, path) => attempt(() => chooseIncluded(review, path)),
    confirm: (review) => attempt(() => confirm(review)),
    dismiss: () => setState({ step: "idle" }),
  };
}

function useImportContext(): SshImportContext {
  const { t } = useTranslation();
  const { store, keychain, services } = useCore();
  const validationText = useValidationText();
  return {
    store,
    keychain,
    newId: () => services.cipher.randomId(),
    askUsername: (initial) =>
      showTextPrompt({
        title: t("exchange.username.title"),
        message: t("exchange.username.message"),
        label: t("hosts.fields.username"),
        initial,
        confirm: t("common.continue"),
        submit: (text) => validationText(hostSchema.shape.username.safeParse(text).error?.issues[0]?.message),
      }),
    askPassphrase: (name, open) =>
      showTextPrompt({
        title: t("session.signIn.passphraseFor", { name }),
        message: t("exchange.passphrase.message"),
        label: t("keychain.passphrase.label"),
        secret: true,
        confirm: t("common.continue"),
        submit: open,
      }),
  };
}
