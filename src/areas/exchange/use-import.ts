import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import { ImportError } from "~/exchange/import-error";
import { planImport } from "~/exchange/import-file";
import { applyPlan, countRecords, type Counts, type ImportPlan } from "~/exchange/plan";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useValidationText } from "~/hooks/use-validation-text";
import { hostSchema } from "~/store/hosts";

type ImportState =
  | { step: "idle" | "reading" }
  | { step: "refused"; fileName: string; error: ImportError }
  | { step: "preview"; fileName: string; plan: ImportPlan }
  | { step: "done"; added: Counts; duplicates: Counts };

interface Importer {
  state: ImportState;
  /** Picks a file, and reads it for the preview. */
  choose: () => void;
  confirm: (plan: ImportPlan) => void;
  dismiss: () => void;
}

export function useImport(): Importer {
  const { t } = useTranslation();
  const { store, services } = useCore();
  const attempt = useAttempt();
  const validationText = useValidationText();
  const [state, setState] = useState<ImportState>({ step: "idle" });
  const dismiss = () => setState({ step: "idle" });

  const askUsername = () =>
    showTextPrompt({
      title: t("exchange.username.title"),
      message: t("exchange.username.message"),
      label: t("hosts.fields.username"),
      confirm: t("common.continue"),
      submit: (text) => validationText(hostSchema.shape.username.safeParse(text).error?.issues[0]?.message),
    });

  async function choose() {
    const [file] = await services.files.pick();
    if (!file) return;
    let next: ImportState = { step: "idle" };
    setState({ step: "reading" });
    try {
      const plan = await planImport(file, { store, newId: () => services.cipher.randomId(), askUsername });
      if (plan) next = { step: "preview", fileName: file.name, plan };
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      next = { step: "refused", fileName: file.name, error };
    } finally {
      setState(next);
    }
  }

  function confirm(plan: ImportPlan) {
    applyPlan(store, plan);
    setState({ step: "done", added: countRecords(plan), duplicates: plan.duplicates });
  }

  return { state, choose: () => attempt(choose), confirm: (plan) => attempt(() => confirm(plan)), dismiss };
}
