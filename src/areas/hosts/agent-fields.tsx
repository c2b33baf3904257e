import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Checkbox } from "~/components/checkbox";
import { SwitchRow } from "~/components/switch";
import { Text } from "~/components/text";
import { useCredentials } from "~/hooks/use-credentials";
import type { HostForm } from "./use-host-form";

/** These fields turn agent forwarding on for a host, and choose the keys that it may ask for. */
export function AgentFields({ form }: { form: HostForm }) {
  const { t } = useTranslation();
  const keys = useCredentials("privateKey");
  const { value: chosenIds, onChange } = useController({ control: form.control, name: "forwardedKeyIds" }).field;
  const choose = (isChosen: (id: string) => boolean) => onChange(keys.map(({ id }) => id).filter(isChosen));
  const turnOn = () => choose((id) => keys.length === 1 || id === form.getValues("credentialId"));

  return (
    <>
      <SwitchRow
        title={t("signIn.agent.forward")}
        detail={t("signIn.agent.forwardHelp")}
        value={chosenIds !== null}
        onChange={(isOn) => (isOn ? turnOn() : onChange(null))}
      />
      {chosenIds ? (
        <View role="group" aria-label={t("signIn.agent.keys")} className="px-4">
          {keys.map(({ id, name }) => (
            <Checkbox
              key={id}
              label={name}
              value={chosenIds.includes(id)}
              onChange={(isChosen) => choose((other) => (other === id ? isChosen : chosenIds.includes(other)))}
            />
          ))}
          {keys.some(({ id }) => chosenIds.includes(id)) ? null : (
            <Text variant="detail" tone="waiting">
              {t(keys.length > 0 ? "signIn.agent.noneChosen" : "signIn.agent.noKeys")}
            </Text>
          )}
        </View>
      ) : null}
    </>
  );
}
