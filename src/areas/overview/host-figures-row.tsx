import type { TFunction } from "i18next";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { faultText } from "~/areas/status/fault-text";
import { UsageBar, usageTone } from "~/areas/status/usage-bar";
import { useFigures } from "~/areas/status/use-figures";
import { useHostErrorText } from "~/components/host-job-row";
import { Icon, type IconName } from "~/components/icon";
import { ProductionTag } from "~/components/production";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import type { Tone } from "~/constants/theme";
import { useCore } from "~/hooks/use-core";
import { useFormat } from "~/hooks/use-format";
import { useIsProduction } from "~/hooks/use-production";
import { useShowSession } from "~/hooks/use-sessions";
import type { Overview } from "~/overview/overview";
import { fullestDisk, type Problem } from "~/overview/problems";
import { type Condition, hasNoShell, type OverviewRow } from "~/overview/rows";

const MOST_PROBLEMS = 4;
const UNIT_SECONDS = { days: 86_400, hours: 3600, minutes: 60 };

const looks: Record<Condition, { icon: IconName; tone: Tone }> = {
  critical: { icon: "alert-triangle", tone: "danger" },
  unreachable: { icon: "cloud-off", tone: "danger" },
  high: { icon: "alert-circle", tone: "waiting" },
  needsAnswer: { icon: "help-circle", tone: "waiting" },
  unknown: { icon: "minus-circle", tone: "muted" },
  connecting: { icon: "loader", tone: "muted" },
  healthy: { icon: "check", tone: "ok" },
};

interface HostFiguresRowProps {
  row: OverviewRow;
  overview: Overview;
  /** This is the present time. It is given only if the figures are old, so that other rows need not follow the clock. */
  oldAt?: number;
}

export const HostFiguresRow = memo(function HostFiguresRow({ row, overview, oldAt }: HostFiguresRowProps) {
  const { t } = useTranslation();
  const { connections, sessions } = useCore();
  const figures = useFigures();
  const { ago } = useFormat();
  const showSession = useShowSession();
  const { host, progress, sample, condition, problems } = row;
  const isProduction = useIsProduction(host.id);
  const { icon, tone } = looks[condition];
  const isOld = oldAt !== undefined;

  function press() {
    if ("error" in progress && !hasNoShell(row)) return overview.answer(host.id);
    const connection = connections.of(host);
    const session = sessions.all().findLast((each) => each.connection === connection);
    // A tab that opens silently runs no startup snippet, so that looking at a host changes nothing on it.
    showSession(session ?? sessions.open(host, { connect: "silently" }), hasNoShell(row) ? "files" : "status");
  }

  const meter = (name: "cpu" | "memory" | "disk", share: number | undefined) => {
    const barTone = isOld ? "muted" : usageTone(share);
    return (
      <View className="flex-1 justify-end gap-1">
        <View className="flex-row flex-wrap justify-between gap-x-1">
          <Text variant="detail">{t(`overview.${name}`)}</Text>
          <Text variant="detail" tone={barTone === "ink" ? "muted" : barTone}>
            {sample?.isComplete || share !== undefined ? figures.percent(share) : ""}
          </Text>
        </View>
        <UsageBar share={share} tone={barTone} />
      </View>
    );
  };

  return (
    <Touchable className="min-h-14 justify-center gap-1.5 px-4 py-3" onPress={press}>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className="shrink flex-row items-center gap-2">
          <Icon name={icon} tone={tone} size={16} />
          <Text variant="label" numberOfLines={2} className="shrink">
            {host.label}
          </Text>
          {isProduction ? <ProductionTag /> : null}
        </View>
        <Text variant="detail" className="grow text-right">
          {sample
            ? t("overview.loadAndUptime", {
                load: figures.load(sample.load?.[0]),
                uptime: shortUptime(t, sample.uptimeSeconds),
              })
            : condition === "connecting" && t("hosts.job.connecting")}
        </Text>
      </View>
      {"error" in progress || row.isSilent ? <ConnectionLines row={row} /> : null}
      {problems.length > 0 ? <ProblemLines problems={problems} /> : null}
      {sample || condition === "connecting" ? (
        <View className="flex-row gap-5">
          {meter("cpu", sample?.cpu)}
          {meter("memory", sample?.memory?.share)}
          {meter("disk", sample && fullestDisk(sample))}
        </View>
      ) : null}
      {sample && isOld ? <Text variant="detail">{t("status.old", { ago: ago(sample.takenAt, oldAt) })}</Text> : null}
    </Touchable>
  );
});

/** Gives an uptime in its largest unit alone, so that it fits beside the host's name. */
function shortUptime(t: TFunction, seconds: number | undefined): string {
  if (seconds === undefined) return t("status.unknown");
  const unit = (["days", "hours"] as const).find((each) => seconds >= UNIT_SECONDS[each]) ?? "minutes";
  return t(`overview.uptime.${unit}`, { number: Math.floor(seconds / UNIT_SECONDS[unit]) });
}

/** Says why a host gives no figures, and what a tap does about it. */
function ConnectionLines({ row }: { row: OverviewRow }) {
  const { host, progress, condition } = row;
  const { t } = useTranslation();
  const errorText = useHostErrorText(host);
  const { tone } = looks[condition];
  if (!("error" in progress)) {
    return (
      <Text variant="detail" tone={tone}>
        {t("overview.silent")}
      </Text>
    );
  }
  return (
    <View className="gap-0.5">
      <Text variant="detail" tone={tone}>
        {hasNoShell(row) ? t("status.noShell") : errorText(progress.error)}
      </Text>
      {hasNoShell(row) ? null : (
        <Text variant="detail">{t(progress.state === "needsAnswer" ? "hosts.job.tap" : "overview.tapToRetry")}</Text>
      )}
    </View>
  );
}

function ProblemLines({ problems }: { problems: readonly Problem[] }) {
  const { t } = useTranslation();
  const { percent, load } = useFigures();

  function describe(problem: Problem): string {
    switch (problem.kind) {
      case "failedUnits":
        return t("overview.problems.failedUnits", { count: problem.names.length, names: problem.names.join(", ") });
      case "noAnswer":
        return t("overview.problems.noAnswer", { name: problem.name });
      case "container":
        return t("overview.problems.container", {
          name: problem.container.name,
          fault: faultText(t, problem.container),
        });
      case "load":
        return t("overview.problems.load", { load: load(problem.perCore) });
      case "space":
      case "inodes":
        return t(`overview.problems.${problem.kind}`, { path: problem.path, share: percent(problem.share) });
      default:
        return t(`overview.problems.${problem.kind}`, { share: percent(problem.share) });
    }
  }

  return (
    <View className="gap-0.5">
      {problems.slice(0, MOST_PROBLEMS).map((problem, index) => (
        <Text key={index} variant="detail" tone={problem.level === "critical" ? "danger" : "waiting"} numberOfLines={2}>
          {describe(problem)}
        </Text>
      ))}
      {problems.length > MOST_PROBLEMS ? (
        <Text variant="detail">{t("overview.problems.more", { number: problems.length - MOST_PROBLEMS })}</Text>
      ) : null}
    </View>
  );
}
