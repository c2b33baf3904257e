import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { FontSizeStepper } from "~/areas/terminal/font-size-stepper";
import { TerminalPreview } from "~/areas/terminal/terminal-preview";
import { Fields } from "~/components/fields";
import { Row } from "~/components/row";
import { Screen } from "~/components/screen";
import { SelectField } from "~/components/select-field";
import { SwitchRow } from "~/components/switch";
import { useSetting } from "~/hooks/use-stored";
import { COLOR_SCHEMES, schemeName } from "~/terminal/color-schemes";
import { CURSORS, SCROLLBACK_CHOICES, TERMINAL_FONTS } from "~/terminal/look";

export default function TerminalSettings() {
  const { t } = useTranslation();
  const [font, setFont] = useSetting("terminalFont");
  const [scheme, setScheme] = useSetting("colorScheme");
  const [cursor, setCursor] = useSetting("cursor");
  const [scrollback, setScrollback] = useSetting("scrollbackLines");
  const [predict, setPredict] = useSetting("predictEcho");
  const [announce, setAnnounce] = useSetting("announceOutput");

  return (
    <Screen title={t("terminal.title")}>
      <TerminalPreview />
      <ScrollView contentContainerClassName="pb-6">
        <Row title={t("terminal.fontSize.title")} control={<FontSizeStepper />} />
        <Fields>
          <SelectField
            label={t("terminal.settings.font")}
            value={font}
            choices={TERMINAL_FONTS.map((value) => ({ value, label: value }))}
            onChange={setFont}
          />
          <SelectField
            label={t("terminal.settings.colorScheme")}
            value={scheme}
            choices={COLOR_SCHEMES.map((value) => ({ value, label: schemeName(value) }))}
            onChange={setScheme}
          />
          <SelectField
            label={t("terminal.settings.cursor")}
            value={cursor}
            choices={CURSORS.map((value) => ({ value, label: t(`terminal.settings.cursors.${value}`) }))}
            onChange={setCursor}
          />
          <SelectField
            label={t("terminal.settings.scrollback")}
            value={scrollback}
            choices={SCROLLBACK_CHOICES.map((value) => ({ value, label: t("terminal.settings.lines", { value }) }))}
            onChange={setScrollback}
          />
        </Fields>
        <SwitchRow
          title={t("terminal.settings.predict")}
          detail={t("terminal.settings.predictHelp")}
          value={predict}
          onChange={setPredict}
        />
        <SwitchRow
          title={t("terminal.settings.announce")}
          detail={t("terminal.settings.announceHelp")}
          value={announce}
          onChange={setAnnounce}
        />
      </ScrollView>
    </Screen>
  );
}
