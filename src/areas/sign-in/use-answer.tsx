import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSheetGuard } from "~/components/sheets/use-sheet-guard";
import { TextButton } from "~/components/text-button";

interface TypedAnswer {
  submit: () => void;
  error?: string;
  sendEmptyButton?: ReactNode;
}

/**
 * Keeps a stray Enter from spending a sign-in attempt, and a stray tap from losing what was typed. Some devices have an
 * empty password and some prompts only wait for Enter, so an empty answer can still be sent with a button of its own.
 */
export function useAnswer(isEmpty: boolean, send: () => void): TypedAnswer {
  const { t } = useTranslation();
  const [heldBack, setHeldBack] = useState(false);
  useSheetGuard(!isEmpty);
  const submit = isEmpty ? () => setHeldBack(true) : send;
  if (!isEmpty || !heldBack) return { submit };
  return {
    submit,
    error: t("keychain.emptyAnswer.error"),
    sendEmptyButton: <TextButton className="-my-2 self-start" label={t("keychain.emptyAnswer.send")} onPress={send} />,
  };
}
