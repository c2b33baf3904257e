import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useGoBack } from "~/hooks/use-go-back";
import { askToDiscard } from "./discard";

/**
 * Asks before the screen closes with unsaved changes. Returns a way to leave without asking, for after a save.
 * `mayLeave` takes the place of the usual question.
 */
export function useDiscardGuard(dirty: boolean, mayLeave?: () => Promise<boolean>): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const saved = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    void (mayLeave?.() ?? askToDiscard(t, t("common.discard.message"))).then((leave) => {
      if (leave) navigation.dispatch(data.action);
    });
  });

  return () => {
    saved.current = true;
    goBack();
  };
}
