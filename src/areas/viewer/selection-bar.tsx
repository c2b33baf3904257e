import { useTranslation } from "react-i18next";
import { Share, View } from "react-native";
import { IconButton } from "~/components/icon-button";
import { Text } from "~/components/text";
import { useAttempt } from "~/hooks/use-attempt";
import { useCopy } from "~/hooks/use-copy";
import { useFormat } from "~/hooks/use-format";
import { showToast } from "~/hooks/use-toast";
import { MOST_SELECTED_BYTES } from "~/viewer/limits";
import type { Viewer } from "~/viewer/viewer";

export function SelectionBar({ viewer }: { viewer: Viewer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const copy = useCopy();

  const sendTo = (receiver: (text: string) => unknown) =>
    attempt(async () => {
      const text = await viewer.selectedText();
      const limit = format.bytes(MOST_SELECTED_BYTES);
      if (text === undefined) return showToast(t("viewer.select.tooMuch", { limit }), "danger");
      await receiver(text);
      viewer.select();
    });

  return (
    <View className="flex-row items-center">
      <IconButton icon="x" label={t("files.select.end")} onPress={() => viewer.select()} />
      <Text aria-live="polite" variant="detail" className="flex-1 px-1">
        {t("viewer.select.help")}
      </Text>
      <IconButton icon="copy" label={t("common.copy")} onPress={() => sendTo(copy)} />
      <IconButton
        icon="share-2"
        label={t("common.share")}
        onPress={() => sendTo((message) => Share.share({ message }))}
      />
    </View>
  );
}
