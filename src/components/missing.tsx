import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { SafeArea } from "./screen";

/** For a link to a screen or a record that does not exist. */
export function Missing() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <SafeArea>
      <EmptyState icon="compass" title={t("common.missing.title")} help={t("common.missing.help")}>
        <Button label={t("common.missing.action")} onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </SafeArea>
  );
}
