import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, TextInput, View } from "react-native";
import ActionSheet, { type ActionSheetRef } from "react-native-actions-sheet";
import { usePalette } from "~/hooks/use-theme";
import { announceToasts } from "~/hooks/use-toast";
import { type OpenSheet, useOpenSheets } from "~/sheets/registry";
import { Cover } from "./lock/cover";
import { Themed } from "./themed";
import { Toast } from "./toast";

const OPENING = { damping: 60, mass: 1, stiffness: 900, overshootClamping: true };
const CLOSING = { duration: 120 };
const WINDOW_FOCUS_MS = 150;

/**
 * iOS presents one controller at a time: a modal would never appear over the share sheet, and would take a picker away
 * with it as it closed. There, sheets are a view above the screens.
 */
const OWN_WINDOW = Platform.OS !== "ios";

/** Draws the open sheets and the toast. Sheets share one frame: the top one shows, and those beneath keep their state. */
export function SheetHost() {
  const sheets = useOpenSheets((state) => state.sheets);
  const [first] = sheets;
  useEffect(() => announceToasts(), []);
  if (!first) return <Toast />;

  const modal = <SheetModal key={first.id} first={first} sheets={sheets} />;
  if (OWN_WINDOW) return modal;
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={dismissTop} className="absolute inset-0">
      {modal}
    </View>
  );
}

function SheetModal({ first, sheets }: { first: OpenSheet; sheets: OpenSheet[] }) {
  const { t } = useTranslation();
  const { ground, ink } = usePalette();
  const modal = useRef<ActionSheetRef>(null);
  // A sheet that opens while the modal slides away waits for the next modal.
  const shown = first.leaving ? [first] : sheets;
  const top = shown.at(-1) ?? first;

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
      backdropProps={{ role: "button", "aria-label": t("common.dismiss") }}
      indicatorStyle={{ backgroundColor: ink, width: 40, height: 4, marginTop: 12, opacity: top.draggable ? 1 : 0 }}
      containerStyle={{
        backgroundColor: ground,
        borderColor: ink,
        borderWidth: 2,
        borderBottomWidth: 0,
        maxWidth: 600,
      }}
      ExtraOverlayComponent={
        <>
          <Toast />
          <Cover />
        </>
      }
      onOpen={Platform.OS === "android" ? raiseKeyboard : undefined}
      onRequestClose={dismissTop}
      onClose={first.remove}
    >
      {shown.map((sheet) => (
        <Themed key={sheet.id} className={sheet === top ? "shrink" : "hidden"}>
          {sheet.content}
        </Themed>
      ))}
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

/** The library keeps its first handler for the back button, so this reads the stack afresh. */
function dismissTop(): boolean {
  const { sheets } = useOpenSheets.getState();
  if (sheets[0]?.leaving) return false;
  sheets.at(-1)?.dismiss();
  return sheets.length === 1;
}
