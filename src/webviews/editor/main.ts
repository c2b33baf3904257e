import "./style.css";

import { defaultKeymap, history, historyKeymap, indentLess, redo, undo } from "@codemirror/commands";
import { bracketMatching, StreamLanguage } from "@codemirror/language";
import { Compartment, EditorState, Text } from "@codemirror/state";
import { EditorView, highlightActiveLineGutter, highlightSpecialChars, keymap, lineNumbers } from "@codemirror/view";
import type { EditorCommand } from "~/files/text/protocol";
import { listenToApp } from "../bridge";
import { indentationOf, pressTab } from "./indent";
import { parserFor } from "./languages";
import { breakLine, wholeLineEndings } from "./line-endings";
import { applyLook, highlighting } from "./look";
import { reportEdits, reportHistory } from "./report";
import { find, searching } from "./search";

const KEYS = { undo, redo, tab: pressTab };

const look = new Compartment();
const view = new EditorView({ parent: document.body, extensions: [look.of([]), EditorView.editable.of(false)] });

function load({ version, path, text, cursor }: Extract<EditorCommand, { type: "load" }>) {
  // Given a string, CodeMirror would take a CR for a line break too.
  const doc = Text.of(text.split("\n"));
  const parser = parserFor(path, doc.line(1).text.slice(0, 200));
  const extensions = [
    look.of(look.get(view.state) ?? []),
    lineNumbers(),
    highlightActiveLineGutter(),
    highlightSpecialChars(),
    bracketMatching(),
    history(),
    searching,
    highlighting,
    parser ? StreamLanguage.define(parser) : [],
    text.includes("\r") ? wholeLineEndings : [],
    indentationOf(path, text),
    keymap.of([
      { key: "Enter", run: breakLine, shift: breakLine },
      { key: "Tab", run: pressTab, shift: indentLess },
      ...defaultKeymap,
      ...historyKeymap,
    ]),
    reportEdits(version),
  ];
  view.setState(EditorState.create({ doc, extensions }));
  if (cursor > 0) moveTo(cursor);
  reportHistory(view.state);
}

function moveTo(anchor: number) {
  view.dispatch({ selection: { anchor }, effects: EditorView.scrollIntoView(anchor, { y: "center" }) });
}

// The page shrinks as the keyboard comes up, which could leave the cursor beneath it.
window.addEventListener("resize", () => {
  if (view.hasFocus) view.dispatch({ scrollIntoView: true });
});

listenToApp<EditorCommand>((command) => {
  switch (command.type) {
    case "load":
      return load(command);
    case "look":
      return view.dispatch({ effects: look.reconfigure(applyLook(command.look)) });
    case "key":
      return KEYS[command.key](view);
    case "search":
      return find(view, command.query, command.step);
    case "goToLine":
      moveTo(view.state.doc.line(Math.min(command.line, view.state.doc.lines)).from);
      return view.focus();
    case "blur":
      return view.contentDOM.blur();
  }
});
