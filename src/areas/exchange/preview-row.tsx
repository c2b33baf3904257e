import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatAddress } from "~/addresses/address";
import { typeIcons } from "~/areas/tunnels/looks";
import { CodeBlock } from "~/components/code-block";
import { DetailLine } from "~/components/detail-line";
import { Icon } from "~/components/icon";
import { Row } from "~/components/row";
import { SectionTitle } from "~/components/section-title";
import { SwitchRow } from "~/components/switch";
import { Text } from "~/components/text";
import type { Tone } from "~/constants/theme";
import { type PreviewItem, revealMarks, type ShownHost } from "~/exchange/preview";
import { useValidationText } from "~/hooks/use-validation-text";
import type { Host } from "~/store/hosts";
import { formatRoute } from "~/tunnels/route";

const FEW = 3;
const MANY = 40;
const EXCERPT_LENGTH = 200;

interface PreviewRowProps {
  item: PreviewItem;
  onChangeUpdate: (hostId: string, isAccepted: boolean) => void;
}

export function PreviewRow({ item, onChangeUpdate }: PreviewRowProps) {
  const { t } = useTranslation();

  switch (item.kind) {
    case "heading":
      return <SectionTitle>{t(`exchange.sections.${item.section}`)}</SectionTitle>;

    case "host": {
      const { host, startup } = item;
      return (
        <Row icon="server" title={host.label} detail={addressOf(host)}>
          {factsOf(t, item).map((fact) => (
            <DetailLine key={fact.text} {...fact} />
          ))}
          {startup ? <DetailLine tone="waiting" text={t("exchange.preview.runs", { name: startup.name })} /> : null}
        </Row>
      );
    }

    case "update":
      return <UpdateRow {...item} onChange={onChangeUpdate} />;

    case "key": {
      const { name, fingerprint, prepared, certificate } = item.key;
      return (
        <Row icon="key" title={name} detail={fingerprint}>
          {prepared ? null : <DetailLine text={t("exchange.preview.savedKey")} />}
          {certificate ? (
            <DetailLine text={t(prepared ? "exchange.preview.certificate" : "exchange.preview.newCertificate")} />
          ) : null}
        </Row>
      );
    }

    case "authority":
      return (
        <Row icon="award" iconTone="waiting" title={item.rule.fingerprintSha256}>
          <Text variant="detail">{t("exchange.preview.vouchesFor", { hosts: revealMarks(item.rule.hosts) })}</Text>
        </Row>
      );

    case "startup": {
      const detail = t("exchange.preview.runsOn", {
        labels: listSome(
          t,
          item.hosts.map(({ label }) => label),
          FEW,
        ),
      });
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
            {excerptOf(item.snippet.body)}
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

    case "notes":
      return <NotesRow {...item} />;
  }
}

type ItemOfKind<Kind> = Extract<PreviewItem, { kind: Kind }>;

/** Shows what a saved host loses and gains, with the switch that accepts it. */
function UpdateRow({
  update,
  before,
  after,
  onChange,
}: ItemOfKind<"update"> & { onChange: PreviewRowProps["onChangeUpdate"] }) {
  const { t } = useTranslation();
  const describe = (shown: ShownHost): string[] => [
    addressOf(shown.host),
    ...factsOf(t, shown).map(({ text }) => text),
    t("exchange.preview.keepAlive", { seconds: shown.host.keepAliveSec }),
  ];
  const hasCredential = ({ host }: ShownHost): boolean => Boolean(host.credentialId ?? host.missingCredential);
  const [old, fresh] = [describe(before), [...describe(after), ...update.tunnels.map(formatRoute)]];
  const lost = old.filter((text) => !fresh.includes(text)).join(" · ");
  const gained = fresh.filter((text) => !old.includes(text)).join(" · ");
  const lines = [
    lost && t("exchange.preview.before", { text: lost }),
    gained && t("exchange.preview.after", { text: gained }),
    hasCredential(before) && !hasCredential(after) && t("exchange.preview.asksAgain"),
  ];
  return (
    <SwitchRow
      icon="refresh-cw"
      title={before.host.label}
      detail={lines.filter(Boolean).join("\n")}
      value={update.isAccepted}
      onChange={(isAccepted) => onChange(before.host.id, isAccepted)}
    />
  );
}

function NotesRow({ notes, isProblem }: ItemOfKind<"notes">) {
  const { t } = useTranslation();
  const validationText = useValidationText();
  const { reason, message, command } = notes[0]!;
  const names = [...new Set(notes.map(({ text }) => text))];
  const lines = reason === "unsupported" ? [] : [...new Set(notes.flatMap(({ line }) => line ?? []))];
  const places = lines.slice(0, FEW).map(({ file, number, text }) => excerptOf(`${file}:${number}  ${text}`));
  if (lines.length > FEW) places.push(`+${lines.length - FEW}`);
  return (
    <View className="flex-row gap-4 px-4 py-3">
      <Icon name={isProblem ? "alert-triangle" : "minus-circle"} tone={isProblem ? "waiting" : "muted"} />
      <View className="flex-1 gap-1">
        <Text variant="label">{listSome(t, names, MANY)}</Text>
        <Text variant="detail">{t(`exchange.reasons.${reason}`)}</Text>
        {message ? <Text variant="detail">{validationText(message)}</Text> : null}
        {command || places.length > 0 ? <CodeBlock>{command ?? places.join("\n")}</CodeBlock> : null}
      </View>
    </View>
  );
}

function factsOf(
  t: TFunction,
  { host, jumpHost, credentialNames, forwardedKeyNames }: ShownHost,
): { text: string; tone?: Tone }[] {
  const plain = [
    jumpHost && t("exchange.preview.through", { label: jumpHost.label }),
    credentialNames[0] && t("exchange.preview.signsInWith", { names: listSome(t, credentialNames, MANY) }),
    host.hostKeyAlias && t("exchange.preview.hostKeyAlias", { name: excerptOf(host.hostKeyAlias) }),
  ];
  const risky = [
    forwardedKeyNames[0] && t("exchange.preview.forwards", { names: listSome(t, forwardedKeyNames, FEW) }),
    host.legacyAlgorithms && t("exchange.preview.legacy"),
    host.programsCopy === "always" && t("exchange.preview.copies"),
  ];
  return [
    ...plain.flatMap((text) => (text ? { text } : [])),
    ...risky.flatMap((text) => (text ? { text, tone: "waiting" as const } : [])),
  ];
}

function addressOf(host: Host): string {
  return revealMarks(formatAddress({ ...host, username: host.username.slice(0, EXCERPT_LENGTH) }));
}

function excerptOf(text: string): string {
  return revealMarks(text.slice(0, EXCERPT_LENGTH));
}

/** Writes "a, b, +3". */
function listSome(t: TFunction, names: readonly string[], most: number): string {
  const rest = names.length > most ? [`+${names.length - most}`] : [];
  return [...names.slice(0, most).map(excerptOf), ...rest].join(t("exchange.separator"));
}
