import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { useAttempt } from "./use-attempt";
import { showToast } from "./use-toast";

export function useCopy(): (text: string) => void {
  const { t } = useTranslation();
  const attempt = useAttempt();
  return (text) =>
    attempt(async () => {
      await Clipboard.setStringAsync(text);
      showToast(t("common.copied"));
    });
}
