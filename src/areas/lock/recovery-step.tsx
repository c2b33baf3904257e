import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/button";
import { Checkbox } from "~/components/checkbox";
import { TextButton } from "~/components/text-button";
import { TextField } from "~/components/text-field";
import { useCore } from "~/hooks/use-core";
import { useLockState } from "~/hooks/use-lock";
import { showToast } from "~/hooks/use-toast";
import { LockFrame } from "./lock-frame";
import { useLockAction } from "./use-lock-action";

export function RecoveryStep({ onBiometrics, onForgotten }: { onBiometrics: () => void; onForgotten: () => void }) {
  const { t } = useTranslation();
  const { lock } = useCore();
  const fault = useLockState((state) => state.fault);
  const changed = fault === "changed";
  const [passphrase, setPassphrase] = useState("");
  const [renew, setRenew] = useState(true);

  const recover = useLockAction(async () => {
    await lock.unlock({ passphrase });
    if (!changed || !renew) return;
    await lock.renewBiometrics({ prompt: t("lock.prompts.renew") }).catch(() => showToast(t("lock.stale"), "danger"));
  });

  return (
    <LockFrame
      title={t("lock.locked")}
      help={t(`lock.recovery.${changed ? "changed" : fault ? "unavailable" : "help"}`)}
    >
      <TextField
        secret
        autoFocus={!fault}
        label={t("lock.passphrase")}
        value={passphrase}
        error={recover.error}
        enterKeyHint="go"
        submitBehavior="submit"
        onChangeText={setPassphrase}
        onSubmitEditing={recover.run}
      />
      {changed ? <Checkbox label={t("lock.recovery.renew")} value={renew} onChange={setRenew} /> : null}
      <Button label={t("lock.unlock")} busy={recover.busy} onPress={recover.run} />
      {changed ? null : <Button kind="secondary" label={t("lock.recovery.biometrics")} onPress={onBiometrics} />}
      <TextButton label={t("lock.recovery.forgotten")} className="items-center" onPress={onForgotten} />
    </LockFrame>
  );
}
