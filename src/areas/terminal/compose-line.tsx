import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "~/components/icon-button";
import { Input } from "~/components/input";
import { Unfocusable } from "~/components/unfocusable";
import { showToast } from "~/hooks/use-toast";
import type { Terminal } from "~/terminal/terminal";
import { inertText } from "~/terminal/text";

/** An ordinary text field, for input methods, dictation and slow links. Nothing leaves it until it is sent. */
export function ComposeLine({ terminal }: { terminal: Terminal }) {
  const { t } = useTranslation();
  const draft = useStore(terminal.state, (state) => state.draft);
  const setDraft = (text: string) => terminal.state.setState({ draft: text });

  function send(ending: string) {
    if (!terminal.live) return showToast(t("terminal.notConnected"), "danger");
    terminal.type(inertText(draft, " ") + ending);
    setDraft("");
  }

  return (
    <>
      <View className="flex-1 py-1">
        <Input
          autoFocus
          aria-label={t("terminal.compose.field")}
          placeholder={t("terminal.compose.field")}
          enterKeyHint="send"
          submitBehavior="submit"
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={() => send("\r")}
        />
      </View>
      <Unfocusable className="flex-row">
        <IconButton icon="arrow-up" label={t("terminal.compose.insert")} disabled={!draft} onPress={() => send("")} />
        <IconButton icon="corner-down-left" label={t("terminal.compose.send")} onPress={() => send("\r")} />
      </Unfocusable>
    </>
  );
}
