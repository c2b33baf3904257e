import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Banner } from "~/components/banner";
import { DetailLine } from "~/components/detail-line";
import { Divider } from "~/components/divider";
import { Fact } from "~/components/fact";
import { Row } from "~/components/row";
import { SectionTitle } from "~/components/section-title";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import { displayPath, toRemotePath } from "~/ssh/remote-path";
import { levelOf } from "~/status/levels";
import type { Reading, StatusMonitor } from "~/status/monitor";
import type { FileSystem, Sample, Service, Usage } from "~/status/sample";
import { RateChart, ShareChart } from "./chart";
import { serviceKey, ServiceRow } from "./service-list";
import { UsageBar, usageTone } from "./usage-bar";
import { useFigures } from "./use-figures";

/** More failed units or containers than this would push the charts off a phone's screen. */
const MOST_FAILED_ROWS = 3;

interface SystemSummaryProps {
  monitor: StatusMonitor;
  sample: Sample;
  history: readonly Reading[];
  onMeasure: (mount: string) => void;
}

export function SystemSummary({ monitor, sample, history, onMeasure }: SystemSummaryProps) {
  const { t } = useTranslation();
  const figures = useFigures();
  const usedOf = useUsedOf();
  const { cores, memory, swap, fileSystems } = sample;
  const isMeasuring = !sample.isComplete;

  return (
    <ScrollView>
      <FailedServices monitor={monitor} services={sample.failedUnits} section="units" />
      <FailedServices monitor={monitor} services={sample.containers?.list} section="containers" />
      {sample.stuckDaemons.map((name) => (
        <Banner key={name} icon="clock" tone="waiting" text={t("overview.problems.noAnswer", { name })} />
      ))}

      <View className="flex-row flex-wrap px-2">
        <ShareChart
          name={t("status.cpu")}
          values={history.map(({ cpu }) => cpu)}
          isMeasuring={isMeasuring}
          detail={cores ? t("status.cores", { count: cores }) : undefined}
        />
        <ShareChart
          name={t("status.memory")}
          values={history.map((reading) => reading.memory?.share)}
          detail={memory && usedOf(memory)}
        />
        <RateChart
          isMeasuring={isMeasuring}
          name={t("status.network")}
          above={{ name: t("status.sent"), values: history.map(({ network }) => network?.sent) }}
          below={{ name: t("status.received"), values: history.map(({ network }) => network?.received) }}
        />
        <RateChart
          isMeasuring={isMeasuring}
          name={t("status.disk")}
          above={{ name: t("status.read"), values: history.map(({ diskActivity }) => diskActivity?.read) }}
          below={{ name: t("status.written"), values: history.map(({ diskActivity }) => diskActivity?.written) }}
        />
      </View>

      <SectionTitle>{t("status.fileSystems.title")}</SectionTitle>
      {fileSystems?.map((fileSystem) => (
        <Fragment key={fileSystem.path}>
          <FileSystemRow fileSystem={fileSystem} onPress={() => onMeasure(fileSystem.path)} />
          <Divider />
        </Fragment>
      )) ?? (
        <Text tone="muted" className="px-4 py-2">
          {t("status.unknown")}
        </Text>
      )}

      <View className="gap-3 p-4">
        <Fact name={t("status.load")} value={sample.load?.map(figures.load).join(" · ") ?? t("status.unknown")} />
        {swap ? <Fact name={t("status.swap")} value={usedOf(swap)} /> : null}
        <Fact name={t("status.uptime")} value={figures.uptime(sample.uptimeSeconds)} />
        <Fact name={t("status.operatingSystem")} value={sample.system ?? t("status.unknown")} />
      </View>
    </ScrollView>
  );
}

interface FailedServicesProps {
  monitor: StatusMonitor;
  services?: readonly Service[];
  section: "units" | "containers";
}

function FailedServices({ monitor, services = [], section }: FailedServicesProps) {
  const { t } = useTranslation();
  const failed = services.filter(({ fault }) => fault);
  return (
    <>
      {failed.slice(0, MOST_FAILED_ROWS).map((service) => (
        <Fragment key={serviceKey(service)}>
          <ServiceRow monitor={monitor} service={service} />
          <Divider />
        </Fragment>
      ))}
      {failed.length > MOST_FAILED_ROWS ? (
        <TextButton
          className="px-4"
          label={t("status.units.allFailed", { total: failed.length })}
          onPress={() => monitor.show(section)}
        />
      ) : null}
    </>
  );
}

function FileSystemRow({ fileSystem, onPress }: { fileSystem: FileSystem; onPress: () => void }) {
  const { t } = useTranslation();
  const { percent, bytes } = useFigures();
  const usedOf = useUsedOf();
  const { path, device, type, isReadOnly, space, inodes } = fileSystem;
  const title = displayPath(toRemotePath(path));
  const source = [
    displayPath(toRemotePath(device)),
    type !== device && type,
    isReadOnly && t("status.fileSystems.readOnly"),
  ]
    .filter(Boolean)
    .join(" · ");
  if (!space) {
    return (
      <Row title={title} detail={source}>
        <DetailLine tone="danger" text={t("status.fileSystems.hung")} />
      </Row>
    );
  }

  const share = (
    <Text variant="label" tone={usageTone(space.share)} className="ml-auto">
      {percent(space.share)}
    </Text>
  );
  return (
    <Row title={title} tag={share} onPress={onPress}>
      <View className="py-1">
        <UsageBar share={space.share} />
      </View>
      <DetailLine text={usedOf(space)} figure={t("status.fileSystems.free", { size: bytes(space.available) })} />
      <View className="flex-row gap-3">
        <Text variant="detail" numberOfLines={2} className="flex-1">
          {source}
        </Text>
        <Text variant="detail" tone={levelOf(inodes?.share) === "normal" ? "muted" : usageTone(inodes?.share)}>
          {t("status.fileSystems.inodes", { share: percent(inodes?.share) })}
        </Text>
      </View>
    </Row>
  );
}

function useUsedOf(): (usage: Usage) => string {
  const { t } = useTranslation();
  const { bytes } = useFigures();
  return ({ used, total }) => t("status.usedOf", { used: bytes(used), total: bytes(total) });
}
