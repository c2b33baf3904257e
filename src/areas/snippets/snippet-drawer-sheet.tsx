import { useRouter } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "~/components/icon-button";
import { ListSheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import type { Session } from "~/session/session";
import { sendSnippet } from "~/snippets/send";
import { SnippetList } from "./snippet-list";
import type { Drawer } from "./use-snippet-actions";
import { useSnippetDialogue } from "./use-snippet-dialogue";

function SnippetDrawer({ session, close }: { session: Session } & SheetProps) {
  const { t } = useTranslation();
  const { workspace } = useCore();
  const router = useRouter();
  const attempt = useAttempt();
  const dialogue = useSnippetDialogue();
  const sent = useRef(false);

  const send: Drawer["send"] = (snippet, delivery) => {
    // The rows still take taps while the sheet slides away.
    if (sent.current) return;
    sent.current = true;
    close();
    if (session.terminal.live) workspace.show(session);
    attempt(() => sendSnippet({ session, snippet, delivery }, dialogue));
  };

  function add() {
    close();
    router.navigate("/snippets/new");
  }

  return (
    <ListSheet title={t("snippets.title")} actions={<IconButton icon="plus" label={t("snippets.new")} onPress={add} />}>
      <Text variant="detail" className="px-4">
        {t("snippets.hint")}
      </Text>
      <SnippetList drawer={{ send, close }} onAdd={add} />
    </ListSheet>
  );
}

export const showSnippetDrawer = defineSheet<{ session: Session }>(SnippetDrawer, { draggable: false });
