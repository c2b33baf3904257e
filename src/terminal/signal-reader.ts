import { decode } from "js-base64";
import { toPlainLine } from "~/utils/plain-text";

/** A longer sequence is ignored. This leaves room to copy 1 MiB. */
const MAX_SEQUENCE_BYTES = 1_400_000;
const MAX_TEXT_LENGTH = 200;
const MAX_SAVED_TITLES = 10;

const BELL = "\x07";
const ESC = "\x1b";
/** This matches the bell, the start of an operating system command (OSC), and xterm's saving and restoring of the title. */
const SIGNAL = /\x07|\x1b\]|\x1b\[2([23])(?:;[02]){0,2}t/g;
const UNFINISHED_SIGNAL = /\x1b(?:\[[\d;]*)?$/;
const LONGEST_SIGNAL = 9;
/** The bell and ESC end a command, and CAN and SUB cancel it. */
const COMMAND_END = /[\x07\x18\x1a\x1b]/g;
/** ConEmu and Windows Terminal use OSC 9 with a number for progress bars, the current folder and the like. */
const NUMBERED_EXTENSION = /^(?:\d|1[0-2])(?:;|$)/;

/** These are the last title, alert, copy and folder in one piece of output. */
export interface Signals {
  title?: string;
  /** This is the text of a notification. It is empty for the bell. */
  alert?: string;
  copy?: string;
  /** This is the URL by which a shell tells its folder (OSC 7). Each character stands for one byte. */
  folderUrl?: string;
}

/** This class finds what a shell's output says to the app, rather than to the screen. It needs no page, and answers nothing. */
export class SignalReader {
  private title = "";
  private savedTitles: string[] = [];
  private unfinished = "";
  /** While an OSC is open, this holds its bytes so far. */
  private command: string | undefined;
  private found: Signals = {};

  read(base64: string): Signals {
    const bytes = this.unfinished + atob(base64);
    this.found = {};
    // Hermes looks for one character much faster than for a pattern, and most floods are plain text.
    if (this.command === undefined && !bytes.includes(ESC) && !bytes.includes(BELL)) return this.found;

    for (let at = 0; at < bytes.length;) {
      at = this.command === undefined ? this.readToSignal(bytes, at) : this.readCommand(this.command, bytes, at);
    }
    this.unfinished = UNFINISHED_SIGNAL.exec(bytes.slice(-LONGEST_SIGNAL))?.[0] ?? "";
    // Only the last of each kind is decoded, so that a flood of them costs little.
    const { title, alert, copy, folderUrl } = this.found;
    return {
      title: title && shortText(title),
      alert: alert && shortText(alert),
      copy: copy && decode(copy),
      folderUrl,
    };
  }

  private readToSignal(bytes: string, from: number): number {
    SIGNAL.lastIndex = from;
    const [signal, titleAction] = SIGNAL.exec(bytes) ?? [];
    if (!signal) return bytes.length;
    if (signal === BELL) this.found.alert ??= "";
    else if (titleAction === "2") this.savedTitles = [...this.savedTitles, this.title].slice(-MAX_SAVED_TITLES);
    else if (titleAction === "3") this.found.title = this.title = this.savedTitles.pop() ?? this.title;
    else this.command = "";
    return SIGNAL.lastIndex;
  }

  private readCommand(start: string, bytes: string, from: number): number {
    COMMAND_END.lastIndex = from;
    const end = COMMAND_END.exec(bytes)?.index ?? bytes.length;
    const command = start.length > MAX_SEQUENCE_BYTES ? start : start + bytes.slice(from, end);
    this.command = end === bytes.length ? command : undefined;
    if ((bytes[end] === BELL || bytes[end] === ESC) && command.length <= MAX_SEQUENCE_BYTES) this.interpret(command);
    return bytes[end] === BELL ? end + 1 : end;
  }

  private interpret(command: string): void {
    const [code, argument] = splitOnce(command);
    if (code === "0" || code === "2") {
      this.found.title = this.title = argument;
    } else if (code === "7") {
      this.found.folderUrl = argument;
    } else if (code === "9" && !NUMBERED_EXTENSION.test(argument)) {
      this.found.alert = argument;
    } else if (code === "777") {
      const [action, texts] = splitOnce(argument);
      if (action === "notify") this.found.alert = splitOnce(texts).filter(Boolean).join(": ");
    } else if (code === "52") {
      // A question mark in place of the data asks to read the clipboard, and no data asks to clear it.
      const data = splitOnce(argument)[1].replace(/[\s=]/g, "");
      if (data && data.length % 4 !== 1 && !/[^A-Za-z0-9+/]/.test(data)) this.found.copy = data;
    }
  }
}

function splitOnce(text: string): [string, string] {
  const at = text.indexOf(";");
  return at < 0 ? [text, ""] : [text.slice(0, at), text.slice(at + 1)];
}

function shortText(bytes: string): string {
  return toPlainLine(decode(btoa(bytes.slice(0, 4 * MAX_TEXT_LENGTH))), MAX_TEXT_LENGTH);
}
