import { useMutation, useQuery } from "@tanstack/react-query";
import { useId } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "~/components/banner";
import { Button } from "~/components/button";
import { EmptyState } from "~/components/empty-state";
import { Icon } from "~/components/icon";
import { LongList } from "~/components/long-list";
import { Row } from "~/components/row";
import { SectionTitle } from "~/components/section-title";
import { ListSheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Spinner } from "~/components/spinner";
import { Text } from "~/components/text";
import { useCore } from "~/hooks/use-core";
import { useErrorText } from "~/hooks/use-error-text";
import type { Session } from "~/session/session";
import type { TmuxSession, TmuxWindow } from "~/tmux/listing";

interface Place {
  owner: TmuxSession;
  window: TmuxWindow;
}

/** Lists every window, starting with those of the session in view. It gives null if the server has no tmux. */
async function listPlaces({ connection, tmux }: Session, signal: AbortSignal): Promise<Place[] | null> {
  // A Mosh tab may be open while SSH is down, and the lease connects that again.
  const lease = connection.lease({ purpose: "job" });
  try {
    await lease.whenOpen(signal);
    const owners = (await tmux.list(signal))?.sort((a, b) => Number(b.isShown) - Number(a.isShown));
    return owners?.flatMap((owner) => owner.windows.map((window) => ({ owner, window }))) ?? null;
  } finally {
    lease.release();
  }
}

function TmuxSheet({ session, close }: { session: Session } & SheetProps) {
  const { t } = useTranslation();
  const { sessions, workspace } = useCore();
  const errorText = useErrorText();
  const places = useQuery({
    queryKey: ["tmux", useId()],
    queryFn: ({ signal }) => listPlaces(session, signal),
    gcTime: 0,
  });
  const move = useMutation({
    mutationFn: ({ owner, window }: Place) => sessions.reachTmuxWindow(session, owner, window),
    onSuccess(tab) {
      workspace.show(tab, "terminal");
      close();
    },
    onError: () => places.refetch(),
  });
  const retry = <Button kind="secondary" label={t("common.retry")} onPress={() => void places.refetch()} />;

  function renderPlace(place: Place) {
    const { owner, window } = place;
    const isShown = owner.isShown && window.isActive;
    const mark = isShown ? <Icon name="check" tone="accent" size={20} /> : null;
    return (
      <View>
        {window === owner.windows[0] ? <SessionHeading session={owner} /> : null}
        <Row
          icon="terminal"
          tone={isShown ? "accent" : "ink"}
          title={`${window.index}: ${window.label}`}
          detail={isShown ? t("tmux.shownHere") : undefined}
          disabled={move.isPending}
          trailing={move.isPending && move.variables === place ? <Spinner /> : mark}
          onPress={() => move.mutate(place)}
        />
      </View>
    );
  }

  function renderBody() {
    if (places.isFetching && !places.data?.length) return <EmptyState figure={<Spinner />} title={t("tmux.loading")} />;
    if (places.isError) {
      return (
        <EmptyState failed title={t("tmux.failed")} help={errorText(places.error)}>
          {retry}
        </EmptyState>
      );
    }
    if (places.data?.length) return <LongList items={places.data} renderItem={({ item }) => renderPlace(item)} />;
    const reason = places.data ? "none" : "missing";
    return (
      <EmptyState icon="layout" title={t(`tmux.${reason}`)} help={t(`tmux.${reason}Help`)}>
        {retry}
      </EmptyState>
    );
  }

  return (
    <ListSheet title={t("tmux.title")}>
      {move.isError ? <Banner text={t("tmux.notShown")} detail={errorText(move.error)} /> : null}
      {renderBody()}
    </ListSheet>
  );
}

function SessionHeading({ session: { label, clientCount, isShown } }: { session: TmuxSession }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{label}</SectionTitle>
      {clientCount > Number(isShown) ? (
        <Text variant="detail" className="px-4">
          {t("tmux.attachedElsewhere")}
        </Text>
      ) : null}
    </>
  );
}

export const showTmuxSessions = defineSheet<{ session: Session }>(TmuxSheet, { draggable: false });
