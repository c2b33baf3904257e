import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import { useErrorText } from "~/hooks/use-error-text";
import type { Proof } from "~/lock/app-lock";
import { LockError } from "~/lock/errors";

function useLockErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (error) => (error instanceof LockError ? t(`lock.errors.${error.code}`) : errorText(error));
}

export interface LockAction {
  run: () => void;
  busy: boolean;
  /** Why the last run failed, in words. */
  error: string | undefined;
}

export function useLockAction(action: () => Promise<unknown>): LockAction {
  const errorText = useLockErrorText();
  const { mutate, isPending, error } = useMutation({ mutationFn: () => action() });
  return {
    run() {
      if (!isPending) mutate();
    },
    busy: isPending,
    error: error ? errorText(error) : undefined,
  };
}

/**
 * Makes a change that the owner must confirm: with biometrics, or failing that with the recovery passphrase.
 * Resolves with whether it was made.
 */
export function useWithProof(): (prompt: string, change: (proof: Proof) => Promise<void>) => Promise<boolean> {
  const { t } = useTranslation();
  const errorText = useLockErrorText();

  return async (prompt, change) => {
    try {
      await change({ prompt });
      return true;
    } catch (error) {
      if (!(error instanceof LockError)) throw error;
      const typed = await showTextPrompt({
        title: prompt,
        message: errorText(error),
        label: t("lock.currentPassphrase"),
        secret: true,
        confirm: t("common.continue"),
        submit: (passphrase) => change({ passphrase }).catch(errorText),
      });
      return typed !== undefined;
    }
  };
}
