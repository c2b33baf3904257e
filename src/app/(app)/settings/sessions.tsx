import { useTranslation } from "react-i18next";
import { useLayoutChoices } from "~/areas/session/use-layout";
import { RadioGroup } from "~/components/choice-row";
import { ScrollScreen } from "~/components/screen";
import { SectionTitle } from "~/components/section-title";
import { SwitchRow } from "~/components/switch";
import { Text } from "~/components/text";
import { useSetting } from "~/hooks/use-stored";
import type { HostDefaults } from "~/store/hosts";

function HostDefaultRow({ name }: { name: keyof HostDefaults }) {
  const { t } = useTranslation();
  const [value, setValue] = useSetting(name);
  return (
    <SwitchRow
      title={t(`hosts.fields.${name}`)}
      detail={t(`hosts.fields.${name}Help`)}
      value={value}
      onChange={setValue}
    />
  );
}

export default function SessionSettingsRoute() {
  const { t } = useTranslation();
  const [keepAwake, setKeepAwake] = useSetting("keepAwake");
  const [layout, setLayout] = useSetting("layout");
  const layouts = useLayoutChoices();

  return (
    <ScrollScreen title={t("session.tabs")}>
      <SwitchRow
        icon="sun"
        title={t("settings.keepAwake")}
        detail={t("settings.keepAwakeHelp")}
        value={keepAwake}
        onChange={setKeepAwake}
      />
      <SectionTitle>{t("tmux.newHosts")}</SectionTitle>
      <HostDefaultRow name="resumeWithTmux" />
      <HostDefaultRow name="useMosh" />
      <SectionTitle>{t("session.layout.title")}</SectionTitle>
      <Text variant="detail" className="px-4">
        {t("settings.layoutHelp")}
      </Text>
      <RadioGroup label={t("session.layout.title")} value={layout} choices={layouts} onChange={setLayout} />
    </ScrollScreen>
  );
}
