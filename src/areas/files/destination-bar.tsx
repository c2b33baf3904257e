import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { showExistingFiles } from "~/areas/transfers/existing-files-sheet";
import { Button } from "~/components/button";
import { IconButton } from "~/components/icon-button";
import { Row } from "~/components/row";
import type { FileBrowser, PendingRelocation } from "~/files/file-browser";
import { isWithin } from "~/files/relocate/plan";
import { useErrorText } from "~/hooks/use-error-text";
import { showToast } from "~/hooks/use-toast";
import { parentPath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import { batchIcons, pathsText } from "./batch-looks";

interface DestinationBarProps {
  browser: FileBrowser;
  pending: PendingRelocation;
  location: RemotePath | undefined;
}

/** This bar holds the entries that are to be moved or copied, while the user browses to their destination. */
export function DestinationBar({ browser, pending, location }: DestinationBarProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { kind } = pending;
  const paths = pending.entries.map(({ path }) => path);
  const isInsideSource = location !== undefined && paths.some((path) => isWithin(path, location));
  const isAlreadyHere = kind === "move" && parentPath(paths[0]!) === location;

  const sending = useMutation({
    onError: (error) => showToast(errorText(error), "danger"),
    async mutationFn(destination: RemotePath) {
      const aboutHostIds = [browser.access.connection.host.id];
      const arrived = await browser.relocate(pending, destination, (folder, taken) =>
        showExistingFiles({ folder, taken, help: t("files.destination.existingHelp"), aboutHostIds }),
      );
      if (arrived.length > 0) showToast(t(`files.${kind}.done`, { what: pathsText(t, arrived) }));
    },
  });

  return (
    <View className="flex-row flex-wrap items-center border-t-2 border-ink">
      <View className="shrink grow-[9] basis-80">
        <Row
          icon={batchIcons[kind]}
          iconTone="accent"
          title={t(`files.${kind}.title`, { what: pathsText(t, paths) })}
          detail={t(isInsideSource ? "errors.intoItself" : "files.destination.help")}
          control={
            <IconButton icon="x" label={t("common.cancel")} onPress={() => browser.set({ pending: undefined })} />
          }
        />
      </View>
      <Button
        className="mx-4 my-2 shrink grow"
        label={t(`files.${kind}.here`)}
        disabled={!location || isInsideSource || isAlreadyHere}
        busy={sending.isPending}
        onPress={() => location && sending.mutate(location)}
      />
    </View>
  );
}
