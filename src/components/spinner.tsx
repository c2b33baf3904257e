import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import type { Tone } from "~/constants/theme";
import { usePalette } from "~/hooks/use-theme";

export function Spinner({ tone = "ink" }: { tone?: Tone }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t("common.working")} color={usePalette()[tone]} />;
}
