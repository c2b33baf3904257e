import { useTranslation } from "react-i18next";
import { Button } from "~/components/button";
import { Text } from "~/components/text";
import { useCore } from "~/hooks/use-core";
import { LockFrame } from "./lock-frame";
import { useLockAction } from "./use-lock-action";

export function MissingKeyStep() {
  const { t } = useTranslation();
  const { lock } = useCore();
  const proceed = useLockAction(() => lock.continueWithoutKey({ prompt: t("lock.prompts.turnOff") }));

  return (
    <LockFrame title={t("lock.missing.title")} help={t("lock.missing.help")} error={proceed.error}>
      <Text className="text-center">{t("lock.missing.next")}</Text>
      <Button label={t("lock.missing.confirm")} busy={proceed.busy} onPress={proceed.run} />
    </LockFrame>
  );
}
