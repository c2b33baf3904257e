import { useTranslation } from "react-i18next";
import { RadioGroup } from "~/components/choice-row";
import { ScrollScreen } from "~/components/screen";
import { languageNames, languages } from "~/constants/languages";
import { useSetting } from "~/hooks/use-stored";

export default function LanguageRoute() {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting("language");
  const choices = [
    { value: "system", label: t("settings.system") } as const,
    ...languages.map((value) => ({ value, label: languageNames[value] })),
  ];
  return (
    <ScrollScreen title={t("settings.language")}>
      <RadioGroup label={t("settings.language")} value={language} choices={choices} onChange={setLanguage} />
    </ScrollScreen>
  );
}
