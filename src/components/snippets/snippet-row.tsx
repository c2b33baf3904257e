import { memo } from "react";
import { useTranslation } from "react-i18next";
import { DetailLine } from "~/components/detail-line";
import { IconButton } from "~/components/icon-button";
import { Row } from "~/components/row";
import { type Drawer, useSnippetMenu } from "~/hooks/use-snippet-menu";
import { joinTags } from "~/snippets/snippet-form";
import { excerpt } from "~/snippets/snippet-list";
import type { Snippet } from "~/store/snippets";

export const SnippetRow = memo(function SnippetRow({ snippet, drawer }: { snippet: Snippet; drawer?: Drawer }) {
  const { t } = useTranslation();
  const { edit, showMenu } = useSnippetMenu(snippet, drawer);
  const { name, runOnTap } = snippet;
  const onTap = runOnTap ? "run" : "insert";
  const command = excerpt(snippet);
  const notes = [runOnTap && t("snippets.fields.runOnTap"), joinTags(snippet.tags)].filter(Boolean).join(" · ");
  const run = drawer && (() => drawer.send(snippet, "run"));

  return (
    <Row
      aria-label={[t(`snippets.row.${drawer ? onTap : "edit"}`, { name }), command, notes].filter(Boolean).join(", ")}
      icon={drawer ? undefined : runOnTap ? "zap" : "code"}
      title={name}
      onPress={drawer ? () => drawer.send(snippet, onTap) : edit}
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
