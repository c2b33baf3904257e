import { encodeKey } from "~/terminal/keys";
import { keysForEdit } from "./edit";
import { post } from "./post";
import type { Surface } from "./surface";

/** Gives Backspace something to delete: a soft keyboard may report nothing in an empty field. */
const PADDING = " ";
/** The key code of any key that an input method has taken for itself. */
const IME_KEY = 229;
const ENTER_KEY = 13;

interface KeyboardOptions {
  isReplaying(): boolean;
  selectedText(): string;
  /** This hears of typed keys before the app does, in time for the next frame. */
  onKeys(keys: string): void;
}

/**
 * Sends the app what is typed, and what the emulator reports. xterm.js encodes hardware keys, but is kept from seeing
 * text input, where it doubles words under Gboard and loses Chinese punctuation on iOS. Soft keyboards edit the current
 * word in the hidden field as they please, and each change to it is sent at once as the keys that make that change.
 */
export function attachKeyboard(
  { term, host, modes }: Surface,
  { isReplaying, selectedText, onKeys }: KeyboardOptions,
): { endWord(): void } {
  const field = term.textarea!;
  let sent = "";
  let composing = false;
  let awaitingCommit = false;
  let typing = false;
  /** A soft keyboard that is set to capitals can report Shift with its Enter, but it holds no Shift key down. */
  let shiftIsDown = false;

  /** Waits for the end of a composition, or the keyboard could commit the word a second time. */
  function endWord() {
    if (composing) return;
    field.value = sent = PADDING;
  }

  /** xterm.js empties the field after some keys, and puts a mouse selection in it. A swipe can move its caret. */
  function repairField() {
    if (field.value !== sent) field.value = sent = PADDING;
    else if (field.selectionEnd < PADDING.length) field.selectionStart = sent.length;
  }

  function sendKeys(keys: string) {
    typing = true;
    term.input(keys);
  }

  function replaceKey(event: KeyboardEvent, keys: string): false {
    event.preventDefault();
    sendKeys(keys);
    endWord();
    return false;
  }

  function sendEdit() {
    const keys = keysForEdit(sent, field.value);
    sent = field.value;
    awaitingCommit = false;
    if (keys) sendKeys(keys);
    if (!/^ .*\S$/.test(sent)) endWord();
  }

  function intercept<Type extends keyof HTMLElementEventMap>(
    type: Type,
    listener?: (event: HTMLElementEventMap[Type]) => void,
  ) {
    host.addEventListener(
      type,
      (event) => {
        event.stopPropagation();
        listener?.(event);
      },
      true,
    );
  }

  intercept("keypress");
  intercept("compositionupdate");
  intercept("compositionstart", () => {
    repairField();
    composing = true;
  });
  intercept("compositionend", () => {
    composing = false;
    if (awaitingCommit) sendEdit();
  });
  intercept("beforeinput", (event) => {
    composing = event.isComposing || awaitingCommit;
    if (!composing) repairField();
    // A keyboard's own clipboard inserts text without a paste event.
    if (event.cancelable && event.data && /[\r\n]./s.test(event.data)) {
      event.preventDefault();
      post({ type: "paste", text: event.data });
    }
  });
  intercept("input", (event) => {
    // WebKit commits a composition by deleting it and inserting the result. The two count as one change.
    if ((event as InputEvent).inputType === "deleteCompositionText") awaitingCommit = true;
    else sendEdit();
  });
  intercept("paste", (event) => {
    event.preventDefault();
    post({ type: "paste", text: event.clipboardData?.getData("text/plain") ?? "" });
  });

  field.autocomplete = "off";
  field.addEventListener("focus", () => {
    composing = false;
    endWord();
    post({ type: "focused" });
  });

  // Returning false leaves a key to the field.
  term.attachCustomKeyEventHandler((event) => {
    if (event.key === "Shift") shiftIsDown = event.type === "keydown";
    if (event.type !== "keydown") return true;
    if (event.keyCode === IME_KEY || event.key === "Dead" || event.key === "AltGraph") return false;
    if (composing && (event.key === "Enter" || event.key === "Backspace")) return false;
    if (event.ctrlKey && event.shiftKey && event.code === "KeyC") {
      event.preventDefault();
      post({ type: "copy", text: selectedText() });
      return false;
    }
    // iOS gives a hardware Ctrl-C the key code of Enter, by which xterm.js would run the line.
    if (event.keyCode === ENTER_KEY && event.ctrlKey && (event.code === "KeyC" || event.key.toLowerCase() === "c")) {
      return replaceKey(event, "\x03");
    }
    if (event.key === "Enter" && shiftIsDown && event.shiftKey && !event.ctrlKey && !event.altKey) {
      return replaceKey(event, encodeKey("shiftEnter", modes.current()));
    }
    return true;
  });

  term.onKey(({ domEvent }) => {
    // With a screen reader on, xterm.js would let the key reach the field too.
    domEvent.preventDefault();
    typing = true;
    endWord();
  });
  term.onData((data) => {
    if (typing) {
      onKeys(data);
      post({ type: "keys", text: data });
    } else if (!isReplaying()) {
      post({ type: "report", data });
    }
    typing = false;
  });
  term.onBinary((data) => post({ type: "report", data: Array.from(data, (byte) => byte.charCodeAt(0)) }));

  return { endWord };
}
