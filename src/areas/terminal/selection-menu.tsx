import { useTranslation } from "react-i18next";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import { Unfocusable } from "~/components/unfocusable";
import type { SelectionBounds } from "~/terminal/protocol";

const ACTIONS = [
  ["copy", "common.copy"],
  ["paste", "common.paste"],
  ["share", "common.share"],
  ["all", "terminal.selectAll"],
] as const;

const HEIGHT = 48;
const GAP = 12;

/** Places the menu above the selection if there is room, else below it, else over its middle. */
function placement({ top, bottom, pageHeight }: SelectionBounds): number {
  const lowest = pageHeight - HEIGHT - GAP;
  if (top > HEIGHT + GAP) return Math.min(top - HEIGHT - GAP, lowest);
  return bottom < lowest ? Math.max(bottom, 0) + GAP : lowest / 2;
}

interface SelectionMenuProps {
  bounds: SelectionBounds;
  onAction: (action: (typeof ACTIONS)[number][0]) => void;
}

export function SelectionMenu({ bounds, onAction }: SelectionMenuProps) {
  const { t } = useTranslation();
  return (
    <Unfocusable
      role="menu"
      className="absolute flex-row self-center rounded-lg border-2 border-ink bg-ground px-1"
      style={{ top: placement(bounds) }}
    >
      {ACTIONS.map(([action, label]) => (
        <Touchable
          key={action}
          role="menuitem"
          className="h-11 min-w-11 items-center justify-center px-2.5"
          onPress={() => onAction(action)}
        >
          <Text variant="label" maxFontSizeMultiplier={1.1}>
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </Unfocusable>
  );
}
