import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatAddress } from "~/addresses/address";
import { Button } from "~/components/button";
import { CodeBlock } from "~/components/code-block";
import { Fields } from "~/components/fields";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Spinner } from "~/components/spinner";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import type { Answer, Question } from "~/connections/prompts";
import { inertText } from "~/terminal/text";
import { LinkButtons } from "./link-buttons";

/** The sign-in closes this sheet as soon as the server goes on. */
function Approval({ host, banner, close }: Question<"approval"> & SheetProps<Answer<"approval">>) {
  const { t } = useTranslation();
  const words = inertText(banner, "\n").trim();
  return (
    <Sheet title={t("session.signIn.title", { label: host.label })}>
      <Text variant="detail" className="px-4 pb-2">
        {formatAddress(host)}
      </Text>
      <Fields>
        <CodeBlock>{words}</CodeBlock>
        <View role="status" className="flex-row items-center gap-3">
          <Spinner />
          <Text tone="muted" className="flex-1">
            {t("signIn.approval.waiting")}
          </Text>
        </View>
        <LinkButtons text={words} kind="primary" />
        <Button kind="secondary" label={t("common.cancel")} onPress={() => close()} />
        <TextButton
          className="items-center"
          label={t("signIn.approval.startAgain")}
          onPress={() => close("startAgain")}
        />
      </Fields>
    </Sheet>
  );
}

export const showApproval = defineSheet<Question<"approval">, Answer<"approval">>(Approval);
