import { useRouter } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { DetailLine } from "~/components/detail-line";
import { ProductionTag } from "~/components/production";
import { Row } from "~/components/row";
import { stateLooks, viewIcons } from "~/components/session-looks";
import type { Action } from "~/components/sheets/choices";
import { SwipeRow } from "~/components/swipe-row";
import { Text } from "~/components/text";
import { useCore } from "~/hooks/use-core";
import { useFormat } from "~/hooks/use-format";
import { useOnline } from "~/hooks/use-online";
import { useIsProduction } from "~/hooks/use-production";
import { useLiveState, useShowSession } from "~/hooks/use-sessions";
import type { PaneView } from "~/session/workspace";
import type { Host } from "~/store/hosts";
import type { Selector } from "./selection";
import { useDeleteHosts } from "./use-bulk-changes";

interface HostRowProps {
  host: Host;
  now: number;
  namesGroup: boolean;
  /** This is undefined outside selection mode. */
  isSelected: boolean | undefined;
  selector: Selector;
}

export const HostRow = memo(function HostRow({ host, now, namesGroup, isSelected, selector }: HostRowProps) {
  const { t } = useTranslation();
  const { sessions } = useCore();
  const format = useFormat();
  const online = useOnline();
  const showSession = useShowSession();
  const toggle = () => selector.set([host], !isSelected);
  const state = useLiveState(host.id);
  const isProduction = useIsProduction(host.id);

  const look = state && stateLooks[state];
  const reachable = online || state !== undefined;
  const open = reachable ? (view?: PaneView) => showSession(sessions.reach(host), view) : undefined;
  const actions = useHostActions(host, toggle, open);
  const address = formatAddress(host);
  const lastSeen = host.lastConnectedAt ? format.ago(host.lastConnectedAt, now) : t("hosts.neverConnected");
  const activity = state ? t(`session.states.${state}`) : lastSeen;
  const when = host.isTemporary ? `${t("signIn.temporary.notSaved")} · ${activity}` : activity;
  const facts = [isProduction && t("hosts.production.name"), address, host.groupName, when].filter(Boolean).join(", ");
  const content = {
    title: host.label,
    tag: isProduction ? <ProductionTag /> : null,
    children: <DetailLine text={address} />,
    aside: (
      <Text variant="detail" tone={look?.tone} numberOfLines={2} className="shrink">
        {namesGroup && host.groupName ? `${host.groupName} · ${when}` : when}
      </Text>
    ),
  };

  return isSelected === undefined ? (
    <SwipeRow
      {...content}
      {...actions}
      id={host.id}
      aria-label={`${t("hosts.connectTo", { label: host.label })}, ${facts}`}
      icon={look?.icon ?? (online ? "server" : "cloud-off")}
      tone={reachable ? "ink" : "muted"}
      iconTone={look?.tone}
      onPress={open && (() => open())}
      onLongPress={toggle}
    />
  ) : (
    <Row {...content} aria-label={`${host.label}, ${facts}`} checked={isSelected} onPress={toggle} />
  );
});

/** `open` is undefined while the host cannot be reached. */
function useHostActions(
  host: Host,
  select: () => void,
  open?: (view: PaneView) => void,
): { actions: Action[]; menuActions: Action[] } {
  const { t } = useTranslation();
  const { hostBook } = useCore();
  const router = useRouter();
  const deleteHosts = useDeleteHosts();

  const edit: Action = { icon: "edit-2", label: t("common.edit"), run: () => router.navigate(`/hosts/${host.id}`) };
  const saveOrCopy: Action = host.isTemporary
    ? { icon: "save", label: t("common.save"), run: () => hostBook.keep(host.id) }
    : { icon: "copy", label: t("common.duplicate"), run: () => hostBook.duplicate(host, t("hosts.copySuffix")) };
  const remove: Action = {
    icon: "trash-2",
    label: t("common.delete"),
    destructive: true,
    run: () => deleteHosts([host]),
  };
  const pin: Action = {
    icon: "star",
    label: t(host.isPinned ? "hosts.unpin" : "hosts.pin"),
    run: () => hostBook.updateAll([host.id], { isPinned: !host.isPinned }),
  };
  const views = (["files", "status"] as const).map((view) => ({
    icon: viewIcons[view],
    label: t(`session.views.${view}`),
    disabled: !open,
    run: () => open?.(view),
  }));
  return {
    actions: [edit, saveOrCopy, remove],
    menuActions: [
      ...views,
      { ...edit, startsGroup: true },
      saveOrCopy,
      pin,
      { icon: "check-square", label: t("files.select.start"), run: select },
      remove,
    ],
  };
}
