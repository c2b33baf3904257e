import { useTranslation } from "react-i18next";
import { PluginList } from "~/areas/plugins/plugin-list";
import { useInstallPlugin } from "~/areas/plugins/use-install-plugin";
import { Banner } from "~/components/banner";
import { IconButton } from "~/components/icon-button";
import { Screen } from "~/components/screen";

export default function PluginsRoute() {
  const { t } = useTranslation();
  const { install, problem, dismiss } = useInstallPlugin();
  return (
    <Screen title={t("plugins.title")} actions={<IconButton icon="plus" label={t("plugins.add")} onPress={install} />}>
      {problem ? <Banner text={problem.title} detail={problem.cause} onDismiss={dismiss} /> : null}
      <PluginList onInstall={install} />
    </Screen>
  );
}
