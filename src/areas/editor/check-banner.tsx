import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { Banner } from "~/components/banner";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import { CHECK_TIMEOUT_MINUTES } from "~/files/text/check";
import type { TextFile } from "~/files/text/text-file";
import { useAttempt } from "~/hooks/use-attempt";
import { useErrorText } from "~/hooks/use-error-text";
import { useEditorActions } from "./use-editor-actions";

const LOOKS = {
  running: { tone: "ink", icon: "loader" },
  passed: { tone: "ok", icon: "check-circle" },
  failed: { tone: "danger", icon: "x-circle" },
  timedOut: { tone: "danger", icon: "clock" },
  notRun: { tone: "waiting", icon: "alert-triangle" },
  noCommands: { tone: "waiting", icon: "slash" },
} as const;

/** The output takes at most these shares of the window's height, and scrolls beyond them. */
const OUTPUT_SHARE = { usual: 0.2, whileTyping: 0.09 };

interface CheckBannerProps {
  file: TextFile;
  onGoToLine: (line: number) => void;
}

/** Shows how the file's check command went. While the user types a fix, only the failure's output stays. */
export function CheckBanner({ file, onGoToLine }: CheckBannerProps) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const errorText = useErrorText();
  const { write, check } = useEditorActions(file);
  const { run } = useStore(file.check.state);
  const { lastSave, dirty, busy } = useStore(file.state);
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  if (!run) return null;

  const { output = "", line = undefined } = run.is === "passed" || run.is === "failed" ? run : {};
  if (isTyping && run.is === "failed" && output && dirty)
    return <Output text={output} share={OUTPUT_SHARE.whileTyping} />;

  const details = [`${run.asRoot ? "#" : "$"} ${run.command}`];
  if (run.is === "failed" && run.exitCode !== null) details.push(t("editor.check.exitCode", { code: run.exitCode }));
  if (run.is === "timedOut") details.push(t("editor.check.stoppedAfter", { minutes: CHECK_TIMEOUT_MINUTES }));
  if (run.is === "notRun") details.push(errorText(run.error));
  if (run.is === "noCommands") details.push(t("editor.check.noCommands"));

  const dismiss = () => file.check.dismiss();
  const banner = {
    ...LOOKS[run.is],
    text: t(run.is === "passed" && dirty ? "editor.check.serverPassed" : `editor.check.states.${run.is}`),
    detail: details.join("\n"),
    onDismiss: run.is === "running" ? undefined : dismiss,
  };

  if (run.is === "running" || run.is === "passed") {
    return (
      <>
        <Banner {...banner}>
          {run.is === "running" ? <TextButton label={t("common.stop")} onPress={dismiss} /> : null}
        </Banner>
        {output && !isTyping ? <Output text={output} share={OUTPUT_SHARE.whileTyping} /> : null}
      </>
    );
  }
  // A skipped check offers Undo too, since the save may be what broke sudo or the shell.
  return (
    <>
      <Banner {...banner} />
      {output ? <Output text={output} share={OUTPUT_SHARE.usual} /> : null}
      <View className="flex-row flex-wrap justify-end gap-x-6 bg-wash px-4">
        {line ? <TextButton label={t("editor.line", { line })} onPress={() => onGoToLine(line)} /> : null}
        {run.is === "failed" || run.is === "noCommands" ? null : (
          <TextButton label={t("editor.check.again")} onPress={() => attempt(check)} />
        )}
        {lastSave === "undoable" ? (
          <TextButton
            label={t("editor.undoSave.short")}
            disabled={Boolean(busy)}
            onPress={() => attempt(() => write("undo"))}
          />
        ) : null}
      </View>
    </>
  );
}

function Output({ text, share }: { text: string; share: number }) {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * share;
  return (
    <ScrollView
      focusable
      role="region"
      aria-label={t("editor.check.output")}
      className="grow-0 bg-wash"
      contentContainerClassName="px-4 py-1"
      style={{ maxHeight }}
    >
      <Text selectable variant="detail" tone="ink">
        {text}
      </Text>
    </ScrollView>
  );
}
