import { useTranslation } from "react-i18next";
import { CodeBlock } from "~/components/code-block";
import { DetailLine } from "~/components/detail-line";
import { Fields } from "~/components/fields";
import { Row } from "~/components/row";
import { Text } from "~/components/text";
import { useFormat } from "~/hooks/use-format";
import { MOST_ERRORS, RUN_SECONDS } from "~/sandbox/limits";
import type { LogEntry, Plugin } from "~/store/plugins";
import { usePluginLog } from "./use-plugin";

export function PluginLog({ plugin }: { plugin: Plugin }) {
  const { t } = useTranslation();
  const entries = usePluginLog(plugin);
  if (entries.length > 0) return entries.map((entry, index) => <LogRow key={index} {...entry} />);
  return (
    <Fields>
      <Text tone="muted">{t("plugins.log.empty")}</Text>
    </Fields>
  );
}

function LogRow({ event, at, times }: LogEntry) {
  const { t } = useTranslation();
  const format = useFormat();
  const when = <DetailLine text={format.dateTime(at)} figure={times > 1 ? `×${times}` : undefined} />;

  switch (event.kind) {
    case "refusal":
      return (
        <Row
          icon="slash"
          iconTone="waiting"
          title={t("plugins.log.refused", { method: event.method })}
          detail={t(`plugins.refusals.${event.code}`)}
        >
          {when}
        </Row>
      );
    case "error":
      return (
        <Row
          icon="alert-triangle"
          iconTone="danger"
          title={t(`plugins.faults.${event.code}`, { seconds: RUN_SECONDS })}
          detail={event.line ? t("plugins.log.line", { line: event.line }) : undefined}
        >
          {event.detail ? <CodeBlock>{event.detail}</CodeBlock> : null}
          {when}
        </Row>
      );
    case "disabled":
      return (
        <Row icon="power" iconTone="danger" title={t("plugins.disabled.title", { errors: MOST_ERRORS })}>
          {when}
        </Row>
      );
  }
}
