import { useRouter } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { DetailLine } from "~/components/detail-line";
import { stateLooks } from "~/components/session-looks";
import { showBlockedByHosts } from "~/components/sheets/blocked-by-hosts";
import type { Action } from "~/components/sheets/choices";
import { showConfirm } from "~/components/sheets/confirm";
import { SwipeRow } from "~/components/swipe-row";
import { useCore } from "~/hooks/use-core";
import { useFormat } from "~/hooks/use-format";
import { useOnline } from "~/hooks/use-online";
import { useLiveState, useShowSession } from "~/hooks/use-sessions";
import type { Host } from "~/store/hosts";

export const HostRow = memo(function HostRow({ host, now }: { host: Host; now: number }) {
  const { t } = useTranslation();
  const { sessions } = useCore();
  const format = useFormat();
  const online = useOnline();
  const showSession = useShowSession();
  const actions = useHostActions(host);
  const state = useLiveState(host.id);

  const look = state && stateLooks[state];
  const reachable = online || state !== undefined;
  const address = formatAddress(host);
  const lastSeen = host.lastConnectedAt ? format.ago(host.lastConnectedAt, now) : t("hosts.neverConnected");
  const activity = state ? t(`session.states.${state}`) : lastSeen;
  const when = host.isTemporary ? `${t("signIn.temporary.notSaved")} · ${activity}` : activity;

  return (
    <SwipeRow
      id={host.id}
      aria-label={[t("hosts.connectTo", { label: host.label }), address, host.groupName, when]
        .filter(Boolean)
        .join(", ")}
      icon={look?.icon ?? (online ? "server" : "cloud-off")}
      tone={reachable ? "ink" : "muted"}
      iconTone={look?.tone}
      title={host.label}
      actions={actions}
      onPress={reachable ? () => showSession(sessions.reach(host)) : undefined}
    >
      <DetailLine text={address} />
      <DetailLine text={when} tone={look?.tone} />
    </SwipeRow>
  );
});

function useHostActions(host: Host): Action[] {
  const { t } = useTranslation();
  const { hostBook } = useCore();
  const router = useRouter();

  const remove = async () => {
    const hosts = hostBook.dependents(host.id);
    if (hosts.length > 0) {
      return showBlockedByHosts({
        title: t("hosts.blocked.title"),
        message: t("hosts.blocked.message", { label: host.label }),
        hosts,
      });
    }
    const confirmed = await showConfirm({
      title: t("hosts.delete.title", { label: host.label }),
      message: t("hosts.delete.message"),
      confirm: t("common.delete"),
      destructive: true,
    });
    if (confirmed) hostBook.remove(host.id);
  };

  return [
    { icon: "edit-2", label: t("common.edit"), run: () => router.navigate(`/hosts/${host.id}`) },
    host.isTemporary
      ? { icon: "save", label: t("common.save"), run: () => hostBook.keep(host.id) }
      : { icon: "copy", label: t("common.duplicate"), run: () => hostBook.duplicate(host, t("hosts.copySuffix")) },
    { icon: "trash-2", label: t("common.delete"), destructive: true, run: remove },
  ];
}
