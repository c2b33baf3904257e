import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "~/components/button";
import { HostJobRow, type JobLook } from "~/components/host-job-row";
import { LongList } from "~/components/long-list";
import { ProgressBar } from "~/components/progress-bar";
import { showConfirm } from "~/components/sheets/confirm";
import { guardTop } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import type { FleetRun, HostJob } from "~/connections/fleet-run";
import type { Installation, Removal } from "~/keychain/authorized-keys";
import { inertText } from "~/terminal/text";

export type KeyResult = Installation | Removal;

function outcomeOf({ progress }: HostJob<KeyResult>): KeyResult["outcome"] {
  const now = progress.getState();
  return now.state === "done" ? now.result.outcome : "failed";
}

const hasSucceeded = (job: HostJob<KeyResult>): boolean => !["failed", "inUse"].includes(outcomeOf(job));
const keyOf = ({ host }: HostJob<KeyResult>): string => host.id;

/** Lists each host with its result. Those that are not done come first. */
export function KeyResults({ run, onDone }: { run: FleetRun<KeyResult>; onDone: () => void }) {
  const { t } = useTranslation();
  const { pending, jobs } = useStore(run.state);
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

  function lookOf(result: KeyResult): JobLook {
    const text = t(`authorizedKeys.outcomes.${result.outcome}`);
    if (result.outcome === "inUse")
      return { icon: "shield", tone: "waiting", text, detail: t("authorizedKeys.inUseHelp") };
    if (result.outcome !== "failed") return { icon: "check-circle", tone: "ok", text };
    const detail = inertText(result.serverSaid, "\n") || t("authorizedKeys.failedHelp");
    return { icon: "alert-triangle", tone: "danger", text, detail };
  }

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
        renderItem={({ item }) => <HostJobRow job={item} lookOf={lookOf} onAnswer={() => run.answer(item)} />}
      />
      <View className="flex-row flex-wrap gap-3 border-t border-line px-4 py-3">
        {pending === 0 && failed.length > 0 ? (
          <Button kind="secondary" className="grow" label={t("common.retry")} onPress={() => run.retry(failed)} />
        ) : null}
        {pending > 0 ? (
          <Button kind="secondary" className="grow" label={t("common.stop")} onPress={() => run.cancel()} />
        ) : (
          <Button className="grow" label={t("common.done")} onPress={onDone} />
        )}
      </View>
    </>
  );
}
