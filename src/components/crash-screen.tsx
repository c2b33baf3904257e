import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useCore } from "~/hooks/use-core";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { Mark } from "./mark";
import { SafeArea } from "./screen";
import { useOpenSheets } from "./sheets/registry";
import { Themed } from "./themed";

/** Takes the place of every screen when one fails to draw. It shows nothing of the error, which may quote a secret. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashes } = useCore();
  useEffect(() => crashes.report(error), [crashes, error]);
  // A sheet may be what failed, and would fail again.
  useEffect(() => useOpenSheets.getState().sheets.forEach((sheet) => sheet.remove()), []);

  return (
    <Themed className="flex-1">
      <SafeArea>
        <EmptyState figure={<Mark />} title={t("errors.internal")} help={t("about.crashed.help")}>
          <Button label={t("common.continue")} onPress={() => void retry()} />
        </EmptyState>
      </SafeArea>
    </Themed>
  );
}
