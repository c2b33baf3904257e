import { useTranslation } from "react-i18next";
import { RadioGroup } from "~/components/choice-row";
import { ScrollScreen } from "~/components/screen";
import { useSetting } from "~/hooks/use-stored";

export default function ThemeRoute() {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting("theme");
  const choices = [
    { value: "system", icon: "smartphone", label: t("settings.system") },
    { value: "light", icon: "sun", label: t("settings.theme.light") },
    { value: "dark", icon: "moon", label: t("settings.theme.dark") },
  ] as const;
  return (
    <ScrollScreen title={t("settings.theme.title")}>
      <RadioGroup label={t("settings.theme.title")} value={theme} choices={choices} onChange={setTheme} />
    </ScrollScreen>
  );
}
