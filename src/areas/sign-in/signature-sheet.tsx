import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { Button } from "~/components/button";
import { Fact } from "~/components/fact";
import { Fields } from "~/components/fields";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import type { Answer, Question } from "~/connections/prompts";
import { NAME_LIMIT } from "~/store/fields";
import { inertText } from "~/terminal/text";
import { withoutInvisibleMarks } from "~/utils/plain-text";

function Signature({
  host,
  credential,
  purpose,
  wasRefused,
  close,
}: Question<"signature"> & SheetProps<Answer<"signature">>) {
  const { t } = useTranslation();
  const choice = (answer: Answer<"signature">) => ({
    label: t(`signIn.agent.${answer}`),
    onPress: () => close(answer),
  });
  const name = "name" in purpose ? withoutInvisibleMarks(inertText(purpose.name.slice(0, NAME_LIMIT), " ")) : "";

  return (
    <Sheet title={t("signIn.agent.title", { label: host.label })}>
      <Text variant="detail" className="px-4 pb-2">
        {formatAddress(host)}
      </Text>
      <Fields>
        <Fact name={t("keychain.methods.key")} value={credential.name} />
        <Fact name={t("signIn.agent.purpose")} value={t(`signIn.agent.purposes.${purpose.kind}`, { name })} />
        <Button {...choice("allow")} />
        <Button kind="secondary" {...choice("allowForSession")} />
        <Button kind="secondary" {...choice("refuse")} />
        {wasRefused ? <TextButton className="items-center" {...choice("refuseForSession")} /> : null}
        <Text variant="detail">{t("signIn.agent.sessionHelp")}</Text>
      </Fields>
    </Sheet>
  );
}

export const showSignature = defineSheet<Question<"signature">, Answer<"signature">>(Signature);
