import { useQuery } from "@tanstack/react-query";
import pLimit from "p-limit";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/button";
import { Icon } from "~/components/icon";
import { IconButton } from "~/components/icon-button";
import { ProductionTag } from "~/components/production";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import { useCore } from "~/hooks/use-core";
import { useOnline } from "~/hooks/use-online";
import { useSessions } from "~/hooks/use-sessions";
import { readLastLines } from "~/session/last-lines";
import type { Session } from "~/session/session";
import { useTabActions } from "./use-tab-actions";
import { useTabLook } from "./use-tab-look";

const REFRESH_MS = 1000;
/** Each preview needs a terminal emulator, and starting them all at once would hold up the sheet as it opens. */
const inTurn = pLimit(2);

function TabSwitcher({ close }: SheetProps) {
  const { t } = useTranslation();
  const { workspace } = useCore();
  const { all } = useSessions();
  const { newTab, disconnect, closeAll } = useTabActions();
  const online = useOnline();

  useEffect(() => {
    if (all.length === 0) close();
  }, [all, close]);

  function add() {
    close();
    newTab();
  }

  function select(session: Session) {
    workspace.show(session);
    close();
  }

  return (
    <Sheet
      title={t("tabs.title")}
      actions={<IconButton icon="plus" label={t("session.newTab")} disabled={!online} onPress={add} />}
    >
      {all.map((session) => (
        <TabRow
          key={session.id}
          session={session}
          isCurrent={session === workspace.active?.session}
          onSelect={() => select(session)}
          onClose={() => disconnect(session)}
        />
      ))}
      <Button kind="dangerSecondary" className="mx-4 mt-4" label={t("tabs.closeAll.action")} onPress={closeAll} />
    </Sheet>
  );
}

/** Gives a tab's last lines. They are read again at intervals, if the tab has printed something since. */
function useLastLines({ id, terminal: { recent }, isInTmux }: Session): string[] | undefined {
  const { data, refetch } = useQuery({
    queryKey: ["last-lines", id, isInTmux],
    queryFn: () =>
      inTurn(async () => ({ through: recent.pieces.at(-1)?.base64, lines: await readLastLines(recent, isInTmux) })),
    networkMode: "always",
    gcTime: 0,
  });
  useEffect(() => {
    const timer = setInterval(() => recent.pieces.at(-1)?.base64 !== data?.through && void refetch(), REFRESH_MS);
    return () => clearInterval(timer);
  }, [recent, data, refetch]);
  return data?.lines;
}

interface TabRowProps {
  session: Session;
  isCurrent: boolean;
  onSelect: () => void;
  onClose: () => void;
}

function TabRow({ session, isCurrent, onSelect, onClose }: TabRowProps) {
  const { t } = useTranslation();
  const { icon, tone, news, needsIcon, isUnread, isProduction, windowTitle, accessibleName } = useTabLook(session);
  const lines = useLastLines(session);
  const preview = lines?.length === 0 ? [t("tabs.noOutput")] : (lines ?? []);

  return (
    <View className={`flex-row items-center border-b border-line pr-1 ${isCurrent ? "bg-wash" : ""}`}>
      <Touchable
        aria-label={[accessibleName, isCurrent && t("tabs.current"), windowTitle, ...preview]
          .filter(Boolean)
          .join(", ")}
        className="flex-1 gap-1 py-3 pl-4"
        onPress={onSelect}
      >
        <View className="flex-row items-center gap-2">
          <Icon name={icon} tone={tone} size={16} />
          <Text variant="label" tone={isCurrent ? "accent" : "ink"} numberOfLines={1} className="shrink">
            {session.title}
          </Text>
          {isProduction ? <ProductionTag /> : null}
          {isUnread ? <View className="h-2 w-2 rounded-full bg-accent" /> : null}
          <Text
            variant="detail"
            tone={needsIcon ? tone : news ? "accent" : "muted"}
            numberOfLines={1}
            className="flex-1"
          >
            {news ?? windowTitle}
          </Text>
        </View>
        <View className="min-h-8 pl-6">
          {preview.map((line, index) => (
            <Text key={index} variant="detail" numberOfLines={1}>
              {line}
            </Text>
          ))}
        </View>
      </Touchable>
      <IconButton icon="x" tone="muted" label={t("common.closeNamed", { name: session.title })} onPress={onClose} />
    </View>
  );
}

export const showTabSwitcher = defineSheet<object>(TabSwitcher);
