import * as Clipboard from "expo-clipboard";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/button";
import { CodeBlock } from "~/components/code-block";
import { FormText } from "~/components/form-text";
import { IconButton } from "~/components/icon-button";
import { TextField } from "~/components/text-field";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { showToast } from "~/hooks/use-toast";
import { useValidationText } from "~/hooks/use-validation-text";
import type { ImportFormValues } from "~/keychain/forms";
import { conversionCommand, keyProblem } from "~/keychain/key-problem";
import { cleanKeyText, readKeyFile } from "~/keychain/key-text";
import { nameField } from "~/store/fields";

/** Takes a private key as typed or pasted text, or from a file, whose contents are never shown. */
export function KeySource() {
  const { t } = useTranslation();
  const { files } = useCore().services;
  const attempt = useAttempt();
  const validationText = useValidationText();
  const { control, setValue, setError, clearErrors, getFieldState } = useFormContext<ImportFormValues>();
  const [privateKey, fileName] = useWatch({ control, name: ["privateKey", "fileName"] });
  const problem = useFormState({ control, name: "privateKey" }).errors.privateKey?.message;
  const command = conversionCommand(problem, privateKey);
  const label = t("keychain.import.privateKey");

  const fill = (text: string, from = "") => {
    setValue("fileName", from, { shouldDirty: true });
    setValue("privateKey", text, { shouldDirty: true });
    clearErrors(["privateKey", "passphrase"]);
  };
  const take = (source: () => Promise<void>) =>
    attempt(() =>
      source().catch((error: unknown) => {
        const message = keyProblem(error)?.message;
        if (!message) throw error;
        // An earlier key must not be imported in place of the one that was refused.
        fill("");
        setError("privateKey", { message });
      }),
    );

  const paste = async () => {
    const text = await Clipboard.getStringAsync();
    if (text) fill(cleanKeyText(text));
    else showToast(t("keychain.import.emptyClipboard"), "danger");
  };
  const chooseFile = async () => {
    const [file] = await files.pick();
    if (!file) return;
    fill(await readKeyFile(file), file.name);
    if (!getFieldState("name").isDirty && nameField.safeParse(file.name).success) setValue("name", file.name);
  };

  return (
    <>
      {fileName ? (
        <TextField
          readOnly
          label={label}
          value={fileName}
          error={validationText(problem)}
          trailing={<IconButton icon="x" label={t("common.clear")} onPress={() => fill("")} />}
        />
      ) : (
        <FormText
          multiline
          control={control}
          name="privateKey"
          label={label}
          help={t("keychain.import.formats")}
          importantForAutofill="no"
        />
      )}
      {command ? <CodeBlock>{command}</CodeBlock> : null}
      <View className="flex-row flex-wrap gap-3">
        <Button kind="secondary" className="grow" label={t("common.paste")} onPress={() => take(paste)} />
        <Button kind="secondary" className="grow" label={t("keychain.import.file")} onPress={() => take(chooseFile)} />
      </View>
    </>
  );
}
