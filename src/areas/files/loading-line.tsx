import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "~/components/banner";
import { Spinner } from "~/components/spinner";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import type { FolderListing } from "./use-listing";

/** A smaller folder is read again so quickly that the line would only flicker. */
const LARGE_FOLDER = 2000;

/** Says that a listing is not whole, or not fresh. It sits below the rows, so that they do not move when it goes. */
export function LoadingLine({ listing: { entries, complete, loading, refresh, stop } }: { listing: FolderListing }) {
  const { t } = useTranslation();
  const soFar = t("files.loading.soFar", { count: entries.length });
  if (complete && (!loading || entries.length < LARGE_FOLDER)) return null;

  return loading ? (
    <View className="flex-row items-center gap-3 bg-wash px-4">
      <Spinner />
      <Text variant="detail" className="flex-1">
        {complete ? t("files.loading.title") : soFar}
      </Text>
      <TextButton label={t("files.loading.stop")} onPress={stop} />
    </View>
  ) : (
    <Banner tone="waiting" icon="pause-circle" text={t("files.loading.stopped")} detail={soFar}>
      <TextButton label={t("common.retry")} onPress={() => void refresh()} />
    </Banner>
  );
}
