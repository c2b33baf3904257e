import type { Session } from "~/session/session";
import type { Sessions } from "~/session/sessions";
import type { Store } from "~/store";
import type { Snippet } from "~/store/snippets";
import { waitForPrompt } from "./prompt";
import { type Dialogue, sendSnippet } from "./send";

/** This class runs a host's startup snippet in each shell that the user opens, whether or not a screen is showing. */
export class StartupSnippets {
  private dialogue: Dialogue | undefined;
  private readonly waiting: ((dialogue: Dialogue) => void)[] = [];

  constructor(store: Store, sessions: Sessions) {
    sessions.freshShell.subscribe((session) => {
      const snippet = store.snippets.get(session.host.startupSnippetId);
      if (snippet) void this.run(session, snippet);
    });
  }

  /** Questions wait until a screen has attached a way to ask them. Returns the function that detaches it. */
  attach(dialogue: Dialogue): () => void {
    this.dialogue = dialogue;
    for (const resolve of this.waiting.splice(0)) resolve(dialogue);
    return () => {
      if (this.dialogue === dialogue) this.dialogue = undefined;
    };
  }

  /** Runs the snippet at the shell's first prompt, and asks first if it sees none. It stops when that shell goes. */
  private async run(session: Session, snippet: Snippet): Promise<void> {
    const { shell } = session;
    const shellGone = new AbortController();
    const { signal } = shellGone;
    const unsubscribe = session.status.subscribe(() => session.shell !== shell && shellGone.abort());
    const dialogue: Dialogue = {
      askValues: async (request) => (await this.whenAttached()).askValues(request),
      confirm: async (...question) => (await this.whenAttached()).confirm(...question),
      sayUnsafe: async (...refusal) => (await this.whenAttached()).sayUnsafe(...refusal),
      sayNotConnected: () => this.dialogue?.sayNotConnected(),
    };
    try {
      const ready = await waitForPrompt(session.terminal, signal);
      if (session.shell !== shell) return;
      await sendSnippet({ session, snippet, delivery: "run", signal }, dialogue, ready ? undefined : "noPrompt");
    } finally {
      unsubscribe();
    }
  }

  private async whenAttached(): Promise<Dialogue> {
    return this.dialogue ?? new Promise((resolve) => this.waiting.push(resolve));
  }
}
