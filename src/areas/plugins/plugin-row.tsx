import { useTranslation } from "react-i18next";
import { LinkRow } from "~/components/link-row";
import { Switch } from "~/components/switch";
import { Text } from "~/components/text";
import { MOST_ERRORS } from "~/sandbox/limits";
import { failedTooOften } from "~/sandbox/installed-plugins";
import type { Plugin } from "~/store/plugins";
import { usePluginActions } from "./use-plugin";

export function PluginRow({ plugin }: { plugin: Plugin }) {
  const { t } = useTranslation();
  const { setEnabled } = usePluginActions(plugin);
  const { id, name, version, enabled } = plugin;
  const permissions = plugin.permissions.map((permission) => t(`plugins.permissions.${permission}.title`));

  return (
    <LinkRow
      href={`/settings/plugins/${id}`}
      icon="package"
      iconTone={enabled ? "ink" : "muted"}
      title={name}
      detail={t("common.version", { version })}
      trailing={null}
      control={<Switch label={t("plugins.enable", { name })} value={enabled} onChange={setEnabled} />}
    >
      <Text variant="detail">{permissions.join(" · ") || t("plugins.permissions.none.title")}</Text>
      {failedTooOften(plugin) ? (
        <Text variant="detail" tone="danger">
          {t("plugins.disabled.title", { errors: MOST_ERRORS })}
        </Text>
      ) : null}
    </LinkRow>
  );
}
