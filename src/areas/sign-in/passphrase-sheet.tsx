import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Fields } from "~/components/fields";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { useSheetGuard } from "~/components/sheets/use-sheet-guard";
import { TextField } from "~/components/text-field";
import type { Question } from "~/connections/prompts";
import { SignInSheet } from "./sign-in-sheet";

function SignInPassphrase({ keyName, wrong, close, ...context }: Question<"passphrase"> & SheetProps<string>) {
  const { t } = useTranslation();
  const [passphrase, setPassphrase] = useState("");
  useSheetGuard(passphrase !== "");
  const submit = () => close(passphrase);

  return (
    <SignInSheet {...context} onSubmit={submit} onCancel={close}>
      <Fields>
        <TextField
          secret
          autoFocus
          label={t("session.signIn.passphraseFor", { name: keyName })}
          error={wrong ? t("errors.wrongPassphrase") : undefined}
          enterKeyHint="go"
          value={passphrase}
          onChangeText={setPassphrase}
          onSubmitEditing={submit}
        />
      </Fields>
    </SignInSheet>
  );
}

export const showSignInPassphrase = defineSheet<Question<"passphrase">, string>(SignInPassphrase);
