import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { View, type ViewStyle } from "react-native";
import { useStore } from "zustand";
import { useCore } from "~/hooks/use-core";
import { mountedPanes } from "~/session/workspace";
import { PaneBody } from "./pane-body";
import { PaneTitle } from "./pane-title";
import { SplitDivider } from "./split-divider";
import { useLayout } from "./use-layout";

/** Every pane is a layer with a frame of its own, so that no change of tab or layout reloads a web view. */
export function Panes() {
  const { workspace } = useCore();
  const arrangement = useStore(workspace.state);
  const inFront = useIsFocused();
  const layout = useLayout();
  const split = layout !== "single";
  const sideBySide = layout === "splitH";
  const percent = arrangement.splitPercent;
  const [size, setSize] = useState({ width: 1, height: 1 });

  useEffect(() => {
    if (split) workspace.fill(arrangement.focused === 0 ? 1 : 0);
  }, [workspace, split, arrangement]);

  const frame = (index: number | undefined): ViewStyle => {
    const whole = { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 } as const;
    // A hidden terminal waits on the left, because a browser can be scrolled towards what overflows on the right.
    if (index === undefined) return { ...whole, transform: [{ translateX: -size.width }] };
    if (!split) return whole;
    if (index === 0) return { ...whole, [sideBySide ? "right" : "bottom"]: `${100 - percent}%` };
    return { ...whole, [sideBySide ? "left" : "top"]: `${percent}%` };
  };

  return (
    <View className="flex-1 overflow-hidden" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {mountedPanes(arrangement, split).map(({ key, pane, index }) => {
        const focused = index === arrangement.focused;
        const focus = () => index !== undefined && workspace.focus(index);
        return (
          <View
            key={key}
            aria-hidden={index === undefined}
            className={index === undefined ? "invisible" : "visible"}
            style={frame(index)}
            onTouchStart={focus}
          >
            {split && index !== undefined ? <PaneTitle pane={pane} focused={focused} onFocus={focus} /> : null}
            <PaneBody
              pane={pane}
              visible={inFront && index !== undefined}
              focused={inFront && focused}
              onFocus={focus}
            />
          </View>
        );
      })}
      {split ? (
        <SplitDivider
          sideBySide={sideBySide}
          length={sideBySide ? size.width : size.height}
          percent={percent}
          onChange={(next) => workspace.setSplitPercent(next)}
        />
      ) : null}
    </View>
  );
}
