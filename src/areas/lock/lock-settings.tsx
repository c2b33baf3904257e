import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner } from "~/components/banner";
import { Fields } from "~/components/fields";
import { LinkRow } from "~/components/link-row";
import { ScrollScreen } from "~/components/screen";
import { SwitchRow } from "~/components/switch";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import { useCore } from "~/hooks/use-core";
import { useLockAction, useWithProof } from "./use-lock-action";

export function LockSettings() {
  const { t } = useTranslation();
  const router = useRouter();
  const { lock } = useCore();
  const { phase, fault, recoverable } = useStore(lock.state);
  const on = phase !== "off";
  const withProof = useWithProof();

  const renew = useLockAction(() => lock.renewBiometrics({ prompt: t("lock.prompts.renew") }));
  const toggle = useLockAction(async () => {
    if (on) return withProof(t("lock.prompts.turnOff"), (proof) => lock.turnOff(proof));
    await lock.requireBiometrics();
    router.navigate("/settings/passphrase");
  });

  return (
    <ScrollScreen title={t("lock.title")}>
      <SwitchRow icon="lock" title={t("lock.title")} detail={t("lock.help")} value={on} onChange={toggle.run} />
      {toggle.error ? <Banner text={t(on ? "lock.stillOn" : "lock.stillOff")} detail={toggle.error} /> : null}
      {on && fault ? (
        <Banner tone="waiting" text={t("lock.stale")} detail={renew.error ?? t(`lock.errors.${fault}`)}>
          <TextButton label={t("lock.renew")} onPress={renew.run} />
        </Banner>
      ) : null}
      {on && !recoverable ? <Banner tone="waiting" text={t("lock.errors.noPassphrase")} /> : null}
      {on ? <LinkRow href="/settings/passphrase" icon="life-buoy" title={t("lock.prompts.change")} /> : null}
      <Fields>
        <Text variant="detail">{t("lock.explanation")}</Text>
      </Fields>
    </ScrollScreen>
  );
}
