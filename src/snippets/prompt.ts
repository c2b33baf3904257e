import { decode } from "js-base64";
import type { Terminal } from "~/terminal/terminal";
import { ESCAPE_SEQUENCE } from "~/terminal/text";

const SETTLE_MS = 200;
const GIVE_UP_MS = 10_000;
const TAIL_LENGTH = 8192;

const PASTE_ON = "\x1b[?2004h";
const PASTE_OFF = "\x1b[?2004l";
/** A row of hashes or a percentage does not count as the end of a prompt. */
const PROMPT_END = /(?:[$>❯»]|(?:^|[^#])#|(?:^|\D)%) ?$/;
const QUESTION_END = /(?:[:?]|[[(]y(?:es)?\/no?[\])]) ?$/i;

/** A line editor turns bracketed paste on as it starts to read. A shell without one is known by its last character. */
function endsAtPrompt(output: string): boolean {
  const text = output.replace(ESCAPE_SEQUENCE, "");
  const editing = output.lastIndexOf(PASTE_ON) > output.lastIndexOf(PASTE_OFF);
  return editing ? !QUESTION_END.test(text) : PROMPT_END.test(text);
}

/**
 * Resolves with true once the shell rests at a prompt and the user has typed nothing. Text sent earlier could be thrown
 * away by a login script, or taken as the answer to its question. Resolves with false if the user got there first,
 * after a long silence at anything else, or when `signal` aborts.
 */
export function waitForPrompt(terminal: Terminal, signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    let tail = "";
    let typed = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function end(ready: boolean) {
      clearTimeout(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
      resolve(ready);
    }

    function waitAgain() {
      const atPrompt = endsAtPrompt(tail);
      clearTimeout(timer);
      timer = setTimeout(() => end(atPrompt && !typed), atPrompt ? SETTLE_MS : GIVE_UP_MS);
    }

    const subscriptions = [
      terminal.printed.subscribe((base64) => {
        tail = (tail + decode(base64)).slice(-TAIL_LENGTH);
        waitAgain();
      }),
      terminal.typed.subscribe(() => {
        typed = true;
        waitAgain();
      }),
    ];
    signal.addEventListener("abort", () => end(false));
    waitAgain();
  });
}
