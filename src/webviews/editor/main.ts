import "./style.css";

import { defaultKeymap, history, historyField, historyKeymap, indentLess, redo, undo } from "@codemirror/commands";
import { bracketMatching, StreamLanguage } from "@codemirror/language";
import { Compartment, EditorSelection, EditorState } from "@codemirror/state";
import { EditorView, highlightActiveLineGutter, highlightSpecialChars, keymap, lineNumbers } from "@codemirror/view";
import type { EditorCommand } from "~/files/text/protocol";
import { listenToApp } from "../bridge";
import { DiffView } from "./diff-view";
import { indentationOf, pressTab } from "./indent";
import { parserFor } from "./languages";
import { breakLine, wholeLineEndings } from "./line-endings";
import { applyLook, highlighting } from "./look";
import { post } from "./post";
import { reportEdits, reportHistory } from "./report";
import { find, searching } from "./search";

const KEYS = { undo, redo, tab: pressTab };
const SNAPSHOT_FIELDS = { history: historyField };
/** Not every command looks at `readOnly`, so changes are filtered out as well. */
const READ_ONLY = [
  EditorState.readOnly.of(true),
  EditorView.editable.of(false),
  EditorState.changeFilter.of(() => false),
];

const look = new Compartment();
const view = new EditorView({ parent: document.body, extensions: [look.of([]), EditorView.editable.of(false)] });
const diffView = new DiffView(view);
let loadedVersion = 0;

function load({ version, path, text, cursor, readOnly, snapshot }: Extract<EditorCommand, { type: "load" }>): void {
  const parser = parserFor(path, text.slice(0, 200).split("\n")[0]!);
  // A CR in the file must not become a line break, but one in pasted text must.
  const whileLoading = new Compartment();
  const extensions = [
    look.of(look.get(view.state) ?? []),
    whileLoading.of(EditorState.lineSeparator.of("\n")),
    readOnly ? READ_ONLY : [],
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
  const json = { selection: EditorSelection.single(0).toJSON() as unknown, ...snapshot?.state, doc: text };
  const state = EditorState.fromJSON(json, { extensions }, SNAPSHOT_FIELDS);
  view.setState(state.update({ effects: whileLoading.reconfigure([]) }).state);
  loadedVersion = version;
  if (snapshot) view.dispatch({ effects: EditorView.scrollIntoView(snapshot.top, { y: "start", yMargin: 0 }) });
  else if (cursor > 0) moveTo(cursor);
  reportHistory(view.state);
}

function reportSnapshot(): void {
  const state = { ...(view.state.toJSON(SNAPSHOT_FIELDS) as object), doc: undefined };
  const top = view.lineBlockAtHeight(view.scrollDOM.scrollTop).from;
  post({ type: "snapshot", version: loadedVersion, snapshot: { state, top } });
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
    case "showDiff":
      return post({ type: "diff", summary: diffView.show(command.diff) });
    case "stepDiff":
      return diffView.step(command.step);
    case "hideDiff":
      return diffView.hide();
    case "takeSnapshot":
      return reportSnapshot();
    case "blur":
      return view.contentDOM.blur();
  }
});
