import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { RootBanner } from "~/areas/sudo/root-banner";
import { Banner } from "~/components/banner";
import { ProductionStrip } from "~/components/production";
import { SafeArea } from "~/components/screen";
import { useScreenHost } from "~/components/sheets/registry";
import { useDiscardGuard } from "~/components/sheets/use-discard-guard";
import type { TextFile } from "~/files/text/text-file";
import { useBackHandler } from "~/hooks/use-back-handler";
import { useCore } from "~/hooks/use-core";
import { EditorHeader } from "./editor-header";
import { EditorSearch } from "./editor-search";
import { EditorToolbar } from "./editor-toolbar";
import { FailureBanner } from "./failure-banner";
import { InterruptedSaves } from "./interrupted-saves";
import { LinkBanner } from "./link-banner";
import { NotLoaded } from "./not-loaded";
import { useEditorActions } from "./use-editor-actions";
import { useEditorPage } from "./use-editor-page";

export function FileEditor({ file }: { file: TextFile }) {
  const { t } = useTranslation();
  const { editor } = useCore();
  const draftFailed = useStore(editor.drafts.state, (drafts) => drafts.failed);
  const { access, dirty, version } = useStore(file.state);
  const { view, page, history, matches } = useEditorPage(file);
  const [searching, setSearching] = useState(false);
  const loaded = version > 0;

  useScreenHost(access.connection.host.id);
  useDiscardGuard(dirty, useEditorActions(file).discard);
  useBackHandler(searching, () => setSearching(false));
  useEffect(() => () => editor.closeIfSaved(file), [editor, file]);

  return (
    <SafeArea>
      <EditorHeader file={file} />
      <ProductionStrip hostIds={[access.connection.host.id]} />
      {access.isRoot ? <RootBanner /> : null}
      <LinkBanner file={file} />
      <InterruptedSaves connection={access.connection} />
      {loaded ? <FailureBanner file={file} /> : null}
      {draftFailed ? <Banner tone="waiting" text={t("editor.draft.notKept")} /> : null}
      <View className="flex-1">
        {/* The page starts up while the file is on its way. */}
        <View aria-hidden={!loaded} className="flex-1 border-t border-line">
          {view}
        </View>
        {loaded ? null : (
          <View className="absolute inset-0 bg-ground">
            <NotLoaded file={file} />
          </View>
        )}
      </View>
      {loaded ? (
        <View className="flex-row items-center justify-center border-t border-line px-1">
          {searching ? (
            <EditorSearch key={version} page={page} matches={matches} onClose={() => setSearching(false)} />
          ) : (
            <EditorToolbar page={page} history={history} onSearch={() => setSearching(true)} />
          )}
        </View>
      ) : null}
    </SafeArea>
  );
}
