import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "~/components/banner";
import { Fields } from "~/components/fields";
import { FormText } from "~/components/form-text";
import { ScrollScreen } from "~/components/screen";
import { useDiscardGuard } from "~/components/sheets/use-discard-guard";
import { SubmitButton } from "~/components/submit-button";
import { Text } from "~/components/text";
import { useCore } from "~/hooks/use-core";
import { showToast } from "~/hooks/use-toast";
import { newPassphraseSchema } from "~/lock/recovery";
import { useLockAction, useWithProof } from "./use-lock-action";

/** Takes a new recovery passphrase: to turn App lock on with, or in place of the present one. */
export function PassphraseEditor() {
  const { t } = useTranslation();
  const { lock } = useCore();
  const withProof = useWithProof();
  const [purpose] = useState<"turnOn" | "change">(lock.state.getState().phase === "off" ? "turnOn" : "change");
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { passphrase: "", repeated: "" },
    resolver: zodResolver(newPassphraseSchema),
  });
  const leave = useDiscardGuard(useFormState({ control }).isDirty);
  const prompt = t(`lock.prompts.${purpose}`);

  const save = useLockAction(
    handleSubmit(async ({ passphrase }) => {
      if (purpose === "turnOn") await lock.turnOn(passphrase, { prompt });
      else if (!(await withProof(prompt, (proof) => lock.changePassphrase(passphrase, proof)))) return;
      showToast(t(`lock.editor.done.${purpose}`));
      leave();
    }),
  );

  return (
    <ScrollScreen
      title={t("lock.title")}
      actions={
        <SubmitButton
          label={t(purpose === "turnOn" ? "lock.editor.turnOn" : "common.save")}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      {save.error ? <Banner text={save.error} /> : null}
      <Fields>
        <Text tone="muted">{t("lock.editor.why")}</Text>
        <Text>{t("lock.editor.keep")}</Text>
        <FormText
          secret
          control={control}
          name="passphrase"
          label={t("lock.editor.passphrase")}
          help={t("lock.editor.rule")}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("repeated")}
        />
        <FormText
          secret
          control={control}
          name="repeated"
          label={t("lock.editor.repeat")}
          enterKeyHint="done"
          onSubmitEditing={save.run}
        />
      </Fields>
    </ScrollScreen>
  );
}
