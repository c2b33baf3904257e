import { useTranslation } from "react-i18next";
import { DetailLine } from "~/components/detail-line";
import { IconButton } from "~/components/icon-button";
import { Row } from "~/components/row";
import { showConfirm } from "~/components/sheets/confirm";
import { Text } from "~/components/text";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useFormat } from "~/hooks/use-format";
import type { ListedKnownHost } from "~/keychain/known-hosts";

export function KnownHostRow({ id, endpoint, routes = [], labels, algo, fingerprintSha256, addedAt }: ListedKnownHost) {
  const { t } = useTranslation();
  const { knownHosts } = useCore().store;
  const attempt = useAttempt();
  const format = useFormat();

  const forget = async () => {
    const confirmed = await showConfirm({
      title: t("keychain.knownHosts.forgetTitle"),
      message: t("keychain.knownHosts.forgetHelp", { endpoint }),
      confirm: t("keychain.knownHosts.forget"),
      destructive: true,
    });
    if (confirmed) knownHosts.remove(id);
  };

  return (
    <Row
      icon="shield"
      title={endpoint}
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
