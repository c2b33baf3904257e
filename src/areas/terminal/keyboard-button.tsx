import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Touchable } from "~/components/touchable";
import type { Terminal } from "~/terminal/terminal";

/** Shows and hides the soft keyboard. Feather has no keyboard icon, so this draws one in its style. */
export function KeyboardButton({ terminal }: { terminal: Terminal }) {
  const { t } = useTranslation();
  const shown = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <Touchable
      aria-label={t(shown ? "terminal.toolbar.hideKeyboard" : "terminal.toolbar.showKeyboard")}
      className="h-12 w-12 items-center justify-center"
      onPress={() => terminal.setKeyboard(!shown)}
    >
      <View className="h-[18px] w-6 items-center justify-evenly rounded border-2 border-ink">
        <View className="flex-row gap-0.5">
          {[1, 2, 3, 4].map((key) => (
            <View key={key} className="h-0.5 w-0.5 bg-ink" />
          ))}
        </View>
        <View className="h-0.5 w-2.5 bg-ink" />
      </View>
    </Touchable>
  );
}
