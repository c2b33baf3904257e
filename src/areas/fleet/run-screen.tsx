import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "~/components/button";
import { ButtonBar } from "~/components/button-bar";
import { IconButton } from "~/components/icon-button";
import { ProductionStrip } from "~/components/production";
import { Screen } from "~/components/screen";
import { showConfirm } from "~/components/sheets/confirm";
import { useDiscardGuard } from "~/components/sheets/use-discard-guard";
import { Text } from "~/components/text";
import type { CommandRequest, CommandRun } from "~/fleet/command-run";
import { hasFailed, hasSucceeded, type HostResult, isPending, type Outcome } from "~/fleet/result";
import { useAttempt } from "~/hooks/use-attempt";
import { groupBy } from "~/utils/group-by";
import { ResultList } from "./result-list";
import { showRunCommand } from "./run-command-sheet";
import { useResultText } from "./use-result-text";
import { useRunActions } from "./use-run-actions";

interface RunScreenProps {
  run: CommandRun;
  onRunAnother: (request: CommandRequest) => void;
}

export function RunScreen({ run, onRunAnother }: RunScreenProps) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const text = useResultText();
  const actions = useRunActions(run);
  const isRunning = useStore(run.state, (state) => state.isRunning);
  const { command, hosts, inTurn } = run.request;
  const aboutHostIds = hosts.map(({ id }) => id);

  async function confirmStop(): Promise<boolean> {
    const agreed = await showConfirm({
      aboutHostIds,
      title: t("fleet.stop.title"),
      message: t("fleet.stop.message"),
      confirm: t("common.stop"),
      cancel: t("fleet.stop.cancel"),
      destructive: true,
    });
    if (agreed) run.stop();
    return Boolean(agreed);
  }
  useDiscardGuard(isRunning, confirmStop);

  async function edit() {
    const request = await showRunCommand({ hosts, command, inTurn });
    if (request) onRunAnother(request);
  }

  return (
    <Screen
      title={t("fleet.title")}
      subtitle={text.request(run.request)}
      actions={
        <>
          <IconButton icon="edit-2" label={t("fleet.edit")} disabled={isRunning} onPress={() => attempt(edit)} />
          <IconButton icon="share-2" label={t("fleet.share")} onPress={() => attempt(actions.shareReport)} />
        </>
      }
    >
      <ProductionStrip hostIds={aboutHostIds} />
      <ResultList
        run={run}
        header={<Summary run={run} />}
        onPressHost={(result) => attempt(() => actions.pressHost(result))}
      />
      <NextStep run={run} />
    </Screen>
  );
}

/** This button offers the one step that the run most needs. */
function NextStep({ run }: { run: CommandRun }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const actions = useRunActions(run);
  const { isRunning, results } = useStore(run.state);
  const { inTurn } = run.request;

  function nextStep(): { label: string; onPress: () => void } | undefined {
    const having = (...kinds: Outcome["is"][]) => results.filter(({ outcome }) => kinds.includes(outcome.is));
    if (isRunning) return { label: t("common.stop"), onPress: () => run.stop() };
    if (having("needsPassword").length > 0) {
      const waiting = inTurn ? having("needsPassword", "skipped") : having("needsPassword");
      return { label: t("fleet.password.action"), onPress: () => attempt(() => actions.givePassword(waiting)) };
    }
    const kind = having("skipped").length > 0 ? "remaining" : "failed";
    const next = kind === "remaining" ? having("skipped") : results.filter(({ outcome }) => hasFailed(outcome));
    if (next.length === 0) return undefined;
    return {
      label: t(`fleet.again.${kind}`, { number: next.length }),
      onPress: () => attempt(() => actions.runAgain(next)),
    };
  }

  const step = nextStep();
  if (!step) return null;
  return (
    <ButtonBar>
      <Button key={step.label} kind={isRunning ? "dangerSecondary" : "secondary"} {...step} />
    </ButtonBar>
  );
}

const FILLS = ["bg-ok", "bg-danger", "bg-waiting", "bg-line"] as const;

function fillOf({ outcome }: HostResult): (typeof FILLS)[number] {
  if (hasSucceeded(outcome)) return "bg-ok";
  if (hasFailed(outcome)) return "bg-danger";
  return isPending(outcome) || outcome.is === "skipped" || outcome.is === "stopped" ? "bg-line" : "bg-waiting";
}

function Summary({ run }: { run: CommandRun }) {
  const { t } = useTranslation();
  const { results } = useStore(run.state);
  const shares = groupBy(results, fillOf);
  return (
    <View className="gap-2 px-4 py-3">
      <Text numberOfLines={3}>{`$ ${run.request.command}`}</Text>
      <View className="h-2 flex-row overflow-hidden rounded-full">
        {FILLS.map((fill) => (
          <View key={fill} className={fill} style={{ flexGrow: shares.get(fill)?.length ?? 0 }} />
        ))}
      </View>
      <Text aria-live="polite" variant="detail">
        {t("fleet.summary", { done: shares.get("bg-ok")?.length ?? 0, total: results.length })}
      </Text>
    </View>
  );
}
