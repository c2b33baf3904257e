import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { RootBanner } from "~/areas/sudo/root-banner";
import { TransfersButton } from "~/areas/transfers/transfers-button";
import { Banner } from "~/components/banner";
import { Button } from "~/components/button";
import { ConnectionBanner } from "~/components/connection-banner";
import { EmptyState } from "~/components/empty-state";
import { Header } from "~/components/header";
import { IconButton } from "~/components/icon-button";
import { ProductionStrip } from "~/components/production";
import { ProgressBar } from "~/components/progress-bar";
import { SafeArea } from "~/components/screen";
import { useScreenHost } from "~/components/sheets/registry";
import { Spinner } from "~/components/spinner";
import { TextButton } from "~/components/text-button";
import { useCore } from "~/hooks/use-core";
import { useErrorText } from "~/hooks/use-error-text";
import { useFormat } from "~/hooks/use-format";
import { useGoBack } from "~/hooks/use-go-back";
import { baseName, displayPath } from "~/ssh/remote-path";
import { MOST_PICTURE_BYTES } from "~/viewer/limits";
import type { Viewer } from "~/viewer/viewer";
import { Picture } from "./picture";
import { TextView } from "./text-view";
import { useViewerActions } from "./use-viewer-actions";

export function ViewerScreen({ viewer }: { viewer: Viewer }) {
  const { t } = useTranslation();
  const { viewers } = useCore();
  const { retry, download } = useViewerActions(viewer);
  const { subject } = viewer;
  const { host } = subject.access.connection;

  useScreenHost(host.id);
  useEffect(() => () => viewers.close(viewer), [viewers, viewer]);

  return (
    <SafeArea>
      <Header
        title={"path" in subject ? displayPath(baseName(subject.path)) : subject.title}
        subtitle={subject.access.connection.title}
        actions={
          <>
            <TransfersButton />
            {download ? <IconButton icon="download" label={t("files.download")} onPress={download} /> : null}
          </>
        }
      />
      <ProductionStrip hostIds={[host.id]} />
      {subject.access.isRoot ? <RootBanner /> : null}
      <ConnectionBanner connection={subject.access.connection} onReconnect={retry} />
      <Body viewer={viewer} />
    </SafeArea>
  );
}

function Body({ viewer }: { viewer: Viewer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const goBack = useGoBack();
  const { shown, failure, progress } = useStore(viewer.state);
  const { remedyFor, download } = useViewerActions(viewer);

  const notShown = (reason: "binary" | "largePicture" | "badPicture") => (
    <EmptyState
      icon={reason === "binary" ? "file" : "image"}
      title={t(`viewer.${reason}.title`)}
      help={t(`viewer.${reason}.help`, { limit: format.bytes(MOST_PICTURE_BYTES) })}
    >
      {download ? <Button label={t("viewer.openElsewhere")} onPress={download} /> : null}
      {reason === "binary" ? (
        <Button kind="secondary" label={t("viewer.showAsText")} onPress={() => viewer.showAsText()} />
      ) : null}
    </EmptyState>
  );

  switch (shown?.kind) {
    case "text":
      return (
        <>
          {failure ? (
            <Banner text={errorText(failure.error)}>
              <TextButton {...remedyFor(failure.error)} />
            </Banner>
          ) : null}
          <TextView viewer={viewer} window={shown.window} />
        </>
      );
    case "picture":
      return <Picture uri={shown.uri} fallback={notShown("badPicture")} />;
    case "binary":
    case "largePicture":
      return notShown(shown.kind);
    case undefined:
      return failure ? (
        <EmptyState failed title={errorText(failure.error)} help={t("editor.failed.open")}>
          <Button {...remedyFor(failure.error)} />
        </EmptyState>
      ) : (
        <EmptyState figure={<Spinner />} title={t(progress === undefined ? "editor.opening" : "viewer.unpacking")}>
          {progress === undefined ? null : <ProgressBar label={t("viewer.unpacking")} fraction={progress} />}
          <Button kind="secondary" label={t("common.cancel")} onPress={goBack} />
        </EmptyState>
      );
  }
}
