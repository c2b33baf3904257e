import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "~/components/banner";
import { DetailLine } from "~/components/detail-line";
import { EmptyState } from "~/components/empty-state";
import type { IconName } from "~/components/icon";
import { Row } from "~/components/row";
import { SearchableList } from "~/components/searchable-list";
import type { Tone } from "~/constants/theme";
import type { StatusMonitor } from "~/status/monitor";
import type { Containers, Health, Service } from "~/status/sample";
import { faultText } from "./fault-text";
import { SudoBanner } from "./sudo";
import { useServiceMenu } from "./use-service-menu";

/** Each state has a shape as well as a colour. */
const healthLooks: Record<Health, { icon: IconName; tone: Tone }> = {
  failed: { icon: "alert-circle", tone: "danger" },
  changing: { icon: "loader", tone: "waiting" },
  running: { icon: "check-circle", tone: "ok" },
  stopped: { icon: "minus-circle", tone: "muted" },
};

export const serviceKey = (service: Service): string => ("engine" in service ? service.id : service.name);
const detailOf = (service: Service): string => ("engine" in service ? service.image : service.description);
const textOf = (service: Service): string => `${service.name} ${service.state} ${detailOf(service)}`;

/** Lists systemd's units, or containers. */
export function ServiceList({ monitor, services }: { monitor: StatusMonitor; services: readonly Service[] }) {
  const { t } = useTranslation();
  const renderRow = useCallback((service: Service) => <ServiceRow monitor={monitor} service={service} />, [monitor]);
  return (
    <SearchableList
      label={t("common.search")}
      items={services}
      keyOf={serviceKey}
      textOf={textOf}
      renderRow={renderRow}
    />
  );
}

export function ContainerList({ monitor, containers }: { monitor: StatusMonitor; containers: Containers }) {
  const { t } = useTranslation();
  const { list, rootSeesMore, problem: cause } = containers;
  const problem = cause && (cause.kind === "error" ? cause.text : t(`status.containers.${cause.kind}`));
  const empty = problem ? (
    <EmptyState icon="help-circle" title={t("status.unknown")} help={problem} />
  ) : (
    <EmptyState icon="box" title={t("status.containers.none")} help={t("status.containers.noneHelp")} />
  );
  return (
    <>
      {rootSeesMore ? <SudoBanner monitor={monitor} text={t("status.containers.rootSeesMore")} /> : null}
      {problem && list.length > 0 ? <Banner text={t("status.containers.incomplete")} detail={problem} /> : null}
      {list.length > 0 ? <ServiceList monitor={monitor} services={list} /> : empty}
    </>
  );
}

export function ServiceRow({ monitor, service }: { monitor: StatusMonitor; service: Service }) {
  const { t } = useTranslation();
  const showMenu = useServiceMenu(monitor, service);
  const { icon, tone } = healthLooks[service.health];
  const fault = faultText(t, service);
  // A container's state also says for how long it has been so.
  const detail = fault && "engine" in service ? `${service.state} · ${service.image}` : detailOf(service);
  return (
    <Row icon={icon} iconTone={tone} title={service.name} onPress={showMenu}>
      <DetailLine text={fault ?? service.state} tone={tone} />
      {detail ? <DetailLine text={detail} /> : null}
    </Row>
  );
}
