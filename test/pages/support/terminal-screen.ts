import { paletteFor } from "~/terminal/color-schemes";
import type { Look } from "~/terminal/look";
import type { PageEvent, TerminalCommand } from "~/terminal/protocol";
import type { Terminal } from "~/terminal/terminal";
import { html } from "~/webviews/generated/terminal";
import type { WebView } from "./web-view";

const LOOK: Look = {
  font: "JetBrains Mono",
  fontSize: 13,
  cursor: "block",
  scrollbackLines: 5000,
  palette: paletteFor("whelk", "light"),
  inputLabel: "Terminal input",
  announceOutput: false,
  predictEcho: true,
};

/** Shows `terminal` in the real terminal page, as `TerminalView` does, and reads what the page draws. */
export async function showTerminal(view: WebView, terminal: Terminal) {
  /** Every message from the page, oldest first. */
  const events: PageEvent[] = [];
  let look = LOOK;
  let lastEntry = 0;
  let detach = () => {};
  view.messages.subscribe((event) => {
    events.push(event);
    terminal.receive(event);
  });

  function post(command: TerminalCommand) {
    if (command.type === "draw") lastEntry = command.entries.at(-1).id;
    view.post(command);
  }

  const screen = {
    events,
    eventsOf: <Type extends PageEvent["type"]>(type: Type) =>
      events.filter((event): event is Extract<PageEvent, { type: Type }> => event.type === type),

    /** Ends the page as a phone does when it is short of memory, and starts another. */
    async reload() {
      detach();
      await view.load(html);
      view.post({ type: "look", look });
      detach = terminal.attach({ post, setKeyboard: (shown) => view.post({ type: "keyboard", shown }) });
      terminal.setKeyboard(true);
      await screen.catchUp();
    },

    /** Waits until the page has taken every message so far, and the terminal every message from the page. */
    catchUp: () => terminal.readScreen(),

    hasDrawnAll: () => screen.eventsOf("drawn").at(-1)?.through === lastEntry,

    setLook(changes: Partial<Look>) {
      look = { ...look, ...changes };
      view.post({ type: "look", look });
      return screen.catchUp();
    },

    /** The rows as drawn, without trailing blanks. */
    async rows() {
      const rows = await view.evaluate(() =>
        [...document.querySelectorAll(".xterm-rows > div")]
          .filter((row) => getComputedStyle(row).visibility === "visible")
          .map((row) => row.textContent),
      );
      return rows.map((row) => row.replaceAll("\u00a0", " ").trimEnd());
    },

    text: async () => (await screen.rows()).join("\n").trimEnd(),

    /** The middle of the first character of the last `needle` on screen. */
    async pointOf(needle: string) {
      const rows = await screen.rows();
      const row = rows.findLastIndex((text) => text.includes(needle));
      const { x, y, width, height } = (await view.boxes(".xterm-rows > div"))[row];
      return { x: x + ((rows[row].indexOf(needle) + 0.5) * width) / terminal.size.cols, y: y + height / 2 };
    },
  };

  terminal.setVisible(true);
  await screen.reload();
  return screen;
}
