import type { TFunction } from "i18next";
import { useCallback, useEffect, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/button";
import { ButtonBar } from "~/components/button-bar";
import { HostJobRow, type JobLook } from "~/components/host-job-row";
import { LongList } from "~/components/long-list";
import { ProgressBar } from "~/components/progress-bar";
import { showConfirm } from "~/components/sheets/confirm";
import { guardTop } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import type { FleetRun, HostJob } from "~/connections/fleet-run";
import type { Installation, Removal } from "~/keychain/authorized-keys";
import { inertText } from "~/terminal/text";

const REDRAW_MS = 500;

export type KeyResult = Installation | Removal;

function outcomeOf({ progress }: HostJob<KeyResult>): KeyResult["outcome"] {
  const now = progress.getState();
  return now.state === "done" ? now.result.outcome : "failed";
}

const hasSucceeded = (job: HostJob<KeyResult>): boolean => !["failed", "inUse"].includes(outcomeOf(job));
const keyOf = ({ host }: HostJob<KeyResult>): string => host.id;

function lookOf(t: TFunction, result: KeyResult): JobLook {
  const text = t(`authorizedKeys.outcomes.${result.outcome}`);
  if (result.outcome === "inUse")
    return { icon: "shield", tone: "waiting", text, detail: t("authorizedKeys.inUseHelp") };
  if (result.outcome !== "failed") return { icon: "check-circle", tone: "ok", text };
  const detail = inertText(result.serverSaid, "\n") || t("authorizedKeys.failedHelp");
  return { icon: "alert-triangle", tone: "danger", text, detail };
}

/** Each finished host moves every row, so the list follows a run that is under way only at intervals. */
function useRunState({ state }: FleetRun<KeyResult>) {
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const redraw = () => {
        clearTimeout(timer);
        timer = undefined;
        onChange();
      };
      return state.subscribe((now, before) => {
        if (now.pending === 0 || before.pending === 0) redraw();
        else timer ??= setTimeout(redraw, REDRAW_MS);
      });
    },
    [state],
  );
  return useSyncExternalStore(subscribe, state.getState);
}

/** Lists each host with its result. Those that are not done come first. */
export function KeyResults({ run, onDone }: { run: FleetRun<KeyResult>; onDone: () => void }) {
  const { t } = useTranslation();
  const { pending, jobs } = useRunState(run);
  const succeeded = jobs.filter(hasSucceeded);
  const failed = jobs.filter((job) => outcomeOf(job) === "failed");
  const summary = t("authorizedKeys.summary", { done: succeeded.length, total: jobs.length });

  useEffect(() => () => run.cancel(), [run]);
  useEffect(() => {
    const question = {
      title: t("authorizedKeys.stop.title"),
      message: t("authorizedKeys.stop.message"),
      confirm: t("common.stop"),
      cancel: t("common.continue"),
    };
    return guardTop(async () => run.state.getState().pending === 0 || showConfirm(question));
  }, [run, t]);

  const renderItem = useCallback(
    ({ item }: { item: HostJob<KeyResult> }) => (
      <HostJobRow job={item} lookOf={(result) => lookOf(t, result)} onAnswer={() => run.answer(item)} />
    ),
    [run, t],
  );

  return (
    <>
      <View className="gap-2 px-4 pb-2">
        <Text aria-live="polite" variant="label">
          {summary}
        </Text>
        <ProgressBar label={summary} fraction={succeeded.length / jobs.length} />
      </View>
      <LongList
        tabIndex={0}
        items={[...jobs.filter((job) => !hasSucceeded(job)), ...succeeded]}
        keyOf={keyOf}
        renderItem={renderItem}
      />
      <ButtonBar>
        {pending === 0 && failed.length > 0 ? (
          <Button kind="secondary" label={t("common.retry")} onPress={() => run.retry(failed)} />
        ) : null}
        {pending > 0 ? (
          <Button kind="secondary" label={t("common.stop")} onPress={() => run.cancel()} />
        ) : (
          <Button label={t("common.done")} onPress={onDone} />
        )}
      </ButtonBar>
    </>
  );
}
