import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAddCredential } from "~/areas/keychain/use-credential-pages";
import { Checkbox } from "~/components/checkbox";
import { Fields } from "~/components/fields";
import { Row } from "~/components/row";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import { useCore } from "~/hooks/use-core";
import { useCredentials, useCredentialType } from "~/hooks/use-credentials";
import { showToast } from "~/hooks/use-toast";
import type { Answer, Question } from "~/connections/prompts";
import { SharingNote } from "./sharing-note";
import { SignInSheet } from "./sign-in-sheet";

function SignInKey({ passwordAllowed, close, ...context }: Question<"key"> & SheetProps<Answer<"key">>) {
  const { t } = useTranslation();
  const { hostBook, store } = useCore();
  const router = useRouter();
  const typeOf = useCredentialType();
  const keys = useCredentials("privateKey");
  const [save, setSave] = useState(true);

  // Adding a key takes longer than a server waits, so it calls this connection off. It ends on the key's page, since
  // the server may not have the public half yet.
  const add = useAddCredential(({ id, name }) => {
    router.navigate(`/keychain/${id}`);
    // A key that no server has accepted yet never takes the place of a saved credential.
    if (!save || store.credentials.get(context.host.credentialId)) return;
    hostBook.linkKey(context.host.id, id);
    showToast(t("keychain.linked", { name, label: context.host.label }));
  });

  return (
    <SignInSheet {...context} onCancel={close}>
      <Fields>
        <Text tone="muted">{t(keys.length > 0 ? "session.signIn.chooseKey" : "session.signIn.noKeys")}</Text>
        {keys.length > 0 ? <Checkbox label={t("session.signIn.saveKey")} value={save} onChange={setSave} /> : null}
        {save ? <SharingNote hostId={context.host.id} type="privateKey" /> : null}
      </Fields>
      {keys.map((key) => (
        <Row
          key={key.id}
          icon="key"
          title={key.name}
          detail={typeOf(key)}
          onPress={() => close({ credentialId: key.id, save })}
        />
      ))}
      {add.keys.map(({ icon, label, run }) => (
        <Row
          key={label}
          role="link"
          icon={icon}
          title={label}
          onPress={() => {
            close();
            run();
          }}
        />
      ))}
      {passwordAllowed ? (
        <Row icon="lock" title={t("session.signIn.usePassword")} onPress={() => close("usePassword")} />
      ) : null}
    </SignInSheet>
  );
}

export const showSignInKey = defineSheet<Question<"key">, Answer<"key">>(SignInKey);
