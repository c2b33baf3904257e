import { type ReactNode, useEffect } from "react";
import { Keyboard, Modal, Platform, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { FullWindowOverlay } from "react-native-screens";
import { Cover } from "~/components/cover";
import { SheetHost } from "~/components/sheet-host";
import { TapShield } from "~/components/tap-shield";
import { Themed } from "~/components/themed";
import { useLocked, useLockState } from "~/hooks/use-lock";
import { LockScreen } from "./lock-screen";

/** Draws the screens and their sheets. A lock after launch leaves both mounted, but out of all reach. */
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
      <SheetHost locked={locked} />
      <TapShield />
      <Cover />
      {overScreens ? (
        <TopWindow>
          <Themed className="flex-1">
            <LockScreen />
            <TapShield />
          </Themed>
        </TopWindow>
      ) : null}
    </>
  );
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
