import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { showExistingFiles } from "~/areas/transfers/existing-files-sheet";
import { Button } from "~/components/button";
import { IconButton } from "~/components/icon-button";
import { Row } from "~/components/row";
import type { RelocationKind } from "~/files/batches";
import type { FileBrowser } from "~/files/file-browser";
import type { ListedEntry } from "~/files/listing";
import { useErrorText } from "~/hooks/use-error-text";
import { showToast } from "~/hooks/use-toast";
import { isWithin, parentPath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import { pathsText } from "./paths-text";

interface DestinationBarProps {
  browser: FileBrowser;
  entries: readonly ListedEntry[];
  location: RemotePath | undefined;
}

/** This bar holds the entries that are to be moved or copied, while the user browses to their destination. */
export function DestinationBar({ browser, entries, location }: DestinationBarProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const paths = entries.map(({ path }) => path);
  const isInsideSource = location !== undefined && paths.some((path) => isWithin(path, location));
  const isAlreadyHere = parentPath(paths[0]!) === location;

  const sending = useMutation({
    onError: (error) => showToast(errorText(error), "danger"),
    async mutationFn({ kind, destination }: { kind: RelocationKind; destination: RemotePath }) {
      const aboutHostIds = [browser.access.connection.host.id];
      const arrived = await browser.relocate({ kind, entries }, destination, (folder, taken) =>
        showExistingFiles({ folder, taken, help: t("files.destination.existingHelp"), aboutHostIds }),
      );
      if (arrived.length > 0) showToast(t(`files.${kind}.done`, { what: pathsText(t, arrived) }));
    },
  });

  return (
    <View className="flex-row flex-wrap items-center border-t-2 border-ink">
      <View className="shrink grow basis-80">
        <Row
          icon="corner-up-right"
          iconTone="accent"
          title={pathsText(t, paths)}
          detail={t(isInsideSource ? "errors.intoItself" : "files.destination.help")}
          control={
            <IconButton icon="x" label={t("common.cancel")} onPress={() => browser.set({ pending: undefined })} />
          }
        />
      </View>
      <View className="shrink grow basis-80 flex-row gap-3 px-4 py-2">
        {(["copy", "move"] as const).map((kind) => (
          <Button
            key={kind}
            kind={kind === "move" ? "primary" : "secondary"}
            className="shrink grow"
            label={t(`files.${kind}.here`)}
            disabled={!location || isInsideSource || sending.isPending || (kind === "move" && isAlreadyHere)}
            busy={sending.isPending && sending.variables.kind === kind}
            onPress={() => location && sending.mutate({ kind, destination: location })}
          />
        ))}
      </View>
    </View>
  );
}
