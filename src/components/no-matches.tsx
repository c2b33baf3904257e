import { useTranslation } from "react-i18next";
import { Text } from "./text";

export function NoMatches() {
  const { t } = useTranslation();
  return (
    <Text tone="muted" className="p-8 text-center">
      {t("common.noMatches")}
    </Text>
  );
}
