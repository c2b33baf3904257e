import { reloadAppAsync } from "expo";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/button";
import { Checkbox } from "~/components/checkbox";
import { Text } from "~/components/text";
import { useCore } from "~/hooks/use-core";
import { LockFrame } from "./lock-frame";
import { useLockAction } from "./use-lock-action";

export function EraseStep({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  const { lock } = useCore();
  const [understood, setUnderstood] = useState(false);
  const erase = useLockAction(async () => {
    await lock.eraseEverything();
    await reloadAppAsync();
  });

  return (
    <LockFrame title={t("lock.erase.title")} help={t("lock.erase.help")} error={erase.error}>
      <Text>{t("lock.erase.lost")}</Text>
      <Text>{t("lock.erase.servers")}</Text>
      <Checkbox label={t("lock.erase.understood")} value={understood} onChange={setUnderstood} />
      <Button
        kind="danger"
        label={t("lock.erase.confirm")}
        disabled={!understood}
        busy={erase.busy}
        onPress={erase.run}
      />
      <Button kind="secondary" label={t("common.cancel")} disabled={erase.busy} onPress={onCancel} />
    </LockFrame>
  );
}
