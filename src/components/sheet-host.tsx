import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, TextInput, useWindowDimensions, View } from "react-native";
import ActionSheet, { type ActionSheetRef } from "react-native-actions-sheet";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "~/hooks/use-theme";
import { announceToasts } from "~/hooks/use-toast";
import { Cover } from "./cover";
import { dismissTop, type OpenSheet, SheetHostIds, useOpenSheets } from "./sheets/registry";
import { TapShield } from "./tap-shield";
import { Themed } from "./themed";
import { Toast } from "./toast";

const OPENING = { damping: 60, mass: 1, stiffness: 900, overshootClamping: true };
const CLOSING = { duration: 120 };
const WINDOW_FOCUS_MS = 150;
const MOST_WIDTH = 600;
const HANDLE_HEIGHT = 24;
/** This much backdrop stays in view, beside the sheet or above it, so that a tap can always close it. */
const LEAST_BACKDROP = 44;
/** A sheet that filled the window could not change its size, and so would not be placed again. */
const LEAST_ABOVE = 8;

/**
 * iOS presents one controller at a time: a modal would never appear over the share sheet, and would take a picker away
 * with it as it closed. There, sheets are a view above the screens.
 */
const OWN_WINDOW = Platform.OS !== "ios";

/**
 * Draws the open sheets and the toast. Sheets share one frame: the top one shows, and those beneath keep their state.
 * While the app is `locked`, the sheets that were already open stay mounted but hidden, and so keep what was typed.
 */
export function SheetHost({ locked }: { locked: boolean }) {
  const sheets = useSheetsToMount(locked);
  const [first] = sheets;
  useEffect(() => (locked ? undefined : announceToasts()), [locked]);
  if (!first) return locked ? null : <Toast />;

  const modal = <SheetModal key={first.frame} first={first} sheets={sheets} locked={locked} />;
  if (OWN_WINDOW) return modal;
  return (
    <View
      aria-hidden={locked}
      accessibilityViewIsModal={!locked}
      onAccessibilityEscape={dismissTop}
      className="absolute inset-0"
    >
      {modal}
    </View>
  );
}

/**
 * Returns the sheets of the first frame. A sheet that opens under the lock waits unmounted, since its window would lie
 * above the lock screen and its first field would take the keyboard.
 */
function useSheetsToMount(locked: boolean): OpenSheet[] {
  const sheets = useOpenSheets((state) => state.sheets);
  const [first] = sheets;
  const newestId = sheets.at(-1)?.id ?? 0;
  const [lastUnlockedId, setLastUnlockedId] = useState(0);
  if (!locked && newestId > lastUnlockedId) setLastUnlockedId(newestId);

  useEffect(() => {
    // A sheet that is withdrawn while it waits has no frame to slide away with.
    if (first?.leaving && first.id > lastUnlockedId) first.remove();
  }, [first, lastUnlockedId]);

  return sheets.filter(({ id, frame }) => id <= lastUnlockedId && frame === first?.frame);
}

function SheetModal({ first, sheets, locked }: { first: OpenSheet; sheets: OpenSheet[]; locked: boolean }) {
  const { t } = useTranslation();
  const { ground, ink } = usePalette();
  const modal = useRef<ActionSheetRef>(null);
  const top = sheets.at(-1) ?? first;
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const above = width >= MOST_WIDTH + 2 * LEAST_BACKDROP ? LEAST_ABOVE : LEAST_BACKDROP;
  const maxHeight = height - insets.top - insets.bottom - HANDLE_HEIGHT - above;
  // The library places a sheet only when its own size changes, so after a rotation it would stay off screen. A spacer
  // that changes after each layout of the window has it placed again.
  const [windowLayouts, setWindowLayouts] = useState(0);

  useEffect(() => {
    if (first.leaving) return modal.current?.hide();
    Keyboard.dismiss();
    modal.current?.show();
  }, [first.leaving]);

  return (
    <ActionSheet
      ref={modal}
      isModal={OWN_WINDOW}
      gestureEnabled={top.draggable}
      headerAlwaysVisible
      disableElevation
      defaultOverlayOpacity={0.5}
      openAnimationConfig={OPENING}
      closeAnimationConfig={CLOSING}
      backdropProps={{ role: "button", "aria-label": t("common.dismiss"), "aria-hidden": locked }}
      indicatorStyle={{ backgroundColor: ink, width: 40, height: 4, marginTop: 12, opacity: top.draggable ? 1 : 0 }}
      containerStyle={{
        backgroundColor: ground,
        borderColor: ink,
        borderWidth: 2,
        borderBottomWidth: 0,
        maxWidth: MOST_WIDTH,
      }}
      ExtraOverlayComponent={
        <>
          <View
            className="pointer-events-none absolute inset-0"
            onLayout={() => setWindowLayouts((count) => count + 1)}
          />
          {locked ? null : <Toast />}
          <TapShield />
          <Cover />
        </>
      }
      onOpen={Platform.OS === "android" ? raiseKeyboard : undefined}
      onRequestClose={() => !locked && dismissTop()}
      onClose={first.remove}
    >
      <View className="shrink" style={{ maxHeight }}>
        {sheets.map((sheet) => (
          <Themed key={sheet.id} className={sheet === top && !locked ? "shrink" : "hidden"}>
            <SheetHostIds value={sheet.hostIds}>{sheet.content}</SheetHostIds>
          </Themed>
        ))}
      </View>
      <View style={{ height: windowLayouts % 3 }} />
    </ActionSheet>
  );
}

/** `autoFocus` comes before a new window has the focus, when Android refuses it the keyboard. */
function raiseKeyboard(): void {
  setTimeout(() => {
    const input = TextInput.State.currentlyFocusedInput();
    input?.blur();
    input?.focus();
  }, WINDOW_FOCUS_MS);
}
