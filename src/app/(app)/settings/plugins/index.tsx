import { useTranslation } from "react-i18next";
import { PluginList } from "~/areas/plugins/plugin-list";
import { useInstallPlugin } from "~/areas/plugins/use-install-plugin";
import { Banner } from "~/components/banner";
import { IconButton } from "~/components/icon-button";
import { Screen } from "~/components/screen";
import { TextButton } from "~/components/text-button";

export default function PluginsRoute() {
  const { t } = useTranslation();
  const { install, problem, dismiss } = useInstallPlugin();
  return (
    <Screen title={t("plugins.title")} actions={<IconButton icon="plus" label={t("plugins.add")} onPress={install} />}>
      {problem ? (
        <Banner text={problem.title} detail={problem.cause}>
          <TextButton label={t("common.dismiss")} onPress={dismiss} />
        </Banner>
      ) : null}
      <PluginList onInstall={install} />
    </Screen>
  );
}
