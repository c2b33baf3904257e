import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "~/components/button";
import { TextButton } from "~/components/text-button";
import { useCore } from "~/hooks/use-core";
import { EraseStep } from "./erase-step";
import { LockFrame } from "./lock-frame";
import { MissingKeyStep } from "./missing-key-step";
import { RecoveryStep } from "./recovery-step";
import { useLockAction } from "./use-lock-action";

export function LockScreen() {
  const { t } = useTranslation();
  const { lock, sessions } = useCore();
  const { phase, fault, recoverable } = useStore(lock.state);
  const connected = useStore(sessions.state, ({ live }) => live.length > 0);
  const [step, setStep] = useState<"biometrics" | "recovery" | "erase">("biometrics");
  const unlock = useLockAction(() => lock.unlock({ prompt: t("lock.prompts.unlock") }));

  // Only once: on some devices the prompt itself sends the app to the background and back.
  const ask = useEffectEvent(unlock.run);
  useEffect(() => ask(), []);

  function retry() {
    setStep("biometrics");
    unlock.run();
  }

  if (step === "erase") return <EraseStep onCancel={() => setStep("recovery")} />;
  if (fault && !recoverable && phase === "sealed") return <MissingKeyStep />;
  if (fault || step === "recovery") return <RecoveryStep onBiometrics={retry} onForgotten={() => setStep("erase")} />;

  return (
    <LockFrame title={t("lock.locked")} help={connected ? t("lock.sessionsKept") : undefined} error={unlock.error}>
      <Button label={t("lock.unlock")} busy={unlock.busy} onPress={unlock.run} />
      <TextButton label={t("lock.recovery.use")} className="items-center" onPress={() => setStep("recovery")} />
    </LockFrame>
  );
}
