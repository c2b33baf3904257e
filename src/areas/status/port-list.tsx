import { useTranslation } from "react-i18next";
import { TunnelRow } from "~/areas/tunnels/tunnel-row";
import { LongList } from "~/components/long-list";
import { Row } from "~/components/row";
import { TextButton } from "~/components/text-button";
import type { HostConnection } from "~/connections/host-connection";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useRecords } from "~/hooks/use-stored";
import type { StatusMonitor } from "~/status/monitor";
import { findTunnel, listensEverywhere, openTunnel } from "~/status/port-tunnel";
import type { ListeningPort } from "~/status/sample";
import { SudoBanner } from "./sudo";

interface PortListProps {
  monitor: StatusMonitor;
  ports: readonly ListeningPort[];
  isRoot: boolean;
}

const keyOf = ({ protocol, address, port }: ListeningPort): string => `${protocol} ${address} ${port}`;

export function PortList({ monitor, ports, isRoot }: PortListProps) {
  const { t } = useTranslation();
  return (
    <>
      {!isRoot && ports.some(({ program }) => !program) ? (
        <SudoBanner monitor={monitor} text={t("status.ports.rootSeesMore")} />
      ) : null}
      <LongList
        items={ports}
        keyOf={keyOf}
        renderItem={({ item }) => <PortRow connection={monitor.connection} port={item} />}
      />
    </>
  );
}

function PortRow({ connection, port }: { connection: HostConnection; port: ListeningPort }) {
  const { t } = useTranslation();
  const { store, tunnels, services } = useCore();
  const attempt = useAttempt();
  const saved = useRecords(store.tunnels);
  // A tunnel goes to where the saved host leads now, and SSH forwards only TCP.
  const canTunnel = !connection.isOutdated && port.protocol === "tcp";
  const tunnel = canTunnel ? findTunnel(saved, connection.host.id, port) : undefined;
  const open = () => openTunnel({ store, tunnels }, connection.host.id, port, services.cipher.randomId());

  return (
    <>
      <Row
        title={port.program ? `${port.port} · ${port.program}` : String(port.port)}
        detail={`${port.protocol.toUpperCase()} · ${listensEverywhere(port) ? t("status.ports.everyAddress") : port.address}`}
        control={
          canTunnel && !tunnel ? (
            <TextButton
              className="px-3"
              label={t("status.ports.tunnel")}
              aria-label={t("status.ports.tunnelTo", { port: port.port })}
              onPress={() => attempt(open)}
            />
          ) : null
        }
      />
      {tunnel ? <TunnelRow tunnel={tunnel} /> : null}
    </>
  );
}
