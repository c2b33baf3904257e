import type { Screen } from "./screen";

/** A shell's prompt has one of these forms. A script's `> ` or `PIN> `, a percentage and a bar of `#` have none. */
const SHELL_PROMPTS = [
  /(?:[$❯»λ\ue0b0]|(?<!#)#|(?<!\d ?)%) $/,
  // These are fish and PowerShell, then Oh My Zsh, then a router.
  /[@~/\\].*> $/,
  /^➜ .* $/,
  /^\w[\w@.:/()-]*[#>]$/,
];
/** This matches the mode that vim or its status line names, and nano's row of keys. */
const EDITOR_FOOTER = /^-- (?!TERMINAL)[\p{L} ()]+ --|^ ?INSERT |^\^X /u;

/**
 * This class tells whether a line editor, such as a shell's or vim's, is reading the keys. That matters because a line
 * editor echoes until a control key takes the user out of it. While any other program runs, it is the system that
 * echoes, and the program may switch that off between any two keys to read a password.
 */
export class EditorDetector {
  private shellUsesBracketedPaste = false;
  /** This is the shell's prompt on the present line, once one has been seen. */
  private prompt: string | undefined;

  /** Call this when the server may have answered an Enter. */
  endLine(): void {
    this.prompt = undefined;
  }

  /** `typed` is what the user has typed on this line and ahead of it, whose echo must not pass for a prompt. */
  detect(screen: Screen, typed: string): boolean {
    const { row, column, pane, bracketedPaste } = screen;
    // Such a shell switches the mode off before it runs anything, so what looks like a prompt is a program's output.
    if (this.shellUsesBracketedPaste && !bracketedPaste) return false;
    if (bracketedPaste && screen.textBelow.some((text) => EDITOR_FOOTER.test(text))) return true;

    const beforeCursor = row.slice(pane.start, column).join("");
    const prompt = (this.prompt = findPrompt(beforeCursor, typed) ?? this.prompt);
    const atPrompt =
      prompt !== undefined && [beforeCursor, ...fullRowsAbove(screen)].some((text) => text.startsWith(prompt));
    // The mode vouches for a prompt of any form, except on the alternate screen, where newer tmux never switches it off.
    const isVouchedFor =
      bracketedPaste && !screen.isAlternate && [...beforeCursor].some((each) => !typed.includes(each));
    this.shellUsesBracketedPaste ||= isVouchedFor || (atPrompt && bracketedPaste);
    return atPrompt || isVouchedFor;
  }
}

/** Finds a prompt at the start of `text` that the user has not typed, and after which there is only what they have. */
function findPrompt(text: string, typed: string): string | undefined {
  for (let end = text.length; end > 0 && typed.includes(text.slice(end)); end--) {
    if (text[end] === " ") continue;
    const prompt = text.slice(0, end);
    if (SHELL_PROMPTS.some((form) => form.test(prompt)) && !typed.includes(prompt.trimEnd().slice(-1))) return prompt;
  }
  return undefined;
}

/** Gives the rows from which the cursor's line may have wrapped. tmux and Mosh do not mark those reliably. */
function fullRowsAbove({ textAbove }: Screen): string[] {
  const firstShort = textAbove.findIndex((text) => text.endsWith("  "));
  return firstShort < 0 ? textAbove : textAbove.slice(0, firstShort);
}
