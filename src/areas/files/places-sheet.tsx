import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Checkbox } from "~/components/checkbox";
import { Divider } from "~/components/divider";
import type { IconName } from "~/components/icon";
import { IconButton } from "~/components/icon-button";
import { Row } from "~/components/row";
import { SectionTitle } from "~/components/section-title";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import { HOME } from "~/files/file-browser";
import { Places } from "~/files/places";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useRecord } from "~/hooks/use-stored";
import { baseName, displayPath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";

interface PlacesProps {
  hostId: string;
  /** This folder is on screen. */
  current: RemotePath | undefined;
}

function PlacesSheet({ hostId, current, close }: PlacesProps & SheetProps<RemotePath>) {
  const { t } = useTranslation();
  const { store } = useCore();
  const attempt = useAttempt();
  const places = new Places(store, hostId);
  const { start, bookmarks = [], recent = [] } = useRecord(store.hostFolders, hostId) ?? {};
  const otherRecent = recent.filter((folder) => ![current, start, ...bookmarks].includes(folder));

  const folderRow = (folder: RemotePath, icon: IconName, remove?: () => void): ReactNode => (
    <Row
      key={folder}
      icon={icon}
      title={displayPath(baseName(folder))}
      detail={displayPath(folder)}
      aria-label={displayPath(folder)}
      onPress={() => close(folder)}
      control={
        remove ? (
          <IconButton
            icon="x"
            tone="muted"
            label={t("files.places.remove", { name: displayPath(folder) })}
            onPress={() => attempt(remove)}
          />
        ) : null
      }
    />
  );

  return (
    <Sheet title={t("files.places.title")}>
      <Row icon="home" title={t("files.places.home")} onPress={() => close(HOME)} />
      {start ? <SectionTitle>{t("files.places.start")}</SectionTitle> : null}
      {start ? folderRow(start, "flag", () => places.setStart(undefined)) : null}
      {bookmarks.length > 0 ? <SectionTitle>{t("files.places.bookmarks")}</SectionTitle> : null}
      {bookmarks.map((folder) => folderRow(folder, "bookmark", () => places.setBookmarked(folder, false)))}
      {otherRecent.length > 0 ? (
        <View className="flex-row flex-wrap items-baseline justify-between pr-4">
          <SectionTitle>{t("files.places.recent")}</SectionTitle>
          <TextButton label={t("common.clear")} onPress={() => attempt(() => places.clearRecent())} />
        </View>
      ) : null}
      {otherRecent.map((folder) => folderRow(folder, "clock"))}
      {/* These come last, so that they stay under the thumb while the sheet grows upwards. */}
      {current ? (
        <>
          <Divider />
          <View className="px-4 pt-4">
            <Text variant="detail" className="pb-1">
              {displayPath(current)}
            </Text>
            <Checkbox
              label={t("files.places.bookmarkThis")}
              value={bookmarks.includes(current)}
              onChange={(ticked) => attempt(() => places.setBookmarked(current, ticked))}
            />
            <Checkbox
              label={t("files.places.startHere")}
              value={start === current}
              onChange={(ticked) => attempt(() => places.setStart(ticked ? current : undefined))}
            />
          </View>
        </>
      ) : null}
    </Sheet>
  );
}

/** Resolves with the folder that the user chooses to open. */
export const showPlaces = defineSheet<PlacesProps, RemotePath>(PlacesSheet);
