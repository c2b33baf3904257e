import { type ReactNode, useEffect } from "react";
import { Keyboard, Modal, Platform, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { FullWindowOverlay } from "react-native-screens";
import { Cover } from "~/components/cover";
import { SheetHost } from "~/components/sheet-host";
import { useOpenSheets } from "~/components/sheets/registry";
import { Themed } from "~/components/themed";
import { useLocked, useLockState } from "~/hooks/use-lock";
import { LockScreen } from "./lock-screen";

/** Draws the screens and their sheets. A lock after launch leaves the screens mounted, but out of all reach. */
export function LockGate({ children }: { children: ReactNode }) {
  const locked = useLocked();
  const overScreens = useLockState(({ phase }) => phase === "locked");

  useEffect(() => {
    if (!overScreens) return;
    Keyboard.dismiss();
    // React Native does not know of a keyboard that a web view opened.
    void KeyboardController.dismiss({ animated: false });
  }, [overScreens]);

  return (
    <>
      <View collapsable={false} aria-hidden={overScreens} className="flex-1">
        {children}
      </View>
      {locked ? <WaitingSheets /> : <SheetHost />}
      <Cover />
      {overScreens ? (
        <TopWindow>
          <Themed className="flex-1">
            <LockScreen />
          </Themed>
        </TopWindow>
      ) : null}
    </>
  );
}

/** Sheets wait in their stack, undrawn. One that is withdrawn meanwhile has no modal to slide away with. */
function WaitingSheets() {
  const first = useOpenSheets(({ sheets }) => sheets[0]);
  useEffect(() => {
    if (first?.leaving) first.remove();
  }, [first]);
  return null;
}

/**
 * A modal takes touches, keys and the back button from all that is beneath it. iOS refuses to present one over a
 * picker or a share sheet, so there it is a view on top of the window.
 */
function TopWindow({ children }: { children: ReactNode }) {
  if (Platform.OS === "ios") {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={() => {}}>
      {children}
    </Modal>
  );
}
