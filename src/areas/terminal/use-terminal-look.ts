import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSetting } from "~/hooks/use-stored";
import { useScheme } from "~/hooks/use-theme";
import { paletteFor } from "~/terminal/color-schemes";
import type { Look } from "~/terminal/look";

export function useTerminalLook(): Look {
  const { t } = useTranslation();
  const [font] = useSetting("terminalFont");
  const [fontSize] = useSetting("fontSize");
  const [cursor] = useSetting("cursor");
  const [scrollbackLines] = useSetting("scrollbackLines");
  const [announceOutput] = useSetting("announceOutput");
  const [predictEcho] = useSetting("predictEcho");
  const [colorScheme] = useSetting("colorScheme");
  const palette = paletteFor(colorScheme, useScheme());
  const inputLabel = t("terminal.input");

  return useMemo(
    () => ({ font, fontSize, cursor, scrollbackLines, announceOutput, predictEcho, palette, inputLabel }),
    [font, fontSize, cursor, scrollbackLines, announceOutput, predictEcho, palette, inputLabel],
  );
}
