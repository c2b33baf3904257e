import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Checkbox } from "~/components/checkbox";
import { Fields } from "~/components/fields";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { TextField } from "~/components/text-field";
import type { Answer, Question } from "~/connections/prompts";
import { SharingNote } from "./sharing-note";
import { SignInSheet } from "./sign-in-sheet";
import { useAnswer } from "./use-answer";

function SignInPassword({ canSave, close, ...context }: Question<"password"> & SheetProps<Answer<"password">>) {
  const { t } = useTranslation();
  const [password, setPassword] = useState("");
  // A password that the old phone had saved is saved here too, unless the user says otherwise.
  const [save, setSave] = useState(context.host.authMethod === "password" && Boolean(context.host.missingCredential));
  const { submit, error, sendEmptyButton } = useAnswer(password === "", () => close({ password, save }));

  return (
    <SignInSheet {...context} onSubmit={submit} onCancel={close}>
      <Fields>
        <TextField
          secret
          autoFocus
          label={t("hosts.fields.password")}
          error={error}
          enterKeyHint="go"
          submitBehavior="submit"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submit}
        />
        {sendEmptyButton}
        {canSave ? <Checkbox label={t("session.signIn.savePassword")} value={save} onChange={setSave} /> : null}
        {canSave && save ? <SharingNote hostId={context.host.id} type="password" /> : null}
      </Fields>
    </SignInSheet>
  );
}

export const showSignInPassword = defineSheet<Question<"password">, Answer<"password">>(SignInPassword);
