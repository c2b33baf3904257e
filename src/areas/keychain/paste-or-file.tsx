import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/button";
import { AppError } from "~/errors/app-error";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { showToast } from "~/hooks/use-toast";
import { KEY_SIZE_LIMIT } from "~/keychain/key-text";
import { readPickedFile } from "~/services/picked-file";

/** These buttons take a certificate or a public key from the clipboard, or from a file. */
export function PasteOrFile({ onText }: { onText: (text: string) => void }) {
  const { t } = useTranslation();
  const { files } = useCore().services;
  const attempt = useAttempt();

  const paste = async () => {
    const text = await Clipboard.getStringAsync();
    if (text) onText(text);
    else showToast(t("keychain.import.emptyClipboard"), "danger");
  };
  const chooseFile = async () => {
    const [file] = await files.pick();
    if (!file) return;
    const bytes = await readPickedFile(file, KEY_SIZE_LIMIT);
    if (!bytes) throw new AppError("tooLarge");
    onText(new TextDecoder().decode(bytes));
  };

  return (
    <View className="flex-row flex-wrap gap-3">
      <Button kind="secondary" className="grow" label={t("common.paste")} onPress={() => attempt(paste)} />
      <Button kind="secondary" className="grow" label={t("keychain.import.file")} onPress={() => attempt(chooseFile)} />
    </View>
  );
}
