import { useTranslation } from "react-i18next";
import { DetailLine } from "~/components/detail-line";
import { IconButton } from "~/components/icon-button";
import { Row } from "~/components/row";
import { showConfirm } from "~/components/sheets/confirm";
import { Text } from "~/components/text";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useFormat } from "~/hooks/use-format";
import { removeRule } from "~/keychain/host-key-rules";
import type { KnownHostEntry } from "~/keychain/known-host-list";
import { forgetKey } from "~/keychain/known-hosts";

const ICONS = { trusted: "shield", key: "download", authority: "award", revoked: "slash" } as const;

export function KnownHostRow({
  id,
  kind,
  name,
  routes = [],
  labels,
  hostIds,
  algo,
  fingerprintSha256,
  addedAt,
}: KnownHostEntry) {
  const { t } = useTranslation();
  const { store } = useCore();
  const attempt = useAttempt();
  const format = useFormat();
  const endpoint = name || t("signIn.rules.hashedName");

  const forget = async () => {
    const texts = kind === "trusted" ? "keychain.knownHosts" : (`signIn.rules.${kind}` as const);
    const confirmed = await showConfirm({
      aboutHostIds: hostIds,
      title: t(`${texts}.forgetTitle`),
      message: t(`${texts}.forgetHelp`, { endpoint }),
      confirm: t("keychain.knownHosts.forget"),
      destructive: true,
    });
    if (confirmed) (kind === "trusted" ? forgetKey : removeRule)(store, id);
  };

  return (
    <Row
      icon={ICONS[kind]}
      iconTone={kind === "revoked" ? "danger" : undefined}
      title={endpoint}
      detail={kind === "trusted" ? undefined : t(`signIn.rules.${kind}.name`)}
      control={
        <IconButton
          icon="trash-2"
          tone="muted"
          label={t("keychain.knownHosts.forgetHost", { endpoint })}
          onPress={() => attempt(forget)}
        />
      }
    >
      {routes.some((route) => route.length > 0) &&
        routes.map((route) => (
          <Text key={route.join()} variant="detail">
            {route.length > 0
              ? t("keychain.knownHosts.through", { route: route.join(" → ") })
              : t("keychain.knownHosts.direct")}
          </Text>
        ))}
      {labels ? <DetailLine text={labels} tone="ink" /> : null}
      <DetailLine text={algo} />
      <Text selectable variant="detail">
        {fingerprintSha256}
      </Text>
      <DetailLine text={format.dateTime(addedAt)} />
    </Row>
  );
}
