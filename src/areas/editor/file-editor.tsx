import { useFocusEffect, useRouter } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { RootBanner } from "~/areas/sudo/root-banner";
import { Banner } from "~/components/banner";
import { IconButton } from "~/components/icon-button";
import { ProductionStrip } from "~/components/production";
import { SafeArea } from "~/components/screen";
import { useScreenHost } from "~/components/sheets/registry";
import { useDiscardGuard } from "~/components/sheets/use-discard-guard";
import type { TextFile } from "~/files/text/text-file";
import { useAttempt } from "~/hooks/use-attempt";
import { useBackHandler } from "~/hooks/use-back-handler";
import { useCore } from "~/hooks/use-core";
import { CheckBanner } from "./check-banner";
import { EditorHeader } from "./editor-header";
import { EditorSearch } from "./editor-search";
import { EditorToolbar } from "./editor-toolbar";
import { FileBanner } from "./file-banner";
import { InterruptedSaves } from "./interrupted-saves";
import { LinkBanner } from "./link-banner";
import { NotLoaded } from "./not-loaded";
import { NoDiff, ReviewBanner, ReviewToolbar } from "./review-parts";
import { useEditorActions } from "./use-editor-actions";
import { useEditorPage } from "./use-editor-page";

export function FileEditor({ file }: { file: TextFile }) {
  const { t } = useTranslation();
  const { editor, sessions, workspace } = useCore();
  const router = useRouter();
  const attempt = useAttempt();
  const draftFailed = useStore(editor.drafts.state, (drafts) => drafts.failed);
  const { access, dirty, version } = useStore(file.state);
  const { comparison } = useStore(file.review.state);
  const checkHoldsRoot = useStore(file.check.holdsRoot);
  const { discard } = useEditorActions(file);
  const { view, page, history, matches, diffSummary, takeSnapshot } = useEditorPage(file);
  const [searching, setSearching] = useState(false);
  const { connection } = access;
  const loaded = version > 0;

  useScreenHost(connection.host.id);
  useDiscardGuard(dirty || Boolean(comparison), async () => {
    if (editor.state.getState().isSetAside) return true;
    if (!comparison) return discard();
    file.review.close();
    return false;
  });
  useBackHandler(searching && !comparison, () => setSearching(false));
  useFocusEffect(useCallback(() => editor.setAside(false), [editor]));
  useEffect(() => () => editor.closeIfSaved(file), [editor, file]);

  async function goToTerminal() {
    await takeSnapshot();
    const lastUsed = workspace.state.getState().recent.find((tab) => tab.connection === connection && tab.isOpen);
    workspace.show(lastUsed ?? sessions.reach(connection.host));
    editor.setAside(true);
    router.dismissTo("/session");
  }

  function goToLine(line: number) {
    page?.focus();
    page?.post({ type: "goToLine", line });
  }

  function renderToolbar() {
    if (comparison) {
      const step = (toward: "next" | "previous") => page?.post({ type: "stepDiff", step: toward });
      return <ReviewToolbar file={file} comparison={comparison} summary={diffSummary} onStep={step} />;
    }
    if (searching)
      return <EditorSearch key={version} page={page} matches={matches} onClose={() => setSearching(false)} />;
    return (
      <>
        <EditorToolbar page={page} history={history} onSearch={() => setSearching(true)} />
        {connection.allowsShell ? (
          <IconButton icon="terminal" label={t("editor.aside.toTerminal")} onPress={() => attempt(goToTerminal)} />
        ) : null}
      </>
    );
  }

  const noDiff = comparison && !diffSummary?.places ? <NoDiff comparison={comparison} summary={diffSummary} /> : null;
  const cover = loaded ? noDiff : <NotLoaded file={file} />;

  return (
    <SafeArea>
      <EditorHeader file={file} />
      <ProductionStrip hostIds={[connection.host.id]} />
      {access.isRoot || checkHoldsRoot ? <RootBanner /> : null}
      <LinkBanner file={file} />
      <InterruptedSaves connection={connection} />
      {comparison ? <ReviewBanner file={file} comparison={comparison} /> : null}
      {loaded && !comparison ? (
        <>
          <FileBanner file={file} onGoToLine={goToLine} />
          <CheckBanner file={file} onGoToLine={goToLine} />
        </>
      ) : null}
      {draftFailed ? <Banner tone="waiting" text={t("editor.draft.notKept")} /> : null}
      <View className="flex-1">
        {/* The page starts up while the file is on its way. */}
        <View aria-hidden={Boolean(cover)} className="flex-1 border-t border-line">
          {view}
        </View>
        {cover ? <View className="absolute inset-0 bg-ground">{cover}</View> : null}
      </View>
      {loaded ? (
        <View className="flex-row items-center justify-center border-t border-line px-1">{renderToolbar()}</View>
      ) : null}
    </SafeArea>
  );
}
