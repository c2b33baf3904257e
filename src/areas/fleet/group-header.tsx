import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconName } from "~/components/icon";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import type { Tone } from "~/constants/theme";
import type { ResultGroup } from "~/fleet/groups";
import { hasSucceeded, type HostResult, type Outcome } from "~/fleet/result";
import { sudoCouldNotAsk } from "~/fleet/sudo-hints";
import { useResultText } from "./use-result-text";

/** A folded group names this many of its hosts. */
export const FOLDED_HOSTS = 8;

const LOOKS: Record<Outcome["is"] | "succeeded", { icon: IconName; tone: Tone }> = {
  queued: { icon: "clock", tone: "muted" },
  connecting: { icon: "loader", tone: "muted" },
  running: { icon: "loader", tone: "ink" },
  stalled: { icon: "wifi-off", tone: "waiting" },
  succeeded: { icon: "check-circle", tone: "ok" },
  exited: { icon: "x-circle", tone: "danger" },
  stopped: { icon: "stop-circle", tone: "muted" },
  unknown: { icon: "help-circle", tone: "waiting" },
  skipped: { icon: "minus-circle", tone: "muted" },
  notRun: { icon: "alert-triangle", tone: "danger" },
  needsAnswer: { icon: "log-in", tone: "waiting" },
  needsPassword: { icon: "lock", tone: "waiting" },
};

interface GroupHeaderProps {
  group: ResultGroup;
  isUnfolded: boolean;
  onPressHost: (result: HostResult) => void;
}

/** Says how the command ended for a group, and names its hosts. */
export function GroupHeader({ group, isUnfolded, onPressHost }: GroupHeaderProps) {
  const { t } = useTranslation();
  const text = useResultText();
  const { outcome, output, results, differsFrom } = group;
  const { icon, tone } = LOOKS[hasSucceeded(outcome) ? "succeeded" : outcome.is];

  function explain(): string | undefined {
    const { is } = outcome;
    if (is === "unknown" || is === "notRun" || is === "needsAnswer" || is === "needsPassword") {
      return t(`fleet.help.${is}`);
    }
    if (sudoCouldNotAsk(output)) return t("fleet.help.sudo");
    if (!differsFrom) return undefined;
    const [first, ...others] = differsFrom.results;
    return t("fleet.differsFrom", { hosts: `${first!.host.label}${others.length > 0 ? ` +${others.length}` : ""}` });
  }

  const help = explain();
  const named = isUnfolded ? results : results.slice(0, FOLDED_HOSTS);
  return (
    <View className="border-t border-line px-4 pt-3">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} tone={tone} size={20} />
        <Text role="heading" variant="label" tone={tone} className="flex-1">
          {text.outcome(outcome)}
        </Text>
        <Text variant="detail">{t("hosts.count", { count: results.length })}</Text>
      </View>
      {help ? (
        <Text variant="detail" className="pt-1">
          {help}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap items-center gap-x-2 py-1">
        {named.map((result) => (
          <HostChip key={result.host.id} result={result} onPress={onPressHost} />
        ))}
        {named.length < results.length ? <Text variant="detail">{`+${results.length - named.length}`}</Text> : null}
      </View>
    </View>
  );
}

const HostChip = memo(function HostChip({
  result,
  onPress,
}: {
  result: HostResult;
  onPress: GroupHeaderProps["onPressHost"];
}) {
  const duration = useResultText().duration(result);
  return (
    <Touchable
      aria-label={[result.host.label, duration].filter(Boolean).join(", ")}
      className="min-h-11 min-w-11 max-w-full justify-center"
      onPress={() => onPress(result)}
    >
      <View className="flex-row gap-2 rounded-full border border-muted px-3 py-1.5">
        <Text variant="detail" tone="ink" numberOfLines={1} className="shrink">
          {result.host.label}
        </Text>
        {duration ? <Text variant="detail">{duration}</Text> : null}
      </View>
    </Touchable>
  );
});
