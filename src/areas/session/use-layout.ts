import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import type { Choice } from "~/components/sheets/choices";
import { useSetting } from "~/hooks/use-stored";
import type { Settings } from "~/store/settings";

/** Android's own line between a phone and a tablet. */
const TABLET_SHORT_SIDE = 600;

export function useCanSplit(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= TABLET_SHORT_SIDE;
}

/** The panel layout in force: the setting on a tablet, and one pane anywhere smaller. */
export function useLayout(): Settings["layout"] {
  const [layout] = useSetting("layout");
  return useCanSplit() ? layout : "single";
}

export function useLayoutChoices(): Choice<Settings["layout"]>[] {
  const { t } = useTranslation();
  return [
    { value: "single", icon: "square", label: t("session.layout.single") },
    { value: "splitH", icon: "columns", label: t("session.layout.splitH") },
    { value: "splitV", icon: "credit-card", label: t("session.layout.splitV") },
  ];
}
