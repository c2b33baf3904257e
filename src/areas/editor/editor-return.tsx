import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { Icon } from "~/components/icon";
import { IconButton } from "~/components/icon-button";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import type { TextFile } from "~/files/text/text-file";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { baseName, displayPath } from "~/ssh/remote-path";
import { useEditorActions } from "./use-editor-actions";
import { useShowEditor } from "./use-open-editor";

/** With less than this above the keyboard, every row goes to the terminal. */
const LEAST_FREE_HEIGHT = 260;

/** Leads from the terminal back to the file that the user has set aside. */
export function EditorReturn() {
  const file = useStore(useCore().editor.state, (state) => (state.isSetAside ? state.file : undefined));
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const hasRoom = useWindowDimensions().height - keyboardHeight >= LEAST_FREE_HEIGHT;
  return file && hasRoom ? <ReturnRow file={file} /> : null;
}

function ReturnRow({ file }: { file: TextFile }) {
  const { t } = useTranslation();
  const { editor } = useCore();
  const attempt = useAttempt();
  const showEditor = useShowEditor();
  const { discard } = useEditorActions(file);
  const { access, dirty } = useStore(file.state);
  const name = displayPath(baseName(file.path));
  const detail = `${t(dirty ? "editor.aside.unsaved" : "editor.saved")} · ${access.connection.title}`;

  return (
    <View className="flex-row items-center border-b border-line bg-wash">
      <Touchable
        role="link"
        aria-label={`${t("editor.aside.back", { name })}, ${detail}`}
        className="min-h-11 flex-1 flex-row items-center gap-3 pl-3"
        onPress={showEditor}
      >
        <Icon name="edit-2" tone={dirty ? "waiting" : "muted"} size={20} />
        <View className="flex-1">
          <Text variant="label" tone="accent" numberOfLines={1}>
            {t("editor.aside.back", { name })}
          </Text>
          <Text variant="detail" numberOfLines={1}>
            {detail}
          </Text>
        </View>
      </Touchable>
      <IconButton
        compact
        icon="x"
        label={t("common.closeNamed", { name })}
        onPress={() => attempt(() => (dirty ? discard() : editor.close(file)))}
      />
    </View>
  );
}
