import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "~/components/icon-button";
import { IconSwitch } from "~/components/icon-switch";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import { Spinner } from "~/components/spinner";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import { useCore } from "~/hooks/use-core";
import type { Viewer } from "~/viewer/viewer";

interface ViewerToolbarProps {
  viewer: Viewer;
  canGrow: boolean;
  /** This share of the text is above the screen. */
  fraction: number;
  onSearch: () => void;
}

export function ViewerToolbar({ viewer, canGrow, fraction, onSearch }: ViewerToolbarProps) {
  const { t } = useTranslation();
  const { state } = useCore().viewers;
  const wrap = useStore(state, (viewers) => viewers.wrap);
  const { following, isJumping } = useStore(viewer.state);
  const position = `${Math.round(fraction * 100)}%`;

  async function askPosition() {
    const typed = await showTextPrompt({
      title: t("viewer.goTo.title"),
      label: t("viewer.goTo.label"),
      confirm: t("common.go"),
      inputMode: "decimal",
      submit: (text) => (parsePercentage(text) <= 100 ? undefined : t("viewer.goTo.invalid")),
    });
    if (typed !== undefined) await viewer.jumpTo(parsePercentage(typed) / 100);
  }

  return (
    <View className="w-full max-w-md flex-row items-center justify-between self-center">
      <IconButton icon="search" label={t("common.search")} onPress={onSearch} />
      <IconSwitch
        icon="align-left"
        label={t("editor.wrap")}
        value={wrap}
        onChange={(on) => state.setState({ wrap: on })}
      />
      <IconButton icon="chevrons-up" label={t("viewer.toStart")} onPress={() => void viewer.jumpTo(0)} />
      <Touchable
        aria-label={`${t("viewer.goTo.title")}, ${position}`}
        className="h-12 min-w-12 items-center justify-center"
        onPress={() => void askPosition()}
      >
        {isJumping ? (
          <Spinner />
        ) : (
          <Text variant="label" maxFontSizeMultiplier={1.5}>
            {position}
          </Text>
        )}
      </Touchable>
      <IconButton icon="chevrons-down" label={t("viewer.toEnd")} onPress={() => void viewer.jumpTo(1)} />
      {canGrow ? (
        <IconSwitch
          icon="radio"
          label={t("viewer.follow")}
          value={following}
          onChange={(on) => (on ? void viewer.jumpTo(1) : viewer.pause())}
        />
      ) : null}
    </View>
  );
}

/** Takes `12.5`, `12,5` and `12 %` alike, and gives NaN for anything that is not such a number. */
function parsePercentage(text: string): number {
  return Number(/^(\d*[.,]?\d+)\s*%?$/.exec(text.normalize("NFKC").trim())?.[1]?.replace(",", "."));
}
