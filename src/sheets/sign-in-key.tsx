import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Checkbox } from "~/components/checkbox";
import { Fields } from "~/components/fields";
import { LinkRow } from "~/components/link-row";
import { Row } from "~/components/row";
import { SignInSheet } from "~/components/session/sign-in-sheet";
import { Text } from "~/components/text";
import { useCore } from "~/hooks/use-core";
import { useRecords } from "~/hooks/use-stored";
import type { Answer, Question } from "~/session/prompts";
import { defineSheet, type SheetProps } from "./registry";

function SignInKey({ passwordAllowed, close, ...context }: Question<"key"> & SheetProps<Answer<"key">>) {
  const { t } = useTranslation();
  const keys = useRecords(useCore().store.credentials).filter((credential) => credential.type === "privateKey");
  const [save, setSave] = useState(true);

  return (
    <SignInSheet {...context} onCancel={close}>
      <Fields>
        <Text tone="muted">{t(keys.length > 0 ? "session.signIn.chooseKey" : "session.signIn.noKeys")}</Text>
        {keys.length > 0 ? <Checkbox label={t("session.signIn.saveKey")} value={save} onChange={setSave} /> : null}
      </Fields>
      {keys.map(({ id, name, fingerprint }) => (
        <Row key={id} icon="key" title={name} detail={fingerprint} onPress={() => close({ credentialId: id, save })} />
      ))}
      <LinkRow
        href={`/hosts/${context.host.id}`}
        icon="plus"
        title={t("session.signIn.addKey")}
        onPress={() => close()}
      />
      {passwordAllowed ? (
        <Row icon="lock" title={t("session.signIn.usePassword")} onPress={() => close("usePassword")} />
      ) : null}
    </SignInSheet>
  );
}

export const showSignInKey = defineSheet<Question<"key">, Answer<"key">>(SignInKey);
