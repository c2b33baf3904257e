import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/icon-button";
import { showActions } from "~/components/sheets/choices";
import type { FileBrowser } from "~/files/file-browser";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useRecord } from "~/hooks/use-stored";
import { baseName, displayPath, parentPath } from "~/ssh/remote-path";
import { Breadcrumb } from "./breadcrumb";
import { showPlaces } from "./places-sheet";
import { useFolderActions } from "./use-folder-actions";
import type { FolderListing } from "./use-listing";

interface PathBarProps {
  browser: FileBrowser;
  listing: FolderListing;
  filtering: boolean;
}

export function PathBar({ browser, listing, filtering }: PathBarProps) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { goTo, menu } = useFolderActions(browser, listing);
  const { location } = listing;
  const { hostId } = browser.places;
  const bookmarks = useRecord(useCore().store.hostFolders, hostId)?.bookmarks;

  async function choosePlace(): Promise<void> {
    const folder = await showPlaces({ hostId, current: location });
    if (folder) browser.open(folder);
  }

  return (
    <>
      <IconButton
        icon="corner-left-up"
        label={t("files.up")}
        disabled={!location || location === "/"}
        onPress={() => location && browser.open(parentPath(location))}
      />
      <View className="flex-1">
        {location ? (
          <Breadcrumb
            path={location}
            onPress={(folder) => (folder === location ? attempt(goTo) : browser.open(folder))}
          />
        ) : null}
      </View>
      <IconButton
        icon="bookmark"
        tone={location && bookmarks?.includes(location) ? "accent" : "ink"}
        label={t("files.places.title")}
        onPress={() => attempt(choosePlace)}
      />
      <IconButton
        icon="search"
        tone={filtering ? "accent" : "ink"}
        label={t(filtering ? "files.closeFilter" : "common.filter")}
        onPress={() => browser.set({ filter: filtering ? undefined : "" })}
      />
      <IconButton
        icon="more-horizontal"
        label={t("files.menu")}
        onPress={() => attempt(() => showActions(displayPath(baseName(location ?? "~")), menu()))}
      />
    </>
  );
}
