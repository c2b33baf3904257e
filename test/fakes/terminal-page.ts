import type { Entry, Modes } from "~/terminal/protocol";
import type { Terminal } from "~/terminal/terminal";

/** A page that attaches to `terminal`, collects what it is sent, and draws only when told to. */
export class FakeTerminalPage {
  readonly entries: Entry[] = [];
  readonly detach: () => void;

  constructor(private readonly terminal: Terminal) {
    this.detach = terminal.attach({
      post: (command) => command.type === "draw" && this.entries.push(...command.entries),
      setKeyboard() {},
    });
  }

  /** What shells have written, as text. */
  get output(): string {
    const chunks = this.entries.flatMap((entry) => ("base64" in entry ? [Buffer.from(entry.base64, "base64")] : []));
    return Buffer.concat(chunks).toString();
  }

  /** Acknowledges entries until no more come. */
  async drawAll(on: Partial<Modes> = {}): Promise<void> {
    const modes = { applicationCursor: false, bracketedPaste: false, alternateScreen: false, sequences: "", ...on };
    for (let drawn = 0; ;) {
      await new Promise((resolve) => setTimeout(resolve));
      if (drawn === this.entries.length) return;
      drawn = this.entries.length;
      this.terminal.receive({ type: "drawn", through: this.entries[drawn - 1].id, modes });
    }
  }
}
