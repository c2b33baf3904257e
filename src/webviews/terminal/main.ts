import "./style.css";
import { Unicode11Addon } from "@xterm/addon-unicode11";
import { Terminal } from "@xterm/xterm";
import type { PageCommand } from "~/terminal/protocol";
import { listenToApp } from "../bridge";
import { watchFit } from "./fit";
import { Grid } from "./grid";
import { attachKeyboard } from "./keyboard";
import { attachLinks } from "./links";
import { applyLook } from "./look";
import { Painter } from "./painter";
import { post } from "./post";
import { PredictionOverlay } from "./prediction/overlay";
import { attachSearch } from "./search";
import { TouchSelection } from "./selection";
import { attachShortcuts } from "./shortcuts";
import { attachTouch } from "./touch";

function start(): void {
  const host = document.body.appendChild(document.createElement("div"));
  host.id = "terminal";

  const term = new Terminal({
    allowProposedApi: true,
    drawBoldTextInBrightColors: false,
    // Many programs print white whatever the background. This rescues such text and leaves legible colours alone.
    minimumContrastRatio: 3,
  });
  term.loadAddon(new Unicode11Addon());
  term.unicode.activeVersion = "11";
  term.open(host);
  // xterm.js draws no cursor until it has had the focus or been told which screen to use.
  term.write("\x1b[?47l");

  const grid = new Grid(term);
  const prediction = new PredictionOverlay(term, grid);
  const painter = new Painter(term, () => prediction.noteOutput());
  const selection = new TouchSelection(term, grid);
  const keyboard = attachKeyboard(term, host, {
    isReplaying: () => painter.replaying,
    onKeys: (keys) => prediction.noteInput(keys),
  });
  const search = attachSearch(term);
  const fit = watchFit(term, host);
  attachShortcuts();
  attachTouch(term, grid, selection, attachLinks(term, grid));

  listenToApp<PageCommand>((command) => {
    switch (command.type) {
      case "draw":
        return painter.draw(command.entries);
      case "predict":
        return prediction.noteInput(command.keys);
      case "visible":
        return painter.setVisible(command.visible);
      case "look":
        applyLook(term, command.look);
        prediction.setEnabled(command.look.predictEcho);
        return fit();
      case "keyboard":
        return command.shown ? term.focus() : term.blur();
      case "endWord":
        return keyboard.endWord();
      case "scrollToEnd":
        return term.scrollToBottom();
      case "scrollPage":
        return term.scrollPages(command.toward === "older" ? -1 : 1);
      case "search":
        return search(command.query, command.toward);
      case "selection":
        return selection.act(command.action);
      case "readScreen":
        return post({ type: "screen", text: grid.visibleText() });
    }
  });
}

// xterm.js measures a font once, so it has to be there first.
void Promise.allSettled([...document.fonts].map((font) => font.load())).then(start);
