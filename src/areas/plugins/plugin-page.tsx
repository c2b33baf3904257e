import { useTranslation } from "react-i18next";
import { Banner } from "~/components/banner";
import { Divider } from "~/components/divider";
import { Fact } from "~/components/fact";
import { Fields } from "~/components/fields";
import { Row } from "~/components/row";
import { ScrollScreen } from "~/components/screen";
import { SectionTitle } from "~/components/section-title";
import { SwitchRow } from "~/components/switch";
import { useFormat } from "~/hooks/use-format";
import { useGoBack } from "~/hooks/use-go-back";
import { MOST_ERRORS, STORAGE_BYTES } from "~/sandbox/limits";
import { failedTooOften } from "~/sandbox/installed-plugins";
import type { Plugin } from "~/store/plugins";
import { PermissionList } from "./permission-list";
import { PluginLog } from "./plugin-log";
import { usePluginActions, useStoredBytes } from "./use-plugin";

export function PluginPage({ plugin }: { plugin: Plugin }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { setEnabled, uninstall } = usePluginActions(plugin, useGoBack());
  const stored = useStoredBytes(plugin);
  const usage = { used: format.bytes(stored), quota: format.bytes(STORAGE_BYTES) };

  return (
    <ScrollScreen title={plugin.name}>
      {failedTooOften(plugin) ? (
        <Banner text={t("plugins.disabled.title", { errors: MOST_ERRORS })} detail={t("plugins.disabled.help")} />
      ) : null}
      <SwitchRow icon="power" title={t("plugins.enabled")} value={plugin.enabled} onChange={setEnabled} />
      <Divider />
      <Fields>
        {plugin.description ? <Fact name={t("plugins.facts.description")} value={plugin.description} /> : null}
        <Fact name={t("plugins.facts.version")} value={plugin.version} />
        <Fact name={t("plugins.facts.id")} value={plugin.id} />
        <Fact name={t("plugins.facts.installed")} value={format.dateTime(plugin.installedAt)} />
        <Fact name={t("plugins.facts.hash")} value={plugin.sourceHash} />
        {stored > 0 ? <Fact name={t("plugins.facts.stored")} value={t("plugins.facts.usage", usage)} /> : null}
      </Fields>
      <SectionTitle>{t("plugins.permissions.title")}</SectionTitle>
      <PermissionList permissions={plugin.permissions} />
      <Divider />
      <Row icon="trash-2" tone="danger" title={t("plugins.uninstall.action")} onPress={uninstall} />
      <Divider />
      <SectionTitle>{t("plugins.log.title")}</SectionTitle>
      <PluginLog plugin={plugin} />
    </ScrollScreen>
  );
}
