import { memo } from "react";
import { useTranslation } from "react-i18next";
import { DetailLine } from "~/components/detail-line";
import { IconButton } from "~/components/icon-button";
import { Row } from "~/components/row";
import { excerpt } from "~/snippets/snippet-list";
import type { Snippet } from "~/store/snippets";
import type { SnippetActions } from "./use-snippet-actions";

export const SnippetRow = memo(function SnippetRow({
  snippet,
  actions,
}: {
  snippet: Snippet;
  actions: SnippetActions;
}) {
  const { t } = useTranslation();
  const { send, edit } = actions;
  const { name, runOnTap } = snippet;
  const onTap = runOnTap ? "run" : "insert";
  const command = excerpt(snippet);
  const notes = [runOnTap && t("snippets.fields.runOnTap"), ...snippet.tags.map((tag) => `#${tag}`)]
    .filter(Boolean)
    .join(" ");
  const run = send && (() => send(snippet, "run"));
  const showMenu = () => actions.showMenu(snippet);

  return (
    <Row
      aria-label={[t(`snippets.row.${send ? onTap : "edit"}`, { name }), command, notes].filter(Boolean).join(", ")}
      icon={send ? undefined : runOnTap ? "zap" : "code"}
      title={name}
      onPress={() => (send ? send(snippet, onTap) : edit(snippet))}
      onLongPress={run ?? showMenu}
      control={
        <>
          {run ? <IconButton icon="play" tone="accent" label={t("snippets.row.run", { name })} onPress={run} /> : null}
          <IconButton icon="more-vertical" tone="muted" label={t("common.moreFor", { name })} onPress={showMenu} />
        </>
      }
    >
      <DetailLine text={command} />
      {notes ? <DetailLine text={notes} tone={runOnTap ? "accent" : undefined} /> : null}
    </Row>
  );
});
