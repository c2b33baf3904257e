import { useIsFocused } from "expo-router";
import type { TFunction } from "i18next";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner } from "~/components/banner";
import { showConfirm } from "~/components/sheets/confirm";
import { askToDiscard } from "~/components/sheets/discard";
import { TextButton } from "~/components/text-button";
import type { Draft } from "~/files/text/drafts";
import type { TextFile } from "~/files/text/text-file";
import { useAttempt } from "~/hooks/use-attempt";
import { useCopy } from "~/hooks/use-copy";
import { useCore } from "~/hooks/use-core";
import { useRecord } from "~/hooks/use-stored";
import { baseName, displayPath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import type { Host } from "~/store/hosts";
import { EditorReturn } from "./editor-return";
import { useOpenEditor, useShowEditor } from "./use-open-editor";

/** Shows each unsaved edit that has no editor on screen: one that an earlier launch left, or whose screen was closed. */
export function UnsavedEdits() {
  const { editor } = useCore();
  const file = useStore(editor.state, (state) => state.file);
  const waiting = useStore(editor.drafts.state, (state) => state.waiting);
  return (
    <>
      {file ? <OpenFileBanner file={file} /> : null}
      {waiting.map((draft) => (
        <DraftBanner key={draft.id} draft={draft} />
      ))}
    </>
  );
}

/** Offers, once a launch and over whichever screen the app opens on, to go back to an unsaved edit. */
export function useDraftOffer(): void {
  const { t } = useTranslation();
  const { editor, store } = useCore();
  const resume = useResumeDraft();
  const draft = useStore(editor.drafts.state, ({ waiting }) => waiting.find(({ hostId }) => store.hosts.get(hostId)));
  const offered = useRef(false);

  useEffect(() => {
    const host = store.hosts.get(draft?.hostId);
    if (!draft || !host || offered.current) return;
    offered.current = true;
    void showConfirm({
      aboutHostIds: [host.id],
      title: titleOf(t, draft.path),
      message: t("editor.draft.kept", { place: placeOf(host, draft.path) }),
      confirm: t("common.discard.cancel"),
      cancel: t("editor.draft.later"),
    }).then((agreed) => agreed && resume(draft, host));
  }, [draft, resume, store, t]);
}

function useResumeDraft(): (draft: Draft, host: Host) => void {
  const { editor, files, connections } = useCore();
  const openEditor = useOpenEditor();
  return ({ id, asRoot, path }, host) => {
    const access = files.on(connections.of(host))[asRoot ? "root" : "user"];
    openEditor(access, path);
    if (editor.state.getState().file?.id === id) editor.reconnect(access);
  };
}

function DraftBanner({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { editor, store } = useCore();
  const attempt = useAttempt();
  const copy = useCopy();
  const resume = useResumeDraft();
  const host = useRecord(store.hosts, draft.hostId);

  async function discard() {
    if (await askToDiscard(t, titleOf(t, draft.path))) editor.drafts.remove(draft.id);
  }

  return (
    <Banner
      tone="waiting"
      icon="edit-2"
      text={titleOf(t, draft.path)}
      detail={host ? placeOf(host, draft.path) : t("editor.draft.noHost")}
    >
      <TextButton label={t("common.discard.confirm")} onPress={() => attempt(discard)} />
      {host ? (
        <TextButton label={t("common.discard.cancel")} onPress={() => resume(draft, host)} />
      ) : (
        <TextButton label={t("editor.copyAll")} onPress={() => attempt(() => copy(draft.text))} />
      )}
    </Banner>
  );
}

function OpenFileBanner({ file }: { file: TextFile }) {
  const { t } = useTranslation();
  const showEditor = useShowEditor();
  const { access, dirty } = useStore(file.state);
  if (!useIsFocused()) return null;
  if (!dirty) return <EditorReturn />;
  return (
    <Banner
      tone="waiting"
      icon="edit-2"
      text={titleOf(t, file.path)}
      detail={placeOf(access.connection.host, file.path)}
    >
      <TextButton label={t("common.discard.cancel")} onPress={showEditor} />
    </Banner>
  );
}

function titleOf(t: TFunction, path: RemotePath): string {
  return t("editor.draft.title", { name: displayPath(baseName(path)) });
}

function placeOf(host: Host, path: RemotePath): string {
  return `${host.label}:${displayPath(path)}`;
}
