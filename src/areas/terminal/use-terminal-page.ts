import { useEffect } from "react";
import { useOpenSheets } from "~/components/sheets/registry";
import { useCore } from "~/hooks/use-core";
import { useLocked } from "~/hooks/use-lock";
import type { Page } from "~/hooks/use-page";
import type { Look } from "~/terminal/look";
import type { PageCommand } from "~/terminal/protocol";
import type { Terminal } from "~/terminal/terminal";

/** Joins a terminal to its page, each time that the page loads. Output passes between them with no render. */
export function useTerminalPage(
  terminal: Terminal,
  page: Page<PageCommand> | null,
  { look, visible, focused }: { look: Look; visible: boolean; focused: boolean },
): void {
  const { activity } = useCore().services;
  const underSheet = useOpenSheets((state) => state.sheets.length > 0);
  const locked = useLocked();
  const hasKeyboard = visible && focused && !underSheet && !locked;

  useEffect(() => page?.post({ type: "look", look }), [page, look]);

  useEffect(() => {
    if (!page) return;
    return terminal.attach({
      post: (command) => page.post(command),
      setKeyboard(shown) {
        if (shown) page.focus();
        page.post({ type: "keyboard", shown });
      },
    });
  }, [page, terminal]);

  useEffect(() => {
    terminal.setVisible(visible);
    return activity.subscribe((state) => terminal.setVisible(visible && state !== "background"));
  }, [activity, terminal, visible]);
  useEffect(() => () => terminal.setVisible(false), [terminal]);

  useEffect(() => {
    if (page) terminal.setKeyboard(hasKeyboard);
  }, [page, terminal, hasKeyboard]);
}
