import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Header, type HeaderProps } from "./header";

interface ScreenProps extends HeaderProps {
  children: ReactNode;
}

/** The whole window, less the system bars and, unless something inside scrolls clear of it, the keyboard. */
export function SafeArea({ children, underKeyboard }: { children: ReactNode; underKeyboard?: boolean }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const keyboard = useKeyboardState((state) => (state.isVisible && !underKeyboard ? state.height : 0));
  return (
    <View
      className="flex-1 bg-ground"
      style={{ paddingTop: top, paddingRight: right, paddingLeft: left, paddingBottom: Math.max(bottom, keyboard) }}
    >
      {children}
    </View>
  );
}

function Column({ children, ...header }: ScreenProps) {
  return (
    <View className="w-full max-w-readable flex-1 self-center">
      <Header {...header} />
      {children}
    </View>
  );
}

/** A screen whose content scrolls by itself, such as a list. */
export function Screen(props: ScreenProps) {
  return (
    <SafeArea>
      <Column {...props} />
    </SafeArea>
  );
}

/** A screen that scrolls, and keeps the focused field above the keyboard. */
export function ScrollScreen({ children, ...header }: ScreenProps) {
  return (
    <SafeArea underKeyboard>
      <Column {...header}>
        <KeyboardAwareScrollView bottomOffset={48} keyboardShouldPersistTaps="handled">
          <View className="pb-6">{children}</View>
        </KeyboardAwareScrollView>
      </Column>
    </SafeArea>
  );
}
