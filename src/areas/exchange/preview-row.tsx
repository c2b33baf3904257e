import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { typeIcons } from "~/areas/tunnels/looks";
import { CodeBlock } from "~/components/code-block";
import { DetailLine } from "~/components/detail-line";
import { Row } from "~/components/row";
import { SectionTitle } from "~/components/section-title";
import { Text } from "~/components/text";
import { type PreviewItem, revealMarks } from "~/exchange/preview";
import { formatRoute } from "~/tunnels/route";

const HOSTS_NAMED = 3;
const EXCERPT_LENGTH = 200;

export function PreviewRow({ item }: { item: PreviewItem }) {
  const { t } = useTranslation();

  switch (item.kind) {
    case "heading":
      return <SectionTitle>{t(`exchange.sections.${item.section}`)}</SectionTitle>;

    case "host": {
      const { host, jumpHost, startup } = item;
      return (
        <Row
          icon="server"
          title={host.label}
          detail={revealMarks(formatAddress({ ...host, username: host.username.slice(0, EXCERPT_LENGTH) }))}
        >
          {jumpHost ? <DetailLine text={t("exchange.preview.through", { label: jumpHost.label })} /> : null}
          {startup ? <DetailLine tone="waiting" text={t("exchange.preview.runs", { name: startup.name })} /> : null}
          {host.legacyAlgorithms ? <DetailLine tone="waiting" text={t("exchange.preview.legacy")} /> : null}
        </Row>
      );
    }

    case "startup": {
      const labels = item.hosts.slice(0, HOSTS_NAMED).map(({ label }) => label);
      if (item.hosts.length > HOSTS_NAMED) labels.push(`+${item.hosts.length - HOSTS_NAMED}`);
      const detail = t("exchange.preview.runsOn", { labels: labels.join(t("exchange.separator")) });
      return (
        <Row icon="zap" iconTone="waiting" title={item.snippet.name} detail={detail}>
          <CodeBlock>{revealMarks(item.snippet.body)}</CodeBlock>
        </Row>
      );
    }

    case "snippet":
      return (
        <Row icon="code" title={item.snippet.name}>
          <Text variant="detail" numberOfLines={2}>
            {revealMarks(item.snippet.body.slice(0, EXCERPT_LENGTH))}
          </Text>
        </Row>
      );

    case "tunnel": {
      const { tunnel, host } = item;
      const route = formatRoute(tunnel);
      const type = t(`tunnels.types.${tunnel.type}.name`);
      const detail = `${type} · ${t("exchange.preview.through", { label: host?.label })}`;
      return (
        <Row
          icon={typeIcons[tunnel.type]}
          iconTone={tunnel.autoStart ? "waiting" : "ink"}
          title={route}
          detail={detail}
        >
          {tunnel.type === "dynamic" || route.includes(tunnel.destHost) ? null : (
            <Text variant="detail">{tunnel.destHost}</Text>
          )}
        </Row>
      );
    }

    case "note": {
      const { line, reason } = item.note;
      const text = revealMarks(item.note.text.slice(0, EXCERPT_LENGTH));
      const title = line ? t("exchange.preview.line", { line, text }) : text;
      return <Row icon="minus-circle" iconTone="muted" title={title} detail={t(`exchange.reasons.${reason}`)} />;
    }
  }
}
