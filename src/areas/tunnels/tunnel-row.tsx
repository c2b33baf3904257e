import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "~/components/row";
import { Switch } from "~/components/switch";
import { Text } from "~/components/text";
import { useCore } from "~/hooks/use-core";
import { useFormat } from "~/hooks/use-format";
import { useOnline } from "~/hooks/use-online";
import { useLiveState } from "~/hooks/use-sessions";
import { useTunnelStatus } from "~/hooks/use-tunnel-status";
import type { Tunnel } from "~/store/tunnels";
import { formatRoute, tunnelTitle } from "~/tunnels/route";
import { isOn, type TunnelStatus } from "~/tunnels/status";
import { stateTones, typeIcons } from "./looks";
import { useTunnelMenu } from "./use-tunnel-menu";

export const TunnelRow = memo(function TunnelRow({ tunnel }: { tunnel: Tunnel }) {
  const { t } = useTranslation();
  const { tunnels } = useCore();
  const status = useTunnelStatus(tunnel.id);
  const showMenu = useTunnelMenu(tunnel);
  const online = useOnline();
  const connected = useLiveState(tunnel.hostId) !== undefined;
  const name = tunnelTitle(tunnel);
  const tone = stateTones[status.state];
  const on = isOn(status);

  return (
    <Row
      icon={typeIcons[tunnel.type]}
      iconTone={tone}
      title={name}
      detail={tunnel.name && formatRoute(tunnel)}
      onPress={showMenu}
      control={
        <Switch
          label={t("tunnels.run", { name })}
          value={on}
          disabled={!on && !online && !connected}
          onChange={(start) => (start ? tunnels.start(tunnel.id) : tunnels.stop(tunnel.id))}
        />
      }
    >
      <Text variant="detail" tone={tone} aria-live="polite">
        {`${t(`tunnels.types.${tunnel.type}.name`)} · ${t(`tunnels.states.${status.state}`)}`}
      </Text>
      <StatusLines status={status} />
    </Row>
  );
});

function StatusLines({ status }: { status: TunnelStatus }) {
  const { t } = useTranslation();
  const { bytes } = useFormat();
  const { state, lastError, awaits } = status;
  const traffic = { sent: bytes(status.bytesSent), received: bytes(status.bytesReceived) };

  return (
    <>
      {state === "active" ? (
        <>
          <Text variant="detail">{t("tunnels.connections", { count: status.connections })}</Text>
          <Text variant="detail">{t("tunnels.traffic", traffic)}</Text>
        </>
      ) : null}
      {lastError ? (
        <Text role="alert" variant="detail" tone="danger">
          {t(`errors.${lastError}`)}
        </Text>
      ) : null}
      {awaits && awaits !== "connection" ? <Text variant="detail">{t(`tunnels.awaits.${awaits}`)}</Text> : null}
    </>
  );
}
