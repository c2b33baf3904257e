import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "~/hooks/use-format";

type Figure = (value: number | undefined) => string;

/** Puts a server's figures into words. Each function says "Unknown" for a figure that the server did not give. */
export function useFigures(): Record<"percent" | "bytes" | "rate" | "load" | "uptime", Figure> {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { bytes } = useFormat();

  return useMemo(() => {
    const figure =
      (format: (value: number) => string): Figure =>
      (value) =>
        value === undefined ? t("status.unknown") : format(value);
    const twoDecimals = new Intl.NumberFormat(language, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
    return {
      percent: figure((share) => `${Math.round(share * 100)}%`),
      bytes: figure(bytes),
      rate: figure((count) => `${bytes(Math.round(count))}/s`),
      load: figure((load) => twoDecimals.format(load)),
      uptime: figure((seconds) => {
        const minutes = Math.floor(seconds / 60);
        const values = {
          days: Math.floor(minutes / 1440),
          hours: Math.floor(minutes / 60) % 24,
          minutes: minutes % 60,
        };
        return values.days > 0 ? t("status.daysAndHours", values) : t("status.hoursAndMinutes", values);
      }),
    };
  }, [t, language, bytes]);
}
