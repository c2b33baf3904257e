import { useQuery } from "@tanstack/react-query";
import { useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "~/components/button";
import { EmptyState } from "~/components/empty-state";
import { IconButton } from "~/components/icon-button";
import { LongList } from "~/components/long-list";
import { Row } from "~/components/row";
import { Spinner } from "~/components/spinner";
import { Text } from "~/components/text";
import { hasCode } from "~/errors/app-error";
import { useBackHandler } from "~/hooks/use-back-handler";
import { useCore } from "~/hooks/use-core";
import { useErrorText } from "~/hooks/use-error-text";
import { useFormat } from "~/hooks/use-format";
import type { Session } from "~/session/session";
import { baseName, displayPath, parentPath, toRemotePath } from "~/ssh/remote-path";
import { measureFolder, type SizedEntry } from "~/status/largest";
import type { StatusMonitor } from "~/status/monitor";
import { hungMountPaths } from "~/status/sampler";
import { SudoBanner } from "./sudo";
import { UsageBar } from "./usage-bar";

interface LargestEntriesProps {
  session: Session;
  monitor: StatusMonitor;
  mount: string;
  onClose: () => void;
}

/** Shows what takes the space on a file system, folder by folder. */
export function LargestEntries({ session, monitor, mount, onClose }: LargestEntriesProps) {
  const { t } = useTranslation();
  const { files, workspace } = useCore();
  const { bytes } = useFormat();
  const errorText = useErrorText();
  const top = toRemotePath(mount);
  const [folder, setFolder] = useState(top);
  const usesSudo = useStore(monitor.state, (state) => state.usesSudo);
  const isRoot = useStore(monitor.state, ({ sample }) => sample?.isRoot ?? usesSudo);

  // Going back up shows the sizes at once, but a later visit measures again: the user may have deleted something.
  const visit = useId();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["largest", visit, folder, usesSudo],
    staleTime: Infinity,
    queryFn: ({ signal }) => {
      const sudo = usesSudo ? monitor.sudo : undefined;
      const { connection } = monitor;
      return measureFolder(connection, folder, { hungMounts: hungMountPaths(connection), sudo, signal });
    },
  });

  const goBack = () => (folder === top ? onClose() : setFolder(parentPath(folder)));
  useBackHandler(true, goBack);
  const openInFiles = (entry?: SizedEntry) => {
    const browser = files.of(session);
    const name = entry && baseName(entry.path);
    browser.open(folder, name && displayPath(name).split("\ufffd")[0]);
    if (name) browser.reveal(name);
    workspace.show(session, "files");
  };

  const renderBody = () => {
    if (isFetching) {
      return (
        <EmptyState
          figure={<Spinner />}
          title={t("status.largest.measuring")}
          help={t("status.largest.measuringHelp")}
        />
      );
    }
    if (error || !data) {
      return (
        <EmptyState failed title={t("status.largest.failed")} help={errorText(error)}>
          <Button label={t("common.retry")} onPress={() => void refetch()} />
        </EmptyState>
      );
    }
    if (data.entries.length === 0) return <EmptyState icon="folder" title={t("status.largest.empty")} />;
    return (
      <LongList
        key={folder}
        items={data.entries}
        renderItem={({ item }) => (
          <Row
            icon={item.isFolder ? "folder" : "file"}
            title={displayPath(baseName(item.path))}
            tag={
              <Text variant="detail" className="ml-auto">
                {bytes(item.bytes)}
              </Text>
            }
            onPress={() => (item.isFolder ? setFolder(item.path) : openInFiles(item))}
          >
            <View className="pt-1">
              <UsageBar share={item.bytes / data.bytes} tone="ink" />
            </View>
          </Row>
        )}
      />
    );
  };

  return (
    <>
      <View className="min-h-14 flex-row items-center border-b border-line px-1">
        <IconButton icon="arrow-left" label={t("status.largest.back")} onPress={goBack} />
        <View className="flex-1 p-1">
          <Text role="heading" aria-level={2} variant="label" numberOfLines={1} ellipsizeMode="head">
            {displayPath(folder)}
          </Text>
          {data ? <Text variant="detail">{t("status.largest.total", { size: bytes(data.bytes) })}</Text> : null}
        </View>
        <IconButton
          compact
          icon="refresh-cw"
          label={t("status.largest.again")}
          disabled={isFetching}
          onPress={() => void refetch()}
        />
        <IconButton compact icon="folder" label={t("status.largest.openInFiles")} onPress={() => openInFiles()} />
      </View>
      {data?.isPartial || hasCode(error, "permissionDenied") ? (
        <SudoBanner monitor={monitor} text={t("status.largest.partial")} isRoot={isRoot} />
      ) : null}
      {renderBody()}
    </>
  );
}
