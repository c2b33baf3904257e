import "./style.css";
import type { PageCommand } from "~/terminal/protocol";
import { textOfRows } from "~/terminal/text";
import { listenToApp } from "../bridge";
import { watchFit } from "./fit";
import { attachKeyboard } from "./keyboard";
import { SYMBOLS_FONT } from "./look";
import { Painter } from "./painter";
import { post } from "./post";
import { PredictionOverlay } from "./prediction/overlay";
import { Scrollback } from "./scrollback";
import { Scroller, turnWheel } from "./scroller";
import { attachShortcuts } from "./shortcuts";
import { createSurface } from "./surface";
import { attachTouch } from "./touch";

function start(): void {
  const live = createSurface("terminal");
  const { host, term, grid, modes } = live;
  // xterm.js draws no cursor until it has had the focus or been told which screen to use.
  term.write("\x1b[?47l");

  const prediction = new PredictionOverlay(term, grid);
  const painter = new Painter(term, modes, () => prediction.noteOutput());
  const scrollback = new Scrollback(live, (lines) => turnWheel(term, lines));
  const keyboard = attachKeyboard(live, {
    isReplaying: () => painter.replaying,
    selectedText: () => scrollback.surface.term.getSelection(),
    onKeys(keys) {
      scrollback.scrollToEnd();
      prediction.noteInput(keys);
    },
  });
  const fit = watchFit(term, host);
  attachShortcuts();
  attachTouch(scrollback, new Scroller(scrollback));

  listenToApp<PageCommand>((command) => {
    switch (command.type) {
      case "draw":
        return painter.draw(command.entries);
      case "predict":
        return prediction.noteInput(command.keys);
      case "visible":
        return painter.setVisible(command.visible);
      case "look":
        scrollback.setLook(command.look);
        prediction.setEnabled(command.look.predictEcho);
        return fit();
      case "keyboard":
        return command.shown ? term.focus() : term.blur();
      case "endWord":
        return keyboard.endWord();
      case "scrollToEnd":
        return scrollback.scrollToEnd();
      case "scrollPage":
        return scrollback.scroll((term.rows - 1) * (command.toward === "older" ? -1 : 1));
      case "search":
        return scrollback.search(command.query, command.toward);
      case "historySource":
      case "history":
      case "noHistory":
        return scrollback.receive(command);
      case "selection":
        return scrollback.surface.selection.act(command.action);
      case "readScreen":
        return post({ type: "screen", text: textOfRows(scrollback.surface.term.buffer.active, term.rows) });
    }
  });
}

// xterm.js measures a font once, so it has to be there first. The large font of symbols loads when one is first drawn.
const textFonts = [...document.fonts].filter(({ family }) => family !== SYMBOLS_FONT);
void Promise.allSettled(textFonts.map((font) => font.load())).then(start);
