import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { askToDiscard } from "./discard";
import { guardTop } from "./registry";

/** While a sheet is `edited`, the backdrop, a swipe and the back button ask before they close it. Its Cancel does not. */
export function useSheetGuard(edited: boolean): void {
  const { t } = useTranslation();
  const ask = useEffectEvent((signal: AbortSignal) => {
    Keyboard.dismiss();
    return askToDiscard(t, t("common.discard.typed"), signal);
  });

  useEffect(() => {
    if (!edited) return;
    const guarding = new AbortController();
    // Only the top sheet can be typed into.
    const release = guardTop(() => ask(guarding.signal));
    return () => {
      release();
      guarding.abort();
    };
  }, [edited]);
}
